import { AppError, toSaveError } from '@/domain/errors';
import type { SqlConnection, SqlValue } from '@/domain/ports/database';
import { createTurns } from '@/utils/turns';

/** What a query needs: the database itself, or one of its transactions. */
export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | null>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  exec(script: string): Promise<void>;
}

export interface Database extends Sql {
  /** Everything else waits until `work` ends, so `work` must use `tx` and never the database. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Follows `IN`, and takes a list of any length as one parameter: `JSON.stringify(values)`. */
export const LIST = '(SELECT value FROM json_each(?))';

type Schedule = <Result>(step: () => Promise<Result>) => Promise<Result>;

function readError(cause: unknown) {
  return new AppError('libraryUnreadable', 'Part of it could not be read. Try again.', cause);
}

function createSql(connection: SqlConnection, schedule: Schedule): Sql {
  const send = <Result>(sql: string, step: () => Promise<Result>) =>
    schedule(step).catch((error: unknown) => {
      throw /^\s*(SELECT|WITH)/.test(sql) ? readError(error) : toSaveError(error);
    });
  const all = <Row>(sql: string, params: SqlValue[] = []) =>
    send(sql, () => connection.query<Row>(sql, params));

  return {
    all,
    first: async <Row>(sql: string, params?: SqlValue[]) =>
      (await all<Row>(sql, params))[0] ?? null,
    run: async (sql, params) => void (await all(sql, params)),
    exec: (script) => send(script, () => connection.exec(script)),
  };
}

/** One connection behind one queue, so that no query ever joins another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const inTurn = createTurns().take;
  const tx = createSql(connection, (step) => step());

  return {
    ...createSql(connection, inTurn),
    transaction: (work) =>
      inTurn(async () => {
        try {
          await tx.exec('BEGIN IMMEDIATE');
          const result = await work(tx);
          await tx.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk or an I/O error, SQLite has already rolled back and refuses this.
          await tx.exec('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
    close: () => inTurn(() => connection.close()),
  };
}
