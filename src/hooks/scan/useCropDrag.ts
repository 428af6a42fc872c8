import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { dragHandle, HANDLE_COUNT, handlePoint } from '@/domain/cropHandles';
import { type Corners, WHOLE_PHOTO } from '@/domain/geometry';
import type { Size } from '@/utils/fit';

import { useDragReport } from '../useDragReport';

/** Around the photo. Wider than the strip where Android's Back gesture starts, 40 at most. */
export const CROP_MARGIN = 44;

// The nearest handle within this is taken, so the finger need not cover what it moves.
const REACH = 64;

export const NO_HANDLE = -1;

/** One drag for all handles, on a view that holds the photo and its margin. */
export function useCropDrag(corners: SharedValue<Corners>, { width, height }: Size) {
  const reportDrag = useDragReport();
  const held = useSharedValue(NO_HANDLE);
  const start = useSharedValue({ corners: WHOLE_PHOTO, x: 0, y: 0 });

  const gesture = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      let nearest = REACH;
      for (let handle = 0; handle < HANDLE_COUNT; handle++) {
        const [across, down] = handlePoint(corners.get(), handle);
        const away = Math.hypot(across * width + CROP_MARGIN - x, down * height + CROP_MARGIN - y);
        if (away >= nearest) continue;
        nearest = away;
        held.set(handle);
      }
      start.set({ corners: corners.get(), x, y });
    })
    .onUpdate(({ x, y }) => {
      reportDrag(true);
      if (held.get() === NO_HANDLE) return;
      const from = start.get();
      const drag = [(x - from.x) / width, (y - from.y) / height] as const;
      const moved = dragHandle(from.corners, held.get(), drag);
      if (moved) corners.set(moved);
    })
    .onEnd(({ numberOfPointers }, isLifted) => {
      reportDrag(false);
      if (held.get() === NO_HANDLE) return;
      // Android took the finger, as for a Back swipe that began within a handle's reach.
      if (!isLifted && numberOfPointers < 2) corners.set(start.get().corners);
    })
    .onFinalize(() => held.set(NO_HANDLE));

  return { gesture, held };
}
