import { PDFDocument, type PDFRawStream } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import type { StoredPath } from '@/domain/ports/files';
import { syntaxOf } from '@/engine/pdf/file/syntax';
import { type ReadPdf, readPdf } from '@/engine/pdf/loadPdf';
import { byteString, setAt, valueAt } from '@/engine/pdf/objects';
import { NOTES } from '@/engine/pdf/pages/notes';
import { savePdf } from '@/engine/pdf/savePdf';
import { createTask } from '@/utils/task';

import { CIPHERS, encrypted } from '../../support/encryptedPdfs';
import {
  bytesOf,
  handbook,
  type Objects,
  showText,
  stream,
  syntaxIn,
  withSection,
  writtenPdf,
} from '../../support/writtenPdfs';
import { openTools, textOf } from './pages/outputs';

const TEXTS = ['one', 'two'];
const twoPages = (objects?: Objects) => syntaxIn(writtenPdf({ texts: TEXTS, objects }));
const treeOf = (kids: string, count = 2) =>
  `<</Type /Pages /Kids [${kids}] /Count ${count} /Resources 3 0 R>>`;

async function loadAndSave(bytes: Uint8Array) {
  const { files, store, freshPath, read } = await openTools();
  const { pdf } = await readPdf(files, { path: await store(bytes), name: 'Lease' }, createTask());
  const target = freshPath();
  await savePdf(files, pdf, target, createTask());
  return read(target);
}

test.each(CIPHERS)('%s with an empty user password opens, strings included', async (algorithm) => {
  const source = await encrypted(handbook('a\\) \\\\ b'), algorithm);
  expect(syntaxIn(source)).not.toContain('section');
  const { merge, split } = await openTools();
  const merged = await merge([source]);

  for (const output of [merged, ...(await split(source, [[0, 1, 2]])), await loadAndSave(source)]) {
    expect((await output.show()).texts[2]).toBe('a) \\ b three');
    expect(output.bookmarks()[0]).toBe('a) \\ b part: 1');
    expect(output.fields()).toEqual([['person.name', 'a) \\ b']]);
  }
  expect(merged.notes).toEqual([NOTES.restrictions]);
});

test.each(CIPHERS)('a stream of many slices comes out of %s whole', async (algorithm) => {
  const long = `${showText('long')}\n%${'0123456789'.repeat(10_000)}`;
  const saved = await loadAndSave(
    await encrypted(bytesOf(twoPages({ 5001: stream(long) })), algorithm),
  );
  expect(saved.everything().includes(`${long}\n`)).toBe(true);
});

test.each(CIPHERS)(
  'a marked copy keeps %s, with its limits and its owner’s password',
  async (algorithm) => {
    const long = `%${'0123456789'.repeat(10_000)}\n${showText('long')}`;
    const source = await encrypted(bytesOf(twoPages({ 5001: stream(long) })), algorithm);
    const { engine, files, store, freshPath, showSource } = await openTools();
    const rects = [{ leftPt: 10, topPt: 10, widthPt: 50, heightPt: 20 }];
    const mark = { id: 'h', kind: 'highlight', pageIndex: 0, color: '#FFFF00', rects } as const;
    const target = freshPath();
    await engine.writeMarks(
      { path: await store(source), name: 'Lease' },
      [mark],
      target,
      createTask(),
    );

    async function protectionOf(bytes: Uint8Array) {
      const { encryption } = await readPdf(
        files,
        { path: await store(bytes), name: '' },
        createTask(),
      );
      return syntaxOf(encryption!.entries.Encrypt);
    }
    const copy = await files.read(target);
    const [before, after] = [await showSource(source), await showSource(copy)];
    expect(await protectionOf(copy)).toBe(await protectionOf(source));
    expect(syntaxIn(copy)).not.toContain('0123456789');
    expect(after.texts).toEqual(['long', 'two']);
    expect(after.pictures.map((one, index) => one === before.pictures[index])).toEqual([
      false,
      true,
    ]);
  },
);

test('a string in a stream’s dictionary is encrypted with it', async () => {
  const { files, store, freshPath } = await openTools();
  const read = (path: StoredPath) => readPdf(files, { path, name: '' }, createTask());
  const dictOf = ({ pages }: ReadPdf) => (valueAt(pages[0], 'Contents') as PDFRawStream).dict;
  const source = await read(await store(await encrypted(bytesOf(twoPages()), 'AES-128')));
  setAt(dictOf(source), 'Note', byteString('palette'));
  const target = freshPath();
  await savePdf(files, source.pdf, target, createTask(), source.encryption);

  expect(syntaxIn(await files.read(target))).not.toContain('palette');
  expect(textOf(valueAt(dictOf(await read(target)), 'Note'))).toBe('palette');
});

