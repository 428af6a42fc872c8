import { View } from 'react-native';

import { StoredImage } from '@/components/ui/StoredImage';
import type { PixelSize } from '@/domain/geometry';
import type { StoredPath } from '@/domain/ports/files';
import type { Rotation } from '@/domain/scan';
import type { Size } from '@/utils/fit';

interface TurnedPictureProps {
  path: StoredPath;
  rotation: Rotation;
  /** After turning. */
  size: Size;
  /** Decodes every pixel, where Android would decode only enough for `size`. */
  isZoomable?: boolean;
}

/** Width over height, after turning. */
export const turnedAspect = ({ widthPx, heightPx }: PixelSize, rotation: Rotation) =>
  rotation % 180 === 0 ? widthPx / heightPx : heightPx / widthPx;

export function TurnedPicture({ path, rotation, size, isZoomable }: TurnedPictureProps) {
  const upright = rotation % 180 === 0 ? size : { width: size.height, height: size.width };
  const left = (size.width - upright.width) / 2;
  const top = (size.height - upright.height) / 2;
  return (
    <View aria-hidden style={size}>
      <StoredImage
        path={path}
        contentFit="cover"
        allowDownscaling={!isZoomable}
        style={[
          upright,
          { position: 'absolute', left, top, transform: [{ rotate: `${rotation}deg` }] },
        ]}
      />
    </View>
  );
}
