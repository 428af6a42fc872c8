import { deleteJobsSeenBefore } from '@/db/jobs';
import { isScrubDue, scrub } from '@/db/upkeep';
import { nextTurn } from '@/utils/task';

import type { Core } from './core';
import { failJobThatMade, failUnfinishedJobs } from './jobs/interrupted';
import type { Ledger } from './jobs/ledger';
import { checkFreshFiles } from './storage/checkFreshFiles';
import { FLUSH_MS } from './storage/fingerprint';
import { AREAS, SHARE_COPIES } from './storage/layout';
import { removeAll } from './storage/leftovers';
import { recoverFiles } from './storage/recover';
import { sweep } from './storage/sweep';

/**
 * Puts right what the last run left, and returns what to tell the user. No step can stop the app
 * from starting: one that fails changes nothing, and runs again next time.
 */
export async function mendLibrary(core: Core, ledger: Ledger): Promise<string[]> {
  // First, as on a full disk this makes room for the rest.
  await removeAll(core.files, [SHARE_COPIES, AREAS.scratch]);
  await core.leftovers.clear();

  const torn = await checkFreshFiles(core, (tx, id) => failJobThatMade(tx, ledger, id)).catch(
    () => [],
  );
  const recovered = await recoverFiles(core).catch(() => []);
  await failUnfinishedJobs(core.db, ledger).catch(() => {});
  return [...recovered, ...torn];
}

/** The work that grows with the library, and so waits until the first screen is on its way. */
export function tidyInBackground(core: Core): void {
  const { db, clock, background } = core;
  const later = (work: () => Promise<unknown>) => background.run(() => nextTurn().then(work));
  later(() => sweep(core));
  // Until its outputs are flushed, a job may yet have to offer Retry.
  later(() => deleteJobsSeenBefore(db, clock.now() - FLUSH_MS));
  later(async () => (await isScrubDue(db)) && scrub(db));
}
