import type { Engine } from '@/domain/engine';
import type { SearchablePage } from '@/domain/ocr';
import type { StoredPath } from '@/domain/ports/files';
import type { Script } from '@/domain/ports/recogniser';
import type { Task } from '@/domain/task';

/** Writes a scan's PDF, which is searchable if a script is given. Gives the notes for its card. */
export async function assemblePdf(
  engine: Engine,
  pages: SearchablePage[],
  script: Script | undefined,
  target: StoredPath,
  task: Task,
): Promise<string[]> {
  if (script) {
    const report = (done: number, total: number) => task.report(done, total, 'Reading text');
    return (await engine.assembleSearchableScan(pages, script, target, { ...task, report })).notes;
  }
  const prints = pages.map(({ print }) => print);
  // Progress has counted the pages already.
  await engine.assembleScanPdf(prints, target, { ...task, report() {} });
  return [];
}
