@font-face {
  font-family: Raleway-Bold;
  src: url('../../app/assets/fonts/Raleway-Bold.ttf');
}

@font-face {
  font-family: Roboto-Regular;
  src: url('../../app/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../app/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../app/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#ece8ea, #2a2427);
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

iframe {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  margin: auto;
  border: 8px solid #000;
  border-radius: 28px;
}

/* A phone draws no permanent scroll bars and no focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
