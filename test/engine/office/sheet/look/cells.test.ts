import { expect, test } from 'vitest';

import { createAxis } from '@/engine/office/sheet/look/axis';
import { createTask } from '@/utils/task';

import { CHART_PARTS } from '../../../../../dev/samples/office/budget';
import { partOf } from '../../../../../dev/samples/office/workbookFile';
import { cellsOf, openSheets, stylesOf } from '../../../../support/drawnSheets';

const LONG = 'A sentence that is far longer than its cell';

test('an axis passes over hidden lines, at its start and its end too', () => {
  const hidden = (first: number, last: number) => ({ first, last, sizePt: 0 });
  const axis = createAxis(100, 10, [
    hidden(0, 1),
    { first: 3, last: 3, sizePt: 25 },
    hidden(4, 4),
    hidden(7, 99),
  ]);
  expect(axis.shownIn(0, 99)).toEqual([2, 3, 5, 6]);
  expect([-5, 0, 10, 34.9, 35, 999].map(axis.lineAt)).toEqual([2, 2, 3, 3, 5, 6]);
  expect([5, 100].map(axis.startOf)).toEqual([35, 55]);
});

test('theme, tinted, indexed and number-format colours are Excel’s', async () => {
  const styles = stylesOf(
    { fill: 'theme="4" tint="0.7999816888943144"' },
    { fill: 'theme="0" tint="-0.1499984740745262"' },
    { fill: 'indexed="43"' },
    { fill: 'rgb="00FF8800"' },
    { format: '0;[Red]0' },
  );
  const book = await openSheets(
    cellsOf({ A1: [1, 1], A2: [1, 2], A3: [1, 3], A4: [1, 4], A5: [-7, 5] }),
    styles,
  );
  expect((await book.dress('A1:A4')).map(({ look }) => look.fill)).toEqual([
    '#dce6f2',
    '#d9d9d9',
    '#ffff99',
    '#ff8800',
  ]);
  expect((await book.draw('A5')).find('7').color).toBe('#ff0000');
});

test('text spills into empty neighbours, also into another tile, and stops at a value or a merge', async () => {
  const book = await openSheets(
    `${cellsOf({ A1: LONG, A5: LONG, B5: 1, A9: LONG })}<mergeCells><mergeCell ref="C9:D9"/></mergeCells>`,
  );
  expect((await book.draw('D1')).words).toEqual([LONG]);
  expect((await book.draw('A5:F5')).words).toEqual(['A sentence t', '1']);
  expect((await book.draw('D9')).words).toEqual([]);
});

test('a number that does not fit loses decimals, then size, and is never cut', async () => {
  const book = await openSheets(
    cellsOf({ A1: 1 / 3, A2: [12_345_678, 1], A3: [1e18, 1] }),
    stylesOf({ format: '#,##0' }),
  );
  const { words, find } = await book.draw('A1:A3');
  expect(words).toEqual(['0.333333', '12,345,678', '########']);
  expect(find('12,345,678').xPt).toBeGreaterThanOrEqual(-0.01);
  expect(find('12,345,678').lettering.sizePt).toBeLessThan(11);
});

test('accounts have the sign at one side and the figure at the other', async () => {
  const book = await openSheets(
    `<cols><col min="1" max="1" width="20"/></cols>${cellsOf({ A1: [5, 1] })}`,
    stylesOf({ format: '"$"* 0.00' }),
  );
  const { find } = await book.draw('A1');
  expect(find('$').xPt).toBeLessThan(2);
  expect(find('5.00').xPt + find('5.00').widthPt).toBeCloseTo(
    (await book.view()).columns.sizeOf(0) - 1.5,
  );
});

test('a row grows for wrapped, turned and large text, unless its height was set by hand', async () => {
  const styles = stylesOf(
    { align: 'wrapText="1"' },
    { align: 'textRotation="90"' },
    { font: '<sz val="24"/>' },
  );
  const cells = cellsOf(
    { A1: [LONG, 1], A2: [LONG, 1], A3: [LONG, 2], A4: ['Big', 3], A5: ['Fits', 1] },
    { 2: 'ht="18" customHeight="1"' },
  );
  const book = await openSheets(`<sheetFormatPr defaultRowHeight="15"/>${cells}`, styles);
  const { rows } = await book.view();
  expect([rows.sizeOf(1), rows.sizeOf(4)]).toEqual([18, 15]);
  expect(rows.sizeOf(0)).toBeGreaterThan(60);
  expect(rows.sizeOf(2)).toBeGreaterThan(170);
  expect(rows.sizeOf(3)).toBeGreaterThan(29);
  await book.type('A5', LONG);
  expect((await book.view()).rows.sizeOf(4)).toBe(rows.sizeOf(0));
});

test('a long sheet shows at once, and its later rows fit once it has settled', async () => {
  const cells = Array.from({ length: 80 }, (_, at) => [`A${at + 1}`, [LONG, 1]]);
  const hasty = await (
    await openSheets(cellsOf(Object.fromEntries(cells)), stylesOf({ align: 'wrapText="1"' }))
  ).view();
  const settled = await hasty.settle(createTask());
  expect(hasty.rows.sizeOf(79)).toBeLessThan(hasty.rows.sizeOf(0));
  expect(settled.rows.sizeOf(79)).toBe(hasty.rows.sizeOf(0));
  expect(await settled.settle(createTask())).toBe(settled);
});

