import { PDFContext, type PDFRef, PDFString } from '@cantoo/pdf-lib';

import type { PreparedPage } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { ccittXObject, jpegXObject } from './imageXObject';
import { startPdf } from './partWriter';

const toHundredths = (points: number) => Math.round(points * 100) / 100;

async function readPicture(files: Files, context: PDFContext, page: PreparedPage) {
  if (page.encoding === 'png') throw new Error('This page was not prepared for a PDF');
  const bytes = await files.read(page.path);
  if (bytes.length !== page.sizeBytes) {
    throw new AppError('cannotSave', 'A page was not written whole. Try again.');
  }
  return page.encoding === 'jpeg'
    ? jpegXObject(context, bytes)
    : ccittXObject(context, bytes, page);
}

/** Holds one page's picture at a time. The file names its producer, and no time, place or device. */
export function assembleScanPdf(
  { files }: Pick<EnginePorts, 'files'>,
  pages: PreparedPage[],
  target: StoredPath,
  task: Task,
): Promise<void> {
  return files.writeInParts(target, async (append) => {
    const context = PDFContext.create();
    const pdf = await startPdf(context, append);
    const pageTree = context.nextRef();
    const kids: PDFRef[] = [];
    // Pages of one size share the stream that draws their picture.
    const drawings = new Map<string, PDFRef>();

    for (const page of pages) {
      await task.checkpoint();
      const picture = await pdf.addStream(await readPicture(files, context, page));
      const [widthPt, heightPt] = [page.widthPt, page.heightPt].map(toHundredths);
      const drawing = `q ${widthPt} 0 0 ${heightPt} 0 0 cm /Scan Do Q`;
      if (!drawings.has(drawing)) {
        drawings.set(drawing, await pdf.addStream(context.stream(drawing)));
      }
      const leaf = context.obj({
        Type: 'Page',
        Parent: pageTree,
        MediaBox: [0, 0, widthPt, heightPt],
        Resources: { XObject: { Scan: picture } },
        Contents: drawings.get(drawing),
      });
      kids.push(context.register(leaf));
      task.report(kids.length, pages.length);
    }

    context.assign(pageTree, context.obj({ Type: 'Pages', Kids: kids, Count: kids.length }));
    await task.checkpoint();
    await pdf.finish({
      Root: context.register(context.obj({ Type: 'Catalog', Pages: pageTree })),
      Info: context.register(context.obj({ Producer: PDFString.of('Deckle') })),
    });
  });
}
