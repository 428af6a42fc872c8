import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

export function Card({ style, ...rest }: ViewProps) {
  const colors = useColors();
  const look = { backgroundColor: colors.panel, borderColor: colors.border };
  return <View style={[styles.card, look, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.card },
});
