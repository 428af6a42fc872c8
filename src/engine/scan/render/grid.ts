/** A page cut into cells, about a millimetre square on A4. */
export interface Grid {
  columns: number;
  rows: number;
}

/** One number a cell, row by row. */
export type Field = Float64Array;

export function borderCells({ columns, rows }: Grid) {
  const cells: number[] = [];
  for (let x = 0; x < columns; x++) cells.push(x, (rows - 1) * columns + x);
  for (let y = 0; y < rows; y++) cells.push(y * columns, (y + 1) * columns - 1);
  return cells;
}

/** The cells of each connected area of ones in `mask`, which is left empty. */
export function takeAreas({ columns }: Grid, mask: Uint8Array): number[][] {
  const areas: number[][] = [];
  for (let start = mask.indexOf(1); start >= 0; start = mask.indexOf(1, start)) {
    const area: number[] = [];
    const take = (at: number) => {
      mask[at] = 0;
      area.push(at);
    };
    take(start);
    for (let next = 0; next < area.length; next++) {
      const at = area[next];
      if (at % columns > 0 && mask[at - 1]) take(at - 1);
      if ((at + 1) % columns > 0 && mask[at + 1]) take(at + 1);
      if (at >= columns && mask[at - columns]) take(at - columns);
      if (at + columns < mask.length && mask[at + columns]) take(at + columns);
    }
    areas.push(area);
  }
  return areas;
}

type Sweep = (field: Field, first: number, last: number, step: number) => void;

const sweepGreatest: Sweep = (field, first, last, step) => {
  let here = field[first];
  let behind = here;
  let at = first;
  for (let next = at + step; next <= last; at = next, next += step) {
    const value = field[next];
    const ahead = value > here ? value : here;
    field[at] = ahead > behind ? ahead : behind;
    behind = ahead;
    here = value;
  }
  field[at] = behind;
};

const sweepLeast: Sweep = (field, first, last, step) => {
  let here = field[first];
  let behind = here;
  let at = first;
  for (let next = at + step; next <= last; at = next, next += step) {
    const value = field[next];
    const ahead = value < here ? value : here;
    field[at] = ahead < behind ? ahead : behind;
    behind = ahead;
    here = value;
  }
  field[at] = behind;
};

const sweepMean: Sweep = (field, first, last, step) => {
  let here = field[first];
  let behind = here;
  let at = first;
  for (let next = at + step; next <= last; at = next, next += step) {
    const value = field[next];
    field[at] = (behind + here + value) / 3;
    behind = here;
    here = value;
  }
  field[at] = (behind + 2 * here) / 3;
};

/** Each stride mixes a cell with the eight that far off: strides 1 and 3 reach all within 4. */
const overNeighbours =
  (sweep: Sweep) =>
  ({ columns, rows }: Grid, source: Field, ...strides: number[]): Field => {
    const field = source.slice();
    for (const stride of strides) {
      for (let start = 0; start < field.length; start += columns) {
        for (let phase = 0; phase < stride && phase < columns; phase++) {
          sweep(field, start + phase, start + columns - 1, stride);
        }
      }
      const starts = Math.min(stride, rows) * columns;
      for (let at = 0; at < starts; at++) sweep(field, at, field.length - 1, stride * columns);
    }
    return field;
  };

export const dilate = overNeighbours(sweepGreatest);
export const erode = overNeighbours(sweepLeast);
export const blur = overNeighbours(sweepMean);

const QUANTILE_BINS = 1024;

/** The value, 0–1, that this share lies under, among those above `floor` and inside `mask`. */
export function quantile(
  field: Field,
  share: number,
  floor = -1,
  mask?: Uint8Array | null,
): number {
  const counts = new Uint32Array(QUANTILE_BINS + 1);
  let total = 0;
  for (let at = 0, end = field.length; at < end; at++) {
    const value = field[at];
    if (value <= floor || (mask && !mask[at])) continue;
    counts[value >= 1 ? QUANTILE_BINS : value > 0 ? (value * QUANTILE_BINS) | 0 : 0]++;
    total++;
  }
  let bin = 0;
  for (let seen = counts[0]; seen < total * share; seen += counts[bin]) bin++;
  return bin / QUANTILE_BINS;
}
