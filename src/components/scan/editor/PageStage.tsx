import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { ToastBar } from '@/components/ui/ToastBar';
import { Touchable } from '@/components/ui/Touchable';
import type { ScanPage } from '@/domain/scan';
import { useDragReport } from '@/hooks/useDragReport';
import { usePagePictures } from '@/hooks/scan/useScan';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MOTION_MS, SHADOW, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { fitInside } from '@/utils/fit';

import { turnedAspect, TurnedPicture } from '../TurnedPicture';
import { FILTER_LABELS } from './filterLabels';

interface PageStageProps {
  page: ScanPage;
  onStep(step: 1 | -1): void;
  onZoom(): void;
  onCrop(): void;
}

const SWIPE = 56;

export function PageStage({ page, onStep, onZoom, onCrop }: PageStageProps) {
  const colors = useColors();
  const { previews, error } = usePagePictures(page);
  const [room, onLayout] = useLayoutSize();
  const preview = previews[page.filter];

  const reportDrag = useDragReport();
  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: pull.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-SPACE.md, SPACE.md])
    // Android would follow the last finger alone, and a pinch would turn the page.
    .averageTouches(true)
    .onUpdate(({ translationX }) => {
      reportDrag(true);
      pull.set(translationX / 2);
    })
    .onEnd(({ translationX }, isLifted) => {
      reportDrag(false);
      if (isLifted && Math.abs(translationX) > SWIPE)
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
      pull.set(withTiming(0, { duration: MOTION_MS }));
    });
  const tap = Gesture.Tap()
    .enabled(preview !== undefined)
    .maxDistance(SPACE.md)
    .onStart(() => scheduleOnRN(onZoom));

  return (
    <View style={[styles.stage, { backgroundColor: colors.stage }]}>
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <View collapsable={false} onLayout={onLayout} style={styles.room}>
          {error && <ErrorState error={error} />}
          {!error && !preview && <Spinner label="Preparing the page" />}
          {!error && preview && room && (
            <Animated.View
              accessible
              role="img"
              aria-label={`Preview in ${FILTER_LABELS[page.filter]}`}
              style={[styles.paper, { backgroundColor: colors.paper }, pulled]}
            >
              <TurnedPicture
                key={page.id}
                path={preview.path}
                rotation={page.rotation}
                size={fitInside(turnedAspect(preview, page.rotation), room)}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {page.cropSource === 'unsure' && !error && (
        <Touchable onPress={onCrop} style={styles.flag}>
          <Pill icon="crop" text="No edges found. Check the crop" fill="warningFill" />
        </Touchable>
      )}
      {preview && (
        <IconButton
          icon="expand-outline"
          label="Look closer"
          color="onFill"
          fill="shade"
          isRound
          onPress={onZoom}
          style={styles.zoom}
        />
      )}
      <ToastBar />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: SPACE.md, overflow: 'hidden' },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: { position: 'absolute', boxShadow: SHADOW.paper },
  zoom: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  flag: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center', justifyContent: 'center' },
});
