import type { Box, Drawn } from '@/domain/drawing';

import { radiansOf } from '../drawingMl/units';
import { type Axis, labelPlaceOf, pointOn } from './axes';
import { captionOf, turnOf } from './captions';
import { boxAround, centerOf, GAP_PT } from './room';
import { type ChartContext, numberIn, wordIn } from './values';

export interface AxisLabel {
  box: Box;
  draw(): Drawn;
}

const MOST_WRAPPED_LINES = 4;
const SLANT_DEGREES = -45;
// In sizes of the text.
const LINE_ROOM = 1.2;
// Of the chart's side: a longer category wraps.
const LONGEST_SHARE = 0.45;

/** Categories along the foot wrap while their words fit, and are slanted where they do not. */
function degreesOf(axis: Axis, slotPt: number, context: ChartContext): number {
  const own = turnOf(axis.element);
  if (own !== undefined || !axis.isLevel || !axis.isCategories) return own ?? 0;
  const isCrowded = axis.labelled.some((value) => {
    const spans = [{ text: axis.labelOf(value), style: axis.style }];
    const { isForced, lineCount } = captionOf(spans, context, {
      widthPt: Math.max(slotPt - GAP_PT / 2, 2 * axis.style.sizePt),
    });
    return isForced || lineCount > MOST_WRAPPED_LINES;
  });
  return isCrowded ? SLANT_DEGREES : 0;
}

export function layOutLabels(
  axis: Axis,
  plot: Box,
  chart: Box,
  context: ChartContext,
): AxisLabel[] {
  const { element, isLevel, isCategories, labelled, style } = axis;
  if (!axis.isShown || wordIn(element, 'tickLblPos') === 'none') return [];
  const ownSkip = Math.max(1, numberIn(element, 'tickLblSkip') ?? 1);
  const pitchPt = (isLevel ? plot.widthPt : plot.heightPt) / Math.max(1, axis.ruled.length - 1);
  const degrees = degreesOf(axis, pitchPt * ownSkip, context);
  const [cos, sin] = [Math.cos(radiansOf(degrees)), Math.sin(radiansOf(degrees))];
  const isSideBySide = isLevel && degrees === 0;

  const widestWordPt = () =>
    labelled
      .flatMap((value) => (isCategories ? axis.labelOf(value).split(/[ -]/) : axis.labelOf(value)))
      .reduce((most, word) => Math.max(most, context.typesetter.widthOf(word, style)), 0);
  const neededPt = isSideBySide
    ? widestWordPt() + GAP_PT / 2
    : (style.sizePt * LINE_ROOM) / (isLevel ? Math.abs(sin) : 1);
  const skip = Math.max(ownSkip, Math.ceil(neededPt / pitchPt));
  const longestPt = LONGEST_SHARE * (isLevel ? chart.heightPt / Math.abs(sin) : chart.widthPt);
  const widthPt = !isCategories ? Infinity : isSideBySide ? pitchPt * skip : longestPt;
  const { share, side } = labelPlaceOf(axis);
  const outward = side === 'l' || side === 't' ? -1 : 1;

  const labels = labelled
    .filter((_, at) => at % skip === 0)
    .map((value): AxisLabel => {
      const caption = captionOf([{ text: axis.labelOf(value), style }], context, {
        widthPt,
        degrees,
      });
      const [x, y] = pointOn(axis, axis.shareOf(value), share, plot);
      // A slanted label meets its tick with one end.
      const slidePt = (outward * Math.sign(degrees) * cos * caption.ownWidthPt) / 2;
      const box = boxAround(
        isLevel
          ? [x + slidePt, y + outward * (GAP_PT + caption.heightPt / 2)]
          : [x + outward * (GAP_PT + caption.widthPt / 2), y],
        caption,
      );
      return { box, draw: () => caption.draw(centerOf(box)) };
    });
  // Dates can stand closer than their share of the axis.
  let lastPt = Infinity;
  return labels.filter(({ box }) => {
    const atPt = centerOf(box)[isLevel ? 0 : 1];
    if (element?.tag === 'dateAx' && Math.abs(atPt - lastPt) < neededPt) return false;
    lastPt = atPt;
    return true;
  });
}
