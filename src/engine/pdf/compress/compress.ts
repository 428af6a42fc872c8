import type { PDFContext } from '@cantoo/pdf-lib';

import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import {
  COMPRESS_LEVELS,
  type CompressLevel,
  type ToolInput,
  type ToolsEngine,
} from '@/domain/tools';

import { removeSignatures } from '../digitalSignatures';
import { readFieldTree } from '../fieldTree';
import { readPdfAsShown } from '../loadPdf';
import { NOTES } from '../pages/notes';
import { savePdf } from '../savePdf';
import { leaveAlone } from './leaveAlone';
import { mergeDuplicates } from './mergeDuplicates';
import { packStream } from './packStream';
import { isPicture, isStream } from './resources';
import type { CompressPorts } from './shrinkPicture';
import { shrinkPictures } from './shrinkPictures';

/** A second copy that saves less than either is not worth its place in the library. */
const SMALLEST_GAIN = { share: 0.02, bytes: 1000 };

const streamsIn = (context: PDFContext) =>
  [...new Set(context.enumerateIndirectObjects().map(([, object]) => object))].filter(isStream);

export async function compress(
  ports: CompressPorts,
  input: ToolInput,
  level: CompressLevel,
  target: StoredPath,
  task: Task,
): ReturnType<ToolsEngine['compress']> {
  const { files } = ports;
  const { pdf, pages, wasEncrypted } = await readPdfAsShown(ports, input, task);
  const wasSigned = removeSignatures(pdf.catalog, await readFieldTree(pdf.catalog, pages, task));
  await mergeDuplicates(pdf.context, pages, task);
  const streams = streamsIn(pdf.context);
  await shrinkPictures(ports, pages, streams.filter(isPicture), COMPRESS_LEVELS[level], task);
  for (const stream of streams) {
    await packStream(stream, task).catch(leaveAlone);
    await task.checkpoint();
  }
  await savePdf(files, pdf, target, task);
  task.report(pages.length, pages.length);

  const beforeBytes = (await files.sizeOf(input.path)) ?? 0;
  const gainBytes = beforeBytes - ((await files.sizeOf(target)) ?? Infinity);
  const isSmaller = gainBytes >= Math.max(SMALLEST_GAIN.bytes, SMALLEST_GAIN.share * beforeBytes);
  const notes = [wasSigned && NOTES.signature, wasEncrypted && NOTES.restrictions];
  return { isSmaller, notes: notes.filter((note) => note !== false) };
}
