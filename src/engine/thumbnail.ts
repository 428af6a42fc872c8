import { fromBase64 } from '@exodus/bytes/base64.js';

import type { DocumentType } from '@/domain/document';
import { toAppError } from '@/domain/errors';
import { MEGABYTE } from '@/domain/limits';
import { isOfficeType, type OfficeType } from '@/domain/office';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { RENDER_PREFIX } from '@/domain/ports/pdfReader';
import { createTask } from '@/utils/task';

import { encodePixels } from './graphics/encode';
import { decodeImage, readScaled } from './graphics/pixels';

// The longer side. A card in Recents is about 140 dp wide, on screens of up to 3 px a dp.
const SIDE_PX = 400;
const JPEG_QUALITY = 0.85;
// An Office file is loaded whole, and nobody has asked to open this one.
const MOST_OFFICE_BYTES = 20 * MEGABYTE;

export const COVERS = {
  docx: () => import('./convert/word/cover'),
  xlsx: () => import('./convert/sheet/cover'),
  pptx: () => import('./convert/slides/cover'),
};

async function writeFirstPage(ports: EnginePorts, path: StoredPath, target: StoredPath) {
  const pdf = await ports.pdfReader.open(path);
  try {
    const { widthPt, heightPt } = pdf.pages[0];
    const widthPx = SIDE_PX * Math.min(1, widthPt / heightPt);
    const picture = await pdf.renderPage({ pageIndex: 0, widthPx });
    await ports.files.write(target, fromBase64(picture.slice(RENDER_PREFIX.length)));
  } finally {
    await pdf.close();
  }
}

/** The codec reduces a picture as it decodes it, where Skia would decode it at full size. */
function reduce(ports: EnginePorts, path: StoredPath, format: 'jpeg' | 'png', target: StoredPath) {
  return ports.photoCodec
    .recode(path, target, { maxSidePx: SIDE_PX, format, quality: JPEG_QUALITY })
    .catch((error: unknown) => {
      throw toAppError(error, 'cannotOpen', 'The picture is damaged.');
    });
}

/** Android's JPEG encoder would turn what is transparent black. */
async function writeOnWhite(ports: EnginePorts, path: StoredPath, target: StoredPath) {
  const { files, graphics } = ports;
  const reducedPath: StoredPath = `${target}.reduced`;
  try {
    const size = await reduce(ports, path, 'png', reducedPath);
    const image = decodeImage(graphics, await files.read(reducedPath));
    try {
      const pixels = readScaled(graphics, image, size);
      await files.write(target, encodePixels(graphics, pixels, 'jpeg', JPEG_QUALITY * 100));
    } finally {
      image.dispose();
    }
  } finally {
    await files.remove(reducedPath);
  }
}

async function writeCover(
  ports: EnginePorts,
  path: StoredPath,
  type: OfficeType,
  target: StoredPath,
) {
  if (((await ports.files.sizeOf(path)) ?? 0) > MOST_OFFICE_BYTES) return false;
  const { drawCover } = await COVERS[type]();
  const { drawnPageToJpeg } = await import('./drawing/paint/drawnPageToJpeg');
  const page = await drawCover(ports, path, createTask());
  await ports.files.write(target, await drawnPageToJpeg(ports, page, SIDE_PX));
  return true;
}

export async function makeThumbnail(
  ports: EnginePorts,
  path: StoredPath,
  type: DocumentType,
  target: StoredPath,
): Promise<boolean> {
  if (isOfficeType(type)) return writeCover(ports, path, type, target);
  if (type === 'pdf') await writeFirstPage(ports, path, target);
  else if (type === 'jpeg') await reduce(ports, path, 'jpeg', target);
  else if (type === 'png') await writeOnWhite(ports, path, target);
  else return false;
  return true;
}
