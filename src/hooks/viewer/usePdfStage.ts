import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Size } from '@/utils/fit';

import { useServices } from '../useServices';
import type { Markup } from './markup/createMarkup';
import { layOutPages } from './pageLayout';
import { pagesInView, readingPlaceOf } from './pagesInView';
import { placePage, shownRegion } from './placedPage';
import { useCurrentPage } from './useCurrentPage';
import { usePagePictures } from './usePagePictures';
import { useViewpoint } from './useViewpoint';
import { useRestListener, useViewpointListener } from './useViewpointListener';
import type { Viewpoint } from './viewpoint';

/** Lays a PDF's pages out, opens them at the reading place, and keeps up with where the user looks. */
export function usePdfStage(markup: Markup, stage: Size, footroom: number, readingPlace: number) {
  const { documentId, pdf, store, lookAt, letGoUnlessOn } = markup;
  const { marks } = useServices();
  const pages = useStore(store, (state) => state.pages);
  const layout = useMemo(() => layOutPages(pages, stage, footroom), [pages, stage, footroom]);
  const viewpoint = useViewpoint(layout, readingPlace);
  const pictures = usePagePictures(pdf, pages, layout, viewpoint);
  const { pageIndex, jumpTo } = useCurrentPage(layout, viewpoint);
  const { near, byPage } = pictures;
  const nearPages = useMemo(
    () => near.map((index) => placePage(layout, pages, index)),
    [near, layout, pages],
  );

  // The sizes of late pages are a guess until they are measured, which waits for the first picture.
  const hasPicture = near.some((index) => byPage[index]?.whole);
  useEffect(() => {
    if (hasPicture) void markup.measurePages();
  }, [markup, hasPicture]);

  const onMove = useCallback(
    (at: Viewpoint) =>
      lookAt(pageIndex, shownRegion(placePage(layout, pages, pageIndex), at, stage)),
    [lookAt, layout, pages, pageIndex, stage],
  );
  useViewpointListener(viewpoint, onMove);

  const onRest = useCallback(
    (at: Viewpoint) => {
      letGoUnlessOn(pagesInView(layout, at));
      void marks.keepReadingPlace(documentId, readingPlaceOf(layout, at));
    },
    [letGoUnlessOn, marks, documentId, layout],
  );
  useRestListener(viewpoint, onRest);

  return { pages, layout, viewpoint, pictures, nearPages, pageIndex, jumpTo };
}
