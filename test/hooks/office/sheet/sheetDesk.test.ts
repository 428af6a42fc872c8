import { expect, onTestFinished, test, vi } from 'vitest';

import { cellName, parseRange } from '@/domain/cellNames';
import { areaOf } from '@/domain/sheetLook';
import { rangesIn } from '@/hooks/office/sheet/formulaText';
import { layOutGrid, revealing, sheetPointAt, USUAL_ZOOM } from '@/hooks/office/sheet/gridLayout';
import { pressInBar, pressOnGrid } from '@/hooks/office/sheet/keys';
import { createSheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { useNotices } from '@/store/notices';

import { build } from '../../../../dev/samples/office/budget';
import { startEditing } from '../../../support/officeEditing';
import { oneSheet, workbookFile } from '../../../support/workbookFiles';

const openBudget = async () => openDesk(await build());

async function openDesk(bytes: Uint8Array) {
  const { editing } = await startEditing('xlsx', bytes);
  const desk = createSheetDesk(editing, { now: () => 0 });
  onTestFinished(desk.start());
  const state = desk.store.getState;
  const shown = () => vi.waitUntil(() => state().view, { interval: 1, timeout: 20_000 });
  await desk.load();
  expect(state().failure).toBeNull();

  async function middleOf(name: string) {
    const { leftPt, topPt, widthPt, heightPt } = areaOf(await shown(), parseRange(name)!);
    return [leftPt + widthPt / 2, topPt + heightPt / 2] as const;
  }
  return {
    ...desk,
    state,
    shown,
    middleOf,
    tap: async (name: string) => desk.tapAt(...(await middleOf(name))),
    chosen: () => cellName(state().choice.cell),
    async cell(name: string, sheet = 0) {
      await editing.whenLanded();
      const { top: row, left: column } = parseRange(name)!;
      return editing.file.describeCell({ sheet, row, column });
    },
  };
}

test('Enter moves down at once, so a column of figures can be typed faster than it is stored', async () => {
  const { tap, typing, chosen, cell, state } = await openBudget();
  await tap('B5');
  for (const figure of ['1', '20', '300']) {
    typing.type(figure);
    typing.enter();
  }
  expect(chosen()).toBe('B8');
  expect(state().typing).toMatchObject({ text: '=SUM(B5:B7)', caret: { start: 0, end: 11 } });
  expect((await cell('B8')).shown).toBe('321');
});

test('a total takes in every figure of a column that is typed faster than it is stored', async () => {
  const { tap, typing, cell } = await openDesk(
    oneSheet([[1], [2], [3], [], [], [['SUM(A1:A3)', 6]]]),
  );
  await tap('A4');
  for (const figure of ['10', '100']) {
    typing.type(figure);
    typing.enter();
  }
  typing.finish();
  expect(await cell('A6')).toMatchObject({ typed: '=SUM(A1:A5)', shown: '116' });
});

test('a refused entry keeps its text and its cell, and says why', async () => {
  const { tap, typing, chosen, state, showTab } = await openBudget();
  await tap('B5');
  typing.type('=1+*2');
  typing.enter();
  await tap('C9');
  showTab(1);
  expect([chosen(), state().sheet]).toEqual(['B5', 0]);
  expect(state().typing).toMatchObject({ text: '=1+*2', cause: expect.stringContaining('*') });
});

test('an entry that could not be stored comes back into the bar', async () => {
  const { tap, typing, chosen, state, editing } = await openBudget();
  editing.edit = () => Promise.reject(new Error('The disk is full'));
  await tap('B5');
  typing.type('42');
  typing.enter();
  await vi.waitUntil(() => state().typing?.cause, { interval: 1 });
  expect([chosen(), state().typing?.text]).toEqual(['B5', '42']);
});

test('taps put references into a formula, from other sheets too, and end it once it is whole', async () => {
  const { tap, typing, state, showTab, stretchTo, middleOf, cell, chosen } = await openBudget();
  await tap('B21');
  await typing.pressFunction('MAX');
  await tap('C5');
  await tap('B5');
  stretchTo(...(await middleOf('C7')));
  expect(state().typing?.text).toBe('=MAX(B5:C7)');
  typing.type('=MAX(B5:C7)+');
  showTab(1);
  await tap('C12');
  expect(state().typing?.text).toBe('=MAX(B5:C7)+Summary!C12');
  typing.enter();
  expect([state().sheet, chosen(), (await cell('B21')).shown.replace(',', '')]).toEqual([
    0,
    'B22',
    '15450',
  ]);
});

test('Sum offers the numbers above, and Undo lands held typing and returns to its cell', async () => {
  const { tap, sum, state, editing, chosen, cell, typing } = await openBudget();
  await tap('C9');
  await sum();
  expect(state().typing?.text).toBe('=SUM(C5:C8)');
  expect((await cell('C9')).typed).toBe('=SUM(C5:C8)');
  await tap('F2');
  typing.start();
  await editing.undo();
  expect([chosen(), (await cell('C9')).typed, state().typing]).toEqual(['C9', '', null]);
});

test('a formula’s references are found on their own sheet, and not in text or a function’s name', () => {
  const formula = `=LOG10(a1)&"B2"+'Q 1'!C3:D4+Other!E5+$F$6`;
  expect(rangesIn(formula, 'Sales', true)).toEqual(['A1', 'F6'].map(parseRange));
  expect(rangesIn(formula, 'Q 1', false)).toEqual([parseRange('C3:D4')]);
});

test('a cell is revealed clear of the frozen panes, which give way when the keyboard leaves no room', async () => {
  const view = await (await openBudget()).shown();
  function cellsAt(height: number, ...points: [number, number][]) {
    const layout = layOutGrid(view, view.used, { width: 390, height });
    const from = revealing(
      layout,
      { zoom: USUAL_ZOOM, scrollX: 0, scrollY: 0 },
      areaOf(view, parseRange('N40')!),
    );
    return points.map(([x, y]) => {
      const { xPt, yPt } = sheetPointAt(layout, from, { x, y });
      return cellName({ row: view.rows.lineAt(yPt), column: view.columns.lineAt(xPt) });
    });
  }
  expect(cellsAt(600, [50, 35], [370, 580])).toEqual(['A1', 'N40']);
  expect(cellsAt(120, [50, 35], [370, 100])).toEqual(['A38', 'N40']);
});

test('an entry that breaks its cell’s rule comes back to be changed, or is kept on request', async () => {
  const after =
    '<dataValidations><dataValidation type="whole" showErrorMessage="1" sqref="A1">' +
    '<formula1>1</formula1><formula2>10</formula2></dataValidation></dataValidations>';
  const { typing, editing, state, cell } = await openDesk(
    workbookFile({ sheets: { Data: { rows: [[5]], after } } }),
  );
  async function answer(label: string) {
    const question = await vi.waitUntil(() => useNotices.getState().questions[0], { interval: 1 });
    question.answer(question.options.findIndex((option) => option.label === label));
  }

  typing.type('50');
  const saving = editing.whenLanded();
  await answer('Change it');
  await expect(saving).rejects.toMatchObject({ code: 'cancelled' });
  expect(state().typing).toMatchObject({
    text: '50',
    cause: 'A1 takes a whole number from 1 to 10.',
  });
  expect(editing.store.getState().isDirty).toBe(false);

  typing.finish();
  await answer('Keep it');
  expect((await cell('A1')).shown).toBe('50');
});

test('a cell is put back before its first entry has landed, and none is typed in while rows move', async () => {
  const { typing, cell, changeLines, state } = await openDesk(oneSheet([[5]]));
  for (const figure of ['6', '5']) {
    typing.type(figure);
    typing.finish();
  }
  expect((await cell('A1')).shown).toBe('5');

  const moving = changeLines({ kind: 'insertRows', at: 0, count: 1 });
  typing.start();
  expect(state().typing).toBeNull();
  await moving;
});

test('a hardware keyboard moves, types, points, stretches, clears and undoes', async () => {
  const desk = await openDesk(oneSheet([[1, 2]]));
  const { state, cell, chosen } = desk;
  const press = (key: string, more = {}) =>
    (state().typing ? pressInBar : pressOnGrid)(desk, { key, ...more });
  for (const key of ['ArrowDown', '7', 'Tab', '=', 'ArrowUp']) press(key);
  expect([chosen(), state().typing?.text]).toEqual(['B2', '=B1']);
  expect(press('ArrowLeft')).toBe(false);
  press('Tab');
  expect([chosen(), (await cell('B2')).shown]).toEqual(['C2', '2']);

  press('ArrowLeft');
  press('ArrowLeft', { shiftKey: true });
  press('Delete');
  expect([(await cell('A2')).typed, (await cell('B2')).typed]).toEqual(['', '']);
  press('z', { ctrlKey: true });
  await vi.waitFor(async () => expect((await cell('A2')).typed).toBe('7'));
});
