import { expect, onTestFinished, test, vi } from 'vitest';

import { editWorkbook } from '@/engine/office/sheet/editWorkbook';

import { createMemoryFiles } from '../../../support/memoryFiles';
import { changedParts, packageFaults, partsIn, partText } from '../../../support/officePackages';
import { editorOf, task, type TestEditor } from '../../../support/workbookEditing';
import { oneSheet, workbookFile } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

async function savedXml({ save }: TestEditor) {
  const saved = await save();
  expect(packageFaults(saved)).toEqual([]);
  return Object.keys(partsIn(saved))
    .map((name) => partText(saved, name))
    .join('');
}

test('a table takes in the row under it, and so do its formulas, names, rules and chart', async () => {
  const editor = await editorOf(BUSY_WORKBOOK);
  const step = await editor.type('B5', '10');
  expect(editor.typed('C5', 'Totals!A1', 'Totals!A6')).toEqual([
    '=B5*2',
    '=SUM(Data!B2:B5)',
    '=Data!B4',
  ]);
  expect(editor.shown('C5', 'Totals!A1', 'Totals!A5')).toEqual(['20', '19', '38']);
  const xml = await savedXml(editor);
  expect(xml).toContain('ref="A1:C5"><autoFilter ref="A1:C5">');
  expect(xml).toContain('<f>Data!$B$2:$B$5</f><numCache><ptCount val="4"/>');
  expect(xml).toMatch(/conditionalFormatting sqref="B3:B5".*dataValidation sqref="B4:B5"/);

  await step!.revert(task);
  expect(changedParts(BUSY_WORKBOOK, await editor.save())).toEqual([]);
});

test.each(['Total', '=SUM(B2:B4)', '=SUM(Sales[Count])', ''])(
  '"%s" under a table stays outside it',
  async (text) => {
    expect((await editorOf(BUSY_WORKBOOK)).read('B5', text).joins).toBeUndefined();
  },
);

test('a total takes in a figure that is typed into a new row or column before it', async () => {
  const { edit, type, typed, shown } = await editorOf(
    oneSheet([
      [1, 2, 3, ['SUM(A1:C1)', 6]],
      [3, 4],
      [5, ['A3+1', 6]],
      [
        ['SUM(A1:A3)', 9],
        ['SUM(B1:B3)', 12],
      ],
    ]),
  );
  await edit({ kind: 'insertRows', sheet: 0, at: 3, count: 2 });
  await edit({ kind: 'insertColumns', sheet: 0, at: 3, count: 1 });
  await type('A4', '10');
  await type('B4', '=A4+5');
  await type('D1', '7');
  await type('A5', '100');
  expect(typed('A6', 'B6', 'E1')).toEqual(['=SUM(A1:A5)', '=SUM(B1:B4)', '=SUM(A1:D1)']);
  expect(shown('A6', 'B6', 'E1')).toEqual(['119', '27', '13']);
});

test.each([
  ['SUM(A1:A4)', 'a note'],
  ['SUM(A1:A4)', '2027-03-04'],
  ['SUM(A1:A4)', '20%'],
  ['SUM(A1:A4)', '=A1+A2'],
  ['SUM(A1:A4)', '=B5'],
  ['SUM(A1:A4)-A5', '5'],
  ['SUM($A$1:$A$4)', '5'],
  ['SUM(A1:A3)', '5'],
  ['SUM(A3:A4)', '5'],
  ['SUM(A1:B4)', '5'],
  ['MATCH(1,A1:A4)', '5'],
])('%s stays as it is when "%s" is typed above it', async (formula, text) => {
  const { type, typed } = await editorOf(oneSheet([[1], [2], [3], [4], [], [[formula, 3]]]));
  await type('A5', text);
  expect(typed('A6')).toEqual([`=${formula}`]);
});

test('mending a figure in a cell of mixed formats keeps them', async () => {
  const strings =
    '<si><r><t xml:space="preserve">Pay </t></r><r><rPr><b/></rPr><t>120</t></r><r><t>!</t></r></si>';
  const editor = await editorOf(
    oneSheet('<row r="1"><c r="A1" t="s"><v>0</v></c></row>', { strings }),
  );
  await editor.type('A1', 'Pay 95!');
  const xml = (await savedXml(editor)).replace(/ xml:space="preserve"/g, '');
  expect(xml).toContain(
    '<is><r><t>Pay </t></r><r><rPr><b/></rPr><t>95</t></r><r><t>!</t></r></is>',
  );
  expect(xml).not.toContain('120');
  await editor.type('A1', 'Free');
  expect(await savedXml(editor)).not.toContain('<b/>');
});

test('a link goes with an emptied cell and with a retyped address, and stays under a new label', async () => {
  const links = ['A1', 'B1', 'C1'].map(
    (ref) => `<hyperlink ref="${ref}" location="To${ref}" display="Old"/>`,
  );
  const after = `<hyperlinks>${links.join('')}</hyperlinks>`;
  const editor = await editorOf(
    workbookFile({ sheets: { Data: { rows: [['Old', 'old@example.org', 'Old']], after } } }),
  );
  await editor.type('A1', '');
  await editor.type('B1', 'new@example.org');
  await editor.type('C1', 'New');
  expect(await savedXml(editor)).toContain(
    '<hyperlinks><hyperlink ref="C1" location="ToC1"/></hyperlinks>',
  );
  await editor.edit({ kind: 'clear', sheet: 0, top: 0, left: 0, bottom: 0, right: 5 });
  expect(await savedXml(editor)).not.toContain('hyperlink');
});

test('a Text cell takes a formula that names cells, and keeps all else as text', async () => {
  const text = (name: string) => `<c r="${name}" s="1"/>`;
  const { type, shown } = await editorOf(
    oneSheet(`<row r="1"><c r="A1"><v>2</v></c>${['B1', 'C1', 'D1'].map(text).join('')}</row>`, {
      formats: ['@'],
    }),
  );
  await type('B1', '=a1*2');
  await type('C1', '=> next');
  await type('D1', "'=A1");
  await type('D1', '=A1+1');
  expect(shown('B1', 'C1', 'D1')).toEqual(['4', '=> next', '=A1+1']);
});

test('what goes by the date is today’s on opening, on other sheets too, and the file stays as it is', async () => {
  vi.setSystemTime(new Date(2031, 2, 4, 12));
  onTestFinished(() => void vi.useRealTimers());
  const bytes = workbookFile({
    sheets: {
      Ages: { rows: [[['YEAR(Dates!A1)-2000', 20]]] },
      Dates: { rows: [[['TODAY()', 44_000]]] },
    },
  });
  const files = createMemoryFiles(new Map([['data/in', bytes]]));
  const file = await editWorkbook(files, 'data/in', task);
  await file.workbook.settleResults(0, task);
  expect(file.describeCell({ sheet: 0, row: 0, column: 0 }).shown).toBe('31');
  await file.write('data/out', task);
  expect(changedParts(bytes, await files.read('data/out'))).toEqual([]);

  const after = '<definedNames><definedName name="Day">TODAY()</definedName></definedNames>';
  const named = await editorOf(
    oneSheet(
      [
        [
          ['YEAR(Day)', 2020],
          ['ROMAN(YEAR(Day))', 1],
        ],
      ],
      { after },
    ),
  );
  expect([named.cell('A1').shown, named.cell('B1').isStale]).toEqual(['2031', true]);
});
