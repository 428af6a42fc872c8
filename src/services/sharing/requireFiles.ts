import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import type { Files } from '@/domain/ports/files';

export async function requireFiles(files: Files, documents: Document[]): Promise<void> {
  for (const { name, path } of documents) {
    if ((await files.sizeOf(path)) !== null) continue;
    throw new AppError('missing', `The file of “${name}” is no longer on this phone.`);
  }
}
