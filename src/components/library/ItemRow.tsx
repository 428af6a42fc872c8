import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface ItemRowProps {
  name: string;
  picture: ReactNode;
  /** The lines under the name. */
  children: ReactNode;
  actions?: ReactNode;
  onPress(): void;
}

export function ItemRow({ name, picture, children, actions, onPress }: ItemRowProps) {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.panel, borderColor: colors.border }]}>
      <Touchable onPress={onPress} style={styles.main}>
        {picture}
        <View style={styles.words}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          {children}
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  words: { flex: 1, gap: 3 },
});
