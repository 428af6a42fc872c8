import { randomUUID } from 'expo-crypto';

import type { Ports } from '@/domain/ports';

import { backButton } from './backButton';
import { camera } from './camera';
import { openDeviceDatabase } from './database';
import { createDeviceFiles } from './files';
import { gallery } from './gallery';
import { createDeviceGraphics } from './graphics';
import { haptics } from './haptics';
import { createWebViewPdfReader } from './pdfReader';
import { createPhotoCodec } from './photoCodec';
import { screenLock } from './screenLock';
import { createShareSheet } from './shareSheet';
import { systemTheme } from './systemTheme';

export function createDevicePorts() {
  const files = createDeviceFiles();
  const { pdfReader, PdfHostView } = createWebViewPdfReader(files);
  const ports: Ports = {
    files,
    openDatabase: openDeviceDatabase,
    graphics: createDeviceGraphics(),
    photoCodec: createPhotoCodec(files),
    pdfReader,
    clock: { now: Date.now },
    newId: randomUUID,
    shareSheet: createShareSheet(files),
    screenLock,
    camera,
    gallery,
    haptics,
    systemTheme,
    backButton,
  };
  return { ports, PdfHostView };
}
