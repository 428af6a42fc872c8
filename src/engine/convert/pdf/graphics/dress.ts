// Shapes and links that belong to words: each becomes a property of the words that it marks.
import type { PageLink, Shape } from '@/domain/pageContent';
import {
  boundsOf,
  encloses,
  heightOf,
  holdsMiddle,
  levelOf,
  sharedWidth,
  widthOf,
} from '@/utils/pageBoxes';

import type { Piece, Segment } from '../items';
import { createFinder, type Finder, isNear } from '../measures';
import { pieceOf, segmentOf } from '../read/segments';

// In ems from the baseline, downward.
const UNDERLINE = [-0.03, 0.3];
const STRIKE = [-0.45, -0.15];
// In ems. A mark may take in the space after its last word, or leave out a comma.
const LOOSEST_END = 0.65;
const TALLEST_SHADE = 1.7;
const BULLET_SIZE = [0.15, 0.55];
const FARTHEST_BULLET = 2.2;
// Anything else could start a program, or open a file on the reader's machine.
const SAFE_ADDRESS = /^(https?|mailto|tel|ftp):/i;

const isIn = (value: number, [least, most]: number[]) => value >= least && value <= most;
const isAlong = (piece: Piece, mark: Shape | PageLink) =>
  sharedWidth(piece, mark) > widthOf(piece) / 2;

function isTightOn(pieces: Piece[], shape: Shape) {
  if (pieces.length === 0) return false;
  const { leftPt, rightPt } = boundsOf(pieces);
  const slackPt = pieces[0].look.sizePt * LOOSEST_END;
  return isNear(leftPt, shape.leftPt, slackPt) && isNear(rightPt, shape.rightPt, slackPt);
}

/** Words that are blacked or whited out must not come back. */
export function findCovered(shapes: Shape[], findPieces: Finder<Piece>): Set<Piece> {
  const covers = shapes.filter(({ kind, isSeeThrough }) => kind === 'fill' && !isSeeThrough);
  return new Set(
    covers.flatMap((cover) =>
      findPieces(cover).filter(
        (piece) =>
          piece.objects[1] < cover.objects[0] && encloses(cover, piece, heightOf(piece) / 4),
      ),
    ),
  );
}

export function applyLinks(links: PageLink[], findPieces: Finder<Piece>) {
  for (const link of links) {
    if (typeof link.target === 'string' && !SAFE_ADDRESS.test(link.target)) continue;
    for (const piece of findPieces(link)) if (holdsMiddle(link, piece)) piece.link = link.target;
  }
}

/** Gives the shapes that are left. */
export function takeUnderlines(shapes: Shape[], findPieces: Finder<Piece>): Shape[] {
  const findUpright = createFinder(
    shapes.filter((one) => one.kind === 'rule' && heightOf(one) > 2 * widthOf(one)),
  );
  return shapes.filter((rule) => {
    if (rule.kind !== 'rule' || widthOf(rule) < 2 * heightOf(rule)) return true;
    const near = findPieces(rule, 4).filter((piece) => isAlong(piece, rule) && !piece.look.isMath);
    const at = (range: number[]) =>
      near.filter((one) => isIn((levelOf(rule) - one.baselinePt) / one.look.sizePt, range));
    const [underlined, struck] = [at(UNDERLINE), at(STRIKE)];
    const isUnderline = isTightOn(underlined, rule);
    if (!(isUnderline || isTightOn(struck, rule)) || findUpright(rule, 1).length > 0) return true;
    if (isUnderline) underlined.forEach((piece) => (piece.isUnderlined = true));
    else struck.forEach((piece) => (piece.isStruck = true));
    return false;
  });
}

/** The words that a fill highlights. None where it is larger than they are. */
export function highlightedBy(fill: Shape, findPieces: Finder<Piece>): Piece[] {
  if (fill.kind !== 'fill' && !(fill.kind === 'art' && fill.isSeeThrough && fill.colour)) return [];
  const pieces = findPieces(fill).filter((piece) => holdsMiddle(fill, piece));
  const isTight = isTightOn(pieces, fill) && heightOf(fill) < pieces[0].look.sizePt * TALLEST_SHADE;
  return isTight ? pieces : [];
}

/** Gives the shapes that are left. One `over` its words is a reader's mark, and never a cell. */
export const takeHighlights = (
  shapes: Shape[],
  findPieces: Finder<Piece>,
  side: 'over' | 'under',
): Shape[] =>
  shapes.filter((fill) => {
    if (side === 'over' && !fill.isSeeThrough) return true;
    const pieces = highlightedBy(fill, findPieces);
    if (side === 'over' && pieces.some(({ objects }) => objects[0] > fill.objects[0])) return true;
    for (const piece of pieces) piece.shade = fill.colour;
    return pieces.length === 0;
  });

/** Browsers draw bullets as shapes. Gives each of those as text. */
export function findDrawnBullets(shapes: Shape[], segments: Segment[]): Map<Shape, Segment> {
  const bullets = new Map<Shape, Segment>();
  const dots = shapes.filter(
    (one) => one.colour && isIn(widthOf(one), [2, 12]) && isNear(widthOf(one), heightOf(one), 0.5),
  );
  if (dots.length === 0) return bullets;
  const [findSegments, findShapes] = [createFinder(segments), createFinder(shapes)];
  for (const dot of dots) {
    const item = findSegments({ ...dot, rightPt: Infinity }).find(
      ({ leftPt, sizePt }) =>
        isIn(widthOf(dot) / sizePt, BULLET_SIZE) &&
        isIn((leftPt - dot.rightPt) / sizePt, [0, FARTHEST_BULLET]),
    );
    const isAlone = findShapes(dot, 1).every(
      (other) => (encloses(other, dot) && other.kind !== 'rule') || other === dot,
    );
    if (!item || !isAlone || findSegments(dot).length > 0) continue;
    const place = { ...dot, baselinePt: item.baselinePt };
    bullets.set(dot, segmentOf([pieceOf('• ', item.pieces[0].look, place, dot.objects)]));
  }
  return bullets;
}
