import type { ClipOp, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

const CLIP_INTERSECT: ClipOp.Intersect = 1;

/** Lends one surface again and again, on the GPU where the phone gives one, and grows it to fit. */
export function createGpuGraphics(skia: Graphics['skia']): Graphics {
  let kept: SkSurface | null = null;

  function makeOnCpu(widthPx: number, heightPx: number) {
    const surface = skia.Surface.Make(widthPx, heightPx);
    if (!surface) throw new Error(`Skia made no ${widthPx}×${heightPx} surface`);
    return surface;
  }

  function makeOnGpu(widthPx: number, heightPx: number) {
    try {
      return skia.Surface.MakeOffscreen(widthPx, heightPx);
    } catch {
      // Skia throws where there is no GL context, and gives null where the texture is too large.
      return null;
    }
  }

  function surfaceFor(size: PixelSize) {
    if (kept && kept.width() >= size.widthPx && kept.height() >= size.heightPx) return kept;
    const widthPx = Math.max(size.widthPx, kept?.width() ?? 0);
    const heightPx = Math.max(size.heightPx, kept?.height() ?? 0);
    kept?.dispose();
    // Should the next line throw, the disposed surface must not be lent again.
    kept = null;
    kept = makeOnGpu(widthPx, heightPx) ?? makeOnCpu(widthPx, heightPx);
    return kept;
  }

  function rasterise(lazy: SkImage): SkImage | null {
    try {
      return lazy.makeNonTextureImage();
    } catch {
      // That call asks for a GL context too.
      const surface = makeOnCpu(lazy.width(), lazy.height());
      surface.getCanvas().drawImage(lazy, 0, 0);
      const image = surface.makeImageSnapshot();
      surface.dispose();
      return image;
    }
  }

  return {
    skia,
    decode(data) {
      // Native Skia decodes when it draws, and again at each draw of a photo too big for its cache.
      const lazy = skia.Image.MakeImageFromEncoded(data);
      try {
        return lazy && rasterise(lazy);
      } finally {
        lazy?.dispose();
      }
    },
    withSurface(size, draw) {
      const surface = surfaceFor(size);
      const canvas = surface.getCanvas();
      const saveCount = canvas.save();
      try {
        const area = { x: 0, y: 0, width: size.widthPx, height: size.heightPx };
        canvas.clipRect(area, CLIP_INTERSECT, false);
        canvas.clear(new Float32Array(4));
        return draw(surface);
      } finally {
        canvas.restoreToCount(saveCount);
      }
    },
  };
}
