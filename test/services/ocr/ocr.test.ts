import { expect, test, vi } from 'vitest';

import { AppError } from '@/domain/errors';

import { addPdf, shootScan } from '../../support/library';
import { addScannedPdf, ALL_IN_LATIN, namesFound, readDocument } from '../../support/ocr';
import { startTestPhone, type TestPhone } from '../../support/testPhone';
import { addText, finishTool } from '../../support/tools';

const recognisedCount = ({ engine }: TestPhone) =>
  engine.calls.filter(({ method }) => method === 'readScannedPage').length;

test('a result is still there after a restart, with or without its card', async () => {
  const app = await startTestPhone();
  const scan = await addScannedPdf(app, 'Chapter', 'one', 'two', 'three');
  const ranges = [
    { first: 2, last: 3 },
    { first: 3, last: 3 },
  ];
  const { card } = await readDocument(app, scan, { ranges });
  await app.services.jobs.dismiss(card!.id);

  const { ocr } = await app.phone.restart();

  expect((await ocr.standing(scan.id)).reading).toMatchObject({
    text: 'two\n\nthree',
    pages: '2-3, 3',
  });
  expect(await ocr.listResults()).toMatchObject([{ document: { name: 'Chapter' } }]);
});

test('a page is recognised once for every tool, and again only in another script', async () => {
  const app = await startTestPhone();
  const scan = await addScannedPdf(app, 'Chapter', 'one', 'two');

  await readDocument(app, scan, { ranges: [{ first: 1, last: 1 }] });
  await readDocument(app, scan);
  const { documents } = await finishTool(app, { kind: 'searchable', script: 'latin' }, [scan]);
  expect([recognisedCount(app.phone), documents.length]).toEqual([2, 1]);

  await readDocument(app, scan, { script: 'korean' });
  expect(recognisedCount(app.phone)).toBe(4);
  expect(
    await app.phone.sql('SELECT DISTINCT script FROM texts WHERE documentId = ?', [scan.id]),
  ).toEqual([{ script: 'korean' }]);
  expect((await app.services.jobs.listCards()).map(({ kind }) => kind)).toEqual([
    'ocr',
    'searchable',
  ]);
});

test('PDF to Word is handed the pages that were read', async () => {
  const app = await startTestPhone();
  const scan = await addScannedPdf(app, 'Chapter', 'one');
  await readDocument(app, scan);
  const convert = vi.spyOn(app.phone.engine, 'convert');

  await finishTool(app, { kind: 'convert', from: 'pdf', fitsWidth: false }, [scan]);

  const [{ reading }] = convert.mock.calls[0];
  expect(await reading?.keeper?.recall(0)).toMatchObject([{ lines: [[{ text: 'one' }]] }]);
});

test('typed marks are in the result, and not among the words that are kept for the page', async () => {
  const app = await startTestPhone();
  const scan = await addScannedPdf(app, 'Form', 'printed');
  const box = { leftPt: 0, topPt: 0, widthPt: 90, heightPt: 20 };
  const typed = {
    kind: 'text',
    pageIndex: 0,
    color: '#000000',
    text: 'pencilled',
    fontSizePt: 12,
    box,
  } as const;
  await app.services.marks.add(scan.id, typed);

  const { reading } = await readDocument(app, scan);

  expect(reading?.text).toContain('pencilled');
  expect([await namesFound(app, 'printed'), await namesFound(app, 'pencilled')]).toEqual([
    ['Form'],
    [],
  ]);
});

test('a second tap joins the first job, and Cancel keeps the earlier result', async () => {
  const app = await startTestPhone();
  const { ocr, jobs } = app.services;
  const photo = await addText(app, 'Sign', '%JPEG open daily');
  await readDocument(app, photo, { script: 'chinese' });
  app.phone.engine.stall('readScannedPage');

  const jobId = await ocr.start(photo.id, ALL_IN_LATIN);
  expect(await ocr.start(photo.id, ALL_IN_LATIN)).toBe(jobId);
  await vi.waitFor(() => expect(recognisedCount(app.phone)).toBe(2));
  await jobs.cancel(jobId);

  expect(await ocr.standing(photo.id)).toMatchObject({
    card: undefined,
    reading: { text: 'open daily', script: 'chinese' },
  });
});

test('a failure offers Retry, and a picture without text says so', async () => {
  const app = await startTestPhone();
  const photo = await addText(app, 'Sea', '%JPEG');
  app.phone.engine.failures.readScannedPage = new AppError('recognitionFailed', 'Try again.');
  const { card, reading } = await readDocument(app, photo);
  expect([card?.error?.message, reading]).toEqual(['Could not read the text', null]);

  app.phone.engine.failures = {};
  await app.services.jobs.retry(card!.id);
  await app.services.whenIdle();

  expect(await app.services.ocr.standing(photo.id)).toMatchObject({
    card: { notes: ['No text found'] },
    reading: { text: '' },
  });
  expect(await app.services.ocr.listResults()).toEqual([]);
});

test.each(['txt', 'docx'] as const)(
  'a result saved as %s joins its document’s folder, however its text begins',
  async (type) => {
    const app = await startTestPhone();
    const { library, ocr, jobs, whenIdle } = app.services;
    const folder = await library.createFolder('Bills', null);
    const bill = await addPdf(app, 'Gas', '%PNG forty pounds', folder.id);
    await readDocument(app, bill);

    const jobId = await ocr.save(bill.id, { type });
    await whenIdle();

    const [saved] = (await jobs.getCard(jobId))!.documents;
    expect(saved).toMatchObject({ name: 'Gas text', type, origin: 'ocr', folderId: folder.id });
    expect(app.phone.files.text(saved.path)).toContain('forty pounds');
  },
);

test('Make searchable adds no file where there is nothing to add', async () => {
  const app = await startTestPhone();
  const typed = await addPdf(app, 'Typed');

  expect(await finishTool(app, { kind: 'searchable', script: 'latin' }, [typed])).toMatchObject({
    documents: [],
    notes: ['Its text can already be searched and selected. No file was added.'],
  });
});

test('only a scan that is exported as searchable is found by its words', async () => {
  const app = await startTestPhone();
  const output = { format: 'pdf', size: 'full' } as const;
  for (const script of [undefined, 'latin'] as const) {
    const { sessionId } = await shootScan(app, 'lighthouse');
    await app.services.scans.startExport(sessionId, {
      name: `In ${script}`,
      folderId: null,
      output,
      script,
    });
  }

  expect(await namesFound(app, 'lighthouse')).toEqual(['In latin']);
});
