import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuItemProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A line of a menu in a sheet. */
export function MenuItem({ icon, label, isDestructive, onPress }: MenuItemProps) {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Icon name={icon} color={isDestructive ? 'danger' : 'secondText'} />
      <Text variant="input" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function MenuRule() {
  return <View style={[styles.rule, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.sm },
  label: { flex: 1 },
  rule: { height: 1, marginVertical: SPACE.xs },
});
