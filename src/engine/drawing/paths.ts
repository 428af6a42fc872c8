import type { Box, Matrix, Path, Point } from '@/domain/drawing';

// One cubic curve follows a quarter of an ellipse to within 0.03% of its radius.
const LONGEST_ARC = Math.PI / 2;

export type PathBuilder = ReturnType<typeof createPath>;

/** Its methods chain, and `build` ends the chain. */
export function createPath() {
  let verbs = '';
  const points: number[] = [];
  let [penX, penY, startX, startY] = [0, 0, 0, 0];

  function add(verb: string, x: number, y: number) {
    verbs += verb;
    points.push((penX = x), (penY = y));
  }

  const builder = {
    /** Where the last step ended. */
    pen: (): Point => [penX, penY],
    moveTo(x: number, y: number) {
      add('M', (startX = x), (startY = y));
      return builder;
    },
    /** Starts the path if nothing has. */
    lineTo(x: number, y: number) {
      if (verbs) add('L', x, y);
      else builder.moveTo(x, y);
      return builder;
    },
    curveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number) {
      if (!verbs) builder.moveTo(penX, penY);
      points.push(x1, y1, x2, y2);
      add('C', x, y);
      return builder;
    },
    quadTo(controlX: number, controlY: number, x: number, y: number) {
      const [pullX, pullY] = [(2 * controlX) / 3, (2 * controlY) / 3];
      builder.curveTo(penX / 3 + pullX, penY / 3 + pullY, x / 3 + pullX, y / 3 + pullY, x, y);
      return builder;
    },
    /** A line to the arc's start, then the arc. Radians run clockwise from three o'clock. */
    arc([x, y]: Point, [radiusX, radiusY]: Point, startRadians: number, sweepRadians: number) {
      const sweep = Math.max(-4 * Math.PI, Math.min(4 * Math.PI, sweepRadians));
      const count = Math.ceil(Math.abs(sweep) / LONGEST_ARC - 1e-9);
      const reach = (4 / 3) * Math.tan(sweep / count / 4);
      let [cos, sin] = [Math.cos(startRadians), Math.sin(startRadians)];
      builder.lineTo(x + radiusX * cos, y + radiusY * sin);
      for (let step = 1; step <= count; step++) {
        const [x1, y1] = [x + radiusX * (cos - reach * sin), y + radiusY * (sin + reach * cos)];
        cos = Math.cos(startRadians + (sweep * step) / count);
        sin = Math.sin(startRadians + (sweep * step) / count);
        const [x2, y2] = [x + radiusX * (cos + reach * sin), y + radiusY * (sin - reach * cos)];
        builder.curveTo(x1, y1, x2, y2, x + radiusX * cos, y + radiusY * sin);
      }
      return builder;
    },
    close() {
      if (verbs) verbs += 'Z';
      [penX, penY] = [startX, startY];
      return builder;
    },
    build: (): Path => ({ verbs, points }),
  };
  return builder;
}

const RECTANGLE_VERBS = 'MLLLZ';

/** Whether what `rectPath` makes starts at this verb and this offset in the points. */
export const isRectangleAt = ({ verbs, points }: Path, verbIndex: number, at: number) =>
  verbs.startsWith(RECTANGLE_VERBS, verbIndex) &&
  points[at + 1] === points[at + 3] &&
  points[at + 2] === points[at + 4] &&
  points[at + 5] === points[at + 7] &&
  points[at + 6] === points[at];

export function rectPath({ leftPt, topPt, widthPt, heightPt }: Box): Path {
  const right = leftPt + widthPt;
  const bottom = topPt + heightPt;
  return {
    verbs: RECTANGLE_VERBS,
    points: [leftPt, topPt, right, topPt, right, bottom, leftPt, bottom],
  };
}

export const linePath = (x1: number, y1: number, x2: number, y2: number): Path => ({
  verbs: 'ML',
  points: [x1, y1, x2, y2],
});

export const polylinePath = (corners: readonly Point[], isClosed = false): Path => ({
  verbs: corners.length > 0 ? `M${'L'.repeat(corners.length - 1)}${isClosed ? 'Z' : ''}` : '',
  points: corners.flat(),
});

export const ellipsePath = ({ leftPt, topPt, widthPt, heightPt }: Box): Path =>
  createPath()
    .arc([leftPt + widthPt / 2, topPt + heightPt / 2], [widthPt / 2, heightPt / 2], 0, 2 * Math.PI)
    .close()
    .build();

export const joinPaths = (paths: readonly Path[]): Path => ({
  verbs: paths.map(({ verbs }) => verbs).join(''),
  points: paths.flatMap(({ points }) => points),
});

export function transformPath({ verbs, points }: Path, m: Matrix): Path {
  const moved: number[] = [];
  for (let at = 0; at < points.length; at += 2) {
    const x = points[at];
    const y = points[at + 1];
    moved.push(m[0] * x + m[2] * y + m[4], m[1] * x + m[3] * y + m[5]);
  }
  return { verbs, points: moved };
}

/** Holds the curves' control points too. */
export function boundsOf({ points }: Path): Box {
  let [left = 0, top = 0] = points;
  let [right, bottom] = [left, top];
  for (let at = 2; at < points.length; at += 2) {
    left = Math.min(left, points[at]);
    right = Math.max(right, points[at]);
    top = Math.min(top, points[at + 1]);
    bottom = Math.max(bottom, points[at + 1]);
  }
  return { leftPt: left, topPt: top, widthPt: right - left, heightPt: bottom - top };
}

const POINTS_TAKEN: Record<string, number> = { M: 2, L: 2, C: 6, Z: 0 };

/** Each verb with its points. */
export function mapSteps<Step>(path: Path, make: (verb: string, points: number[]) => Step): Step[] {
  let at = 0;
  return Array.from(path.verbs, (verb) =>
    make(verb, path.points.slice(at, (at += POINTS_TAKEN[verb]))),
  );
}
