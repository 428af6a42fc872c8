import { createStore } from 'zustand';

import { holdsCell, holdsRange, rangeOfCell, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import { hasCode, toAppError } from '@/domain/errors';
import type { Clock } from '@/domain/ports/system';
import type { CellAddress, LinesEdit, SheetEdit } from '@/domain/sheet';
import { isWholeColumns, isWholeRows, type SheetView } from '@/domain/sheetLook';
import { createTask } from '@/utils/task';

import type { Editing } from '../editing';
import { takesReference } from './formulaText';
import { createSheetEdits } from './sheetEdits';
import {
  cellBeside,
  type Choice,
  choiceOf,
  choiceOfRange,
  placeOf,
  rangeOf,
  type SheetState,
  stretched,
} from './sheetState';
import { createTyping } from './typing';
import { isOneCell } from './wording';

export type SheetDesk = ReturnType<typeof createSheetDesk>;

const cellAt = ({ rows, columns }: SheetView, xPt: number, yPt: number) => ({
  row: rows.lineAt(yPt),
  column: columns.lineAt(xPt),
});

function placeOfEdit(edit: SheetEdit, { row, column }: CellAddress): Choice {
  if (edit.kind === 'cell') return choiceOf(edit);
  if (edit.kind === 'clear') return choiceOfRange(edit);
  return choiceOf(edit.kind.endsWith('Rows') ? { row: edit.at, column } : { row, column: edit.at });
}

/** The Sheet editor's behaviour, as plain functions on one store. */
export function createSheetDesk(editing: Editing<'xlsx'>, clock: Clock) {
  const { file } = editing;
  const firstChoice = choiceOf({ row: 0, column: 0 });
  const store = createStore<SheetState>(() => ({
    sheet: file.firstTab,
    view: null,
    failure: null,
    choice: firstChoice,
    typing: null,
    sent: null,
    waiting: [],
  }));
  const choicesLeft = new Map<number, Choice>();
  const edits = createSheetEdits(editing, store);
  const typing = createTyping({ editing, store, edits, clock, goTo });
  let loadCount = 0;

  function fail(error: unknown) {
    if (!hasCode(error, 'cancelled')) store.setState({ failure: toAppError(error) });
  }

  async function load() {
    const own = ++loadCount;
    const task = createTask({ isCancelled: () => own !== loadCount });
    const show = (view: SheetView) => own === loadCount && store.setState({ view, failure: null });
    try {
      const view = await file.viewSheet(store.getState().sheet, task);
      show(view);
      // A1 may be hidden.
      if (store.getState().choice === firstChoice && own === loadCount)
        store.setState({ choice: choiceOf(cellAt(view, 0, 0)) });
      await task.giveWay();
      const settled = await view.settle(task);
      if (settled !== view) show(settled);
    } catch (error) {
      if (own === loadCount) fail(error);
    }
  }

  function goTo(sheet: number, choice?: Choice) {
    const left = store.getState();
    if (sheet === left.sheet) return store.setState({ choice: choice ?? left.choice });
    choicesLeft.set(left.sheet, left.choice);
    store.setState({
      sheet,
      view: null,
      failure: null,
      choice: choice ?? choicesLeft.get(sheet) ?? firstChoice,
    });
    void load();
  }

  function isPointing() {
    const entry = store.getState().typing;
    return entry !== null && takesReference(entry);
  }

  /** In a formula that wants a reference, choosing cells puts them in. */
  function choose(choice: Choice) {
    if (isPointing()) typing.point(choice);
    else if (typing.finish() && store.getState().view) store.setState({ choice });
  }

  return {
    editing,
    file,
    store,
    typing,
    fail,
    load,
    choose,
    /** Gives the function that ends it. */
    start() {
      void load();
      const unsubscribe = editing.onChange(({ way, edit }) => {
        if (way !== 'edit') {
          typing.cancel();
          goTo(edit.sheet, placeOfEdit(edit, store.getState().choice.cell));
        }
        void load();
      });
      return () => {
        unsubscribe();
        loadCount++;
      };
    },
    onDrawn(view: SheetView) {
      const { sent } = store.getState();
      if (sent && sent.view !== view) store.setState({ sent: null });
    },
    showTab(sheet: number) {
      if (isPointing() || typing.finish()) goTo(sheet);
    },
    /** Chooses the first cell that shows this text, unless the user has begun to type meanwhile. */
    async showText(query: string) {
      const place = await file.findCell(query, createTask());
      if (place && !store.getState().typing) goTo(place.sheet, choiceOf(place));
    },
    /** A place below zero is on the headings. A second tap on a cell types in it. */
    tapAt(xPt: number, yPt: number) {
      const { view, sheet, choice } = store.getState();
      if (!view) return;
      const cell = cellAt(view, xPt, yPt);
      const chosen = view.withMerges(rangeOfCell(choice.cell));
      const isAgain = holdsCell(chosen, cell.row, cell.column) && holdsRange(chosen, choice.range);
      if (xPt >= 0 && yPt >= 0) {
        const isAtHome = (store.getState().typing?.place.sheet ?? sheet) === sheet;
        return isAgain && isAtHome ? typing.start() : choose(choiceOf(placeOf(view, sheet, cell)));
      }
      const range = {
        ...rangeOfCell(cell),
        ...(xPt < 0 && { left: 0, right: SHEET_COLUMNS - 1 }),
        ...(yPt < 0 && { top: 0, bottom: SHEET_ROWS - 1 }),
      };
      choose({ cell, range });
    },
    stretchTo(xPt: number, yPt: number) {
      const { view, choice, typing: entry } = store.getState();
      const from = entry ? entry.pointer : choice;
      if (!view || !from) return;
      const to = stretched(from, cellAt(view, xPt, yPt));
      if (!holdsRange(to.range, from.range) || !holdsRange(from.range, to.range)) choose(to);
    },
    step(down: number, across: number) {
      const { view, choice, typing: entry } = store.getState();
      if (view) choose(choiceOf(cellBeside(view, (entry?.pointer ?? choice).cell, down, across)));
    },
    /** The total of a range is offered in the cell after it. */
    async sum() {
      const { view, choice } = store.getState();
      if (!view) return;
      const range = rangeOf(view, choice);
      const isBlock = !isOneCell(view, choice) && !isWholeRows(range) && !isWholeColumns(range);
      if (!isBlock) return typing.pressFunction('SUM');
      const isRow = range.top === range.bottom;
      const last = { row: range.bottom, column: range.right };
      choose(choiceOf(cellBeside(view, last, Number(!isRow), Number(isRow))));
      await typing.pressFunction('SUM', range);
    },
    changeLines: (change: Omit<LinesEdit, 'sheet'>) =>
      edits.make({ ...change, sheet: store.getState().sheet }),
    async clear() {
      const { view, sheet, choice } = store.getState();
      if (!view) return;
      const { top, left, bottom, right } = rangeOf(view, choice);
      await edits.make({ kind: 'clear', sheet, top, left, bottom, right });
    },
  };
}
