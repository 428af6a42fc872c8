import type { Sql } from '@/db/database';
import { type DocumentFile, insertDocuments } from '@/db/documents';
import { insertFolder } from '@/db/folders';
import { updateJobOutputs } from '@/db/jobs';
import { FILE_KINDS } from '@/domain/document';
import type { Job } from '@/domain/job';
import { mendName } from '@/domain/names';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { checkOutput } from '../library/checkOutput';
import { requireSpaceFor } from '../storage/space';
import type { JobOutput, JobResult } from './handler';
import type { Ledger } from './ledger';

type CheckedOutput = Pick<JobOutput, 'name' | 'type'> & DocumentFile;

async function insertOutputs(
  tx: Sql,
  { clock, newId }: Core,
  { origin, folderId, newFolderName }: JobResult,
  outputs: CheckedOutput[],
) {
  const createdAt = clock.now();
  let outputFolderId: string | null = null;
  if (newFolderName !== undefined) {
    const folder = { id: newId(), name: mendName(newFolderName), parentId: folderId, createdAt };
    outputFolderId = (await insertFolder(tx, folder)).id;
  }
  const documents = outputs.map((output) => ({
    ...output,
    id: newId(),
    name: mendName(output.name),
    origin,
  }));
  await insertDocuments(tx, documents, { folderId: outputFolderId ?? folderId, createdAt });
  return { outputIds: documents.map(({ id }) => id), outputFolderId };
}

/** Takes a job from queued to done, or rejects and leaves nothing of its work. */
export async function runJob(core: Core, ledger: Ledger, job: Job, task: Task): Promise<void> {
  const handler = ledger.handlerOf(job.kind);
  // The jobs ahead of it may have used the space that was free when it was queued.
  await requireSpaceFor(core.files, await handler.estimateBytes(job));
  await ledger.move(job, 'running');

  await core.storage.write(async (write) => {
    const result = await handler.run(job, {
      task,
      newOutputPath: (type) => write.newPath('documents', FILE_KINDS[type].extension),
      newScratchPath: () => write.newPath('scratch'),
    });

    const outputs: CheckedOutput[] = [];
    for (const output of result.outputs) {
      await task.checkpoint();
      outputs.push({ ...output, ...(await checkOutput(core, output)) });
    }
    await task.checkpoint();

    await write.commit(async (tx) => {
      const inserted = await insertOutputs(tx, core, result, outputs);
      const { notes = [], sizeBeforeBytes = null } = result;
      await updateJobOutputs(tx, job.id, { ...inserted, notes, sizeBeforeBytes });
      await result.alongside?.(tx);
      await ledger.record(tx, job, 'done');
    });
  });
}
