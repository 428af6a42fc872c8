import type { PageSize } from '@/domain/geometry';

/** Pages that follow each other and have one size. Most documents are one such stretch. */
export interface PageStretch {
  size: PageSize;
  count: number;
}

const isSameSize = (a: PageSize, b: PageSize) =>
  a.widthPt === b.widthPt && a.heightPt === b.heightPt;

export function toStretches(pages: PageSize[]): PageStretch[] {
  const stretches: PageStretch[] = [];
  for (const size of pages) {
    const last = stretches[stretches.length - 1];
    if (last && isSameSize(last.size, size)) last.count++;
    else stretches.push({ size, count: 1 });
  }
  return stretches;
}

export const toPages = (stretches: PageStretch[]): PageSize[] =>
  stretches.flatMap(({ size, count }) => Array<PageSize>(count).fill(size));

/** The guess itself where it was right, so that nothing need be laid out again. */
export const confirmPages = (guessed: PageSize[], measured: PageSize[]) =>
  measured.every((size, index) => isSameSize(size, guessed[index])) ? guessed : measured;
