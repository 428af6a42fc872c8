import { AppError } from '@/domain/errors';
import { MEGABYTE } from '@/domain/limits';
import type { Files } from '@/domain/ports/files';

// Room for the output, and as much again for its working files or the copy that is shared.
const HEADROOM = 2;

export const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

export async function requireFreeBytes(files: Files, neededBytes: number): Promise<void> {
  const shortBytes = neededBytes - (await files.freeBytes());
  if (shortBytes > 0) {
    const reason = `Free up at least ${megabytes(shortBytes)} on your phone, then try again.`;
    throw new AppError('notEnoughSpace', reason);
  }
}

export const requireSpaceFor = (files: Files, outputBytes: number) =>
  requireFreeBytes(files, outputBytes * HEADROOM);
