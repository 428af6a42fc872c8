import type { StoreApi } from 'zustand';

import { rangeOfCell } from '@/domain/cellNames';
import { type AppError, toAppError } from '@/domain/errors';
import type {
  CellAddress,
  CellFacts,
  CellPlace,
  CellRange,
  OpenWorkbook,
  SheetEdit,
} from '@/domain/sheet';
import { type Axis, isWholeColumns, isWholeRows, type SheetView } from '@/domain/sheetLook';

import type { Entry } from './formulaText';

/** Typing goes to `cell`, which is one corner of `range`. Neither takes merges into account. */
export interface Choice {
  cell: CellAddress;
  range: CellRange;
}

export interface Typing extends Entry {
  place: CellPlace;
  /** Where Enter leads. */
  below: CellAddress;
  /** What the cell held when typing began. */
  original: string;
  /** Why the last entry was refused. */
  cause: string | null;
  /** The cells that `pointed` names. */
  pointer: Choice | null;
  /** The caret was placed by a key or a tap, so the field must follow it. */
  isCaretSet: boolean;
}

export interface SheetState {
  sheet: number;
  /** Of `sheet`. Null until it has been read. */
  view: SheetView | null;
  failure: AppError | null;
  choice: Choice;
  typing: Typing | null;
  /** An entry stays in sight until a later view is drawn, so that the old value does not flash up. */
  sent: { place: CellPlace; text: string; view: SheetView | null } | null;
  /** The edits that the file does not have yet. */
  waiting: SheetEdit['kind'][];
}

export type SheetStore = StoreApi<SheetState>;

/** The cells on screen are about to get other addresses. */
export const areLinesMoving = ({ waiting }: SheetState) =>
  waiting.some((kind) => kind !== 'cell' && kind !== 'clear');

export const choiceOf = (cell: CellAddress): Choice => ({ cell, range: rangeOfCell(cell) });

export const choiceOfRange = (range: CellRange): Choice => ({
  cell: { row: range.top, column: range.left },
  range,
});

export const stretched = ({ cell }: Choice, to: CellAddress): Choice => ({
  cell,
  range: {
    top: Math.min(cell.row, to.row),
    left: Math.min(cell.column, to.column),
    bottom: Math.max(cell.row, to.row),
    right: Math.max(cell.column, to.column),
  },
});

/** A title merged across the sheet does not turn one chosen column into all of them. */
export const rangeOf = (view: SheetView, { range }: Choice) =>
  isWholeRows(range) || isWholeColumns(range) ? range : view.withMerges(range);

/** A merge keeps its value in its first cell. */
export function placeOf(view: SheetView, sheet: number, cell: CellAddress): CellPlace {
  const { top, left } = view.withMerges(rangeOfCell(cell));
  return { sheet, row: top, column: left };
}

/** A row is parsed only now, and may turn out to be damaged. */
export function factsOf(file: OpenWorkbook, place: CellPlace): CellFacts {
  try {
    return file.describeCell(place);
  } catch (error) {
    return {
      typed: '',
      shown: '',
      isStale: false,
      staleReason: null,
      refusal: toAppError(error).reason,
    };
  }
}

/** The next cell in a direction, past merged and hidden ones. At the sheet's edge it is the same cell. */
export function cellBeside(view: SheetView, cell: CellAddress, down: number, across: number) {
  const { top, left, bottom, right } = view.withMerges(rangeOfCell(cell));
  const step = (axis: Axis, by: number, own: number, first: number, last: number) =>
    by === 0 ? own : axis.lineAt(axis.startOf(by < 0 ? first : last + 1) + by * 0.01);
  return {
    row: step(view.rows, down, cell.row, top, bottom),
    column: step(view.columns, across, cell.column, left, right),
  };
}
