import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme/palette';

/** Fills its parent while what belongs there is on its way. */
export function Spinner({ label }: { label: string }) {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      size="large"
      color={colors.primary}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
