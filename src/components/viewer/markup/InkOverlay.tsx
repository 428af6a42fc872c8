import { Canvas, Group } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { penSizeOn, usePens } from '@/hooks/viewer/markup/pens';
import type { ToolHand } from '@/hooks/viewer/markup/useToolHand';
import { toStagePoint } from '@/hooks/viewer/placedPage';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';

import { WetInkPath } from './InkPath';

interface InkOverlayProps {
  viewpoint: LiveViewpoint;
  toolHand: ToolHand;
}

// Always the same value, so that an empty canvas is not redrawn as the pages scroll.
const NOWHERE: never[] = [];

/** The stroke being drawn has a canvas to itself, so its cost does not grow with the page's marks. */
export function InkOverlay({ viewpoint, toolHand: { wetInk, inkPage } }: InkOverlayProps) {
  const { color, sizePt } = usePens((pens) => pens.ink);
  const { zoom, scrollX, scrollY } = viewpoint;
  const { strokes } = wetInk;

  const transform = useDerivedValue(() => {
    const page = inkPage.get();
    if (!page || strokes.get().length === 0) return NOWHERE;
    const view = { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
    const { x, y } = toStagePoint(page, view, [0, 0]);
    return [{ translateX: x }, { translateY: y }, { scale: page.unitsPerPt * view.zoom }];
  });
  const width = useDerivedValue(() => {
    const page = inkPage.get();
    return page ? penSizeOn(page, sizePt) : sizePt;
  });

  return (
    <View style={styles.overlay}>
      <Canvas style={viewpoint.extent.stage}>
        <Group transform={transform}>
          <WetInkPath strokes={strokes} color={color} width={width} />
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
