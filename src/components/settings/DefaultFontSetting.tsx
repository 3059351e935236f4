import { setDefaultFont, useFontStore } from '../../store/fontStore';
import { FONT_NAMES, SYSTEM_FONT_NAME } from '../../theme/fonts';
import { FontChoices } from '../notes/FontChoices';

export function DefaultFontSetting() {
  const current = useFontStore((state) => state.defaultFont) ?? SYSTEM_FONT_NAME;
  const choices = FONT_NAMES.map((name) => ({
    label: name,
    font: name,
    chosen: name === current,
    choose: () => setDefaultFont(name),
  }));
  return <FontChoices label="Default font" choices={choices} />;
}
