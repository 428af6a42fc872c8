import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import type { PreparedPage } from '@/domain/engine';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import { assembleScanPdf } from '@/engine/pdf/assembleScanPdf';
import { createTask } from '@/utils/task';

import { bytesOf, cameraJpeg, quartersOf, textOf, UPRIGHT_QUARTERS } from '../../support/pictures';
import { openRealEngine } from '../../support/realEngine';

const A4 = { widthPt: 595.28, heightPt: 841.89 };
const TARGET = 'data/scan';

/** 16 × 16 pixels in Group 4 codes, black in the top right quarter. */
function faxPicture(): Uint8Array {
  const bits = `001 10011 000101 ${'11'.repeat(7)} 0001 ${'1'.repeat(7)}`.replaceAll(' ', '');
  const closed = (bits + '000000000001'.repeat(2)).match(/.{1,8}/g) ?? [];
  return bytesOf(closed.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
}

async function setUp() {
  const real = await openRealEngine();
  const pageOf = async (
    bytes: Uint8Array,
    rest: Partial<PreparedPage> = {},
  ): Promise<PreparedPage> => ({
    ...A4,
    widthPx: 16,
    heightPx: 16,
    encoding: 'jpeg',
    path: await real.store(bytes),
    sizeBytes: bytes.length,
    ...rest,
  });
  return { ...real, pageOf };
}

test('each picture fills its own page, in order, with its bytes untouched', async () => {
  const { engine, files, pageOf } = await setUp();
  const receipt = { widthPt: 227, heightPt: 700 };
  const pages = [
    await pageOf(cameraJpeg()),
    await pageOf(faxPicture(), { encoding: 'ccitt', ...receipt }),
  ];
  await engine.assembleScanPdf(pages, TARGET, createTask());

  const pdf = await engine.openPdf(TARGET);
  const show = async (pageIndex: number) => {
    const picture = await pdf.renderPage({ pageIndex, widthPx: 100 });
    return quartersOf(Buffer.from(picture.slice(RENDER_PREFIX.length), 'base64'));
  };
  expect(await show(0)).toEqual(UPRIGHT_QUARTERS);
  expect(await show(1)).toEqual(['white', 'black', 'white', 'white']);
  expect(pdf.pages).toEqual([
    { widthPt: expect.closeTo(595.28), heightPt: expect.closeTo(841.89) },
    receipt,
  ]);
  await pdf.close();

  const written = textOf(await files.read(TARGET));
  expect(written).toContain(textOf(cameraJpeg()));
  expect(written).toContain(textOf(faxPicture()));
});

test('the file names its producer, and no time, path or device', async () => {
  const { engine, files, pageOf } = await setUp();
  await engine.assembleScanPdf(
    [await pageOf(faxPicture(), { encoding: 'ccitt' })],
    TARGET,
    createTask(),
  );

  const { context } = await PDFDocument.load(await files.read(TARGET), { updateMetadata: false });
  const strings = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => String(object).match(/\(.*\)/g) ?? []);
  expect(strings).toEqual(['(Deckle)']);
});

test('500 pages add at most 2% and 20 kB to their pictures, and are written one at a time', async () => {
  const { engine, files, pageOf } = await setUp();
  const pictureBytes = 15_000;
  const page = await pageOf(new Uint8Array(pictureBytes), { encoding: 'ccitt' });
  const pages = Array.from({ length: 500 }, (_, index) => ({ ...page, heightPt: 300.25 + index }));
  let heldBytes = 0;
  let mostHeldBytes = 0;
  const watched: typeof files = {
    ...files,
    async read(path) {
      const bytes = await files.read(path);
      mostHeldBytes = Math.max(mostHeldBytes, (heldBytes += bytes.length));
      return bytes;
    },
    writeInParts: (path, produce) =>
      files.writeInParts(path, (append) =>
        produce((bytes) => {
          heldBytes = Math.max(0, heldBytes - bytes.length);
          return append(bytes);
        }),
      ),
  };
  await assembleScanPdf({ files: watched }, pages, TARGET, createTask());

  expect(await engine.inspect(TARGET)).toEqual({ type: 'pdf', pageCount: 500, warning: null });
  expect(await files.sizeOf(TARGET)).toBeLessThan(500 * pictureBytes * 1.02 + 20_000);
  expect(mostHeldBytes).toBe(pictureBytes);
});

test('cancelling stops before the next page', async () => {
  const { engine, pageOf } = await setUp();
  const pages = Array(9).fill(await pageOf(cameraJpeg()));
  const reported: number[] = [];
  const task = createTask({
    isCancelled: () => reported.length >= 2,
    onProgress: (done) => reported.push(done),
  });

  await expect(engine.assembleScanPdf(pages, TARGET, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(reported).toEqual([1, 2]);
});

test('a prepared page that has lost bytes is refused', async () => {
  const { engine, files, pageOf } = await setUp();
  const page = await pageOf(cameraJpeg());
  await files.write(page.path, cameraJpeg().subarray(0, -40));

  await expect(engine.assembleScanPdf([page], TARGET, createTask())).rejects.toMatchObject({
    code: 'cannotSave',
  });
});
