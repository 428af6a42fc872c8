import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  isRound?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, color = 'text', fill = 'clear', isRound, style, ...rest } = props;
  const colors = useColors();
  const borderRadius = isRound ? RADIUS.round : RADIUS.control;
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...rest}>
      <View style={[styles.centered, styles.face, { borderRadius, backgroundColor: colors[fill] }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  face: { width: 44, height: 44 },
});
