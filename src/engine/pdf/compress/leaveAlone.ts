import { AppError, type ErrorCode } from '@/domain/errors';

const ENDS_THE_JOB: ErrorCode[] = ['cancelled', 'notEnoughSpace', 'cannotSave'];

/** For a `catch`: a part of the file that cannot be read is no failure, and stays as it is. */
export function leaveAlone(error: unknown): null {
  if (error instanceof AppError && ENDS_THE_JOB.includes(error.code)) throw error;
  return null;
}
