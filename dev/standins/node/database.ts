import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/domain/ports/database';

/** A database file in memory, opened with sql.js. */
export interface DatabaseFile {
  /** As of the last close. Empty before the first. */
  bytes: Uint8Array;
  open(): Promise<SqlConnection>;
  /** Ends the connection as a kill would: an open transaction is rolled back. */
  close(): void;
}

export function createDatabaseFile(bytes: Uint8Array = new Uint8Array()): DatabaseFile {
  let current: Database | null = null;

  const file: DatabaseFile = {
    bytes,
    close() {
      if (current) file.bytes = current.export();
      current?.close();
      current = null;
    },
    async open() {
      const sqlite = await initSqlJs();
      file.close();
      const db = (current = new sqlite.Database(Uint8Array.from(file.bytes)));
      return {
        exec: async (sql) => void db.exec(sql),
        async query<Row>(sql: string, params: SqlValue[]) {
          const statement = db.prepare(sql, params);
          try {
            const rows: Row[] = [];
            while (statement.step()) rows.push(statement.getAsObject() as Row);
            return rows;
          } finally {
            statement.free();
          }
        },
        close: async () => file.close(),
      };
    },
  };
  return file;
}
