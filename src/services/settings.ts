import { saveSettings, selectSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';

import type { Core } from './core';

export function createSettings({ db, changes }: Core) {
  return {
    read: () => selectSettings(db),
    async update(patch: Partial<Settings>): Promise<Settings> {
      const settings = await db.transaction(async (tx) => {
        const updated = { ...(await selectSettings(tx)), ...patch };
        await saveSettings(tx, updated);
        return updated;
      });
      changes.emit('settings');
      return settings;
    },
  };
}
