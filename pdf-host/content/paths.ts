import type { PageBox, Shape } from '@/domain/pageContent';
import type { TextPoint } from '@/domain/pageText';
import { encloses, grown, heightOf, overlapOf, widthOf } from '@/utils/pageBoxes';

import type { Pdfium } from '../pdfium';
import {
  boxAround,
  type Matrix,
  matrixOf,
  onWhite,
  type PageObject,
  paintOf,
  pointOf,
} from './objects';

export type PathShape = Omit<Shape, 'objects'>;

const CURVE = 1;
const MOVE = 2;
const OPAQUE = 255;
// Enough for a table's whole grid in one path.
const MOST_SEGMENTS = 4000;
const STRAIGHT_PT = 0.3;
// Word's heaviest usual border is 3 pt.
const THICKEST_RULE_PT = 3.2;
const HAIRLINE_PT = 0.25;

const thicknessOf = (box: PageBox) => Math.min(widthOf(box), heightOf(box));
const sidesOf = (outline: TextPoint[]) =>
  outline.slice(1).map((point, index) => boxAround([outline[index], point]));
const isStraight = (side: PageBox) => thicknessOf(side) <= STRAIGHT_PT;

/** Null for a path with a curve. */
function readOutlines(pdfium: Pdfium, { handle }: PageObject, matrix: Matrix) {
  const calls = pdfium.pdfium.wasmExports;
  const count = calls.FPDFPath_CountSegments(handle);
  if (count > MOST_SEGMENTS) return null;
  const outlines: TextPoint[][] = [];
  for (let index = 0; index < count; index++) {
    const segment = calls.FPDFPath_GetPathSegment(handle, index);
    const type = calls.FPDFPathSegment_GetType(segment);
    if (type === CURVE) return null;
    if (type === MOVE || index === 0) outlines.push([]);
    const outline = outlines[outlines.length - 1];
    outline.push(pointOf(pdfium, segment, matrix));
    if (calls.FPDFPathSegment_GetClose(segment)) outline.push(outline[0]);
  }
  return outlines.filter(({ length }) => length > 1);
}

/** Browsers draw a box's border as one rectangle with another cut out of it. */
const frameBetween = (outer: PageBox, inner: PageBox): PageBox[] =>
  [
    { ...outer, bottomPt: inner.topPt },
    { ...outer, topPt: inner.bottomPt },
    { ...outer, rightPt: inner.leftPt },
    { ...outer, leftPt: inner.rightPt },
  ].filter((side) => thicknessOf(side) > 0);

function filledBoxes(outlines: TextPoint[][]): PageBox[] | null {
  const boxes = outlines.map(boxAround);
  const isThin = (box: PageBox) => thicknessOf(box) <= THICKEST_RULE_PT;
  // A border with mitred ends is a rule all the same.
  const isRule = (box: PageBox) =>
    isThin(box) && widthOf(box) + heightOf(box) > 4 * THICKEST_RULE_PT;
  const isBox = (outline: TextPoint[], index: number) =>
    outline.length <= 6 &&
    (isRule(boxes[index]) || sidesOf([...outline, outline[0]]).every(isStraight));
  if (!outlines.every(isBox)) return null;
  const [outer, inner] = [...boxes].sort((a, b) => widthOf(b) - widthOf(a));
  if (boxes.length === 2 && encloses(outer, inner)) return frameBetween(outer, inner);
  const hasHoles = !isThin(outer) && boxes.some((box) => box !== outer && encloses(outer, box));
  return hasHoles ? null : boxes;
}

function strokedBoxes(outlines: TextPoint[][], widthPt: number): PageBox[] | null {
  const sides = outlines.flatMap(sidesOf).filter((side) => widthOf(side) + heightOf(side) > 0);
  if (!sides.every(isStraight)) return null;
  return sides.map((side) =>
    widthOf(side) > heightOf(side) ? grown(side, 0, widthPt / 2) : grown(side, widthPt / 2, 0),
  );
}

/** A path as the rules and fills that it is made of, or else as one piece of art. */
export function shapesOfPath(pdfium: Pdfium, object: PageObject): PathShape[] {
  const { scratch, pdfium: runtime } = pdfium;
  const { handle } = object;
  const calls = runtime.wasmExports;
  calls.FPDFPath_GetDrawMode(handle, scratch, scratch + 4);
  const uses = (['Fill', 'Stroke'] as const).filter((_, at) => runtime.HEAPU32[scratch / 4 + at]);
  const paints = uses
    .map((use) => ({ use, ...paintOf(pdfium, handle, use) }))
    .filter(({ alpha }) => alpha > 0);
  if (paints.length === 0) return [];

  const isOneColour = paints.every(({ colour }) => colour === paints[0].colour);
  const isSeeThrough = Boolean(calls.FPDFPageObj_HasTransparency(handle)) || object.isInGroup;
  const art: PathShape = { ...object.box, kind: 'art' };
  if (isOneColour) art.colour = onWhite(paints[0]);
  if (isSeeThrough && !uses.includes('Stroke')) art.isSeeThrough = true;
  if (object.hasShapedClip || paints.some(({ alpha }) => alpha < OPAQUE)) return [art];
  const matrix = matrixOf(pdfium, handle, object.toPage);
  const outlines = readOutlines(pdfium, object, matrix);
  if (!outlines?.length) return [art];

  calls.FPDFPageObj_GetStrokeWidth(handle, scratch);
  const scale = Math.sqrt(Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]));
  const strokePt = Math.max(HAIRLINE_PT, runtime.HEAPF32[scratch / 4] * scale);
  const shapes: PathShape[] = [];
  for (const { use, colour } of paints) {
    const boxes = use === 'Fill' ? filledBoxes(outlines) : strokedBoxes(outlines, strokePt);
    if (!boxes) return [art];
    for (const whole of boxes) {
      const box = overlapOf(whole, object.clip);
      if (thicknessOf(box) < 0) continue;
      const kind = thicknessOf(box) <= THICKEST_RULE_PT ? 'rule' : 'fill';
      shapes.push({ ...box, kind, colour, ...(isSeeThrough && { isSeeThrough }) });
    }
  }
  return shapes;
}
