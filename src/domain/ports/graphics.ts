import type { SkData, Skia, SkImage, SkSurface } from '@shopify/react-native-skia';

import type { PixelSize } from '../geometry';

export interface Graphics {
  skia: typeof Skia;
  /** Decodes now and once, however often the image is drawn. Null when it is no picture. */
  decode(data: SkData): SkImage | null;
  /**
   * Lends a cleared surface of at least this size. The phone lends the same one to everybody,
   * so `draw` must finish with it, reading back what it needs, before it returns.
   */
  withSurface<Result>(size: PixelSize, draw: (surface: SkSurface) => Result): Result;
}
