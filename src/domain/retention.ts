import type { Timestamp } from './document';

const DAY_MS = 86_400_000;

/** What was deleted before this time is due to be erased. */
export const expiryCutoff = (retentionDays: number, now: Timestamp): Timestamp =>
  now - retentionDays * DAY_MS;

/** A day that has begun counts. Never more than the retention, though the clock was put back. */
export function daysLeft(deletedAt: Timestamp, retentionDays: number, now: Timestamp): number {
  const days = Math.ceil((deletedAt - expiryCutoff(retentionDays, now)) / DAY_MS);
  return Math.min(retentionDays, Math.max(0, days));
}
