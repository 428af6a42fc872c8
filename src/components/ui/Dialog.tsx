import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { ModalCard } from './ModalCard';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer: ReactNode;
}

export function Dialog({ title, onClose, children, footer }: DialogProps) {
  const marginBottom = useBottomClearance() + SPACE.lg;
  return (
    <Overlay place="center" onClose={onClose}>
      <ModalCard
        label={title}
        head={
          <Text role="heading" variant="title">
            {title}
          </Text>
        }
        foot={<View style={styles.footer}>{footer}</View>}
        style={[styles.dialog, { marginBottom }]}
        contentStyle={styles.content}
      >
        {children}
      </ModalCard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxWidth: 340,
    padding: SPACE.xxl,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.dialog,
  },
  content: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.md },
});
