import type { Box, Drawn, Fill, Point } from '@/domain/drawing';

import { boxOnto, compose, rotation, scaling } from '../../../drawing/matrix';
import { boundsOf, rectPath, transformPath } from '../../../drawing/paths';
import { boxOfShape } from '../../../office/word/vml/placement';
import { isVmlShape, vmlNumber } from '../../../office/word/vml/style';
import { children, type XmlElement } from '../../../office/xml/tree';
import type { Story } from '../set/story';
import { outlineOf, ownSpaceOf } from './outline';
import { drawImageData, drawStroke, fillOf, shadowOf } from './paint';
import { learnShapeTypes, readShape, type VmlShape } from './shape';
import { drawTextBox, drawTextPath } from './text';

/** -1 on an axis that is flipped. */
type Flips = Point;

const middleOf = ({ leftPt, topPt, widthPt, heightPt }: Box): Point => [
  leftPt + widthPt / 2,
  topPt + heightPt / 2,
];

/** VML turns a shape first and flips it afterwards, so one flip reverses the turn. */
const turnOf = ({ style }: VmlShape, box: Box, flips: Flips) =>
  rotation((vmlNumber(style.rotation) ?? 0) * flips[0] * flips[1], middleOf(box));

/** Children are placed, and not scaled, so that their lines and text keep their size. */
async function drawGroup(group: VmlShape, box: Box, story: Story, flips: Flips): Promise<Drawn[]> {
  learnShapeTypes(group.source, story);
  const steps = [boxOnto(ownSpaceOf(group), box), scaling(flips[0], flips[1], middleOf(box))];
  const items: Drawn[] = [];
  for (const member of children(group.source).filter(isVmlShape)) {
    const place = boundsOf(steps.reduce(transformPath, rectPath(boxOfShape(member, vmlNumber))));
    items.push(...(await drawVml(member, place, story, flips)));
  }
  return [{ kind: 'group', matrix: turnOf(group, box, flips), items }];
}

async function drawShape(shape: VmlShape, box: Box, story: Story, flips: Flips): Promise<Drawn[]> {
  if (shape.ofPart('textpath', 'string')) {
    return [
      { kind: 'group', matrix: turnOf(shape, box, flips), items: drawTextPath(shape, box, story) },
    ];
  }
  const text = await drawTextBox(shape, box, story);
  const image = shape.part('imagedata');
  const picture = image ? drawImageData(image, box, story.drawing) : [];
  const isPlain = picture.length === 0;
  const { areas, line } = outlineOf(shape, box);
  const filledWith = (fill: Fill | undefined) =>
    fill ? areas.map((path): Drawn => ({ kind: 'path', path, fill, isEvenOdd: true })) : [];
  const ground = line.verbs === 'ML' ? [] : filledWith(fillOf(shape, box, story.drawing, isPlain));
  const items = [...ground, ...picture, ...drawStroke(shape, line, story.drawing, isPlain)];
  const matrix = compose(scaling(flips[0], flips[1], middleOf(box)), turnOf(shape, box, flips));
  const shadow = ground.length > 0 && shadowOf(shape, story.drawing);
  const under: Drawn[] = shadow
    ? [{ kind: 'group', matrix: compose(matrix, shadow.shift), items: filledWith(shadow.color) }]
    : [];
  // Its text stays upright.
  return [...under, { kind: 'group', matrix, items }, ...text];
}

/** Draws a shape or a group of Word's older drawing markup into a box. */
export async function drawVml(
  source: XmlElement,
  box: Box,
  story: Story,
  outer: Flips = [1, 1],
): Promise<Drawn[]> {
  const shape = readShape(source, story);
  const { flip = '', visibility } = shape.style;
  if (visibility === 'hidden') return [];
  const flips: Flips = [
    flip.includes('x') ? -outer[0] : outer[0],
    flip.includes('y') ? -outer[1] : outer[1],
  ];
  return (source.tag === 'group' ? drawGroup : drawShape)(shape, box, story, flips);
}
