// Arabic, Persian, Devanagari, Bengali and full-width number pads type their own digits.
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function digitOf(character: string) {
  const code = character.charCodeAt(0);
  return code - (ZEROS.find((zero) => code >= zero && code < zero + 10) ?? NaN);
}

/** The index of the page whose number was typed, or null where there is no such page. */
export function parsePageNumber(typed: string, pageCount: number): number | null {
  const number = [...typed.trim()].reduce((sum, character) => sum * 10 + digitOf(character), 0);
  return number >= 1 && number <= pageCount ? number - 1 : null;
}