test.each(CIPHERS)('%s with a password is refused by name', async (algorithm) => {
  const merging = (await openTools()).merge([
    handbook('A'),
    await encrypted(handbook('B'), algorithm, 'secret'),
  ]);
  await expect(merging).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: expect.stringContaining('“Input 2” needs a password'),
  });
});

const deepTree = Object.fromEntries(
  Array.from({ length: 3000 }, (_, level) => [
    2000 + level,
    treeOf(level < 2999 ? `${2001 + level} 0 R` : '1001 0 R 1002 0 R'),
  ]),
);

test.each(
  Object.entries({
    'bytes before the header': `Content-Type: application/pdf\r\n\r\n${twoPages()}`,
    'shifted offsets': twoPages().replace('\n', '\n% a line that was added\n'),
    'a wrong start of the table': twoPages().replace(/startxref\n\d+/, 'startxref\n77'),
    'no table or trailer': twoPages().replace(/xref[^]*/, ''),
    'a table that leads back to itself': twoPages().replace(/>>\nstartxref\n(\d+)/, '/Prev $1$&'),
    'a wrong stream length': twoPages({
      5001: stream(showText('one')).replace(/Length \d+/, 'Length 5'),
    }),
    'an indirect stream length': twoPages({
      5001: stream(showText('one')).replace(/Length \d+/, 'Length 9 0 R'),
      9: `${showText('one').length}`,
    }),
    'an untyped page with stray words': twoPages({
      1002: '<</Contents 5002 0 R /Odd undefined /Sum --1.5 /Last>>',
    }),
    'a tree 3,000 deep': twoPages({ ...deepTree, 2: treeOf('2000 0 R') }),
  }),
)('a file with %s is read', async (_, syntax) => {
  expect((await (await loadAndSave(bytesOf(syntax))).show()).texts).toEqual(TEXTS);
});

test('object streams are found without their cross-references', async () => {
  const packed = await (await PDFDocument.load(handbook('A'))).save({ useObjectStreams: true });
  const saved = await loadAndSave(bytesOf(syntaxIn(packed).replace(/startxref[^]*/, '')));
  expect((await saved.show()).texts[2]).toBe('A three');
  expect(saved.fields()).toEqual([['person.name', 'A']]);
});

test('an update replaces and frees objects, and what is not in use is not saved', async () => {
  const first = syntaxIn(
    writtenPdf({
      texts: ['draft'],
      catalog: '/Note 9 0 R',
      objects: { 8: '(unused)', 9: '(freed)' },
    }),
  );
  const previous = `/Prev ${first.indexOf('xref')}`;
  const saved = await loadAndSave(
    bytesOf(withSection(first, { 9: '', 5001: stream(showText('final')) }, previous)),
  );
  expect((await saved.show()).texts).toEqual(['final']);
  expect(saved.everything()).not.toMatch(/draft|unused|freed/);
});

test.each(
  Object.entries({
    'no PDF in it': 'Dear Ann,',
    'its last page cut off': twoPages().replace(/\(two\)[^]*/, ''),
    'a missing page': twoPages({ 1002: '' }),
    'a cycle in place of a page': twoPages({ 2: treeOf('1001 0 R 2 0 R') }),
    'fewer pages than PDFium counts': twoPages({ 2: treeOf('1001 0 R 1002 0 R', 3) }),
  }),
)('a file with %s is refused by name', async (_, syntax) => {
  await expect((await openTools()).merge([handbook('A'), bytesOf(syntax)])).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: expect.stringContaining('“Input 2” is damaged'),
  });
});

test('an encrypted file that lost its trailer does not come out blank', async () => {
  const cut = syntaxIn(await encrypted(handbook('A'), 'AES-256')).replace(/\nxref[^]*/, '');
  expect((await (await loadAndSave(bytesOf(cut))).show()).texts[0]).toBe('A one');
});

test('a huge real number does not become an integer', async () => {
  const source = writtenPdf({ texts: ['wide'], pages: ['/ArtBox [0 0.00000001 9999999999.0 9]'] });
  expect(syntaxOf((await loadAndSave(source)).pages[0]!)).toContain(
    '[0 0.00000001 9999999999.0 9]',
  );
});

test('Cancel acts while a file is read', async () => {
  const { files, store } = await openTools();
  const input = {
    path: await store(writtenPdf({ texts: new Array(500).fill('page') })),
    name: 'Long',
  };
  let checks = 0;
  const loading = readPdf(files, input, createTask({ isCancelled: () => ++checks > 10 }));
  await expect(loading).rejects.toMatchObject({ code: 'cancelled' });
  expect(checks).toBe(11);
});
