// Reads pair kerning straight from the GPOS table. fontkit gives it only by shaping, which first
// unpacks every pair of the font and then costs a millisecond a word on the phone.
import { hasTag, viewOf } from '../image/bytes';
import { tableOf } from './tables';

const [PAIR_LOOKUP, EXTENSION_LOOKUP] = [2, 9];
const X_ADVANCE_FLAG = 4;

const countBits = (flags: number): number => (flags ? (flags & 1) + countBits(flags >> 1) : 0);

/** Gives the function that tells how far a pair of glyphs moves apart, in font units. */
export function readKerning(file: Uint8Array): (left: number, right: number) => number {
  const gpos = tableOf(file, 'GPOS');
  if (gpos.length === 0) return () => 0;
  const view = viewOf(gpos);
  const word = (at: number) => view.getUint16(at);
  /** Where each record of a counted list lies. */
  const records = (countAt: number, size: number) =>
    Array.from({ length: word(countAt) }, (_, index) => countAt + 2 + index * size);

  /** In a counted list that is sorted by its first field: the last record at or before the glyph. */
  function search(countAt: number, size: number, glyph: number): number {
    let [low, high] = [0, word(countAt)];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (word(countAt + 2 + middle * size) <= glyph) low = middle + 1;
      else high = middle;
    }
    return low > 0 ? countAt + 2 + (low - 1) * size : 0;
  }

  function coverageIndex(table: number, glyph: number): number {
    const isList = word(table) === 1;
    const at = search(table + 2, isList ? 2 : 6, glyph);
    if (!at || glyph > word(isList ? at : at + 2)) return -1;
    return isList ? (at - table - 4) / 2 : word(at + 4) + glyph - word(at);
  }

  function classOf(table: number, glyph: number): number {
    if (word(table) === 1) {
      const index = glyph - word(table + 2);
      return index >= 0 && index < word(table + 4) ? word(table + 6 + 2 * index) : 0;
    }
    const at = search(table + 2, 6, glyph);
    return at && glyph <= word(at + 2) ? word(at + 4) : 0;
  }

  /** Undefined where the subtable leaves the pair to the next one. */
  function adjustment(table: number, left: number, right: number): number | undefined {
    const index = coverageIndex(table + word(table + 2), left);
    if (index < 0) return undefined;
    const flags = word(table + 4);
    const size = 2 * (countBits(flags) + countBits(word(table + 6)));
    let values: number;
    if (word(table) === 1) {
      const pair = search(table + word(table + 10 + 2 * index), 2 + size, right);
      if (!pair || word(pair) !== right) return undefined;
      values = pair + 2;
    } else {
      const row = classOf(table + word(table + 8), left);
      const column = classOf(table + word(table + 10), right);
      values = table + 16 + (row * word(table + 14) + column) * size;
    }
    if (!(flags & X_ADVANCE_FLAG)) return 0;
    return view.getInt16(values + 2 * countBits(flags & (X_ADVANCE_FLAG - 1)));
  }

  function pairTablesOf(lookup: number): number[] {
    const tables = records(lookup + 4, 2).map((at) => lookup + word(at));
    if (word(lookup) !== EXTENSION_LOOKUP) return word(lookup) === PAIR_LOOKUP ? tables : [];
    return tables
      .filter((at) => word(at + 2) === PAIR_LOOKUP)
      .map((at) => at + view.getUint32(at + 4));
  }

  const [featureList, lookupList] = [word(6), word(8)];
  const indexes = records(featureList, 6)
    .filter((at) => hasTag(gpos, at, 'kern'))
    .flatMap((at) => records(featureList + word(at + 4) + 2, 2).map(word));
  const lookups = Array.from(new Set(indexes), (index) =>
    pairTablesOf(lookupList + word(lookupList + 2 + 2 * index)),
  );

  return (left, right) => {
    let sum = 0;
    for (const tables of lookups) {
      let found: number | undefined;
      for (let index = 0; found === undefined && index < tables.length; index++) {
        found = adjustment(tables[index], left, right);
      }
      sum += found ?? 0;
    }
    return sum;
  };
}
