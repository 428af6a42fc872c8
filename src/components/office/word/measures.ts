import type { ViewStyle } from 'react-native';

import type { Rules, ShownTable } from '@/domain/word';
import { sum } from '@/utils/numbers';

// 11-point text becomes the phone's usual reading size. Larger type and spacing grow less.
const DP_PER_PT = 1.42;
const LARGEST_BODY_PT = 12;
const DP_PER_FURTHER_PT = 0.85;
const [SMALLEST_TYPE, LARGEST_TYPE] = [12, 32];
const TABLE_SHARE = 0.88;
// A table that is this little too wide is squeezed, to spare the scrolling.
const SQUEEZE = 1.08;
// Once a table scrolls anyway, its empty cells may as well have room to type in.
const ROOMY_COLUMN_PT = 64;

export function fontSizeOf(sizePt: number, isInTable: boolean): number {
  const furtherPt = Math.max(0, sizePt - LARGEST_BODY_PT);
  const size = (sizePt - furtherPt) * DP_PER_PT + furtherPt * DP_PER_FURTHER_PT;
  return Math.round(
    Math.min(LARGEST_TYPE, Math.max(SMALLEST_TYPE, size * (isInTable ? TABLE_SHARE : 1))),
  );
}

export const lineHeightOf = (fontSize: number) => Math.round(fontSize + 7);

export const spacingOf = (spacingPt: number) => Math.round(Math.min(spacingPt, 28));

/** A page's indents would leave a phone little room. */
export const indentOf = (indentPt: number, width: number) =>
  Math.round(Math.min(indentPt / 2, width * 0.4));

export function drawnWidthOf(widthPt: number, heightPt: number, room: number, tallest: number) {
  return Math.max(
    1,
    Math.min(widthPt * DP_PER_PT, room, (tallest * widthPt) / Math.max(1, heightPt)),
  );
}

/** They add up to more than `room` where the table has to scroll. */
export function columnWidthsOf(columns: ShownTable['columns'], room: number, fontScale: number) {
  const scale = DP_PER_PT * TABLE_SHARE * fontScale;
  const least = columns.map(({ leastPt }) => leastPt * scale);
  const spare = room - sum(least);
  if (sum(least) > room * SQUEEZE) {
    const roomy = columns.map(({ widthPt }) => Math.min(widthPt, ROOMY_COLUMN_PT) * scale);
    return least.map((width, at) => Math.floor(Math.max(width, roomy[at])));
  }
  if (spare < 0) return least.map((width) => Math.floor((width * room) / sum(least)));
  const wanted = columns.map(({ widthPt }, at) => Math.max(0, widthPt * scale - least[at]));
  const share = Math.min(1, spare / (sum(wanted) || 1));
  return least.map((width, at) => Math.floor(width + wanted[at] * share));
}

export function bordersOf({ top, left, bottom, right }: Rules): ViewStyle {
  const widthOf = (rule: Rules['top']) =>
    rule ? Math.max(1, Math.min(3, Math.round(rule.widthPt))) : 0;
  return {
    borderTopWidth: widthOf(top),
    borderTopColor: top?.color,
    borderLeftWidth: widthOf(left),
    borderLeftColor: left?.color,
    borderBottomWidth: widthOf(bottom),
    borderBottomColor: bottom?.color,
    borderRightWidth: widthOf(right),
    borderRightColor: right?.color,
  };
}
