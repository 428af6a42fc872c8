import type { Database, Sql } from '@/db/database';
import { selectUnowned, takeReleased } from '@/db/fileOwners';
import { forgetFlushedFiles, forgetFreshFiles, withFreshFiles } from '@/db/freshFiles';
import { AppError, toSaveError } from '@/domain/errors';
import type { ServicePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import { fingerprintOf, FLUSH_MS } from './fingerprint';
import { type Area, AREAS } from './layout';
import { type Leftovers, removeAll } from './leftovers';

type ChangeRows<Result> = (tx: Sql) => Promise<Result>;

export interface Write {
  /** A path that has never been used. Its file is kept only if the commit gives it to a row. */
  newPath(area: Area, extension?: string): StoredPath;
  /** Switches the rows in one transaction. Call it once, when every file is written and checked. */
  commit<Result>(changeRows: ChangeRows<Result>): Promise<Result>;
}

/** The one routine by which files enter and leave the library: whole, or not at all. */
export interface Storage {
  write<Result>(work: (write: Write) => Promise<Result>): Promise<Result>;
  /** A transaction that adds no file. The files of the rows that it deletes go with them. */
  commit<Result>(changeRows: ChangeRows<Result>): Promise<Result>;
  isBeingWritten(path: StoredPath): boolean;
}

export function createStorage(
  { files, clock, newId }: Pick<ServicePorts, 'files' | 'clock' | 'newId'>,
  db: Database,
  leftovers: Leftovers,
): Storage {
  const beingWritten = new Set<StoredPath>();

  async function commit<Result>(changeRows: ChangeRows<Result>): Promise<Result> {
    const { result, released } = await db.transaction(async (tx) => ({
      result: await changeRows(tx),
      released: await takeReleased(tx),
    }));
    await removeAll(files, released.filter(isInAnArea));
    return result;
  }

  async function commitWithFiles<Result>(paths: StoredPath[], changeRows: ChangeRows<Result>) {
    const fingerprints = new Map<StoredPath, string>();
    const task = createTask();
    for (const path of paths) {
      await task.checkpoint();
      const fingerprint = await fingerprintOf(files, path);
      if (fingerprint !== null) fingerprints.set(path, fingerprint);
    }
    return commit(async (tx) => {
      const result = await withFreshFiles(tx, fingerprints, clock.now(), changeRows);
      const unused = await selectUnowned(tx, paths);
      if (paths.some((path) => !fingerprints.has(path) && !unused.includes(path))) {
        throw new AppError('cannotSave', 'The file was not written. Try again.');
      }
      if (unused.length > 0) await forgetFreshFiles(tx, unused);
      await forgetFlushedFiles(tx, clock.now() - FLUSH_MS);
      return result;
    });
  }

  async function write<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    const lasting: StoredPath[] = [];
    const scratch: StoredPath[] = [];
    const releaseLeftovers = leftovers.hold();
    try {
      return await work({
        newPath(area, extension) {
          const path: StoredPath = `${AREAS[area]}/${newId()}${extension ? `.${extension}` : ''}`;
          (area === 'scratch' ? scratch : lasting).push(path);
          beingWritten.add(path);
          return path;
        },
        commit: (changeRows) => commitWithFiles(lasting, changeRows),
      });
    } catch (error) {
      throw toSaveError(error);
    } finally {
      // The rows decide what stays, since a commit that reported an error may still have landed.
      const unowned = await selectUnowned(db, lasting).catch(() => []);
      await removeAll(files, [...scratch, ...unowned]);
      for (const path of [...scratch, ...lasting]) beingWritten.delete(path);
      releaseLeftovers();
    }
  }

  return { write, commit, isBeingWritten: (path) => beingWritten.has(path) };
}

/** A damaged row could name a whole folder, or the database. */
function isInAnArea(path: StoredPath): boolean {
  const folder = /^(.+)\/\w[\w.-]*$/.exec(path)?.[1];
  return Object.values(AREAS).some((area) => area === folder);
}
