import type { Axis } from '@/domain/sheetLook';

export interface SizedLines {
  first: number;
  last: number;
  sizePt: number;
}

/** The place of the last value that is at most `limit`, or -1. They ascend. */
export function lastUpTo(values: readonly number[], limit: number): number {
  let low = -1;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= limit) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `sized` ascends. Lines of one size are held as one run, so a million plain rows cost nothing. */
export function createAxis(count: number, usualPt: number, sized: readonly SizedLines[]): Axis {
  const firsts: number[] = [];
  const starts: number[] = [];
  const sizes: number[] = [];
  let [next, endPt, lastShown] = [0, 0, 0];

  function reach(end: number, sizePt: number) {
    if (end <= next) return;
    if (sizePt !== sizes[sizes.length - 1]) {
      firsts.push(next);
      starts.push(endPt);
      sizes.push(sizePt);
    }
    endPt = starts[starts.length - 1] + (end - firsts[firsts.length - 1]) * sizePt;
    if (sizePt > 0) lastShown = end - 1;
    next = end;
  }
  for (const { first, last, sizePt } of sized) {
    reach(Math.min(first, count), usualPt);
    reach(Math.min(last + 1, count), sizePt);
  }
  reach(count, usualPt);

  return {
    count,
    startOf(line) {
      const run = lastUpTo(firsts, line);
      return starts[run] + (Math.min(line, count) - firsts[run]) * sizes[run];
    },
    sizeOf: (line) => sizes[lastUpTo(firsts, line)],
    lineAt(pt) {
      if (pt >= endPt) return lastShown;
      const run = lastUpTo(starts, Math.max(0, pt));
      return firsts[run] + Math.floor((Math.max(0, pt) - starts[run]) / sizes[run]);
    },
    shownIn(first, last) {
      const shown: number[] = [];
      for (let run = lastUpTo(firsts, first); firsts[run] <= last; run++) {
        if (sizes[run] === 0) continue;
        const end = Math.min(last + 1, firsts[run + 1] ?? count);
        for (let line = Math.max(first, firsts[run]); line < end; line++) shown.push(line);
      }
      return shown;
    },
  };
}
