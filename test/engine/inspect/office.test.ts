import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { AppError } from '@/domain/errors';
import { inspect } from '@/engine/inspect/inspect';

import { createMemoryFiles } from '../../support/memoryFiles';
import {
  compoundFile,
  contentTypes,
  declaring,
  lockedOfficeFile,
  MAIN_PARTS,
  officeParts,
  zipOf,
} from '../../support/officeFiles';
import { bytesOf } from '../../support/pictures';

const TYPES = ['docx', 'xlsx', 'pptx'] as const;
const LISTING = '[Content_Types].xml';

function inspecting(bytes: Uint8Array) {
  const disk = createMemoryFiles(new Map([['data/file', bytes]]));
  const read = { bytes: 0 };
  const files: typeof disk = {
    ...disk,
    read: () => Promise.reject(new Error('The file was loaded whole')),
    readRange(path, offset, length) {
      read.bytes += length;
      return disk.readRange(path, offset, length);
    },
  };
  const pdfReader = { open: () => Promise.reject(new Error('It was taken for a PDF')) };
  return { read, facts: inspect({ files, pdfReader }, 'data/file') };
}
const factsOf = (bytes: Uint8Array) => inspecting(bytes).facts;

/** Moves the directory's place and each entry's size into ZIP64 records. */
function asZip64(plain: Uint8Array, extraBytes = 0n): Uint8Array {
  const zip = Buffer.from(plain);
  const [count, start] = [zip.readUInt16LE(zip.length - 12), zip.readUInt32LE(zip.length - 6)];
  const parts: Uint8Array[] = [zip.subarray(0, start)];
  for (let at = start; at < zip.length - 22;) {
    const entry = zip.subarray(at, (at += 46 + zip.readUInt16LE(at + 28)));
    const field = Buffer.from('010008000000000000000000', 'hex');
    field.writeBigUInt64LE(BigInt(entry.readUInt32LE(24)) + extraBytes, 4);
    entry.fill(0xff, 24, 28).writeUInt16LE(field.length, 30);
    parts.push(entry, field);
  }
  const [end, locator] = [Buffer.alloc(56), Buffer.alloc(20)];
  end.write('PK\x06\x06');
  end.writeUInt32LE(count, 32);
  end.writeUInt32LE(start, 48);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(bytesOf(...parts).length, 8);
  return bytesOf(...parts, end, locator, zip.subarray(-22).fill(0xff, 8, 20));
}

test.each(TYPES)('a %s file is typed by its content types, however it is packed', async (type) => {
  const plain = zipOf(officeParts(type));
  const inUtf16 = Buffer.from(`\ufeff${officeParts(type)[LISTING]}`, 'utf16le');
  for (const bytes of [
    plain,
    asZip64(plain),
    bytesOf(plain, '<html>What a web server appended</html>'),
    zipOf(officeParts(type), 0),
    zipOf(officeParts(type, 'elsewhere/Main.xml')),
    zipOf({ ...officeParts(type), [LISTING]: inUtf16 }),
    zipOf({ 'attached.pdf': '%PDF-1.4 1 0 obj', ...officeParts(type) }, 0),
  ]) {
    expect(await factsOf(bytes)).toEqual({ type, pageCount: null, warning: null });
  }
});

test('a large package is typed from less than a megabyte of it', async () => {
  const film = randomBytes(30_000_000);
  const { read, facts } = inspecting(zipOf({ ...officeParts('pptx'), 'ppt/media/1.mp4': film }, 0));
  expect(await facts).toMatchObject({ type: 'pptx', warning: null });
  expect(read.bytes).toBeLessThan(1_000_000);
});

test.each(TYPES)('a %s file that is cut short keeps its type, with a warning', async (type) => {
  const embedded = zipOf(officeParts(type === 'xlsx' ? 'docx' : 'xlsx'));
  const whole = zipOf({ ...officeParts(type), embedded, last: 'x'.repeat(2000) }, 0);
  for (const lostBytes of [1, 30, 1500]) {
    expect(await factsOf(whole.subarray(0, -lostBytes))).toMatchObject({
      type,
      warning: expect.stringContaining('cut short'),
    });
  }
});

