import type { Box, Drawn, Point } from '@/domain/drawing';

import { linePath, rectPath } from '../../../drawing/paths';
import type { Border, Borders } from '../../../office/word/format/paint';

// In line widths.
const DASHES = new Map(
  Object.entries({
    dotted: [1, 2],
    dashed: [6, 4],
    dashSmallGap: [6, 2],
    dotDash: [6, 3, 2, 3],
    dotDotDash: [6, 3, 2, 3, 2, 3],
  }),
);
const THIN_LINE_PT = 0.75;

/** The border and its gap from the text. */
export const roomFor = (border: Border | undefined) =>
  border?.widthPt ? border.widthPt + border.gapPt : 0;

/** The width of each of a border's lines, from its top or left. */
function linesOf({ style, widthPt }: Border): number[] {
  if (style.startsWith('double')) return [widthPt / 3, widthPt / 3];
  if (style === 'triple' || style.startsWith('thinThickThin'))
    return [widthPt / 5, widthPt / 5, widthPt / 5];
  const thinPt = Math.min(THIN_LINE_PT, widthPt / 4);
  if (style.startsWith('thinThick')) return [widthPt / 2, thinPt];
  return style.startsWith('thickThin') ? [thinPt, widthPt / 2] : [widthPt];
}

/** The points lie on the border's middle. */
export function drawBorder(border: Border | undefined, [x1, y1]: Point, [x2, y2]: Point): Drawn[] {
  if (!border?.widthPt) return [];
  const widths = linesOf(border);
  return widths.map((widthPt, index) => {
    const place = widths.length > 1 ? index / (widths.length - 1) - 0.5 : 0;
    const shiftPt = place * (border.widthPt - widthPt);
    const [x, y] = y1 === y2 ? [0, shiftPt] : [shiftPt, 0];
    const dashPt = DASHES.get(border.style)?.map((length) => length * widthPt);
    const stroke = { color: border.color, widthPt, dashPt };
    return { kind: 'path', path: linePath(x1 + x, y1 + y, x2 + x, y2 + y), stroke };
  });
}

/** Just inside the box. */
export function drawBorders({ top, left, bottom, right }: Borders, box: Box): Drawn[] {
  const half = (border: Border | undefined) => (border?.widthPt ?? 0) / 2;
  const [x1, y1] = [box.leftPt, box.topPt];
  const [x2, y2] = [x1 + box.widthPt, y1 + box.heightPt];
  return [
    ...drawBorder(left, [x1 + half(left), y1], [x1 + half(left), y2]),
    ...drawBorder(right, [x2 - half(right), y1], [x2 - half(right), y2]),
    ...drawBorder(top, [x1, y1 + half(top)], [x2, y1 + half(top)]),
    ...drawBorder(bottom, [x1, y2 - half(bottom)], [x2, y2 - half(bottom)]),
  ];
}

export const allRound = (border: Border): Borders => ({
  top: border,
  left: border,
  bottom: border,
  right: border,
});

export const filled = (box: Box, fill: string): Drawn => ({
  kind: 'path',
  path: rectPath(box),
  fill,
});

export const boxBetween = (left: number, top: number, right: number, bottom: number): Box => ({
  leftPt: left,
  topPt: top,
  widthPt: right - left,
  heightPt: bottom - top,
});
