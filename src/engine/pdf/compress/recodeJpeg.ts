import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { encodePixels } from '../../graphics/encode';
import { readCanvas } from '../../graphics/pixels';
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

/** The quality at which libjpeg would make a first table as coarse as this JPEG's. */
export function estimateQuality({ data }: CodedPicture): number {
  const start = findTag(data, '\xff\xdb') + 5;
  const scale =
    data.subarray(start, start + 64).reduce((sum, step) => sum + step, 0) / STANDARD_TABLE_SUM;
  return scale > 1 ? 50 / scale : 100 - 50 * scale;
}

/** Reduces a grey or colour JPEG in the codec, which on a phone works off the screen's thread. */
export async function recodeJpeg(
  { files, graphics, photoCodec }: PicturePorts,
  { data, components }: CodedPicture,
  goal: Goal,
  task: Task,
): Promise<NewJpeg | null> {
  const isGrey = components === 1;
  const recoded = await withScratchFile(files, async (folder) => {
    await files.write(`${folder}/source.jpg`, data);
    await photoCodec.recode(`${folder}/source.jpg`, `${folder}/recoded.jpg`, {
      maxSidePx: Math.max(goal.widthPx, goal.heightPx),
      format: 'jpeg',
      quality: (isGrey ? PASSING_QUALITY : goal.quality) / 100,
    });
    return readCodedJpeg(readerOf(await files.read(`${folder}/recoded.jpg`)));
  });
  if (!recoded || !isGrey) return recoded?.components === components ? recoded : null;

  // The codec writes only colour.
  await task.giveWay();
  const grey = await withOwnCanvas(graphics, recoded, async (canvas) => {
    drawFile(graphics, canvas, recoded.data);
    return planeOf(readCanvas(canvas, recoded));
  });
  await task.giveWay();
  return { ...recoded, data: encodePixels(graphics, grey, 'jpeg', goal.quality) };
}
