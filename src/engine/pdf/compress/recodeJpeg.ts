import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { decodeImage, readCanvas, readScaled } from '../../graphics/pixels';
import { findTag, readerOf } from '../../image/bytes';
import { readCodedJpeg } from '../../image/codedJpeg';
import type { CodedPicture } from '../../image/codedPicture';
import { drawFile, withOwnCanvas } from '../../image/ownCanvas';
import { planeOf } from '../../image/planes';
import type { PicturePorts } from '../../image/readCodedPicture';
import { withScratchFile } from '../../scratchFile';

export interface Goal extends PixelSize {
  /** 0–100. */
  quality: number;
}

export type NewJpeg = PixelSize & { data: Uint8Array };

// Of the luminance table in the JPEG standard, which encoders scale by the quality.
const STANDARD_TABLE_SUM = 3688;
// A grey picture is coded once more, so this step must add no visible loss.
const PASSING_QUALITY = 95;
// Skia decodes this much within one slice, and spares the codec's trip to the disk.
const LARGEST_SKIA_PIXELS = 500_000;

/** The quality at which libjpeg would make a first table as coarse as this JPEG's. */
export function estimateQuality({ data }: CodedPicture): number {
  const start = findTag(data, '\xff\xdb') + 5;
  const scale =
    data.subarray(start, start + 64).reduce((sum, step) => sum + step, 0) / STANDARD_TABLE_SUM;
  return scale > 1 ? 50 / scale : 100 - 50 * scale;
}

/** On a phone the codec works off the screen's thread. It writes only colour. */
const recodeInCodec = ({ files, photoCodec }: PicturePorts, jpeg: Uint8Array, goal: Goal) =>
  withScratchFile(files, async (folder) => {
    await files.write(`${folder}/source.jpg`, jpeg);
    await photoCodec.recode(`${folder}/source.jpg`, `${folder}/recoded.jpg`, {
      maxSidePx: Math.max(goal.widthPx, goal.heightPx),
      format: 'jpeg',
      quality: goal.quality / 100,
    });
    const recoded = await readCodedJpeg(readerOf(await files.read(`${folder}/recoded.jpg`)));
    if (recoded?.components !== 3) throw new Error('The codec wrote no plain colour JPEG');
    return recoded;
  });

async function readReduced({ graphics }: PicturePorts, jpeg: CodedPicture, size: PixelSize) {
  if (size.widthPx === jpeg.widthPx && size.heightPx === jpeg.heightPx) {
    return withOwnCanvas(graphics, size, async (canvas) => {
      drawFile(graphics, canvas, jpeg.data);
      return readCanvas(canvas, size);
    });
  }
  const image = decodeImage(graphics, jpeg.data);
  try {
    return readScaled(graphics, image, size);
  } finally {
    image.dispose();
  }
}

/** Reduces a grey or colour JPEG, and codes it again. */
export async function recodeJpeg(
  ports: PicturePorts,
  jpeg: CodedPicture,
  goal: Goal,
  task: Task,
): Promise<NewJpeg> {
  const isGrey = jpeg.components === 1;
  const isLarge = jpeg.widthPx * jpeg.heightPx > LARGEST_SKIA_PIXELS;
  if (isLarge && !isGrey) return recodeInCodec(ports, jpeg.data, goal);

  const source = isLarge
    ? await recodeInCodec(ports, jpeg.data, { ...goal, quality: PASSING_QUALITY })
    : jpeg;
  await task.checkpoint();
  const pixels = await readReduced(ports, source, isLarge ? source : goal);
  await task.checkpoint();
  const data = encodePixels(
    ports.graphics,
    isGrey ? planeOf(pixels) : pixels,
    'jpeg',
    goal.quality,
  );
  return { widthPx: pixels.widthPx, heightPx: pixels.heightPx, data };
}
