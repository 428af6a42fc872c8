import type { Task } from '@/domain/task';

import { formulaOf } from '../book/anchors';
import type { Book } from '../book/book';
import { isSameValue } from '../book/cellChanges';
import { cellAt, cellsIn, eachRow, rowAt, rowCountOf } from '../book/rows';
import { isRoundedAsShown } from '../book/storedResults';
import { resultOf, scopeOf } from '../formula/evaluate';
import { LIBRARY_NEEDED, loadLibrary } from '../formula/functions/library';
import { type Area, giveUp, heightOf, isMatrix, Uncalculable } from '../formula/values';
import { type CellKey, eachPlace, keyOf, keysIn, nameOfArea } from './cellKeys';
import { createCellSource, CYCLE, failAsStale, valueOfCell } from './cellSource';
import { precedentsOfCell } from './dependents';
import { type Causes, type Job, resultAt } from './jobs';

// Thrown to set a formula aside until what it reads is ready. It then starts again, so a chain of any
// length takes no stack.
const NOT_READY = { needs: 'other formulas' };
// More rows than this are parsed in slices before a formula reads them.
const ROWS_PARSED_AT_ONCE = 100;
// About 10 ms on the phone.
const CELLS_PER_STEP = 5000;
const CELLS_PER_FORMULA = 50;

/** Calculates each job after those that it reads, and adds to `changed` the cells that come out anew. */
export async function runJobs(
  book: Book,
  jobs: ReadonlyMap<CellKey, Job>,
  { changed, outdated }: Causes,
  task: Task,
): Promise<void> {
  const stack = [...new Set(jobs.values())].sort((one, other) => other.key - one.key);
  const changedAreas = new Map<string, boolean>();
  const isRounded = isRoundedAsShown(book);
  let [isReadingRange, isWaiting, effort] = [false, false, 0];
  let unparsed: Area | undefined;

  function waitFor(job: Job) {
    if (job.state === 'started') throw CYCLE;
    stack.push(job);
    isWaiting = true;
  }

  function hasUnparsedRows({ sheet: index, top, bottom }: Area): boolean {
    const sheet = book.sheets[index];
    let count = 0;
    for (let at = Math.min(bottom, rowCountOf(sheet)); at >= top; at--) {
      const row = rowAt(sheet, at);
      if (row && !row.cells && ++count > ROWS_PARSED_AT_ONCE) return true;
    }
    return false;
  }

  const cells = createCellSource(book, {
    valueOf(sheet, row, column, cell) {
      const job = jobs.get(keyOf(sheet, row, column));
      if (!job) return valueOfCell(cell);
      if (job.failure) failAsStale(job.failure.reason);
      if (job.result !== undefined) return resultAt(job, row, column);
      if (job.state === 'done') return valueOfCell(cell);
      waitFor(job);
      // A range names all that it waits for at once.
      if (isReadingRange) return null;
      throw NOT_READY;
    },
    check(area, isRead) {
      isReadingRange = !isRead;
      if (!isRead && heightOf(area) > ROWS_PARSED_AT_ONCE && hasUnparsedRows(area)) unparsed = area;
      if (isWaiting || unparsed) throw NOT_READY;
    },
  });
  const countedCells = {
    ...cells,
    matrixOf(area: Area) {
      const matrix = cells.matrixOf(area);
      effort += matrix.values.length;
      return matrix;
    },
  };

  function calculate(job: Job) {
    const { home, row, cell } = job;
    if (isRounded)
      giveUp('This workbook rounds every result as it is shown, which Deckle does not.');
    const sheet = book.sheets[home.sheet];
    const placed = formulaOf(sheet, row, cell);
    const { kind } = placed.formula;
    const isArray = kind === 'array' || kind === 'spill';
    const own = kind === 'spill' ? { ...home, bottom: home.top, right: home.left } : home;
    const scope = scopeOf(book, countedCells, own, isArray ? 'array' : 'cell', placed);
    const result = resultOf(placed.formula, scope);
    job.result = isMatrix(result) && !isArray ? result.values[0] : result;
    eachPlace(home, (at, column, key) => {
      const old = key === job.key ? cell : cellAt(sheet, at, column);
      if (!old || old.isStale || !isSameValue(old.value, resultAt(job, at, column)))
        changed.add(key);
    });
  }

  function hasChanged(area: Area): boolean {
    const name = nameOfArea(area);
    if (!changedAreas.has(name)) {
      for (const key of keysIn(area, jobs)) {
        const job = jobs.get(key)!;
        if (job.state === 'started') return true;
        if (job.state === 'waiting') waitFor(job);
      }
      if (isWaiting) throw NOT_READY;
      changedAreas.set(name, keysIn(area, changed).length > 0);
    }
    return changedAreas.get(name)!;
  }

  /** An old result still holds if nothing that it came from has changed. */
  function giveUpOn(job: Job, failure: Uncalculable) {
    if (!outdated.has(job.key)) {
      const { areas, isOpenEnded } = precedentsOfCell(book, job.home.sheet, job.row, job.cell);
      const mayHaveChanged = isOpenEnded && changed.size + outdated.size > 0;
      if (!mayHaveChanged && !areas.some(hasChanged)) return;
    }
    job.failure = failure;
    eachPlace(job.home, (_row, _column, key) => changed.add(key));
  }

  function attempt(job: Job) {
    job.state = 'started';
    [isReadingRange, isWaiting] = [false, false];
    try {
      calculate(job);
    } catch (thrown) {
      if (!(thrown instanceof Uncalculable)) throw thrown;
      isWaiting = false;
      giveUpOn(job, thrown);
    }
    job.state = 'done';
  }

  /** False if it stopped for want of the library. */
  function runSome(): boolean {
    for (effort = 0; stack.length > 0 && effort < CELLS_PER_STEP && !unparsed;) {
      const job = stack[stack.length - 1];
      if (job.state === 'done') stack.pop();
      else {
        try {
          effort += CELLS_PER_FORMULA;
          attempt(job);
        } catch (thrown) {
          if (thrown === LIBRARY_NEEDED) return false;
          if (thrown !== NOT_READY) throw thrown;
        }
      }
    }
    return true;
  }

  while (stack.length > 0) {
    if (!runSome()) await task.giveWay().then(loadLibrary);
    if (unparsed) {
      const sheet = book.sheets[unparsed.sheet];
      await eachRow(sheet, task, (row) => cellsIn(sheet, row), unparsed);
      unparsed = undefined;
    }
    await task.checkpoint();
  }
}
