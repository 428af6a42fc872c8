import { insertDocuments, requireDocument } from '@/db/documents';
import { type Document, type DocumentType, FILE_KINDS } from '@/domain/document';
import { hasCode } from '@/domain/errors';
import { nameFromFileName } from '@/domain/names';
import type { IncomingFile, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { identifyFile, requireType } from '../imports/identifyFile';
import type { Write } from '../storage/storage';
import { takeIn } from '../storage/takeIn';

export interface AddTerms {
  /** Any other type is refused. Without it, all are taken. */
  types?: readonly DocumentType[];
  /** For a gallery's photos: a HEIC or the like becomes a JPEG or PNG, and is not refused. */
  convertsPictures?: boolean;
  task?: Task;
}

const CONVERTED_EXTENSION = /\.(hei[cf]|avif|webp|gif|bmp)$/i;

async function receive({ files, engine }: Core, write: Write, file: IncomingFile, terms: AddTerms) {
  const identified = async (arrived: StoredPath, fileName: string) => ({
    arrived,
    name: nameFromFileName(fileName),
    ...(await identifyFile(engine, arrived, fileName)),
  });

  const copy = write.newPath('scratch');
  const sizeBytes = await takeIn(files, file, copy);
  await terms.task?.checkpoint();
  try {
    return { ...(await identified(copy, file.name)), sizeBytes };
  } catch (error) {
    if (!terms.convertsPictures || !hasCode(error, 'unsupportedType')) throw error;
  }

  const converted = write.newPath('scratch');
  await engine.takePhotoIn(copy, converted);
  return {
    ...(await identified(converted, file.name.replace(CONVERTED_EXTENSION, ''))),
    sizeBytes: (await files.sizeOf(converted)) ?? 0,
  };
}

/** Copies an outside file in, byte for byte, and types it by its content. */
export function addFile(
  core: Core,
  file: IncomingFile,
  folderId: string | null,
  terms: AddTerms = {},
): Promise<Document> {
  const { files, storage, clock, newId } = core;
  return storage.write(async (write) => {
    const { arrived, ...facts } = await receive(core, write, file, terms);
    if (terms.types) requireType(facts.type, terms.types);
    await terms.task?.checkpoint();

    const path = write.newPath('documents', FILE_KINDS[facts.type].extension);
    await files.move(arrived, path);
    const document = { ...facts, id: newId(), path };
    return write.commit(async (tx) => {
      const arrival = { folderId, createdAt: clock.now() };
      await insertDocuments(tx, [{ ...document, origin: 'import' }], arrival);
      return requireDocument(tx, document.id);
    });
  });
}
