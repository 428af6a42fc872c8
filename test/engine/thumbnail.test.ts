import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, expect, it } from 'vitest';

import type { DocumentType } from '@/domain/document';
import { FORMAT_JPEG, FORMAT_PNG } from '@/engine/graphics/skiaEnums';
import { makeThumbnail } from '@/engine/thumbnail';

import { createNodeEnginePorts } from '../../dev/standins/node/ports';
import { numberedPdf, readJpeg } from '../support/readerPdfs';

const root = await mkdtemp(join(tmpdir(), 'deckle-thumbnail-'));
const ports = await createNodeEnginePorts(root);
const { files, graphics } = ports;

afterEach(() => files.remove('data/thumbnails'));
afterAll(() => rm(root, { recursive: true }));

const writtenNames = () => files.list('data/thumbnails');

async function thumbnailOf(bytes: Uint8Array, type: DocumentType) {
  await files.write('data/document', bytes);
  expect(await makeThumbnail(ports, 'data/document', type, 'data/thumbnails/new')).toBe(true);
  expect(await writtenNames()).toEqual(['new']);
  return readJpeg(await files.read('data/thumbnails/new'));
}

/** Blue on the left, and transparent on the right. */
const halfBluePicture = (format: typeof FORMAT_JPEG | typeof FORMAT_PNG) =>
  graphics.withSurface({ widthPx: 1000, heightPx: 500 }, (surface) => {
    const paint = graphics.skia.Paint();
    paint.setColor(Float32Array.of(0, 0, 1, 1));
    surface.getCanvas().drawRect(graphics.skia.XYWHRect(0, 0, 500, 500), paint);
    return surface.makeImageSnapshot().encodeToBytes(format, 90);
  });

it('draws the first page of a PDF, 400 pixels on its longer side', async () => {
  const thumbnail = await thumbnailOf(await (await numberedPdf(2)).save(), 'pdf');

  expect(thumbnail).toMatchObject({ width: 300, height: 400 });
  expect([thumbnail.inkAt(210, 110), thumbnail.inkAt(150, 300)]).toEqual(['red', 'white']);
});

it('reduces a JPEG', async () => {
  const thumbnail = await thumbnailOf(halfBluePicture(FORMAT_JPEG), 'jpeg');

  expect(thumbnail).toMatchObject({ width: 400, height: 200 });
  expect(thumbnail.inkAt(100, 100)).toBe('blue');
});

it('lays a transparent PNG on white', async () => {
  const thumbnail = await thumbnailOf(halfBluePicture(FORMAT_PNG), 'png');

  expect(thumbnail).toMatchObject({ width: 400, height: 200 });
  expect([thumbnail.inkAt(100, 100), thumbnail.inkAt(300, 100)]).toEqual(['blue', 'white']);
});

it.each(['pdf', 'jpeg', 'png'] as const)(
  'refuses a damaged %s and leaves no file',
  async (type) => {
    await expect(thumbnailOf(Uint8Array.of(1, 2, 3), type)).rejects.toMatchObject({
      code: 'cannotOpen',
    });
    expect(await writtenNames()).toEqual([]);
  },
);

it('writes nothing for a type that has no picture', async () => {
  expect(await makeThumbnail(ports, 'data/document', 'txt', 'data/thumbnails/new')).toBe(false);
  expect(await writtenNames()).toEqual([]);
});
