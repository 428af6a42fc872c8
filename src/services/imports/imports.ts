import type { Document } from '@/domain/document';
import { type AppError, hasCode, toAppError } from '@/domain/errors';
import { mendName } from '@/domain/names';
import type { IncomingFile, StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { AddTerms } from '../library/addFile';
import type { Library } from '../library/library';

export interface ImportOutcome {
  /** In the order of choosing. One that is locked or damaged is here, with its warning. */
  added: Document[];
  rejected: { name: string; error: AppError }[];
}

export function createImports({ engine, background }: Core, library: Library) {
  /** Never rejects. When its task is cancelled, the files that are already in stay. */
  async function importFiles(
    incoming: IncomingFile[],
    folderId: string | null,
    { task = createTask(), ...terms }: AddTerms = {},
  ): Promise<ImportOutcome> {
    const outcome: ImportOutcome = { added: [], rejected: [] };
    const adding = library.beginAdding();
    for (const [index, file] of incoming.entries()) {
      try {
        task.report(index, incoming.length);
        await task.checkpoint();
        outcome.added.push(await adding.addFile(file, folderId, { ...terms, task }));
      } catch (error) {
        if (hasCode(error, 'cancelled')) break;
        outcome.rejected.push({ name: mendName(file.name), error: toAppError(error) });
      }
    }
    adding.end();
    return outcome;
  }

  return {
    imports: {
      importFiles(...request: Parameters<typeof importFiles>) {
        const importing = importFiles(...request);
        // So that the reading of earlier files' text gives way to it.
        background.run(() => importing);
        return importing;
      },
    },
    textFiles: {
      readPart: (path: StoredPath, partIndex: number) => engine.readTextPart(path, partIndex),
    },
  };
}
