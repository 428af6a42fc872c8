import { StyleSheet } from 'react-native';

import type { Accent } from '@/theme/colors';
import { BAR_SCALE } from '@/theme/type';

import type { IconName } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  accent?: Accent;
  size?: number;
}

export function ToolButton({
  icon,
  label,
  accent = 'blue',
  size,
  style,
  ...rest
}: ToolButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.tool, style]} {...rest}>
      <TintedIcon name={icon} accent={accent} size={size} />
      <Text variant="caption" color="secondText" isCentered maxFontSizeMultiplier={BAR_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'center', gap: 6 },
});
