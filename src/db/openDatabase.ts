import { AppError, hasCode } from '@/domain/errors';
import type { SqlConnection } from '@/domain/ports/database';

import { createDatabase, type Database } from './database';
import { FILE_TRACKING } from './fileOwners';
import { MIGRATIONS } from './migrations';

// A write-ahead log would keep erased rows. This journal is emptied by every commit.
const PRAGMAS = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;`;

/** Only reads, so that a library that is refused stays as it was. */
async function readFormat(db: Database, newestFormat: number): Promise<number> {
  const [{ user_version: format }] = await db.all<{ user_version: number }>('PRAGMA user_version');
  if (format > newestFormat) {
    throw new AppError(
      'libraryTooNew',
      'A newer version of Deckle saved this library. Install that version to open it. Nothing was changed.',
    );
  }
  if (format > 0) await db.all('SELECT * FROM documents LIMIT 1');
  else if (await db.first('SELECT 1 FROM sqlite_schema')) throw new Error('Not a Deckle library');
  return format;
}

function refusalFor(error: unknown): AppError {
  if (hasCode(error, 'libraryTooNew')) return error;
  const reason = hasCode(error, 'notEnoughSpace')
    ? error.reason
    : 'The list of your documents could not be read. Your files were left as they are. Restart your phone and try again, and do not uninstall Deckle: that erases them.';
  return new AppError('libraryUnreadable', reason, error);
}

/** Opens the library in the newest format. Rejects with `libraryUnreadable` or `libraryTooNew`. */
export async function openDatabase(
  connect: () => Promise<SqlConnection>,
  migrations = MIGRATIONS,
): Promise<Database> {
  let db: Database | undefined;
  try {
    db = createDatabase(await connect());
    const due = migrations.slice(await readFormat(db, migrations.length));
    await db.exec(PRAGMAS);
    if (due.length > 0) {
      const script = [...due, `PRAGMA user_version = ${migrations.length}`].join(';\n');
      await db.transaction((tx) => tx.exec(script));
    }
    await db.exec(FILE_TRACKING);
    return db;
  } catch (error) {
    await db?.close().catch(() => {});
    throw refusalFor(error);
  }
}
