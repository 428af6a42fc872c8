import { moveMark, resizeMark } from '@/domain/markGeometry';
import type { BoxedMark, PagePoint } from '@/domain/marks';
import type { Caret } from '@/engine/pageText/ranges';

import { type PlacedPage, type StagePoint, toStageFrame, toStagePoint } from '../placedPage';
import type { Viewpoint } from '../viewpoint';
import type { SelectionEnd } from './textSelecting';

export const HANDLE_SIZE = 22;
/** Between a selected mark and its frame. */
export const FRAME_GAP = 4;
// Half of the least target.
const GRIP_REACH = 24;

/** The middle of a handle, which hangs from the foot of the text, away from the selection. */
export function handlePlace(page: PlacedPage, view: Viewpoint, caret: Caret, end: SelectionEnd) {
  'worklet';
  const { x, y } = toStagePoint(page, view, [caret.foot.xPt, caret.foot.yPt]);
  return { x: x + (end === 'start' ? -HANDLE_SIZE : HANDLE_SIZE) / 2, y: y + HANDLE_SIZE / 2 };
}

export function handleUnder(
  page: PlacedPage,
  view: Viewpoint,
  ends: Record<SelectionEnd, Caret>,
  at: StagePoint,
): SelectionEnd | null {
  'worklet';
  const distanceTo = (end: SelectionEnd) => {
    const { x, y } = handlePlace(page, view, ends[end], end);
    return Math.hypot(at.x - x, at.y - y);
  };
  const nearer = distanceTo('start') < distanceTo('end') ? 'start' : 'end';
  return distanceTo(nearer) <= GRIP_REACH ? nearer : null;
}

/** On a small mark the targets overlap, and the nearer of its middle and its corner wins. */
export function partUnder(page: PlacedPage, view: Viewpoint, mark: BoxedMark, at: StagePoint) {
  'worklet';
  const { left, top, width, height } = toStageFrame(page, view, mark.box);
  const [across, down] = [at.x - left - width / 2, at.y - top - height / 2];
  const toCorner = Math.hypot(
    across - (width + HANDLE_SIZE) / 2,
    down - (height + HANDLE_SIZE) / 2,
  );
  if (toCorner <= GRIP_REACH && toCorner < Math.hypot(across, down)) return 'corner';
  const isWithin = (offset: number, length: number) =>
    Math.abs(offset) <= Math.max(length / 2 + 2 * FRAME_GAP, GRIP_REACH);
  return isWithin(across, width) && isWithin(down, height) ? 'body' : null;
}

export function draggedMark(
  page: PlacedPage,
  mark: BoxedMark,
  part: 'body' | 'corner',
  by: PagePoint,
): BoxedMark {
  'worklet';
  if (part === 'body') return moveMark(mark, by, page);
  // The corner goes to the place on the mark's diagonal that is nearest to the finger.
  const { widthPt, heightPt } = mark.box;
  const growth = (by[0] * widthPt + by[1] * heightPt) / (widthPt * widthPt + heightPt * heightPt);
  return resizeMark(mark, 1 + growth, page);
}
