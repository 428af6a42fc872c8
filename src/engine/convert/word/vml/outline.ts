import type { Box, Matrix, Path, Point } from '@/domain/drawing';

import { boxOnto, translation } from '../../../drawing/matrix';
import {
  boundsOf,
  createPath,
  ellipsePath,
  linePath,
  polylinePath,
  rectPath,
  transformPath,
} from '../../../drawing/paths';
import { presetGeometry } from '../../../office/drawingMl/geometry/shapeGeometry';
import { radiansOf } from '../../../office/drawingMl/units';
import { pointsOfShape } from '../../../office/word/vml/placement';
import { vmlNumber, vmlPair } from '../../../office/word/vml/style';
import { evaluatorOf } from './formulas';
import { type Outline, readPath } from './readPath';
import { hasPicture, type VmlShape } from './shape';

// On each side, between an oval's box and the largest box inside it.
const OVAL_RIM_SHARE = (1 - Math.SQRT1_2) / 2;

/** The box that a group's children, or a shape's path, are measured in. */
export function ownSpaceOf(shape: VmlShape): Box {
  const [leftPt, topPt] = vmlPair(shape.get('coordorigin'));
  const [widthPt, heightPt] = vmlPair(shape.get('coordsize'), 1000);
  return { leftPt, topPt, widthPt, heightPt };
}

const whole = (path: Path): Outline => ({ areas: [path], line: path });

const moved = ({ areas, line }: Outline, matrix: Matrix): Outline => ({
  areas: areas.map((area) => transformPath(area, matrix)),
  line: transformPath(line, matrix),
});

/** Its angles run clockwise from twelve o'clock, and it is filled as a wedge. */
function arcOf(shape: VmlShape, { leftPt, topPt, widthPt, heightPt }: Box): Outline {
  const [start, end] = [
    vmlNumber(shape.get('startangle')) ?? 0,
    vmlNumber(shape.get('endangle')) ?? 90,
  ];
  const radii: Point = [widthPt / 2, heightPt / 2];
  const center: Point = [leftPt + radii[0], topPt + radii[1]];
  const arc = () => createPath().arc(center, radii, radiansOf(start - 90), radiansOf(end - start));
  return {
    areas: [
      arc()
        .lineTo(...center)
        .close()
        .build(),
    ],
    line: arc().build(),
  };
}

export function outlineOf(shape: VmlShape, box: Box): Outline {
  const { tag } = shape.source;
  const points = pointsOfShape(shape.source);
  if (points) {
    const path = polylinePath(points);
    return moved(whole(path), boxOnto(boundsOf(path), box));
  }
  if (tag === 'oval') return whole(ellipsePath(box));
  if (tag === 'arc') return arcOf(shape, box);
  if (tag === 'roundrect') {
    const [{ path }] = presetGeometry('roundRect', box, [
      vmlNumber(shape.get('arcsize')) ?? 0.2,
    ]).parts;
    return moved(whole(path), translation(box.leftPt, box.topPt));
  }
  const written =
    !hasPicture(shape.part('imagedata')) && (shape.ofPart('path', 'v') ?? shape.get('path'));
  if (written) {
    const space = ownSpaceOf(shape);
    return moved(
      readPath(written, evaluatorOf(shape, [space.widthPt, space.heightPt])),
      boxOnto(space, box),
    );
  }
  const { leftPt, topPt, widthPt, heightPt } = box;
  return whole(
    shape.get('connectortype')
      ? linePath(leftPt, topPt, leftPt + widthPt, topPt + heightPt)
      : rectPath(box),
  );
}

/** The part of a shape that holds its text, such as the shaft of an arrow. */
export function textAreaOf(shape: VmlShape, box: Box): Box {
  if (shape.source.tag === 'oval') {
    const [xPt, yPt] = [box.widthPt * OVAL_RIM_SHARE, box.heightPt * OVAL_RIM_SHARE];
    return {
      leftPt: box.leftPt + xPt,
      topPt: box.topPt + yPt,
      widthPt: box.widthPt - 2 * xPt,
      heightPt: box.heightPt - 2 * yPt,
    };
  }
  const edges = shape.ofPart('path', 'textboxrect')?.split(/\s*[,;]\s*/, 4);
  if (edges?.length !== 4) return box;
  const space = ownSpaceOf(shape);
  const [left, top, right, bottom] = edges.map(evaluatorOf(shape, [space.widthPt, space.heightPt]));
  if (right <= left || bottom <= top) return box;
  return boundsOf(transformPath(linePath(left, top, right, bottom), boxOnto(space, box)));
}
