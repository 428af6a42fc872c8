import { Skia } from '@shopify/react-native-skia';

import { createGpuGraphics } from './gpuGraphics';

export const createDeviceGraphics = () => createGpuGraphics(Skia);
