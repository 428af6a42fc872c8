import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import type { GreyPixels } from './pixels';

const ROWS_PER_STEP = 64;

/** A black and white picture, as the places where each row changes colour. */
export interface Bilevel extends PixelSize {
  /** Rising pairs: the first pixel of a black run, and the one after its last. */
  rows: Uint16Array[];
}

export async function toGrey(
  { widthPx, heightPx, rows }: Bilevel,
  task: Task,
): Promise<GreyPixels> {
  const grey = new Uint8Array(widthPx * heightPx).fill(255);
  await forEachRow(rows, task, (row, y) => {
    const start = y * widthPx;
    for (let at = 0; at < row.length; at += 2) grey.fill(0, start + row[at], start + row[at + 1]);
  });
  return { widthPx, heightPx, grey };
}

/** Each pixel is the mean of four, which smooths the edges. Both sides must be even. */
export async function toHalfSizeGrey(picture: Bilevel, task: Task): Promise<GreyPixels> {
  const [widthPx, heightPx] = [picture.widthPx / 2, picture.heightPx / 2];
  const grey = new Uint8ClampedArray(widthPx * heightPx).fill(255);
  await forEachRow(picture.rows, task, (row, y) => {
    const start = (y >> 1) * widthPx;
    for (let at = 0; at < row.length; at += 2) {
      for (let x = row[at], end = row[at + 1]; x < end; x++) grey[start + (x >> 1)] -= 64;
    }
  });
  return { widthPx, heightPx, grey: new Uint8Array(grey.buffer) };
}

export async function forEachRow(
  rows: Bilevel['rows'],
  task: Task,
  visit: (row: Uint16Array, y: number) => void,
) {
  for (let y = 0; y < rows.length; y++) {
    if (y % ROWS_PER_STEP === 0) await task.checkpoint();
    visit(rows[y], y);
  }
}
