import type { Box } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { translation } from '../../../drawing/matrix';
import type { FloatAxis } from '../../../office/word/format/frame';
import type { Float } from '../content';
import type { Canvas, PlacedFloat, Region, Sheet } from './types';

type Span = [startPt: number, endPt: number];

/** Where in the text a float is tied. */
export interface Anchor {
  paragraphTopPt: number;
  lineTopPt?: number;
  characterLeftPt?: number;
}

const isTiedToText = ({ from }: FloatAxis) => /^(paragraph|line|column|character)$/.test(from);

export const movesWithText = ({ floating }: Float) => isTiedToText(floating.y);

function spanOnSheet(
  from: string,
  sizePt: number,
  [startPt, endPt]: Span,
  isFlipped: boolean,
): Span {
  if (from === 'page') return [0, sizePt];
  if (!from.endsWith('Margin')) return [startPt, sizePt - endPt];
  const isFirst =
    /^(left|top)/.test(from) || from === (isFlipped ? 'outsideMargin' : 'insideMargin');
  return isFirst ? [0, startPt] : [sizePt - endPt, sizePt];
}

function alignIn(
  [startPt, endPt]: Span,
  axis: FloatAxis,
  sizePt: number,
  isFlipped = false,
): number {
  const { align, offsetPt, offsetShare } = axis;
  if (!align)
    return startPt + (offsetShare === undefined ? offsetPt : offsetShare * (endPt - startPt));
  if (align === 'center') return (startPt + endPt - sizePt) / 2;
  const isAtEnd =
    align === 'right' || align === 'bottom' || align === (isFlipped ? 'inside' : 'outside');
  return isAtEnd ? endPt - sizePt : startPt;
}

function leftOnSheet({ floating: { x }, widthPt }: Float, sheet: Sheet): number {
  const { left, right } = sheet.marginsPt;
  return alignIn(
    spanOnSheet(x.from, sheet.widthPt, [left, right], sheet.isEven),
    x,
    widthPt,
    sheet.isEven,
  );
}

function topOnSheet({ floating: { y }, heightPt }: Float, sheet: Sheet): number {
  const { top, bottom } = sheet.marginsPt;
  return alignIn(spanOnSheet(y.from, sheet.heightPt, [top, bottom], false), y, heightPt);
}

function boxOf(float: Float, anchor: Anchor, region: Region): Box {
  const {
    floating: { x, y, wrap },
    widthPt,
    heightPt,
  } = float;
  const { sheet } = region;
  const { paragraphTopPt, lineTopPt = paragraphTopPt, characterLeftPt = region.leftPt } = anchor;
  const across: Span =
    x.from === 'character'
      ? [characterLeftPt, characterLeftPt]
      : [region.leftPt, region.leftPt + region.widthPt];
  const originPt = y.from === 'line' ? lineTopPt : isTiedToText(y) ? paragraphTopPt : 0;
  const leftPt =
    sheet && !isTiedToText(x) ? leftOnSheet(float, sheet) : alignIn(across, x, widthPt);
  const topPt =
    sheet && !isTiedToText(y)
      ? topOnSheet(float, sheet)
      : alignIn([originPt, originPt], y, heightPt);
  if (!sheet || wrap === 'none') return { leftPt, topPt, widthPt, heightPt };
  // What text wraps around is kept on the paper.
  return {
    leftPt: clamp(leftPt, 0, sheet.widthPt - widthPt),
    topPt: clamp(topPt, 0, sheet.heightPt - heightPt),
    widthPt,
    heightPt,
  };
}

/** A float that an earlier attempt at the page placed stays there, or text and float would chase each other. */
export const placeFloat = (
  owner: object,
  float: Float,
  anchor: Anchor,
  region: Region,
): PlacedFloat =>
  region.obstacles.find((known) => known.owner === owner) ?? {
    owner,
    float,
    box: boxOf(float, anchor, region),
    anchorTopPt: anchor.paragraphTopPt,
  };

/** Whether a float would hang so far below the text that it takes its paragraph to the next page. */
export function fallsOff({ float, box }: PlacedFloat, { sheet, bottomPt, mustAdvance }: Region) {
  if (mustAdvance || float.floating.wrap === 'none' || !movesWithText(float)) return false;
  return box.topPt + box.heightPt > bottomPt + (sheet?.marginsPt.bottom ?? 0) / 2;
}

export function drawFloat(
  { float, box }: PlacedFloat,
  region: Region,
  canvas: Canvas,
  xPt: number,
  yPt: number,
) {
  const { x, y, depth, isBehindText } = float.floating;
  // A cell is laid out before its place on the page is known.
  const sheet = !region.sheet && !float.staysInCell && canvas.sheet;
  const staysPut = region.sheet && !isTiedToText(y);
  const matrix = translation(
    sheet && !isTiedToText(x) ? leftOnSheet(float, sheet) : box.leftPt + xPt,
    sheet && !isTiedToText(y) ? topOnSheet(float, sheet) : box.topPt + (staysPut ? 0 : yPt),
  );
  const layers = isBehindText ? canvas.behind : canvas.front;
  layers.push({ depth, item: { kind: 'group', matrix, items: float.items() } });
}
