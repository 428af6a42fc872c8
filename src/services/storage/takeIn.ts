import { AppError, toSaveError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Files, IncomingFile, StoredPath } from '@/domain/ports/files';

import { megabytes, requireFreeBytes } from './space';

function requireWithinLimit(sizeBytes: number) {
  if (sizeBytes <= LIMITS.importBytes) return;
  const reason = `A file can be up to ${megabytes(LIMITS.importBytes)}. This one is ${megabytes(sizeBytes)}.`;
  throw new AppError('overLimit', reason);
}

/** With room on the disk, it is nearly always the other app's file that fails a copy. */
function blameSource(error: unknown): never {
  const failure = toSaveError(error);
  if (failure.code !== 'cannotSave') throw failure;
  const reason = 'It could not be read. Check that it is on this phone, and try again.';
  throw new AppError('cannotOpen', reason, error);
}

/** Copies an outside file in and returns its size. One that is too large is refused unread. */
export async function takeIn(files: Files, { uri }: IncomingFile, to: StoredPath): Promise<number> {
  const declaredBytes = (await files.sizeOfIncoming(uri).catch(blameSource)) ?? 0;
  requireWithinLimit(declaredBytes);
  await requireFreeBytes(files, declaredBytes);

  await files.takeIn(uri, to).catch(blameSource);
  const sizeBytes = (await files.sizeOf(to)) ?? 0;
  requireWithinLimit(sizeBytes);
  return sizeBytes;
}
