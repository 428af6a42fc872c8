import { expect, test } from 'vitest';

import { editorOf, task } from '../../../support/workbookEditing';
import { workbookFile } from '../../../support/workbookFiles';
import { BUSY_WORKBOOK } from './busyWorkbook';

/** B1:B3 have the rule, and A1:A3 hold 5, 6 and the text 007. */
function withRule(attributes: string, ...formulas: string[]) {
  const inside = formulas.map((one, at) => `<formula${at + 1}>${one}</formula${at + 1}>`).join('');
  const after = `<dataValidations><dataValidation ${attributes} sqref="B1:B3">${inside}</dataValidation></dataValidations>`;
  return editorOf(workbookFile({ sheets: { Data: { rows: [[5, 1], [6], ['007']], after } } }));
}

test.each([
  ['type="whole"', ['1', '10'], '10', '2.5', 'a whole number from 1 to 10.'],
  ['type="whole"', ['1', '10'], '=A1*2', '=A2*2', 'a whole number from 1 to 10.'],
  ['type="decimal" operator="lessThan"', ['A1'], '5.5', 'six', 'a number below 6.'],
  [
    'type="date" operator="greaterThan"',
    ['DATE(2027,1,1)'],
    '4 March',
    '1 Jan',
    'a date after 1 Jan 2027.',
  ],
  ['type="textLength" operator="equal"', ['3'], 'abc', 'abcd', 'text with a length equal to 3.'],
  [
    'type="list" error="Ask us."',
    ['"Yes, No,$100"'],
    'no',
    'Maybe',
    'one of the choices in its list. Ask us.',
  ],
  ['type="list"', ['"Yes, No,$100"'], '100', '101', 'one of the choices in its list.'],
  ['type="list"', ['$A$1:$A$9'], '007', '0', 'one of the choices in its list.'],
  ['type="custom"', ['COUNTIF($B$1:$B$3,B1)=1'], '2', '1', 'only what its author’s rule allows.'],
])('%s with %j takes "%s" and objects to "%s"', async (attributes, formulas, good, bad, words) => {
  const { file, read, cell } = await withRule(`${attributes} showErrorMessage="1"`, ...formulas);
  expect(await file.objectionTo(read('B2', good), task)).toBeNull();
  expect(await file.objectionTo(read('B2', bad), task)).toBe(`B2 takes ${words}`);
  expect(await file.objectionTo(read('B1', ''), task)).toBeNull();
  expect(cell('B2').typed).toBe('');
});

test.each([
  ['type="list"', '"Yes,No"'],
  ['type="list" showErrorMessage="1"', '[1]Other!A1:A3'],
  ['type="custom" showErrorMessage="1"', 'CELL("type",B1)="l"'],
])(
  'a rule that is not enforced or cannot be worked out objects to nothing: %s %s',
  async (...rule) => {
    const { file, read } = await withRule(...rule);
    expect(await file.objectionTo(read('B2', '9'), task)).toBeNull();
  },
);

test('a list offers its choices, from another sheet too, with its author’s prompt', async () => {
  const { file } = await withRule(
    'type="list" showInputMessage="1" prompt="Pick one"',
    '"1/2,$100,=A"',
  );
  expect(await file.guidanceAt({ sheet: 0, row: 1, column: 1 }, task)).toEqual({
    prompt: 'Pick one',
    choices: [
      { label: '1/2', typed: "'1/2" },
      { label: '$100', typed: '$100' },
      { label: '=A', typed: "'=A" },
    ],
  });
  expect(await file.guidanceAt({ sheet: 0, row: 3, column: 1 }, task)).toBeNull();

  const busy = await editorOf(BUSY_WORKBOOK);
  await busy.edit({ kind: 'insertRows', sheet: 1, at: 0, count: 1 });
  const guidance = await busy.file.guidanceAt({ sheet: 1, row: 9, column: 2 }, task);
  expect(guidance?.choices.map(({ label }) => label)).toEqual(['tea', 'jam', 'Tea']);
});
