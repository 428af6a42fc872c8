import { insertDocuments, requireDocument } from '@/db/documents';
import { type Document, FILE_KINDS } from '@/domain/document';
import { nameFromFileName } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';

import type { Core } from '../core';
import { takeIn } from '../storage/takeIn';

/** Copies an outside file in, byte for byte, and types it by its content. */
export function addFile(
  core: Core,
  file: IncomingFile,
  folderId: string | null,
): Promise<Document> {
  const { files, engine, storage, clock, newId } = core;
  return storage.write(async (write) => {
    const arrived = write.newPath('scratch');
    const sizeBytes = await takeIn(files, file, arrived);
    const facts = await engine.inspect(arrived);

    const path = write.newPath('documents', FILE_KINDS[facts.type].extension);
    await files.move(arrived, path);
    const document = { ...facts, id: newId(), name: nameFromFileName(file.name), path, sizeBytes };
    return write.commit(async (tx) => {
      const arrival = { folderId, createdAt: clock.now() };
      await insertDocuments(tx, [{ ...document, origin: 'import' }], arrival);
      return requireDocument(tx, document.id);
    });
  });
}
