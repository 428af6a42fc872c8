import type { Box, Drawn, Fill } from '@/domain/drawing';

import { BLACK, WHITE } from '../../../../drawing/colors';
import { linePath, rectPath } from '../../../../drawing/paths';
import type { Bar } from '../rules/rule';
import { grown } from './frame';

const MARGIN_PT = 1.5;
const RIM_PT = 0.5;
const AXIS = { color: BLACK, widthPt: RIM_PT, dashPt: [1.5, 1.5] };

export function drawBar({ from, to, color, rim, isFaded }: Bar, cell: Box, isRightToLeft: boolean) {
  const room = grown(cell, -MARGIN_PT);
  const [start, end] = [from, to].map(
    (share) => room.leftPt + room.widthPt * (isRightToLeft ? 1 - share : share),
  );
  const stops = [color, WHITE].map((one, offset) => ({ offset, color: one }));
  // It fades towards white, and ends just short of it.
  const fade: Fill = {
    kind: 'linear',
    from: [start, 0],
    to: [start + (end - start) * 1.1, 0],
    stops,
  };
  const path = rectPath({ ...room, leftPt: Math.min(start, end), widthPt: Math.abs(end - start) });
  const stroke = rim ? { color: rim, widthPt: RIM_PT } : undefined;

  const items: Drawn[] =
    from === to ? [] : [{ kind: 'path', path, fill: isFaded ? fade : color, stroke }];
  if (from > 0) {
    items.push({
      kind: 'path',
      path: linePath(start, cell.topPt, start, cell.topPt + cell.heightPt),
      stroke: AXIS,
    });
  }
  return items;
}
