import { Skia } from '@shopify/react-native-skia';

import type { Graphics } from '@/domain/ports/graphics';

import { createSurfaceLender } from './surfaceLender';

export const createDeviceGraphics = (): Graphics => ({
  skia: Skia,
  withSurface: createSurfaceLender(Skia.Surface),
});
