import type { Camera } from './camera';
import type { SqlConnection } from './database';
import type { Files } from './files';
import type { Graphics } from './graphics';
import type { PdfReader } from './pdfReader';
import type { Gallery, PhotoCodec } from './photos';
import type { BackButton, Clock, Haptics, ScreenLock, ShareSheet, SystemTheme } from './system';

export interface EnginePorts {
  files: Files;
  graphics: Graphics;
  photoCodec: PhotoCodec;
  pdfReader: PdfReader;
}

export interface ServicePorts {
  files: Files;
  openDatabase(): Promise<SqlConnection>;
  clock: Clock;
  newId(): string;
  shareSheet: ShareSheet;
  screenLock: ScreenLock;
}

export interface ScreenPorts {
  camera: Camera;
  gallery: Gallery;
  haptics: Haptics;
  systemTheme: SystemTheme;
  backButton: BackButton;
}

/** All that an entry hands in. */
export type Ports = EnginePorts & ServicePorts & ScreenPorts;
