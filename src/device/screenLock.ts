import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '@/domain/ports/system';

const TAG = 'jobs';

export const screenLock: ScreenLock = {
  keepAwake(isKept) {
    // Both reject while the app has no activity, and then there is no screen to keep awake.
    (isKept ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
  },
};
