import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { ToolInput, ToolOutcome } from '@/domain/tools';

import { copyPages } from './copyPages';
import { openSource, type PagePorts } from './source';

/** Holds one input at a time, so until the last is open the total of pages is an estimate. */
export async function merge(
  ports: PagePorts,
  inputs: ToolInput[],
  target: StoredPath,
  task: Task,
): Promise<ToolOutcome> {
  const notes = new Set<string>();
  let pagesDone = 0;
  await copyPages(ports.files, { target, notes }, task, async (add) => {
    for (const [index, input] of inputs.entries()) {
      const source = await openSource(ports, input, task);
      const pageTotal = Math.ceil(
        ((pagesDone + source.pages.length) * inputs.length) / (index + 1),
      );
      await add({ source, onPage: () => task.report(++pagesDone, pageTotal) });
    }
  });
  return { notes: [...notes] };
}
