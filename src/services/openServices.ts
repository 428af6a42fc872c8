import { openDatabase } from '@/db/openDatabase';
import type { Engine } from '@/domain/engine';
import type { ServicePorts } from '@/domain/ports';

import { createBackground } from './background';
import { createChanges } from './changes';
import type { Core } from './core';
import { createEraser } from './eraser';
import { createHistory } from './history/history';
import { createImports } from './imports/imports';
import { createJobs } from './jobs/jobs';
import { createLedger } from './jobs/ledger';
import { createLibrary } from './library/library';
import { createRecycler } from './library/recycler';
import { createThumbnails } from './library/thumbnails';
import { createMarking } from './marks/marking';
import { createOffice } from './office/office';
import { createScans } from './scans/scans';
import { createSettings } from './settings';
import { createSharing } from './sharing/sharing';
import { mendLibrary, tidyInBackground } from './startUp';
import { createLeftovers } from './storage/leftovers';
import { createStorage } from './storage/storage';
import { createTools } from './tools/tools';
import { createViewing } from './viewing';

export type Services = Awaited<ReturnType<typeof openServices>>;

async function openCore(ports: ServicePorts, engine: Engine): Promise<Core> {
  const db = await openDatabase(ports.openDatabase);
  const background = createBackground();
  const leftovers = createLeftovers(ports.files, background);
  const storage = createStorage(ports, db, leftovers);
  return { ...ports, db, engine, storage, leftovers, background, changes: createChanges() };
}

/** Rejects with `libraryUnreadable` or `libraryTooNew`, and has then touched nothing. */
export async function openServices(ports: ServicePorts, engine: Engine) {
  const core = await openCore(ports, engine);
  const thumbnails = createThumbnails(core);
  const ledger = createLedger(core);
  const jobs = createJobs(core, ledger, thumbnails);
  const eraser = createEraser(core, jobs);
  const library = createLibrary(core, thumbnails);
  const { recycler, purgeExpired } = createRecycler(core, eraser);
  const history = createHistory(core, thumbnails);
  const tools = createTools(core, jobs);
  const { scans, resumeScans } = createScans(core, jobs, eraser);

  // Job handlers are registered above this line, so that they hear of their interrupted jobs.
  const notices = await mendLibrary(core, ledger);
  await resumeScans();
  await purgeExpired();
  tidyInBackground(core);
  thumbnails.catchUp();

  return {
    /** What this start had to put right, in the user's words. Almost always empty. */
    notices,
    changes: core.changes,
    settings: createSettings(core),
    library,
    recycler,
    tools,
    ...createImports(core, library),
    history,
    ...createMarking(core, history),
    office: createOffice({ ...core, history, library }),
    sharing: createSharing(core),
    viewing: createViewing(core),
    scans,
    jobs,
    eraser,
    /** Held while a camera or picker is open, so that no erase takes its files from under it. */
    holdIncoming: core.leftovers.hold,
    /** Resolves once no job and no background work is left. */
    whenIdle: core.background.whenIdle,
  };
}
