import { useCallback, useRef, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { PageLayout } from './pageLayout';
import { atTopOfPage, currentPageIndex } from './pagesInView';
import type { LiveViewpoint } from './useViewpoint';
import { useViewpointListener } from './useViewpointListener';
import type { Viewpoint } from './viewpoint';

export function useCurrentPage(layout: PageLayout, live: LiveViewpoint) {
  const [pageIndex, setPageIndex] = useState(0);
  // Small pages near the end cannot reach the top. The one asked for counts until the next scroll.
  const lastJump = useRef<{ pageIndex: number; scrollY: number }>(null);

  const onMove = useCallback(
    (viewpoint: Viewpoint) => {
      const jump = lastJump.current;
      if (viewpoint.scrollY === jump?.scrollY) return setPageIndex(jump.pageIndex);
      lastJump.current = null;
      setPageIndex(currentPageIndex(layout, viewpoint));
    },
    [layout],
  );
  useViewpointListener(live, onMove);

  function jumpTo(targetIndex: number, depth?: number) {
    const target = atTopOfPage(layout, live.read(), targetIndex, depth);
    lastJump.current = { pageIndex: targetIndex, scrollY: target.scrollY };
    setPageIndex(targetIndex);
    scheduleOnUI(live.moveTo, target);
  }

  return { pageIndex, jumpTo };
}
