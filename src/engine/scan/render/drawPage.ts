import type { PixelSize } from '@/domain/geometry';
import type { ScanFilter } from '@/domain/scan';
import type { Bilevel } from '@/engine/graphics/bilevel';
import type { GreyPixels, Pixels } from '@/engine/graphics/pixels';

import { drawInk } from './drawInk';
import { drawEnhanced, drawGrayscale, drawOriginal } from './drawTones';
import { estimateLight, type Light } from './light';
import type { Sheet } from './painter';

export type DrawnPage = Pixels | GreyPixels | Bilevel;

const RELIT = { enhance: drawEnhanced, grayscale: drawGrayscale, bw: drawInk };

/** Draws a sheet at any size under any filter, estimating its light once. */
export function createPageDrawer(sheet: Sheet) {
  let light: Light | undefined;
  return async (filter: ScanFilter, size: PixelSize): Promise<DrawnPage> => {
    if (filter === 'original') return drawOriginal(sheet, size);
    light ??= await estimateLight(sheet);
    await sheet.task.checkpoint();
    return RELIT[filter](sheet, size, light);
  };
}
