import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/store/settings';
import { DARK, LIGHT } from '@/theme/colors';

import { usePorts } from './usePorts';

export function useChosenPalette() {
  const { systemTheme } = usePorts();
  const choice = useSettings((settings) => settings.theme);
  const scheme = useColorScheme();
  const palette = (choice === 'system' ? scheme : choice) === 'dark' ? DARK : LIGHT;
  useEffect(() => systemTheme.match(choice, palette.page), [systemTheme, choice, palette]);
  return palette;
}
