import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

// Six labels of this size still fit on the narrowest phone.
export const LARGEST_LABEL_SCALE = 1.25;

interface BarButtonProps extends TouchableProps {
  /** A function draws what the icon set lacks, in the colour that it is given. */
  icon: IconName | ((color: string) => ReactNode);
  label: string;
  isActive?: boolean;
}

export function BarButton({ icon, label, isActive, ...rest }: BarButtonProps) {
  const colors = useColors();
  const color = isActive ? 'onPrimaryTint' : 'secondText';
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <View style={[styles.face, { backgroundColor: colors[isActive ? 'primaryTint' : 'page'] }]}>
        {typeof icon === 'function' ? icon(colors[color]) : <Icon name={icon} color={color} />}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.xs + 2 },
  face: {
    width: 42,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
