import { cellName } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';
import type { CellEdit, SheetEdit } from '@/domain/sheet';
import { choose, showToast } from '@/store/notices';
import { createTask } from '@/utils/task';
import { createTurns } from '@/utils/turns';

import type { Editing } from '../editing';
import type { SheetStore } from './sheetState';

export type SheetEdits = ReturnType<typeof createSheetEdits>;

/** Hands edits to the file in order. An entry that breaks its cell's rule waits for the user's word. */
export function createSheetEdits(editing: Editing<'xlsx'>, store: SheetStore) {
  const turns = createTurns();

  async function enter(edit: CellEdit) {
    const message = await editing.file.objectionTo(edit, createTask());
    if (message) {
      const isKept = await choose({
        title: 'Check this entry',
        message,
        options: [
          { value: true, label: 'Keep it', look: 'plain' },
          { value: false, label: 'Change it' },
        ],
      });
      if (!isKept) throw new AppError('cancelled', message);
    }
    const isMade = await editing.edit(edit);
    if (edit.joins === 'table') showToast({ text: `The table now includes row ${edit.row + 1}` });
    else if (edit.joins) showToast({ text: `The total now includes ${cellName(edit)}` });
    return isMade;
  }

  return {
    whenDone: turns.whenDone,
    make(edit: SheetEdit): Promise<boolean> {
      store.setState(({ waiting }) => ({ waiting: [...waiting, edit] }));
      return turns.take(() =>
        (edit.kind === 'cell' ? enter(edit) : editing.edit(edit)).finally(() =>
          store.setState(({ waiting }) => ({ waiting: waiting.slice(1) })),
        ),
      );
    },
  };
}
