import { type IFloating, ImageRun, TextWrappingType } from 'docx';

import type { PageBox } from '@/domain/pageContent';
import { grown, heightOf, widthOf } from '@/utils/pageBoxes';

import type { Figure } from '../items';
import { emus, pixels } from './units';

/** `data` is a ticket for its bytes. */
export interface StoredImage {
  type: 'jpg' | 'png';
  data: Uint8Array;
}

export interface Album {
  /** A figure that drew nothing has none. */
  images: Map<Figure, StoredImage>;
  turnDeg: number;
}

export const floatingAt = (box: PageBox, order: number, isBehindText: boolean): IFloating => ({
  horizontalPosition: { relative: 'page', offset: emus(box.leftPt) },
  verticalPosition: { relative: 'page', offset: emus(box.topPt) },
  wrap: { type: TextWrappingType.NONE },
  behindDocument: isBehindText,
  allowOverlap: true,
  zIndex: order + 2,
});

export function writePicture(
  figure: Figure,
  box: PageBox,
  { images, turnDeg }: Album,
  floatAt?: (box: PageBox) => IFloating,
): ImageRun[] {
  const image = images.get(figure);
  if (!image) return [];
  // A picture is given by the box that it has before it is turned about its middle.
  const swapPt = turnDeg % 180 === 0 ? 0 : (heightOf(box) - widthOf(box)) / 2;
  const unturned = grown(box, swapPt, -swapPt);
  return [
    new ImageRun({
      ...image,
      transformation: {
        width: pixels(widthOf(unturned)),
        height: pixels(heightOf(unturned)),
        rotation: turnDeg,
      },
      floating: floatAt?.(unturned),
      altText: { name: 'Picture', description: figure.description || undefined },
      run: { size: 2 },
    }),
  ];
}
