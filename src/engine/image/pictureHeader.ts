import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import type { ByteReader } from './bytes';
import { GALLERY_FORMATS } from './galleryFormats';
import { JPEG } from './jpeg';
import {
  damagedPicture,
  failAsDamaged,
  type PictureFormat,
  type PictureHeader,
} from './pictureFormat';
import { PNG } from './png';

const FORMATS = [JPEG, PNG, ...GALLERY_FORMATS];
export const SIGNATURE_BYTES = 18;
const MEGAPIXEL = 1_000_000;

/** Types a picture by its content, and refuses one that is too large before anything decodes it. */
export async function readPictureHeader(
  file: ByteReader,
): Promise<PictureHeader & { format: PictureFormat }> {
  if (file.sizeBytes === 0) throw new AppError('cannotOpen', 'The file is empty.');
  const head = await file.read(0, SIGNATURE_BYTES);
  const format = FORMATS.find(({ matches }) => matches(head));
  if (!format) {
    throw new AppError(
      'unsupportedType',
      'It is not a JPEG, PNG, HEIC, AVIF, WebP, GIF or BMP picture.',
    );
  }

  const header = await format.readHeader(file).catch(failAsDamaged);
  if (header.widthPx < 1 || header.heightPx < 1) throw damagedPicture();
  const pixels = header.widthPx * header.heightPx;
  if (pixels > LIMITS.picturePixels) {
    throw new AppError(
      'overLimit',
      `The picture has ${Math.ceil(pixels / MEGAPIXEL)} megapixels, ` +
        `and the limit is ${LIMITS.picturePixels / MEGAPIXEL}.`,
    );
  }
  return { ...header, format };
}
