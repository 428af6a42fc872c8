import { requireDocument } from '@/db/documents';
import { FILE_KINDS } from '@/domain/document';
import { fileNameOf } from '@/domain/names';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { History, Turn } from '../history/history';
import { createOnce } from '../sharing/once';
import { requireFiles } from '../sharing/requireFiles';
import { fileAsSeen } from './asSeen';

/** Its result is false when the user backs out. Only a confirmed copy clears the history. */
export function createSaveCopy(core: Core, { takeTurn }: History) {
  const { db, files, storage, saveDialog } = core;
  const once = createOnce<boolean>();

  const save = (id: string, task: Task, { confirmSaved }: Turn) =>
    storage.write(async (write) => {
      const document = await requireDocument(db, id);
      const { extension, mimeType } = FILE_KINDS[document.type];
      await requireFiles(files, [document]);
      // The dialog creates the user's file, so the copy is whole and checked before it opens.
      const path = await fileAsSeen(core, document, () => write.newPath('scratch'), task);
      await task.checkpoint();
      const fileName = fileNameOf(document.name, extension);
      const isSaved = await saveDialog.saveCopy(path, fileName, mimeType);
      if (isSaved) await confirmSaved();
      return isSaved;
    });

  return (id: string, task: Task = createTask()) =>
    once(id, () => takeTurn(id, (turn) => save(id, task, turn)));
}
