import type { ClipOp, SkSurface } from '@shopify/react-native-skia';

import type { PixelSize } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';

const CLIP_INTERSECT: ClipOp.Intersect = 1;

/** Lends one surface again and again, on the GPU where the phone gives one, and grows it to fit. */
export function createSurfaceLender(factory: Graphics['skia']['Surface']): Graphics['withSurface'] {
  let kept: SkSurface | null = null;

  function makeOnGpu(widthPx: number, heightPx: number) {
    try {
      return factory.MakeOffscreen(widthPx, heightPx);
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
    kept = makeOnGpu(widthPx, heightPx) ?? factory.Make(widthPx, heightPx);
    if (!kept) throw new Error(`Skia made no ${widthPx}×${heightPx} surface`);
    return kept;
  }

  return (size, draw) => {
    const surface = surfaceFor(size);
    const canvas = surface.getCanvas();
    const saveCount = canvas.save();
    try {
      canvas.clipRect(
        { x: 0, y: 0, width: size.widthPx, height: size.heightPx },
        CLIP_INTERSECT,
        false,
      );
      canvas.clear(new Float32Array(4));
      return draw(surface);
    } finally {
      canvas.restoreToCount(saveCount);
    }
  };
}
