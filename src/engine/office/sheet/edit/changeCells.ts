import { holdsCell, rangeName, rangeOfCell } from '@/domain/cellNames';
import type { CellEdit, CellPlace, ClearEdit } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { filledBy } from '../book/anchors';
import type { Book } from '../book/book';
import { isEmpty, isSameValue, withFormula, withValue } from '../book/cellChanges';
import type { StoredCell } from '../book/cells';
import { cellToChange, type PlacedCell, putCells } from '../book/putCells';
import { cellAt, cellsIn, eachRow } from '../book/rows';
import { show } from '../book/show';
import { formatOf } from '../book/styles';
import { eachPlace, keyOf } from '../calc/cellKeys';
import { dependentsOf } from '../calc/dependents';
import { type Causes, noCauses } from '../calc/jobs';
import { splitFormula } from '../formula/pieces';
import { faultOfTables } from '../typing/formulaFaults';
import { styleLike } from './addStyle';
import { contentAt } from './contentAt';
import { dropLinks } from './dropLinks';
import { growTable } from './growTable';
import { growTotal } from './growTotal';
import { runsWithText } from './mixedText';
import { isProtected, PROTECTED, refusalOfCells, refuse } from './refusals';
import { rewriteCells } from './rewriteCells';
import { spillMarkOf } from './spillMark';
import { noteTotal, setHeading, tableHeadedBy } from './tableCells';

/** Hands a shared formula on to the next of its cells, where the one that holds it is replaced. */
async function handOnShared(book: Book, sheet: number, old: PlacedCell[], task: Task) {
  const holders = old.filter(({ cell }) => cell.formula?.kind === 'shared' && cell.formula.text);
  if (holders.length === 0) return;
  const formulas = new Set(holders.map(({ cell }) => cell.formula));
  const gone = new Set(old.map(({ row, cell }) => keyOf(sheet, row, cell.column)));
  await rewriteCells(
    book,
    sheet,
    {
      piece: (piece) => piece,
      placeOf: (cell) => (gone.has(keyOf(sheet, cell.row, cell.column)) ? undefined : cell),
      concerns: (formula) => formulas.has(formula),
    },
    task,
  );
}

async function replaceCells(book: Book, index: number, placed: PlacedCell[], task: Task) {
  const sheet = book.sheets[index];
  const old = placed.map(({ row, cell }) => ({ row, cell: cellToChange(sheet, row, cell.column) }));
  const causes = noCauses();
  const emptied: PlacedCell[] = [];
  for (const { row: firstRow, cell: first } of old) {
    eachPlace({ sheet: index, ...filledBy(firstRow, first) }, (row, column, key) => {
      const cell = cellAt(sheet, row, column);
      if (cell && cell !== first) emptied.push({ row, cell: withValue(cell, null) });
      causes.changed.add(key);
    });
  }
  await handOnShared(book, index, old, task);
  await putCells(book, index, [...emptied, ...placed], task);
  await dropLinks(book, index, old, task);

  const dependents = await dependentsOf(book, task);
  for (const { row, cell } of placed) {
    noteTotal(book, { sheet: index, row, column: cell.column }, cell);
    if (!cell.formula) continue;
    dependents.add(book, index, row, cell);
    causes.outdated.add(keyOf(index, row, cell.column));
  }
  return causes;
}

async function cellAfter(book: Book, edit: CellEdit, task: Task): Promise<StoredCell> {
  const { sheet, row, column, value = null, formula, array, format } = edit;
  const old = cellToChange(book.sheets[sheet], row, column);
  if (tableHeadedBy(book, edit)) {
    refuse(formula && "A table's heading cannot be a formula.");
    const text = show(value, format ?? formatOf(book, old.style), book.source.is1904).text;
    return withValue(
      old,
      await setHeading(book, edit, typeof value === 'string' ? value : text, task),
    );
  }
  const wraps = typeof value === 'string' && value.includes('\n');
  const style = await styleLike(book, old.style, { format, wraps }, task);
  const runs = old.runs && typeof value === 'string' ? runsWithText(old.runs, value) : undefined;
  const cell = withValue(old, value, style, runs);
  if (!formula) return cell;
  refuse(faultOfTables(book, splitFormula(formula), { sheet, ...rangeOfCell(edit) }));
  if (!array) return withFormula(cell, formula);
  const isSameArray = array === 'fixed' && old.formula?.kind === 'array';
  const ref = rangeName(isSameArray ? filledBy(row, old) : rangeOfCell(edit));
  const cm = array === 'spill' ? await spillMarkOf(book, task) : undefined;
  return withFormula(cell, formula, { t: 'array', ref }, { cm });
}

/** Null if the cell holds that already. */
export async function setCell(book: Book, edit: CellEdit, task: Task): Promise<Causes | null> {
  const { sheet, row, column, formula, array, format, joins } = edit;
  const old = contentAt(book, edit);
  const { style } = cellToChange(book.sheets[sheet], row, column);
  const isSame = old.formula === formula && old.array === array;
  const keepsFormat = format === undefined || format === formatOf(book, style);
  if (isSame && keepsFormat && isSameValue(old.value ?? null, edit.value ?? null)) return null;

  refuse(refusalOfCells(book, book.sheets[sheet], rangeOfCell(edit), array === 'fixed'));
  await dependentsOf(book, task);
  const grown = await (joins === 'table'
    ? growTable(book, edit, task)
    : joins && growTotal(book, edit, joins === 'totalBelow', task));
  const cell = await cellAfter(book, edit, task);
  const causes = await replaceCells(book, sheet, [{ row, cell }], task);
  for (const key of grown ?? []) {
    causes.changed.add(key);
    causes.outdated.add(key);
  }
  return causes;
}

/** Null if they are empty already. */
export async function clearCells(book: Book, edit: ClearEdit, task: Task): Promise<Causes | null> {
  const sheet = book.sheets[edit.sheet];
  const placed: PlacedCell[] = [];
  const clearRow: Parameters<typeof eachRow>[2] = (listed, row) => {
    for (const cell of cellsIn(sheet, listed)) {
      if (!holdsCell(edit, row, cell.column) || isEmpty(cell)) continue;
      if (isProtected(book, sheet, cell.style)) refuse(PROTECTED);
      placed.push({ row, cell: withValue(cell, null) });
    }
  };
  await eachRow(sheet, task, clearRow, edit);
  if (placed.length === 0) return null;

  refuse(refusalOfCells(book, sheet, edit, false));
  await dependentsOf(book, task);
  for (const one of sheet.tables.length > 0 ? placed : []) {
    const place: CellPlace = { sheet: edit.sheet, row: one.row, column: one.cell.column };
    if (tableHeadedBy(book, place))
      one.cell = await cellAfter(book, { kind: 'cell', ...place }, task);
  }
  return replaceCells(book, edit.sheet, placed, task);
}
