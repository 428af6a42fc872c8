import type { PageRecipe } from '@/domain/engine';
import { type PixelSize, WHOLE_PHOTO } from '@/domain/geometry';
import type { ReadParagraph, ReadTerms } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { cropOf } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { readScaled } from '../graphics/pixels';
import { takePhotoIn } from '../image/takePhotoIn';
import { findPage } from '../scan/detect/findPage';
import { withPhoto } from '../scan/render/withPhoto';
import { withScratchFile } from '../scratchFile';
import { arrange } from './layout/arrange';
import { plainText } from './layout/spell';
import { type Cut, evenOut } from './picture/sheetPicture';
import { drawSurroundings } from './picture/surroundings';
import { type OcrPorts, recogniseIfLegible, recognisePage, type RecogniseTerms } from './recognise';

// With more words around it, the "page" is half of a book or a panel of a screen, and all is read as one.
const MOST_OUTSIDE_SHARE = 0.5;

const countWords = (paragraphs: ReadParagraph[]) =>
  paragraphs.flatMap(({ lines }) => lines.flat()).length;

/** Reads a page from its photo, whatever filter it is exported with. */
export async function readCutPage(
  ports: OcrPorts,
  page: Cut & Pick<PageRecipe, 'sourcePath'>,
  terms: RecogniseTerms,
  task: Task,
): Promise<ReadParagraph[]> {
  const picture = await withPhoto(ports, page.sourcePath, task, (photo) =>
    evenOut(ports.graphics, photo, page, task),
  );
  return arrange(await recognisePage(ports, picture, terms, task));
}

/** The recogniser reads what lies around the photo's page, if anything does, while the page is drawn. */
const drawPageAndReadAround = (
  ports: OcrPorts,
  sourcePath: StoredPath,
  terms: ReadTerms,
  task: Task,
) =>
  withPhoto(ports, sourcePath, task, async (photo) => {
    const { graphics } = ports;
    const read = (size: PixelSize) => readScaled(graphics, photo, size);
    const found = await findPage({ widthPx: photo.width(), heightPx: photo.height(), read }, task);
    const { corners } = cropOf(found);
    const isCropped = String(corners) !== String(WHOLE_PHOTO);
    const around = isCropped ? await drawSurroundings(graphics, photo, corners, task) : null;
    const reading = around && recogniseIfLegible(ports, around, terms, task);
    const drawing = evenOut(graphics, photo, { corners, rotation: 0 }, task);
    // If one fails, the other must still end before the photo is freed.
    await Promise.allSettled([reading, drawing]);
    return { page: await drawing, outside: await reading };
  });

async function readUpright(ports: OcrPorts, sourcePath: StoredPath, terms: ReadTerms, task: Task) {
  const { page, outside } = await drawPageAndReadAround(ports, sourcePath, terms, task);
  const inside = await recognisePage(ports, page, terms, task);
  if (!outside) return arrange(inside);
  const inParts = [...arrange(inside), ...arrange(outside)];
  if (outside.flat().length < inside.flat().length * MOST_OUTSIDE_SHARE) return inParts;
  const asOne = await readCutPage(
    ports,
    { sourcePath, corners: WHOLE_PHOTO, rotation: 0 },
    terms,
    task,
  );
  return countWords(asOne) >= countWords(inParts) ? asOne : inParts;
}

export async function readPhoto(
  ports: EnginePorts,
  path: StoredPath,
  terms: ReadTerms,
  task: Task,
): Promise<string> {
  task.report(0, 1);
  const kept = await terms.keeper?.recall(0);
  if (kept) return plainText(kept);
  const paragraphs = await withScratchFile(ports.files, async (upright) => {
    await takePhotoIn(ports, path, upright);
    return readUpright(ports, upright, terms, task);
  });
  await terms.keeper?.keep(0, paragraphs);
  return plainText(paragraphs);
}
