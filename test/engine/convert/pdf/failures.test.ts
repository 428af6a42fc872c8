import { rgb, TextRenderingMode } from '@cantoo/pdf-lib';
import { expect, test, vi } from 'vitest';

import { AppError } from '@/domain/errors';
import type { PageKeeper, ReadParagraph } from '@/domain/ocr';
import type { OpenPdf } from '@/domain/openPdf';
import type { EnginePorts } from '@/domain/ports';
import { uprightQuad } from '@/domain/ports/recogniser';
import { createTask } from '@/utils/task';

import { cameraJpeg } from '../../../support/pictures';
import { convert, newPdf, PROSE } from './converting';

const fail = () => Promise.reject(new AppError('cannotOpen', 'Page 2 is damaged.'));

const withReader =
  (change: (pdf: OpenPdf) => Partial<OpenPdf>) =>
  ({ pdfReader }: EnginePorts): Partial<EnginePorts> => ({
    pdfReader: { open: (path) => pdfReader.open(path).then((pdf) => ({ ...pdf, ...change(pdf) })) },
  });

async function threePages() {
  const { pdf, addPage, ...first } = await newPdf();
  first.page.drawEllipse({ x: 300, y: 300, xScale: 90, yScale: 40, color: rgb(1, 1, 0) });
  [first, addPage(), addPage()].forEach(({ write }, at) =>
    write(['Rags', 'Pulp', 'Paper'][at], 72, 200),
  );
  return pdf;
}

/** It is tiny, so that it is quick to draw. */
async function scannedPage() {
  const made = await newPdf();
  made.page.drawImage(await made.pdf.embedJpg(cameraJpeg()), {
    x: 60,
    y: 640,
    width: 90,
    height: 60,
  });
  made.page.setMediaBox(60, 640, 90, 60);
  return made;
}

test('a page or a picture that cannot be read is named, and the rest is converted', async () => {
  const { texts, notes, pageCount, media } = await convert(
    await threePages(),
    withReader((pdf) => ({
      readContent: (at) => (at === 1 ? fail() : pdf.readContent(at)),
      drawPart: fail,
    })),
  );
  expect([texts, pageCount, media.length]).toEqual([['Rags', 'Paper'], 3, 1]);
  expect(notes).toEqual([
    'A picture on page 1 could not be read, and is left out.',
    'The layout of page 2 could not be read, so it is kept as a picture.',
  ]);
});

test('a file of which no page can be read fails with the cause', async () => {
  const converting = convert(
    await threePages(),
    withReader(() => ({ readContent: fail, renderPage: fail })),
  );
  await expect(converting).rejects.toMatchObject({ code: 'cannotOpen' });
});

test('progress is told in pages, and Cancel ends the work', async () => {
  const told: number[] = [];
  const task = createTask({
    onProgress: (done) => told.push(done),
    isCancelled: () => told.length > 1,
  });
  await expect(convert(await threePages(), undefined, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(told).toEqual([0, 1]);
});

test("a searchable scan's words become text, and the rest of its picture stays", async () => {
  const { pdf, write } = await scannedPage();
  const text = [PROSE, PROSE, PROSE].join(' ');
  write(text, 108, 104, {
    size: 2.5,
    lineHeight: 3,
    maxWidth: 40,
    renderMode: TextRenderingMode.Invisible,
  });
  const { texts, media, notes } = await convert(pdf);
  expect(texts).toEqual([text]);
  expect(media).toHaveLength(1);
  expect(notes).toEqual(['The text of page 1 was read from a scan. Check it for mistakes.']);
});

test('a short scan with a long typed footer becomes text, and is recognised only once', async () => {
  const { pdf, write } = await scannedPage();
  write('Downloaded from the register of mills and waterworks', 62, 158, { size: 2 });
  const words = ['Certificate', 'concerning', 'watermills'].map((text, at) => ({
    text,
    quad: uprightQuad(20 + 90 * at, 40, 104 + 90 * at, 56),
  }));
  const recognise = vi.fn(async () => [{ quad: uprightQuad(20, 40, 284, 56), words }]);
  const kept = new Map<number, ReadParagraph[]>();
  const keeper: PageKeeper = {
    recall: async (page) => kept.get(page) ?? null,
    keep: async (page, paragraphs) => void kept.set(page, paragraphs),
  };
  const run = () =>
    convert(pdf, () => ({ recogniser: { recognise } }), createTask(), { script: 'latin', keeper });

  const { texts } = await run();
  expect(texts).toContain('Certificate concerning watermills');
  recognise.mockClear();
  expect((await run()).texts).toEqual(texts);
  expect(recognise).not.toHaveBeenCalled();
});

test('a scan stays a picture when the recogniser fails', async () => {
  const recognise = () => Promise.reject(new AppError('recognitionFailed', 'Try again.'));
  const { media, notes } = await convert((await scannedPage()).pdf, () => ({
    recogniser: { recognise },
  }));
  expect(media).toHaveLength(1);
  expect(notes).toEqual(['No text could be read from the scan on page 1, so it stays a picture.']);
});
