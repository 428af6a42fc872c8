import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { handlePoint } from '@/domain/cropHandles';
import type { Corners } from '@/domain/geometry';
import type { StoredPath } from '@/domain/ports/files';
import type { Rotation } from '@/domain/scan';
import { NO_HANDLE } from '@/hooks/scan/useCropDrag';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import type { Size } from '@/utils/fit';

import { TurnedPicture } from '../TurnedPicture';

interface MagnifierProps {
  path: StoredPath;
  rotation: Rotation;
  /** The photo as it is shown. */
  size: Size;
  room: Size;
  corners: SharedValue<Corners>;
  held: SharedValue<number>;
}

const DIAMETER = 112;
const ZOOM = 2.5;
const INSET = 10;

/** Shows what is under the held handle, from the corner of the screen opposite the finger. */
export function Magnifier({ path, rotation, size, room, corners, held }: MagnifierProps) {
  const colors = useColors();
  const zoomed = { width: size.width * ZOOM, height: size.height * ZOOM };
  const point = useDerivedValue(() => handlePoint(corners.get(), Math.max(0, held.get())));

  const place = useAnimatedStyle(() => ({
    opacity: held.get() === NO_HANDLE ? 0 : 1,
    transform: [
      { translateX: point.get()[0] > 0.5 ? INSET : room.width - DIAMETER - INSET },
      { translateY: point.get()[1] > 0.5 ? INSET : room.height - DIAMETER - INSET },
    ],
  }));
  const aim = useAnimatedStyle(() => ({
    transform: [
      { translateX: DIAMETER / 2 - point.get()[0] * zoomed.width },
      { translateY: DIAMETER / 2 - point.get()[1] * zoomed.height },
    ],
  }));

  const hair = { backgroundColor: colors.primaryFill };
  return (
    <Animated.View
      aria-hidden
      testID="magnifier"
      style={[styles.glass, { backgroundColor: colors.stage }, place]}
    >
      <Animated.View style={[styles.photo, aim]}>
        <TurnedPicture path={path} rotation={rotation} size={zoomed} />
      </Animated.View>
      <View style={[styles.hairAcross, hair]} />
      <View style={[styles.hairDown, hair]} />
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: colors.onFill }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glass: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', top: 0, left: 0 },
  hairAcross: { position: 'absolute', width: 28, height: 2 },
  hairDown: { position: 'absolute', width: 2, height: 28 },
  rim: { borderWidth: 3, borderRadius: RADIUS.round },
});
