import { useLayoutEffect, useMemo, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { MOTION_MS } from '@/theme/metrics';

import type { Extent, PageLayout } from './pageLayout';
import { atReadingPlace, samePlaceIn } from './pagesInView';
import { keptInBounds, type Viewpoint } from './viewpoint';

export type LiveViewpoint = ReturnType<typeof useLiveViewpoint>;

/** The zoom and scroll of a stage. They live on the UI thread, and the methods are worklets. */
export function useLiveViewpoint(extent: Extent, start: Viewpoint) {
  const zoom = useSharedValue(start.zoom);
  const scrollX = useSharedValue(start.scrollX);
  const scrollY = useSharedValue(start.scrollY);

  return useMemo(() => {
    const read = (): Viewpoint => {
      'worklet';
      return { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
    };
    const moveTo = (wanted: Viewpoint) => {
      'worklet';
      const target = keptInBounds(extent, wanted);
      zoom.set(target.zoom);
      scrollX.set(target.scrollX);
      scrollY.set(target.scrollY);
    };
    const glideTo = (wanted: Viewpoint) => {
      'worklet';
      const target = keptInBounds(extent, wanted);
      zoom.set(withTiming(target.zoom, { duration: MOTION_MS }));
      scrollX.set(withTiming(target.scrollX, { duration: MOTION_MS }));
      scrollY.set(withTiming(target.scrollY, { duration: MOTION_MS }));
    };
    return { extent, zoom, scrollX, scrollY, read, moveTo, glideTo };
  }, [extent, zoom, scrollX, scrollY]);
}

/** The same for a column of pages. */
export function useViewpoint(layout: PageLayout, readingPlace = 0) {
  const viewpoint = useLiveViewpoint(layout.extent, atReadingPlace(layout, readingPlace));

  // Turning the phone lays the pages out anew, and the reader's place must not change with it.
  const shownLayout = useRef(layout);
  useLayoutEffect(() => {
    if (shownLayout.current === layout) return;
    scheduleOnUI(viewpoint.moveTo, samePlaceIn(layout, shownLayout.current, viewpoint.read()));
    shownLayout.current = layout;
  }, [layout, viewpoint]);

  return viewpoint;
}
