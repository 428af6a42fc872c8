/** Every grain of wood and speck of noise follows from this, so a run repeats the last one. */
const SEED = 0x5eed;

/** A repeatable number from 0 to 1 for a pair of whole numbers. */
export function hash(column: number, row: number): number {
  let bits = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row + SEED, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 0x100000000;
}

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(from: number, to: number, value: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

/** Smooth hills from -1 to 1, about one unit across. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ramp(0, 1, x - column);
  const upper = mix(hash(column, row), hash(column + 1, row), across);
  const lower = mix(hash(column, row + 1), hash(column + 1, row + 1), across);
  return mix(upper, lower, ramp(0, 1, y - row)) * 2 - 1;
}

/** Noise with finer noise on it. Each layer is turned, which hides the grid. */
export const roughNoise = (x: number, y: number) =>
  0.6 * noise(x, y) +
  0.28 * noise(1.7 * x + 1.2 * y, 1.7 * y - 1.2 * x) +
  0.12 * noise(2.1 * x - 3.9 * y, 2.1 * y + 3.9 * x);
