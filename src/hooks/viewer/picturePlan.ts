import type { PageRegion, PageRequest } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import { renderSizeOf } from '@/domain/ports/pdfReader';

import type { PageLayout } from './pageLayout';
import { currentPageIndex, pagesInView } from './pagesInView';
import type { Viewpoint } from './viewpoint';

/** A sharp picture of the part of a zoomed page that is on the stage. */
export interface DetailRequest extends Required<PageRequest> {
  pxPerPt: number;
  /** The region without its margin. Any picture at this scale that covers it will do. */
  shown: PageRegion;
}

export interface PicturePlan {
  /** The pages to mount, in order. No other keeps a picture. */
  near: number[];
  /** The most urgent first. */
  requests: (PageRequest | DetailRequest)[];
  /** Details are asked for only at rest, as any drawn on the move would be stale on arrival. */
  isAtRest: boolean;
}

interface Scene {
  pages: PageSize[];
  layout: PageLayout;
  viewpoint: Viewpoint;
  pixelRatio: number;
}

// Drawn beyond the stage, so that the next few lines are sharp as they come into view.
const DETAIL_MARGIN = 80;
// A whole-page picture that is stretched by less than this still looks sharp.
const UNNOTICED_STRETCH = 1.05;

function wholePage({ layout, pixelRatio }: Scene, pageIndex: number): PageRequest {
  return { pageIndex, widthPx: Math.round(layout.frames[pageIndex].width * pixelRatio) };
}

function detailOf(scene: Scene, pageIndex: number): DetailRequest[] {
  const { layout, viewpoint, pixelRatio } = scene;
  const { zoom, scrollX, scrollY } = viewpoint;
  const { stage } = layout.extent;
  const [frame, page] = [layout.frames[pageIndex], scene.pages[pageIndex]];
  const pageWidthPx = frame.width * zoom * pixelRatio;
  const wholeWidthPx = renderSizeOf(page, wholePage(scene, pageIndex).widthPx).widthPx;
  if (pageWidthPx < wholeWidthPx * UNNOTICED_STRETCH) return [];
  const pxPerPt = pageWidthPx / page.widthPt;

  /** On whole pixels of the screen, so that the picture is shown without being resampled. */
  function spanPt(start: number, length: number, margin: number, pageLengthPt: number) {
    const startPx = Math.max(0, Math.floor((start - margin) * pixelRatio));
    const endPx = Math.min((start + length + margin) * pixelRatio, pageLengthPt * pxPerPt);
    return [startPx / pxPerPt, (Math.round(endPx) - startPx) / pxPerPt];
  }

  function regionWith(margin: number): PageRegion {
    const across = spanPt(scrollX - frame.left * zoom, stage.width, margin, page.widthPt);
    const down = spanPt(scrollY - frame.top * zoom, stage.height, margin, page.heightPt);
    return { leftPt: across[0], widthPt: across[1], topPt: down[0], heightPt: down[1] };
  }

  const [shown, region] = [regionWith(0), regionWith(DETAIL_MARGIN)];
  if (shown.widthPt <= 0 || shown.heightPt <= 0) return [];
  return [{ pageIndex, region, shown, pxPerPt, widthPx: Math.round(region.widthPt * pxPerPt) }];
}

export function planPictures(scene: Scene, isAtRest: boolean): PicturePlan {
  const { layout, viewpoint } = scene;
  const current = currentPageIndex(layout, viewpoint);
  // Of two pages equally far off, the later comes first: people read on more than they turn back.
  const byUrgency = (a: number, b: number) =>
    Math.abs(a - current) - Math.abs(b - current) || b - a;
  const shown = pagesInView(layout, viewpoint).sort(byUrgency);
  const near = pagesInView(layout, viewpoint, layout.extent.stage.height);
  const offStage = near.filter((pageIndex) => !shown.includes(pageIndex)).sort(byUrgency);
  const requests = [
    ...shown.map((pageIndex) => wholePage(scene, pageIndex)),
    ...(isAtRest ? shown.flatMap((pageIndex) => detailOf(scene, pageIndex)) : []),
    ...offStage.map((pageIndex) => wholePage(scene, pageIndex)),
  ];
  return { near, requests, isAtRest };
}
