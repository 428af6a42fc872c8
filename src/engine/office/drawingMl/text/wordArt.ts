import type { PageSize } from '@/domain/geometry';

import { compose, scaling, translation } from '../../../drawing/matrix';
import type { DrawingContext, TextBlock } from '../context';
import type { TextParagraph } from './paragraphs';
import { layOutText } from './textBlock';

// These bend their text along a line. Every other warp also stretches it over the shape.
const ALONG_A_LINE = /^text(ArchUp|ArchDown|Circle|Button)/;

/** Sets the text of a `prstTxWarp` straight, at the size that the warp would give it. */
export function layOutWordArt(
  paragraphs: TextParagraph[],
  warp: string,
  area: PageSize,
  context: DrawingContext,
): TextBlock {
  if (warp !== 'textPlain') context.typesetter.notes.add('Curved text is set straight.');
  const room = { widthPt: 0, heightPt: Infinity, isWrapped: false, isCentered: true };
  const { items, widestPt, heightPt } = layOutText(paragraphs, room, context);
  let [across, down] = [area.widthPt / (widestPt || 1), area.heightPt / heightPt];
  // Turning such a shape only moves its text along the curve.
  const isLevel = ALONG_A_LINE.test(warp);
  if (isLevel) across = down = Math.min(1, across);
  const matrix = compose(scaling(across, down), translation(area.widthPt / 2, 0));
  return { items: [{ kind: 'group', matrix, items }], heightPt: heightPt * down, isLevel };
}
