import { expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';

import { changedParts, packageFaults, partText } from '../../../support/officePackages';
import { editorOf, task } from '../../../support/workbookEditing';
import { oneSheet, workbookFile } from '../../../support/workbookFiles';

const BOOK = {
  strings:
    '<si><t>007</t></si><si/><si><r><t xml:space="preserve">Pay </t></r><r><rPr><b/></rPr><t>now</t></r><rPh><t>x</t></rPh></si>',
  sheets: {
    Data: {
      rows:
        '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1" t="s"><v>2</v></c><c r="C1"><v>1.5</v></c></row>' +
        '<row r="2"><c r="A2" t="inlineStr"><is><t>a_x000D_&amp;_x005F_x0041_</t></is></c><c r="B2" t="b"><v>1</v></c>' +
        '<c r="C2"><f>C1*2</f><v>3</v></c><c r="D2" t="e"><v>#N/A</v></c><c r="E2" t="d"><v>2027-03-04T12:00:00Z</v></c></row>',
    },
  },
};

const SPELLINGS: Record<string, (xml: string) => string> = {
  'as Excel writes it': (xml) => xml,
  'with a prefix': (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x='),
  'without the names of rows and cells': (xml) => xml.replace(/ r="\w+"/g, ''),
  'with single quotes': (xml) => xml.replace(/"/g, "'"),
  'indented, and with comments': (xml) =>
    xml.replace(/<(row|c|v|si)\b/g, '\r\n <!-- <row r="9"> -->$&'),
  'without stored results': (xml) => xml.replace('</f><v>3</v>', '</f><v></v>'),
  'with 0 for every result': (xml) => xml.replace('</f><v>3</v>', '</f><v>0</v>'),
};

test.each(Object.keys(SPELLINGS))('a sheet reads and moves the same %s', async (spelling) => {
  const bytes = workbookFile(BOOK, SPELLINGS[spelling]);
  const editor = await editorOf(bytes);
  const expected = ['007', 'Pay now', 'a\r&_x0041_', 'TRUE', '3', '#N/A', '46450.5'];
  expect(editor.shown('A1', 'B1', 'A2', 'B2', 'C2', 'D2', 'E2')).toEqual(expected);
  expect(changedParts(bytes, await editor.save())).toEqual([]);

  await editor.edit({ kind: 'insertRows', sheet: 0, at: 1, count: 2 });
  const saved = await editor.save();
  expect(packageFaults(saved)).toEqual([]);
  expect((await editorOf(saved)).shown('A1', 'B1', 'A4', 'B4', 'C4', 'D4', 'E4')).toEqual(expected);
});

test('text of mixed formats keeps its runs', async () => {
  const { file } = await editorOf(workbookFile(BOOK));
  const { runs } = (await file.workbook.readSheet(0, task)).cell(0, 1)!;
  expect(runs?.map(({ text, properties }) => [text, properties?.tag])).toEqual([
    ['Pay ', undefined],
    ['now', 'rPr'],
  ]);
});

test('text that no cell shows any more is not sent along', async () => {
  const editor = await editorOf(workbookFile(BOOK));
  await editor.type('B1', '5');
  const saved = await editor.save();
  expect(partText(saved, 'xl/strings.xml')).not.toContain('Pay');
  expect((await editorOf(saved)).shown('A1', 'B1')).toEqual(['007', '5']);
});

test('a workbook of too many cells is refused, and the limit is named', async () => {
  const rows = `<row>${'<c/>'.repeat(1000)}</row>`.repeat(LIMITS.workbookCells / 1000 + 1);
  await expect(editorOf(oneSheet(rows))).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: 'Deckle opens workbooks of up to 2 million cells.',
  });
});
