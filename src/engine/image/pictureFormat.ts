import { AppError, hasCode, toAppError } from '@/domain/errors';
import type { PixelSize } from '@/domain/geometry';

import type { ByteReader } from './bytes';

/** What a picture says of itself. The size is as stored, before any turn that it asks for. */
export interface PictureHeader extends PixelSize {
  isSurelyOpaque: boolean;
}

export interface PictureFormat {
  /** Judges by the file's first bytes. */
  matches(head: Uint8Array): boolean;
  readHeader(file: ByteReader): Promise<PictureHeader>;
}

const DAMAGED = 'The picture is damaged.';

export const damagedPicture = () => new AppError('cannotOpen', DAMAGED);

export const cutShortPicture = () =>
  new AppError('cannotOpen', 'The picture is cut short, as after an unfinished download or copy.');

export function failAsDamaged(error: unknown): never {
  throw toAppError(error, 'cannotOpen', DAMAGED);
}

/** For `catch`: a picture's own fault costs only that picture. */
export function nullIfUnreadable(error: unknown): null {
  if (hasCode(error, 'cancelled') || hasCode(error, 'notEnoughSpace')) throw error;
  return null;
}
