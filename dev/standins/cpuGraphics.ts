import type { Graphics } from '@/domain/ports/graphics';

/** CPU surfaces only: in a browser each offscreen one keeps a WebGL context, of which it has 16. */
export function createCpuGraphics(skia: Graphics['skia']): Graphics {
  return {
    skia,
    decode: (data) => skia.Image.MakeImageFromEncoded(data),
    withSurface({ widthPx, heightPx }, draw) {
      const surface = skia.Surface.Make(widthPx, heightPx);
      if (!surface) throw new Error(`Skia made no ${widthPx}×${heightPx} surface`);
      try {
        return draw(surface);
      } finally {
        surface.dispose();
      }
    },
  };
}
