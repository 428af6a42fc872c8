import { expect, test } from 'vitest';

import { cellName } from '@/domain/cellNames';
import { hasCode } from '@/domain/errors';
import type { Step } from '@/domain/office';
import type { SheetEdit } from '@/domain/sheet';
import { cellAt } from '@/engine/office/sheet/book/rows';
import { createVersions } from '@/engine/office/sheet/edit/versions';
import { CALCULATED } from '@/engine/office/sheet/formula/functions/catalogue';
import { loadBook } from '@/engine/office/sheet/loadBook';

import { createMemoryFiles } from '../../../support/memoryFiles';
import { changedParts, packageFaults } from '../../../support/officePackages';
import { editorOf, task, type TestEditor } from '../../../support/workbookEditing';
import { oneSheet } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

const TEXTS = [
  '7',
  '12%',
  'tea',
  '',
  '2027-03-04',
  '=SUM(A1:C5)',
  '=Data!B3*2',
  '=B2:B3',
  '=ROMAN(B2)',
];
const KINDS = ['insertRows', 'deleteRows', 'insertColumns', 'deleteColumns'] as const;

function diceOf(seed: number) {
  let state = seed;
  const below = (end: number) => (state = (state * 48271) % 0x7fffffff) % end;
  return { below, pick: <Item>(all: readonly Item[]) => all[below(all.length)] };
}

const unlessRefused = <Result>(work: Promise<Result>) =>
  work.catch((error: unknown) => (hasCode(error, 'cannotEdit') ? null : Promise.reject(error)));

async function editAtRandom(editor: TestEditor, seed: number, count: number) {
  const { below, pick } = diceOf(seed);
  const [edits, steps]: [SheetEdit[], Step[]] = [[], []];
  while (steps.length < count) {
    const [sheet, row, column] = [below(2), below(8), below(5)];
    const edit: SheetEdit =
      below(4) === 0
        ? { kind: pick(KINDS), sheet, at: row, count: 1 + below(2) }
        : below(9) === 0
          ? { kind: 'clear', sheet, top: row, left: column, bottom: row + 2, right: column + 1 }
          : editor.file.readTyped({ sheet, row, column }, pick(TEXTS), 2027);
    const step = await unlessRefused(editor.edit(edit));
    if (step && steps.push(step)) edits.push(edit);
  }
  return { edits, steps };
}

const contentOf = ({ cell }: TestEditor) =>
  Array.from({ length: 2 * 400 }, (_, at) => {
    const name = cellName({ row: (at >> 1) % 20, column: Math.floor(at / 40) });
    const { typed, shown, isStale } = cell(`${at % 2 ? 'Totals' : 'Data'}!${name}`);
    return isStale ? `${name} is stale` : `${name} ${typed} ${shown}`;
  });

test.each([1, 2])('200 edits and as many undos give the original (seed %i)', async (seed) => {
  const editor = await editorOf(BUSY_WORKBOOK);
  const original = contentOf(editor);
  const { steps } = await editAtRandom(editor, seed, 200);
  expect(packageFaults(await editor.save())).toEqual([]);
  for (const step of steps.reverse()) await step.revert(task);
  expect(contentOf(editor)).toEqual(original);
  expect(changedParts(BUSY_WORKBOOK, await editor.save())).toEqual([]);
});

test('500 edits made after a save mean the same when replayed on the saved file', async () => {
  const editor = await editorOf(BUSY_WORKBOOK);
  await editAtRandom(editor, 4, 30);
  const replayed = await editorOf(await editor.save());
  for (const edit of (await editAtRandom(editor, 5, 500)).edits) await replayed.edit(edit);
  expect(contentOf(replayed)).toEqual(contentOf(editor));
  expect(contentOf(await editorOf(await replayed.save()))).toEqual(contentOf(editor));
});

test('a version that memory could not keep is made again for Undo', async () => {
  const files = createMemoryFiles(new Map([['data/in', oneSheet([[1]])]]));
  const versions = createVersions(await loadBook(files, 'data/in', task), 0);
  const steps: Step[] = [];
  for (let count = 0; count < 6; count++) {
    steps.unshift(
      (await versions.prepare({ kind: 'insertColumns', sheet: 0, at: 0, count: 1 }, task))!,
    );
    await steps[0].apply(task);
  }
  for (const step of steps.slice(0, 5)) await step.revert(task);
  expect(cellAt(versions.book().sheets[0], 0, 1)?.value).toBe(1);
});

test('whatever is typed as a formula gives a result or a cause', async () => {
  const { below, pick } = diceOf(6);
  const editor = await editorOf(BUSY_WORKBOOK);
  const scraps = [
    ...'()[]{}"\'!:,;#@%^&*+-=<>$. ',
    'A1',
    'B:B',
    '2',
    'SUM(',
    'LET(',
    'Sales',
    'Data!',
    '#REF!',
  ];
  const values = [
    '0',
    '-1',
    '2.5',
    '3',
    '1E+300',
    '999999999',
    '""',
    '"x"',
    'A1:C4',
    'B2:B4',
    'Z9',
    '{-9,1}',
  ];
  const texts = [
    ...Array.from({ length: 1500 }, () =>
      Array.from({ length: 1 + below(9) }, () => pick(scraps)).join(''),
    ),
    ...['(', '-', '1+', '[', "'", '"', 'A1:', 'SUM('].map((one) => `${one.repeat(2000)}1`),
    ...Object.entries(CALCULATED).flatMap(([name, { least, kinds }]) =>
      Array.from({ length: 6 }, () => {
        const length = least + below(kinds.length - least + 1);
        return `ROWS(${name}(${Array.from({ length }, () => pick(values)).join()}))`;
      }),
    ),
  ];
  let taken = 0;
  for (const text of texts) if (await unlessRefused(editor.type('H20', `=${text}`))) taken++;
  expect(taken).toBeGreaterThan(1000);
});
