import { randomUUID } from 'expo-crypto';

import type { Ports } from '@/domain/ports';

import { backButton } from './backButton';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { openDeviceDatabase } from './database';
import { filePicker } from './filePicker';
import { createDeviceFiles } from './files';
import { fonts } from './fonts';
import { gallery } from './gallery';
import { createDeviceGraphics } from './graphics';
import { haptics } from './haptics';
import { createWebViewPdfReader } from './pdfReader';
import { createPhotoCodec } from './photoCodec';
import { createMlKitRecogniser } from './recogniser';
import { createSaveDialog } from './saveDialog';
import { screenLock } from './screenLock';
import { createShareSheet } from './shareSheet';
import { systemTheme } from './systemTheme';
import { textShare } from './textShare';

export function createDevicePorts() {
  const files = createDeviceFiles();
  const { pdfReader, PdfHostView } = createWebViewPdfReader(files);
  const ports: Ports = {
    files,
    openDatabase: openDeviceDatabase,
    fonts,
    graphics: createDeviceGraphics(),
    photoCodec: createPhotoCodec(files),
    pdfReader,
    recogniser: createMlKitRecogniser(files),
    clock: { now: Date.now },
    newId: randomUUID,
    shareSheet: createShareSheet(files),
    saveDialog: createSaveDialog(files),
    screenLock,
    camera,
    gallery,
    filePicker,
    clipboard,
    textShare,
    haptics,
    systemTheme,
    backButton,
  };
  return { ports, PdfHostView };
}
