import { expect, test } from 'vitest';

import { FILE_OWNERS } from '@/db/fileOwners';
import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/openDatabase';

import { createDatabaseFile } from '../../dev/standins/node/database';

async function createLibraryFile() {
  const file = createDatabaseFile();
  await (await openDatabase(file.open)).close();
  return file;
}
const ADD_COLOUR = 'ALTER TABLE folders ADD COLUMN colour TEXT';

test('only the migrations that a library lacks are run, and only once', async () => {
  const file = await createLibraryFile();
  await (await openDatabase(file.open, [...MIGRATIONS, ADD_COLOUR])).close();

  const db = await openDatabase(file.open, [...MIGRATIONS, ADD_COLOUR]);

  expect(await db.all('SELECT colour FROM folders')).toEqual([]);
  expect(await db.first('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length + 1 });
});

test('an update that fails half way leaves the library as the older release can open it', async () => {
  const file = await createLibraryFile();
  const before = Buffer.from(file.bytes);

  const opening = openDatabase(file.open, [...MIGRATIONS, ADD_COLOUR, 'DROP TABLE nothing_here']);

  await expect(opening).rejects.toMatchObject({ code: 'libraryUnreadable' });
  expect(before.equals(file.bytes)).toBe(true);
});

test('every column that names a file is an owner or a foreign key to one, and is indexed', async () => {
  const db = await openDatabase(createDatabaseFile().open);

  const columns = await db.all<{ owner: string; isIndexed: number }>(`
    SELECT DISTINCT ifnull(f."table" || '.' || f."to", t.name || '.' || c.name) AS owner, EXISTS (
      SELECT 1 FROM pragma_index_list(t.name) i, pragma_index_info(i.name) k
      WHERE k.seqno = 0 AND k.name = c.name) AS isIndexed
    FROM sqlite_schema t, pragma_table_info(t.name) c
    LEFT JOIN pragma_foreign_key_list(t.name) f ON f."from" = c.name
    WHERE t.type = 'table' AND c.name LIKE '%path'
      -- These two only name a file that another row owns.
      AND owner NOT IN ('freshFiles.path', 'savedDrafts.basePath')
    ORDER BY owner`);

  const listed = FILE_OWNERS.map(({ table, column }) => `${table}.${column}`).sort();
  expect(columns).toEqual(listed.map((owner) => ({ owner, isIndexed: 1 })));
});
