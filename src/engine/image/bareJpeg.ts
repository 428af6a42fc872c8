import type { Files, StoredPath } from '@/domain/ports/files';

import type { FileReader } from '../fileReader';
import { hasTag } from './bytes';
import { isExif, readOrientation, UPRIGHT } from './exif';
import { isSrgbProfile } from './iccProfile';
import { isMetadata, type JpegSegment, MARKER, readSegmentBody } from './jpeg';
import { isPlainlyCoded } from './jpegTables';
import { cutShortPicture } from './pictureFormat';

export const ICC_PREFIX = 'ICC_PROFILE\0';
export const ICC_DATA_OFFSET = 14;

// SOI, and a JFIF segment with square pixels and no thumbnail.
export const BARE_START = Uint8Array.from(
  '\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x01\0\0\x01\0\x01\0\0',
  (character) => character.charCodeAt(0),
);

async function changesTheLook(file: FileReader, segment: JpegSegment): Promise<boolean> {
  // Adobe's segment says how the colours are coded.
  if (segment.marker === MARKER.APP14) return true;
  const body = await readSegmentBody(file, segment);
  if (isExif(body)) return readOrientation(body) !== UPRIGHT;
  return hasTag(body, 0, ICC_PREFIX) && !isSrgbProfile(body.subarray(ICC_DATA_OFFSET));
}

/** Whether every decoder reads this JPEG, and shows the same picture without its metadata. */
export async function looksTheSameBare(file: FileReader, segments: JpegSegment[]) {
  for (const segment of segments.filter(isMetadata)) {
    if (await changesTheLook(file, segment)) return false;
  }
  return isPlainlyCoded(file, segments);
}

/** Copies the coded picture byte for byte, without its metadata or what follows its end. */
export function writeBareJpeg(
  files: Files,
  file: FileReader,
  segments: JpegSegment[],
  target: StoredPath,
): Promise<void> {
  return files.writeInParts(target, async (append) => {
    await append(BARE_START);
    for (const [index, segment] of segments.entries()) {
      if (isMetadata(segment)) continue;
      const end = segment.marker === MARKER.SOS ? segments[index + 1].start : segment.end;
      for (let offset = segment.start; offset < end;) {
        const part = (await file.readAtLeast(offset, 1)).subarray(0, end - offset);
        if (part.length === 0) throw cutShortPicture();
        await append(part);
        offset += part.length;
      }
    }
  });
}
