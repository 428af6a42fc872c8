import { type DocumentFile, insertDocument } from '@/db/documents';
import { insertFolder } from '@/db/folders';
import { updateJobOutputs } from '@/db/jobs';
import { FILE_KINDS } from '@/domain/document';
import type { Job } from '@/domain/job';
import { mendName } from '@/domain/names';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { checkOutput } from '../library/checkOutput';
import { requireSpaceFor } from '../storage/space';
import type { Ledger } from './ledger';

/** Takes a job from queued to done, or rejects and leaves nothing of its work. */
export async function runJob(core: Core, ledger: Ledger, job: Job, task: Task): Promise<void> {
  const { files, storage, clock, newId } = core;
  const handler = ledger.handlerOf(job.kind);
  // The jobs ahead of it may have used the space that was free when it was queued.
  await requireSpaceFor(files, await handler.estimateBytes(job));
  await ledger.move(job, 'running');

  await storage.write(async (write) => {
    const {
      outputs,
      origin,
      folderId,
      newFolderName,
      notes = [],
    } = await handler.run(job, {
      task,
      newOutputPath: (type) => write.newPath('documents', FILE_KINDS[type].extension),
      newScratchPath: () => write.newPath('scratch'),
    });

    const checked: DocumentFile[] = [];
    for (const output of outputs) {
      await task.checkpoint();
      checked.push(await checkOutput(core, output));
    }
    await task.checkpoint();

    await write.commit(async (tx) => {
      const createdAt = clock.now();
      const outputFolderId = newFolderName === undefined ? null : newId();
      if (outputFolderId !== null) {
        const name = mendName(newFolderName ?? '');
        await insertFolder(tx, { id: outputFolderId, name, parentId: folderId, createdAt });
      }
      const outputIds = outputs.map(() => newId());
      for (const [index, { name, type }] of outputs.entries()) {
        await insertDocument(tx, {
          ...checked[index],
          id: outputIds[index],
          name: mendName(name),
          type,
          folderId: outputFolderId ?? folderId,
          origin,
          createdAt,
        });
      }
      await updateJobOutputs(tx, job.id, { outputIds, outputFolderId, notes });
      await ledger.record(tx, job, 'done');
    });
  });
}
