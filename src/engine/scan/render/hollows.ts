import { borderCells, type Field, type Grid } from './grid';

const LEVELS = 256;

/**
 * The level that each cell would have if every hollow of `ground` were filled until it spills over
 * the page's border. A shadow comes from outside, so it drains and keeps its own level.
 */
export function fillHollows(grid: Grid, ground: Field): Uint8Array {
  const { columns } = grid;
  const count = ground.length;
  const filled = new Uint8Array(count);
  const waiting = Array.from({ length: LEVELS }, (): number[] => []);

  function reach(at: number, level: number) {
    const own = ground[at] | 0;
    filled[at] = own > level ? own : level;
    waiting[filled[at]].push(at);
  }

  for (const at of borderCells(grid)) reach(at, 1);
  waiting.forEach((cells, level) => {
    for (let next = 0; next < cells.length; next++) {
      const at = cells[next];
      // A step off one side lands on the other, and the border has been reached already.
      if (at > 0 && !filled[at - 1]) reach(at - 1, level);
      if (at + 1 < count && !filled[at + 1]) reach(at + 1, level);
      if (at >= columns && !filled[at - columns]) reach(at - columns, level);
      if (at + columns < count && !filled[at + columns]) reach(at + columns, level);
    }
  });
  return filled;
}
