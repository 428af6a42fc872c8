import { expect, test } from 'vitest';

import { createDatabase } from '@/db/database';
import { nextTurn } from '@/utils/task';

import { createDatabaseFile } from '../../dev/standins/node/database';

async function openNotes() {
  const db = createDatabase(await createDatabaseFile().open());
  await db.exec('CREATE TABLE notes (text TEXT)');
  const texts = async () =>
    (await db.all<{ text: string }>('SELECT * FROM notes')).map((n) => n.text);
  return { db, texts };
}
const INSERT = 'INSERT INTO notes VALUES (?)';

test('what is sent during a transaction neither sees it nor is rolled back with it', async () => {
  const { db, texts } = await openNotes();

  const failing = db.transaction(async (tx) => {
    await tx.run(INSERT, ['undone']);
    await nextTurn();
    throw new Error('stop');
  });
  const seen = texts();
  const others = [db.run(INSERT, ['alone']), db.transaction((tx) => tx.run(INSERT, ['second']))];

  await expect(failing).rejects.toThrow('stop');
  await Promise.all(others);
  expect(await seen).toEqual([]);
  expect(await texts()).toEqual(['alone', 'second']);
});

test('when SQLite runs out of room, the user reads Not enough space and the database goes on', async () => {
  const { db, texts } = await openNotes();
  await db.exec('PRAGMA max_page_count = 4');

  const filling = db.transaction(async (tx) => {
    await tx.run(INSERT, ['small']);
    await tx.run(INSERT, ['x'.repeat(100_000)]);
  });

  await expect(filling).rejects.toMatchObject({ message: 'Not enough space' });
  await db.transaction((tx) => tx.run(INSERT, ['later']));
  expect(await texts()).toEqual(['later']);
});
