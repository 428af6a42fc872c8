import { afterAll, describe, expect, test } from 'vitest';

import type { Document } from '@/domain/document';

import { addPdf, type Running } from '../support/library';
import { note } from '../support/marks';
import { ALL_IN_LATIN } from '../support/ocr';
import { declaring } from '../support/officeFiles';
import { bytesOf, pngChunk, pngStart } from '../support/pictures';
import { startTestPhone } from '../support/testPhone';
import { EACH_TOOL, inputsFor, startTool } from '../support/tools';
import { wordFile } from '../support/wordEditing';
import { oneSheet } from '../support/workbookFiles';
import { SAMPLES, withPart } from './samples';
import { startWatchdog } from './watchdog';

const HUGE_PNG = bytesOf(
  pngStart(16_000, 16_000),
  pngChunk('IDAT', new Uint8Array(9)),
  pngChunk('IEND', new Uint8Array(0)),
);
const nested = (tag: string) => `<${tag}>`.repeat(20_000) + `</${tag}>`.repeat(20_000);
const unpackingTo = (sizeBytes: number) =>
  declaring(SAMPLES['agreement.docx'], 'word/document.xml', sizeBytes);

describe('under a cap on time and memory', () => {
  // Loading all of the engine takes about half of each. The picture's pixels would take 1,024 MB.
  const watchdog = startWatchdog({ mostCpuS: 20, mostMegabytes: 800 });
  afterAll(watchdog.stop);

  test.each<[string, () => Uint8Array, string[], RegExp]>([
    ['a package that unpacks to 600 MB', () => unpackingTo(600e6), ['import'], /500 MB/],
    ['a part that unpacks to 300 MB', () => unpackingTo(300e6), ['open', 'convert'], /200 MB/],
    [
      'a document 20,000 levels deep',
      () => wordFile(nested('w:sdt')),
      ['open', 'convert'],
      /256 levels/,
    ],
    [
      'a workbook 20,000 levels deep',
      () => oneSheet([[1]], { after: nested('ext') }),
      ['open', 'convert'],
      /256 levels/,
    ],
    [
      'a workbook of 2,001,000 cells',
      () => oneSheet(`<row>${'<c/>'.repeat(1000)}</row>`.repeat(2001)),
      ['open', 'convert'],
      /2 million cells/,
    ],
    [
      'a presentation of 5,004 slides',
      () =>
        withPart('talk.pptx', 'ppt/presentation.xml', (xml) =>
          xml.replace(/<p:sldId [^>]*>/, '$&'.repeat(5000)),
        ),
      ['open', 'convert'],
      /5000 slides/,
    ],
    [
      'a document of 6,000 pages',
      () => wordFile('<w:p><w:pPr><w:pageBreakBefore/></w:pPr></w:p>'.repeat(6000)),
      ['convert'],
      /5000 pages/,
    ],
    ['a picture of 256 megapixels', () => HUGE_PNG, ['import'], /limit is 250/],
  ])('%s is refused with its limit', async (_, make, uses, limit) => {
    const { faults, refusals } = await watchdog.outcomeOf(make());
    expect(faults).toEqual([]);
    for (const name of uses) expect(refusals[name], name).toMatch(limit);
  });

  test('a picture of 256 megapixels is left out of a document, and the card names the limit', async () => {
    const { faults, converted } = await watchdog.outcomeOf(
      withPart('agreement.docx', 'word/media/image1.png', () => HUGE_PNG),
    );
    expect(faults).toEqual([]);
    expect(converted?.notes.join()).toMatch(/limit is 250/);
  });
});

type Attempt = (app: Running, lease: Document) => Promise<unknown>;

const mark: Attempt = ({ services }, { id }) => services.marks.add(id, note('Paid'));
const ATTEMPTS: Record<string, Attempt> = {
  mark,
  read: ({ services }, { id }) => services.ocr.start(id, ALL_IN_LATIN),
  ...Object.fromEntries(
    EACH_TOOL.map((options): [string, Attempt] => [
      options.kind,
      async (app) => startTool(app, options, await inputsFor(app, options, 'Large', 'clause')),
    ]),
  ),
};

test.each(Object.entries(ATTEMPTS))('%s refuses 201 MB by its size alone', async (_, attempt) => {
  const app = await startTestPhone();
  const lease = await addPdf(app, 'Lease', 'clause');
  await app.services.whenIdle();
  await app.phone.sql('UPDATE documents SET sizeBytes = 201000000');
  app.phone.interceptor = async ({ method }, proceed) => (method === 'sizeOf' ? 201e6 : proceed());
  await expect(attempt(app, lease)).rejects.toMatchObject({
    reason: expect.stringContaining('200 MB'),
  });
});

test('a PDF of 5,001 pages takes no mark', async () => {
  const app = await startTestPhone();
  const lease = await addPdf(app, 'Lease', 'clause');
  await app.phone.sql('UPDATE documents SET pageCount = 5001');
  await expect(mark(app, lease)).rejects.toMatchObject({
    reason: expect.stringContaining('5000 pages'),
  });
});
