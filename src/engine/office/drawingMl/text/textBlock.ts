import type { DrawingContext, TextBlock } from '../context';
import type { TextParagraph } from './paragraphs';
import { type Fit, type Measure, type SetLine, setLines } from './setLines';

export interface TextRoom extends Measure {
  heightPt: number;
  columns?: number;
  columnGapPt?: number;
  /** Given where text shrinks to fit: how far the file says that it has. */
  fit?: Fit;
  /** The block is as wide as its longest line, and stands in the middle. */
  isCentered?: boolean;
  /** The space before the first paragraph and after the last one counts. */
  hasOuterSpacing?: boolean;
}

const FULL_SIZE: Fit = { fontScale: 1, spacingCut: 0 };
/** The steps in which PowerPoint shrinks text. */
const FITS: Fit[] = [
  ...[1, 0.925].map((fontScale) => ({ fontScale, spacingCut: 0.1 })),
  ...Array.from({ length: 10 }, (_, step) => ({
    fontScale: (925 - 75 * step) / 1000,
    spacingCut: 0.2,
  })),
];
// Less than this of the last line sticks out unseen, as it is mostly the room below its letters.
const UNSEEN_OVERFLOW = 0.3;

/** A column is filled before the next is begun, and the last takes all that is left. */
function stack(lines: SetLine[], { heightPt: roomPt, columns = 1, hasOuterSpacing }: TextRoom) {
  let [column, bottomPt, heightPt, gapPt] = [0, 0, 0, 0];
  const places = lines.map((line, index) => {
    let topPt = index > 0 || hasOuterSpacing ? bottomPt + gapPt + line.beforePt : 0;
    if (index > 0 && column + 1 < columns && topPt + line.heightPt > roomPt) {
      column++;
      topPt = 0;
    }
    bottomPt = topPt + line.heightPt;
    heightPt = Math.max(heightPt, bottomPt);
    gapPt = line.afterPt;
    return { line, column, topPt };
  });
  const fits = heightPt - UNSEEN_OVERFLOW * (lines[lines.length - 1]?.heightPt ?? 0) <= roomPt;
  return { places, heightPt: heightPt + (hasOuterSpacing ? gapPt : 0), fits };
}

export function layOutText(
  paragraphs: TextParagraph[],
  room: TextRoom,
  context: DrawingContext,
): TextBlock & { widestPt: number } {
  const { columns = 1, columnGapPt = 0, fit: stored } = room;
  const columnPt = (room.widthPt - columnGapPt * (columns - 1)) / columns;
  const measure = { ...room, widthPt: columnPt };
  const set = (all: TextParagraph[], fit: Fit) =>
    stack(
      all.flatMap((paragraph) => setLines(paragraph, measure, fit, context)),
      room,
    );

  let block = set(paragraphs, stored ?? FULL_SIZE);
  if (stored && !block.fits) {
    // The stored fit is stale after an edit, with another font, or if a program wrote the file.
    const lastFilled = paragraphs.map(({ runs }) => runs.length > 0).lastIndexOf(true);
    const filled = paragraphs.slice(0, lastFilled + 1);
    const smaller = FITS.filter(
      (fit) => fit.fontScale <= stored.fontScale && fit.spacingCut >= stored.spacingCut,
    );
    const fit = [stored, ...smaller].find((one) => set(filled, one).fits) ?? smaller.pop();
    if (fit && fit !== stored) block = set(paragraphs, fit);
  }

  const widestPt = block.places.reduce((most, { line }) => Math.max(most, line.widthPt), 0);
  const widthPt = room.isCentered ? widestPt : columnPt;
  const items = block.places.flatMap(({ line, column, topPt }) =>
    line.draw(column * (columnPt + columnGapPt) + (columnPt - widthPt) / 2, topPt, widthPt),
  );
  return { items, heightPt: block.heightPt, widestPt };
}
