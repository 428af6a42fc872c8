import type { PDFObject } from '@cantoo/pdf-lib';

import type { Drawn, DrawnPage, Matrix, Picture } from '@/domain/drawing';
import { hasCode } from '@/domain/errors';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';

import { nullIfUnreadable } from '../../image/pictureFormat';
import type { PicturePorts } from '../../image/readCodedPicture';
import type { PdfWriter } from '../../pdf/file/writePdf';
import { newStream } from '../../pdf/newStream';
import { fresh } from '../../pdf/objects';
import { createPictureWriter } from '../../pdf/pictureWriter';
import type { Notes } from '../notes';
import { openPicture } from '../pictures/openPicture';
import { effectsOf, picturesIn } from '../pictures/picturesIn';
import { slicesOf } from '../slices';
import { codeRaster } from './codeRaster';
import { createContent, type SharedObjects } from './content';
import { createSubsetFonts } from './subsetFonts';

export type DrawingPorts = PicturePorts & Pick<EnginePorts, 'fonts'>;

/** Turns items into content streams of one file, in which each font and picture is embedded once. */
export function createDrawings(ports: DrawingPorts, writer: PdfWriter, notes: Notes, task: Task) {
  const { fonts } = ports;
  const subsets = createSubsetFonts(fonts, writer.reserve);
  const writeRaster = createPictureWriter(fresh, writer.add, task);
  const images = new Map<string, PDFObject | null>();
  const added = new Map<string, PDFObject>();
  const keyOf = (picture: Picture) => `${picture.key}|${effectsOf(picture)}`;
  const shared: SharedObjects = {
    fonts,
    fontOf: subsets.fontOf,
    imageOf: (picture) => images.get(keyOf(picture)) ?? null,
    addOnce(key, make) {
      if (!added.has(key)) added.set(key, writer.add(make()));
      return added.get(key)!;
    },
  };

  /** Like an image, the form fills the unit square. */
  async function addForm({ items, widthPt, heightPt }: DrawnPage) {
    const { operators, Resources } = await contentOf(items, [1, 0, 0, -1, 0, heightPt]);
    const Matrix = [1 / widthPt, 0, 0, 1 / heightPt, 0, 0];
    const form = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, widthPt, heightPt], Matrix };
    return writer.add(await newStream(fresh, operators, { ...form, Resources }, task));
  }

  async function read(picture: Picture) {
    const opened = await openPicture({ fonts, notes }, picture, await picture.read(), task);
    return 'items' in opened ? opened : codeRaster(ports, picture, opened, task);
  }

  async function embed(picture: Picture): Promise<PDFObject | null> {
    const ready = await read(picture).catch((error: unknown) => {
      if (hasCode(error, 'overLimit')) notes.add(error.reason);
      return nullIfUnreadable(error);
    });
    if (!ready) {
      notes.add('A picture that cannot be read is shown as a labelled box.');
      return null;
    }
    return 'items' in ready ? addForm(ready) : (await writeRaster(ready)).resources.XObject.Picture;
  }

  async function contentOf(items: readonly Drawn[], base: Matrix) {
    for (const picture of picturesIn(items).keys()) {
      if (images.has(keyOf(picture))) continue;
      images.set(keyOf(picture), await embed(picture));
      await writer.drain();
    }
    const content = createContent(shared, base);
    for (const slice of slicesOf(items)) {
      content.add(slice);
      await task.checkpoint();
    }
    return content.finish();
  }

  async function embedFonts() {
    for (const { ref, embed } of subsets.all) {
      await writer.drain();
      writer.put(ref, await embed(fresh, writer.add, task));
    }
  }

  return { contentOf, embedFonts };
}
