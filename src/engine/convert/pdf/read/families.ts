import type { TextStyle } from '@/domain/pageContent';

type Kind = TextStyle['declaredKind'];

/** Every reader of Word files has these or fonts of their widths, so lines end where they should. */
const FAMILIES: Record<Kind, string[]> = {
  sans: ['Arial', 'Calibri'],
  serif: ['Times New Roman', 'Cambria'],
  mono: ['Courier New'],
};

const SAME_WIDTHS: [RegExp, string][] = [
  [
    /^(arial|helvetica|helv$|arimo|liberationsans|nimbussan)(?!.*(narrow|cond|black|neue))/,
    'Arial',
  ],
  [/^(times|tinos|liberationserif|nimbusrom)/, 'Times New Roman'],
  [/^(courier|cousine|liberationmono|nimbusmon)/, 'Courier New'],
  [/^(calibri|carlito)/, 'Calibri'],
  [/^(cambria|caladea)/, 'Cambria'],
];

// Files declare a font's kind so carelessly that its name comes first.
const KINDS: [RegExp, Kind][] = [
  [/mono(?!type)|courier|consol|menlo|monaco|typewriter|code|^(cm|sf|ec|tx)i?tt/, 'mono'],
  [
    /sans|gothic|grotes|arial|helvet|verdana|tahoma|segoe|frutiger|myriad|hei|^(cm|sf)s[sx]/,
    'sans',
  ],
  [/serif|roman|times|georgia|garamond|palat|pallad|minion|antiqua|bookman|century/, 'serif'],
  [/caslon|basker|bodoni|didot|melior|charter|constantia|libertine|merriw|lora|utopia/, 'serif'],
  [/song|sun|ming|mincho|batang|myeong|myung|math|stix|^(cm|sf|ec|ms)[a-z]{1,4}\d/, 'serif'],
];

const SIGNS = /symbol|ding(s|bat)/i;
const MATH = /math|^(cm(mi|sy|ex|bsy)|ms[ab]m|eu[fsr][mb]|rsfs|r?[tp]x(mi|sy|ex)|mt(mi|sy|ex))/;

const keyOf = (fontName: string) => fontName.toLowerCase().replace(/[^a-z\d]/g, '');

export const isMathFont = (fontName: string) => MATH.test(keyOf(fontName));

/** Undefined for a font that has to be replaced. */
export const ownFamilyOf = (fontName: string) =>
  SAME_WIDTHS.find(([pattern]) => pattern.test(keyOf(fontName)))?.[1];

/** Calibri's bullet is the one that is as large as Symbol's. */
export const standInsFor = ({ fontName, declaredKind }: TextStyle) =>
  SIGNS.test(fontName)
    ? ['Calibri']
    : FAMILIES[KINDS.find(([pattern]) => pattern.test(keyOf(fontName)))?.[1] ?? declaredKind];

/** "MinionPro-BoldIt" is "Minion". Empty for a name that would tell the user nothing. */
export function spokenNameOf(fontName: string): string {
  if (/^(CM|SF|EC|MS[AB])[A-Z]{1,5}\d/.test(fontName)) return 'Computer Modern';
  const family = fontName.replace(/[-,+].*/, '').replace(/(PS|LT)?(MT|Std|Pro)?\d*$/, '');
  const isTelling =
    /^[A-Za-z][A-Za-z\d ]{2,}$/.test(family) && !SIGNS.test(family) && !family.startsWith('CID');
  return isTelling ? family.replace(/([a-z])([A-Z])/g, '$1 $2') : '';
}
