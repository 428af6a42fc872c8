import { codePoint } from 'dingbat-to-unicode';

const SYMBOL_FAMILY = /^(symbol|webdings|wingdings( [23])?)$/i;
// Files store such a font's 256 signs either as themselves or moved into the private use area.
const SIGN = /[!-\xff\uf020-\uf0ff]/g;
const MOVED_SIGN = /[\uf020-\uf0ff]/g;
// Office's usual bullets. The table's exact matches are rare signs, which few fonts and readers know.
const WINGDINGS_BULLETS: Partial<Record<number, string>> = {
  0x6c: '●',
  0x6e: '■',
  0x6f: '□',
  0x71: '❑',
  0x9f: '•',
  0xa7: '▪',
  0xa8: '☐',
  0xd8: '➢',
  0xe0: '→',
  0xfc: '✓',
  0xfd: '☒',
  0xfe: '☑',
};

export const isSymbolFamily = (family: string) => SYMBOL_FAMILY.test(family);

function unicodeOf(family: string, sign: string) {
  const code = sign.charCodeAt(0) & 0xff;
  const bullet = family.toLowerCase() === 'wingdings' ? WINGDINGS_BULLETS[code] : undefined;
  // Word shows a code that the font lacks as an empty box, and forms use that as a check box.
  return bullet ?? codePoint(family, code)?.string ?? '□';
}

/** Text in Symbol, Wingdings or Webdings as the Unicode characters that it shows. */
export function symbolsToUnicode(family: string, text: string): string {
  if (isSymbolFamily(family)) return text.replace(SIGN, (sign) => unicodeOf(family, sign));
  // A sign that was pasted without its font is nearly always Symbol's, or a Wingdings bullet.
  return text.replace(MOVED_SIGN, (sign) => {
    const code = sign.charCodeAt(0) & 0xff;
    return (code > 0x7f && WINGDINGS_BULLETS[code]) || unicodeOf('Symbol', sign);
  });
}
