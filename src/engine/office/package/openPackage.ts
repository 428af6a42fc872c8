import { AppError, hasCode } from '@/domain/errors';
import { LIMITS, MEGABYTE } from '@/domain/limits';
import type { OfficeType } from '@/domain/office';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { type FileReader, openFileReader } from '../../fileReader';
import { inspectCompoundFile } from '../../inspect/office/compoundFile';
import { inspectPackage } from '../../inspect/office/officePackage';
import { COMPOUND_FILE_SIGNATURE, readOpening, ZIP_SIGNATURE } from '../../inspect/signatures';
import { damagedError } from '../xml/syntax';
import { openArchive } from './archive';
import { PACKAGE_ROOT, relationshipsPartOf } from './partNames';
import { type Parts, partsOf } from './parts';
import { findRelated } from './relationships';

export interface OfficePackage {
  parts: Parts;
  /** The name of the document, the workbook or the presentation. */
  mainPart: string;
}

async function inspectOfficeFile(file: FileReader) {
  const opening = await readOpening(file);
  if (COMPOUND_FILE_SIGNATURE.test(opening)) return inspectCompoundFile(file);
  if (ZIP_SIGNATURE.test(opening)) return inspectPackage(file);
  throw damagedError();
}

/** Goes by what the file declares, before any of it is loaded or unpacked. */
async function requireOpenable(file: FileReader, type: OfficeType) {
  if (file.sizeBytes > LIMITS.toolInputBytes) {
    const reason = `Deckle opens Office files of up to ${LIMITS.toolInputBytes / MEGABYTE} MB.`;
    throw new AppError('cannotOpen', reason);
  }
  const facts = await inspectOfficeFile(file).catch((error: unknown) => {
    const isRefusal = hasCode(error, 'overLimit') || hasCode(error, 'unsupportedType');
    throw isRefusal ? new AppError('cannotOpen', error.reason, error) : error;
  });
  if (facts.warning !== null) throw new AppError('cannotOpen', facts.warning);
  if (facts.type !== type) throw damagedError();
}

/** Rejects a damaged, locked or oversized file with `cannotOpen`. */
export async function openPackage(
  files: Files,
  path: StoredPath,
  type: OfficeType,
  task: Task,
): Promise<OfficePackage> {
  const file = await openFileReader(files, path);
  await requireOpenable(file, type);
  const parts = partsOf(await openArchive(file, task));
  const mainPart = await findRelated(parts, PACKAGE_ROOT, 'officeDocument', task);
  if (mainPart === undefined) throw damagedError();
  // A damaged list costs any other part its pictures and links, but this one nearly everything.
  const list = relationshipsPartOf(mainPart);
  if (parts.has(list)) await parts.readXml(list, task);
  return { parts, mainPart };
}
