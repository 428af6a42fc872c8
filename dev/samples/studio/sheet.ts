import type { Pixels } from '@/engine/graphics/pixels';

import { dim, tint, type Rgb } from './color';
import { mix, noise, roughNoise } from './noise';
import type { DeskPoint } from './pinhole';

/** A paper as it left the printer. */
export interface Print extends Pixels {
  pxPerMm: number;
}

/** What has happened to a paper since. */
export interface Wear {
  /** Where it was folded across, as shares of its height. */
  folds?: number[];
  /** The share of the ink that shows at a place. */
  inkLeft?(xMm: number, yMm: number): number;
}

/** Till print fades in patches, and in stripes where the print head is worn. */
export const fadedTillPrint: Wear['inkLeft'] = (x, y) =>
  0.58 + 0.16 * noise(x / 34, y / 42) + 0.1 * noise(x * 0.9, y / 160);

/** Graphite catches only the paper's high spots. */
export const pencil: Wear['inkLeft'] = (x, y) =>
  0.74 + 0.2 * noise(x * 3.6, y * 3.6) + 0.1 * noise(x / 9, y / 6);

const PAPER_WHITE: Rgb = [0.965, 0.96, 0.945];
const FOLD_HEIGHT_MM = 1.3;
const FOLD_REACH_MM = 18;

export function createSheet(print: Print, { folds = [], inkLeft }: Wear = {}) {
  const { rgba, widthPx, heightPx, pxPerMm } = print;
  const halfWidthMm = widthPx / pxPerMm / 2;
  const halfHeightMm = heightPx / pxPerMm / 2;
  const corners: DeskPoint[] = [
    [-halfWidthMm, -halfHeightMm],
    [halfWidthMm, -halfHeightMm],
    [halfWidthMm, halfHeightMm],
    [-halfWidthMm, halfHeightMm],
  ];

  function printedAt(xMm: number, yMm: number, channel: number): number {
    const x = Math.min(widthPx - 2, Math.max(0, (xMm + halfWidthMm) * pxPerMm - 0.5));
    const y = Math.min(heightPx - 2, Math.max(0, (yMm + halfHeightMm) * pxPerMm - 0.5));
    const column = Math.floor(x);
    const row = Math.floor(y);
    const upper = (row * widthPx + column) * 4 + channel;
    const lower = upper + widthPx * 4;
    return mix(
      mix(rgba[upper], rgba[upper + 4], x - column),
      mix(rgba[lower], rgba[lower + 4], x - column),
      y - row,
    );
  }

  /** The corners rest on the desk, which keeps their labels exact. */
  function liftMmAt(xMm: number, yMm: number): number {
    let liftMm = 0.8 + 0.8 * noise(xMm / 70 + yMm / 190 + 3.5, yMm / 80 - xMm / 170);
    for (const fold of folds) {
      const fromFoldMm = Math.abs(yMm - (fold * 2 - 1) * halfHeightMm);
      liftMm += FOLD_HEIGHT_MM * Math.exp(-fromFoldMm / FOLD_REACH_MM);
    }
    return liftMm * Math.max(0, 1 - ((xMm / halfWidthMm) * (yMm / halfHeightMm)) ** 2);
  }

  return {
    corners,
    liftMmAt,

    /** Negative on the sheet. */
    mmOutside: (xMm: number, yMm: number) =>
      Math.max(Math.abs(xMm) - halfWidthMm, Math.abs(yMm) - halfHeightMm),

    colorAt(xMm: number, yMm: number): Rgb {
      const ink = inkLeft?.(xMm, yMm) ?? 0.95;
      const printed: Rgb = [
        mix(255, printedAt(xMm, yMm, 0), ink),
        mix(255, printedAt(xMm, yMm, 1), ink),
        mix(255, printedAt(xMm, yMm, 2), ink),
      ];
      const slope = (liftMmAt(xMm + 0.2, yMm + 0.3) - liftMmAt(xMm, yMm)) / 0.36;
      const fibres = 0.008 * roughNoise(xMm / 1.6, yMm / 1.6);
      return dim(tint(printed, PAPER_WHITE), 1 + 0.5 * slope + fibres);
    },
  };
}

export type Sheet = ReturnType<typeof createSheet>;
