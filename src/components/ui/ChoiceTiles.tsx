import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTypeLarge } from '@/hooks/useIsTypeLarge';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTilesProps<Value> {
  label: string;
  tiles: readonly { value: Value; label: string; hint?: string; picture?: ReactNode }[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** A labelled row of equal tiles, of which one is chosen. */
export function ChoiceTiles<Value>({ label, tiles, chosen, onChoose }: ChoiceTilesProps<Value>) {
  const colors = useColors();
  const isTypeLarge = useIsTypeLarge();
  const resting = { backgroundColor: colors.field, borderColor: colors.border };
  const active = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <View style={styles.group}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={isTypeLarge ? styles.group : styles.row}>
        {tiles.map((tile) => {
          const isChosen = tile.value === chosen;
          return (
            <Touchable
              key={tile.label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(tile.value)}
              style={[styles.tile, !isTypeLarge && styles.equal, isChosen ? active : resting]}
            >
              {!isTypeLarge && tile.picture}
              <Text variant="strong" color={isChosen ? 'onPrimaryTint' : 'text'} isCentered>
                {tile.label}
              </Text>
              {tile.hint ? (
                <Text variant="caption" color="secondText" isCentered>
                  {tile.hint}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  equal: { flex: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
  },
});
