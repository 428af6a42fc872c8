import { expect, test } from 'vitest';

import { decodeImage, makeImage, readScaled } from '@/engine/graphics/pixels';

import { graphics } from '../../support/litPages';

test('fine stripes become an even grey when an image is reduced', () => {
  const grey = new Uint8Array(600 * 80).map((_, at) => (at % 2) * 255);
  const image = makeImage(graphics, { widthPx: 600, heightPx: 80, grey });
  const { rgba } = readScaled(graphics, image, { widthPx: 143, heightPx: 19 });
  image.dispose();
  expect(rgba.some((level, at) => at % 4 === 0 && Math.abs(level - 128) > 2)).toBe(false);
});

test('bytes that are no picture are refused as damaged', () => {
  expect(() => decodeImage(graphics, new Uint8Array(64))).toThrow(
    expect.objectContaining({ reason: 'The picture is damaged.' }),
  );
});
