import type { Drawn } from '@/domain/drawing';

import { scaling } from '../../../drawing/matrix';
import type { Notes } from '../../../drawing/notes';
import { rectPath } from '../../../drawing/paths';
import type { PageSize } from '@/domain/geometry';

// Enough to absorb the extra line that a replaced font causes, and still hardly noticed.
const LEAST_SCALE = 0.75;
// Room for descenders and hanging signs.
const BLEED_PT = 3;

function lowestBaseline(items: readonly Drawn[]): number {
  let lowestPt = -Infinity;
  for (const item of items) {
    if (item.kind === 'text') lowestPt = Math.max(lowestPt, item.yPt);
    if (item.kind === 'group')
      lowestPt = Math.max(lowestPt, lowestBaseline(item.items) + (item.matrix?.[5] ?? 0));
  }
  return lowestPt;
}

/** Word shows only what fits a text box. Text that nearly fits is made smaller instead of being cut. */
export function keptInside(
  items: readonly Drawn[],
  { widthPt, heightPt }: PageSize,
  notes: Notes,
): readonly Drawn[] {
  const lowestPt = lowestBaseline(items);
  if (lowestPt <= heightPt + BLEED_PT || heightPt <= 0) return items;
  const scale = heightPt / lowestPt;
  if (scale >= LEAST_SCALE)
    return [{ kind: 'group', matrix: scaling(scale, scale, [widthPt / 2, 0]), items }];
  notes.leftOut('text that does not fit its box');
  const box = {
    leftPt: -BLEED_PT,
    topPt: -BLEED_PT,
    widthPt: widthPt + 2 * BLEED_PT,
    heightPt: heightPt + 2 * BLEED_PT,
  };
  return [{ kind: 'group', clip: rectPath(box), items }];
}
