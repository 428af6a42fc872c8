import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

/** A tick or, where order matters, the item's place in it. */
export function ChoiceMark({ chosen }: { chosen: boolean | number }) {
  const colors = useColors();
  const look = chosen
    ? { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill }
    : { backgroundColor: colors.card, borderColor: colors.faintText };
  return (
    <View style={[styles.mark, look]}>
      {chosen === true && <Icon name="checkmark" size={16} color="onFill" />}
      {typeof chosen === 'number' && (
        <Text variant="badge" color="onFill">
          {chosen}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});
