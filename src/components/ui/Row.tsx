import { StyleSheet, View } from 'react-native';

import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import type { Accent, ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

interface RowProps {
  icon: IconName;
  accent: Accent;
  label: string;
  /** What the row is set to, or what lies behind it. */
  detail?: string;
  fill?: ColorName;
  onPress(): void;
}

/** A bordered panel that leads to a choice or another screen. */
export function Row({ icon, accent, label, detail, fill = 'panel', onPress }: RowProps) {
  const colors = useColors();
  const isTypeLarge = useIsTypeLarge();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors[fill], borderColor: colors.border }]}
    >
      {!isTypeLarge && <TintedIcon name={icon} accent={accent} size={38} />}
      <View style={styles.words}>
        <Text variant="rowTitle">{label}</Text>
        {detail ? (
          <Text variant="meta" color="secondText" numberOfLines={isTypeLarge ? 4 : 2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="faintText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
});
