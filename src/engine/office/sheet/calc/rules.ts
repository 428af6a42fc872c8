import { rangeOfCell } from '@/domain/cellNames';
import type { CellValue } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import { remember } from '../book/remember';
import { firstValueOf } from '../formula/coercions';
import { evaluateFormula, IN_PLACE, scopeOf } from '../formula/evaluate';
import { LIBRARY_NEEDED, loadLibrary } from '../formula/functions/library';
import { type FormulaText, piecesOf } from '../formula/pieces';
import { precedentsOf } from '../formula/precedents';
import { caught, Uncalculable } from '../formula/values';
import type { LoadingBook } from '../loadBook';
import type { RuleEvaluator } from '../model';
import { createCellSource } from './cellSource';
import { cellsOfSeries, cornerOf } from './series';

interface Asker {
  loading: LoadingBook;
  present(): Book;
  sheet: number;
}

const sourceOf = remember((book: Book) => createCellSource(book));

/** Reads no more sheets than the formulas need. */
async function prepare({ loading, present, sheet }: Asker, formulas: FormulaText[], task: Task) {
  const book = present();
  const all = formulas.map((one) => precedentsOf(book, one, cornerOf(sheet), IN_PLACE));
  // A table is known only once its sheet is read.
  const mayNameTable = formulas.some((one) =>
    piecesOf(one).some(({ type }) => type === 'range_named' || type === 'structured'),
  );
  const needsAll = mayNameTable || all.some((one) => one.isOpenEnded);
  const sheets = new Set(all.flatMap(({ areas }) => areas.map((area) => area.sheet)));
  await loading.loadSheets(task, needsAll ? undefined : [...sheets]);
  if (all.some((one) => one.usesLibrary)) await loadLibrary();
}

export async function prepareRules(
  asker: Asker,
  texts: readonly string[],
  task: Task,
): Promise<RuleEvaluator> {
  const formulas = new Map(texts.map((text) => [text, { text }]));
  await prepare(asker, [...formulas.values()], task);
  return (text, origin, at) => {
    const book = asker.present();
    const offsets = { rowOffset: at.row - origin.row, columnOffset: at.column - origin.column };
    const home = { sheet: asker.sheet, ...rangeOfCell(at) };
    const scope = scopeOf(book, sourceOf(book), home, 'array', offsets);
    try {
      return firstValueOf(evaluateFormula(formulas.get(text) ?? { text }, scope), scope);
    } catch (thrown) {
      return thrown instanceof Uncalculable || thrown === LIBRARY_NEEDED
        ? undefined
        : caught(thrown);
    }
  };
}

export async function readValues(
  asker: Asker,
  text: string,
  task: Task,
): Promise<CellValue[] | undefined> {
  const formula = { text };
  await prepare(asker, [formula], task);
  const rows = await cellsOfSeries(asker.present(), formula, asker.sheet, task);
  return rows?.flat().map(({ cell }) => (cell && !cell.isStale ? cell.value : null));
}
