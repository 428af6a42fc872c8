import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { useStageGestures } from '@/hooks/viewer/useStageGestures';
import type { LiveViewpoint } from '@/hooks/viewer/useViewpoint';
import { useColors } from '@/theme/palette';

interface StageProps {
  label: string;
  viewpoint: LiveViewpoint;
  /** A `Paper` for each page. */
  children: ReactNode;
}

const ACTIONS = [
  { name: 'down', label: 'Scroll down' },
  { name: 'up', label: 'Scroll up' },
  { name: 'left', label: 'Scroll left' },
  { name: 'right', label: 'Scroll right' },
  { name: 'zoom', label: 'Zoom in or out' },
];

// In stages. A little of what was on screen stays, to keep one's place by.
const STEPS: Record<string, [across: number, down: number]> = {
  down: [0, 0.8],
  up: [0, -0.8],
  left: [-0.8, 0],
  right: [0.8, 0],
};

/** The window on the pages, which takes the touches that scroll and zoom them. */
export function Stage({ label, viewpoint, children }: StageProps) {
  const colors = useColors();
  const { gesture, scrollBy, toggleZoom } = useStageGestures(viewpoint);
  const { width, height } = viewpoint.extent.stage;

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const step = STEPS[actionName];
    if (step) scheduleOnUI(scrollBy, step[0] * width, step[1] * height);
    else scheduleOnUI(toggleZoom, width / 2, height / 2);
  }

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
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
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
