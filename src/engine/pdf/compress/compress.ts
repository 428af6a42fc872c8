import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';

import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import {
  COMPRESS_LEVELS,
  type CompressLevel,
  type ToolInput,
  type ToolsEngine,
} from '@/domain/tools';

import { readPdf } from '../loadPdf';
import { savePdf } from '../savePdf';
import { leaveAlone } from './leaveAlone';
import { mergeDuplicates } from './mergeDuplicates';
import { packStream } from './packStream';
import { isPicture, isStream } from './resources';
import { type CompressPorts, shrinkPicture, SMALLEST_PICTURE_BYTES } from './shrinkPicture';
import { MASK_QUALITY, placeSoftMasks, softMaskOf } from './softMasks';
import { surveyPages } from './surveyPages';

/** A second copy that saves less than either is not worth its place in the library. */
const SMALLEST_GAIN = { share: 0.02, bytes: 1000 };

const streamsIn = (context: PDFContext) =>
  [...new Set(context.enumerateIndirectObjects().map(([, object]) => object))].filter(isStream);

const isWorthALook = (picture: PDFRawStream) =>
  [picture, softMaskOf(picture)].some(
    (part) => part && part.contents.length >= SMALLEST_PICTURE_BYTES,
  );

export async function compress(
  ports: CompressPorts,
  input: ToolInput,
  level: CompressLevel,
  target: StoredPath,
  task: Task,
): ReturnType<ToolsEngine['compress']> {
  const { files } = ports;
  const setting = COMPRESS_LEVELS[level];
  const { pdf, pages } = await readPdf(files, input, task);
  await mergeDuplicates(pdf.context, pages, task);
  const streams = streamsIn(pdf.context);
  const pictures = streams.filter(isPicture);
  const { placings, dropUndrawn } = await surveyPages(
    pages,
    new Set(pictures.filter(isWorthALook)),
    task,
  );
  dropUndrawn();

  const masks = placeSoftMasks(pictures, placings, setting.dpi);
  for (const [picture, placing] of placings) {
    task.report(placing.firstPageIndex, pages.length);
    await task.checkpoint();
    await shrinkPicture(ports, picture, placing, setting, task).catch(leaveAlone);
    const mask = softMaskOf(picture);
    const maskSize = mask && masks.get(mask);
    if (!maskSize) continue;
    masks.delete(mask);
    await shrinkPicture(
      ports,
      mask,
      maskSize,
      { ...setting, jpegQuality: MASK_QUALITY },
      task,
    ).catch(leaveAlone);
  }
  for (const stream of streams) await packStream(stream, task).catch(leaveAlone);
  await savePdf(files, pdf, target, task);
  task.report(pages.length, pages.length);

  const beforeBytes = (await files.sizeOf(input.path)) ?? 0;
  const gainBytes = beforeBytes - ((await files.sizeOf(target)) ?? Infinity);
  const isSmaller = gainBytes >= Math.max(SMALLEST_GAIN.bytes, SMALLEST_GAIN.share * beforeBytes);
  return { isSmaller, notes: [] };
}
