import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Pill } from '@/components/ui/Pill';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MOTION_MS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { fitInside } from '@/utils/fit';

interface ViewfinderFrameProps {
  /** The frame blinks each time that this grows by one. */
  shotCount: number;
  hint?: string;
  children: ReactNode;
}

const INSET = SPACE.lg;
const BRACKETS = [
  { top: INSET, left: INSET },
  { top: INSET, right: INSET },
  { bottom: INSET, right: INSET },
  { bottom: INSET, left: INSET },
];

export function ViewfinderFrame({ shotCount, hint, children }: ViewfinderFrameProps) {
  const colors = useColors();
  const [room, onLayout] = useLayoutSize();
  const flash = useSharedValue(0);
  const flashing = useAnimatedStyle(() => ({ opacity: flash.get() }));

  const counted = useRef(shotCount);
  useEffect(() => {
    if (shotCount === counted.current + 1) {
      flash.set(
        withSequence(withTiming(0.6, { duration: 0 }), withTiming(0, { duration: MOTION_MS })),
      );
    }
    counted.current = shotCount;
  }, [flash, shotCount]);

  return (
    <View onLayout={onLayout} style={styles.room}>
      {room && (
        <View style={[styles.frame, fitInside(room.width > room.height ? 4 / 3 : 3 / 4, room)]}>
          {children}
          {BRACKETS.map((place, turns) => (
            <View
              key={turns}
              style={[
                styles.bracket,
                place,
                { borderColor: colors.onFill, transform: [{ rotate: `${turns * 90}deg` }] },
              ]}
            />
          ))}
          {hint ? <Pill text={hint} style={styles.hint} /> : null}
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.paper }, flashing]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden' },
  bracket: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: 8,
  },
  hint: { position: 'absolute', bottom: INSET, alignSelf: 'center', maxWidth: '72%' },
});
