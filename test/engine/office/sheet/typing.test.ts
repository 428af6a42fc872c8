import { expect, onTestFinished, test, vi } from 'vitest';

import { packageFaults, partText } from '../../../support/officePackages';
import { editorOf } from '../../../support/workbookEditing';
import { oneSheet } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

const cellIn = (format: string, before = '') =>
  editorOf(oneSheet('<row r="1"><c r="A1" s="1"/></row>', { formats: [format], before }));
const refusal = (words: string) => ({ code: 'cannotEdit', reason: expect.stringContaining(words) });

test.each<[format: string, typed: string, value: unknown, shown: string]>([
  ['General', ' 12.50 ', 12.5, '12.5'],
  ['General', '1,5', 1.5, '1.5'],
  ['General', '1,234.50', 1234.5, '1,234.50'],
  ['General', '1.234,5', 1234.5, '1,234.5'],
  ['General', '−1\u00a0234', -1234, '-1,234'],
  ['General', '12,34,567', 1234567, '1,234,567'],
  ['General', '(40)', -40, '-40'],
  ['General', '١٢', 12, '12'],
  ['General', '14.3 %', 0.143, '14.3%'],
  ['General', '$1,200', 1200, '$1,200'],
  ['General', '9,5 €', 9.5, '9.50 €'],
  ['General', '1 1/2', 1.5, '1 1/2'],
  ['General', 'true', true, 'TRUE'],
  ['General', '2027-03-04', 46450, '2027-03-04'],
  ['General', '4th March', 46450, '4 Mar 2027'],
  ['General', 'March 4, 2027', 46450, '4 Mar 2027'],
  ['General', '4-Mar-27', 46450, '4 Mar 2027'],
  ['General', '13/3/2027', 46459, '13/3/2027'],
  ['General', '4.3.2027', 46450, '4.3.2027'],
  ['General', '2027-03-04 18:00', 46450.75, '2027-03-04 18:00'],
  ['General', '6pm', 0.75, '6:00 PM'],
  ['General', '36:00', 1.5, '36:00'],
  ['dd/mm/yyyy', '3/4/2027', 46480, '03/04/2027'],
  ['m/d/yy', '3/4/2027', 46450, '3/4/27'],
  ['#,##0.00', '1,234', 1234, '1,234.00'],
  ['0%', '15', 0.15, '15%'],
  ['00000', '00123', 123, '00123'],
  ['@', '=1+1', '=1+1', '=1+1'],
  ['General', "'12", '12', '12'],
])('in a %s cell, %j is understood', async (format, typed, value, shown) => {
  const editor = await cellIn(format);
  expect(editor.read('A1', typed).value).toBe(value);
  await editor.type('A1', typed);
  const reopened = await editorOf(await editor.save());
  expect(reopened.shown('A1')).toEqual([shown]);
  expect(await reopened.type('A1', reopened.cell('A1').typed)).toBeNull();
  expect(editor.read('A2', `${format === '@' ? "'" : ''}${editor.cell('A1').typed}`).value).toBe(
    value,
  );
});

test.each([
  '007',
  '4111111111111111',
  '+44 20 7946 0958',
  '192.168.100.200',
  '1-2',
  '1.2.30',
  'SEPT2',
  '31/2/2027',
  '- milk ',
  '_x0041_ <b>&',
  'a\f\0\ud800b\nc',
])('%j stays text', async (text) => {
  const editor = await cellIn('General');
  await editor.type('A1', text);
  const saved = await editor.save();
  expect(packageFaults(saved)).toEqual([]);
  expect((await editorOf(saved)).cell('A1')).toMatchObject({ shown: text, typed: text });
});

test.each([
  ['General', '3/4/2027', '3 Apr 2027 or 4 Mar 2027'],
  ['yyyy-mm-dd', '3/4/2027', '3 Apr 2027 or 4 Mar 2027'],
  ['General', '1,234', '1234 or 1.234'],
  ['General', '1/2', 'a date or a fraction'],
  ['0%', '0.07', '0.07% or 7%'],
])('in a %s cell, %s can be read in two ways, and both are named', async (format, text, words) => {
  await expect((await cellIn(format)).type('A1', text)).rejects.toMatchObject(refusal(words));
});

test.each(['America/Sao_Paulo', 'Asia/Kolkata', 'Pacific/Apia'])(
  'a date is the same day in %s, in both date systems',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    for (const [setting, serial] of [
      ['', 46450],
      ['<workbookPr date1904="1"/>', 44988],
    ] as const) {
      const editor = await cellIn('d mmm yyyy', setting);
      expect(editor.read('A1', '4 Mar 2027').value).toBe(serial);
      await editor.type('A1', '4 Mar 2027');
      await editor.type('B1', '=EDATE(A1,1)');
      await editor.type('C1', '=DAY(A1)&TEXT(A1," ddd")&(A1=DATE(2027,3,4))');
      expect(editor.shown('A1', 'B1', 'C1')).toEqual(['4 Mar 2027', '4 Apr 2027', '4 ThuTRUE']);
    }
  },
);

test.each([
  ['=sum(b2:b4', { formula: 'SUM(B2:B4)' }],
  ['=if(a2=“tea”,1,"a “b”")', { formula: 'IF(A2="tea",1,"a “b”")' }],
  ['=round(1,5×b2;0)', { formula: 'ROUND(1.5*B2,0)' }],
  ['=‘totals’!a1', { formula: 'Totals!A1' }],
  ['=ifna(sales[@count],0)', { formula: '_xlfn.IFNA(Sales[[#This Row],[Count]],0)' }],
  ['=sumproduct(b2:b4*c2:c4)', { formula: 'SUMPRODUCT(B2:B4*C2:C4)' }],
  ['=sort(b2:b4)', { formula: '_xlfn._xlws.SORT(B2:B4)', array: 'spill' }],
])('%s is stored as Excel spells it', async (text, content) => {
  const edit = (await editorOf(BUSY_WORKBOOK)).read('F2', text);
  expect(edit).toEqual({ kind: 'cell', sheet: 0, row: 1, column: 5, ...content });
});

test.each([
  ['=1+', 'missing after "+"'],
  ['=1+*2', 'missing between'],
  ['=(1))', 'closing bracket too many'],
  ['="tea', 'quotation mark is missing'],
  ['=SUM(1 2)', 'is missing after 1'],
  ['=ROUND(1)', 'ROUND takes 2 arguments'],
  ['=SUMIF(1,2)', 'must be a range'],
  ['=Gone!A1', 'no sheet "Gone"'],
  ['=SUM(Sales[Cost])', 'no column "Cost"'],
  ['=1,234*2', '1234 or 1.234'],
])('%s is refused with its cause', async (text, words) => {
  const editor = await editorOf(BUSY_WORKBOOK);
  await expect(editor.type('F2', text)).rejects.toMatchObject(refusal(words));
});

test('a column of the usual width grows for a date, and not for a short figure', async () => {
  const editor = await cellIn('General');
  await editor.type('A1', '12%');
  await editor.type('B1', '2027-03-04');
  expect(partText(await editor.save(), 'xl/sheet1.xml')).toContain(
    '<cols><col min="2" max="2" width="11" bestFit="1" customWidth="1"/></cols><sheetData>',
  );
});
