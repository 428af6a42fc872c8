import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOW } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

/** That of the tallest, which holds the signatures. */
export const TRAY_HEIGHT = 66;

/** A row of controls that floats over the pages. */
export function Tray({ style, ...rest }: ViewProps) {
  const colors = useColors();
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.tray, look, style]} {...rest} />;
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.paper,
  },
});
