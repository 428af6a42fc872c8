import { PDFArray, PDFName, PDFNumber, type PDFPageLeaf } from '@cantoo/pdf-lib';

import type { PageRegion } from '@/domain/openPdf';
import { cornersOf } from '@/domain/markGeometry';
import type { PagePoint } from '@/domain/marks';

import { rounded } from './operators';

export type Rectangle = [left: number, bottom: number, right: number, top: number];

/** The way from a page as it is shown to the page's own coordinates. */
export interface PageSpace {
  matrix: number[];
  /** The part of the page that readers show. */
  shown: Rectangle;
  pointOf(point: PagePoint): number[];
  rectangleOf(region: PageRegion): Rectangle;
}

// What readers take a page without a size to be.
const LETTER: Rectangle = [0, 0, 612, 792];

/** A rectangle may be given by either pair of opposite corners. */
export const normalised = ([x1, y1, x2, y2]: number[]): Rectangle => [
  Math.min(x1, x2),
  Math.min(y1, y2),
  Math.max(x1, x2),
  Math.max(y1, y2),
];

const numberOf = (object: unknown) => (object instanceof PDFNumber ? object.asNumber() : 0);

const attributeOf = (page: PDFPageLeaf, name: string) =>
  page.context.lookup(page.getInheritableAttribute(PDFName.of(name)));

function boxOf(page: PDFPageLeaf, name: string): Rectangle | null {
  const array = attributeOf(page, name);
  if (!(array instanceof PDFArray) || array.size() !== 4) return null;
  const box = normalised([0, 1, 2, 3].map((index) => numberOf(array.lookup(index))));
  return box[0] < box[2] && box[1] < box[3] ? box : null;
}

export function spaceOf(page: PDFPageLeaf): PageSpace {
  const media = boxOf(page, 'MediaBox') ?? LETTER;
  const crop = boxOf(page, 'CropBox') ?? media;
  const [left, bottom] = [0, 1].map((side) => Math.max(media[side], crop[side]));
  const [right, top] = [2, 3].map((side) => Math.min(media[side], crop[side]));
  const quarterTurns = Math.trunc(numberOf(attributeOf(page, 'Rotate')) / 90) & 3;
  const matrix = [
    [1, 0, 0, -1, left, top],
    [0, 1, 1, 0, left, bottom],
    [-1, 0, 0, 1, right, bottom],
    [0, -1, -1, 0, right, top],
  ][quarterTurns];

  const [a, b, c, d, e, f] = matrix;
  const pointOf = ([x, y]: PagePoint) => [rounded(a * x + c * y + e), rounded(b * x + d * y + f)];
  function rectangleOf(region: PageRegion) {
    const [topLeft, , , bottomRight] = cornersOf(region);
    return normalised([topLeft, bottomRight].flatMap(pointOf));
  }
  return { matrix, shown: [left, bottom, right, top], pointOf, rectangleOf };
}
