import type { DocumentFile } from '@/db/documents';
import type { DocumentType } from '@/domain/document';
import { AppError, hasCode } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';

export interface ExpectedFile {
  path: StoredPath;
  type: DocumentType;
  /** Left out where it is not known beforehand. */
  pageCount?: number;
}

const faultyOutput = (cause?: unknown) =>
  new AppError(
    'cannotSave',
    'The new file did not come out whole, so it was not kept. Try again.',
    cause,
  );

/** Text that was recognised may begin as a web page or a PDF does, so it is not typed by its content. */
async function reopen(engine: Core['engine'], { path, type }: ExpectedFile) {
  if (type !== 'txt') return engine.inspect(path);
  await engine.readTextPart(path, 0);
  return { type, pageCount: null, warning: null };
}

/** Reopens a file that Deckle has just made. Nothing enters the library on its writer's word. */
export async function checkOutput(
  { engine, files }: Core,
  expected: ExpectedFile,
): Promise<DocumentFile> {
  const { path } = expected;
  const { type, pageCount, warning } = await reopen(engine, expected).catch((error: unknown) => {
    throw hasCode(error, 'readerFailed') ? error : faultyOutput(error);
  });
  const sizeBytes = await files.sizeOf(path);
  const hasItsPages = expected.pageCount === undefined || expected.pageCount === pageCount;
  if (type !== expected.type || warning !== null || !hasItsPages || sizeBytes === null) {
    throw faultyOutput(warning);
  }
  return { path, sizeBytes, pageCount, warning };
}
