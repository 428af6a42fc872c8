import { insertDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { nameFromFileName } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';

import type { Core } from '../core';
import { megabytes, requireSpaceFor } from '../storage/space';

function requireWithinLimit(sizeBytes: number) {
  if (sizeBytes <= LIMITS.importBytes) return;
  const reason = `A file can be up to ${megabytes(LIMITS.importBytes)}. This one is ${megabytes(sizeBytes)}.`;
  throw new AppError('overLimit', reason);
}

/** Copies an outside file in, byte for byte, and types it by its content. */
export function addFile(
  core: Core,
  file: IncomingFile,
  folderId: string | null,
): Promise<Document> {
  const { files, engine, storage, clock, newId } = core;
  return storage.write(async (write) => {
    const declaredBytes = (await files.sizeOfIncoming(file.uri)) ?? 0;
    requireWithinLimit(declaredBytes);
    await requireSpaceFor(files, declaredBytes, 1);

    const arrived = write.newPath('scratch');
    await files.takeIn(file.uri, arrived);
    const sizeBytes = (await files.sizeOf(arrived)) ?? 0;
    requireWithinLimit(sizeBytes);
    const facts = await engine.inspect(arrived);

    const path = write.newPath('documents', FILE_KINDS[facts.type].extension);
    await files.move(arrived, path);
    return write.commit((tx) =>
      insertDocument(tx, {
        ...facts,
        id: newId(),
        name: nameFromFileName(file.name),
        path,
        sizeBytes,
        folderId,
        origin: 'import',
        createdAt: clock.now(),
      }),
    );
  });
}
