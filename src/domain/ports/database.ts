export type SqlValue = string | number | null;

/** One bare SQLite connection. Queueing and transactions are built on top of it, in `db/`. */
export interface SqlConnection {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  query<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
