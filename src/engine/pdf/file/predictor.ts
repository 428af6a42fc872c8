import type { PDFDict } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import { numberAt } from '../objects';

const TIFF_PREDICTOR = 2;
const [SUB, UP, AVERAGE, PAETH] = [1, 2, 3, 4];
const ROWS_PER_CHECKPOINT = 1024;

function predict(kind: number, left: number, up: number, upLeft: number): number {
  if (kind === UP) return up;
  if (kind === SUB) return left;
  if (kind === AVERAGE) return (left + up) >> 1;
  if (kind !== PAETH) return 0;
  const miss = (value: number) => Math.abs(left + up - upLeft - value);
  return [up, upLeft].reduce((best, value) => (miss(value) < miss(best) ? value : best), left);
}

/** For cross-reference streams, which store each row as its difference from the one before. */
export async function undoPredictor(bytes: Uint8Array, parameters: PDFDict, task: Task) {
  const sampleBits =
    (numberAt(parameters, 'Colors') ?? 1) * (numberAt(parameters, 'BitsPerComponent') ?? 8);
  const step = Math.ceil(sampleBits / 8);
  const rowBytes = Math.ceil(((numberAt(parameters, 'Columns') ?? 1) * sampleBits) / 8);
  const isTiff = numberAt(parameters, 'Predictor') === TIFF_PREDICTOR;
  const rowCount = Math.ceil(bytes.length / Math.max(1, isTiff ? rowBytes : rowBytes + 1));
  const plain = new Uint8Array(isTiff ? bytes.length : bytes.length - rowCount);
  for (let row = 0, from = 0, to = 0; row < rowCount; row++) {
    const kind = isTiff ? SUB : bytes[from++];
    for (let column = 0; column < rowBytes && to < plain.length; column++, to++) {
      const left = column >= step ? plain[to - step] : 0;
      const up = row > 0 ? plain[to - rowBytes] : 0;
      const upLeft = row > 0 && column >= step ? plain[to - rowBytes - step] : 0;
      plain[to] = bytes[from++] + predict(kind, left, up, upLeft);
    }
    if (row % ROWS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
  return plain;
}
