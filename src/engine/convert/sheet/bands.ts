import { type Axis, spanOf } from '@/domain/sheetLook';

import { lastUpTo } from '../../office/sheet/look/axis';

/** Rows, or columns. */
export interface LineRun {
  first: number;
  last: number;
}

/** Those of one page, and the titles that are repeated before them. */
export interface Band extends LineRun {
  titles: LineRun | undefined;
}

export interface Direction {
  axis: Axis;
  titles: LineRun | undefined;
  /** The lines before which a page is broken by hand, ascending. */
  breaks: number[];
}

// Sizes are sums of fractions, and a page that is exactly full must not spill over.
const ROUNDING_PT = 0.01;
// Of a page. Titles that take more would leave a few lines for each page, so they are printed once.
const MOST_TITLE_SHARE = 0.8;

/** A line that is larger than a page gets one to itself. */
export function cutIntoBands(
  { axis, titles, breaks }: Direction,
  run: LineRun,
  roomPt: number,
): Band[] {
  const titlesPt = titles ? spanOf(axis, titles.first, titles.last) : 0;
  const endPt = axis.startOf(run.last + 1);
  const bands: Band[] = [];
  for (let first = run.first; first <= run.last && axis.startOf(first) < endPt - ROUNDING_PT;) {
    first = axis.lineAt(axis.startOf(first) + ROUNDING_PT);
    const repeats = titles && first > titles.last && titlesPt < roomPt * MOST_TITLE_SHARE;
    const limitPt = axis.startOf(first) + roomPt - (repeats ? titlesPt : 0) + ROUNDING_PT;
    const next = Math.min(
      limitPt >= endPt ? run.last + 1 : Math.max(first + 1, axis.lineAt(limitPt)),
      breaks[lastUpTo(breaks, first) + 1] ?? Infinity,
    );
    bands.push({ first, last: next - 1, titles: repeats ? titles : undefined });
    first = next;
  }
  return bands;
}
