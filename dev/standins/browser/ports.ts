import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';

import { openDeviceDatabase } from '@/device/database';
import { haptics } from '@/device/haptics';
import { screenLock } from '@/device/screenLock';
import type { Ports } from '@/domain/ports';

import { createCpuGraphics } from '../cpuGraphics';
import { createEscapeKey } from './backButton';
import { createDeskCamera } from './deskCamera';
import { createBrowserFiles } from './files';
import { browserGallery } from './gallery';
import { createWorkerPdfReader } from './pdfReader';
import { createBrowserPhotoCodec } from './photoCodec';
import { createDownloadShareSheet } from './shareSheet';
import { browserTheme } from './systemTheme';
import { createWebcam } from './webcam';

export async function createBrowserPorts(camera: 'desk' | 'webcam'): Promise<Ports> {
  const files = await createBrowserFiles();
  return {
    files,
    openDatabase: openDeviceDatabase,
    graphics: createCpuGraphics(Skia),
    photoCodec: createBrowserPhotoCodec(files),
    pdfReader: createWorkerPdfReader(files),
    clock: { now: () => Date.now() },
    newId: randomUUID,
    shareSheet: createDownloadShareSheet(files),
    screenLock,
    camera: camera === 'webcam' ? createWebcam() : createDeskCamera(),
    gallery: browserGallery,
    haptics,
    systemTheme: browserTheme,
    backButton: createEscapeKey(),
  };
}
