import type { SheetEdit } from '@/domain/sheet';
import { editWorkbook } from '@/engine/office/sheet/editWorkbook';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const TYPED = [
  '1.234,5 €',
  '4 March',
  '=edate(c2,1',
  '=round(pmt(0.01,12,a1),2)',
  '="é"<"f"',
  '=sort(data!b2:b5)',
];

export const cases: Cases = {
  async 'a workbook is edited, recalculated, saved and opened again'(inputs) {
    const [files, task] = [memoryFiles(inputs), createTask()];
    const file = await editWorkbook(files, 'data/workbook', task);
    const edit = async (one: SheetEdit) => (await file.prepare(one, task))?.apply(task);
    await edit({ kind: 'insertRows', sheet: 0, at: 2, count: 1 });
    await edit({ kind: 'cell', sheet: 0, row: 2, column: 1, value: 30 });
    for (const [row, text] of TYPED.entries()) {
      await edit(file.readTyped({ sheet: 1, row, column: 2 }, text, 2027));
    }
    await file.write('data/saved', task);

    const saved = await editWorkbook(files, 'data/saved', task);
    await saved.workbook.readSheet(1, task);
    return TYPED.map((_, row) =>
      [0, 2].map((column) => saved.describeCell({ sheet: 1, row, column })),
    );
  },
};
