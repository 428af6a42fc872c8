import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `start` once, when the form is ready, if its route asks for that. */
export function useStartAtOnce(isReady: boolean, start: () => unknown) {
  const isAsked = useLocalSearchParams<{ start?: string }>().start === 'now';
  const startNow = useEffectEvent(start);
  useEffect(() => {
    if (!isAsked || !isReady) return;
    router.setParams({ start: '' });
    startNow();
  }, [isAsked, isReady]);
}
