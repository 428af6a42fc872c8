import { BackHandler } from 'react-native';

import type { BackButton } from '@/domain/ports/system';

export const backButton: BackButton = {
  intercept(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
};
