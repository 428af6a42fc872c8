import { useFocusEffect } from 'expo-router';

import { goHome } from '@/hooks/navigation';

/** Takes the place of a screen whose subject is gone. */
export function BackToHome() {
  useFocusEffect(goHome);
  return null;
}
