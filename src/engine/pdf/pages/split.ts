import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';
import type { SplitPart, ToolInput, ToolOutcome } from '@/domain/tools';

import { copyPages } from './copyPages';
import { preparePartsOf } from './partRules';
import { openSource, type PagePorts } from './source';

/** Reads the input once. A part holds nothing of the pages left out. */
export async function split(
  ports: PagePorts,
  input: ToolInput,
  parts: SplitPart[],
  task: Task,
): Promise<ToolOutcome> {
  const source = await openSource(ports, input, task);
  const isValid = ({ pageIndexes }: SplitPart) =>
    pageIndexes.length > 0 && pageIndexes.every((index) => source.pages[index]);
  if (!parts.every(isValid)) {
    throw new AppError('invalidPages', `Choose pages from 1 to ${source.pages.length}.`);
  }

  const notes = new Set<string>();
  const prepare = preparePartsOf(input, task);
  const pageTotal = parts.reduce((sum, { pageIndexes }) => sum + pageIndexes.length, 0);
  let pagesDone = 0;
  const onPage = () => task.report(++pagesDone, pageTotal);
  for (const { pageIndexes, target } of parts) {
    await copyPages(ports.files, { target, notes }, task, (add) =>
      add({ source, pageIndexes, prepare, onPage }),
    );
  }
  return { notes: [...notes] };
}
