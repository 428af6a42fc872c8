import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { Haptics } from '@/domain/ports/system';

// These need no VIBRATE permission. Android before 11 rejects `Confirm`, and stays still.
const perform = (kind: AndroidHaptics) => void performAndroidHapticsAsync(kind).catch(() => {});

export const haptics: Haptics = {
  tick: () => perform(AndroidHaptics.Context_Click),
  success: () => perform(AndroidHaptics.Confirm),
};
