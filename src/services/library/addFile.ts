import { insertDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import { AppError, toSaveError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { nameFromFileName } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';

import type { Core } from '../core';
import { megabytes, requireFreeBytes } from '../storage/space';

function requireWithinLimit(sizeBytes: number) {
  if (sizeBytes <= LIMITS.importBytes) return;
  const reason = `A file can be up to ${megabytes(LIMITS.importBytes)}. This one is ${megabytes(sizeBytes)}.`;
  throw new AppError('overLimit', reason);
}

/** With room on the disk, it is nearly always the other app's file that fails a copy. */
function blameSource(error: unknown): never {
  const failure = toSaveError(error);
  if (failure.code !== 'cannotSave') throw failure;
  const reason = 'It could not be read. Check that it is on this phone, and pick it again.';
  throw new AppError('cannotOpen', reason, error);
}

/** Copies an outside file in, byte for byte, and types it by its content. */
export function addFile(
  core: Core,
  file: IncomingFile,
  folderId: string | null,
): Promise<Document> {
  const { files, engine, storage, clock, newId } = core;
  return storage.write(async (write) => {
    const declaredBytes = (await files.sizeOfIncoming(file.uri).catch(blameSource)) ?? 0;
    requireWithinLimit(declaredBytes);
    await requireFreeBytes(files, declaredBytes);

    const arrived = write.newPath('scratch');
    await files.takeIn(file.uri, arrived).catch(blameSource);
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
