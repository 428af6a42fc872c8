import type { Bilevel } from '@/engine/graphics/bilevel';

/** A picture with runs of every coded length in both colours, then rows of wandering edges. */
export function everyRun(widthPx: number): Bilevel {
  const rows: number[][] = [[0, widthPx]];
  for (let run = 1; run < widthPx - 1; run += run < 64 ? 1 : 64) {
    rows.push([], [0, run], [], [run, widthPx]);
  }
  let seed = 7;
  const roll = (sides: number) => (seed = (seed * 48271) % 0x7fffffff) % sides;
  let edges: number[] = [];
  for (let row = 0; row < 200; row++) {
    const moved = edges.filter(() => roll(12) > 0).map((edge) => edge + roll(9) - 4);
    const added = Array.from({ length: widthPx / 60 }, () => roll(widthPx + 1));
    const inside = [...new Set([...moved, ...added])].filter((x) => x >= 0 && x <= widthPx);
    edges = inside.sort((a, b) => a - b).slice(inside.length % 2);
    rows.push(edges);
  }
  return { widthPx, heightPx: rows.length, rows: rows.map((row) => Uint16Array.from(row)) };
}
