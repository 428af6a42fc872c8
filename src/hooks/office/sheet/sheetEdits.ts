import { cellName } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';
import type { CellEdit, ClearEdit, LinesEdit, SheetEdit } from '@/domain/sheet';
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

  function inTurn(kind: SheetEdit['kind'], make: () => Promise<boolean>) {
    store.setState(({ waiting }) => ({ waiting: [...waiting, kind] }));
    return turns.take(() =>
      make().finally(() => store.setState(({ waiting }) => ({ waiting: waiting.slice(1) }))),
    );
  }

  return {
    whenDone: turns.whenDone,
    /** It is read when its turn comes, as the entry before it may have grown a table or a total. */
    enter: (read: () => CellEdit) => inTurn('cell', async () => enter(read())),
    make: (edit: ClearEdit | LinesEdit) => inTurn(edit.kind, () => editing.edit(edit)),
  };
}
