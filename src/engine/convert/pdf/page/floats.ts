import type { Shape } from '@/domain/pageContent';
import { areaOf, overlapOf, touches } from '@/utils/pageBoxes';

import type { FloatingPicture, TextBox } from '../blocks';
import { type Flow, paragraphsOf } from '../flow/flow';
import { findDrawings } from '../graphics/figures';
import { type Figure, isSegment } from '../items';
import { createFinder } from '../measures';
import type { Sheet } from '../read/sheet';
import type { Survey } from './survey';

/**
 * From the lowest up. Pictures lie behind the text, so that the text can be reached. One over a
 * shaded cell comes to the front if it can, since Word paints shading over what is behind the text.
 */
export function floatPictures(
  found: Survey,

  { box: page, shapes }: Sheet,
): FloatingPicture[] {
  const figures = found.afloat
    .filter((one): one is Figure => one.kind === 'figure')
    .concat(findDrawings([...found.loose], [], found.figures))
    .map((figure) => Object.assign(figure, overlapOf(figure, page)))
    .filter((figure) => areaOf(figure) > 0)
    .sort((a, b) => b.layer - a.layer || b.objects[0]?.[0] - a.objects[0]?.[0] || 0);
  const findShading = createFinder(found.fills.filter((fill) => !found.loose.has(fill)));
  const findShapes = createFinder(figures.length > 0 ? shapes : []);
  const isOwn = ({ objects }: Figure, shape: Shape) =>
    objects.some(([first, last]) => first <= shape.objects[0] && shape.objects[0] <= last);
  const hidesText = (figure: Figure) =>
    findShapes(figure).some(
      (shape) => shape.kind !== 'rule' && isOwn(figure, shape) && found.bearsText(shape),
    );

  const pictures: FloatingPicture[] = [];
  for (const figure of figures) {
    const isUnder = (other: Figure) => other.layer > figure.layer && touches(other, figure, -1);
    const isBehindText =
      findShading(figure, -1).length === 0 ||
      hidesText(figure) ||
      found.figures.some((other) => !figures.includes(other) && isUnder(other)) ||
      pictures.some((over) => over.isBehindText && isUnder(over.figure));
    pictures.unshift({ ...overlapOf(figure, page), figure, isBehindText });
  }
  return pictures;
}

export const floatTexts = (flow: Flow): TextBox[] =>
  flow.afloat.filter(isSegment).map((segment) => {
    const { leftPt, topPt, bottomPt, sizePt } = segment;
    const room = { leftPt, topPt, bottomPt, rightPt: segment.rightPt + sizePt / 2 };
    const blocks = paragraphsOf([segment], room, flow);
    return { ...room, topPt: blocks[0].topPt, bottomPt: blocks[0].bottomPt + 1, blocks };
  });
