import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text } from './Text';

interface TabTitleProps {
  title: string;
  /** The actions at the right. */
  children?: ReactNode;
}

export function TabTitle({ title, children }: TabTitleProps) {
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="tabTitle" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: SPACE.xl,
    paddingRight: 14,
  },
  title: { flex: 1 },
});
