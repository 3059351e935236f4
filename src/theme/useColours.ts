import { useTheme } from 'react-native-paper';
import type { Palette } from './palette';
import type { Theme } from './themes';

/** The light or dark palette, following the system. Its identity is stable. */
export function useColours(): Palette {
  return useTheme<Theme>().colors;
}
