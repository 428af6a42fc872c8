import type { PreparedPage } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { Slot } from './file/syntax';
import { writePdf } from './file/writePdf';
import { ccittXObject, jpegXObject } from './imageXObject';
import { fresh } from './objects';

const toHundredths = (points: number) => Math.round(points * 100) / 100;

async function readPicture(files: Files, page: PreparedPage) {
  if (page.encoding === 'png') throw new Error('This page was not prepared for a PDF');
  const bytes = await files.read(page.path);
  if (bytes.length !== page.sizeBytes) {
    throw new AppError('cannotSave', 'A page was not written whole. Try again.');
  }
  return page.encoding === 'jpeg' ? jpegXObject(fresh, bytes) : ccittXObject(fresh, bytes, page);
}

/** Holds one page's picture at a time. The file names its producer, and no time, place or device. */
export function assembleScanPdf(
  { files }: Pick<EnginePorts, 'files'>,
  pages: PreparedPage[],
  target: StoredPath,
  task: Task,
): Promise<void> {
  return writePdf(files, { target, version: '1.5' }, task, async (writer) => {
    const pageTree = writer.reserve();
    const kids: Slot[] = [];
    // Pages of one size share the stream that draws their picture.
    const drawings = new Map<string, Slot>();

    for (const page of pages) {
      await task.checkpoint();
      const picture = writer.add(await readPicture(files, page));
      const [widthPt, heightPt] = [page.widthPt, page.heightPt].map(toHundredths);
      const drawing = `q ${widthPt} 0 0 ${heightPt} 0 0 cm /Scan Do Q`;
      if (!drawings.has(drawing)) {
        drawings.set(drawing, writer.add(fresh.stream(drawing)));
      }
      const leaf = fresh.obj({
        Type: 'Page',
        Parent: pageTree,
        MediaBox: [0, 0, widthPt, heightPt],
        Resources: { XObject: { Scan: picture } },
        Contents: drawings.get(drawing),
      });
      kids.push(writer.add(leaf));
      await writer.flush();
      task.report(kids.length, pages.length);
    }

    writer.put(pageTree, fresh.obj({ Type: 'Pages', Kids: kids, Count: kids.length }));
    return { Root: writer.add(fresh.obj({ Type: 'Catalog', Pages: pageTree })) };
  });
}
