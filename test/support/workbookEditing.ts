import { parseRange } from '@/domain/cellNames';
import type { CellPlace, SheetEdit } from '@/domain/sheet';
import { editWorkbook } from '@/engine/office/sheet/editWorkbook';
import { createTask } from '@/utils/task';

import { createMemoryFiles } from './memoryFiles';

const THIS_YEAR = 2027;
export const task = createTask({ waitForTurn: async () => {} });

export type TestEditor = Awaited<ReturnType<typeof editorOf>>;

/** Cells go by names such as `B2` on the first sheet, and `Totals!B2`. */
export async function editorOf(bytes: Uint8Array) {
  const files = createMemoryFiles();
  await files.write('data/in', bytes);
  const file = await editWorkbook(files, 'data/in', task);
  for (const index of file.tabs.keys()) await file.workbook.readSheet(index, task);

  function placeOf(name: string): CellPlace {
    const [cell, tab] = name.split('!').reverse();
    const { top, left } = parseRange(cell)!;
    return {
      sheet: tab ? file.tabs.findIndex((one) => one.name === tab) : 0,
      row: top,
      column: left,
    };
  }

  async function edit(one: SheetEdit) {
    const step = await file.prepare(JSON.parse(JSON.stringify(one)), task);
    await step?.apply(task);
    return step;
  }

  const cell = (name: string) => file.describeCell(placeOf(name));
  const read = (name: string, text: string) => file.readTyped(placeOf(name), text, THIS_YEAR);
  return {
    file,
    edit,
    cell,
    read,
    type: async (name: string, text: string) => edit(read(name, text)),
    shown: (...names: string[]) => names.map((name) => cell(name).shown),
    typed: (...names: string[]) => names.map((name) => cell(name).typed),
    save: () => file.write('data/out', task).then(() => files.read('data/out')),
  };
}
