import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { hideToast, useNotices } from '@/store/notices';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastBarProps {
  bottom?: number;
  isLasting?: boolean;
}

/** Clear of the raised Scan button. */
export const ABOVE_TAB_BAR = SPACE.wide;

const READING_MS = 4000;
const ACTING_MS = 8000;

/** Floats at the foot of its parent, which a screen picks so that no control is covered. */
export function ToastBar({ bottom = SPACE.md, isLasting }: ToastBarProps) {
  const colors = useColors();
  const isFocused = useIsFocused();
  const toast = useNotices((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast || isLasting) return;
    const timer = setTimeout(hideToast, toast.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast, isLasting]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View
      collapsable={false}
      role="status"
      aria-live="polite"
      style={[styles.bar, { bottom, backgroundColor: colors.toast }, !action && styles.passing]}
    >
      <Text color="onToast" maxFontSizeMultiplier={BAR_SCALE} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.run();
          }}
        >
          <Text variant="strong" color="toastAction" maxFontSizeMultiplier={BAR_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.dialog,
  },
  passing: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
