import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { dragHandle, handlePoint } from '@/domain/cropHandles';
import type { Corners } from '@/domain/geometry';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import type { Size } from '@/utils/fit';

interface CropHandleProps {
  handle: number;
  held: SharedValue<number>;
  corners: SharedValue<Corners>;
  size: Size;
}

const LABELS = [
  ...['Top left', 'Top right', 'Bottom right', 'Bottom left'].map((place) => `${place} corner`),
  ...['Top', 'Right', 'Bottom', 'Left'].map((place) => `${place} side`),
];

const STEP = 0.02;
const NUDGES = [
  { name: 'left', label: 'Move left', drag: [-STEP, 0] },
  { name: 'right', label: 'Move right', drag: [STEP, 0] },
  { name: 'up', label: 'Move up', drag: [0, -STEP] },
  { name: 'down', label: 'Move down', drag: [0, STEP] },
] as const;
const ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

const CORNER = { width: 26, height: 26, borderWidth: 3 };
const SIDE = { width: 30, height: 11, borderWidth: 2 };

export function CropHandle({ handle, held, corners, size }: CropHandleProps) {
  const colors = useColors();
  const { width, height, borderWidth } = handle < 4 ? CORNER : SIDE;

  const place = useAnimatedStyle(() => {
    const crop = corners.get();
    const [x, y] = handlePoint(crop, handle);
    const from = crop[handle % 4];
    const to = crop[(handle + 1) % 4];
    const angle = Math.atan2((to[1] - from[1]) * size.height, (to[0] - from[0]) * size.width);
    return {
      transform: [
        { translateX: x * size.width - width / 2 },
        { translateY: y * size.height - height / 2 },
        { rotate: `${angle.toFixed(3)}rad` },
        { scale: held.get() === handle ? 1.3 : 1 },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={LABELS[handle]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
        const moved = nudge && dragHandle(corners.get(), handle, nudge.drag);
        if (moved) corners.set(moved);
      }}
      style={[
        styles.handle,
        {
          width,
          height,
          borderWidth,
          backgroundColor: colors.primaryFill,
          borderColor: colors.onFill,
        },
        place,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, left: 0, borderRadius: RADIUS.round },
});
