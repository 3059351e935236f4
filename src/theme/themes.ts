import { Platform } from 'react-native';
// Not MD3LightTheme or MD3DarkTheme: Paper's Babel plugin cannot map them, and bundles all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';

export type Theme = MD3Theme & { colors: Palette };

// Paper's text is set like React Native's own, so that the two can sit side by side.
const fonts = configureFonts({
  config: { letterSpacing: 0, ...Platform.select({ web: { fontFamily: 'System' } }) },
});

/** Of Paper, the app draws only Text. Its other parts would need their colour roles added here. */
function themeOf(palette: Palette, dark: boolean): Theme {
  return { ...DefaultTheme, dark, fonts, colors: { ...DefaultTheme.colors, ...palette } };
}

export const lightTheme = themeOf(lightPalette, false);
export const darkTheme = themeOf(darkPalette, true);
