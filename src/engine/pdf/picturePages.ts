import type { PDFObject } from '@cantoo/pdf-lib';

import type { PageSize } from '@/domain/geometry';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Slot } from './file/syntax';
import { type PdfWriter, writePdf } from './file/writePdf';
import { fresh } from './objects';

export interface PicturePage extends PageSize {
  drawing: string;
  resources: { XObject: Record<string, PDFObject> };
}

export const toHundredths = (points: number) => Math.round(points * 100) / 100;

/** Holds one page's picture at a time. The file names its producer, and no time, place or device. */
export function writePicturePages<Source>(
  files: Files,
  sources: Source[],
  target: StoredPath,
  task: Task,
  makePage: (source: Source, writer: PdfWriter) => Promise<PicturePage>,
): Promise<void> {
  return writePdf(files, { target, version: '1.5' }, task, async (writer) => {
    const pageTree = writer.reserve();
    const kids: Slot[] = [];
    // Pages of one size share the stream that draws their picture.
    const drawings = new Map<string, Slot>();

    for (const source of sources) {
      await task.checkpoint();
      const { widthPt, heightPt, drawing, resources } = await makePage(source, writer);
      if (!drawings.has(drawing)) drawings.set(drawing, writer.add(fresh.stream(drawing)));
      const leaf = fresh.obj({
        Type: 'Page',
        Parent: pageTree,
        MediaBox: [0, 0, widthPt, heightPt],
        Resources: resources,
        Contents: drawings.get(drawing),
      });
      kids.push(writer.add(leaf));
      await writer.flush();
      task.report(kids.length, sources.length);
    }

    writer.put(pageTree, fresh.obj({ Type: 'Pages', Kids: kids, Count: kids.length }));
    return { Root: writer.add(fresh.obj({ Type: 'Catalog', Pages: pageTree })) };
  });
}
