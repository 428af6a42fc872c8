import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

export const scanGoneError = () => new AppError('missing', 'This scan is no longer on your phone.');

export const pageGoneError = () => new AppError('missing', 'This page is no longer in the scan.');

export const photoGoneError = () =>
  new AppError('missing', 'The photo of this page is gone. Retake or delete the page.');

export const scanFullError = () =>
  new AppError(
    'overLimit',
    `A scan can have up to ${LIMITS.scanPages} pages. Export this one, then start another.`,
  );

export const badCropError = () =>
  new AppError('cannotSave', 'The corners cross or lie too close together. Move them apart.');
