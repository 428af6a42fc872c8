import type { PageBox, Shape } from '@/domain/pageContent';
import { areaOf, boundsOf, heightOf, touches, widthOf } from '@/utils/pageBoxes';

import type { Pdfium } from '../pdfium';
import { drawObjects, type ListedPage } from './drawObjects';
import { IMAGE_OBJECT, PATH_OBJECT, TEXT_OBJECT } from './objects';
import { type PathShape, shapesOfPath } from './paths';

// What PDFium gives as the colour of a gradient, and of a tiled pattern.
const PATTERN_COLOURS = ['FFFFFF', 'BFBFBF'];
const PROBE_PX_PER_PT = 0.5;
const SMALLEST_PROBED_PT = 8;
const PROBE_TOLERANCE = 6;
// A page with more than this is a drawing, and not a table.
const MOST_SHAPES = 6000;
const NEAR_PT = 2;

export const rounded = (lengthPt: number) => Math.round(lengthPt * 100) / 100;

export const roundedBox = (box: PageBox): PageBox => ({
  leftPt: rounded(box.leftPt),
  topPt: rounded(box.topPt),
  rightPt: rounded(box.rightPt),
  bottomPt: rounded(box.bottomPt),
});

/** PDFium does not say that a paint is a pattern, so the shapes that may have one are drawn. */
function unmaskPatterns(pdfium: Pdfium, page: ListedPage, shapes: Shape[], colour: string) {
  const doubted = shapes.filter(
    (one) => one.colour === colour && Math.min(widthOf(one), heightOf(one)) >= SMALLEST_PROBED_PT,
  );
  if (doubted.length === 0) return;
  const box = boundsOf(doubted);
  const part = { box, objects: doubted.map(({ objects }) => objects) };
  const { rgba, widthPx, heightPx } = drawObjects(pdfium, page, part, PROBE_PX_PER_PT);
  const level = parseInt(colour.slice(0, 2), 16);

  function differsAt(shape: Shape, share: number) {
    const x = ((shape.leftPt + widthOf(shape) * share - box.leftPt) / widthOf(box)) * widthPx;
    const y = ((shape.topPt + heightOf(shape) * share - box.topPt) / heightOf(box)) * heightPx;
    const at = (Math.floor(y) * widthPx + Math.floor(x)) * 4;
    const isOff = (value: number) => Math.abs(value - level) > PROBE_TOLERANCE;
    return rgba[at + 3] === 0 ? shape.kind === 'fill' : rgba.subarray(at, at + 3).some(isOff);
  }

  for (const shape of doubted) {
    if (![0.3, 0.5, 0.7].some((share) => differsAt(shape, share))) continue;
    shape.kind = 'art';
    delete shape.colour;
  }
}

/** A drawing has thousands of strokes, and the app needs to know only where they lie. */
function joinArt(shapes: Shape[], reachPt: number): Shape[] {
  const joined: Shape[] = [];
  for (const shape of shapes) {
    const last = joined.at(-1);
    const follows = last?.kind === 'art' && shape.objects[0] <= last.objects[1] + 1;
    if (follows && shape.kind === 'art' && touches(last, shape, reachPt)) {
      Object.assign(last, boundsOf([last, shape]));
      last.objects = [last.objects[0], shape.objects[1]];
      if (last.colour !== shape.colour) delete last.colour;
    } else joined.push(shape);
  }
  return joined;
}

/** All of a page that is not text. */
export function readShapes(pdfium: Pdfium, page: ListedPage, unspelt: Set<number>): Shape[] {
  const shapes = page.objects.flatMap((object, number): Shape[] => {
    const { type, box } = object;
    if (
      (type === TEXT_OBJECT && !unspelt.has(number)) ||
      !(widthOf(box) >= 0 && heightOf(box) >= 0)
    )
      return [];
    if (type !== PATH_OBJECT && areaOf(box) === 0) return [];
    const whole: PathShape = { ...box, kind: type === IMAGE_OBJECT ? 'picture' : 'art' };
    const parts = type === PATH_OBJECT ? shapesOfPath(pdfium, object) : [whole];
    return parts.map((part) => ({ ...part, ...roundedBox(part), objects: [number, number] }));
  });
  for (const colour of PATTERN_COLOURS) unmaskPatterns(pdfium, page, shapes, colour);
  const joined = joinArt(shapes, NEAR_PT);
  if (joined.length <= MOST_SHAPES) return joined;
  return joinArt(
    joined.map((shape) => ({ ...shape, kind: 'art' })),
    Infinity,
  );
}
