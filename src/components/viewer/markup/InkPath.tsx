import { type AnimatedProp, Path, type SkPath } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { pathOfStrokes, type WetInk } from '@/hooks/viewer/useWetInk';

interface Nib {
  color: string;
  width: AnimatedProp<number>;
}

export function InkPath({ width, ...rest }: Nib & { path: AnimatedProp<SkPath> }) {
  return <Path style="stroke" strokeWidth={width} strokeCap="round" strokeJoin="round" {...rest} />;
}

/** Follows the finger on the UI thread, whatever the app's own thread is doing. */
export function WetInkPath({ strokes, ...nib }: Nib & Pick<WetInk, 'strokes'>) {
  const path = useDerivedValue(() => pathOfStrokes(strokes.get().map(({ points }) => points)));
  return <InkPath path={path} {...nib} />;
}
