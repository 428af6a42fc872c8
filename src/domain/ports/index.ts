import type { Camera } from './camera';
import type { SqlConnection } from './database';
import type { Files } from './files';
import type { Fonts } from './fonts';
import type { Graphics } from './graphics';
import type { PdfReader } from './pdfReader';
import type { Gallery, PhotoCodec } from './photos';
import type { TextRecogniser } from './recogniser';
import type {
  BackButton,
  Clipboard,
  Clock,
  FilePicker,
  Haptics,
  SaveDialog,
  ScreenLock,
  ShareSheet,
  SystemTheme,
  TextShare,
} from './system';

export interface EnginePorts {
  files: Files;
  fonts: Fonts;
  graphics: Graphics;
  photoCodec: PhotoCodec;
  pdfReader: PdfReader;
  recogniser: TextRecogniser;
}

export interface ServicePorts {
  files: Files;
  openDatabase(): Promise<SqlConnection>;
  clock: Clock;
  newId(): string;
  shareSheet: ShareSheet;
  saveDialog: SaveDialog;
  screenLock: ScreenLock;
}

export interface ScreenPorts {
  camera: Camera;
  gallery: Gallery;
  filePicker: FilePicker;
  clipboard: Clipboard;
  textShare: TextShare;
  haptics: Haptics;
  systemTheme: SystemTheme;
  backButton: BackButton;
}

/** All that an entry hands in. */
export type Ports = EnginePorts & ServicePorts & ScreenPorts;
