import type { PDFRawStream } from '@cantoo/pdf-lib';

import type { PageSize } from '@/domain/geometry';

import { POINTS_PER_INCH } from '../../paperSizes';
import { numberAt, valueAt } from '../objects';
import { isStream } from './resources';

// A mask that is hardly reduced would gain less than its exact edges are worth.
const LARGEST_SCALE = 2 / 3;

export function softMaskOf({ dict }: PDFRawStream) {
  const mask = valueAt(dict, 'SMask');
  return isStream(mask) ? mask : undefined;
}

/** Its picture's colours are mixed with it pixel by pixel, so both keep their pixel count. */
export const isMatted = (mask: PDFRawStream | undefined) => !!valueAt(mask?.dict, 'Matte');

/** The soft masks that are far finer than this, each with the size of the largest picture that it serves. */
export function placeSoftMasks(
  pictures: PDFRawStream[],
  sizes: Map<PDFRawStream, PageSize>,
  dpi: number,
) {
  const masks = new Map<PDFRawStream, PageSize>();
  for (const picture of pictures) {
    const mask = softMaskOf(picture);
    if (!mask) continue;
    const { widthPt = NaN, heightPt = NaN } = sizes.get(picture) ?? {};
    const known = masks.get(mask) ?? { widthPt, heightPt };
    masks.set(mask, {
      widthPt: Math.max(known.widthPt, widthPt),
      heightPt: Math.max(known.heightPt, heightPt),
    });
  }
  for (const [mask, { widthPt }] of masks) {
    const scale = (dpi * widthPt) / POINTS_PER_INCH / (numberAt(mask.dict, 'Width') ?? 0);
    if (!(scale < LARGEST_SCALE) || isMatted(mask) || sizes.has(mask)) masks.delete(mask);
  }
  return masks;
}
