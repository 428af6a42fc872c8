import type { Box } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';
import type { Axis, LineCounts, SheetView } from '@/domain/sheetLook';
import type { Size } from '@/utils/fit';

import type { Extent } from '../../viewer/pageLayout';
import type { StagePoint } from '../../viewer/placedPage';
import type { Viewpoint } from '../../viewer/viewpoint';

/** All that painting and touches need. It is copied to their thread, so it holds no cells. */
export interface GridLayout {
  extent: Extent;
  isRightToLeft: boolean;
  headings: PageSize;
  frozen: PageSize;
}

/** One direction of the stage, in its units, from the side where the sheet starts. */
export interface Track {
  headingEnd: number;
  frozenEnd: number;
  length: number;
  scroll: number;
}

// Zoom 1 is the furthest out. At the usual zoom, text of 11 points is as large as the app's own.
const LEAST_UNITS_PER_PT = 0.6;
export const USUAL_ZOOM = 2.5;
const MAX_ZOOM = 6;
// Of the stage. Frozen panes that would take more scroll with the rest.
const MOST_FROZEN_SHARE = 0.55;
const SPARE: LineCounts = { rows: 100, columns: 20 };
const HEADING = { heightPt: 19, digitPt: 5, paddingPt: 9 };

/** `reach` is as far as the sheet is in use. */
export function layOutGrid(view: SheetView, reach: LineCounts, stage: Size): GridLayout {
  const { rows, columns, frozen, isRightToLeft } = view;
  const digits = String(reach.rows + SPARE.rows).length;
  const headings = {
    widthPt: HEADING.paddingPt + digits * HEADING.digitPt,
    heightPt: HEADING.heightPt,
  };
  const lengthOf = (axis: Axis, count: number, headingPt: number, least: number) =>
    Math.max(least, (headingPt + axis.startOf(count)) * LEAST_UNITS_PER_PT);
  const content = {
    width: lengthOf(columns, reach.columns + SPARE.columns, headings.widthPt, stage.width),
    height: lengthOf(rows, reach.rows + SPARE.rows, headings.heightPt, stage.height),
  };
  return {
    extent: { stage, content, footroom: 0, maxZoom: MAX_ZOOM },
    isRightToLeft,
    headings,
    frozen: { widthPt: columns.startOf(frozen.columns), heightPt: rows.startOf(frozen.rows) },
  };
}

// A worklet can call only those that are declared above it.

/** Changes a scroll from the stage's left into one from the sheet's start, and back. */
export function fromSheetStart(
  { extent, isRightToLeft }: GridLayout,
  viewpoint: Viewpoint,
): Viewpoint {
  'worklet';
  if (!isRightToLeft) return viewpoint;
  const most = extent.content.width * viewpoint.zoom - extent.stage.width;
  return { ...viewpoint, scrollX: most - viewpoint.scrollX };
}

export function tracksOf(layout: GridLayout, viewpoint: Viewpoint) {
  'worklet';
  const { headings, frozen, extent } = layout;
  const { zoom, scrollX, scrollY } = fromSheetStart(layout, viewpoint);
  const unitsPerPt = zoom * LEAST_UNITS_PER_PT;
  const track = (headingPt: number, frozenPt: number, length: number, scroll: number): Track => {
    const headingEnd = headingPt * unitsPerPt;
    const end = headingEnd + frozenPt * unitsPerPt;
    return {
      headingEnd,
      frozenEnd: end <= length * MOST_FROZEN_SHARE ? end : headingEnd,
      length,
      scroll,
    };
  };
  return {
    unitsPerPt,
    across: track(headings.widthPt, frozen.widthPt, extent.stage.width, scrollX),
    down: track(headings.heightPt, frozen.heightPt, extent.stage.height, scrollY),
  };
}

/** The place on the sheet under a finger. On the headings it is below zero. */
export function sheetPointAt(layout: GridLayout, viewpoint: Viewpoint, { x, y }: StagePoint) {
  'worklet';
  const { unitsPerPt, across, down } = tracksOf(layout, viewpoint);
  const along = (track: Track, at: number) =>
    (at - track.headingEnd + (at >= track.frozenEnd ? track.scroll : 0)) / unitsPerPt;
  return { xPt: along(across, layout.isRightToLeft ? across.length - x : x), yPt: along(down, y) };
}

// Shows a little of the next cell, and all of the handle.
const REVEAL_MARGIN = 12;

/** The nearest viewpoint that shows a part of the sheet. Of one that is too large, any piece will do. */
export function revealing(layout: GridLayout, viewpoint: Viewpoint, area: Box): Viewpoint {
  const { unitsPerPt, across, down } = tracksOf(layout, viewpoint);
  function scrollFor(
    { headingEnd, frozenEnd, length, scroll }: Track,
    startPt: number,
    sizePt: number,
  ) {
    const [start, end] = [startPt, startPt + sizePt].map((pt) => headingEnd + pt * unitsPerPt);
    const [least, most] = [end + REVEAL_MARGIN - length, start - frozenEnd];
    const isPartlyShown = end - scroll > frozenEnd && start - scroll < length;
    if (most < -1 || (least > most && isPartlyShown)) return scroll;
    return Math.min(Math.max(scroll, least), most);
  }
  return fromSheetStart(layout, {
    zoom: viewpoint.zoom,
    scrollX: scrollFor(across, area.leftPt, area.widthPt),
    scrollY: scrollFor(down, area.topPt, area.heightPt),
  });
}
