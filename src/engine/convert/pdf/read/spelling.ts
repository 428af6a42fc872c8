import { symbolsToUnicode } from '../../../fonts/symbols';
import { withoutForbidden } from '../../../office/xml/escape';

const SYMBOL_FAMILY = /^(symbol|webdings|wingdings)\W?([23])?/i;
const UNUSUAL = /[^ -~\xae-\u200f\u2012-\ud7ff]/;
const MOVED_SIGN = /[\uf020-\uf0ff]/g;
// A font that stands in for Wingdings keeps its codes.
const LONE_BULLET = /^[\uf06c-\uf077] ?$/;
// Adobe's fonts keep old-style figures and small capitals here, in the order of ASCII.
const MOVED_LETTER = /[\uf721-\uf77a]/g;
// What files make of a space that they give no name.
const LOST_SPACE = /[\x7f-\x9f\ue020\uf020\ufffd]/g;
// A hyphen that is printed is no soft one, whatever the file calls it.
const HYPHEN = /-?\u00ad\u2010?|[\u2010\u2011]/g;
const PRIVATE = /[\ue000-\uf8ff]/g;

/**
 * Gives the function that turns a font's private codes into the characters that they show.
 * `onNameless` hears of each that means nothing outside that font, and is left out.
 */
export function createSpeller(fontName: string, onNameless: () => void) {
  const [, name = '', number] = SYMBOL_FAMILY.exec(fontName) ?? [];
  const family = number ? `${name} ${number}` : name;
  // A file names most of Symbol's signs rightly, but has no names for those of Wingdings.
  const isDingbats = /dings/i.test(name);
  const isTexSigns = /^CMB?SY/.test(fontName);
  const signs = isDingbats ? /[!-\xff\uf020-\uf0ff]/g : MOVED_SIGN;

  return (text: string): string => {
    // TeX's stroke through a sign, and the foot of its "maps to" arrow, are numbered as digits.
    if (isTexSigns) text = text.replace(/6/g, '/').replace(/7/g, '');
    if (!isDingbats && !UNUSUAL.test(text)) return text;
    return withoutForbidden(text)
      .replace(signs, (sign) =>
        symbolsToUnicode(family || (LONE_BULLET.test(text) ? 'Wingdings' : ''), sign),
      )
      .replace(MOVED_LETTER, (letter) => String.fromCharCode(letter.charCodeAt(0) & 0xff))
      .replace(HYPHEN, '-')
      .replace(LOST_SPACE, ' ')
      .replace(PRIVATE, () => {
        onNameless();
        return '';
      });
  };
}
