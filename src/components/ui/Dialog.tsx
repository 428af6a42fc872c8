import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer: ReactNode;
}

export function Dialog({ title, onClose, children, footer }: DialogProps) {
  const colors = useColors();
  const marginBottom = useBottomClearance() + SPACE.lg;
  return (
    <Overlay place="center" onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[styles.dialog, { backgroundColor: colors.card, marginBottom }]}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    gap: SPACE.md,
    padding: SPACE.xxl,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.dialog,
  },
  scroller: { flexGrow: 0 },
  content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
