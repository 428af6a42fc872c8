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
