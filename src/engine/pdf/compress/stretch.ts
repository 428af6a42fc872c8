import type { PDFDict } from '@cantoo/pdf-lib';

import { numbersAt, valueAt } from '../objects';

/** A PDF matrix without its move, which has no bearing on size. */
export type Stretch = readonly number[];

export const UNSTRETCHED: Stretch = [1, 0, 0, 1];
/** Stays unknown through every product. */
export const UNKNOWN_STRETCH: Stretch = [NaN, NaN, NaN, NaN];

export const within = (inner: Stretch, outer: Stretch): Stretch => [
  inner[0] * outer[0] + inner[1] * outer[2],
  inner[0] * outer[1] + inner[1] * outer[3],
  inner[2] * outer[0] + inner[3] * outer[2],
  inner[2] * outer[1] + inner[3] * outer[3],
];

export const ownStretchOf = (formOrPattern: PDFDict): Stretch =>
  valueAt(formOrPattern, 'Matrix') ? numbersAt(formOrPattern, 'Matrix') : UNSTRETCHED;

const sidesOf = ([left, bottom, right, top]: number[]) =>
  [right - left, top - bottom].map(Math.abs);

/** An appearance is stretched so that its box, after its own matrix, fills the annotation. */
export function stretchOfAppearance(appearance: PDFDict, annotation: PDFDict): Stretch {
  const [a, b, c, d] = ownStretchOf(appearance).map(Math.abs);
  const [boxWidth, boxHeight] = sidesOf(numbersAt(appearance, 'BBox'));
  const [width, height] = sidesOf(numbersAt(annotation, 'Rect'));
  return [width / (a * boxWidth + c * boxHeight), 0, 0, height / (b * boxWidth + d * boxHeight)];
}
