import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/store/notices';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { moveActions } from './moveActions';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const STRIP_ITEM_BORDER = 2;

export interface StripPlace {
  index: number;
  count: number;
  isCurrent: boolean;
  onSelect(): void;
  onMove(toIndex: number): Promise<void>;
}

interface StripItemProps extends StripPlace {
  label: string;
  children: ReactNode;
}

/** A numbered thumbnail in a `ReorderStrip`. */
export function StripItem({
  label,
  index,
  count,
  isCurrent,
  onSelect,
  onMove,
  children,
}: StripItemProps) {
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={label}
      {...moveActions(index, count, (toIndex) => attempt(onMove(toIndex)))}
      onPress={onSelect}
      style={[styles.item, { borderColor: colors[isCurrent ? 'primary' : 'border'] }]}
    >
      {children}
      <View
        style={[styles.number, { backgroundColor: colors[isCurrent ? 'primaryFill' : 'shade'] }]}
      >
        <Text variant="badge" color="onFill" maxFontSizeMultiplier={BAR_SCALE}>
          {index + 1}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: STRIP_ITEM_BORDER, borderRadius: RADIUS.thumbnail + STRIP_ITEM_BORDER },
  number: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    minWidth: 18,
    alignItems: 'center',
    paddingVertical: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge + 1,
  },
});
