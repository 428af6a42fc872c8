import type { Sql } from '@/db/database';
import { selectDocumentsById } from '@/db/documents';
import type { Document } from '@/domain/document';
import type { Engine } from '@/domain/engine';
import { AppError, toAppError } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { Files } from '@/domain/ports/files';
import type { ToolInput } from '@/domain/tools';

interface Checkers {
  engine: Engine;
  files: Files;
}

export interface CheckedPdfs {
  pageCounts: number[];
  /** What the user must agree to before the tool runs. */
  warnings: string[];
}

export async function requireDocuments(sql: Sql, ids: string[]): Promise<Document[]> {
  const documents = await selectDocumentsById(sql, ids);
  if (ids.length > 0 && documents.length === ids.length) return documents;
  throw new AppError(
    'missing',
    'A file that this needs is no longer in your library. It may be in the Recycler.',
  );
}

function requireFewPages(pageCount: number) {
  if (pageCount <= LIMITS.toolInputPages) return;
  throw new AppError('overLimit', `A tool takes up to ${LIMITS.toolInputPages} pages at a time.`);
}

export async function checkSizes({ files }: Pick<Checkers, 'files'>, inputs: ToolInput[]) {
  requireFewPages(inputs.length);
  let totalBytes = 0;
  for (const { name, path } of inputs) {
    const sizeBytes = await files.sizeOf(path);
    if (sizeBytes === null)
      throw new AppError('missing', `The file of “${name}” is no longer on this phone.`);
    totalBytes += sizeBytes;
  }
  if (totalBytes > LIMITS.toolInputBytes) {
    throw new AppError(
      'overLimit',
      `A tool takes up to ${LIMITS.toolInputBytes / MEGABYTE} MB at a time.`,
    );
  }
}

/** Rejects with the name of the first input that is locked or damaged, or with the limit passed. */
export async function checkPdfs(checkers: Checkers, inputs: ToolInput[]): Promise<CheckedPdfs> {
  await checkSizes(checkers, inputs);
  const checked: CheckedPdfs = { pageCounts: [], warnings: [] };
  for (const { name, path } of inputs) {
    const pdf = await checkers.engine.openPdf(path).catch((error: unknown) => {
      const { code, reason } = toAppError(error);
      throw new AppError(code, `“${name}”: ${reason}`, error);
    });
    checked.pageCounts.push(pdf.pages.length);
    if (pdf.isSigned) {
      checked.warnings.push(
        `“${name}” is digitally signed. The new file will not carry a valid signature.`,
      );
    }
    await pdf.close();
  }
  requireFewPages(checked.pageCounts.reduce((sum, count) => sum + count, 0));
  return checked;
}
