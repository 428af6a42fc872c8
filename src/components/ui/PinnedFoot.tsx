import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

/** Holds a screen's main buttons under what scrolls. */
export function PinnedFoot({ children }: { children: ReactNode }) {
  return <View style={[styles.foot, { borderColor: useColors().border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  foot: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg, borderTopWidth: 1 },
});
