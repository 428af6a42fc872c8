import { selectSettings, updateSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import type { Core } from './core';

export function createSettings({ db, changes }: Core) {
  return {
    read: () => selectSettings(db),
    async update(patch: Partial<Settings>): Promise<Settings> {
      const settings = await db.transaction((tx) => updateSettings(tx, patch));
      changes.emit('settings');
      return settings;
    },
  };
}
