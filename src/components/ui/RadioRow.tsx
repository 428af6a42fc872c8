import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';

export interface RadioChoice<Value> {
  chosen: Value;
  onChoose(value: Value): void;
}

interface RadioRowProps<Value> extends RadioChoice<Value> {
  label: string;
  /** By their names. */
  values: Record<string, Value>;
  renderFace(value: Value, isChosen: boolean): ReactNode;
}

/** A row of choices that show a sample in place of their names. */
export function RadioRow<Value>({
  label,
  values,
  chosen,
  onChoose,
  renderFace,
}: RadioRowProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {Object.entries(values).map(([name, value]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={styles.choice}
        >
          {renderFace(value, value === chosen)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  choice: { alignItems: 'center', justifyContent: 'center' },
});
