import type { Drawn, Path } from '@/domain/drawing';

import type { Edge, Side } from '../styles/cellLook';
import type { Dressed } from './dress';

/** The cells that are drawn, inside a ring of their neighbours. At the sheet's edge there are none. */
export interface Patch {
  cells: (Dressed | undefined)[][];
  /** The lines between them: one more than there are columns, and rows, inside the ring. */
  xs: number[];
  ys: number[];
}

/** From the two ends of each line, x before y. */
export const pathOfLines = (points: number[]): Path => ({
  verbs: 'ML'.repeat(points.length / 4),
  points,
});

function edgeBetween(
  one: Dressed | undefined,
  side: Side,
  other: Dressed | undefined,
  facing: Side,
) {
  const first = one?.look.edges[side];
  const second = other?.look.edges[facing];
  if (one?.range === other?.range) return undefined;
  return first && second && second.widthPt > first.widthPt ? second : (first ?? second);
}

/** Each run of equal edges is one line, and heavy lines lie over light ones. */
export function drawBorders({ cells, xs, ys }: Patch): Drawn[] {
  const lines = new Map<Edge, number[]>();

  function trace(
    atPt: number,
    stops: number[],
    isLevel: boolean,
    edgeAt: (index: number) => Edge | undefined,
  ) {
    let running: Edge | undefined;
    let fromPt = 0;
    for (let index = 0; index < stops.length; index++) {
      const edge = index < stops.length - 1 ? edgeAt(index + 1) : undefined;
      if (edge === running) continue;
      if (running) {
        if (!lines.has(running)) lines.set(running, []);
        const gapPt = running.widthPt / 3;
        for (const pt of running.isDouble ? [atPt - gapPt, atPt + gapPt] : [atPt]) {
          if (isLevel) lines.get(running)!.push(fromPt, pt, stops[index], pt);
          else lines.get(running)!.push(pt, fromPt, pt, stops[index]);
        }
      }
      running = edge;
      fromPt = stops[index];
    }
  }

  xs.forEach((x, column) =>
    trace(x, ys, false, (row) =>
      edgeBetween(cells[row][column], 'right', cells[row][column + 1], 'left'),
    ),
  );
  ys.forEach((y, row) =>
    trace(y, xs, true, (column) =>
      edgeBetween(cells[row][column], 'bottom', cells[row + 1][column], 'top'),
    ),
  );

  return Array.from(lines)
    .sort(([one], [other]) => one.widthPt - other.widthPt)
    .map(([{ color, widthPt, dashPt, isDouble }, points]) => ({
      kind: 'path',
      path: pathOfLines(points),
      stroke: {
        color,
        dashPt,
        widthPt: isDouble ? widthPt / 4 : widthPt,
        cap: dashPt ? 'butt' : 'square',
      },
    }));
}
