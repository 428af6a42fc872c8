import type { ObjectRange, Shape } from '@/domain/pageContent';
import { boundsOf, grown, heightOf, touches, widthOf } from '@/utils/pageBoxes';

import type { Figure, TurnedText } from '../items';
import { createFinder, groupTouching } from '../measures';
import { textOf } from '../read/segments';

const NEAR_PT = 5;
// More than these would bury the text in anchors, so those that are near each other are joined.
const MOST_PICTURES = 40;
const MOST_DRAWINGS = 24;
// A smaller picture is a strip or a tile of a larger one.
const SMALLEST_PICTURE_PT = 5;
// Room for the softened edge of a stroke.
const FRINGE_PT = 0.5;
const WHITE = 'FFFFFF';

/** White shows only where it covers something. */
export function withoutBlanks(shapes: Shape[]): Shape[] {
  const findColoured = createFinder(shapes.filter(({ colour }) => colour !== WHITE));
  return shapes.filter(
    (shape) =>
      shape.colour !== WHITE ||
      findColoured(shape, shape.kind === 'rule' ? 0.5 : -1).some(
        (other) => other.kind !== 'rule' && other.objects[0] <= shape.objects[0],
      ),
  );
}

function joinRanges(ranges: ObjectRange[]): ObjectRange[] {
  const joined: ObjectRange[] = [];
  for (const [first, last] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const before = joined[joined.length - 1];
    if (before && first <= before[1] + 1) before[1] = Math.max(before[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

const joinFigures = (parts: Figure[]): Figure => ({
  ...parts[0],
  ...boundsOf(parts),
  objects: joinRanges(parts.flatMap(({ objects }) => objects)),
  description: parts.flatMap(({ description }) => description ?? []).join(' '),
});

function gather(parts: Figure[]): Figure[] {
  let figures = parts;
  for (let reachPt = NEAR_PT, count = Infinity; ; count = figures.length) {
    figures = groupTouching(figures, reachPt).map(joinFigures);
    if (figures.length > MOST_DRAWINGS) reachPt *= 2;
    else if (figures.length === count) return figures;
  }
}

/** Word cannot set text at a slant, so such a line is drawn. */
const partOfTurned = (text: TurnedText): Figure => ({
  kind: 'figure',
  ...grown(text, text.segments[0].sizePt / 5),
  objects: text.segments.flatMap(({ pieces }) => pieces.map(({ objects }) => objects)),
  layer: 0,
  description: text.segments.map(textOf).join(' '),
});

export function picturesAmong(shapes: Shape[]): Shape[] {
  const pictures = shapes.filter(
    (one) => one.kind === 'picture' && Math.min(widthOf(one), heightOf(one)) >= SMALLEST_PICTURE_PT,
  );
  return pictures.length > MOST_PICTURES ? [] : pictures;
}

export const figureOfPicture = (picture: Shape): Figure => ({
  kind: 'figure',
  ...boundsOf([picture]),
  objects: [picture.objects],
  layer: picture.objects[0],
});

/** Joins what lies together into drawings. What is under a picture is not joined to what is over it. */
export function findDrawings(shapes: Shape[], turned: TurnedText[], others: Figure[]): Figure[] {
  const parts = shapes
    .map((shape): Figure => ({ ...figureOfPicture(shape), ...grown(shape, FRINGE_PT) }))
    .concat(turned.map(partOfTurned));
  const layers = new Map<number, Figure[]>();
  const findParts = createFinder(others.length > 0 ? parts : []);
  for (const part of parts.sort((a, b) => a.objects[0][0] - b.objects[0][0])) {
    const isBeneath = (other: Figure) =>
      other.objects[0]?.[0] < part.objects[0][0] && touches(other, part, -2 * FRINGE_PT);
    part.layer = Math.max(
      -0.5,
      ...others.filter(isBeneath).map(({ layer }) => layer + 0.25),
      ...findParts(part)
        .filter(isBeneath)
        .map(({ layer }) => layer),
    );
    if (!layers.get(part.layer)?.push(part)) layers.set(part.layer, [part]);
  }
  return [...layers.values()].flatMap(gather);
}
