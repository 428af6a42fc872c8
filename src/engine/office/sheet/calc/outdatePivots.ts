import { holdsCell, parseRange } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import type { Book, Pivot } from '../book/book';
import { findSheet } from '../book/names';
import { type PlacedCell, putCells } from '../book/putCells';
import { attributeIn, withTag } from '../book/rawTags';
import { cellsIn, eachRow } from '../book/rows';
import { findTable } from '../book/tables';
import { IN_PLACE } from '../formula/evaluate';
import { precedentsOf } from '../formula/precedents';
import type { Area } from '../formula/values';
import { type CellKey, keyOf } from './cellKeys';

const staleReason = 'The data of this pivot table has changed, and Deckle cannot refresh it.';

/** The range that a pivot's cache names, if it is one of this workbook. */
export function sourceRangeOf(book: Book, { sourceTag }: Pivot): Area | undefined {
  const range = parseRange(attributeIn(sourceTag, 'ref') ?? '');
  const sheet = findSheet(book, attributeIn(sourceTag, 'sheet') ?? '');
  const isExternal = /:id\s*=/.test(sourceTag);
  return range && sheet !== undefined && !isExternal ? { sheet, ...range } : undefined;
}

function readsFrom(book: Book, sheet: number, pivot: Pivot, hasChanged: (area: Area) => boolean) {
  const text = attributeIn(pivot.sourceTag, 'name');
  const found = text === undefined ? undefined : findTable(book, text);
  const area = found ? { sheet: found.sheet, ...found.table.range } : sourceRangeOf(book, pivot);
  if (area) return hasChanged(area);
  if (!text) return false;
  const own = findSheet(book, attributeIn(pivot.sourceTag, 'sheet') ?? '') ?? sheet;
  const home = { sheet: own, ...pivot.range };
  const { areas, isOpenEnded } = precedentsOf(book, { text }, home, IN_PLACE);
  return isOpenEnded || areas.some(hasChanged);
}

/** Its cells stay in the file as they are, since only Excel can lay them out again. */
export async function markPivot(book: Book, index: number, { range }: Pivot, task: Task) {
  const sheet = book.sheets[index];
  const placed: PlacedCell[] = [];
  const mark: Parameters<typeof eachRow>[2] = (listed, row) => {
    for (const cell of cellsIn(sheet, listed)) {
      if (typeof cell.value !== 'number' || !holdsCell(range, row, cell.column)) continue;
      placed.push({ row, cell: { ...cell, isStale: true, staleReason } });
    }
  };
  await eachRow(sheet, task, mark, range);
  await putCells(book, index, placed, task);
  book.sheets[index] = { ...book.sheets[index], isChanged: sheet.isChanged };
  return placed.map(({ row, cell }) => keyOf(index, row, cell.column));
}

/** Marks the pivot tables whose data has changed, and has Excel refresh them. Gives their cells. */
export async function outdatePivots(
  book: Book,
  hasChanged: (area: Area) => boolean,
  task: Task,
): Promise<CellKey[]> {
  const marked: CellKey[][] = [];
  for (const { index, pivots } of book.sheets) {
    for (const pivot of pivots) {
      const { cachePart, isOutdated } = pivot;
      if (isOutdated || !cachePart || !readsFrom(book, index, pivot, hasChanged)) continue;
      marked.push(await markPivot(book, index, pivot, task));
      const sheet = book.sheets[index];
      const all = sheet.pivots.map((one) => (one === pivot ? { ...one, isOutdated: true } : one));
      book.sheets[index] = { ...sheet, pivots: all };
      const cache = await book.parts.readText(cachePart, task);
      const flags = { invalid: 1, refreshOnLoad: 1 };
      book.parts = book.parts.with({ [cachePart]: withTag(cache, 'pivotCacheDefinition', flags) });
    }
  }
  return marked.flat();
}
