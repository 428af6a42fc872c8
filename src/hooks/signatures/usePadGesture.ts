import { useMemo } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Stroke } from '@/domain/marks';
import type { Size } from '@/utils/fit';

import { heldOnPage } from '../viewer/placedPage';
import type { WetInk } from '../viewer/useWetInk';

const LEAST_STEP = 1.5;
const NO_FINGER = -1;

/** The first finger writes, from the moment it lands. Any other, such as the edge of a hand, does not. */
export function usePadGesture(wetInk: WetInk, size: Size, onStroke: (stroke: Stroke) => void) {
  const fingerId = useSharedValue(NO_FINGER);

  return useMemo(() => {
    const { beginStroke, extendStroke, lastStroke, wipeStroke, letDry } = wetInk;
    const pad = { widthPt: size.width, heightPt: size.height };

    function keepStroke(id: number, points: Stroke) {
      onStroke(points);
      letDry(id);
    }
    const writerAmong = (touches: TouchData[]) => {
      'worklet';
      const finger = touches.find(({ id }) => id === fingerId.get());
      return finger && heldOnPage(pad, [finger.x, finger.y]);
    };

    return Gesture.Pan()
      .onTouchesDown(({ changedTouches }) => {
        if (fingerId.get() !== NO_FINGER) return;
        fingerId.set(changedTouches[0].id);
        beginStroke(writerAmong(changedTouches)!);
      })
      .onTouchesMove(({ changedTouches }) => {
        const point = writerAmong(changedTouches);
        if (point) extendStroke(point, LEAST_STEP);
      })
      .onTouchesUp(({ changedTouches }) => {
        if (!writerAmong(changedTouches)) return;
        fingerId.set(NO_FINGER);
        scheduleOnRN(keepStroke, lastStroke().id, lastStroke().points);
      })
      .onFinalize(() => {
        // A finger that never lifted was taken by Android, as a Back swipe or a palm is.
        if (fingerId.get() !== NO_FINGER) wipeStroke(lastStroke().id);
        fingerId.set(NO_FINGER);
      });
  }, [wetInk, size, onStroke, fingerId]);
}
