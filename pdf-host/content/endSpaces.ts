import { turnPoint } from '@/domain/pageText';
import { touches, widthOf } from '@/utils/pageBoxes';

import type { Pdfium, Pointer } from '../pdfium';
import { createShower } from '../text/boxes';
import type { ListedPage } from './drawObjects';
import { boxAround, TEXT_OBJECT } from './objects';

const ROUNDING_PT = 0.02;

/**
 * PDFium drops a space that ends a line. It still shows: the bounds of its object reach past the
 * last letter's ink, or it is an object of its own that has no ink.
 */
export function createEndSpaceFinder(
  pdfium: Pdfium,
  { page, objects }: ListedPage,
  textPage: Pointer,
) {
  const show = createShower(pdfium, page);
  const { scratch: at } = pdfium;

  return (lastIndex: number, number: number, angleDeg: number, sizePt: number): boolean => {
    if (angleDeg % 90 !== 0) return false;
    pdfium.FPDFText_GetCharBox(textPage, lastIndex, at, at + 8, at + 16, at + 24);
    const [left, right, bottom, top] = pdfium.pdfium.HEAPF64.subarray(at / 8, at / 8 + 4);
    const ink = boxAround([show(left, bottom), show(right, top)]);
    const [inkEndPt, objectEndPt] = [ink, objects[number].box].map((box) =>
      Math.max(
        turnPoint({ xPt: box.leftPt, yPt: box.topPt }, -angleDeg).xPt,
        turnPoint({ xPt: box.rightPt, yPt: box.bottomPt }, -angleDeg).xPt,
      ),
    );
    if (objectEndPt > inkEndPt + ROUNDING_PT) return true;
    const next = objects.at(number + 1);
    return (
      next?.type === TEXT_OBJECT &&
      widthOf(next.box) < ROUNDING_PT &&
      touches(next.box, ink, sizePt / 2)
    );
  };
}
