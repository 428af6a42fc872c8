import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from 'vitest';

import { createEngine } from '@/engine/createEngine';

import { corpusFiles } from '../../dev/corpus';
import { createNodeEnginePorts } from '../../dev/standins/node/ports';
import { createPhoneWith } from '../support/testPhone';
import { askReader, runEngine, temporaryFolder } from './runEngine';

const KINDS = ['pdf', 'docx', 'xlsx', 'pptx', 'images', 'photos', 'lighting'] as const;
const FILES = KINDS.flatMap((kind) => corpusFiles(kind));
const SAMPLES = 'dev/samples/files';

/** By the file's true extension, and by Poppler. */
function truthOf(file: string) {
  const type = file.split('.').at(-1)!.toLowerCase().replace('jpg', 'jpeg');
  if (type !== 'pdf') return { type, pageCount: null, warning: null };
  try {
    const pageCount = Number(/^Pages: +(\d+)/m.exec(String(askReader('pdfinfo', file)))![1]);
    return { type, pageCount, warning: null };
  } catch (error) {
    expect(String(error)).toContain('password');
    return { type, pageCount: null, warning: 'It needs a password.' };
  }
}

const TRUTH = FILES.map(truthOf);

test.each<[string, (name: string) => string]>([
  ['its own extension', (name) => name],
  ['no extension', (name) => name.replace(/\.\w+$/, '')],
  ['that of another type', (name) => `${name}.${name.endsWith('xlsx') ? 'pdf' : 'xlsx'}`],
  ['that of a foreign format', (name) => `${name}.csv`],
])('every file imports with its type and page count under %s', async (_, rename) => {
  const ports = await createNodeEnginePorts(temporaryFolder());
  const engine = { ...createEngine(ports), makeThumbnail: async () => false };
  const services = await createPhoneWith(ports.files, () => engine).start();
  const picked = FILES.map((file) => ({
    uri: pathToFileURL(file).href,
    name: rename(basename(file)),
  }));

  const { added, rejected } = await services.imports.importFiles(picked, null);
  await services.whenIdle();

  expect(rejected).toEqual([]);
  expect(added).toMatchObject(TRUTH);
  for (const [index, { path }] of added.entries()) {
    expect(readFileSync(FILES[index]).equals(await ports.files.read(path))).toBe(true);
  }
});

test('the runner inspects each file, and goes on after a bad one', () => {
  const table = join(temporaryFolder(), 'rent.csv');
  writeFileSync(table, 'name,rent\n');
  const { status, lines } = runEngine('inspect', table, ...FILES);
  expect(lines).toMatchObject([{ error: 'Unsupported file type' }, ...TRUTH]);
  expect(status).toBe(1);
});

test('the runner gives the text of a TXT or a PDF, whatever it is named', () => {
  const folder = temporaryFolder();
  const [notes, invoice, old] = ['notes.pdf', 'invoice.txt', 'old'].map((name) =>
    join(folder, name),
  );
  const text = readFileSync(`${SAMPLES}/text/moving.txt`, 'utf8').repeat(300);
  writeFileSync(notes, `\ufeff${text.replace(/\n/g, '\r\n')}`, 'utf16le');
  copyFileSync(`${SAMPLES}/pdf/invoice.pdf`, invoice);
  writeFileSync(old, 'café', 'latin1');

  const { lines } = runEngine('text', notes, invoice, old, `${SAMPLES}/images/harbour.png`);
  expect(lines).toMatchObject([
    { text },
    { text: expect.stringContaining('2026-0187') },
    { warnings: [expect.stringContaining('encoding')] },
    { cause: 'Only TXT or PDF files can be used here. This one is PNG.' },
  ]);
});
