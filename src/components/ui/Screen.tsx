import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useSceneChange } from '@/hooks/useSceneChange';
import type { ColorName } from '@/theme/colors';
import { useColors, useIsDark } from '@/theme/palette';

interface ScreenProps {
  children: ReactNode;
  fill?: ColorName;
  /** The tab bar keeps clear of the navigation bar, so the screen above it need not. */
  isTab?: boolean;
  /** Carries the blue band up behind the status bar. */
  hasBand?: boolean;
  /** For a form: the screen ends above the keyboard. */
  avoidsKeyboard?: boolean;
}

export function Screen({ children, fill = 'page', isTab, hasBand, avoidsKeyboard }: ScreenProps) {
  const colors = useColors();
  const isDark = useIsDark();
  const insets = useSafeAreaInsets();
  const covered = useBottomClearance();
  const isFocused = useIsFocused();
  useSceneChange(isFocused);
  const clearance = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : avoidsKeyboard ? covered : insets.bottom,
  };
  return (
    <View style={[{ flex: 1, backgroundColor: colors[fill] }, clearance]}>
      {isFocused && <StatusBar style={isDark || hasBand ? 'light' : 'dark'} />}
      <View
        style={{ height: insets.top, backgroundColor: colors[hasBand ? 'primaryFill' : fill] }}
      />
      {children}
    </View>
  );
}
