import type { Timestamp } from './document';
import { type Corners, isValidCrop, type PixelSize, WHOLE_PHOTO } from './geometry';
import type { StoredPath } from './ports/files';

export const SCAN_FILTERS = ['original', 'grayscale', 'bw', 'enhance'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];
export const DEFAULT_FILTER: ScanFilter = 'enhance';

export const SCAN_FORMATS = ['pdf', 'jpeg', 'png'] as const;
export type ScanFormat = (typeof SCAN_FORMATS)[number];

/** Degrees clockwise, applied after the crop. */
export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

export interface ScanOutput {
  format: ScanFormat;
  /** `email` trades resolution for a smaller file. */
  size: 'full' | 'email';
}

export interface ScanSession {
  id: string;
  status: 'capturing' | 'editing' | 'exporting' | 'done' | 'failed';
  applyAllFilter: ScanFilter | null;
  /** What the user typed on the export sheet. */
  name: string | null;
  /** Of the latest pick, those still on their way in, or cut off by a kill. */
  photosNotAdded: number;
  createdAt: Timestamp;
}

/** Where a page's corners came from. Detection only ever replaces `pending` ones. */
export type CropSource = 'pending' | 'detected' | 'unsure' | 'user';

export interface ScanPage {
  id: string;
  sessionId: string;
  order: number;
  sourcePath: StoredPath;
  sourceSize: PixelSize;
  corners: Corners;
  cropSource: CropSource;
  rotation: Rotation;
  filter: ScanFilter;
}

export interface Detection {
  /** The whole photo when the picture is already a flat page, or when unsure. */
  corners: Corners;
  isSure: boolean;
}

export interface Scan {
  session: ScanSession;
  /** In order, without the deleted ones. */
  pages: ScanPage[];
}

export type Crop = Pick<ScanPage, 'corners' | 'cropSource'>;

export const UNSURE_CROP: Crop = { corners: WHOLE_PHOTO, cropSource: 'unsure' };

export const cropOf = ({ corners, isSure }: Detection): Crop =>
  isValidCrop(corners) ? { corners, cropSource: isSure ? 'detected' : 'unsure' } : UNSURE_CROP;

export interface Picture extends PixelSize {
  path: StoredPath;
}
