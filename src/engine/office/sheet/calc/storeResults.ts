import { holdsCell, rangeName, rangesMeet, SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import { isEmpty, isSameValue, withFormula, withResult, withValue } from '../book/cellChanges';
import type { StoredCell } from '../book/cells';
import { SPILL } from '../book/errors';
import { mergesOf } from '../book/layout';
import { cellToChange, type PlacedCell, putCells } from '../book/putCells';
import { cellAt } from '../book/rows';
import { spanOf } from '../formula/references';
import { type Area, isMatrix, isOneCell, type Scalar } from '../formula/values';
import { type CellKey, eachPlace } from './cellKeys';
import type { Dependents } from './dependents';
import { type Job, resultAt } from './jobs';

const NO_ROOM = 'Its results need more empty cells than there are.';
const TOO_MANY = 'It has more results than Deckle fills in.';
// A whole column of results would make a small file a huge one.
const MOST_SPILLED_CELLS = 100_000;
const JOBS_PER_STEP = 200;

/** The cells that a spill now takes, or why it cannot. */
function roomFor(book: Book, { home, result }: Job): Area | string {
  const { height, width } = isMatrix(result) ? result : { height: 1, width: 1 };
  const area = { ...home, bottom: home.top + height - 1, right: home.left + width - 1 };
  if (isOneCell(area) || rangeName(area) === rangeName(home)) return area;
  if (area.bottom >= SHEET_ROWS || area.right >= SHEET_COLUMNS) return NO_ROOM;
  if (height * width > MOST_SPILLED_CELLS) return TOO_MANY;
  const sheet = book.sheets[home.sheet];
  const taken = [
    ...mergesOf(sheet.xml),
    ...[...sheet.tables, ...sheet.pivots].map((one) => one.range),
  ];
  let isFree = !taken.some((range) => rangesMeet(range, area));
  eachPlace(area, (row, column) => {
    isFree &&= holdsCell(home, row, column) || isEmpty(cellAt(sheet, row, column));
  });
  return isFree ? area : NO_ROOM;
}

const storing = (cell: StoredCell, value: Scalar, staleReason?: string) =>
  isSameValue(cell.value, value) && cell.staleReason === staleReason
    ? cell
    : withResult(cell, value, staleReason);

/** Gives the cells that the spill has taken or left, or none if its size is the same. */
async function resize(book: Book, job: Job, dependents: Dependents, task: Task) {
  const { home } = job;
  const room = roomFor(book, job);
  const refusal = typeof room === 'string' ? room : undefined;
  const area = typeof room === 'string' ? { ...home, bottom: home.top, right: home.left } : room;
  if (refusal) dependents.restless.add(job.key);
  if (refusal && refusal === job.cell.staleReason) return [];
  if (!refusal && rangeName(area) === rangeName(home)) return undefined;

  const [placed, keys]: [PlacedCell[], CellKey[]] = [[], []];
  eachPlace(spanOf([home, area]), (row, column, key) => {
    const isTaken = holdsCell(area, row, column);
    if (!isTaken && !holdsCell(home, row, column)) return;
    let cell = cellToChange(book.sheets[home.sheet], row, column);
    if (key === job.key) cell = withFormula(cell, cell.formula!.text, { ref: rangeName(area) });
    const value = refusal === NO_ROOM ? SPILL : resultAt(job, row, column);
    placed.push({ row, cell: isTaken ? withResult(cell, value, refusal) : withValue(cell, null) });
    keys.push(key);
  });
  await putCells(book, home.sheet, placed, task);
  return keys;
}

/** Puts the jobs' results into a draft. Gives the cells of the spills that changed their size. */
export async function storeResults(
  book: Book,
  jobs: ReadonlyMap<CellKey, Job>,
  dependents: Dependents,
  task: Task,
): Promise<CellKey[]> {
  const placed = book.sheets.map((): PlacedCell[] => []);
  const resized: CellKey[][] = [];

  function store(job: Job) {
    const { home, failure } = job;
    eachPlace(home, (row, column, key) => {
      const old = cellToChange(book.sheets[home.sheet], row, column);
      const cell = failure
        ? storing(old, old.value ?? (key === job.key ? failure.shown : null), failure.reason)
        : storing(old, resultAt(job, row, column));
      if (cell !== old) placed[home.sheet].push({ row, cell });
    });
  }

  // In order, so that of two spills that want one cell the same always gets it.
  const all = [...new Set(jobs.values())].sort((one, other) => one.key - other.key);
  for (let at = 0; at < all.length; at++) {
    const job = all[at];
    const isSpill = job.result !== undefined && job.cell.formula!.kind === 'spill';
    const keys = isSpill ? await resize(book, job, dependents, task) : undefined;
    if (keys) resized.push(keys);
    else if (job.failure || job.result !== undefined) store(job);
    if (at % JOBS_PER_STEP === 0) await task.checkpoint();
  }
  for (const [sheet, cells] of placed.entries()) await putCells(book, sheet, cells, task);
  return resized.flat();
}
