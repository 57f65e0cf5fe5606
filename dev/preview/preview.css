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

/*
 * A page cannot set env(safe-area-inset-*), so these rules pad the element from which the app
 * measures them: a small phone's status bar, or a tall phone's camera cut-out and home bar.
 */
[style*='safe-area-inset'] {
  padding-top: 20px !important;
}

@media (min-height: 740px) and (max-width: 600px) {
  [style*='safe-area-inset'] {
    padding-top: 47px !important;
    padding-bottom: 34px !important;
  }

  body::before,
  body::after {
    content: '';
    position: fixed;
    z-index: 10000;
    left: 50%;
    translate: -50%;
    border-radius: 14px;
    pointer-events: none;
  }

  body::before {
    top: 10px;
    width: 104px;
    height: 28px;
    background: #000;
  }

  body::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #888;
  }
}
