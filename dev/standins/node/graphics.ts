import { createRequire } from 'node:module';

import type { Graphics } from '@/domain/ports/graphics';

import { createCpuGraphics } from '../cpuGraphics';

const load = createRequire(import.meta.url);
let loading: Promise<Graphics> | undefined;

async function loadCanvasKit(): Promise<Graphics> {
  // Only the full build encodes JPEG.
  const CanvasKit = await load('canvaskit-wasm/bin/full/canvaskit.js')();
  Object.assign(globalThis, { CanvasKit });
  const { JsiSkApi } = load('@shopify/react-native-skia/lib/commonjs/skia/web');
  return createCpuGraphics(JsiSkApi(CanvasKit));
}

export const loadNodeGraphics = () => (loading ??= loadCanvasKit());
