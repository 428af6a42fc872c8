import { expect, test } from 'vitest';

import { identifyFile } from '@/services/imports/identifyFile';

import { lockedOfficeFile, officeParts, zipOf } from '../../support/officeFiles';
import { bytesOf, cameraJpeg } from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';

async function identify(name: string, content: string | Uint8Array) {
  const { engine, store } = await openRealEngine();
  return identifyFile(engine, await store(bytesOf(content)), name);
}

test.each([
  ['Notes.txt', 'a'],
  ['README', 'Dear landlord,\r\n'],
  ['server.log', '\x1b[32mready\x1b[0m\n'],
  ['Notes.pdf', 'Not a PDF at all'],
  ['Table.txt', 'name,rent\nAda,900\n'],
  ['Formats.txt', 'A PDF starts with %PDF-1.7, and a page with <html>.'],
  ['Cars.txt', 'BMW, MZ and ID3 for sale'],
  ['Pasted.txt', `${'A line of text\n'.repeat(5)}with a stray \0 in it`],
  ['Chat.txt', '<ada> hello'],
  ['Notepad.txt', Buffer.from('\ufeffПривет', 'utf16le')],
  ['Old.txt', 'caf\xe9\r\n\x1a'],
])('%s is text', async (name, content) => {
  expect(await identify(name, content)).toEqual({ type: 'txt', pageCount: null, warning: null });
});

test.each([
  ['Rent.CSV', 'name,rent\n', 'CSV'],
  ['Part.html', '<p>Hello</p>', 'HTML'],
  ['Data.json', '{}', 'JSON'],
  ['Statement.xls', 'Date\tAmount\n', '.xls'],
  ['Page.pdf', '\xef\xbb\xbf\n<!DOCTYPE html>\n<html>', 'HTML'],
  ['Saved.txt', '<!-- saved from a browser -->\n<HTML>', 'HTML'],
  ['Wide.txt', Buffer.from('\ufeff<?xml version="1.0"?>', 'utf16le'), 'XML'],
  ['Logo', '<?xml version="1.0"?>\n<svg width="1">', 'SVG'],
  ['Letter.doc', '{\\rtf1\\ansi Hello}', 'RTF'],
  ['Photo.jpg', '\0\0\0\x18ftypheic\0\0\0\0', 'HEIC'],
  ['Photo.png', 'RIFF\x10\0\0\0WEBPVP8 ', 'WebP'],
  ['Fax.pdf', 'II*\0\x08\0\0\0', 'TIFF'],
  ['Clip', '\0\0\0\x18ftypmp42', 'video'],
  ['Papers.txt', `${'Lease.pdf'.padEnd(257, '\0')}ustar\0 %PDF-1.4 1 0 obj`, 'archive'],
  ['Unmarked.txt', Buffer.from('Dear landlord', 'utf16le'), 'byte-order mark'],
  ['Wider.txt', '\xff\xfe\0\0a\0\0\0', 'UTF-32'],
  ['Noise.txt', '\x8f\x01\xe3\x02\x11\xc0', 'It is not a PDF'],
  ['Zeros.txt', '\0'.repeat(100), 'It is not a PDF'],
])('%s is refused for what it is', async (name, content, word) => {
  await expect(identify(name, content)).rejects.toMatchObject({
    message: 'Unsupported file type',
    reason: expect.stringContaining(word),
  });
});

test('a name never outweighs the content', async () => {
  expect((await identify('Photo.csv', cameraJpeg())).type).toBe('jpeg');
  const cutShort = zipOf(officeParts('docx')).subarray(0, -5);
  expect((await identify('Letter.xlsx', cutShort)).type).toBe('docx');
});

test('an Office file that hides its kind takes it from its name', async () => {
  expect(await identify('Budget.XLSX', lockedOfficeFile())).toEqual({
    type: 'xlsx',
    pageCount: null,
    warning: 'It needs a password.',
  });
  const stub = zipOf(officeParts('pptx')).subarray(0, 80);
  expect((await identify('Talk.pptx', stub)).type).toBe('pptx');
});
