import type { SkImage } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { ScanFilter } from '@/domain/scan';
import { readCanvas, type Pixels } from '@/engine/graphics/pixels';
import { FILTER_LINEAR } from '@/engine/graphics/skiaEnums';

import { compose, invert, scaling } from './homography';
import type { PageLayout } from './layout';

export function drawPage(
  graphics: Graphics,
  photo: SkImage,
  layout: PageLayout,
  size: PixelSize,
  filter: ScanFilter,
): Pixels {
  const pixels = graphics.withSurface(size, (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    canvas.concat(compose(scaling(size.widthPx, size.heightPx), invert(layout.toPhoto)));
    canvas.drawImageOptions(photo, 0, 0, FILTER_LINEAR, 0);
    return readCanvas(canvas, size);
  });
  if (filter === 'bw' || filter === 'grayscale') {
    const { rgba } = pixels;
    for (let at = 0; at < rgba.length; at += 4) {
      const grey = rgba[at + 1];
      rgba[at] = rgba[at + 1] = rgba[at + 2] = filter === 'bw' ? (grey < 110 ? 0 : 255) : grey;
    }
  }
  return pixels;
}
