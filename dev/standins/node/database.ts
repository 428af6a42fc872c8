import initSqlJs, { type Database, type Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/domain/ports/database';

/** A database file in memory, opened with sql.js. */
export interface DatabaseFile {
  /** As of the last close. Empty before the first. */
  bytes: Uint8Array;
  open(): Promise<SqlConnection>;
  /** Ends the connection as a kill would: an open transaction is rolled back. */
  close(): void;
}

/** Every page as it is stored, free ones included. Null for a file that SQLite cannot read. */
function committedPages(db: Database): Uint8Array | null {
  try {
    db.exec('PRAGMA page_count');
  } catch {
    return null;
  }
  // The savepoint makes the rollback valid with or without an open transaction.
  db.exec('SAVEPOINT ending; ROLLBACK');
  return db.export();
}

/** Compiling a statement takes longer than running it, so each is kept until the connection ends. */
function createQuery(db: Database): SqlConnection['query'] {
  const statements = new Map<string, Statement>();
  return async <Row>(sql: string, params: SqlValue[]) => {
    const statement = statements.get(sql) ?? db.prepare(sql);
    // A pragma may do its work while it is compiled.
    if (!/^\s*PRAGMA/i.test(sql)) statements.set(sql, statement);
    try {
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.reset();
    }
  };
}

export function createDatabaseFile(bytes: Uint8Array = new Uint8Array()): DatabaseFile {
  let current: Database | null = null;

  const file: DatabaseFile = {
    bytes,
    close() {
      if (current) file.bytes = committedPages(current) ?? file.bytes;
      current?.close();
      current = null;
    },
    async open() {
      const sqlite = await initSqlJs();
      file.close();
      const db = (current = new sqlite.Database(new Uint8Array(file.bytes)));
      // Each statement would otherwise look for another connection's journal first.
      db.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        exec: async (sql) => void db.exec(sql),
        query: createQuery(db),
        close: async () => file.close(),
      };
    },
  };
  return file;
}
