import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { OpenPdf } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';

import type { PageLayout } from './pageLayout';
import { createPagePictures } from './pagePictures';
import { planPictures } from './picturePlan';
import type { LiveViewpoint } from './useViewpoint';
import { useViewpointListener } from './useViewpointListener';
import type { Viewpoint } from './viewpoint';

// Longer than a dropped frame or two, and shorter than the eye takes to settle on the text.
const REST_MS = 70;
// The crawl at the end of a fling, or the tremor of a held finger, counts as rest.
const CRAWL_PER_FRAME = 1;

const isCrawl = (from: Viewpoint, to: Viewpoint) =>
  from.zoom === to.zoom &&
  Math.hypot(to.scrollX - from.scrollX, to.scrollY - from.scrollY) < CRAWL_PER_FRAME;

/** The pages near the stage and their pictures, kept up with the viewpoint. */
export function usePagePictures(
  pdf: OpenPdf,
  pages: PageSize[],
  layout: PageLayout,
  live: LiveViewpoint,
) {
  const pixelRatio = useWindowDimensions().scale;
  const pictures = useMemo(() => createPagePictures(pdf), [pdf]);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastViewpoint = useRef<Viewpoint>(undefined);

  const onMove = useCallback(
    (viewpoint: Viewpoint) => {
      const follow = (isAtRest: boolean) =>
        pictures.follow(planPictures({ pages, layout, viewpoint, pixelRatio }, isAtRest));
      follow(isCrawl(lastViewpoint.current ?? viewpoint, viewpoint));
      lastViewpoint.current = viewpoint;
      clearTimeout(restTimer.current);
      restTimer.current = setTimeout(() => follow(true), REST_MS);
    },
    [pictures, pages, layout, pixelRatio],
  );
  useViewpointListener(live, onMove);

  useEffect(
    () => () => {
      clearTimeout(restTimer.current);
      pictures.stop();
    },
    [pictures],
  );

  return { ...useStore(pictures.store), retry: pictures.retry };
}
