// Running headers and footers: lines at a page's edge that the pages near it repeat.
import { boundsOf, heightOf, touches } from '@/utils/pageBoxes';

import { type Bundle, stripsOf } from '../flow/strips';
import { isSegment, type Piece, type Segment } from '../items';
import { byLeft, isNear } from '../measures';
import type { Sheet } from '../read/sheet';
import type { Survey } from './survey';

/** How far to look, since left and right pages often differ. */
export const PAGES_COMPARED = 2;

export interface Neighbour {
  /** In pages. Below zero for an earlier one. */
  distance: number;
  edgeWords: EdgeWord[];
}

type Side = 'top' | 'bottom';
export type EdgeWord = Pick<Piece, 'text' | 'baselinePt'>;

// Of the page's height.
const EDGE_SHARE = 0.14;
const MOST_LINES = 4;
// In ems. The first row of a table that goes on from page to page is closer to the second.
const LEAST_GAP = 0.9;
const NUMBER = /^[1-9]\d{0,3}$/;

function isAtEdge({ box }: Sheet, levelPt: number) {
  return Math.min(levelPt - box.topPt, box.bottomPt - levelPt) < heightOf(box) * EDGE_SHARE;
}

/** Taken before a page is analysed, which changes its pieces. */
export const edgeWordsOf = (sheet: Sheet): EdgeWord[] =>
  sheet.segments
    .filter(({ baselinePt }) => isAtEdge(sheet, baselinePt))
    .flatMap(({ pieces }) => pieces)
    .sort(byLeft)
    .map(({ text, baselinePt }) => ({ text, baselinePt }));

/** Whether another page has the same line, or one with the page number that follows from it. */
function compare(strip: Bundle, neighbours: Neighbour[]) {
  const pieces = strip.items
    .filter(isSegment)
    .flatMap((one) => one.pieces)
    .sort(byLeft);
  let isRepeated = false;
  for (const { distance, edgeWords } of neighbours) {
    const words = edgeWords.filter(
      ({ baselinePt }) => baselinePt > strip.topPt && baselinePt < strip.bottomPt,
    );
    const follows = (piece: Piece, word?: EdgeWord) =>
      NUMBER.test(piece.text) && word?.text === String(Number(piece.text) + distance);
    const changed = pieces.filter(({ text }, index) => text !== words[index]?.text);
    isRepeated ||=
      changed.length * 6 <= pieces.length && changed.every(({ text }) => /\d/.test(text));
    const number =
      changed.find(
        (piece) => changed.length <= 2 && follows(piece, words[pieces.indexOf(piece)]),
      ) ??
      [pieces[0], pieces[pieces.length - 1]].find(
        (end) =>
          changed.includes(end) &&
          (follows(end, words[0]) || follows(end, words[words.length - 1])),
      );
    if (number) return { isRepeated: true, number };
  }
  return { isRepeated };
}

export interface Furniture {
  segments: Segment[];
  number?: Piece;
}

export function findFurniture(
  side: Side,
  sheet: Sheet,
  found: Survey,
  neighbours: Neighbour[],
): Furniture {
  const furniture: Furniture = { segments: [] };
  if (neighbours.length === 0) return furniture;
  const strips = stripsOf(found.items.filter(({ kind }) => kind !== 'figure'));
  if (side === 'bottom') strips.reverse();
  const grounds = [
    ...found.figures.filter(({ description }) => !description),
    ...found.loose,
  ].filter((one) => heightOf(one) > 4);
  const segments: Segment[] = [];
  let number: Piece | undefined;
  for (const [index, strip] of strips.slice(0, MOST_LINES).entries()) {
    const isInHalf = (side === 'top') === strip.topPt < sheet.box.topPt + heightOf(sheet.box) / 2;
    const isText = strip.items.every((one) => isSegment(one) && isAtEdge(sheet, one.baselinePt));
    // Word draws a header under every picture of the body.
    const isOnPicture = strip.items.some((one) => grounds.some((shape) => touches(shape, one, -3)));
    const likeness = isInHalf && isText && !isOnPicture && compare(strip, neighbours);
    if (!likeness || !likeness.isRepeated) break;
    segments.push(...strip.items.filter(isSegment));
    number ??= likeness.number;
    const [next, { sizePt }] = [strips[index + 1], segments[0]];
    const gapPt = next
      ? heightOf(boundsOf([strip, next])) - heightOf(strip) - heightOf(next)
      : Infinity;
    if (!isNear(gapPt, 0, sizePt * LEAST_GAP))
      Object.assign(furniture, { segments: [...segments], number });
  }
  return furniture;
}
