import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';

import { openFileReader } from '../fileReader';
import { checkJpegEnd, JPEG } from './jpeg';
import { failAsDamaged } from './pictureFormat';
import { readPictureHeader } from './pictureHeader';
import { checkPngEnd } from './png';

// Sharp on a phone's screen, and a sixth of the pixels of a 12-megapixel photo.
const WORKING_SIDE_PX = 1600;
const WORKING_QUALITY = 0.9;

export async function reducePhoto(
  { files, photoCodec }: Pick<EnginePorts, 'files' | 'photoCodec'>,
  source: StoredPath,
  target: StoredPath,
): Promise<PixelSize> {
  const file = await openFileReader(files, source);
  const { format, widthPx, heightPx } = await readPictureHeader(file);
  // A power cut can leave a stored photo without its end.
  await (format === JPEG ? checkJpegEnd(file) : checkPngEnd(file));

  if (Math.max(widthPx, heightPx) <= WORKING_SIDE_PX) {
    await files.copy(source, target);
    return { widthPx, heightPx };
  }
  return photoCodec
    .recode(source, target, {
      maxSidePx: WORKING_SIDE_PX,
      format: format === JPEG ? 'jpeg' : 'png',
      quality: WORKING_QUALITY,
    })
    .catch(failAsDamaged);
}
