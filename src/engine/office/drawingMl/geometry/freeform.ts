import type { PageSize } from '@/domain/geometry';

import { scaling } from '../../../drawing/matrix';
import { transformPath } from '../../../drawing/paths';
import { attribute, child, children, flagAttribute, type XmlElement } from '../../xml/tree';
import { ANGLE_UNITS_PER_DEGREE, EMU_PER_POINT, type MaybeElement } from '../units';
import type { Geometry } from './geometry';
import { evaluateGuides } from './guides';
import { createPen } from './pen';

type Reader = (element: MaybeElement, name: string) => number;

function trace(path: XmlElement, read: Reader) {
  const pen = createPen();
  for (const step of path.children) {
    const numbers: number[] = [];
    for (const point of step.children) {
      if (point.tag === 'pt') numbers.push(read(point, 'x'), read(point, 'y'));
    }
    const [x1 = 0, y1 = 0, x2 = x1, y2 = y1, x3 = x2, y3 = y2] = numbers;
    if (step.tag === 'moveTo') pen.move(x1, y1);
    else if (step.tag === 'lnTo') pen.line(x1, y1);
    else if (step.tag === 'cubicBezTo') pen.curve(x1, y1, x2, y2, x3, y3);
    else if (step.tag === 'quadBezTo') pen.quad(x1, y1, x2, y2);
    else if (step.tag === 'close') pen.close();
    else if (step.tag === 'arcTo') {
      const degrees = (name: string) => read(step, name) / ANGLE_UNITS_PER_DEGREE;
      pen.arc(read(step, 'wR'), read(step, 'hR'), degrees('stAng'), degrees('swAng'));
    }
  }
  return pen.end();
}

/** Of a `custGeom`. */
export function freeformGeometry(custom: XmlElement, { widthPt, heightPt }: PageSize): Geometry {
  const lists = [child(custom, 'avLst'), child(custom, 'gdLst')];
  const valueOf = evaluateGuides(lists, widthPt * EMU_PER_POINT, heightPt * EMU_PER_POINT);
  const read: Reader = (element, name) => valueOf(attribute(element, name));
  // A path that gives its own width or height has its own units.
  const scale = (sizePt: number, units: number) => (units > 0 ? sizePt / units : 1 / EMU_PER_POINT);

  const parts = children(child(custom, 'pathLst'), 'path').map((path) => {
    const toPoints = scaling(scale(widthPt, read(path, 'w')), scale(heightPt, read(path, 'h')));
    return {
      path: transformPath(trace(path, read), toPoints),
      shading: attribute(path, 'fill'),
      isUnstroked: flagAttribute(path, 'stroke') === false,
    };
  });
  const [left, top, right, bottom] = ['l', 't', 'r', 'b'].map(
    (edge) => read(child(custom, 'rect'), edge) / EMU_PER_POINT,
  );
  return {
    parts: parts.filter(({ path }) => path.verbs.length > 1),
    text: right > left && bottom > top ? [left, top, right, bottom] : null,
  };
}
