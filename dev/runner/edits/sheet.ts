import { parseRange } from '@/domain/cellNames';
import { AppError } from '@/domain/errors';

import type { EditWay } from './editWay';

function addressOf(name: string) {
  const range = name.includes(':') ? undefined : parseRange(name);
  if (range) return { row: range.top, column: range.left };
  throw new AppError('cannotEdit', `"${name}" is not the name of a cell, such as A3.`);
}

export const sheetEdits: EditWay<'xlsx'> = {
  options: { cell: 'A3', value: 'TEXT', 'insert-row': 'N' },
  async run({ file, edit, task }, options) {
    const sheet = Math.max(
      file.tabs.findIndex(({ kind }) => kind === 'grid'),
      0,
    );
    const row = options['insert-row'];
    if (row !== undefined) await edit({ kind: 'insertRows', sheet, at: Number(row) - 1, count: 1 });
    if (options.cell === undefined) return;

    const place = { sheet, ...addressOf(options.cell) };
    await file.viewSheet(sheet, task);
    const entry = file.readTyped(place, options.value ?? '', new Date().getFullYear());
    const objection = await file.objectionTo(entry, task);
    await edit(entry);
    const { shown, staleReason } = file.describeCell(place);
    const warnings = [objection, staleReason].filter((one) => one !== null);
    return warnings.length === 0 ? { shown } : { shown, warnings };
  },
};
