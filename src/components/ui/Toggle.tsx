import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS, RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  /** With it, the words take the row and the switch stands at its end. */
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const TRAVEL = 18;

/** A switch whose label is part of its target. */
export function Toggle({ label, hint, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: MOTION_MS }) }],
  }));
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      {hint ? (
        <View style={styles.words}>
          <Text variant="rowTitle">{label}</Text>
          <Text variant="meta" color="secondText">
            {hint}
          </Text>
        </View>
      ) : (
        <Text variant="label" maxFontSizeMultiplier={BAR_SCALE}>
          {label}
        </Text>
      )}
      <View style={[styles.track, { backgroundColor: colors[isOn ? 'primaryFill' : 'faintText'] }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  track: { width: 26 + TRAVEL, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.round },
});
