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
import { type OcrPorts, recognisePage, type RecogniseTerms } from './recognise';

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

async function readUpright(ports: OcrPorts, sourcePath: StoredPath, terms: ReadTerms, task: Task) {
  const { graphics } = ports;
  const { picture, isCropped } = await withPhoto(ports, sourcePath, task, async (photo) => {
    const read = (size: PixelSize) => readScaled(graphics, photo, size);
    const found = await findPage({ widthPx: photo.width(), heightPx: photo.height(), read }, task);
    const { corners } = cropOf(found);
    return {
      picture: await evenOut(graphics, photo, { corners, rotation: 0 }, task),
      isCropped: String(corners) !== String(WHOLE_PHOTO),
    };
  });
  const lines = await recognisePage(ports, picture, terms, task);
  if (lines.length > 0 || !isCropped) return arrange(lines);
  // What was taken for a page may be a picture beside the text.
  return readCutPage(ports, { sourcePath, corners: WHOLE_PHOTO, rotation: 0 }, terms, task);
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
