import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  text: string;
  icon?: IconName;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A few white words that stay readable over a photo or a page. */
export function Pill({ text, icon, fill = 'shade', style }: PillProps) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={14} color="onFill" />}
      <Text variant="badge" maxFontSizeMultiplier={BAR_SCALE} color="onFill" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
  },
  text: { flexShrink: 1 },
});
