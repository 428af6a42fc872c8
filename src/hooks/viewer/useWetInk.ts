import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { smoothStroke } from '@/domain/markGeometry';
import type { PagePoint, Stroke } from '@/domain/marks';

export type WetInk = ReturnType<typeof useWetInk>;

// Long enough for a new canvas to show its first frame, so that a stroke never blinks.
const DRYING_MS = 300;

export function pathOfStrokes(strokes: Stroke[]) {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (const stroke of strokes) smoothStroke(stroke, builder);
  return builder.detach();
}

/**
 * The stroke under the finger, which is the last, and those that are not yet shown where they are
 * kept. They live on the UI thread, and all but `letDry` are worklets.
 */
export function useWetInk() {
  const strokes = useSharedValue<{ id: number; points: Stroke }[]>([]);
  const lastId = useSharedValue(0);

  return useMemo(() => {
    const wipeStroke = (id: number) => {
      'worklet';
      strokes.set(strokes.get().filter((stroke) => stroke.id !== id));
    };
    const beginStroke = (point: PagePoint) => {
      'worklet';
      lastId.set(lastId.get() + 1);
      strokes.set([...strokes.get(), { id: lastId.get(), points: [point] }]);
    };
    /** A step shorter than `leastStep` is the finger's tremor, and would roughen the line. */
    const extendStroke = (point: PagePoint, leastStep: number) => {
      'worklet';
      const all = strokes.get();
      const { id, points } = all[all.length - 1];
      const last = points[points.length - 1];
      if (Math.hypot(point[0] - last[0], point[1] - last[1]) < leastStep) return;
      strokes.set([...all.slice(0, -1), { id, points: points.concat([point]) }]);
    };
    const lastStroke = () => {
      'worklet';
      return strokes.get()[strokes.get().length - 1];
    };
    const letDry = (id: number) => void setTimeout(() => scheduleOnUI(wipeStroke, id), DRYING_MS);
    return { strokes, beginStroke, extendStroke, lastStroke, wipeStroke, letDry };
  }, [strokes, lastId]);
}
