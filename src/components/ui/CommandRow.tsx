import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';

import { Icon } from './Icon';
import type { MenuItemProps } from './MenuItem';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CommandRowProps {
  label: string;
  commands: MenuItemProps[];
  canRun?(command: MenuItemProps): boolean;
}

/** A few commands side by side, each an icon over one word. */
export function CommandRow({ label, commands, canRun = () => true }: CommandRowProps) {
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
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
