import type { PageSize } from '@/domain/geometry';
import { SPACE } from '@/theme/metrics';
import { fitInside, type Size } from '@/utils/fit';

/** Where a page lies at zoom 1, in the screen's units from the top left of the content. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** All that gestures need of a layout. It is copied to their thread, so it holds no pages. */
export interface Extent {
  stage: Size;
  content: Size;
  /** How far the end scrolls up from the foot of the stage, to clear what floats there. */
  footroom: number;
  maxZoom: number;
}

export interface PageLayout {
  frames: Frame[];
  extent: Extent;
}

export const PAGE_GAP = SPACE.sm;

const USUAL_MAX_ZOOM = 8;
// A plan or a poster zooms further, until its small print is as large as a letter's can be.
const LARGEST_UNITS_PER_PT = 4;

/** One column, in which each page fills the width. */
export function layOutPages(pages: PageSize[], stage: Size, footroom: number): PageLayout {
  const width = stage.width - 2 * PAGE_GAP;
  let top: number = PAGE_GAP;
  let maxZoom = USUAL_MAX_ZOOM;
  const frames = pages.map(({ widthPt, heightPt }) => {
    const frame = { left: PAGE_GAP, top, width, height: (width * heightPt) / widthPt };
    top += frame.height + PAGE_GAP;
    maxZoom = Math.max(maxZoom, (widthPt * LARGEST_UNITS_PER_PT) / width);
    return frame;
  });
  const content = { width: stage.width, height: top };
  return { frames, extent: { stage, content, footroom, maxZoom } };
}

/** One picture, shown whole. Until its proportions are known, its frame is all the room there is. */
export function layOutImage(aspect: number | null, stage: Size): PageLayout {
  const room = { width: stage.width - 2 * PAGE_GAP, height: stage.height - 2 * PAGE_GAP };
  const size = aspect ? fitInside(aspect, room) : room;
  const content = { width: size.width + 2 * PAGE_GAP, height: size.height + 2 * PAGE_GAP };
  return {
    frames: [{ left: PAGE_GAP, top: PAGE_GAP, ...size }],
    extent: { stage, content, footroom: 0, maxZoom: (USUAL_MAX_ZOOM * room.width) / size.width },
  };
}

/** The last page that begins at or above `y`, or else the first. */
export function pageIndexAt(frames: Frame[], y: number): number {
  let low = 0;
  let high = frames.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (frames[middle].top <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}
