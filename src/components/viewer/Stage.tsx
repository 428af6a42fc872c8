import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { EMPTY_HAND, type Hand } from '@/hooks/viewer/hand';
import { useStageGestures } from '@/hooks/viewer/useStageGestures';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';
import { useColors } from '@/theme/palette';

import { type NamedAction, offerActions } from './offerActions';

interface StageProps {
  label: string;
  viewpoint: LiveViewpoint;
  hand?: Hand;
  /** What the hand does, for a screen reader. */
  actions?: NamedAction[];
  /** A `Paper` for each page. */
  children: ReactNode;
}

// Of the stage. A little of what was on screen stays, to keep one's place by.
const STEP = 0.8;

/** The window on the pages, which takes the touches that scroll and zoom them. */
export function Stage({ label, viewpoint, hand = EMPTY_HAND, actions = [], children }: StageProps) {
  const colors = useColors();
  const { gesture, scrollBy, toggleZoom } = useStageGestures(viewpoint, hand);
  const { width, height } = viewpoint.extent.stage;

  const moves = [
    { label: 'Scroll down', run: () => scheduleOnUI(scrollBy, 0, STEP * height) },
    { label: 'Scroll up', run: () => scheduleOnUI(scrollBy, 0, -STEP * height) },
    { label: 'Scroll left', run: () => scheduleOnUI(scrollBy, -STEP * width, 0) },
    { label: 'Scroll right', run: () => scheduleOnUI(scrollBy, STEP * width, 0) },
    { label: 'Zoom in or out', run: () => scheduleOnUI(toggleZoom, width / 2, height / 2) },
  ];

  // Spread in, as React Native's own views have no such event and ignore the prop.
  const wheel = {
    onWheel: ({ deltaX, deltaY }: WheelEvent) => scheduleOnUI(scrollBy, deltaX, deltaY),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="document"
        aria-label={label}
        {...offerActions([...moves, ...actions])}
        style={[styles.stage, { backgroundColor: colors.stage }]}
        {...wheel}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
