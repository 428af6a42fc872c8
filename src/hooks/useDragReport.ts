import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from './useServices';

/**
 * A worklet that tells the darkroom whether a drag goes on. `AppShell` hears other touches, but
 * Android cancels a touch there as soon as a gesture or a scrolling list takes it.
 */
export function useDragReport() {
  const { setTouching } = useServices().scans.darkroom;
  const reportDrag = (isDragging: boolean) => {
    'worklet';
    scheduleOnRN(setTouching, isDragging);
  };
  return reportDrag;
}
