import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import {
  bytesOf,
  cameraJpeg,
  halfTransparentPng,
  pngStart,
  withSegment,
} from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';

async function inspect(bytes: Uint8Array) {
  const { engine, store } = await openRealEngine();
  return engine.inspect(await store(bytes));
}

async function makePdf(password?: string) {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return pdf.save();
}

test('a PDF gives its page count, also with stray bytes before its header', async () => {
  const facts = { type: 'pdf', pageCount: 2, warning: null };
  expect(await inspect(await makePdf())).toEqual(facts);
  expect(await inspect(bytesOf('\xef\xbb\xbf\r\n', await makePdf()))).toEqual(facts);
});

test('a locked or damaged PDF is typed, with the cause as its warning', async () => {
  expect(await inspect(await makePdf('secret'))).toEqual({
    type: 'pdf',
    pageCount: null,
    warning: expect.stringContaining('password'),
  });
  expect(await inspect(bytesOf('%PDF-1.7 and nothing more'))).toMatchObject({
    type: 'pdf',
    warning: expect.stringContaining('damaged'),
  });
});

test.each([
  ['a JPEG', cameraJpeg(), 'jpeg', null],
  ['a motion photo', bytesOf(cameraJpeg(), 'ftypmp42'), 'jpeg', null],
  [
    'a JPEG that speaks of a PDF',
    withSegment(cameraJpeg(), 0xfe, bytesOf('%PDF-1.4')),
    'jpeg',
    null,
  ],
  ['half a JPEG', cameraJpeg().subarray(0, -40), 'jpeg', expect.stringContaining('cut short')],
  ['a PNG', halfTransparentPng(), 'png', null],
  [
    'half a PNG',
    halfTransparentPng().subarray(0, -40),
    'png',
    expect.stringContaining('cut short'),
  ],
])('%s is typed by its content', async (_, bytes, type, warning) => {
  expect(await inspect(bytes)).toEqual({ type, pageCount: null, warning });
});

test.each([
  ['an empty file', bytesOf(), 'unsupportedType'],
  ['a GIF', bytesOf('GIF89a\x01\0\x01\0'), 'unsupportedType'],
  ['a picture past the limit', pngStart(20_000, 20_000), 'overLimit'],
])('%s is refused', async (_, bytes, code) => {
  await expect(inspect(bytes)).rejects.toMatchObject({ code });
});
