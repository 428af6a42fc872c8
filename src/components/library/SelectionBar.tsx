import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';

interface SelectionBarProps {
  commands: MenuItemProps[];
  canRun(command: MenuItemProps): boolean;
}

export function SelectionBar({ commands, canRun }: SelectionBarProps) {
  return (
    <View role="toolbar" aria-label="With the selection" style={styles.bar}>
      {commands.map((command) => {
        const color = command.isDestructive ? 'danger' : 'text';
        return (
          <Touchable
            key={command.label}
            disabled={!canRun(command)}
            onPress={command.onPress}
            style={styles.command}
          >
            <Icon name={command.icon} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={BAR_SCALE}>
              {command.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  command: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
