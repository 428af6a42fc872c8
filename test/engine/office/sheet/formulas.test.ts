import { expect, test } from 'vitest';

import { changedParts, packageFaults, partText } from '../../../support/officePackages';
import { editorOf } from '../../../support/workbookEditing';
import { oneSheet, type TestCell } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

test.each([
  ['=-2^2+10%', '4.1'],
  ['=0.3-0.2-0.1', '0'],
  ['=A1+A3+A9+TRUE', '8'],
  ['=SUM(A1:A9,"1")&AVERAGE(A:A)&MIN(A1:A9)&MAX(A9)', '62.520'],
  ['=A1+A4', '#VALUE!'],
  ['=A1/A9', '#DIV/0!'],
  ['=AVERAGE(A8:A9)', '#DIV/0!'],
  ['=nothing', '#NAME?'],
  ['=AND(A4="TEA",A9="",A9=0,A3>9)', 'TRUE'],
  ['=ROUND(2.675,2)&ROUNDDOWN(0.29,2)', '2.680.29'],
  ['=COUNTIF(A:A,"")', '1048572'],
  ['=SUM(A1:A2*A1:A2)', '13'],
  ['=LET(x,A1,x*x)', '4'],
  ['=SQRT(A1*8)', '4'],
  ['=NORMSINV(0.975)', '1.959963985'],
  ['=NORMINV(NORMDIST(1,3,2,TRUE),3,2)+COVAR(A1:A2,A1:A2)', '1.25'],
  ['=QUARTILE(A1:A2,1)&PERCENTILE(A1:A2,0.5)&RANDBETWEEN(7,7)', '2.252.57'],
  ['=IRR({-100,110})', '0.1'],
])('%s gives %s', async (formula, shown) => {
  const editor = await editorOf(oneSheet([[2], [3], ['5'], ['tea']]));
  await editor.type('C1', formula);
  expect(editor.cell('C1')).toMatchObject({ shown, isStale: false });
});

test('a new figure reaches the totals, the chart and the pivot, and no other part', async () => {
  const editor = await editorOf(BUSY_WORKBOOK);
  await editor.type('B2', '12');
  const saved = await editor.save();
  const reopened = await editorOf(saved);
  for (const one of [editor, reopened]) {
    const totals = [1, 2, 3, 4, 5].map((row) => `Totals!A${row}`);
    expect(one.shown(...totals)).toEqual(['19', '1', '16', '24', '38']);
    expect([one.cell('Pivot!B2').isStale, one.cell('Pivot!C2').isStale]).toEqual([true, true]);
  }
  expect(partText(saved, 'xl/chart.xml')).toContain('<pt idx="0"><v>12</v></pt>');
  expect(partText(saved, 'xl/cache.xml')).toContain('refreshOnLoad="1"');
  const concerned = ['cache', 'chart', 'sheet1', 'sheet2', 'sheet3', 'workbook'];
  expect(changedParts(BUSY_WORKBOOK, saved)).toEqual(concerned.map((name) => `xl/${name}.xml`));
  expect(packageFaults(saved)).toEqual([]);
});

test('a cell that nothing reads changes only its own row', async () => {
  const editor = await editorOf(BUSY_WORKBOOK);
  await editor.type('A6', '1');
  const saved = await editor.save();
  expect(changedParts(BUSY_WORKBOOK, saved)).toEqual(['xl/sheet1.xml']);
  const old = partText(BUSY_WORKBOOK, 'xl/sheet1.xml');
  expect(partText(saved, 'xl/sheet1.xml')).toContain(
    old.replace(' t="inlineStr"><is><t>Note</t></is>', '><v>1</v>'),
  );
});

test('a result that cannot be recalculated is marked, left for Excel, and marked again', async () => {
  const rows: TestCell[][] = [
    [1, ['BESSELJ(A1,1)', 0.44], ['B1*2', 0.88]],
    [1, ['BESSELJ(A2,1)', 0.45], ['BESSELJ(SIGN(D2),1)', 0.46], ['MIN(A1,1)', 1]],
  ];
  const editor = await editorOf(oneSheet(rows));
  await editor.type('A1', '2');
  expect(editor.cell('B1').staleReason).toBe('Deckle cannot calculate BESSELJ.');
  const saved = await editor.save();
  expect(partText(saved, 'xl/sheet1.xml')).not.toMatch(/0\.44|0\.88/);
  expect(partText(saved, 'xl/workbook.xml')).toContain('</sheets><calcPr fullCalcOnLoad="1"/>');
  for (const one of [editor, await editorOf(saved)]) {
    const marks = ['B1', 'C1', 'B2', 'C2'].map((name) => one.cell(name).isStale);
    expect(marks).toEqual([true, true, false, false]);
    await one.type('B1', '4');
    expect(one.cell('C1')).toMatchObject({ shown: '8', isStale: false });
  }
});

test('a cycle is marked until it is broken', async () => {
  const editor = await editorOf(oneSheet([[1, ['A1+1', 2], ['SUM(A1:B1)', 3]]]));
  await editor.type('A1', '=B1');
  for (const name of ['A1', 'B1', 'C1']) expect(editor.cell(name).staleReason).toMatch(/itself/);
  await editor.type('A1', '5');
  expect(editor.cell('C1')).toMatchObject({ shown: '11', isStale: false });
});

test('a long chain that runs upwards takes no stack', async () => {
  const length = 5000;
  const rows = Array.from({ length }, (_, row): TestCell[] => [[`A${row + 2}+1`, length - row]]);
  const editor = await editorOf(oneSheet(rows));
  await editor.type(`A${length + 1}`, '5');
  expect(editor.shown('A1')).toEqual(['5005']);
});

test('a spill grows, shrinks, and waits for room', async () => {
  const editor = await editorOf(oneSheet([[2, null, ['SUM(B1:B9)', 0]], [], [], [null, 'x']]));
  await editor.type('B1', '=sequence(a1)');
  await editor.type('A1', '3');
  expect(editor.shown('B3', 'C1')).toEqual(['3', '6']);
  expect(editor.cell('B2').refusal).toContain('The formula in B1');
  await editor.type('A1', '4');
  expect(editor.cell('B1')).toMatchObject({ shown: '#SPILL!', isStale: true });
  await editor.type('B4', '');
  const saved = await editor.save();
  expect(packageFaults(saved)).toEqual([]);
  const reopened = await editorOf(saved);
  expect(reopened.shown('B4', 'C1')).toEqual(['4', '10']);
  await reopened.type('A1', '1');
  expect(reopened.shown('B2', 'C1')).toEqual(['', '1']);
});
