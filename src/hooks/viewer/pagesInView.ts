import { type Frame, PAGE_GAP, pageIndexAt, type PageLayout } from './pageLayout';
import { keptInBounds, scrollRanges, type Viewpoint } from './viewpoint';

/** The pages on the stage, with those that lie within `reach` above or below it. */
export function pagesInView({ frames, extent }: PageLayout, viewpoint: Viewpoint, reach = 0) {
  const { zoom, scrollY } = viewpoint;
  const first = pageIndexAt(frames, (scrollY - reach) / zoom + PAGE_GAP);
  const last = pageIndexAt(frames, (scrollY + extent.stage.height + reach) / zoom);
  return Array.from({ length: Math.max(1, last - first + 1) }, (_, offset) => first + offset);
}

/** The page that is shown most fully. Among equals it is the first, but at the very end the last. */
export function currentPageIndex(layout: PageLayout, viewpoint: Viewpoint): number {
  const { frames, extent } = layout;
  const { zoom, scrollY } = viewpoint;
  const [start, end] = scrollRanges(extent, zoom).down;
  if (scrollY > start && scrollY > end - 1) return frames.length - 1;

  function percentShown(pageIndex: number) {
    const top = frames[pageIndex].top * zoom - scrollY;
    const height = frames[pageIndex].height * zoom;
    const shown = Math.min(top + height, extent.stage.height) - Math.max(top, 0);
    return Math.round((100 * shown) / Math.min(height, extent.stage.height));
  }

  return pagesInView(layout, viewpoint).reduce((best, pageIndex) =>
    percentShown(pageIndex) > percentShown(best) ? pageIndex : best,
  );
}

/** `depth` is the share of the page that is to lie above the stage. */
export function atTopOfPage(
  { frames, extent }: PageLayout,
  from: Viewpoint,
  pageIndex: number,
  depth = 0,
) {
  const { top, height } = frames[pageIndex];
  return keptInBounds(extent, { ...from, scrollY: (top + depth * height) * from.zoom - PAGE_GAP });
}

/** The viewpoint that has the same line at the top of the stage as `from` had in the old layout. */
export function samePlaceIn(layout: PageLayout, old: PageLayout, from: Viewpoint): Viewpoint {
  const { zoom, scrollX, scrollY } = from;
  const pageIndex = pageIndexAt(old.frames, scrollY / zoom + PAGE_GAP);
  const [before, after] = [old.frames[pageIndex], layout.frames[pageIndex]];
  const growth = after.width / before.width;
  const depth = scrollY - before.top * zoom;
  return keptInBounds(layout.extent, {
    zoom,
    scrollX: scrollX * growth,
    scrollY: after.top * zoom + (depth > 0 ? depth * growth : depth),
  });
}

/** The index of the page at the top of the stage, plus the share of it that lies above. */
export function readingPlaceOf({ frames }: PageLayout, { zoom, scrollY }: Viewpoint): number {
  const y = Math.max(0, scrollY / zoom) + PAGE_GAP;
  const pageIndex = pageIndexAt(frames, y);
  const { top, height } = frames[pageIndex];
  return pageIndex + (y - top) / (height + PAGE_GAP);
}

export function atReadingPlace({ frames, extent }: PageLayout, place: number): Viewpoint {
  const { top, height } = frames[Math.min(Math.floor(place), frames.length - 1)];
  const scrollY = place > 0 ? top + (place % 1) * (height + PAGE_GAP) - PAGE_GAP : -Infinity;
  return keptInBounds(extent, { zoom: 1, scrollX: 0, scrollY });
}

// Shares of the stage's height. The keyboard may cover its lower half.
const CLEAR_VIEW = { top: 0.05, best: 0.25, bottom: 0.5 };

/** Brings something on or off the stage into clear view. It moves only along an axis that needs it. */
export function withInView({ extent }: PageLayout, from: Viewpoint, wanted: Frame): Viewpoint {
  const { width, height } = extent.stage;
  const fitsAcross = wanted.left >= 0 && wanted.left + wanted.width <= width;
  const fitsDown =
    wanted.top >= height * CLEAR_VIEW.top &&
    wanted.top + wanted.height <= height * CLEAR_VIEW.bottom;
  const left = Math.max(PAGE_GAP, (width - wanted.width) / 2);
  return keptInBounds(extent, {
    zoom: from.zoom,
    scrollX: from.scrollX + (fitsAcross ? 0 : wanted.left - left),
    scrollY: from.scrollY + (fitsDown ? 0 : wanted.top - height * CLEAR_VIEW.best),
  });
}
