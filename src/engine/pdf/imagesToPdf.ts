import { AppError, type ErrorCode, toAppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { PaperChoice, ToolInput, ToolOutcome } from '@/domain/tools';

import { type PicturePorts, readCodedPicture } from '../image/readCodedPicture';
import { A4, fitPaper, LETTER } from '../paperSizes';
import { fresh } from './objects';
import { type PicturePage, toHundredths, writePicturePages } from './picturePages';
import { createPictureWriter, type WrittenPicture } from './pictureWriter';

const FAULTS_OF_A_PICTURE: ErrorCode[] = ['cannotOpen', 'unsupportedType', 'overLimit', 'missing'];

/** The picture is as large as fits, in the middle of a page that is turned the same way. */
function layOut(
  { widthPx, heightPx, drawing, resources }: WrittenPicture,
  paper: PaperChoice,
): PicturePage {
  const slimness = Math.min(widthPx, heightPx) / Math.max(widthPx, heightPx);
  const { shortPt, longPt } = { a4: A4, letter: LETTER, fit: fitPaper(slimness) }[paper];
  const [widthPt, heightPt] = (widthPx > heightPx ? [longPt, shortPt] : [shortPt, longPt]).map(
    toHundredths,
  );
  const scale = Math.min(widthPt / widthPx, heightPt / heightPx);
  const [acrossPt, downPt] =
    paper === 'fit' ? [widthPt, heightPt] : [widthPx * scale, heightPx * scale];
  const matrix = [acrossPt, 0, 0, downPt, (widthPt - acrossPt) / 2, (heightPt - downPt) / 2];
  return {
    widthPt,
    heightPt,
    resources,
    drawing: `q ${matrix.map(toHundredths).join(' ')} cm ${drawing} Q`,
  };
}

function blame({ name }: ToolInput, failure: unknown): never {
  const error = toAppError(failure);
  if (!FAULTS_OF_A_PICTURE.includes(error.code)) throw error;
  throw new AppError(error.code, `“${name}”: ${error.reason}`, error);
}

export async function imagesToPdf(
  ports: PicturePorts,
  inputs: ToolInput[],
  paper: PaperChoice,
  target: StoredPath,
  task: Task,
): Promise<ToolOutcome> {
  let writePicture: ReturnType<typeof createPictureWriter> | undefined;
  await writePicturePages(ports.files, inputs, target, task, async (input, writer) => {
    writePicture ??= createPictureWriter(fresh, writer.add, task);
    const picture = await readCodedPicture(ports, input.path, 'onWhite', task).catch(
      (error: unknown) => blame(input, error),
    );
    return layOut(await writePicture(picture), paper);
  });
  return { notes: [] };
}
