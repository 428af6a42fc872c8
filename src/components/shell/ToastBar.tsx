import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { hideToast, useNotices } from '@/store/notices';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

const SHOWN_MS = 8000;
// Clears the tab bar with its raised button, and an editor's row of tools.
const LIFT = 88;

export function ToastBar() {
  const colors = useColors();
  const toast = useNotices((state) => state.toast);
  const bottom = useBottomClearance() + LIFT;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { bottom, backgroundColor: colors.toast }]}
    >
      <Text color="onToast" numberOfLines={2} style={styles.text}>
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
          <Text variant="strong" color="toastAction">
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
  text: { flex: 1, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
