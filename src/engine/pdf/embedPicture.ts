import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';

import type { PixelSize } from '@/domain/geometry';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { type PicturePorts, readCodedPicture } from '../image/readCodedPicture';
import { createPictureWriter } from './pictureWriter';

/** The size is the upright one. */
export interface EmbeddedPicture extends PixelSize {
  /** An XObject that fills the unit square with the upright picture, as an image does. */
  ref: PDFRef;
}

/** Adds any picture that the app takes to a PDF, with its transparency and without its metadata. */
export async function embedPicture(
  ports: PicturePorts,
  { context }: Pick<PDFDocument, 'context'>,
  path: StoredPath,
  task: Task,
): Promise<EmbeddedPicture> {
  const write = createPictureWriter(context, (stream) => context.register(stream), task);
  const { drawing, resources, ...size } = await write(
    await readCodedPicture(ports, path, 'kept', task),
  );
  const form = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 1, 1], Resources: resources };
  return { ...size, ref: context.register(context.stream(drawing, form)) };
}
