import type { Path } from '@/domain/drawing';

import { joinPaths, rectPath } from './paths';

export const PATTERN_SIDE = 8;

/** The set bits of a pattern's rows, within the unit square. */
export const patternPath = (rows: readonly number[]): Path =>
  joinPaths(
    rows.flatMap((bits, row) =>
      Array.from((bits & 0xff).toString(2).padStart(PATTERN_SIDE, '0').matchAll(/1+/g), (ones) =>
        rectPath({
          leftPt: ones.index / PATTERN_SIDE,
          topPt: row / PATTERN_SIDE,
          widthPt: ones[0].length / PATTERN_SIDE,
          heightPt: 1 / PATTERN_SIDE,
        }),
      ),
    ),
  );
