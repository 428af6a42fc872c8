import {
  insertSession,
  moveSession,
  selectScan,
  selectSessionIds,
  updateSessionName,
} from '@/db/scanSessions';
import { AppError } from '@/domain/errors';
import { acceptName } from '@/domain/names';
import type { Scan, ScanSession } from '@/domain/scan';

import type { Core } from '../core';
import type { Eraser } from '../eraser';
import type { Jobs } from '../jobs/jobs';
import { createEdits } from './edits';
import { scanGoneError } from './errors';
import { createExportHandler, type ExportParams } from './exportHandler';
import { createIntake } from './intake';
import { createLifetime } from './lifetime';
import { createScanCore } from './scanCore';

export interface ExportRequest extends ExportParams {
  name: string;
}

const isUnfinished = ({ session, pages }: Scan) =>
  pages.length > 0 && session.status !== 'exporting' && session.status !== 'done';

export function createScans(core: Core, jobs: Jobs, eraser: Eraser) {
  const scanCore = createScanCore(core);
  const { db, clock, newId, darkroom, announce, withRightOfWay } = scanCore;
  const { hold, isHeld, discard, tidy, resume } = createLifetime(scanCore, eraser);
  const { focus, setOutput, setTouching, picturesOf, estimateBytes } = darkroom;
  jobs.register('export', createExportHandler(scanCore, tidy));

  async function queueExport(sessionId: string, { name, folderId, output, script }: ExportRequest) {
    const title = acceptName(name);
    const params = { folderId, output, script };
    const scan = await selectScan(db, sessionId);
    if (!scan) throw scanGoneError();
    if (scan.pages.length === 0) throw new AppError('cannotSave', 'Add a page first.');

    // A second tap on Export must not make a second file.
    const cards = scan.session.status === 'exporting' ? await jobs.listCards() : [];
    const twin = cards.find(
      (card) =>
        (card.status === 'queued' || card.status === 'running') &&
        JSON.stringify([card.inputIds, card.title, card.params]) ===
          JSON.stringify([[sessionId], title, params]),
    );
    if (twin) return twin.id;

    if (isHeld(sessionId)) setOutput(sessionId, output);
    // The button may have left the screen before its touch-up was seen.
    setTouching(false);
    return jobs.enqueue({ kind: 'export', title, inputIds: [sessionId], params });
  }

  const scans = {
    ...createIntake(scanCore),
    ...createEdits(scanCore),
    darkroom: { focus, setOutput, setTouching, picturesOf, estimateBytes },
    hold,
    discard,
    get: (sessionId: string) => selectScan(db, sessionId).finally(darkroom.standBack()),

    /** The scans to offer again, newest first. */
    async listUnfinished(): Promise<Scan[]> {
      const all = await Promise.all((await selectSessionIds(db)).map((id) => selectScan(db, id)));
      return all.filter((scan) => scan !== null).filter(isUnfinished);
    },

    async start(): Promise<Scan> {
      const session: ScanSession = {
        id: newId(),
        status: 'capturing',
        applyAllFilter: null,
        name: null,
        photosNotAdded: 0,
        createdAt: clock.now(),
      };
      await insertSession(db, session);
      return { session, pages: [] };
    },

    async markEditing(sessionId: string): Promise<void> {
      await moveSession(db, sessionId, ['capturing'], 'editing');
      await announce(sessionId);
    },

    async rename(sessionId: string, name: string): Promise<void> {
      await updateSessionName(db, sessionId, acceptName(name));
      await announce(sessionId);
    },

    /** The job's id. Rejects with `invalidName` or `notEnoughSpace`, and then nothing was started. */
    startExport: (sessionId: string, request: ExportRequest): Promise<string> =>
      withRightOfWay(sessionId, () => queueExport(sessionId, request)),
  };

  return { scans, resumeScans: resume };
}
