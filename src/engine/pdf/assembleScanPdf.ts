import type { PreparedPage } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import type { PdfWriter } from './file/writePdf';
import { ccittXObject, jpegXObject } from './imageXObject';
import { fresh } from './objects';
import { toHundredths, writePicturePages } from './picturePages';

async function readPicture(files: Files, page: PreparedPage) {
  if (page.encoding === 'png') throw new Error('This page was not prepared for a PDF');
  const bytes = await files.read(page.path);
  if (bytes.length !== page.sizeBytes) {
    throw new AppError('cannotSave', 'A page was not written whole. Try again.');
  }
  return page.encoding === 'jpeg' ? jpegXObject(fresh, bytes) : ccittXObject(fresh, bytes, page);
}

export async function placeScanPicture(files: Files, page: PreparedPage, writer: PdfWriter) {
  const [widthPt, heightPt] = [page.widthPt, page.heightPt].map(toHundredths);
  return {
    widthPt,
    heightPt,
    drawing: `q ${widthPt} 0 0 ${heightPt} 0 0 cm /Scan Do Q`,
    resources: { XObject: { Scan: writer.add(await readPicture(files, page)) } },
  };
}

export function assembleScanPdf(
  { files }: Pick<EnginePorts, 'files'>,
  pages: PreparedPage[],
  target: StoredPath,
  task: Task,
): Promise<void> {
  return writePicturePages(files, pages, target, task, (page, writer) =>
    placeScanPicture(files, page, writer),
  );
}
