import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePorts } from './usePorts';

/** While it is wanted, Android's Back calls `onBack` instead of leaving the screen. */
export function useBackButton(onBack: () => void, isWanted = true) {
  const { backButton } = usePorts();
  const handleBack = useEffectEvent(onBack);
  // A screen stays mounted under the next one, and would take the presses that are meant for that.
  const isActive = useIsFocused() && isWanted;
  useEffect(
    () => (isActive ? backButton.intercept(() => handleBack()) : undefined),
    [backButton, isActive],
  );
}
