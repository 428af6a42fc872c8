import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemTheme } from '@/domain/ports/system';

export const systemTheme: SystemTheme = {
  match(choice, pageColor) {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(pageColor).catch(() => {});
  },
};
