import { Canvas, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { between } from '@/domain/cropHandles';
import { type Corners, type PhotoPoint, WHOLE_PHOTO } from '@/domain/geometry';
import { useColors } from '@/theme/palette';
import type { Size } from '@/utils/fit';

interface CropOutlineProps {
  corners: SharedValue<Corners>;
  size: Size;
}

function lineThrough(points: readonly PhotoPoint[], { width, height }: Size) {
  'worklet';
  const places = points.map(([x, y]) => `${(x * width).toFixed(2)} ${(y * height).toFixed(2)}`);
  return `M${places.join('L')}Z`;
}

export function CropOutline({ corners, size }: CropOutlineProps) {
  const colors = useColors();
  const outline = useDerivedValue(() => lineThrough(corners.get(), size));
  // Wound against the photo's own outline, the crop is a hole in it.
  const outside = useDerivedValue(
    () => lineThrough(WHOLE_PHOTO, size) + lineThrough([...corners.get()].reverse(), size),
  );
  const thirds = useDerivedValue(() => {
    const [a, b, c, d] = corners.get();
    return [1 / 3, 2 / 3]
      .map(
        (share) =>
          lineThrough([between(a, b, share), between(d, c, share)], size) +
          lineThrough([between(a, d, share), between(b, c, share)], size),
      )
      .join('');
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <Canvas style={size}>
        <Path path={outside} color={colors.shade} />
        <Path path={thirds} color={colors.primary} opacity={0.45} style="stroke" strokeWidth={1} />
        <Path path={outline} color={colors.primary} style="stroke" strokeWidth={2} />
      </Canvas>
    </View>
  );
}
