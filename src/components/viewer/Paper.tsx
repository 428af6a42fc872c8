import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Frame } from '@/hooks/viewer/pageLayout';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/palette';

import { onPixel, placedAt } from './placement';

interface PaperProps {
  label: string;
  frame: Frame;
  viewpoint: LiveViewpoint;
  fill?: ColorName;
  /** The layers, bottom to top. They are laid out as at zoom 1, and share this one transform. */
  children: ReactNode;
}

/**
 * One page on the stage. Each places itself: one view around a long document would be millions of
 * pixels high, where Android's 32-bit positions are no longer exact and the pages would shake.
 */
export function Paper({ label, frame, viewpoint, fill = 'paper', children }: PaperProps) {
  const colors = useColors();
  const pixelRatio = useWindowDimensions().scale;
  const { zoom, scrollX, scrollY } = viewpoint;
  const { left, top } = frame;
  const width = onPixel(frame.width, pixelRatio);
  const height = onPixel(frame.height, pixelRatio);

  const place = useAnimatedStyle(() => {
    const x = onPixel(left * zoom.get() - scrollX.get(), pixelRatio);
    const y = onPixel(top * zoom.get() - scrollY.get(), pixelRatio);
    return { transform: placedAt(x, y, zoom.get(), { width, height }) };
  });

  return (
    <Animated.View
      role="img"
      aria-label={label}
      style={[styles.paper, { width, height, backgroundColor: colors[fill] }, place]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
