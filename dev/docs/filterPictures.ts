// Draws the picture of docs/filters.md: `npx tsx dev/docs/filterPictures.ts`.
import { writeFileSync } from 'node:fs';

import type { ScanFilter } from '@/domain/scan';
import { encodePixels } from '@/engine/graphics/encode';
import { decodeImage, readScaled } from '@/engine/graphics/pixels';

import { openPage } from '../bench/filters/pages';
import { corpusPath, isOwnSamples } from '../corpus';
import { loadNodeGraphics } from '../standins/node/graphics';

const SAMPLES = ['lease', 'payslip', 'notes'];
const FILTERS: ScanFilter[] = ['original', 'enhance', 'grayscale', 'bw'];
const SLOT = { widthPx: 380, heightPx: 500, gapPx: 12 };
const BACKDROP = 208;

async function main() {
  if (!isOwnSamples) throw new Error('Unset DECKLE_CORPUS: the docs show only our own samples.');
  const graphics = await loadNodeGraphics();
  const widthPx = (FILTERS.length + 1) * SLOT.widthPx;
  const heightPx = SAMPLES.length * SLOT.heightPx + SLOT.gapPx;
  const rgba = new Uint8Array(widthPx * heightPx * 4).fill(BACKDROP);

  function paste(picture: Uint8Array, column: number, row: number) {
    const image = decodeImage(graphics, picture);
    const tallPx = SLOT.heightPx - SLOT.gapPx;
    const widePx = Math.round((image.width() * tallPx) / image.height());
    const small = readScaled(graphics, image, { widthPx: widePx, heightPx: tallPx });
    image.dispose();
    const left = column * SLOT.widthPx + ((SLOT.widthPx - widePx) >> 1);
    for (let y = 0; y < tallPx; y++) {
      const line = small.rgba.subarray(y * widePx * 4, (y + 1) * widePx * 4);
      rgba.set(line, ((row * SLOT.heightPx + SLOT.gapPx + y) * widthPx + left) * 4);
    }
  }

  for (const [row, name] of SAMPLES.entries()) {
    const { photo, render } = await openPage(corpusPath('photos', `${name}.jpg`));
    paste(photo, 0, row);
    for (const [index, filter] of FILTERS.entries())
      paste((await render(filter, 'jpeg')).bytes, index + 1, row);
  }
  writeFileSync(
    'docs/images/filters.jpg',
    encodePixels(graphics, { widthPx, heightPx, rgba }, 'jpeg', 82),
  );
}

void main();
