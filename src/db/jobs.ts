import type { Timestamp } from '@/domain/document';
import { AppError, isErrorCode } from '@/domain/errors';
import type { Job, JobRequest, JobStatus } from '@/domain/job';

import type { Sql } from './database';

type JsonColumn = 'inputIds' | 'params' | 'outputIds' | 'notes';
type JobRow = Omit<Job, JsonColumn | 'error'> &
  Record<JsonColumn, string> & { errorCode: string | null; error: string | null };

function parse(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function parseStrings(json: string): string[] {
  const value = parse(json);
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

const toJob = ({ errorCode, error, ...row }: JobRow): Job => ({
  ...row,
  inputIds: parseStrings(row.inputIds),
  params: parse(row.params),
  outputIds: parseStrings(row.outputIds),
  notes: parseStrings(row.notes),
  error:
    error === null ? null : new AppError(isErrorCode(errorCode) ? errorCode : 'unexpected', error),
});

const select = async (sql: Sql, clauses: string, params: string[] = []) =>
  (await sql.all<JobRow>(`SELECT * FROM jobs ${clauses}`, params)).map(toJob);

export const selectJob = async (sql: Sql, id: string): Promise<Job | null> =>
  (await select(sql, 'WHERE id = ?', [id]))[0] ?? null;

export const selectUnseenJobs = (sql: Sql) =>
  select(sql, 'WHERE seenAt IS NULL ORDER BY createdAt DESC, rowid DESC');

export const selectUnfinishedJobs = (sql: Sql) =>
  select(sql, "WHERE status NOT IN ('done', 'failed')");

/** The jobs that read or made any of these documents or scans. */
export const selectJobsOn = (sql: Sql, ids: string[]) =>
  select(
    sql,
    'WHERE EXISTS (SELECT 1 FROM json_each(?) WHERE instr(inputIds || outputIds, json_quote(value)))',
    [JSON.stringify(ids)],
  );

export async function insertJob(tx: Sql, id: string, request: JobRequest, now: Timestamp) {
  const { kind, title, inputIds, params } = request;
  const [row] = await tx.all<JobRow>(
    `INSERT INTO jobs (id, kind, title, inputIds, params, status, createdAt)
     VALUES (?, ?, ?, ?, ?, 'queued', ?) RETURNING *`,
    [id, kind, title, JSON.stringify(inputIds), JSON.stringify(params ?? null), now],
  );
  return toJob(row);
}

/** A new status brings the card back, even if it had been dismissed. */
export const updateJobStatus = (tx: Sql, id: string, status: JobStatus, error?: AppError) =>
  tx.run('UPDATE jobs SET status = ?, errorCode = ?, error = ?, seenAt = NULL WHERE id = ?', [
    status,
    error?.code ?? null,
    error?.reason ?? null,
    id,
  ]);

export const updateJobOutputs = (
  tx: Sql,
  id: string,
  {
    outputIds,
    outputFolderId,
    notes,
    sizeBeforeBytes,
  }: Pick<Job, 'outputIds' | 'outputFolderId' | 'notes' | 'sizeBeforeBytes'>,
) =>
  tx.run(
    'UPDATE jobs SET outputIds = ?, outputFolderId = ?, notes = ?, sizeBeforeBytes = ? WHERE id = ?',
    [JSON.stringify(outputIds), outputFolderId, JSON.stringify(notes), sizeBeforeBytes, id],
  );

export const markJobSeen = (sql: Sql, id: string, now: Timestamp) =>
  sql.run("UPDATE jobs SET seenAt = ? WHERE id = ? AND status IN ('done', 'failed')", [now, id]);

export const deleteJob = (tx: Sql, id: string) => tx.run('DELETE FROM jobs WHERE id = ?', [id]);

export const deleteJobsSeenBefore = (sql: Sql, time: Timestamp) =>
  sql.run('DELETE FROM jobs WHERE seenAt < ?', [time]);