test.each([
  ['its main part', zipOf({ [LISTING]: officeParts('xlsx')[LISTING] })],
  ['its content types', zipOf({ [MAIN_PARTS.xlsx]: '<workbook/>' })],
  ['readable content types', zipOf(officeParts('xlsx')).fill(0xff, 49, 70)],
  [
    'an honest size for its content types',
    declaring(zipOf({ ...officeParts('xlsx'), [LISTING]: ' '.repeat(9e6) }), LISTING, 200),
  ],
])('a package without %s is listed as damaged', async (_, bytes) => {
  expect(await factsOf(bytes)).toEqual({
    type: 'xlsx',
    pageCount: null,
    warning: 'It is damaged.',
  });
});

test('a package with a password is listed as locked', async () => {
  expect(await factsOf(lockedOfficeFile())).toMatchObject({ warning: 'It needs a password.' });
});

test('a package is refused when it declares more than 500 MB unpacked', async () => {
  const plain = zipOf(officeParts('docx'));
  expect((await factsOf(declaring(plain, MAIN_PARTS.docx, 499e6))).warning).toBeNull();
  await expect(factsOf(declaring(plain, MAIN_PARTS.docx, 500e6))).rejects.toMatchObject({
    code: 'overLimit',
    reason: 'An Office file can unpack to 500 MB. This one unpacks to 501 MB.',
  });
  await expect(factsOf(asZip64(plain, 1n << 32n))).rejects.toMatchObject({ code: 'overLimit' });
});

const packageOf = (mainType: string) =>
  zipOf({ ...officeParts('docx'), [LISTING]: contentTypes(MAIN_PARTS.docx, mainType) });

test.each([
  ['old Word', compoundFile(['WordDocument', 'ObjectPool'], ['Workbook'])],
  ['old Excel', compoundFile(['Workbook', 'MBD0001'], ['WordDocument', 'EncryptedPackage'])],
  ['old PowerPoint', compoundFile(['Current User', 'Pictures', 'Data', 'PowerPoint Document'])],
  ['email', compoundFile(['__substg1.0_0037001F'])],
  ['old Microsoft', compoundFile(['WordDocument']).subarray(0, 600)],
  ['macros', packageOf('application/vnd.ms-word.document.macroEnabled.main+xml')],
  ['template', packageOf('application/vnd.wordprocessingml.template.main+xml')],
  ['.xlsb', packageOf('application/vnd.ms-excel.sheet.binary.macroEnabled.main')],
  ['OpenDocument', zipOf({ mimetype: 'application/vnd.oasis.opendocument.text' })],
  ['EPUB', zipOf({ mimetype: 'application/epub+zip', 'META-INF/container.xml': '<c/>' })],
  ['ZIP', zipOf({})],
  ['ZIP', zipOf({ 'Lease.pdf': '%PDF-1.4 1 0 obj' }, 0)],
  ['ZIP', zipOf({ 'word/Letter.docx': zipOf(officeParts('docx')) }, 0)],
  ['ZIP', zipOf({ 'Letter.docx': zipOf(officeParts('docx')) }, 0).subarray(0, -60)],
])('a container of another kind is refused with the word "%s"', async (word, bytes) => {
  await expect(factsOf(bytes)).rejects.toMatchObject({
    code: 'unsupportedType',
    reason: expect.stringContaining(word),
  });
});

test('whichever byte is wrong or missing, the answer is a type or a worded error', async () => {
  const raw: unknown[] = [];
  const plain = zipOf(officeParts('docx'));
  for (const whole of [plain, asZip64(plain), lockedOfficeFile()]) {
    for (let at = 0; at < whole.length; at++) {
      for (const bytes of [whole.with(at, whole[at] ^ 0xa5), whole.subarray(0, at)]) {
        await factsOf(bytes).catch((error) => error instanceof AppError || raw.push(error));
      }
    }
  }
  expect(raw).toEqual([]);
});
