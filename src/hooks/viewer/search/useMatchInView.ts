import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import type { PageRegion } from '@/domain/openPdf';
import type { PageSize } from '@/domain/geometry';
import { rangeRects } from '@/engine/pageText/ranges';

import type { PageLayout } from '../pageLayout';
import { pagesInView, withInView } from '../pagesInView';
import type { ReadText } from '../pageTexts';
import { placePage, toStageFrame } from '../placedPage';
import { usePageText } from '../usePageText';
import type { LiveViewpoint } from '../useViewpoint';
import { useRestListener } from '../useViewpointListener';
import type { Viewpoint } from '../viewpoint';
import type { Finding } from './createFinding';

export function useCurrentMatch(finding: Finding, readText: ReadText) {
  const current = useStore(finding.store, (state) => state.current);
  const text = usePageText(readText, current?.pageIndex, { matches: current?.ranges });
  return useMemo(() => {
    if (!current || !text) return null;
    return { pageIndex: current.pageIndex, rects: rangeRects(text, current.ranges[current.index]) };
  }, [current, text]);
}

interface Scene {
  pages: PageSize[];
  layout: PageLayout;
  viewpoint: LiveViewpoint;
}

/** Scrolls to each match as it becomes the current one. */
export function useMatchInView(finding: Finding, readText: ReadText, scene: Scene) {
  const { pages, layout, viewpoint } = scene;
  const match = useCurrentMatch(finding, readText);

  const reveal = useEffectEvent((pageIndex: number, rect: PageRegion) => {
    const from = viewpoint.read();
    const wanted = toStageFrame(placePage(layout, pages, pageIndex), from, rect);
    const target = withInView(layout, from, wanted);
    // A long glide would have every page on the way drawn.
    const isNear = Math.abs(target.scrollY - from.scrollY) < 2 * layout.extent.stage.height;
    scheduleOnUI(isNear ? viewpoint.glideTo : viewpoint.moveTo, target);
  });
  useEffect(() => {
    if (match?.rects.length) reveal(match.pageIndex, match.rects[0]);
  }, [match]);

  useRestListener(
    viewpoint,
    useCallback((at: Viewpoint) => finding.lookAt(pagesInView(layout, at)), [finding, layout]),
  );
}
