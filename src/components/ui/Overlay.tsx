import { BlurView } from 'expo-blur';
import { type ReactNode, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useSceneChange } from '@/hooks/useSceneChange';
import { putOverlay, removeOverlay } from '@/store/overlays';
import { noteTap } from '@/store/tapShield';
import { MOTION_MS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface OverlayProps {
  place: 'bottom' | 'center';
  onClose(): void;
  /** Where closing cannot be taken back, a stray tap must not do it. */
  ignoresBackdrop?: boolean;
  children: ReactNode;
}

const RISE = 64;

/** Lifts its children over the whole app, on a backdrop, for as long as it is mounted. */
export function Overlay(props: OverlayProps) {
  const id = useId();
  // Typing would otherwise go on into a field that is now covered.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => putOverlay(id, <Layer {...props} />), [id, props]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}

function Layer({ place, onClose, ignoresBackdrop, children }: OverlayProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const shown = useSharedValue(0);
  useSceneChange();
  useBackButton(onClose);
  useEffect(() => shown.set(withTiming(1, { duration: MOTION_MS })), [shown]);

  const rise = place === 'bottom' ? RISE : 0;
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const lift = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * rise }] }));

  return (
    <Animated.View style={[styles.layer, fade]}>
      <BlurView intensity={12} tint="dark" style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.frame, styles[place], lift]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            noteTap();
            if (!ignoresBackdrop) onClose();
          }}
          style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        />
        <View style={[styles.topGap, { height: insets.top + SPACE.lg }]} />
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  frame: { flex: 1, alignItems: 'center' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACE.xl },
  backdrop: { position: 'absolute', top: -RISE, right: 0, bottom: 0, left: 0 },
  topGap: { pointerEvents: 'none' },
});
