import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface PageStepperProps {
  index: number;
  count: number;
  onSelect(index: number): void;
}

export function PageStepper({ index, count, onSelect }: PageStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        color="secondText"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Text variant="label" color="secondText" aria-live="polite">
        {`Page ${index + 1} of ${count}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        color="secondText"
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
