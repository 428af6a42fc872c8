import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isDocument, type LibraryItem } from '@/domain/listing';
import { SPACE } from '@/theme/metrics';

import type { Commands } from './useItemCommands';

export function SelectionBar({ items, commands }: { items: LibraryItem[]; commands: Commands }) {
  const { share, move, star, remove, more } = commands;
  return (
    <View role="toolbar" aria-label="With the selection" style={styles.bar}>
      {[share, move, star, remove, more].map((command) => {
        const color = command.isDestructive ? 'danger' : 'text';
        return (
          <Touchable
            key={command.label}
            disabled={command === star ? !items.some(isDocument) : items.length === 0}
            onPress={command.onPress}
            style={styles.command}
          >
            <Icon name={command.icon} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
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
