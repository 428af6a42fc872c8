import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { RADIUS, SPACE } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { ModalCard } from './ModalCard';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  ignoresBackdrop?: boolean;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ title, subtitle, onClose, ignoresBackdrop, children, footer }: SheetProps) {
  const paddingBottom = useBottomClearance() + SPACE.lg;
  const head = (
    <View style={styles.head}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text color="secondText">{subtitle}</Text> : null}
      </View>
      <IconButton icon="close" label="Close" color="secondText" onPress={onClose} />
    </View>
  );
  return (
    <Overlay place="bottom" onClose={onClose} ignoresBackdrop={ignoresBackdrop}>
      <ModalCard
        label={title}
        head={head}
        foot={footer ? <View style={styles.footer}>{footer}</View> : null}
        style={[styles.sheet, { paddingBottom }]}
        contentStyle={styles.content}
      >
        {children}
      </ModalCard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    paddingLeft: SPACE.xxl,
    paddingRight: SPACE.md,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: SPACE.lg, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xxl },
  footer: { gap: SPACE.md, paddingTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
