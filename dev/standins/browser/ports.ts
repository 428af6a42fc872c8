import { Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';

import { clipboard } from '@/device/clipboard';
import { openDeviceDatabase } from '@/device/database';
import { filePicker } from '@/device/filePicker';
import { haptics } from '@/device/haptics';
import { screenLock } from '@/device/screenLock';
import type { Ports } from '@/domain/ports';

import { createCpuGraphics } from '../cpuGraphics';
import { createEscapeKey } from './backButton';
import { createDeskCamera } from './deskCamera';
import { createBrowserFiles } from './files';
import { servedFonts } from './fonts';
import { browserGallery } from './gallery';
import { createWorkerPdfReader } from './pdfReader';
import { createBrowserPhotoCodec } from './photoCodec';
import { createServedRecogniser } from './recogniser';
import { createDownloadSaveDialog } from './saveDialog';
import { createDownloadShareSheet, downloadTextShare } from './shareSheet';
import { browserTheme } from './systemTheme';
import { createWebcam } from './webcam';

export async function createBrowserPorts(camera: 'desk' | 'webcam'): Promise<Ports> {
  const files = await createBrowserFiles();
  return {
    files,
    openDatabase: openDeviceDatabase,
    fonts: servedFonts,
    graphics: createCpuGraphics(Skia),
    photoCodec: createBrowserPhotoCodec(files),
    pdfReader: createWorkerPdfReader(files),
    recogniser: createServedRecogniser(files),
    clock: { now: () => Date.now() },
    newId: randomUUID,
    shareSheet: createDownloadShareSheet(files),
    saveDialog: createDownloadSaveDialog(files),
    screenLock,
    camera: camera === 'webcam' ? createWebcam() : createDeskCamera(),
    gallery: browserGallery,
    filePicker,
    clipboard,
    textShare: downloadTextShare,
    haptics,
    systemTheme: browserTheme,
    backButton: createEscapeKey(),
  };
}
