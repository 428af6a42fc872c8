import { expect, test } from 'vitest';

import { editorOf, task } from '../../../support/workbookEditing';
import { oneSheet, workbookFile } from '../../../support/workbookFiles';

test.each(['7060', '7,060', '7.060,50 €', '7\u00a0060', '７０６０', '−990', '(990)', '990-'])(
  'a total says that it leaves out the text %s, when it is typed and when it is chosen',
  async (text) => {
    const { file, read, type, cell } = await editorOf(oneSheet([['Rent'], [text], [5]]));
    const cause = 'A2 is not counted: its number is stored as text.';
    expect(await file.objectionTo(read('B1', '=SUM(A:A)'), task)).toBe(cause);
    await type('B1', '=SUM(A:A)');
    expect(cell('B1').shown).toBe('5');
    expect((await file.guidanceAt({ sheet: 0, row: 0, column: 1 }, task))?.prompt).toBe(cause);
  },
);

test('only text that looks like a number, in a range that is totalled, is told of', async () => {
  const rows = [
    ['1', 'Q1'],
    ['2', '2026-01-31'],
    ['3', '-'],
  ];
  const { file, read } = await editorOf(
    workbookFile({ sheets: { Totals: { rows: [] }, Bank: { rows } } }),
  );
  const objectionTo = (typed: string) => file.objectionTo(read('A1', typed), task);
  expect(await objectionTo('=2*AVERAGE(Bank!A1:B3)')).toBe(
    'A1 on Bank and 2 more are not counted: their numbers are stored as text.',
  );
  expect(await objectionTo('=SUM(Bank!B1:B3)+Bank!A1+COUNTA(Bank!A:A)')).toBeNull();
});
