import { type Scan, SCAN_FILTERS, type ScanFilter, type ScanSession } from '@/domain/scan';

import { LIST, type Sql } from './database';
import { selectPages } from './scanPages';

type Status = ScanSession['status'];

export async function selectScan(sql: Sql, id: string): Promise<Scan | null> {
  // Pages first: a scan that is erased between the two queries then reads as gone, not as empty.
  const pages = await selectPages(sql, id);
  const row = await sql.first<ScanSession>('SELECT * FROM scanSessions WHERE id = ?', [id]);
  const applyAllFilter = SCAN_FILTERS.find((filter) => filter === row?.applyAllFilter) ?? null;
  return row && { session: { ...row, applyAllFilter }, pages };
}

/** Newest first. */
export async function selectSessionIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT id FROM scanSessions ORDER BY createdAt DESC, rowid DESC',
  );
  return rows.map(({ id }) => id);
}

/** Null when there is no such scan. */
export async function countPages(sql: Sql, id: string): Promise<number | null> {
  const row = await sql.first<{ count: number }>(
    `SELECT (SELECT count(*) FROM scanPages WHERE sessionId = session.id AND deletedAt IS NULL) AS count
     FROM scanSessions session WHERE id = ?`,
    [id],
  );
  return row?.count ?? null;
}

export const insertSession = (sql: Sql, { id, status, createdAt }: ScanSession) =>
  sql.run('INSERT INTO scanSessions (id, status, createdAt) VALUES (?, ?, ?)', [
    id,
    status,
    createdAt,
  ]);

export const updateSessionStatus = (sql: Sql, id: string, status: Status) =>
  sql.run('UPDATE scanSessions SET status = ? WHERE id = ?', [status, id]);

export const updateSessionName = (sql: Sql, id: string, name: string) =>
  sql.run('UPDATE scanSessions SET name = ?1 WHERE id = ?2 AND name IS NOT ?1', [name, id]);

export const updatePhotosNotAdded = (sql: Sql, id: string, count: number) =>
  sql.run('UPDATE scanSessions SET photosNotAdded = ? WHERE id = ?', [count, id]);

/** Changes only a scan whose status is one of `from`. */
export const moveSession = (sql: Sql, id: string, from: Status[], to: Status) =>
  sql.run(`UPDATE scanSessions SET status = ? WHERE id = ? AND status IN ${LIST}`, [
    to,
    id,
    JSON.stringify(from),
  ]);

export async function updateEveryFilter(tx: Sql, id: string, filter: ScanFilter) {
  await tx.run('UPDATE scanSessions SET applyAllFilter = ? WHERE id = ?', [filter, id]);
  await tx.run('UPDATE scanPages SET filter = ? WHERE sessionId = ?', [filter, id]);
}
