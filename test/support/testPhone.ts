import type { Engine } from '@/domain/engine';
import type { SqlConnection, SqlValue } from '@/domain/ports/database';
import type { Files, StoredPath } from '@/domain/ports/files';
import { openServices, type Services } from '@/services/openServices';

import { createDatabaseFile } from '../../dev/standins/node/database';
import { createFakeEngine } from './fakeEngine';
import { createMemoryFiles } from './memoryFiles';
import { intercept, type Interceptor } from './steps';

// Long enough for every file to have reached the disk.
const BETWEEN_STARTS_MS = 3_600_000;

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone that a test can start the services on, kill, and start again. */
export function createPhoneWith<Disk extends Files, ItsEngine extends Engine>(
  files: Disk,
  createItsEngine: (files: Files) => ItsEngine,
) {
  let connection: SqlConnection | null = null;

  /** One life of the app. Once it is killed, none of its calls reaches the disk or returns. */
  function createProcess() {
    const life = { isOver: false };
    const ifAlive = () => (life.isOver ? new Promise<never>(() => {}) : undefined);
    const guard: Interceptor = async (step, proceed) =>
      ifAlive() ?? phone.interceptor(step, proceed).finally(ifAlive);
    const freeBytes = async (): Promise<number> => phone.freeBytes;
    const itsFiles = intercept<Files>('files', { ...files, freeBytes }, guard);
    return { life, guard, files: itsFiles, engine: createItsEngine(itsFiles) };
  }
  let app = createProcess();

  const phone = {
    files,
    database: createDatabaseFile(),
    /** Each life of the app has a new one. */
    engine: app.engine,
    /** Moves on by a millisecond whenever it is read. */
    nowMs: Date.UTC(2026, 2, 14, 9, 30),
    freeBytes: Infinity,
    isAwake: false,
    shared: [] as { path: StoredPath; mimeType: string }[],
    shareFailure: null as Error | null,
    /** What the save dialog wrote, and what it does next. */
    savedCopies: [] as { fileName: string; mimeType: string; bytes: Uint8Array }[],
    answerSaveDialog: async (): Promise<boolean> => true,
    interceptor: ((_step, proceed) => proceed()) as Interceptor,

    /** The files as the running app reaches them: through the interceptor, and only until a kill. */
    filesOfApp: (): Files => app.files,

    start(): Promise<Services> {
      const { files, guard, engine } = app;
      const ports = {
        files,
        openDatabase: async () =>
          intercept('database', (connection = await phone.database.open()), guard),
        clock: { now: () => phone.nowMs++ },
        newId: () => crypto.randomUUID(),
        screenLock: { keepAwake: (isKept: boolean) => void (phone.isAwake = isKept) },
        saveDialog: {
          async saveCopy(path: StoredPath, fileName: string, mimeType: string) {
            if (!(await phone.answerSaveDialog())) return false;
            phone.savedCopies.push({ fileName, mimeType, bytes: await files.read(path) });
            return true;
          },
        },
        shareSheet: {
          async share(path: StoredPath, mimeType: string) {
            if (phone.shareFailure) throw phone.shareFailure;
            phone.shared.push({ path, mimeType });
          },
        },
      };
      return openServices(ports, engine);
    },

    kill(): void {
      app.life.isOver = true;
      app = createProcess();
      phone.engine = app.engine;
      phone.isAwake = false;
      phone.database.close();
      connection = null;
    },

    /** Kills the app, and starts it again an hour later. */
    restart(): Promise<Services> {
      phone.kill();
      phone.nowMs += BETWEEN_STARTS_MS;
      return phone.start();
    },

    /** Reads or changes rows behind the app's back, whether it is running or not. */
    async sql<Row = Record<string, SqlValue>>(
      sql: string,
      params: SqlValue[] = [],
    ): Promise<Row[]> {
      connection ??= await phone.database.open();
      return connection.query<Row>(sql, params);
    },
  };
  return phone;
}

/** With its files in memory and the engine stand-in. */
export const createTestPhone = () => createPhoneWith(createMemoryFiles(), createFakeEngine);

export async function startTestPhone() {
  const phone = createTestPhone();
  return { phone, services: await phone.start() };
}
