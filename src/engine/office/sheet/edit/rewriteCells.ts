import { rangeName, rangeOfCell } from '@/domain/cellNames';
import type { CellAddress, CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { NewAttributes } from '../../xml/build';
import { formulaOf } from '../book/anchors';
import type { Book } from '../book/book';
import { withFormula } from '../book/cellChanges';
import type { Formula, StoredCell } from '../book/cells';
import { type PlacedCell, putCells } from '../book/putCells';
import { eachFormula } from '../book/rows';
import {
  copiedPieces,
  type FormulaText,
  joinPieces,
  type Piece,
  piecesOf,
} from '../formula/pieces';
import type { Area } from '../formula/values';

/** Gives the same piece to leave it alone. `home` is the formula's cell, where it has one. */
export type PieceChange = (piece: Piece, home: Area | undefined) => Piece;

export interface Rewriting {
  piece: PieceChange;
  /** Where a cell will be after the edit, or undefined if it goes. */
  placeOf?(cell: CellAddress): CellAddress | undefined;
  /** New attributes for an array or a data table. */
  attributesOf?(formula: Formula): NewAttributes | undefined;
  /** False for a formula that surely stays as it is. */
  concerns?(formula: Formula): boolean;
}

/** Cells that share a formula. Its first cell holds the text, and any that no longer fit leave it. */
interface Group {
  first?: PlacedCell & { to: CellAddress; pieces: readonly Piece[]; range: CellRange };
  leavers: (PlacedCell & { pieces: readonly Piece[] })[];
  isTouched: boolean;
}

const ALONE = { t: undefined, si: undefined, ref: undefined };

function withPieces(cell: StoredCell, pieces: readonly Piece[], attributes?: NewAttributes) {
  const changed = withFormula(cell, joinPieces(pieces), attributes);
  if (changed.formula) (changed.formula as FormulaText).pieces = pieces;
  return changed;
}

function join(group: Group, placed: PlacedCell, to: CellAddress, pieces: readonly Piece[]) {
  const { first } = group;
  if (!first) return void (group.first = { ...placed, to, pieces, range: rangeOfCell(to) });
  const shared = copiedPieces(first.pieces, to.row - first.to.row, to.column - first.to.column);
  const isSame = shared.every((piece, at) => piece.value === pieces[at].value);
  if (isSame && to.column >= first.to.column) {
    first.range.bottom = to.row;
    first.range.right = Math.max(first.range.right, to.column);
  } else group.leavers.push({ ...placed, pieces });
}

/** Changes the formulas of one sheet of a draft. Its cells stay where they are. */
export async function rewriteCells(book: Book, index: number, rewriting: Rewriting, task: Task) {
  const { piece: change, placeOf = (cell) => cell, attributesOf, concerns } = rewriting;
  const sheet = book.sheets[index];
  const placed: PlacedCell[] = [];
  const groups = new Map<Formula, Group>();

  await eachFormula(sheet, task, (cell, row) => {
    const { formula, rowOffset, columnOffset } = formulaOf(sheet, row, cell);
    if (concerns && !concerns(formula)) return;
    const { column } = cell;
    const to = placeOf({ row, column });
    const home = { sheet: index, top: row, left: column, bottom: row, right: column };
    const old = to ? copiedPieces(piecesOf(formula), rowOffset, columnOffset) : [];
    const pieces = old.map((piece) => change(piece, home));
    const isChanged = pieces.some((piece, at) => piece !== old[at]);

    if (formula.kind !== 'shared') {
      const attributes = to && attributesOf?.(formula);
      if (isChanged || attributes) placed.push({ row, cell: withPieces(cell, pieces, attributes) });
    } else if (formula.text) {
      if (!groups.has(formula)) groups.set(formula, { leavers: [], isTouched: false });
      const group = groups.get(formula)!;
      group.isTouched ||= isChanged || to?.row !== row || to.column !== column;
      if (to && !formula.range) group.leavers.push({ row, cell, pieces });
      else if (to) join(group, { row, cell }, to, pieces);
    }
  });

  for (const { first, leavers, isTouched } of groups.values()) {
    if (!isTouched) continue;
    if (first) {
      const cell = withPieces(first.cell, first.pieces, { ref: rangeName(first.range) });
      placed.push({ row: first.row, cell });
    }
    for (const { row, cell, pieces } of leavers) {
      placed.push({ row, cell: withPieces(cell, pieces, ALONE) });
    }
    await task.checkpoint();
  }
  await putCells(book, index, placed, task);
}
