import { areaOf, overlapOf, touches } from '@/utils/pageBoxes';

import { allBlocksIn, type Block, type FloatingPicture, type TextBox } from '../blocks';
import { type Flow, paragraphsOf } from '../flow/flow';
import { findDrawings } from '../graphics/figures';
import { type Figure, isSegment } from '../items';
import type { Sheet } from '../read/sheet';
import type { Survey } from './survey';

/**
 * From the lowest up. Pictures lie behind the text, so that the text can be reached. One over a
 * shaded cell comes to the front if it can, since Word paints shading over what is behind the text.
 */
export function floatPictures(
  found: Survey,
  blocks: Block[],
  { box: page, turned }: Sheet,
): FloatingPicture[] {
  const figures = found.afloat
    .filter((one): one is Figure => one.kind === 'figure')
    .concat(findDrawings([...found.loose], [], found.figures))
    .map((figure) => Object.assign(figure, overlapOf(figure, page)))
    .filter((figure) => areaOf(figure) > 0)
    .sort((a, b) => b.layer - a.layer || b.objects[0]?.[0] - a.objects[0]?.[0] || 0);
  const shaded = allBlocksIn(blocks)
    .filter((block) => block.kind === 'table' && block.cells.some(({ fill }) => fill))
    .map(({ topPt, bottomPt }) => ({ ...page, topPt, bottomPt }));
  const bearsText = (figure: Figure) =>
    [...found.findPieces(figure), ...turned].some((one) => touches(figure, one, -2));

  const pictures: FloatingPicture[] = [];
  for (const figure of figures) {
    const isBehindText =
      !shaded.some((table) => touches(table, figure)) ||
      bearsText(figure) ||
      pictures.some((over) => over.isBehindText && touches(over, figure, -1));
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
