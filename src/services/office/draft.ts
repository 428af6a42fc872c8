import type { Sql } from '@/db/database';
import { flipEditOp } from '@/db/editOps';
import {
  appendOfficeEdits,
  countOfficeEdits,
  deleteOfficeEditsAfter,
  selectOfficeEdits,
} from '@/db/officeEdits';
import { requestRedraw } from '@/db/thumbnails';
import { AppError, hasCode } from '@/domain/errors';
import type { Editable, OfficeType, Step } from '@/domain/office';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Core } from '../core';
import type { Editor } from '../history/editor';

/** An Office draft is the list of its edits, and a step of its history is the last few of them. */
export const draftEditor: Editor<unknown[], unknown[]> = {
  apply: appendOfficeEdits,
  async revert(tx, id, edits) {
    await deleteOfficeEditsAfter(tx, id, (await countOfficeEdits(tx, id)) - edits.length);
  },
  read: selectOfficeEdits,
  async restore(tx, id, edits) {
    await deleteOfficeEditsAfter(tx, id, 0);
    await appendOfficeEdits(tx, id, edits ?? []);
  },
  async tidy(tx, id) {
    await requestRedraw(tx, id);
  },
};

/** Takes the last step back and gives its edits, so that a longer step can take its place. */
export async function reopenLastStep(tx: Sql, id: string): Promise<unknown[]> {
  const edits = (await flipEditOp<unknown[]>(tx, id, 'undo')) ?? [];
  await draftEditor.revert(tx, id, edits);
  return edits;
}

/** Null where that was the step's only edit. */
export async function reopenWithoutLastEdit(tx: Sql, id: string): Promise<unknown[] | null> {
  const edits = await reopenLastStep(tx, id);
  return edits.length > 1 ? edits.slice(0, -1) : null;
}

/** Follows the edits of a file in memory, so that they can be taken back. */
function createPlayer(file: Editable<unknown>) {
  const played: { edit: unknown; step: Step | null }[] = [];

  async function apply(edit: unknown, step: Step | null, task: Task) {
    await step?.apply(task);
    played.push({ edit, step });
  }

  return {
    apply,
    count: () => played.length,
    async play(edits: unknown[], task: Task) {
      for (const edit of edits) {
        await task.checkpoint();
        await apply(edit, await file.prepare(edit, task), task);
      }
    },
    async revertTo(keptCount: number, task: Task) {
      // One at a time, so that a failure leaves the count true, and Save is refused.
      for (; played.length > keptCount; played.pop()) await played.at(-1)!.step?.revert(task);
    },
    /** The file as it stands has become the saved one. */
    reset: () => void played.splice(0),
  };
}

export async function openDraft<Type extends OfficeType>(
  { engine }: Core,
  { type, path }: { type: Type; path: StoredPath },
  edits: unknown[],
  task: Task,
) {
  const file = await engine.openOffice(type, path, task);
  const player = createPlayer(file);
  try {
    await player.play(edits, task);
  } catch (error) {
    if (hasCode(error, 'cancelled')) throw error;
    const way = 'Clear drafts, in Settings, returns it to how it was last saved.';
    throw new AppError('unexpected', `Its draft could not be restored. ${way}`, error);
  }
  return { file, player };
}
