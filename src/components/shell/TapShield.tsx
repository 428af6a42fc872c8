import { StyleSheet, View } from 'react-native';

import { useTapShield } from '@/store/tapShield';

export function TapShield() {
  const isUp = useTapShield((state) => state.isUp);
  return isUp && <View collapsable={false} testID="tap-shield" style={StyleSheet.absoluteFill} />;
}
