const TITLES = {
  unsupportedType: 'Unsupported file type',
  cannotOpen: 'Cannot open this file',
  notEnoughSpace: 'Not enough space',
  overLimit: 'Too large',
  invalidName: 'Choose another name',
  invalidPages: 'Check the pages',
  cannotEdit: 'Cannot make this change',
  cannotMove: 'Cannot move it there',
  missing: 'File not found',
  cannotSave: 'Could not save',
  cannotShare: 'Could not share',
  cameraFailed: 'Could not take the photo',
  readerFailed: 'The PDF reader stopped',
  recognitionFailed: 'Could not read the text',
  interrupted: 'Stopped before it finished',
  cancelled: 'Cancelled',
  libraryUnreadable: 'Cannot open your library',
  libraryTooNew: 'Update Deckle',
  unexpected: 'Something went wrong',
} as const;

export type ErrorCode = keyof typeof TITLES;

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && code in TITLES;

/** A failure in the user's words: `message` is the headline, `reason` the cause and the way on. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly reason: string;

  constructor(code: ErrorCode, reason: string, cause?: unknown) {
    super(TITLES[code], { cause });
    this.name = 'AppError';
    this.code = code;
    this.reason = reason;
  }
}

/** Keeps an `AppError`, and wraps anything else so that no library's raw message is shown. */
export function toAppError(
  error: unknown,
  code: ErrorCode = 'unexpected',
  reason = 'Nothing was lost. Try again.',
): AppError {
  return error instanceof AppError ? error : new AppError(code, reason, error);
}

export const hasCode = (error: unknown, code: ErrorCode): error is AppError =>
  error instanceof AppError && error.code === code;

// As Android, Node, SQLite and browsers word it.
const DISK_FULL = /ENOSPC|no space left|disk is full|QuotaExceeded/i;

/** What to say when a file or a row could not be written. */
export function toSaveError(error: unknown): AppError {
  return DISK_FULL.test(String(error))
    ? toAppError(error, 'notEnoughSpace', 'Free up some space on your phone, then try again.')
    : toAppError(error, 'cannotSave', 'Nothing was changed. Try again.');
}
