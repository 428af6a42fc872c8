import type { Sql } from '@/db/database';
import { requireDocument, selectDocument } from '@/db/documents';
import {
  dateByLastEdit,
  deleteKeptPoint,
  insertRestorePoint,
  rewindToRestorePoint,
  selectDrafted,
  selectHistoryState,
  strandRestorePointsAfter,
  updateDraft,
} from '@/db/drafts';
import { deleteEditOps, flipEditOp, insertEditOp, selectPosition, trimEditOps } from '@/db/editOps';
import type { DocumentType } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { createLines } from '@/utils/turns';

import type { Core } from '../core';
import type { Thumbnails } from '../library/thumbnails';
import type { Storage } from '../storage/storage';
import type { Editor } from './editor';

const STEPS_KEPT = 200;

type AnyEditor = Editor<unknown, unknown>;
type Change<Result = void> = (tx: Sql, documentId: string, editor: AnyEditor) => Promise<Result>;

/** What work may do to a document while it is that work's turn. */
export interface Turn {
  /** Writes a step and then applies it. `make` gives null when there is nothing to change. */
  edit(make: (tx: Sql) => Promise<unknown>, commit?: Storage['commit']): Promise<void>;
  /** Makes the present content the saved one, and clears the history. */
  confirmSaved(commit?: Storage['commit']): Promise<void>;
  /** Drops the draft, kept or not. */
  returnToSaved(commit: Storage['commit']): Promise<void>;
  /** Gives the step, or null if there was none. */
  undo(): Promise<unknown>;
  redo(): Promise<unknown>;
}

const undo: Change<unknown> = async (tx, id, editor) => {
  const edit = await flipEditOp(tx, id, 'undo');
  if (edit !== null) await editor.revert(tx, id, edit);
  return edit;
};

const redo: Change<unknown> = async (tx, id, editor) => {
  const edit = await flipEditOp(tx, id, 'redo');
  if (edit !== null) await editor.apply(tx, id, edit);
  return edit;
};

const keep: Change = async (tx, id, editor) => {
  await dateByLastEdit(tx, id);
  await insertRestorePoint(tx, id, 'kept', await editor.read(tx, id));
};

const discard: Change = async (tx, id, editor) =>
  editor.restore(tx, id, await rewindToRestorePoint(tx, id));

const returnToSaved: Change = async (tx, id, editor) => {
  await deleteKeptPoint(tx, id);
  await discard(tx, id, editor);
};

const confirmSaved: Change = async (tx, id, editor) => {
  await dateByLastEdit(tx, id);
  await deleteEditOps(tx, id);
  await deleteKeptPoint(tx, id);
  await insertRestorePoint(tx, id, 'saved', await editor.read(tx, id));
};

export type History = ReturnType<typeof createHistory>;

/** Lasting undo and drafts, for every type of document that has an editor. */
export function createHistory(core: Core, thumbnails: Thumbnails) {
  const { db, storage, changes, clock, newId } = core;
  const editors = new Map<DocumentType, AnyEditor>();
  const inLine = createLines();

  async function changeRows<Result>(tx: Sql, id: string, change: Change<Result>) {
    const before = await requireDocument(tx, id);
    const editor = editors.get(before.type);
    if (!editor) throw new AppError('cannotSave', 'This kind of file cannot be edited.');
    const result = await change(tx, id, editor);
    await editor.tidy?.(tx, id);
    const isDirty = await updateDraft(tx, id, clock.now());
    const { hasMarks, hasDraft } = await requireDocument(tx, id);
    return {
      result,
      isDirty,
      hasNewBadge: hasMarks !== before.hasMarks || hasDraft !== before.hasDraft,
    };
  }

  async function perform<Result>(id: string, change: Change<Result>, commit = storage.commit) {
    const { result, isDirty, hasNewBadge } = await commit((tx) => changeRows(tx, id, change));
    changes.emit('edits');
    if (hasNewBadge || !isDirty) changes.emit('library');
    // The thumbnail waits until the user has done.
    if (!isDirty) thumbnails.catchUp();
    return result;
  }

  const record =
    (make: (tx: Sql) => Promise<unknown>): Change =>
    async (tx, documentId, editor) => {
      const op = await make(tx);
      if (op === null) return;
      const position = await selectPosition(tx, documentId);
      const seq = position + 1;
      await strandRestorePointsAfter(tx, documentId, position);
      await trimEditOps(tx, documentId, seq - STEPS_KEPT + 1);
      await insertEditOp(tx, { id: newId(), documentId, seq, op });
      await editor.apply(tx, documentId, op);
    };

  const inItsTurn = (change: Change<unknown>) => async (id: string) => {
    await inLine(id, () => perform(id, change));
  };

  return {
    register: (type: DocumentType, editor: AnyEditor) => void editors.set(type, editor),
    /** Changes to one document land in the order of asking, however long each takes to prepare. */
    takeTurn: <Result>(id: string, work: (turn: Turn) => Promise<Result>) =>
      inLine(id, () =>
        work({
          edit: (make, commit) => perform(id, record(make), commit),
          confirmSaved: (commit) => perform(id, confirmSaved, commit),
          returnToSaved: (commit) => perform(id, returnToSaved, commit),
          undo: () => perform(id, undo),
          redo: () => perform(id, redo),
        }),
      ),

    stateOf: (id: string) => selectHistoryState(db, id),
    undo: inItsTurn(undo),
    redo: inItsTurn(redo),
    keepDraft: inItsTurn(keep),
    /** Returns the content and the history to the last save or Keep draft. */
    discard: inItsTurn(discard),

    listDrafts: () => selectDrafted(db),
    /** Returns each document to its last saved state: all of them, or none. */
    async clearDrafts(ids: string[]): Promise<void> {
      await storage.commit(async (tx) => {
        for (const id of ids) {
          if (await selectDocument(tx, id)) await changeRows(tx, id, returnToSaved);
        }
      });
      changes.emit('edits', 'library');
      thumbnails.catchUp();
    },
  };
}
