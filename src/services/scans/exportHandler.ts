import type { Sql } from '@/db/database';
import { deleteJob, selectJobsOn } from '@/db/jobs';
import { moveSession, selectScan, updateSessionStatus } from '@/db/scanSessions';
import { AppError, hasCode } from '@/domain/errors';
import type { Job } from '@/domain/job';
import type { SearchablePage } from '@/domain/ocr';
import type { Script } from '@/domain/ports/recogniser';
import type { ScanOutput, ScanPage } from '@/domain/scan';

import type { JobContext, JobHandler, JobResult, JobStep } from '../jobs/handler';
import { assemblePdf } from './assemblePdf';
import { scanGoneError } from './errors';
import { pageFileNames } from './pageFileNames';
import type { ScanCore } from './scanCore';

/** The job's title is the name, and its one input the scan. */
export interface ExportParams {
  folderId: string | null;
  output: ScanOutput;
  /** Makes a PDF searchable. */
  script?: Script;
}

async function recordStep(tx: Sql, job: Job, step: JobStep): Promise<void> {
  const [sessionId] = job.inputIds;
  if (sessionId === undefined) return;
  const others = (await selectJobsOn(tx, [sessionId])).filter(({ id }) => id !== job.id);

  if (step === 'queued' || step === 'running') {
    // This try takes the place of those that failed.
    for (const { id, status } of others) if (status === 'failed') await deleteJob(tx, id);
    return updateSessionStatus(tx, sessionId, 'exporting');
  }
  if (others.some(({ status }) => status === 'queued' || status === 'running')) return;
  // A done export fails at the next start if a power cut tore its file.
  if (step === 'failed') return moveSession(tx, sessionId, ['exporting', 'done'], 'failed');
  return moveSession(tx, sessionId, ['exporting'], step === 'done' ? 'done' : 'editing');
}

function noteLeftOut(pages: ScanPage[]): string[] {
  const numbers = pages.map(({ order }) => order + 1);
  const last = numbers.pop();
  if (last === undefined) return [];
  if (numbers.length === 0) return [`Page ${last} was left out: its photo is gone.`];
  return [`Pages ${numbers.join(', ')} and ${last} were left out: their photos are gone.`];
}

export function createExportHandler(
  { db, files, engine, background, darkroom, announce }: ScanCore,
  tidy: (sessionId: string) => Promise<void>,
): JobHandler<ExportParams> {
  async function collect(pages: ScanPage[], output: ScanOutput, context: JobContext) {
    const { task, newScratchPath, newOutputPath } = context;
    const prints: SearchablePage[] = [];
    const leftOut: ScanPage[] = [];
    for (const page of pages) {
      task.report(page.order, pages.length);
      await task.checkpoint();
      const target = output.format === 'pdf' ? newScratchPath() : newOutputPath(output.format);
      try {
        prints.push({ recipe: page, print: await darkroom.deliver(page.id, output, target, task) });
      } catch (error) {
        // A done scan is erased, so a page that still has a photo is never left out.
        if (hasCode(error, 'missing') && (await files.sizeOf(page.sourcePath)) === null) {
          leftOut.push(page);
        } else if (hasCode(error, 'cannotOpen')) {
          const reason = `The photo of page ${page.order + 1} is damaged. Retake or delete that page.`;
          throw new AppError('cannotOpen', reason, error);
        } else throw error;
      }
    }
    task.report(pages.length, pages.length);
    return { prints, notes: noteLeftOut(leftOut) };
  }

  async function run(job: Job<ExportParams>, context: JobContext): Promise<JobResult> {
    const { title: name, params } = job;
    const scan = await announce(job.inputIds[0]);
    if (!scan) throw scanGoneError();
    const { prints, notes } = await collect(scan.pages, params.output, context);
    if (prints.length === 0) {
      throw new AppError('missing', 'The photos of this scan are gone. Scan the pages again.');
    }

    const { format: type } = params.output;
    const result = { origin: 'scan', folderId: params.folderId, notes } as const;
    if (type === 'pdf') {
      const path = context.newOutputPath(type);
      notes.push(...(await assemblePdf(engine, prints, params.script, path, context.task)));
      return { ...result, outputs: [{ name, type, path, pageCount: prints.length }] };
    }
    const names = pageFileNames(name, prints.length);
    return {
      ...result,
      outputs: prints.map(({ print: { path } }, index) => ({ name: names[index], type, path })),
      newFolderName: prints.length > 1 ? name : undefined,
    };
  }

  return {
    run,
    recordStep,
    async estimateBytes({ inputIds, params }) {
      const scan = await selectScan(db, inputIds[0]);
      if (!scan) throw scanGoneError();
      return darkroom.estimateBytes(scan, params.output);
    },
    afterStep({ inputIds: [sessionId] }, step) {
      if (step !== 'running') background.run(() => announce(sessionId));
      if (step === 'done') background.run(() => tidy(sessionId));
    },
  };
}
