import type { Field, Grid } from './grid';

function halve({ columns, rows }: Grid, field: Field) {
  const grid = { columns: (columns + 1) >> 1, rows: (rows + 1) >> 1 };
  const means = new Float64Array(grid.columns * grid.rows);
  for (let y = 0, to = 0; y < rows; y += 2) {
    const down = y + 1 < rows ? columns : 0;
    for (let x = 0, at = y * columns; x < columns; x += 2, at += 2, to++) {
      const right = x + 1 < columns ? at + 1 : at;
      const a = field[at];
      const b = field[right];
      const c = field[at + down];
      const d = field[right + down];
      const known = (a ? 1 : 0) + (b ? 1 : 0) + (c ? 1 : 0) + (d ? 1 : 0);
      if (known) means[to] = (a + b + c + d) / known;
    }
  }
  return { grid, means };
}

/** Replaces each zero with a smooth blend of the values around its gap. */
export function fillGaps({ columns, rows }: Grid, field: Field) {
  if (field.length === 1 || !field.includes(0)) return;
  const { grid, means } = halve({ columns, rows }, field);
  fillGaps(grid, means);
  const width = grid.columns;
  for (let y = 0, at = 0; y < rows; y++) {
    const near = (y >> 1) * width;
    const far = (y & 1 ? Math.min(y + 1, rows - 1) >> 1 : Math.max(y - 1, 0) >> 1) * width;
    for (let x = 0; x < columns; x++, at++) {
      if (field[at] !== 0) continue;
      const own = x >> 1;
      const beside = x & 1 ? (own + 1 < width ? own + 1 : own) : own > 0 ? own - 1 : own;
      const sides = means[near + beside] + means[far + own];
      field[at] = (9 * means[near + own] + 3 * sides + means[far + beside]) / 16;
    }
  }
}
