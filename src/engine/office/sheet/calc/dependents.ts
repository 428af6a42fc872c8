import { holdsCell } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import { filledBy, formulaOf } from '../book/anchors';
import type { Book } from '../book/book';
import type { StoredCell } from '../book/cells';
import { isError } from '../book/errors';
import { eachFormula } from '../book/rows';
import { type Precedents, precedentsOf } from '../formula/precedents';
import { type Area, heightOf, isOneCell } from '../formula/values';
import { type CellKey, keyOf, nameOfArea, placeOf } from './cellKeys';

interface Watched {
  area: Area;
  formulas: CellKey[];
}

export type Dependents = ReturnType<typeof createDependents>;

// A range is filed under the blocks of rows that it meets. Blocks come in sizes, so it meets two at most.
const BLOCK_BITS = [2, 5, 8, 11, 14, 17, 20];

const blockOf = (sheet: number, row: number, size: number) =>
  keyOf(sheet, row >> BLOCK_BITS[size], size);

function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item) {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}

export function precedentsOfCell(
  book: Book,
  sheet: number,
  row: number,
  cell: StoredCell,
): Precedents {
  const placed = formulaOf(book.sheets[sheet], row, cell);
  const { top, left, bottom, right } = filledBy(row, cell);
  return precedentsOf(book, placed.formula, { sheet, top, left, bottom, right }, placed);
}

/** Which formulas read a cell. Nothing is taken out, so it also serves the versions that Undo returns to. */
function createDependents() {
  const byCell = new Map<CellKey, CellKey[]>();
  const byName = new Map<string, Watched>();
  const byBlock = new Map<number, Watched[]>();
  /** Those to look at after any edit. */
  const restless = new Set<CellKey>();
  /** Those that read the clock. */
  const dated: CellKey[] = [];

  function watch(area: Area, formula: CellKey) {
    const { sheet, top, left, bottom } = area;
    if (isOneCell(area)) return append(byCell, keyOf(sheet, top, left), formula);
    const name = nameOfArea(area);
    if (byName.get(name)?.formulas.push(formula)) return;
    const watched = { area, formulas: [formula] };
    byName.set(name, watched);
    const size = BLOCK_BITS.findIndex((bits) => heightOf(area) <= 2 ** bits);
    const [first, last] = [blockOf(sheet, top, size), blockOf(sheet, bottom, size)];
    append(byBlock, first, watched);
    if (last !== first) append(byBlock, last, watched);
  }

  function add(book: Book, sheet: number, row: number, cell: StoredCell) {
    const key = keyOf(sheet, row, cell.column);
    const { areas, isOpenEnded, usesDate } = precedentsOfCell(book, sheet, row, cell);
    for (const area of areas) watch(area, key);
    book.cellsMade += areas.length;
    // What stood in the way of a spill may be gone after any edit.
    const maySpill = cell.formula!.kind === 'spill' && (cell.isStale || isError(cell.value));
    if (isOpenEnded || maySpill) restless.add(key);
    if (usesDate) dated.push(key);
  }

  /** The function that it gives tells of each range only once, however many of its cells are asked. */
  function startSearch(visit: (formula: CellKey) => void) {
    const unmet = new Map<number, Watched[]>();
    return (key: CellKey) => {
      byCell.get(key)?.forEach(visit);
      const { sheet, row, column } = placeOf(key);
      const isUnmet = ({ area, formulas }: Watched) =>
        !holdsCell(area, row, column) || void formulas.forEach(visit);
      for (let size = 0; size < BLOCK_BITS.length; size++) {
        const block = blockOf(sheet, row, size);
        const watched = unmet.get(block) ?? byBlock.get(block);
        if (watched?.length) unmet.set(block, watched.filter(isUnmet));
      }
    };
  }

  return { add, restless, dated, startSearch };
}

const byLayout = new WeakMap<object, Dependents>();

/** Ask before changing a draft's cells, so that it knows the formulas that an Undo brings back. */
export async function dependentsOf(book: Book, task: Task): Promise<Dependents> {
  const known = byLayout.get(book.layout);
  if (known) return known;
  const dependents = createDependents();
  for (const sheet of book.sheets) {
    await eachFormula(sheet, task, (cell, row) => dependents.add(book, sheet.index, row, cell));
  }
  byLayout.set(book.layout, dependents);
  return dependents;
}
