import { StyleSheet, View } from 'react-native';

import { type Accent, tintOf } from '@/theme/colors';

import { Icon, type IconName } from './Icon';

interface TintedIconProps {
  name: IconName;
  accent: Accent;
  size?: number;
}

export function TintedIcon({ name, accent, size = 48 }: TintedIconProps) {
  const square = { width: size, height: size, borderRadius: size * 0.27 };
  return (
    <View style={[styles.square, square, { backgroundColor: tintOf(accent) }]}>
      <Icon name={name} accent={accent} size={Math.max(20, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
