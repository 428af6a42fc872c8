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
import { createOcr } from './ocr/ocr';
import { createOffice } from './office/office';
import { createPicks } from './picks';
import { createScans } from './scans/scans';
import { createSettings } from './settings';
import { createSharing } from './sharing/sharing';
import { mendLibrary, tidyInBackground } from './startUp';
import { createLeftovers } from './storage/leftovers';
import { createStorage } from './storage/storage';
import { createTextIndex } from './texts/textIndex';
import { createToolForms } from './tools/toolForms';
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

/** What is made of each document that arrives or changes: its thumbnail, and then its searchable text. */
function createFollowUp(core: Core) {
  const makers = [createThumbnails(core), createTextIndex(core)];
  return { catchUp: () => makers.forEach((maker) => maker.catchUp()) };
}

/** Rejects with `libraryUnreadable` or `libraryTooNew`, and has then touched nothing. */
export async function openServices(ports: ServicePorts, engine: Engine) {
  const core = await openCore(ports, engine);
  const followUp = createFollowUp(core);
  const ledger = createLedger(core);
  const jobs = createJobs(core, ledger, followUp);
  const eraser = createEraser(core, jobs);
  const library = createLibrary(core, followUp);
  const { recycler, purgeExpired } = createRecycler(core, eraser);
  const history = createHistory(core, followUp);
  const tools = createTools(core, jobs);
  const ocr = createOcr(core, jobs);
  const { scans, resumeScans } = createScans(core, jobs, eraser);
  const { imports, textFiles } = createImports(core, library);
  const { marks, signatures } = createMarking(core, history);

  // Job handlers are registered above this line, so that they hear of their interrupted jobs.
  const notices = await mendLibrary(core, ledger);
  await resumeScans();
  await purgeExpired();
  tidyInBackground(core);
  followUp.catchUp();

  return {
    /** What this start had to put right, in the user's words. Almost always empty. */
    notices,
    changes: core.changes,
    settings: createSettings(core),
    library,
    recycler,
    tools,
    toolForms: createToolForms(core),
    ocr,
    imports,
    textFiles,
    picks: createPicks(core, { scans, marks, imports }),
    history,
    marks,
    signatures,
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
