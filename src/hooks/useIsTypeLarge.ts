import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { BAR_SCALE } from '@/theme/type';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Every text asks this, and `useWindowDimensions` would render them all again when the phone turns. */
export const useIsTypeOver = (scale: number) =>
  useSyncExternalStore(subscribe, () => Dimensions.get('window').fontScale > scale);

/** Whether the phone's font size is so large that words need the room of the pictures beside them. */
export const useIsTypeLarge = () => useIsTypeOver(BAR_SCALE);
