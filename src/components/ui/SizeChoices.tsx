import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Touchable } from './Touchable';

export interface SizeScale {
  label: string;
  /** By their names. */
  sizes: Record<string, number>;
  Sample: ComponentType<{ size: number }>;
}

interface SizeChoicesProps extends SizeScale {
  chosen: number;
  onChoose(size: number): void;
}

export function LineSample({ size }: { size: number }) {
  return <View style={[styles.line, { height: size, backgroundColor: useColors().text }]} />;
}

export function SizeChoices({ label, sizes, Sample, chosen, onChoose }: SizeChoicesProps) {
  const colors = useColors();
  const chosenLook = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(sizes).map(([name, size]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={size === chosen}
          onPress={() => onChoose(size)}
          style={styles.centered}
        >
          <View
            style={[
              styles.face,
              styles.centered,
              size === chosen ? chosenLook : { borderColor: colors.clear },
            ]}
          >
            <Sample size={size} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  face: { width: 42, height: 40, borderWidth: 1.5, borderRadius: RADIUS.control },
  line: { width: 22, borderRadius: RADIUS.round },
});
