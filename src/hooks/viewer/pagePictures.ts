import { createStore } from 'zustand/vanilla';

import type { OpenPdf, PageRegion, PageRequest } from '@/domain/openPdf';
import { type AppError, hasCode, toAppError } from '@/domain/errors';

import type { DetailRequest, PicturePlan } from './picturePlan';

export interface Detail {
  id: number;
  uri: string;
  region: PageRegion;
  pxPerPt: number;
}

export interface PagePictures {
  whole?: { uri: string; widthPx: number };
  /** The latest last. The one before it stays, to be seen while the latest is decoded. */
  details?: Detail[];
  /** Why this page alone cannot be drawn. */
  damage?: string;
}

interface PicturesState {
  near: number[];
  byPage: Record<number, PagePictures | undefined>;
  failure: AppError | null;
}

// Far under a pixel at any zoom, and far over the error of a sum.
const ROUNDING_PT = 1e-6;

const covers = (outer: PageRegion, inner: PageRegion) =>
  outer.leftPt <= inner.leftPt &&
  outer.topPt <= inner.topPt &&
  outer.leftPt + outer.widthPt + ROUNDING_PT >= inner.leftPt + inner.widthPt &&
  outer.topPt + outer.heightPt + ROUNDING_PT >= inner.topPt + inner.heightPt;

/**
 * Draws what the latest plan asks for. The next request is chosen only when the last is answered,
 * so whatever has left the plan by then is never drawn.
 */
export function createPagePictures(pdf: Pick<OpenPdf, 'renderPage'>) {
  const store = createStore<PicturesState>(() => ({ near: [], byPage: {}, failure: null }));
  let requests: PicturePlan['requests'] = [];
  let isDrawing = false;
  let lastDetailId = 0;

  const picturesOf = (pageIndex: number) => store.getState().byPage[pageIndex] ?? {};

  function update(pageIndex: number, change: PagePictures) {
    const { near, byPage } = store.getState();
    if (!near.includes(pageIndex)) return;
    store.setState({ byPage: { ...byPage, [pageIndex]: { ...byPage[pageIndex], ...change } } });
  }

  function isWanted(request: PageRequest | DetailRequest) {
    const { whole, details, damage } = picturesOf(request.pageIndex);
    if (damage) return false;
    if (!('shown' in request)) return whole?.widthPx !== request.widthPx;
    const latest = details?.at(-1);
    return latest?.pxPerPt !== request.pxPerPt || !covers(latest.region, request.shown);
  }

  const isDetailPlanned = (pageIndex: number) =>
    requests.some((request) => request.region && request.pageIndex === pageIndex);

  async function draw(request: PageRequest | DetailRequest) {
    const { pageIndex, region, widthPx } = request;
    try {
      const uri = await pdf.renderPage({ pageIndex, region, widthPx });
      if (!('shown' in request)) return update(pageIndex, { whole: { uri, widthPx } });
      if (!isDetailPlanned(pageIndex)) return;
      const detail = { id: ++lastDetailId, uri, region: request.region, pxPerPt: request.pxPerPt };
      update(pageIndex, { details: [...(picturesOf(pageIndex).details ?? []).slice(-1), detail] });
    } catch (error) {
      if (hasCode(error, 'cannotOpen')) update(pageIndex, { damage: error.reason });
      else if (!hasCode(error, 'cancelled')) store.setState({ failure: toAppError(error) });
      else requests = [];
    }
  }

  async function drawWanted() {
    if (isDrawing) return;
    isDrawing = true;
    const next = () => !store.getState().failure && requests.find(isWanted);
    for (let request = next(); request; request = next()) await draw(request);
    isDrawing = false;
  }

  function keepOnly(near: number[]) {
    const { near: before, byPage } = store.getState();
    if (near[0] === before[0] && near.length === before.length) return;
    const kept = near.map((pageIndex) => [pageIndex, byPage[pageIndex]]);
    store.setState({ near, byPage: Object.fromEntries(kept) });
  }

  return {
    store,
    follow(plan: PicturePlan) {
      requests = plan.requests;
      keepOnly(plan.near);
      for (const pageIndex of plan.isAtRest ? plan.near : []) {
        const isOutdated = picturesOf(pageIndex).details && !isDetailPlanned(pageIndex);
        if (isOutdated) update(pageIndex, { details: undefined });
      }
      void drawWanted();
    },
    retry() {
      store.setState({ failure: null });
      void drawWanted();
    },
    stop() {
      requests = [];
    },
  };
}
