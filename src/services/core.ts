import type { Database } from '@/db/database';
import type { Engine } from '@/domain/engine';
import type { ServicePorts } from '@/domain/ports';

import type { Background } from './background';
import type { Changes } from './changes';
import type { Leftovers } from './storage/leftovers';
import type { Storage } from './storage/storage';

/** What every service is built on. */
export interface Core extends Omit<ServicePorts, 'openDatabase'> {
  db: Database;
  engine: Engine;
  storage: Storage;
  leftovers: Leftovers;
  changes: Changes;
  background: Background;
}
