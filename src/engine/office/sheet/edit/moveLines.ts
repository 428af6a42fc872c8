import { parseRange, rangeName, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { LinesEdit } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { NewAttributes } from '../../xml/build';
import { arraysIn } from '../book/anchors';
import { type Book, draftOf } from '../book/book';
import { withValue } from '../book/cellChanges';
import type { Formula } from '../book/cells';
import { cellToChange, type PlacedCell, putCells } from '../book/putCells';
import { attributeIn } from '../book/rawTags';
import { eachPlace, keyOf } from '../calc/cellKeys';
import type { Causes } from '../calc/jobs';
import { copiedPieces, type Piece } from '../formula/pieces';
import { causesOfShift } from './causesOfShift';
import { moveCells } from './moveCells';
import { moveParts } from './moveParts';
import { moveTables, namesLeft } from './moveTables';
import { refusalOfLines, refuse } from './refusals';
import { type PieceChange, rewriteCells, type Rewriting } from './rewriteCells';
import { rewriteNames, rewriteTableFormulas } from './rewriteNames';
import { movedAddress, movedPiece, movedRange, nearestLine, type Shift, shiftOf } from './shift';
import { followingColumns } from './tableReferences';

const WHOLE_SHEET = { top: 0, left: 0, bottom: SHEET_ROWS - 1, right: SHEET_COLUMNS - 1 };

/** An array's range, and the input cells of a data table. */
function movedAttributes(shift: Shift, { kind, tag }: Formula): NewAttributes | undefined {
  if (kind === 'plain') return undefined;
  let changes: NewAttributes | undefined;
  for (const name of ['ref', 'r1', 'r2']) {
    const range = parseRange(attributeIn(tag, name) ?? '');
    const moved = range && movedRange(shift, range);
    if (moved === range) continue;
    changes = { ...changes, ...(moved ? { [name]: rangeName(moved) } : { [`del${name[1]}`]: 1 }) };
  }
  return changes;
}

async function moveFormulas(book: Book, shift: Shift, task: Task) {
  const inTables = followingColumns(draftOf(book), (sheet, table) =>
    sheet === shift.sheet && shift.distance < 0 ? namesLeft(shift, table) : undefined,
  );
  const piece: PieceChange = (one, home) =>
    one.reference ? movedPiece(book, shift, one, home?.sheet) : inTables(one, home);
  const own: Rewriting = {
    piece,
    placeOf: (cell) => movedAddress(shift, cell),
    attributesOf: (formula) => movedAttributes(shift, formula),
  };
  const other: Rewriting = {
    piece,
    concerns: ({ text }) => shift.distance < 0 || text.includes('!'),
  };
  for (const { index } of book.sheets) {
    await rewriteCells(book, index, index === shift.sheet ? own : other, task);
  }

  // The other parts of a name are distances from the cell that uses it.
  const isFixed = ({ reference: one }: Piece) =>
    !one ||
    (shift.isRows ? one.isTopFixed && one.isBottomFixed : one.isLeftFixed && one.isRightFixed);
  rewriteNames(book, (one) => (isFixed(one) ? piece(one, undefined) : one));

  rewriteTableFormulas(book, (pieces, body, isOfColumn) => {
    const isInBody = shift.isRows && body.sheet === shift.sheet && shift.at === body.top;
    // The first row is new or gone, so the formula is taken from the first that stays.
    const [down, back] =
      isOfColumn && isInBody
        ? [shift.end - body.top, nearestLine(shift, shift.end) - body.top]
        : [0, 0];
    const moved = copiedPieces(pieces, down, 0).map((one) => piece(one, body));
    return copiedPieces(moved, -back, 0);
  });
}

/** Adds or deletes rows or columns in a draft, and has everything that names a cell follow it. */
export async function moveLines(book: Book, edit: LinesEdit, task: Task): Promise<Causes> {
  const shift = shiftOf(edit);
  const { sheet } = shift;
  refuse(refusalOfLines(book, shift, edit.kind, WHOLE_SHEET));
  const beheaded = arraysIn(book.sheets[sheet], WHOLE_SHEET)
    .filter((array) => !movedAddress(shift, array))
    .flatMap(({ range }) => movedRange(shift, range) ?? []);

  const causes = await causesOfShift(book, shift, task);
  await moveFormulas(book, shift, task);
  await moveCells(book, shift, task);
  const { added, goneParts } = await moveTables(book, shift, task);
  await moveParts(book, shift, goneParts, task);

  const placed: PlacedCell[] = added;
  for (const range of beheaded) {
    eachPlace({ sheet, ...range }, (row, column) =>
      placed.push({ row, cell: withValue(cellToChange(book.sheets[sheet], row, column), null) }),
    );
  }
  await putCells(book, sheet, placed, task);
  for (const { row, cell } of placed) {
    causes.changed.add(keyOf(sheet, row, cell.column));
    causes.outdated.add(keyOf(sheet, row, cell.column));
  }
  return causes;
}
