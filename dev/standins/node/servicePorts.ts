import { randomUUID } from 'node:crypto';

import type { ServicePorts } from '@/domain/ports';

/** The services' ports that have nobody on the other side under Node. */
export const unattendedPorts: Omit<ServicePorts, 'files' | 'openDatabase'> = {
  clock: Date,
  newId: randomUUID,
  shareSheet: { share: async () => {} },
  saveDialog: { saveCopy: async () => false },
  screenLock: { keepAwake: () => {} },
};
