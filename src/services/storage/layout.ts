import type { Files, StoredPath } from '@/domain/ports/files';

/** The folders that the storage routine writes to and sweeps. */
export const AREAS = {
  documents: 'data/documents',
  thumbnails: 'data/thumbnails',
  scanPhotos: 'data/scans',
  signatures: 'data/signatures',
  markPictures: 'data/marks',
  texts: 'data/texts',
  // Not in the cache, which the system may empty in the middle of a job.
  scratch: 'data/scratch',
} as const satisfies Record<string, StoredPath>;

export type Area = keyof typeof AREAS;

export const SHARE_COPIES: StoredPath = 'cache/share';
export const SCAN_CACHES: StoredPath = 'cache/scans';

/** For a scan's working copies, previews and prepared pages. */
export const scanCacheOf = (sessionId: string): StoredPath => `${SCAN_CACHES}/${sessionId}`;

/** Where Expo's camera, pickers and manipulator, and the image loader, leave their copies. */
export const MODULE_CACHES: StoredPath[] = [
  'cache/Camera',
  'cache/ImagePicker',
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/image_manager_disk_cache',
];

export async function listPaths(files: Files, folder: StoredPath): Promise<StoredPath[]> {
  return (await files.list(folder)).map((name): StoredPath => `${folder}/${name}`);
}
