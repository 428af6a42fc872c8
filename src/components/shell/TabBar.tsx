import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openCamera } from '@/hooks/navigation';
import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE } from '@/theme/type';

const HEIGHT = 56;
const RAISE = 22;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom, SPACE.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function renderTab(route: string, label: string, icon: 'home' | 'folder' | 'settings') {
    const isActive = state.routes[state.index].name === route;
    const color = isActive ? 'primary' : 'faintText';
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(route)}
        style={styles.tab}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
        <Text variant="caption" color={color} maxFontSizeMultiplier={BAR_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, look]}>
      {renderTab('index', 'Home', 'home')}
      {renderTab('library', 'Library', 'folder')}
      <Touchable
        role="tab"
        aria-selected={false}
        onPress={openCamera}
        style={[styles.tab, styles.raised]}
      >
        <View style={[styles.square, { backgroundColor: colors.primaryFill }]}>
          <Icon name="scan" size={28} color="onFill" />
        </View>
        <Text variant="caption" color="faintText" maxFontSizeMultiplier={BAR_SCALE}>
          Scan
        </Text>
      </Touchable>
      {renderTab('settings', 'Settings', 'settings')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, boxShadow: SHADOW.tabBar },
  tab: {
    flex: 1,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 3,
  },
  raised: { height: HEIGHT + RAISE, marginTop: -RAISE },
  square: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card + 2,
    boxShadow: SHADOW.raisedButton,
  },
});
