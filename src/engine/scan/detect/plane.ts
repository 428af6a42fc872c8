// Detection keeps to + - * / and square roots, which every JavaScript engine rounds alike.

/** In pixels from the picture's top left. The first pixel's centre is (0.5, 0.5). */
export interface Point {
  x: number;
  y: number;
}

/** A point on the line, and its direction as a unit vector. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

/** Maps any amount into -1 to 1, keeping its sign. `half` gives 0.5. */
export const squash = (value: number, half: number) =>
  value / (half + (value < 0 ? -value : value));

export const norm = (x: number, y: number) => Math.sqrt(x * x + y * y);

export const distance = (a: Point, b: Point) => norm(a.x - b.x, a.y - b.y);

export function lineThrough(from: Point, to: Point): Line {
  const length = distance(from, to) || 1;
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

export const along = (line: Line, { x, y }: Point) =>
  (x - line.x) * line.dx + (y - line.y) * line.dy;

/** Positive to the right of the line, which is the inside of a clockwise outline. */
export const across = (line: Line, { x, y }: Point) =>
  (y - line.y) * line.dx - (x - line.x) * line.dy;

export const pointAt = (line: Line, alongPx: number, acrossPx: number): Point => ({
  x: line.x + line.dx * alongPx - line.dy * acrossPx,
  y: line.y + line.dy * alongPx + line.dx * acrossPx,
});

export const cosine = (a: Line, b: Line) => a.dx * b.dx + a.dy * b.dy;

export const sine = (a: Line, b: Line) => a.dx * b.dy - a.dy * b.dx;

/** The lines must not be parallel. */
export const intersect = (a: Line, b: Line) => pointAt(a, across(b, a) / sine(a, b), 0);

/** Positive for a clockwise outline. */
export function signedArea(outline: readonly Point[]): number {
  let twice = 0;
  for (let index = 0; index < outline.length; index++) {
    const next = outline[(index + 1) % outline.length];
    twice += outline[index].x * next.y - next.x * outline[index].y;
  }
  return twice / 2;
}

export function isConvexClockwise(outline: readonly Point[]): boolean {
  return outline.every((a, index) => {
    const b = outline[(index + 1) % outline.length];
    const c = outline[(index + 2) % outline.length];
    return (b.x - a.x) * (c.y - b.y) > (b.y - a.y) * (c.x - b.x);
  });
}
