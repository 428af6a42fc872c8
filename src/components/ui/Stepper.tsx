import { StyleSheet, View } from 'react-native';

import { BAR_SCALE } from '@/theme/type';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** With a capital: "Page". */
  noun: string;
  index: number;
  count: number;
  onSelect(index: number): void;
}

export function Stepper({ noun, index, count, onSelect }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${noun.toLowerCase()}`}
        color="secondText"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Text variant="label" maxFontSizeMultiplier={BAR_SCALE} color="secondText" aria-live="polite">
        {`${noun} ${index + 1} of ${count}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${noun.toLowerCase()}`}
        color="secondText"
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
});
