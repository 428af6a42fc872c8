import { insertDocuments, requireDocument } from '@/db/documents';
import { type Document, type DocumentType, FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { nameFromFileName } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import { identifyFile } from '../imports/identifyFile';
import { takeIn } from '../storage/takeIn';

export interface AddTerms {
  /** Any other type is refused. Without it, all are taken. */
  types?: readonly DocumentType[];
  task?: Task;
}

export function requireType(type: DocumentType, wanted: readonly DocumentType[]): void {
  if (wanted.includes(type)) return;
  const names = wanted.map((each) => each.toUpperCase()).join(' or ');
  const reason = `Only ${names} files can be used here. This one is ${type.toUpperCase()}.`;
  throw new AppError('unsupportedType', reason);
}

/** Copies an outside file in, byte for byte, and types it by its content. */
export function addFile(
  core: Core,
  file: IncomingFile,
  folderId: string | null,
  { types, task }: AddTerms = {},
): Promise<Document> {
  const { files, engine, storage, clock, newId } = core;
  return storage.write(async (write) => {
    const arrived = write.newPath('scratch');
    const sizeBytes = await takeIn(files, file, arrived);
    await task?.checkpoint();
    const facts = await identifyFile(engine, arrived, file.name);
    if (types) requireType(facts.type, types);
    await task?.checkpoint();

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
