import type { Database, Sql } from './database';

/** False for a new or emptied database, until the files already on the disk have rows in it. */
export const knowsEveryFile = async (sql: Sql) =>
  (await sql.first('SELECT 1 FROM upkeep')) !== null;

export const markEveryFileKnown = (tx: Sql) => tx.run('INSERT INTO upkeep (id) VALUES (1)');

export async function isSound(sql: Sql): Promise<boolean> {
  const verdict = await sql.first<{ integrity_check: string }>('PRAGMA main.integrity_check(1)');
  return verdict?.integrity_check === 'ok';
}

export const requestScrub = (tx: Sql) => tx.run('UPDATE upkeep SET needsScrub = 1');

export const isScrubDue = async (sql: Sql) =>
  (await sql.first('SELECT 1 FROM upkeep WHERE needsScrub')) !== null;

/**
 * Rewrites the database from its live rows. `secure_delete` zeroes a row where it lies, but not
 * the stale copies left behind when SQLite moved it between pages.
 */
export async function scrub(db: Database): Promise<void> {
  await db.exec('VACUUM');
  await db.run('UPDATE upkeep SET needsScrub = 0');
}
