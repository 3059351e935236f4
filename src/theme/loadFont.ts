import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_400Regular_Italic } from '@expo-google-fonts/jetbrains-mono/400Regular_Italic';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { loadAsync } from 'expo-font';
import type { BundledFont, NoteFont } from './fonts';

// One import a weight: a package's index would bundle every weight that it has.
const FILES: Record<BundledFont, { size: number; regular: number; bold: number; italic?: number }> =
  {
    'Atkinson Hyperlegible': {
      size: 17,
      regular: AtkinsonHyperlegible_400Regular,
      bold: AtkinsonHyperlegible_700Bold,
      italic: AtkinsonHyperlegible_400Regular_Italic,
    },
    Lora: {
      size: 17,
      regular: Lora_400Regular,
      bold: Lora_700Bold,
      italic: Lora_400Regular_Italic,
    },
    'JetBrains Mono': {
      size: 15,
      regular: JetBrainsMono_400Regular,
      bold: JetBrainsMono_700Bold,
      italic: JetBrainsMono_400Regular_Italic,
    },
    Caveat: { size: 23, regular: Caveat_400Regular, bold: Caveat_700Bold },
  };

export async function loadFont(name: BundledFont): Promise<NoteFont> {
  const { size, regular, bold, italic } = FILES[name];
  const face = async (suffix: string, file: number) => {
    const fontFamily = name.replaceAll(' ', '') + suffix;
    await loadAsync(fontFamily, file);
    return { fontFamily };
  };
  const faces = await Promise.all([
    face('-Regular', regular),
    face('-Bold', bold),
    italic === undefined ? { fontStyle: 'italic' as const } : face('-Italic', italic),
  ]);
  return { fontSize: size, lineHeight: 27, regular: faces[0], bold: faces[1], italic: faces[2] };
}
