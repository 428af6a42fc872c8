import type { Task } from '@/domain/task';

import { filledBy } from '../book/anchors';
import type { Book } from '../book/book';
import type { StoredCell } from '../book/cells';
import { cellAt } from '../book/rows';
import {
  type Area,
  isMatrix,
  type Matrix,
  type Scalar,
  stretchedValue,
  type Uncalculable,
} from '../formula/values';
import { type CellKey, eachPlace, placeOf } from './cellKeys';
import type { Dependents } from './dependents';

/** What an edit gives to recalculate. */
export interface Causes {
  /** Cells whose values have changed. */
  changed: Set<CellKey>;
  /** Formulas whose old results no longer hold. */
  outdated: Set<CellKey>;
  /** Formulas to calculate, whose old results hold if they cannot be. */
  doubted: CellKey[];
}

/** One formula to calculate. When done, it has a result or a failure, or neither if it stays as it is. */
export interface Job {
  key: CellKey;
  row: number;
  cell: StoredCell;
  home: Area;
  state: 'waiting' | 'started' | 'done';
  result: Scalar | Matrix | undefined;
  failure: Uncalculable | undefined;
}

const JOBS_PER_STEP = 200;

export const noCauses = (): Causes => ({ changed: new Set(), outdated: new Set(), doubted: [] });

/** A formula that gives an empty cell shows 0. */
export function resultAt({ result = null, home, cell }: Job, row: number, column: number): Scalar {
  const [down, across] = [row - home.top, column - home.left];
  if (cell.formula!.kind === 'spill') {
    const { height, width } = isMatrix(result) ? result : { height: 1, width: 1 };
    if (down >= height || across >= width) return null;
  }
  return stretchedValue(result, down, across) ?? 0;
}

/** Every formula that the causes can reach, under the key of each cell that it fills. */
export async function findJobs(book: Book, dependents: Dependents, causes: Causes, task: Task) {
  const jobs = new Map<CellKey, Job>();
  const reached = [...causes.changed];

  function add(key: CellKey) {
    if (jobs.has(key)) return;
    const { sheet, row, column } = placeOf(key);
    const cell = cellAt(book.sheets[sheet], row, column);
    if (!cell?.formula) return;
    const { top, left, bottom, right } = filledBy(row, cell);
    const home = { sheet, top, left, bottom, right };
    const job: Job = {
      key,
      row,
      cell,
      home,
      state: 'waiting',
      result: undefined,
      failure: undefined,
    };
    eachPlace(home, (_row, _column, filled) => {
      jobs.set(filled, job);
      reached.push(filled);
    });
  }

  const follow = dependents.startSearch(add);
  const seeds = [...causes.outdated, ...causes.doubted, ...dependents.restless];
  while (seeds.length > 0 || reached.length > 0) {
    seeds.splice(-JOBS_PER_STEP).forEach(add);
    for (let count = 0; count < JOBS_PER_STEP && reached.length > 0; count++)
      follow(reached.pop()!);
    await task.checkpoint();
  }
  return jobs;
}
