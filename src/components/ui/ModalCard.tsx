import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { useColors } from '@/theme/palette';

interface ModalCardProps {
  label: string;
  head: ReactNode;
  children: ReactNode;
  foot: ReactNode;
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
}

/** The body of a dialog or a sheet. Its content scrolls between a head and a foot that stay in view. */
export function ModalCard({ label, head, children, foot, style, contentStyle }: ModalCardProps) {
  const backgroundColor = useColors().card;
  // In large type, a head and a foot would together leave the content no room.
  const isHeadPinned = !useIsTypeLarge();
  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      style={[styles.card, { backgroundColor }, style]}
    >
      {isHeadPinned && head}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
        {!isHeadPinned && head}
        <View style={contentStyle}>{children}</View>
      </ScrollView>
      {foot}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, width: '100%' },
  scroller: { flexGrow: 0 },
});
