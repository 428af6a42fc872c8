import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { InkPath, WetInkPath } from '@/components/viewer/markup/InkPath';
import type { Ink, Stroke } from '@/domain/marks';
import { usePadGesture } from '@/hooks/signatures/usePadGesture';
import { pathOfStrokes, useWetInk } from '@/hooks/viewer/useWetInk';
import { LIGHT } from '@/theme/colors';
import { ON_PAPER } from '@/theme/inks';
import { SPACE } from '@/theme/metrics';
import { PaletteContext } from '@/theme/palette';
import type { Size } from '@/utils/fit';

interface PadSurfaceProps {
  ink: Ink;
  size: Size;
  onStroke(stroke: Stroke): void;
}

const SQUARE = 14;

/** The chequer that stands for transparency. */
function chequerOf({ width, height }: Size) {
  let path = '';
  for (let row = 0; row * SQUARE < height; row++) {
    for (let column = row % 2; column * SQUARE < width; column += 2) {
      path += `M${column * SQUARE} ${row * SQUARE}h${SQUARE}v${SQUARE}h-${SQUARE}z`;
    }
  }
  return Skia.Path.MakeFromSVGString(path)!;
}

export function PadSurface({ ink, size, onStroke }: PadSurfaceProps) {
  const wetInk = useWetInk();
  const { strokes } = wetInk;
  const gesture = usePadGesture(wetInk, size, onStroke);
  const chequer = useMemo(() => chequerOf(size), [size]);
  const written = useMemo(() => pathOfStrokes(ink.strokes), [ink.strokes]);
  const isBlank = ink.strokes.length === 0;
  const prompt = useAnimatedStyle(() => ({
    opacity: isBlank && strokes.get().length === 0 ? 1 : 0,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Signature pad" style={StyleSheet.absoluteFill}>
        <Canvas style={size}>
          <Path path={chequer} color={LIGHT.panel} />
          <InkPath path={written} color={ink.color} width={ink.widthPt} />
          <WetInkPath strokes={strokes} color={ink.color} width={ink.widthPt} />
        </Canvas>
        <View style={styles.line}>
          <Animated.View style={prompt}>
            <PaletteContext value={LIGHT}>
              <Text color="secondText" isCentered>
                Sign or write your initials here
              </Text>
            </PaletteContext>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: '68%',
    left: SPACE.xxl,
    right: SPACE.xxl,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: ON_PAPER.rule,
    pointerEvents: 'none',
  },
});
