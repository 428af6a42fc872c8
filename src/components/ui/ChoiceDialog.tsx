import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon: IconName;
}

interface ChoiceDialogProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

export function ChoiceDialog<Value>(props: ChoiceDialogProps<Value>) {
  const { title, choices, chosen, onChoose, onClose } = props;
  const colors = useColors();
  const footer = <Button label="Cancel" look="plain" onPress={onClose} />;
  return (
    <Dialog title={title} onClose={onClose} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, label, icon }) => {
          const isChosen = value === chosen;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isChosen}
              style={[styles.row, isChosen && { backgroundColor: colors.primaryTint }]}
              onPress={() => {
                onClose();
                onChoose(value);
              }}
            >
              <Icon name={icon} size={20} color={isChosen ? 'onPrimaryTint' : 'secondText'} />
              <Text
                variant="input"
                color={isChosen ? 'onPrimaryTint' : 'text'}
                style={styles.label}
              >
                {label}
              </Text>
              {isChosen && <Icon name="checkmark" size={20} color="onPrimaryTint" />}
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: 14,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
