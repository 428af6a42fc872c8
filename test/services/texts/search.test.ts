import { expect, test, vi } from 'vitest';

import { MIGRATIONS } from '@/db/migrations';
import { AppError } from '@/domain/errors';

import { fakePdf } from '../../support/fakeEngine';
import { addPdf, replacePdf } from '../../support/library';
import { toBytes } from '../../support/memoryFiles';
import { addScannedPdf, namesFound, readDocument } from '../../support/ocr';
import { createTestPhone, startTestPhone } from '../../support/testPhone';
import { addText } from '../../support/tools';

test('PDFs, text and Office files, and pages that OCR has read are found by their text, after those found by name', async () => {
  const app = await startTestPhone();
  await addPdf(app, 'Deposit slip', 'nothing of note');
  await addPdf(app, 'Lease', 'The deposit is held in trust');
  await addText(app, 'Notes', '%TXT ask about the deposit');
  await addText(app, 'Terms', '%DOCX a deposit of five weeks');
  const scan = await addScannedPdf(app, 'Letter', 'your deposit is enclosed');
  await addScannedPdf(app, 'Unread', 'another deposit');
  await readDocument(app, scan);

  expect(await namesFound(app, 'deposit')).toEqual([
    'Deposit slip',
    'Letter',
    'Terms',
    'Notes',
    'Lease',
  ]);
  expect(await namesFound(app, 'lease trust')).toEqual(['Lease']);
  expect(await namesFound(app, 'trust enclosed')).toEqual([]);
});

test('text is found as people type it, and nothing typed has a meaning of its own', async () => {
  const app = await startTestPhone();
  const text =
    'Crème brûlée at the oﬃce, a well-\nknown exam-\nple. Tenant’s 100% of 1,450.00 (2020–21) 租赁\n合同';
  const { id, name } = await addPdf(app, 'X', text);

  const typed = [
    'CREME brulee',
    'office.',
    'well-known',
    'example',
    "tenant's",
    '100%',
    '1,450.00',
    '2020-21',
    '赁合',
    '租',
  ];
  for (const search of typed) {
    expect(await namesFound(app, search), search).toEqual(['X']);
    expect(await app.services.ocr.findLine({ id, name }, search), search).not.toBeNull();
  }
  for (const search of ['cr_me', 'c%e', "' OR 1=1 --", '.*', 'e', '...']) {
    expect(await namesFound(app, search), search).toEqual([]);
  }
});

test('the line is that of the whole phrase where there is one, however deep in a long document', async () => {
  const app = await startTestPhone();
  const pages = Array.from({ length: 90 }, () =>
    'The garden is large, and the gate is red.\n'.repeat(50),
  );
  pages[76] = 'Clause 9\nIn spring and in autumn the tenant oils the garden\ngate with care.';
  const book = await addText(app, 'Book', fakePdf(...pages));
  await app.services.whenIdle();

  expect(await app.services.ocr.findLine(book, 'Garden gate')).toEqual({
    pageIndex: 76,
    before: '…tenant oils the ',
    match: 'garden gate',
    after: ' with care.',
    query: 'Garden gate',
  });
  expect(await app.services.ocr.findLine(book, 'red garden')).toMatchObject({
    pageIndex: 0,
    query: 'garden',
  });
  expect(await app.services.ocr.findLine(book, 'book')).toBeNull();
});

test('a deleted document is not found, and a replaced one is found by its new text alone', async () => {
  const app = await startTestPhone();
  const [kept, deleted] = [await addPdf(app, 'A', 'walnut'), await addPdf(app, 'B', 'hazel')];
  await readDocument(app, kept);

  await replacePdf(app, kept.id, 'hazel');
  await app.services.recycler.delete([deleted.id]);

  expect([await namesFound(app, 'walnut'), await namesFound(app, 'hazel')]).toEqual([[], ['A']]);
  expect((await app.services.ocr.standing(kept.id)).reading).toBeNull();
});

test('the documents of a library from before text was stored are found too', async () => {
  const phone = createTestPhone();
  const old = await phone.database.open();
  await old.exec(`${MIGRATIONS.slice(0, 5).join(';')}; PRAGMA user_version = 5;
    INSERT INTO documents (id, name, nameKey, searchKey, type, path, sizeBytes, createdAt, modifiedAt, origin)
    VALUES ('old', 'Old', 'old', 'old', 'pdf', 'data/documents/old.pdf', 1, 1, 1, 'import')`);
  await phone.files.write('data/documents/old.pdf', toBytes(fakePdf('heirloom')));

  expect(await namesFound({ services: await phone.restart() }, 'heirloom')).toEqual(['Old']);
});

test('no text is read while an import is under way', async () => {
  const app = await startTestPhone();
  const { engine, files } = app.phone;
  const callsOf = (name: string) => engine.calls.filter(({ method }) => method === name);
  const resumeThumbnail = engine.stall('makeThumbnail');
  const first = await addPdf(app, 'First', 'pear');
  const resumeImport = engine.stall('inspect');
  const importing = app.services.imports.importFiles(
    [files.incoming('Second.pdf', fakePdf('pear'))],
    null,
  );

  resumeThumbnail();
  await vi.waitFor(async () =>
    expect((await app.services.library.getDocument(first.id))?.thumbnailPath).toBeTruthy(),
  );
  expect(callsOf('openPdf')).toEqual([]);

  resumeImport();
  await importing;
  expect(await namesFound(app, 'pear')).toEqual(['Second', 'First']);
});

test('a PDF on which the reader stops is tried at three starts, and holds up no other', async () => {
  const app = await startTestPhone();
  const stopReader = () =>
    (app.phone.engine.failures.openPdf = new AppError('readerFailed', 'Try again.'));
  stopReader();
  await addText(app, 'Notes', '%TXT quince');
  await addPdf(app, 'Awkward', 'quince');
  expect(await namesFound(app, 'quince')).toEqual(['Notes']);

  const tries: number[] = [];
  while (tries.length < 3) {
    app.phone.kill();
    stopReader();
    await (await app.phone.start()).whenIdle();
    tries.push(app.phone.engine.calls.length);
  }
  expect(tries).toEqual([1, 1, 0]);
});
