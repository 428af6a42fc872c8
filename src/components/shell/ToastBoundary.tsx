import { useSegments } from 'expo-router';
import { useLayoutEffect } from 'react';

import { leaveToastBehind } from '@/store/notices';

/** Keeps a toast from following the user to the next screen. */
export function ToastBoundary() {
  const screen = useSegments().join('/');
  useLayoutEffect(() => leaveToastBehind, [screen]);
  return null;
}
