import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Paper } from '@/components/viewer/Paper';
import { Stage } from '@/components/viewer/Stage';
import type { Picture, Rotation, ScanPage } from '@/domain/scan';
import { usePagePictures } from '@/hooks/scan/useScan';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { layOutImage } from '@/hooks/viewer/pageLayout';
import { useViewpoint } from '@/hooks/viewer/useViewpoint';
import type { Size } from '@/utils/fit';

import { turnedAspect, TurnedPicture } from '../TurnedPicture';
import { FILTER_LABELS } from './filterLabels';

export function CloseUp({ page }: { page: ScanPage }) {
  const preview = usePagePictures(page).previews[page.filter];
  const [stage, onLayout] = useLayoutSize();
  return (
    <Screen fill="stage">
      <Header way="close" title={`Page ${page.order + 1}`} subtitle={FILTER_LABELS[page.filter]} />
      <View onLayout={onLayout} style={styles.stage}>
        {stage && preview ? (
          <Zoomable preview={preview} rotation={page.rotation} stage={stage} />
        ) : (
          <Spinner label="Preparing the page" />
        )}
      </View>
    </Screen>
  );
}

function Zoomable({
  preview,
  rotation,
  stage,
}: {
  preview: Picture;
  rotation: Rotation;
  stage: Size;
}) {
  const aspect = turnedAspect(preview, rotation);
  const layout = useMemo(() => layOutImage(aspect, stage), [aspect, stage]);
  const viewpoint = useViewpoint(layout);
  const [frame] = layout.frames;
  const size = { width: frame.width, height: frame.height };
  return (
    <Stage label="Close-up" viewpoint={viewpoint}>
      <Paper label="The page" frame={frame} viewpoint={viewpoint}>
        <TurnedPicture path={preview.path} rotation={rotation} size={size} isZoomable />
      </Paper>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
