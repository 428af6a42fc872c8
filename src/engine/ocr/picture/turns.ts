import { fitWithin } from '@/domain/geometry';
import type { Graphics } from '@/domain/ports/graphics';
import type { PixelPoint } from '@/domain/ports/recogniser';
import type { Rotation } from '@/domain/scan';
import type { Task } from '@/domain/task';

import { type Pixels, readScaled } from '../../graphics/pixels';
import { drawInGrey, type SheetPicture, withImage } from './sheetPicture';

export type Lie = 'level' | 'sideways' | 'unclear';

// At this size letters run together, and lines stay apart.
const SURVEY_SIDE_PX = 720;
const TILE_PX = 48;
// In levels of green, from one row or column to the next but one.
const FAINTEST_STRIPES = 3;
const CLEAR_LEAD = 2;

function stripinessOf(sums: Float64Array) {
  let total = 0;
  for (let at = 2; at < sums.length; at++) total += Math.abs(sums[at] - sums[at - 2]);
  return total / TILE_PX ** 2;
}

function stripesIn({ widthPx, rgba }: Pixels, left: number, top: number) {
  const [rows, columns] = [new Float64Array(TILE_PX), new Float64Array(TILE_PX)];
  for (let y = 0; y < TILE_PX; y++) {
    for (let x = 0, at = ((top + y) * widthPx + left) * 4 + 1; x < TILE_PX; x++, at += 4) {
      rows[y] += rgba[at];
      columns[x] += rgba[at];
    }
  }
  return { across: stripinessOf(rows), down: stripinessOf(columns) };
}

/** Which way the lines run, by the stripes that print of any script makes. */
export async function findLie(graphics: Graphics, picture: SheetPicture, task: Task): Promise<Lie> {
  const small = await withImage(graphics, picture.bytes, task, async (image) =>
    readScaled(graphics, image, fitWithin(picture, SURVEY_SIDE_PX)),
  );
  let [level, sideways] = [0, 0];
  for (let top = 0; top + TILE_PX <= small.heightPx; top += TILE_PX) {
    await task.checkpoint();
    for (let left = 0; left + TILE_PX <= small.widthPx; left += TILE_PX) {
      const { across, down } = stripesIn(small, left, top);
      if (across > down + FAINTEST_STRIPES) level += across - down;
      if (down > across + FAINTEST_STRIPES) sideways += down - across;
    }
  }
  if (level >= sideways * CLEAR_LEAD) return 'level';
  return sideways >= level * CLEAR_LEAD ? 'sideways' : 'unclear';
}

export const drawTurned = (
  graphics: Graphics,
  picture: SheetPicture,
  rotation: Rotation,
  task: Task,
): Promise<Uint8Array> =>
  withImage(graphics, picture.bytes, task, async (photo) => {
    const { widthPx, heightPx } = picture;
    const size =
      rotation === 180 ? { widthPx, heightPx } : { widthPx: heightPx, heightPx: widthPx };
    return drawInGrey(graphics, size, task, (canvas) => {
      canvas.translate(size.widthPx / 2, size.heightPx / 2);
      canvas.rotate(rotation, 0, 0);
      canvas.drawImage(photo, -widthPx / 2, -heightPx / 2);
    });
  });

/** The way from a point of the turned picture to the page. */
export const turnBack =
  ({ widthPx, heightPx, widthPt, heightPt }: SheetPicture, rotation: Rotation) =>
  ([x, y]: PixelPoint) => {
    const [across, down] = rotation % 180 === 0 ? [x, y] : [y, x];
    const xPx = rotation >= 180 ? widthPx - across : across;
    const yPx = rotation === 90 || rotation === 180 ? heightPx - down : down;
    return { xPt: (xPx * widthPt) / widthPx, yPt: (yPx * heightPt) / heightPx };
  };
