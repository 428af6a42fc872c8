import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
}

/** One of a row of choices. Its parent has the role `radiogroup`. */
export function Chip({ label, isChosen, onPress }: ChipProps) {
  const backgroundColor = useColors()[isChosen ? 'primaryFill' : 'inset'];
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor }]}>
        <Text variant="label" color={isChosen ? 'onFill' : 'secondText'} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: { paddingVertical: 7, paddingHorizontal: 13, borderRadius: RADIUS.round },
});
