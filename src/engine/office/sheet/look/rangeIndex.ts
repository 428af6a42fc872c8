import { rangesMeet } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

// About a page of rows.
const BAND_ROWS = 64;
const MOST_BANDS = 16;

const bandOf = (row: number) => Math.floor(row / BAND_ROWS);
const isTall = ({ top, bottom }: CellRange) => bandOf(bottom) - bandOf(top) > MOST_BANDS;

/** Finds what meets a range without going through it all, so that a page costs the same in any sheet. */
export function createRangeIndex<Item>(items: readonly Item[], rangeOf: (item: Item) => CellRange) {
  const bands = new Map<number, Item[]>();
  const tall: Item[] = [];
  for (const item of items) {
    const range = rangeOf(item);
    if (isTall(range)) {
      tall.push(item);
      continue;
    }
    for (let band = bandOf(range.top); band <= bandOf(range.bottom); band++) {
      if (!bands.get(band)?.push(item)) bands.set(band, [item]);
    }
  }

  return (range: CellRange): Item[] => {
    const meets = (item: Item) => rangesMeet(rangeOf(item), range);
    if (bands.size === 0 || isTall(range)) return items.filter(meets);
    const found = new Set(tall.filter(meets));
    for (let band = bandOf(range.top); band <= bandOf(range.bottom); band++) {
      for (const item of bands.get(band) ?? []) if (meets(item)) found.add(item);
    }
    return Array.from(found);
  };
}
