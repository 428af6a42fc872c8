import { expect } from 'vitest';

import type { TestPhone } from './testPhone';

/** Kills the app, so that no start-up can tidy, and says where each word is still stored. */
export function tracesOf(phone: TestPhone, words: string[]): string[] {
  phone.kill();
  const places = [...phone.files.stored, ['the database', phone.database.bytes] as const];
  return places.flatMap(([place, bytes]) => {
    const stored = `${place} ${Buffer.from(bytes).toString('latin1')}`.toLowerCase();
    return words
      .filter((word) => stored.includes(word.toLowerCase()))
      .map((word) => `${word} in ${place}`);
  });
}

/** No row lacks its file, and no file its row. Read from the schema, not from the app's own list. */
export async function expectRowsAndFilesToMatch(phone: TestPhone): Promise<void> {
  const columns = await phone.sql<{ query: string }>(`
    SELECT format('SELECT %s AS path FROM %s', c.name, t.name) AS query
    FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table' AND c.name LIKE '%path'`);
  const rows = await phone.sql<{ path: string | null }>(
    columns.map(({ query }) => query).join(' UNION '),
  );
  const scans = await phone.sql<{ id: string }>('SELECT id FROM scanSessions');
  const onDisk = [...phone.files.stored.keys()].filter(
    (path) => !scans.some(({ id }) => path.startsWith(`cache/scans/${id}/`)),
  );

  expect(onDisk.sort(), 'files against rows').toEqual(
    rows.flatMap(({ path }) => path ?? []).sort(),
  );
  expect(await phone.sql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await phone.sql('PRAGMA foreign_key_check')).toEqual([]);
}
