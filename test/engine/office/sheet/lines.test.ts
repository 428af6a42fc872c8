import { expect, test } from 'vitest';

import type { LinesEdit, SheetEdit } from '@/domain/sheet';

import { packageFaults, partsIn, partText } from '../../../support/officePackages';
import { editorOf } from '../../../support/workbookEditing';
import { oneSheet, workbookFile } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

const lines = (kind: LinesEdit['kind'], at: number, count = 1, sheet = 0) => ({
  kind,
  sheet,
  at,
  count,
});
const setting = (row: number, column: number, sheet = 0) =>
  ({ kind: 'cell', sheet, row, column, value: 7 }) as const;

async function after(edit: SheetEdit, bytes = BUSY_WORKBOOK) {
  const editor = await editorOf(bytes);
  await editor.edit(edit);
  const saved = await editor.save();
  expect(packageFaults(saved)).toEqual([]);
  const xml = Object.keys(partsIn(saved))
    .map((name) => partText(saved, name))
    .join('');
  return {
    ...(await editorOf(saved)),
    xml,
    lacking: (all: string[]) => all.filter((one) => !xml.includes(one)),
  };
}

test('everything follows a new row', async () => {
  const { typed, xml, lacking } = await after(lines('insertRows', 2));
  expect(typed('A4', 'C3', 'C4', 'Totals!A1', 'Totals!A6')).toEqual([
    'jam',
    '=B3*2',
    '=B4*2',
    '=SUM(Data!B2:B5)',
    '=Data!B5',
  ]);
  const moved = [
    '<dimension ref="A1:C7"/>',
    '<mergeCell ref="A7:B7"/>',
    'sqref="B4"><cfRule type="expression"><formula>B4&gt;B2<',
    'sqref="B5"><cfRule type="expression"><formula>B5&gt;B4<',
    'sqref="B5"><formula1>$A$2:$A$5<',
    '<hyperlink ref="A7" location="Data!B5"/>',
    '<brk id="6"',
    '<xm:f>Data!B5:C5</xm:f><xm:sqref>D5<',
    '<xm:f>Data!$A$2:$A$5</xm:f></x14:formula1><xm:sqref>C9<',
    '"Counts">Data!$B$2:$B$5<',
    'Data!$A$1:$C$7',
    'ref="A1:C5"><autoFilter ref="A1:C5">',
    '<f>Data!$B$2:$B$5</f><numCache><ptCount val="4"/><pt idx="0"><v>2</v></pt><pt idx="2"><v>3<',
    '<row>8</row>',
    '<row>13</row>',
    '<comment ref="B5"/>',
    '2, 15, 3, 10, 4, 15, 7, 4</x:Anchor><x:Row>4<',
    '<worksheetSource ref="A1:C5"',
    '<odd kept="007"/>',
  ];
  expect(lacking(moved)).toEqual([]);
  expect(xml).not.toContain('calcChain');
});

test('a new column joins its table, and is as wide as the one before it', async () => {
  const { typed, lacking } = await after(lines('insertColumns', 2));
  expect(typed('C1', 'D2')).toEqual(['Column1', '=B2*2']);
  const moved = [
    '<col min="2" max="3"',
    'count="4"',
    'id="4" name="Column1"/><tableColumn id="3"',
    'colId="3"',
  ];
  expect(lacking(moved)).toEqual([]);
});

test('a deleted row takes its rules and notes, and leaves no empty list', async () => {
  const { typed, shown, xml } = await after(lines('deleteRows', 3));
  expect(typed('Totals!A1', 'Totals!A6')).toEqual(['=SUM(Data!B2:B3)', '=Data!#REF!']);
  expect(shown('Totals!A1', 'Totals!A5', 'Totals!A6')).toEqual(['5', '10', '#REF!']);
  expect(xml).not.toMatch(/<dataValidations|sparkline|uri="lines"|<comment |v:shape/);
});

test('a deleted column gives #REF! in cells, names, tables and charts', async () => {
  const { typed, shown, lacking, xml } = await after(lines('deleteColumns', 1));
  expect(typed('B2', 'Totals!A5')).toEqual(['=#REF!*2', '=SUM(#REF!)+SUM(Counts)']);
  expect(shown('B2', 'Totals!A1', 'Totals!A3', 'Totals!A4')).toEqual(Array(4).fill('#REF!'));
  expect(
    lacking(['"Counts">Data!#REF!<', '<ptCount val="0"/></numCache>', '<tableColumns count="2">']),
  ).toEqual([]);
  expect(xml).not.toMatch(/<cols|<mergeCells/);
});

test("a table's heading is renamed in its part and in formulas", async () => {
  const { typed, lacking } = await after({ ...setting(0, 1), value: 'Jars #' });
  expect(typed('Totals!A5')).toEqual(["=SUM(Sales[Jars '#])+SUM(Counts)"]);
  expect(lacking(['<tableColumn id="2" name="Jars #"/>'])).toEqual([]);
});

const FILLED_DOWN = oneSheet(
  [1, 2, 3, 4]
    .map((row) => {
      const formula = row === 1 ? ' ref="B1:B4">SUM(A1:A2)</f>' : '/>';
      return `<row r="${row}"><c r="A${row}"><v>1</v></c><c r="B${row}"><f t="shared" si="0"${formula}<v>2</v></c></row>`;
    })
    .join(''),
);

test.each<[string, SheetEdit, string[]]>([
  ['overwritten', setting(0, 1), ['7', '=SUM(A2:A3)', '=SUM(A3:A4)', '=SUM(A4:A5)']],
  ['deleted', lines('deleteRows', 0), ['=SUM(A1:A2)', '=SUM(A2:A3)', '=SUM(A3:A4)', '']],
  [
    'parted from the rest',
    lines('insertRows', 1),
    ['=SUM(A1:A3)', '', '=SUM(A3:A4)', '=SUM(A4:A5)'],
  ],
])('a filled-down column stays right when its first cell is %s', async (_, edit, formulas) => {
  expect((await after(edit, FILLED_DOWN)).typed('B1', 'B2', 'B3', 'B4')).toEqual(formulas);
});

const ARRAY = oneSheet(
  '<row r="1"><c r="A1"><f t="array" ref="A1:A2">{1;2}</f><v>1</v></c></row><row r="2"><c r="A2"><v>2</v></c></row>',
);
const LOCKED = workbookFile({
  sheets: { Data: { rows: [[1]], after: '<sheetProtection sheet="1"/>' } },
});
const FULL = oneSheet('<row r="1048576"><c r="A1048576"><v>1</v></c></row>');

test.each<[string, Uint8Array, SheetEdit]>([
  ['one array formula', ARRAY, setting(1, 0)],
  ['one array formula', ARRAY, lines('insertRows', 1)],
  ['is locked', LOCKED, setting(0, 0)],
  ['is protected', LOCKED, lines('deleteRows', 0)],
  ['part of a pivot table', BUSY_WORKBOOK, setting(1, 1, 2)],
  ['A pivot table fills', BUSY_WORKBOOK, lines('deleteRows', 1, 1, 2)],
  ['holds the headings', BUSY_WORKBOOK, lines('deleteRows', 0)],
  ['already has a column', BUSY_WORKBOOK, { ...setting(0, 1), value: 'item' }],
  ['off the sheet', FULL, lines('insertRows', 0)],
])('what Excel refuses is refused: "%s"', async (words, bytes, edit) => {
  await expect(after(edit, bytes)).rejects.toMatchObject({
    reason: expect.stringContaining(words),
  });
});
