import type { Pdfium, Pointer } from '../pdfium';
import type { Characters } from '../text/characters';
import { isUnknown } from '../text/lines';

// Prose has a third. Codes that were handed out in order of use have next to none.
const LEAST_VOWEL_SHARE = 0.2;
const VOWELS = new Set([...'aeiouAEIOU'].map((vowel) => vowel.charCodeAt(0)));
const SPACE = 32;

// Icon fonts use the private area. Symbol, Wingdings and Adobe have parts of it that are well known.
const isPrivate = (code: number) =>
  code >= 0xe000 && code <= 0xf8ff && ![0xf0, 0xf7].includes(code >> 8);
const isNameless = (code: number) =>
  (isUnknown(code) && (code < 9 || code > 13)) || isPrivate(code) || code === 0xfffd;

/** Where a font names no characters, PDFium gives its codes. Those are right only if they read as words. */
function findGarbledFonts(pdfium: Pdfium, { textPage, codes }: Characters): Set<Pointer> {
  const calls = pdfium.pdfium.wasmExports;
  const balances = new Map<Pointer, number>();
  codes.forEach((code, index) => {
    if (code <= SPACE || calls.FPDFText_HasUnicodeMapError(textPage, index) !== 1) return;
    const font = calls.FPDFTextObj_GetFont(calls.FPDFText_GetTextObject(textPage, index));
    balances.set(font, (balances.get(font) ?? 0) + Number(VOWELS.has(code)) - LEAST_VOWEL_SHARE);
  });
  return new Set([...balances].filter(([, balance]) => balance < 0).map(([font]) => font));
}

/** The text objects whose signs stand for no character, such as icons and tall brackets. */
export function findUnspelt(pdfium: Pdfium, characters: Characters): Set<Pointer> {
  const calls = pdfium.pdfium.wasmExports;
  const { textPage, codes } = characters;
  const garbled = findGarbledFonts(pdfium, characters);
  if (garbled.size === 0 && !codes.some(isNameless)) return new Set();
  const [doubted, spelt] = [new Set<Pointer>(), new Set<Pointer>()];
  codes.forEach((code, index) => {
    const object = calls.FPDFText_GetTextObject(textPage, index);
    const isGarbled =
      garbled.has(calls.FPDFTextObj_GetFont(object)) &&
      calls.FPDFText_HasUnicodeMapError(textPage, index) === 1;
    if (isGarbled || isNameless(code)) doubted.add(object);
    else if (code > SPACE) spelt.add(object);
  });
  return new Set([...doubted].filter((object) => !spelt.has(object)));
}
