import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';
import { fontFamilies } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

// Each weight is a font file of its own, so a numeric weight would make Android synthesise bold.
const regularFont = { fontFamily: fontFamilies.regular, fontWeight: 'normal' } as const;
const mediumFont = { fontFamily: fontFamilies.medium, fontWeight: 'normal' } as const;
const boldFont = { fontFamily: fontFamilies.bold, fontWeight: 'normal' } as const;

function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { ...regularFont, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      surface: palette.background,
      onSurface: palette.text,
      surfaceVariant: palette.card,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.border,
      outlineVariant: palette.border,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: inversePalette.primary,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: { regular: regularFont, medium: mediumFont, bold: boldFont, heavy: boldFont },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
