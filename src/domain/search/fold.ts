import { isPairStart } from '../editor/textEdit';

const NOT_ASCII = /[^\0-\x7f]/;
/** Accents, and the optional vowel marks of Hebrew and Arabic. Marks that spell a word stay. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670\ufe0f]/g;
/** Letters that Unicode does not take apart, and quotes that phone keyboards curl. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without case or accents. Folding pieces gives as long a result as folding the whole. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter]!);
}

/** The last offset in `text` at which at most `foldedOffset` folded characters have gone by. */
export function unfoldOffset(text: string, foldedOffset: number): number {
  let offset = 0;
  let left = foldedOffset;
  for (const stride of [4096, 64, 1]) {
    while (offset < text.length) {
      const end = offset + stride + Number(isPairStart(text, offset + stride - 1));
      const { length } = fold(text.slice(offset, end));
      if (length > left) break;
      left -= length;
      offset = Math.min(end, text.length);
    }
  }
  return offset;
}
