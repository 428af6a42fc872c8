import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

import type { Book } from '../book/book';
import { type CellKey, keysIn } from './cellKeys';
import { dependentsOf } from './dependents';
import { type Causes, findJobs, noCauses } from './jobs';
import { outdatePivots } from './outdatePivots';
import { runJobs } from './runJobs';
import { storeResults } from './storeResults';

// A spill that changes its size starts another round. Only those that undo each other need this many.
const MOST_ROUNDS = 50;

const isNothing = ({ changed, outdated, doubted }: Causes) =>
  changed.size + outdated.size + doubted.length === 0;

/** Brings a draft's results up to date, or marks them. Gives every cell whose value has changed. */
export async function recalculate(book: Book, first: Causes, task: Task): Promise<Set<CellKey>> {
  const allChanged = new Set<CellKey>();
  for (let causes = first, round = 0; !isNothing(causes); round++) {
    if (round === MOST_ROUNDS) {
      throw new AppError(
        'cannotEdit',
        'Formulas in this workbook keep changing each other’s size.',
      );
    }
    const { changed } = causes;
    const dependents = await dependentsOf(book, task);
    const jobs = await findJobs(book, dependents, causes, task);
    await runJobs(book, jobs, causes, task);
    const resized = await storeResults(book, jobs, dependents, task);
    const marked = await outdatePivots(book, (area) => keysIn(area, changed).length > 0, task);
    changed.forEach((key) => allChanged.add(key));
    causes = { ...noCauses(), changed: new Set([...resized, ...marked]) };
  }
  return allChanged;
}
