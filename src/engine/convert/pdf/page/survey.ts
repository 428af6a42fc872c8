// Finds what a page holds: dressed text, tables, formulas, pictures and drawings.
import type { Shape } from '@/domain/pageContent';
import { encloses, grown, heightOf, overlapOf, touches, widthOf } from '@/utils/pageBoxes';

import {
  applyLinks,
  findCovered,
  findDrawnBullets,
  takeHighlights,
  takeUnderlines,
} from '../graphics/dress';
import { figureOfPicture, findDrawings, picturesAmong, withoutBlanks } from '../graphics/figures';
import { findFormulas } from '../graphics/formulas';
import {
  type Figure,
  type Grid,
  isSegment,
  type Item,
  type Piece,
  type Segment,
  type TurnedText,
} from '../items';
import { createFinder, type Finder, groupTouching } from '../measures';
import { withoutPieces } from '../read/segments';
import type { Sheet } from '../read/sheet';
import { boxOfCell, createCellFinder, findRuledTables } from '../tables/ruled';
import { findOverprints } from './overprints';

export interface Survey {
  items: Item[];
  afloat: (Figure | Segment)[];
  /** Rules and fills that may yet become borders and shading. */
  loose: Set<Shape>;
  figures: Figure[];
  /** Those that are shading, or may become it. */
  fills: Shape[];
  bearsText(shape: Shape): boolean;
}

// Anything smaller is an icon or a box to tick, and a note up the margin may be twice as wide.
const SMALLEST_INLINE_PT = 20;
// A picture in the text needs this much room below it on the page.
const FOOT_ROOM_PT = 12;
const OVERLAP_PT = 2;

const isGrid = (item: Item): item is Grid => item.kind === 'grid';

/** Word paints shading over a picture that is behind the text, so a fill under such art stays art. */
function findPlain(shapes: Shape[], bearsText: Survey['bearsText']): Set<Shape> {
  const isArt = ({ kind }: Shape) => kind === 'art' || kind === 'picture';
  const grounds = groupTouching(shapes.filter(isArt), OVERLAP_PT).filter((art) =>
    art.some(bearsText),
  );
  const findGrounds = createFinder(grounds.flat());
  const isBuried = (fill: Shape) =>
    fill.kind === 'fill' &&
    findGrounds(fill, -OVERLAP_PT).some(({ objects }) => objects[0] > fill.objects[0]);
  return new Set(shapes.filter((shape) => !isArt(shape) && !isBuried(shape)));
}

/** Text that runs up or down an empty cell becomes that cell's. Gives the rest. */
function placeTurned(turned: TurnedText[], grids: Grid[]): TurnedText[] {
  const finders = turned.length > 0 ? grids.map(createCellFinder) : [];
  return turned.filter((text) => {
    const cell = finders.map((cellAt) => cellAt(text)).find(Boolean);
    const angleDeg = cell?.turned?.[0].angleDeg ?? text.angleDeg;
    if (!cell || cell.items.length > 0 || angleDeg !== text.angleDeg || angleDeg % 180 !== 90)
      return true;
    (cell.turned ??= []).push(text);
    return false;
  });
}

/** Adds a figure to the items, or to the cell that holds it. False where it overlaps one of them. */
function placeFigure(figure: Figure, items: Item[]): boolean {
  const met = items.find((item) => touches(item, figure, -OVERLAP_PT));
  if (!met) return items.push(figure) > 0;
  if (met.kind !== 'grid') return false;
  const cell = createCellFinder(met)(figure);
  const isHeld = cell && !cell.turned && encloses(boxOfCell(met, cell), figure);
  return Boolean(isHeld && placeFigure(figure, cell.items));
}

function readText(sheet: Sheet) {
  const allPieces = createFinder(sheet.segments.flatMap(({ pieces }) => pieces));
  const covered = findCovered(sheet.shapes, allPieces);
  const findPieces: Finder<Piece> = (box, reachPt) =>
    allPieces(box, reachPt).filter((piece) => !covered.has(piece));
  applyLinks(sheet.links, findPieces);
  const { segments, overprints } = findOverprints(withoutPieces(sheet.segments, covered));
  const shapes = takeUnderlines(
    takeHighlights(withoutBlanks(sheet.shapes), findPieces, 'over'),
    findPieces,
  );
  const bullets = findDrawnBullets(shapes, segments);
  return {
    segments: [...segments, ...bullets.values()],
    overprints,
    shapes: shapes.filter((shape) => !bullets.has(shape)),
    findPieces,
  };
}

export function survey(sheet: Sheet): Survey {
  const { segments, overprints, shapes, findPieces } = readText(sheet);
  const bearsText = (shape: Shape) =>
    findPieces(shape, -OVERLAP_PT).length > 0 ||
    sheet.turned.some((text) => touches(text, shape, -OVERLAP_PT));
  const plain = findPlain(shapes, bearsText);
  const art = shapes.filter((shape) => !plain.has(shape));
  const tables = findRuledTables(segments, { page: sheet.box, plain: [...plain], art, findPieces });
  const untabled = takeHighlights(
    shapes.filter((shape) => !tables.taken.has(shape)),
    findPieces,
    'under',
  );
  const formulas = findFormulas(tables.items.filter(isSegment), untabled);
  const items = tables.items.filter((item) => !isSegment(item) || !formulas.taken.has(item));
  const turned =
    sheet.angleDeg === 0 ? placeTurned(sheet.turned, items.filter(isGrid)) : sheet.turned;

  const left = untabled.filter((shape) => !formulas.taken.has(shape));
  const pictures = picturesAmong(left);
  const groups = groupTouching(
    left.filter((shape) => !pictures.includes(shape)),
    OVERLAP_PT,
  );
  const loose = new Set(groups.filter((group) => group.every((one) => plain.has(one))).flat());
  const whole = [...pictures.map(figureOfPicture), ...formulas.figures, ...(sheet.remains ?? [])];
  const drawn = groups.flat().filter((shape) => !loose.has(shape));
  const figures = [...whole, ...findDrawings(drawn, turned, whole)];
  for (const figure of figures) Object.assign(figure, overlapOf(figure, sheet.box));

  const standsAlone = (figure: Figure) =>
    sheet.angleDeg === 0 &&
    (formulas.figures.includes(figure) ||
      Math.min(widthOf(figure), heightOf(figure)) >=
        SMALLEST_INLINE_PT * (figure.description ? 2 : 1)) &&
    encloses(grown(sheet.box, -FOOT_ROOM_PT), figure) &&
    !figures.some((other) => other !== figure && touches(other, figure, -OVERLAP_PT));
  const afloat = figures.filter((figure) => !(standsAlone(figure) && placeFigure(figure, items)));
  const fills = [...plain].filter(
    (one) => one.kind === 'fill' && (tables.taken.has(one) || loose.has(one)),
  );
  return { items, afloat: [...afloat, ...overprints], loose, figures, fills, bearsText };
}
