import { afterAll, expect, test } from 'vitest';

import { isThorough } from '../../dev/corpus';
import { bytesOf, handbook, syntaxIn } from '../support/writtenPdfs';
import { damaged, SAMPLES, withPart } from './samples';
import { startWatchdog } from './watchdog';

const SEEDS = isThorough ? 500 : 4;

const TELLS_OF_DAMAGE = /damaged|cannot be (read|drawn)|could not be read/;

const watchdog = startWatchdog();
afterAll(watchdog.stop);

test.each(Object.keys(SAMPLES).map((name, at) => [name, at * SEEDS] as const))(
  'each use of a damaged %s ends in a result, or in an error that names its cause',
  async (name, firstSeed) => {
    for (let seed = firstSeed; seed < firstSeed + SEEDS; seed++) {
      const { bytes, how } = await damaged(name, seed);
      expect.soft((await watchdog.outcomeOf(bytes)).faults, `seed ${seed}, ${how}`).toEqual([]);
    }
  },
  SEEDS * 30_000,
);

const SHEET = 'xl/worksheets/sheet1.xml';
const lettersOf = (text = '') => text.replace(/\s/g, '').length;

test.each([
  ['a row of endless height', 'budget.xlsx', SHEET, / ht="[^"]*"/, ' ht="Infinity"'],
  ['a column of endless width', 'budget.xlsx', SHEET, / width="[^"]*"/, ' width="1e308"'],
  ['endless frozen rows', 'budget.xlsx', SHEET, / ySplit="[^"]*"/, ' ySplit="1e308"'],
  ['a cell with no true name', 'budget.xlsx', SHEET, /<c r="\w+"/, '<c r="constructor"'],
  ['a table without its grid', 'talk.pptx', 'ppt/slides/slide4.xml', /<a:gridCol[^>]*>/g, ''],
  ['a slide’s list cut short', 'talk.pptx', 'ppt/slides/_rels/slide4.xml.rels', /<\/Rel.*/, ''],
])('%s costs a conversion little of its text', async (_, name, part, old, text) => {
  const whole = await watchdog.outcomeOf(SAMPLES[name]);
  const { faults, converted } = await watchdog.outcomeOf(
    withPart(name, part, (xml) => xml.replace(old, text)),
  );
  expect(faults).toEqual([]);
  expect(lettersOf(converted?.text)).toBeGreaterThan(0.95 * lettersOf(whole.converted?.text));
});

const LOSSES = { gone: () => null, 'cut short': (xml: string) => xml.slice(0, -100) };

test.each([
  ['agreement.docx', 'word/numbering.xml', 'gone'],
  ['agreement.docx', 'word/numbering.xml', 'cut short'],
  ['agreement.docx', 'word/footnotes.xml', 'cut short'],
  ['tracked.docx', 'word/_rels/document.xml.rels', 'gone'],
  ['budget.xlsx', 'xl/styles.xml', 'gone'],
  ['budget.xlsx', 'xl/drawings/drawing1.xml', 'gone'],
  ['talk.pptx', 'ppt/charts/chart1.xml', 'gone'],
] as const)('the conversion of %s tells of damage when %s is %s', async (name, part, loss) => {
  const { converted } = await watchdog.outcomeOf(withPart(name, part, LOSSES[loss]));
  expect(converted?.notes.join()).toMatch(TELLS_OF_DAMAGE);
});

test('a workbook that has lost the way to its sheets is refused as damaged', async () => {
  const lost = withPart('budget.xlsx', 'xl/_rels/workbook.xml.rels', LOSSES.gone);
  const { refusals } = await watchdog.outcomeOf(lost);
  expect(refusals).toMatchObject({ open: 'It is damaged.', convert: 'It is damaged.' });
});

test('a sheet that has lost its cells takes no edit, and says why', async () => {
  const lost = withPart('budget.xlsx', SHEET, (xml) =>
    xml.replace(/<sheetData>.*<.sheetData>/s, ''),
  );
  const { faults, refusals } = await watchdog.outcomeOf(lost);
  expect(faults).toEqual([]);
  expect(Object.values(refusals)).toContain('This sheet is damaged: its cells are missing.');
});

test('a PDF whose pages lack their type is read', async () => {
  const untyped = syntaxIn(handbook('A')).replace(/\/Type \/Page\b/g, '/Kind /Page');
  expect(untyped).toContain('/Kind /Page');
  const { faults, refusals } = await watchdog.outcomeOf(bytesOf(untyped));
  expect([faults, refusals.index, refusals.convert]).toEqual([[], undefined, undefined]);
});
