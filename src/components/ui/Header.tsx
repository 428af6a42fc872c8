import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An editor closes; a detail screen goes back. */
  way?: 'back' | 'close';
  onLeave?(): void;
  /** Beside wide actions a title cannot stand in the middle of the screen, so it starts at the left. */
  align?: 'center' | 'left';
  /** The actions at the right. */
  children?: ReactNode;
}

const WAYS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function Header(props: HeaderProps) {
  const { title, subtitle, way = 'back', onLeave = goBack, align = 'center', children } = props;
  const isCentered = align === 'center';
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...WAYS[way]} fill="panel" onPress={onLeave} />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="barTitle"
          maxFontSizeMultiplier={BAR_SCALE}
          numberOfLines={1}
          isCentered={isCentered}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="faintText"
            maxFontSizeMultiplier={BAR_SCALE}
            numberOfLines={1}
            isCentered={isCentered}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 14,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: TOUCH_TARGET },
  actions: { justifyContent: 'flex-end', gap: SPACE.xs },
  titles: { flex: 1 },
});
