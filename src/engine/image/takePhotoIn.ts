import { AppError } from '@/domain/errors';
import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';

import { openFileReader } from '../fileReader';
import { looksTheSameBare, writeBareJpeg } from './bareJpeg';
import { JPEG, MARKER, readJpegSegments } from './jpeg';
import { readPictureHeader } from './pictureHeader';
import { checkPngData, PNG } from './png';

// Holds an A4 page at 300 dpi with desk around it, and fits in every phone's GPU texture.
const SOURCE_SIDE_PX = 4096;
// The page is encoded once more on export, so this copy must add no visible loss.
const SOURCE_QUALITY = 0.92;

export async function takePhotoIn(
  { files, photoCodec }: Pick<EnginePorts, 'files' | 'photoCodec'>,
  input: StoredPath,
  target: StoredPath,
  maxSidePx = SOURCE_SIDE_PX,
): Promise<PixelSize> {
  const file = await openFileReader(files, input);
  const { format, widthPx, heightPx, isSurelyOpaque } = await readPictureHeader(file);

  if (format === PNG) await checkPngData(file);
  if (format === JPEG) {
    const segments = await readJpegSegments(file, MARKER.EOI);
    // The usual camera shot: nothing is decoded, and nothing is lost.
    if (Math.max(widthPx, heightPx) <= maxSidePx && (await looksTheSameBare(file, segments))) {
      await writeBareJpeg(files, file, segments, target);
      return { widthPx, heightPx };
    }
  }

  try {
    return await photoCodec.recode(input, target, {
      maxSidePx,
      // In a JPEG, what was transparent would be black.
      format: isSurelyOpaque ? 'jpeg' : 'png',
      quality: SOURCE_QUALITY,
    });
  } catch (error) {
    if (error instanceof AppError && error.code !== 'cannotOpen') throw error;
    const reason = 'The picture is damaged, or stored in a way that this phone cannot read.';
    throw new AppError('cannotOpen', reason, error);
  }
}
