import { Platform, type TextStyle } from 'react-native';

type Face = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;

/** Each weight is a family of its own, because phones do not derive bold or italic from a file. */
export interface NoteFont {
  fontSize: number;
  lineHeight: number;
  regular: Face;
  bold: Face;
  italic: Face;
}

/** The names are written into notes' files, so they must not change. */
export const BUNDLED_FONTS = ['Atkinson Hyperlegible', 'Lora', 'JetBrains Mono', 'Caveat'] as const;
export type BundledFont = (typeof BUNDLED_FONTS)[number];
export const SYSTEM_FONT_NAME = 'System';
export const FONT_NAMES = [SYSTEM_FONT_NAME, ...BUNDLED_FONTS];

export const CODE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export const systemFont: NoteFont = {
  fontSize: 16,
  lineHeight: 26,
  regular: {},
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
};

export function isBundledFont(name: string): name is BundledFont {
  return BUNDLED_FONTS.some((bundled) => bundled === name);
}
