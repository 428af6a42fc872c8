import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { type Accent, tintOf } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  accent?: Accent;
  title?: string;
  hint: string;
  /** The keyboard covers its lower part, so the words stand at the top, without the picture. */
  isUnderKeyboard?: boolean;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState(props: EmptyStateProps) {
  const { icon, accent = 'blue', title, hint, isUnderKeyboard, children } = props;
  const isTypeLarge = useIsTypeLarge();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.state, isUnderKeyboard && styles.fromTop]}
    >
      {!isTypeLarge && !isUnderKeyboard && (
        <View style={[styles.disc, { backgroundColor: tintOf(accent) }]}>
          <Icon name={icon} accent={accent} size={48} />
        </View>
      )}
      {title ? (
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="secondText" isCentered style={styles.measure}>
        {hint}
      </Text>
      {children ? <View style={[styles.actions, styles.measure]}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.wide,
  },
  fromTop: { justifyContent: 'flex-start' },
  disc: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.md,
    borderRadius: RADIUS.round,
  },
  measure: { maxWidth: 320 },
  actions: { minWidth: 220, gap: SPACE.md, marginTop: SPACE.lg },
});
