import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'primaryFill', ink: 'onFill' },
  plain: { fill: 'inset', ink: 'text' },
  tinted: { fill: 'primaryTint', ink: 'onPrimaryTint' },
  text: { fill: 'clear', ink: 'primary' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  onGreen: { fill: 'onFill', ink: 'successFillEnd' },
  veiled: { fill: 'darkVeil', ink: 'onFill' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** It shares one line with other things, so its label grows less. */
  isInBar?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, look = 'primary', icon, isDisabled, isBusy, isInBar, style } = props;
  const colors = useColors();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text
        variant="button"
        color={ink}
        isCentered
        maxFontSizeMultiplier={isInBar ? BAR_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
