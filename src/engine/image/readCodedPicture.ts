import type { PixelSize } from '@/domain/geometry';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { openFileReader } from '../fileReader';
import { withScratchFile } from '../scratchFile';
import { readCodedJpeg } from './codedJpeg';
import type { CodedPicture } from './codedPicture';
import { readPngParts } from './codedPng';
import { JPEG } from './jpeg';
import { damagedPicture, failAsDamaged } from './pictureFormat';
import { readPictureHeader } from './pictureHeader';
import { checkPngData, PNG } from './png';
import { recodePng, type Transparency, type Wishes } from './recodePng';
import { takePhotoIn } from './takePhotoIn';

export type PicturePorts = Pick<EnginePorts, 'files' | 'graphics' | 'photoCodec'>;

// Skia decodes at full size, here 67 MB a copy.
export const LARGEST_DECODED_PIXELS = 4096 * 4096;
const LARGEST_RECODED_PIXELS = 16_000_000;
// Lets a small drawing stay exact even where it grows.
const SPARE_BYTES = 10_000;

/** The limit is on area, as one on length would leave a long screenshot too narrow to read. */
export const longestSideFor = ({ widthPx, heightPx }: PixelSize) =>
  Math.floor(
    Math.max(widthPx, heightPx) *
      Math.min(1, Math.sqrt(LARGEST_RECODED_PIXELS / (widthPx * heightPx))),
  );

const blendOnWhite = (palette: Uint8Array, opacity: Uint8Array) =>
  palette.map(
    (value, at) => 255 - Math.round(((255 - value) * (opacity[Math.floor(at / 3)] ?? 255)) / 255),
  );

/** Null when it takes the codec to read the picture. */
async function readDirectly(
  { files, graphics }: PicturePorts,
  path: StoredPath,
  wishes: Wishes,
  task: Task,
): Promise<CodedPicture | null> {
  const file = await openFileReader(files, path);
  const { format, widthPx, heightPx } = await readPictureHeader(file);
  if (format === JPEG) return readCodedJpeg(file);
  if (format !== PNG) return null;

  await checkPngData(file);
  const parts = readPngParts(await files.read(path));
  const { picture, needsDecoding, paletteOpacity } = parts;
  if (!needsDecoding) {
    if (!picture.palette || !paletteOpacity) return picture;
    if (wishes.transparency === 'onWhite')
      return { ...picture, palette: blendOnWhite(picture.palette, paletteOpacity) };
  }
  if (widthPx * heightPx > LARGEST_DECODED_PIXELS) return null;
  return recodePng(graphics, parts, wishes, task);
}

/** Any picture that the app takes, ready for a PDF. It is decoded only where a PDF cannot hold its data. */
export async function readCodedPicture(
  ports: PicturePorts,
  path: StoredPath,
  transparency: Transparency,
  task: Task,
): Promise<CodedPicture> {
  const wishes = {
    transparency,
    allowedBytes: ((await ports.files.sizeOf(path)) ?? 0) + SPARE_BYTES,
  };
  const read = (source: StoredPath) =>
    readDirectly(ports, source, wishes, task).catch(failAsDamaged);
  const picture =
    (await read(path)) ??
    (await withScratchFile(ports.files, async (recoded) => {
      const size = await readPictureHeader(await openFileReader(ports.files, path));
      await takePhotoIn(ports, path, recoded, longestSideFor(size));
      return read(recoded);
    }));
  if (!picture) throw damagedPicture();
  return picture;
}
