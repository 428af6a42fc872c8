import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Spinner } from '@/components/ui/Spinner';
import { StoredImage } from '@/components/ui/StoredImage';
import { AppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import { type Frame, layOutImage } from '@/hooks/viewer/pageLayout';
import { useViewpoint } from '@/hooks/viewer/useViewpoint';
import { useColors } from '@/theme/palette';
import { fitInside, type Size } from '@/utils/fit';

import { Paper } from './Paper';
import { placedAt } from './placement';
import { Stage } from './Stage';
import { ViewerFailure } from './ViewerFailure';

interface ImagePageProps {
  name: string;
  path: StoredPath;
  stage: Size;
  onShare?(): void;
}

// Every phone's graphics chip takes this, and it stays under the 100 MB that Android will draw.
const ZOOMED_SIDE_PX = 4096;

/** expo-image decodes a picture at the size of its view, so this view is large, and scaled down. */
function ZoomedPicture({ path, frame }: { path: StoredPath; frame: Frame }) {
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  // The small picture under it would show through wherever this one is transparent.
  const backgroundColor = isLoaded ? colors.paper : colors.clear;
  const side = ZOOMED_SIDE_PX / useWindowDimensions().scale;
  const size = fitInside(frame.width / frame.height, { width: side, height: side });
  const transform = placedAt(0, 0, frame.width / size.width, size);
  return (
    <View style={[styles.zoomed, size, { transform, backgroundColor }]}>
      <StoredImage
        path={path}
        contentFit="contain"
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function ImagePage({ name, path, stage, onShare }: ImagePageProps) {
  const [aspect, setAspect] = useState<number | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const layout = useMemo(() => layOutImage(aspect, stage), [aspect, stage]);
  const viewpoint = useViewpoint(layout);
  const [frame] = layout.frames;
  const { zoom } = viewpoint;

  useAnimatedReaction(
    () => zoom.get() > 1,
    (isNow, wasBefore) => {
      if (isNow !== wasBefore) scheduleOnRN(setIsZoomed, isNow);
    },
  );

  if (error) return <ViewerFailure error={error} onShare={onShare} />;
  return (
    <Stage label={name} viewpoint={viewpoint}>
      {!aspect && <Spinner label="Opening" />}
      <Paper label="Picture" frame={frame} viewpoint={viewpoint} fill={aspect ? 'paper' : 'clear'}>
        <StoredImage
          path={path}
          contentFit="contain"
          onLoad={({ source }) => setAspect((known) => known ?? source.width / source.height)}
          onError={() => setError(new AppError('cannotOpen', 'The picture is damaged.'))}
          style={StyleSheet.absoluteFill}
        />
        {isZoomed && <ZoomedPicture path={path} frame={frame} />}
      </Paper>
    </Stage>
  );
}

const styles = StyleSheet.create({
  zoomed: { position: 'absolute', left: 0, top: 0 },
});
