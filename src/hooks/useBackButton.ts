import { useEffect, useEffectEvent } from 'react';

import { usePorts } from './usePorts';

/** While it is active, Android's Back calls `onBack` instead of leaving the screen. */
export function useBackButton(onBack: () => void, isActive = true) {
  const { backButton } = usePorts();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isActive ? backButton.intercept(() => handleBack()) : undefined),
    [backButton, isActive],
  );
}
