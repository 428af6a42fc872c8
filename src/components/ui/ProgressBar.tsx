import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS, RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface ProgressBarProps {
  label: string;
  /** 0–1. */
  share: number;
}

// A sliver shows that the work has begun.
const LEAST_SHARE = 0.03;

export function ProgressBar({ label, share }: ProgressBarProps) {
  const colors = useColors();
  const growth = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(Math.max(LEAST_SHARE, share), { duration: MOTION_MS }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, growth]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
