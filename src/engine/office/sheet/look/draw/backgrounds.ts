import type { Box, Color, Drawn, Fill } from '@/domain/drawing';

import { joinPaths, rectPath } from '../../../../drawing/paths';
import { radiansOf } from '../../../drawingMl/units';
import type { CellFill } from '../styles/cellLook';

const isNear = (one: number, other: number) => Math.abs(one - other) < 0.001;

function fillOver(box: Box, fill: Exclude<CellFill, Color>): Fill {
  if (fill.kind === 'pattern') return fill;
  const { stops, degrees } = fill;
  const [radiusX, radiusY] = [box.widthPt / 2, box.heightPt / 2];
  const [x, y] = [box.leftPt + radiusX, box.topPt + radiusY];
  if (degrees === undefined)
    return { kind: 'radial', center: [x, y], radii: [radiusX, radiusY], stops };
  const [across, down] = [
    radiusX * Math.cos(radiansOf(degrees)),
    radiusY * Math.sin(radiansOf(degrees)),
  ];
  return { kind: 'linear', from: [x - across, y - down], to: [x + across, y + down], stops };
}

/** Cells of one colour become one path: drawn apart, a hairline of paper would show between them. */
export function createBackgrounds() {
  const plain = new Map<Color, Box[]>();
  const others: Drawn[] = [];

  function addPlain(box: Box, boxes: Box[]) {
    const last = boxes[boxes.length - 1];
    const isBeside =
      last?.topPt === box.topPt &&
      last.heightPt === box.heightPt &&
      isNear(last.leftPt + last.widthPt, box.leftPt);
    if (isBeside) last.widthPt += box.widthPt;
    else boxes.push({ ...box });
  }

  return {
    add(box: Box, fill: CellFill) {
      if (typeof fill !== 'string') {
        others.push({ kind: 'path', path: rectPath(box), fill: fillOver(box, fill) });
        return;
      }
      if (!plain.has(fill)) plain.set(fill, []);
      addPlain(box, plain.get(fill)!);
    },
    items: () =>
      Array.from(plain, ([fill, boxes]): Drawn => ({
        kind: 'path',
        path: joinPaths(boxes.map(rectPath)),
        fill,
      })).concat(others),
  };
}
