import type { Task } from '@/domain/task';

import { type Book, draftOf } from '../book/book';
import { eachFormula } from '../book/rows';
import type { StoredResults } from '../book/storedResults';
import { keyOf } from './cellKeys';
import { dependentsOf } from './dependents';
import { noCauses } from './jobs';
import { markPivot } from './outdatePivots';
import { recalculate } from './recalculate';

/** Works out the results that a file leaves to Excel, or that go by the date. The file stays as it is. */
export async function calculateOnOpening(
  opened: Book,
  results: readonly StoredResults[],
  task: Task,
): Promise<Book> {
  const book = draftOf(opened);
  const causes = noCauses();
  for (const sheet of opened.sheets) {
    const stored = results[sheet.index];
    await eachFormula(sheet, task, ({ column, value }, row) => {
      const key = keyOf(sheet.index, row, column);
      if (value === null || stored === 'placeholders') causes.outdated.add(key);
      else if (stored === 'doubtful') causes.doubted.push(key);
    });
    for (const pivot of sheet.pivots.filter(({ isOutdated }) => isOutdated)) {
      for (const key of await markPivot(book, sheet.index, pivot, task)) causes.changed.add(key);
    }
    // A pivot's data is no other for having been calculated here.
    book.sheets[sheet.index] = { ...book.sheets[sheet.index], pivots: [] };
  }
  for (const key of (await dependentsOf(book, task)).dated) causes.outdated.add(key);
  await recalculate(book, causes, task);
  const sheets = book.sheets.map((sheet) => ({
    ...sheet,
    pivots: opened.sheets[sheet.index].pivots,
    isChanged: false,
  }));
  return { ...book, sheets };
}
