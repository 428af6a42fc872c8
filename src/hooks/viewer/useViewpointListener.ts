import { useCallback, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LiveViewpoint } from './useViewpoint';
import type { Viewpoint } from './viewpoint';

/** Tells a memoised listener of the viewpoint, at first and at each move, on the app's thread. */
export function useViewpointListener(
  live: LiveViewpoint,
  listener: (viewpoint: Viewpoint) => void,
) {
  const { zoom, scrollX, scrollY } = live;
  useAnimatedReaction(
    // Not `read()`: Reanimated watches only the shared values that this function itself names.
    () => ({ zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() }),
    (viewpoint) => scheduleOnRN(listener, viewpoint),
    [listener],
  );
}

// Once for each scroll, and sooner than a document can be left and opened again.
const REST_MS = 300;

/** The same, but only of where the pages come to rest, even if the screen has gone by then. */
export function useRestListener(live: LiveViewpoint, listener: (viewpoint: Viewpoint) => void) {
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const onMove = useCallback(
    (viewpoint: Viewpoint) => {
      clearTimeout(restTimer.current);
      restTimer.current = setTimeout(() => listener(viewpoint), REST_MS);
    },
    [listener],
  );
  useViewpointListener(live, onMove);
}
