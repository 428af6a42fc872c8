import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { HANDLE_COUNT } from '@/domain/cropHandles';
import type { Corners, PixelSize } from '@/domain/geometry';
import type { StoredPath } from '@/domain/ports/files';
import type { Rotation } from '@/domain/scan';
import { CROP_MARGIN, useCropDrag } from '@/hooks/scan/useCropDrag';
import { fitInside, type Size } from '@/utils/fit';

import { turnedAspect, TurnedPicture } from '../TurnedPicture';
import { CropHandle } from './CropHandle';
import { CropOutline } from './CropOutline';
import { Magnifier } from './Magnifier';

interface CropBoardProps {
  photo: PixelSize & { path: StoredPath };
  rotation: Rotation;
  corners: SharedValue<Corners>;
  room: Size;
}

export function CropBoard({ photo, rotation, corners, room }: CropBoardProps) {
  const size = fitInside(turnedAspect(photo, rotation), {
    width: room.width - 2 * CROP_MARGIN,
    height: room.height - 2 * CROP_MARGIN,
  });
  const { gesture, held } = useCropDrag(corners, size);

  return (
    <View style={[StyleSheet.absoluteFill, styles.room]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          <View style={styles.photo}>
            <TurnedPicture path={photo.path} rotation={rotation} size={size} />
            <CropOutline corners={corners} size={size} />
            {Array.from({ length: HANDLE_COUNT }, (_, handle) => (
              <CropHandle key={handle} handle={handle} held={held} corners={corners} size={size} />
            ))}
          </View>
        </View>
      </GestureDetector>
      <Magnifier
        path={photo.path}
        rotation={rotation}
        size={size}
        room={room}
        corners={corners}
        held={held}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center' },
  board: { padding: CROP_MARGIN },
  photo: { pointerEvents: 'none' },
});
