import { requireDocument } from '@/db/documents';
import { countOfficeEdits, selectOfficeEdits } from '@/db/officeEdits';
import { insertSavedDraft } from '@/db/savedDrafts';
import type { Document } from '@/domain/document';
import { AppError, hasCode, toAppError, toSaveError } from '@/domain/errors';
import { acceptDocumentName } from '@/domain/names';
import type { Editable, OfficeEdits, OfficeFiles, OfficeType } from '@/domain/office';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { History, Turn } from '../history/history';
import type { Library } from '../library/library';
import { requireFreeBytes } from '../storage/space';
import { openDraft, reopenLastStep, reopenWithoutLastEdit } from './draft';

export interface EditOptions {
  /** One Undo takes back both this and the step before it, as for a phrase that lands in parts. */
  joinsLast?: boolean;
}

/** An Office document that is open for editing. Its calls land in the order of asking. */
export interface OfficeSession<Type extends OfficeType> {
  file: OfficeFiles[Type];
  /** False when it changed nothing. */
  edit(edit: OfficeEdits[Type], options?: EditOptions): Promise<boolean>;
  /** These give the last edit that they took back or made again, if any. */
  undo(): Promise<OfficeEdits[Type] | undefined>;
  redo(): Promise<OfficeEdits[Type] | undefined>;
  /** False when there is nothing to save: the file is then left alone. */
  save(): Promise<boolean>;
  /** The edits go to a new document beside this one, which returns to how it was last saved. */
  saveAsCopy(name: string): Promise<Document>;
}

export interface SessionCore extends Core {
  history: History;
  library: Library;
}

/** The file is open, so "Cannot open this file" would make no sense. */
function failAsRefusal(error: unknown): never {
  if (!hasCode(error, 'cannotOpen')) throw error;
  const reason = `It needs a part of the file that cannot be read. ${error.reason}`;
  throw new AppError('cannotEdit', reason, error);
}

export async function openSession<Type extends OfficeType>(
  core: SessionCore,
  id: string,
  type: Type,
  openingTask: Task,
): Promise<OfficeSession<Type>> {
  const { db, files, history, library } = core;
  const stored = await history.takeTurn(id, async () => ({
    ...(await requireDocument(db, id)),
    edits: await selectOfficeEdits(db, id),
  }));
  let { path } = stored;
  const { file, player } = await openDraft(core, { type, path }, stored.edits, openingTask);
  const editable: Editable<unknown> = file;

  /** An edit to a file in memory that the draft has left behind would land in the wrong place. */
  const inStep = <Result>(work: (turn: Turn, document: Document) => Promise<Result>) =>
    history.takeTurn(id, async (turn) => {
      const document = await requireDocument(db, id);
      if (document.path !== path || (await countOfficeEdits(db, id)) !== player.count()) {
        throw new AppError(
          'cannotEdit',
          'Close this document and open it again. Nothing was lost.',
        );
      }
      return work(turn, document).catch((error: unknown) => {
        throw toAppError(error);
      });
    });

  async function writeTo(target: StoredPath, { sizeBytes }: Document) {
    await requireFreeBytes(files, sizeBytes);
    await file.write(target, createTask()).catch((error: unknown) => {
      throw toSaveError(error);
    });
  }

  const editsIn = (step: unknown) => (step ?? []) as OfficeEdits[Type][];

  return {
    file,
    edit: (edit, { joinsLast } = {}) =>
      inStep(async (turn) => {
        const task = createTask();
        const step = await editable.prepare(edit, task).catch(failAsRefusal);
        if (!step) return false;
        await turn.edit(async (tx) => [...(joinsLast ? await reopenLastStep(tx, id) : []), edit]);
        await player.apply(edit, step, task).catch(async (error: unknown) => {
          // Left in the draft, it would fail again at each opening, and bar the edits before it.
          await turn.edit((tx) => reopenWithoutLastEdit(tx, id));
          throw error;
        });
        return true;
      }),
    undo: () =>
      inStep(async (turn) => {
        const edits = editsIn(await turn.undo());
        await player.revertTo(player.count() - edits.length, createTask());
        return edits.at(0);
      }),
    redo: () =>
      inStep(async (turn) => {
        const countBefore = player.count();
        const edits = editsIn(await turn.redo());
        await player.play(edits, createTask()).catch(async (error: unknown) => {
          await turn.undo();
          await player.revertTo(countBefore, createTask());
          throw error;
        });
        return edits.at(-1);
      }),
    save: () =>
      inStep(async () => {
        if (player.count() === 0) return false;
        // The draft and its history go in the same transaction, by a trigger.
        ({ path } = await library.replaceFile(id, writeTo));
        player.reset();
        core.changes.emit('edits');
        return true;
      }),
    saveAsCopy: (name) =>
      inStep((turn, document) =>
        library.addMade({
          name: acceptDocumentName(name, type),
          type,
          folderId: document.folderId,
          write: (target) => writeTo(target, document),
          landWith: (copyPath, commit) =>
            turn.returnToSaved((dropDraft) =>
              commit((tx) => insertSavedDraft(tx, id, copyPath).then(() => dropDraft(tx))),
            ),
        }),
      ),
  };
}