test('a merge is centred as one cell, with no border inside, and rich text keeps its runs', async () => {
  const styles = stylesOf({
    align: 'horizontal="center"',
    border: '<left style="thin"/><right style="thin"/>',
  });
  const rich = '<is><r><t>Net </t></r><r><rPr><b/></rPr><t>total</t></r></is>';
  const book = await openSheets(
    `${cellsOf({ A1: ['Year', 1], B1: [null, 1], A2: rich })}<mergeCells><mergeCell ref="A1:B1"/></mergeCells>`,
    styles,
  );
  const { find, paths } = await book.draw('A1:C2');
  const widthPt = (await book.view()).columns.sizeOf(0);
  expect(find('Year').xPt + find('Year').widthPt / 2).toBeCloseTo(widthPt);
  const { points } = paths.find(({ stroke }) => stroke?.color === '#000000')!.path;
  expect(points.filter((_, at) => at % 4 === 0)).toEqual([0, 2 * widthPt]);
  expect(find('total').lettering.face).not.toBe(find('Net').lettering.face);
});

test('a right-to-left sheet starts at the right', async () => {
  const book = await openSheets(
    `<sheetViews><sheetView rightToLeft="1"/></sheetViews>${cellsOf({ A1: 1, B1: 2 })}`,
  );
  const { find } = await book.draw('A1:B1');
  expect(find('1').xPt).toBeGreaterThan(find('2').xPt);
  const [page] = await book.print();
  expect(page.find('1').xPt).toBeGreaterThan(0.85 * page.widthPt);
});

test('a table has its head and stripes, under a cell’s own fill', async () => {
  const table =
    '<table name="T" ref="A1:A5"><tableColumns><tableColumn name="Item"/></tableColumns><tableStyleInfo name="TableStyleMedium2" showRowStripes="1"/></table>';
  const book = await openSheets({
    sheets: [
      {
        name: 'S',
        content: `${cellsOf({ A1: 'Item', A4: [1, 1] })}<tableParts><tablePart r:id="rId1"/></tableParts>`,
        related: [['table', 'tables/table1']],
      },
    ],
    styles: stylesOf({ fill: 'rgb="FFFFFF00"' }),
    parts: [partOf('tables/table1', 'spreadsheetml.table', table)],
  });
  const looks = (await book.dress('A1:A6')).map(({ look }) => look);
  expect(looks.map(({ fill }) => fill)).toEqual([
    '#4f81bd',
    '#dce6f2',
    undefined,
    '#ffff00',
    undefined,
    undefined,
  ]);
  expect(looks[0].font).toMatchObject({ isBold: true, color: '#ffffff' });
});

test('a chart is drawn from its cells, and not from the copy that it stores', async () => {
  const book = await openSheets({
    sheets: [
      {
        name: 'Budget',
        content: `${cellsOf({ A8: 'Takings', B8: 3 })}<drawing r:id="rId1"/>`,
        related: [['drawing', 'drawings/drawing1']],
      },
    ],
    parts: CHART_PARTS,
  });
  const { words } = await book.draw('A16:D25');
  expect(words).toContain('Takings');
  expect(words.filter((word) => word.includes(',000'))).toEqual([]);
});

test('a form keeps its check boxes, their ticks and their captions', async () => {
  const box = (caption: string, row: number, state: string) =>
    `<v:shape><v:textbox><div><font size="160">${caption}<br></font></div></v:textbox>` +
    `<x:ClientData ObjectType="Checkbox"><x:Anchor>0,0,${row},0,3,0,${row + 2},0</x:Anchor>${state}</x:ClientData></v:shape>`;
  const book = await openSheets({
    sheets: [
      {
        name: 'Form',
        content: '<sheetData/><legacyDrawing r:id="rId1"/>',
        related: [['vmlDrawing', 'drawings/boxes']],
      },
    ],
    parts: [
      partOf(
        'drawings/boxes',
        'vmlDrawing',
        `<xml>${box('Paid', 0, '<x:Checked>1</x:Checked>')}${box('Due', 2, '')}</xml>`,
      ),
    ],
  });
  const [{ words, paths }] = await book.print();
  expect(words).toEqual(['Paid', 'Due']);
  expect(paths.map(({ path }) => path.verbs)).toEqual(['MLLLZ', 'MLL', 'MLLLZ']);
});

test('a result that was not recalculated is marked in the grid, and its old figure is not printed', async () => {
  const book = await openSheets(cellsOf({ A1: 2, A2: '<f>MYRATE(A1)</f><v>777</v>' }));
  await book.type('A1', '3');
  expect((await book.dress('A2'))[0].look.fill).toBe('#fef3c7');
  expect((await book.print())[0].words).toEqual(['3', 'Not recalculated']);
  expect(book.notes().join()).toContain('Not recalculated');
});
