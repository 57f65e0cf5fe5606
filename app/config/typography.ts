import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'Raleway-Bold',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

// Raleway defaults to old-style numerals, which make order numbers uneven.
const titleFont: TextStyle = { fontFamily: fontFamilies.title, fontVariant: ['lining-nums'] };

export const typography = {
  largeTitle: { ...titleFont, fontSize: 32, lineHeight: 38 },
  title: { ...titleFont, fontSize: 22, lineHeight: 28 },
  heading: { ...titleFont, fontSize: 17, lineHeight: 22 },
  largeAmount: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 40 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
