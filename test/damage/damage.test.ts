import { afterAll, expect, test } from 'vitest';

import { isThorough } from '../../dev/corpus';
import { bytesOf, handbook, syntaxIn } from '../support/writtenPdfs';
import { damaged, SAMPLES, withPart } from './samples';
import { startWatchdog } from './watchdog';

const SEEDS = isThorough ? 500 : 4;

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

test.each([
  ['agreement.docx', 'word/numbering.xml'],
  ['budget.xlsx', 'xl/drawings/drawing1.xml'],
  ['talk.pptx', 'ppt/charts/chart1.xml'],
])('the conversion of %s says that something is missing when %s is', async (name, part) => {
  const { converted } = await watchdog.outcomeOf(withPart(name, part, () => null));
  expect(converted?.notes.join()).toMatch(/damaged|Left out/);
});

test('a PDF whose pages lack their type is read', async () => {
  const untyped = syntaxIn(handbook('A')).replace(/\/Type \/Page\b/g, '/Kind /Page');
  expect(untyped).toContain('/Kind /Page');
  const { faults, refusals } = await watchdog.outcomeOf(bytesOf(untyped));
  expect([faults, refusals.index, refusals.convert]).toEqual([[], undefined, undefined]);
});
