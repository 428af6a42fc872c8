import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/domain/ports/database';

const DATABASE_NAME = 'deckle.db';

export async function openDeviceDatabase(): Promise<SqlConnection> {
  // A shared connection would bring another caller's open transaction with it.
  const db = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    exec: (sql) => db.execAsync(sql),
    query: (sql, params) => db.getAllAsync(sql, params),
    close: () => db.closeAsync(),
  };
}
