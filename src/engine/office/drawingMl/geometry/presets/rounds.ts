import type { Point } from '@/domain/drawing';

import { boundsOf } from '../../../../drawing/paths';
import { createPen, penAt } from '../pen';
import {
  degreesOf,
  fillOnly,
  insideEllipse,
  moved,
  oval,
  type Presets,
  ratio,
  shape,
  type Size,
  stretched,
  strokeOnly,
  sweepBetween,
  together,
  upTo,
} from './kit';

/** The ellipse that fills the shape, or one that lies `depth` inside it. */
const ring = ({ w, h }: Size, depth = 0) => oval(w / 2, h / 2, w / 2 - depth, h / 2 - depth);

const rim = ({ w, h }: Size, from: number, to: number) =>
  createPen().around([w / 2, h / 2], [w / 2, h / 2], from, sweepBetween(from, to));

export const ROUNDS: Presets = {
  ellipse: (size) => shape(insideEllipse(size), ring(size)),
  donut: (size, thickness = 0.25) =>
    shape(insideEllipse(size), together(ring(size), ring(size, size.ss * upTo(thickness, 0.5)))),
  pie(size, from, to) {
    const edge = rim(size, degreesOf(from, 0), degreesOf(to, 270));
    return shape(insideEllipse(size), edge.line(size.w / 2, size.h / 2).close());
  },
  chord: (size, from, to) =>
    shape(insideEllipse(size), rim(size, degreesOf(from, 45), degreesOf(to, 270)).close()),
  arc(size, from, to) {
    const edge = () => rim(size, degreesOf(from, 270), degreesOf(to, 0));
    const wedge = edge().line(size.w / 2, size.h / 2);
    return shape(null, fillOnly(wedge.close()), strokeOnly(edge().end()));
  },
  blockArc(size, from, to, thickness = 0.25) {
    const [start, end] = [degreesOf(from, 180), degreesOf(to, 0)];
    const center: Point = [size.w / 2, size.h / 2];
    const d = size.ss * upTo(thickness, 0.5);
    const band = rim(size, start, end)
      .around(center, [center[0] - d, center[1] - d], end, -sweepBetween(start, end))
      .close();
    const { leftPt, topPt, widthPt, heightPt } = boundsOf(band);
    return shape([leftPt, topPt, leftPt + widthPt, topPt + heightPt], band);
  },
  pieWedge: stretched([0.29, 0.29, 1, 1], penAt(0, 1).arc(1, 1, 180, 90).line(1, 1).close()),
  teardrop(size, reach = 1) {
    const [x, y] = [size.w / 2, size.h / 2];
    const [tipX, tipY] = [x + x * upTo(reach, 2), y - y * upTo(reach, 2)];
    const drop = rim(size, 0, 270)
      .quad((x + tipX) / 2, 0, tipX, tipY)
      .quad(size.w, (y + tipY) / 2, size.w, y);
    return shape(insideEllipse(size), drop.close());
  },
  noSmoking(size, thickness = 0.1875) {
    const d = size.ss * upTo(thickness, 0.5);
    const [x, y] = [size.w / 2 - d, size.h / 2 - d];
    const halfBar = Math.asin(upTo(ratio(d * Math.hypot(x, y), 2 * Math.SQRT2 * x * y), 1));
    const skipped = (halfBar * 180) / Math.PI;
    const hole = (from: number) =>
      createPen()
        .around([0, 0], [1, 1], from + skipped, 180 - 2 * skipped)
        .close();
    const holes = moved(shape(null, hole(45), hole(225)), [x, 0, 0, y, x + d, y + d]).parts;
    return shape(insideEllipse(size), together(ring(size), ...holes.map(({ path }) => path)));
  },
  can({ w, h, ss }, lid = 0.25) {
    const [x, y] = [w / 2, upTo(ss * lid, h / 2) / 2];
    const side = penAt(0, y)
      .arc(x, y, 180, -180)
      .line(w, h - y)
      .arc(x, y, 0, 180);
    return shape([0, 2 * y, w, h - y], side.close(), {
      path: oval(x, y, x, y),
      shading: 'lighten',
    });
  },
  moon({ w, h }, thickness = 0.5) {
    const share = upTo(thickness, 0.875);
    const [x, y] = [w * share, h / 2];
    const bend = x + (w - x) * 0.4;
    const crescent = penAt(w, h)
      .arc(w, y, 90, 180)
      .curve(bend, y * share * 0.45, x, y * 0.58, x, y)
      .curve(x, h - y * 0.58, bend, h - y * share * 0.45, w, h);
    return shape([x * 0.29, y * (1 - share), x, y * (1 + share)], crescent.close());
  },
  funnel({ w, h, ss }) {
    const cone = createPen()
      .around([w / 2, h / 4], [w / 2, h / 4], 172, 196)
      .around([w / 2, h - h / 16], [w / 8, h / 16], 8, 164);
    const mouth = oval(w / 2, h / 4, w / 2 - ss / 20, h / 4 - ss / 20);
    return shape(null, together(cone.close(), mouth));
  },
};
