import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';

export type Theme = MD3Theme & { colors: Palette };

// Paper's text is set like React Native's own, so that the two can sit side by side.
const fonts = configureFonts({
  config: { letterSpacing: 0, ...Platform.select({ web: { fontFamily: 'System' } }) },
});

/** Paper's own values are tinted lavender, so every role that it paints with is replaced. */
function themeOf(base: MD3Theme, palette: Palette): Theme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = palette;
  const colors = {
    ...base.colors,
    ...palette,
    onBackground: palette.onSurface,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onPrimaryContainer,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: onPrimaryContainer,
    surfaceDisabled: palette.pressed,
    onSurfaceDisabled: palette.outline,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
  return { ...base, colors, fonts };
}

export const lightTheme = themeOf(MD3LightTheme, lightPalette);
export const darkTheme = themeOf(MD3DarkTheme, darkPalette);
