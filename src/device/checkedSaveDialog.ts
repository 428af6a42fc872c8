import { AppError, toSaveError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { SaveDialog } from '@/domain/ports/system';

/** Android's save dialog, and the file that the user chose in it. */
export interface SystemSaving {
  /** Null when the user backs out. A write that fails may reject, or may resolve with `error`. */
  save(
    sourceUri: string,
    fileName: string,
    mimeType: string,
  ): Promise<{ uri: string; error?: string | null } | null>;
  sizeOf(uri: string): number;
  empty(uri: string): void;
  write(uri: string, bytes: Uint8Array, options: { append: boolean }): void;
}

// Most copies fit in one part, as not every provider can append.
export const PART_BYTES = 16 * 2 ** 20;

function notSaved(cause: unknown): AppError {
  const isFull = toSaveError(cause).code === 'notEnoughSpace';
  const reason = `${isFull ? 'That place is full.' : 'The copy could not be written there.'} Your marks are safe. If an unfinished file was left there, delete it, and try another place.`;
  return new AppError(isFull ? 'notEnoughSpace' : 'cannotSave', reason, cause);
}

export function createCheckedSaveDialog(files: Files, system: SystemSaving): SaveDialog {
  async function writeAgain(path: StoredPath, sizeBytes: number, uri: string) {
    system.empty(uri);
    for (let offset = 0; offset < sizeBytes; offset += PART_BYTES) {
      system.write(uri, await files.readRange(path, offset, PART_BYTES), { append: offset > 0 });
    }
  }

  async function saveCopy(path: StoredPath, fileName: string, mimeType: string) {
    const sizeBytes = (await files.sizeOf(path)) ?? 0;
    const saved = await system.save(files.uriOf(path), fileName, mimeType);
    if (!saved) return false;
    if (saved.error) throw new Error(saved.error);
    // The library opens the file with "w", which since Android 10 may keep a longer one's end.
    if (system.sizeOf(saved.uri) > sizeBytes) await writeAgain(path, sizeBytes, saved.uri);
    return true;
  }

  return {
    saveCopy: (...request) =>
      saveCopy(...request).catch((error) => Promise.reject(notSaved(error))),
  };
}
