import { StyleSheet, View } from 'react-native';

import { useTapShield } from '@/store/tapShield';
import { TOUCH_STOP } from '@/theme/colors';

export function TapShield() {
  const isUp = useTapShield((state) => state.isUp);
  return isUp && <View collapsable={false} testID="tap-shield" style={styles.shield} />;
}

const styles = StyleSheet.create({
  // With a mouse, the second click would otherwise select the screen's text.
  shield: { ...TOUCH_STOP, position: 'absolute', inset: 0, userSelect: 'none' },
});
