import type { PDFDict, PDFRawStream } from '@cantoo/pdf-lib';

import type { PageSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { leaveAlone } from './leaveAlone';
import {
  type CompressPorts,
  type Setting,
  shrinkPicture,
  SMALLEST_PICTURE_BYTES,
} from './shrinkPicture';
import { isMatted, placeSoftMasks, softMaskOf } from './softMasks';
import { surveyPages } from './surveyPages';

// At any level, as the ripples of a coarser JPEG would let hidden parts of the picture show.
const MASK_QUALITY = 90;

const isWorthALook = (picture: PDFRawStream) =>
  [picture, softMaskOf(picture)].some(
    (part) => part && part.contents.length >= SMALLEST_PICTURE_BYTES,
  );

/** Works through the pictures in page order, with one decoded at a time. */
export async function shrinkPictures(
  ports: CompressPorts,
  pages: PDFDict[],
  pictures: PDFRawStream[],
  setting: Setting,
  task: Task,
) {
  const { placings, dropUndrawn } = await surveyPages(
    pages,
    new Set(pictures.filter(isWorthALook)),
    task,
  );
  dropUndrawn();
  const masks = placeSoftMasks(pictures, placings, setting.dpi);

  const shrink = (stream: PDFRawStream, size: PageSize, change: Partial<Setting>) =>
    shrinkPicture(ports, stream, size, { ...setting, ...change }, task).catch(leaveAlone);

  for (const [picture, placing] of placings) {
    task.report(placing.firstPageIndex, pages.length);
    await task.checkpoint();
    const mask = softMaskOf(picture);
    await shrink(picture, placing, isMatted(mask) ? { dpi: Infinity } : {});
    const maskSize = mask && masks.get(mask);
    if (!maskSize) continue;
    // Several pictures may share it.
    masks.delete(mask);
    await shrink(mask, maskSize, { jpegQuality: MASK_QUALITY });
  }
}
