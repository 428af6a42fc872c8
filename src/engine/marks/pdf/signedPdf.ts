import { ParseSpeeds, PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

import { AppError } from '@/domain/errors';
import type { SignatureFate } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { readCrossReferences } from '../../pdf/file/crossReferences';
import { createSink } from '../../pdf/file/sink';
import { fresh, key, nameAt, numberAt } from '../../pdf/objects';

type Ports = Pick<EnginePorts, 'files' | 'pdfReader'>;

export interface Revision {
  pdf: PDFDocument;
  save(target: StoredPath, changed: PDFRef[]): Promise<void>;
}

export async function isSigned({ pdfReader }: Ports, path: StoredPath): Promise<boolean> {
  const pdf = await pdfReader.open(path);
  await pdf.close();
  return pdf.isSigned;
}

async function startUpdate(files: Files, bytes: Uint8Array, task: Task): Promise<Revision | null> {
  const { trailers } = await readCrossReferences(fresh, bytes, task);
  if (trailers.some((trailer) => trailer.has(key('Encrypt')))) return null;
  // Not `readPdf`, which rebuilds the page tree: an update must leave all else as it was signed.
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Slow,
    updateMetadata: false,
  });
  const { context } = pdf;
  // pdf-lib skips the pages that do not declare their type.
  if (pdf.getPages().length !== numberAt(pdf.catalog.Pages(), 'Count')) return null;
  for (const trailer of trailers) {
    const size = numberAt(trailer, 'Size') ?? 0;
    context.largestObjectNumber = Math.max(context.largestObjectNumber, size - 1);
  }
  const snapshot = pdf.takeSnapshot();
  const useObjectStreams = nameAt(trailers[0], 'Type') === 'XRef';

  return {
    pdf,
    async save(target, changed) {
      snapshot.markRefsForSave(changed);
      const update = await pdf.saveIncremental(snapshot, { useObjectStreams });
      await files.writeInParts(target, (append) => {
        const sink = createSink(append, task);
        sink.push(bytes);
        sink.push(update);
        return sink.flush();
      });
    },
  };
}

/**
 * A revision that is saved behind the file's own bytes, which a signature covers. Null for a file
 * that is encrypted or needs repair: nothing can be added to those without rewriting them.
 */
export async function openForUpdate(files: Files, path: StoredPath, task: Task) {
  return startUpdate(files, await files.read(path), task).catch((error: unknown) => {
    if (error instanceof AppError) throw error;
    return null;
  });
}

export async function signatureFate(
  ports: Ports,
  path: StoredPath,
  task: Task,
): Promise<SignatureFate> {
  if (!(await isSigned(ports, path))) return 'unsigned';
  return (await openForUpdate(ports.files, path, task)) ? 'kept' : 'lost';
}
