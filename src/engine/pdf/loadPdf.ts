import { AppError, hasCode, toAppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Files } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import { LockedError } from './file/encryption';
import type { LeavesOut } from './file/objectReader';
import { readDocument } from './file/readDocument';
import { dictAt, itemsAt, key } from './objects';

export type ReadPdf = Awaited<ReturnType<typeof readDocument>>;

/** Keeps an `AppError`, such as that of Cancel. */
export const toDamagedError = ({ name }: ToolInput, error?: unknown) =>
  toAppError(error, 'cannotOpen', `“${name}” is damaged. Get a new copy of it and try again.`);

/** A file that was cut short may keep its list of pages and lose what is on them. */
const hasLostContent = ({ pdf, pages }: ReadPdf) =>
  [
    ...pages.flatMap((page) => [page.get(key('Contents')), ...itemsAt(page, 'Contents')]),
    ...[...new Set(pages.map((page) => dictAt(dictAt(page, 'Resources'), 'XObject')))].flatMap(
      (pictures) => pictures?.values() ?? [],
    ),
  ].some((entry) => entry && !pdf.context.lookup(entry));

/**
 * Reads the objects that are in use, but for those that `leavesOut` picks. They are decrypted if the
 * file opens without a password, and every page is directly under one root. Rejects a locked or
 * damaged file with `cannotOpen`.
 */
export async function readPdf(
  files: Files,
  input: ToolInput,
  task: Task,
  leavesOut?: LeavesOut,
): Promise<ReadPdf> {
  const bytes = await files.read(input.path).catch((error) => {
    throw toAppError(error, 'missing', `“${input.name}” is no longer on this phone.`);
  });
  try {
    return await readDocument(bytes, { repairs: false, leavesOut }, task).catch(async (error) => {
      if (error instanceof AppError || error instanceof LockedError) throw error;
      const repaired = await readDocument(bytes, { repairs: true, leavesOut }, task);
      if (hasLostContent(repaired)) throw error;
      return repaired;
    });
  } catch (error) {
    if (!(error instanceof LockedError)) throw toDamagedError(input, error);
    throw new AppError('cannotOpen', `“${input.name}” needs a password. Use a copy without one.`);
  }
}

/** `readPdf`, which also refuses a file that has more or fewer pages than the viewer shows. */
export async function readPdfAsShown(
  { files, pdfReader }: Pick<EnginePorts, 'files' | 'pdfReader'>,
  input: ToolInput,
  task: Task,
  leavesOut?: LeavesOut,
): Promise<ReadPdf> {
  const read = await readPdf(files, input, task, leavesOut);
  // PDFium goes by the declared count, so it can differ only for a file that needed mending.
  if (read.isCountAsDeclared && !read.isRepaired) return read;
  const shown = await pdfReader.open(input.path).catch((error: unknown) => {
    throw hasCode(error, 'cannotOpen') ? toDamagedError(input) : error;
  });
  await shown.close();
  if (shown.pages.length !== read.pages.length) throw toDamagedError(input);
  return read;
}
