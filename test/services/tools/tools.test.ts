import { expect, test, vi } from 'vitest';

import type { Document } from '@/domain/document';
import { readRanges } from '@/domain/pageRanges';

import { DAMAGED, fakePdf, fakePdfPages } from '../../support/fakeEngine';
import { PADDING } from '../../support/fakeEngine/tools';
import { namesIn, type Running } from '../../support/library';
import { note } from '../../support/marks';
import { startTestPhone } from '../../support/testPhone';
import { addText, EACH_TOOL, finishTool, inputsFor, startTool } from '../../support/tools';

const MERGE = { kind: 'merge' } as const;
const HIGH = { kind: 'compress', level: 'high' } as const;

const contents = ({ phone }: Running, documents: Document[]) =>
  Object.fromEntries(
    documents.map(({ name, path }) => [name, fakePdfPages(phone.files.text(path)).join('')]),
  );

test('a merge keeps the chosen order and leaves its sources as they were', async () => {
  const app = await startTestPhone();
  const two = await addText(app, 'Two', fakePdf('a', 'b'));
  const three = await addText(app, 'Three', fakePdf('c', 'd', 'e'));

  const { documents } = await finishTool(app, MERGE, [three, two]);

  expect(documents).toMatchObject([{ pageCount: 5, origin: 'tool' }]);
  expect(contents(app, [...documents, two, three])).toEqual({
    Result: 'cdeab',
    Two: 'ab',
    Three: 'cde',
  });
});

test('a split gives a folder with a file for each range, or all of them as one file', async () => {
  const app = await startTestPhone();
  const source = await addText(app, 'Lease', fakePdf(...'abcde'));
  const split = (isOneFile: boolean, name: string) =>
    finishTool(
      app,
      { kind: 'split', ranges: readRanges('1-3,5', 5).ranges!, isOneFile },
      [source],
      name,
    );

  const apart = await split(false, 'Lease');
  expect(apart.folder?.name).toBe('Lease');
  expect(contents(app, apart.documents)).toEqual({ 'Lease p1-3': 'abc', 'Lease p5': 'e' });

  const joined = await split(true, 'x'.repeat(120));
  expect(joined.folder).toBeNull();
  expect(contents(app, joined.documents)).toEqual({ [`${'x'.repeat(112)} p1-3, 5`]: 'abce' });
});

test('an extension typed after the name is no part of it', async () => {
  const app = await startTestPhone();
  const source = await addText(app, 'Lease', fakePdf('a', 'b'));
  const options = { kind: 'split', ranges: readRanges('2', 2).ranges!, isOneFile: false } as const;

  const { documents } = await finishTool(app, options, [source], 'Annex.PDF');

  expect(contents(app, documents)).toEqual({ 'Annex p2': 'b' });
});

test('Compress records the size before, and adds no document when it gains nothing', async () => {
  const app = await startTestPhone();
  const source = await addText(app, 'Large', fakePdf(`a${PADDING}`));
  const first = await finishTool(app, HIGH, [source], 'Small');
  expect(first).toMatchObject({
    sizeBeforeBytes: source.sizeBytes,
    documents: [{ sizeBytes: source.sizeBytes - PADDING.length }],
  });

  const second = await finishTool(app, HIGH, first.documents, 'Smaller');
  expect(second).toMatchObject({
    status: 'done',
    documents: [],
    notes: [expect.stringContaining('No file was added')],
  });
  expect((await namesIn(app.services)).sort()).toEqual(['Large', 'Small']);
  expect(app.phone.files.pathsIn('data/documents')).toHaveLength(2);
});

test.each(EACH_TOOL.slice(0, 3))('$kind takes a document with its marks', async (options) => {
  const app = await startTestPhone();
  const inputs = await inputsFor(app, options, 'Lease', 'clause');
  await app.services.marks.add(inputs[0].id, note('agreed'));

  const { documents } = await finishTool(app, options, inputs);

  expect(Object.values(contents(app, documents)).join()).toContain('agreed');
  expect(app.phone.files.text(inputs[0].path)).not.toContain('agreed');
});

test('a damaged input is named, and too many pages are refused, before any job exists', async () => {
  const app = await startTestPhone();
  const long = await addText(app, 'Long', fakePdf(...Array<string>(5000).fill('a')));
  const short = await addText(app, 'Short', fakePdf('a'));
  const torn = await addText(app, 'Torn', fakePdf(DAMAGED));

  await expect(startTool(app, MERGE, [short, torn])).rejects.toMatchObject({
    message: 'Cannot open this file',
    reason: '“Torn”: It is damaged.',
  });
  await expect(startTool(app, MERGE, [short, long])).rejects.toMatchObject({
    reason: expect.stringContaining('5000 pages'),
  });
  expect(await app.services.jobs.listCards()).toEqual([]);
});

test('a tool asks before it breaks a digital signature, and a no starts nothing', async () => {
  const app = await startTestPhone();
  const signed = await addText(app, 'Deed', fakePdf('a'));
  const { openPdf } = app.phone.engine;
  app.phone.engine.openPdf = async (path) => ({ ...(await openPdf(path)), isSigned: true });
  const refuse = vi.fn(async () => false);

  expect(await startTool(app, HIGH, [signed], 'Small', refuse)).toBeNull();
  expect(refuse).toHaveBeenCalledWith([expect.stringContaining('“Deed” is digitally signed')]);
  expect(await app.services.jobs.listCards()).toEqual([]);
});
