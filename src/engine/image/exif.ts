import { hasTag, viewOf } from './bytes';

const TIFF_OFFSET = 6;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

export const UPRIGHT = 1;

/** Whether this body of a JPEG segment holds EXIF data. */
export const isExif = (body: Uint8Array) => hasTag(body, 0, 'Exif\0');

/** Which of EXIF's eight turns and mirrorings a picture asks for. Null when that is unreadable. */
export const readOrientation = (exif: Uint8Array) =>
  readTiffOrientation(exif.subarray(TIFF_OFFSET));

/** The same for EXIF data without a JPEG's prefix, as a PNG holds it. */
export function readTiffOrientation(tiff: Uint8Array): number | null {
  if (tiff.length < 8) return null;
  const view = viewOf(tiff);
  const isLittleEndian = hasTag(tiff, 0, 'II');
  const first = view.getUint32(4, isLittleEndian) + 2;
  if (first > tiff.length) return null;
  const end = first + view.getUint16(first - 2, isLittleEndian) * ENTRY_BYTES;
  for (let entry = first; entry < end; entry += ENTRY_BYTES) {
    if (entry + ENTRY_BYTES > tiff.length) return null;
    if (view.getUint16(entry, isLittleEndian) !== ORIENTATION_TAG) continue;
    const orientation = view.getUint16(entry + 8, isLittleEndian);
    return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT;
  }
  return UPRIGHT;
}
