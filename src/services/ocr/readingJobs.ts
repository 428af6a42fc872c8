import { deleteJob, selectJobsOn } from '@/db/jobs';
import { replaceReading, selectReading } from '@/db/readings';
import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { NO_TEXT_FOUND } from '@/domain/ocr';
import { pageIndexesOf, type PageRange, writeRanges } from '@/domain/pageRanges';
import type { Script } from '@/domain/ports/recogniser';

import type { Core } from '../core';
import type { JobContext, JobHandler } from '../jobs/handler';
import { fileAsSeen } from '../marks/asSeen';
import { createKeeperAsSeen, createPageKeeper } from '../texts/pageKeeper';
import { requireDocuments } from '../tools/checkInputs';

export interface ReadParams {
  script: Script;
  /** Null for all of the document. */
  ranges: PageRange[] | null;
}

export interface SaveParams {
  type: 'txt' | 'docx';
}

// A dense page's words, with their places.
const PAGE_BYTES = 100_000;
// What a DOCX holds besides its text, and the most that a character takes in UTF-8.
const PACKAGE_BYTES = 10_000;
const CHARACTER_BYTES = 3;

const chosenPages = ({ pageCount }: Document, ranges: PageRange[] | null) => [
  ...new Set((ranges ?? [{ first: 1, last: pageCount ?? 1 }]).flatMap(pageIndexesOf)),
];

async function read(core: Core, document: Document, params: ReadParams, context: JobContext) {
  const { engine } = core;
  const { task, newScratchPath } = context;
  const { script, ranges } = params;
  const asStored = { script, keeper: createPageKeeper(core, document, { script }) };
  if (document.type !== 'pdf') {
    return { text: await engine.ocr(document.path, asStored, task), notes: [] };
  }

  const quietTask = { ...task, report() {} };
  const path = await fileAsSeen(core, document, newScratchPath, quietTask);
  const keeper = await createKeeperAsSeen(core, document, script);
  const result = await engine.readPdfPages(
    path,
    chosenPages(document, ranges),
    { script, keeper },
    task,
  );
  if (keeper.passedOver.length > 0) {
    await engine.readPdfPages(document.path, keeper.passedOver, asStored, quietTask);
  }
  return result;
}

export const createReadHandler = (core: Core): JobHandler<ReadParams> => ({
  async estimateBytes({ inputIds, params }) {
    const [document] = await requireDocuments(core.db, inputIds);
    return chosenPages(document, params.ranges).length * PAGE_BYTES;
  },

  async run({ inputIds, params }, context) {
    const [document] = await requireDocuments(core.db, inputIds);
    const { text, notes } = await read(core, document, params, context);
    const reading = {
      documentId: document.id,
      script: params.script,
      pages: params.ranges && writeRanges(params.ranges),
      note: notes.join(' ') || null,
      createdAt: core.clock.now(),
      text,
    };
    return {
      outputs: [],
      origin: 'ocr',
      folderId: null,
      notes: text ? notes : [NO_TEXT_FOUND],
      alongside: (tx) => replaceReading(tx, reading),
    };
  },

  /** A document has one result, so the cards of earlier tries would open this one. */
  async recordStep(tx, job, step) {
    if (step !== 'queued') return;
    for (const { id, kind, status } of await selectJobsOn(tx, job.inputIds)) {
      if (kind === 'ocr' && (status === 'done' || status === 'failed')) await deleteJob(tx, id);
    }
  },
});

export function createSaveHandler({ db, engine }: Core): JobHandler<SaveParams> {
  async function requireText(documentId: string) {
    const reading = await selectReading(db, documentId);
    if (reading?.text) return reading.text;
    throw new AppError('missing', 'This text is no longer stored. Read the document again.');
  }

  return {
    estimateBytes: async ({ inputIds }) =>
      PACKAGE_BYTES + (await requireText(inputIds[0])).length * CHARACTER_BYTES,

    async run({ title: name, inputIds, params: { type } }, { task, newOutputPath }) {
      const [{ id, folderId }] = await requireDocuments(db, inputIds);
      const path = newOutputPath(type);
      task.report(1, 1);
      await engine.writeText(await requireText(id), type, path, task);
      return { outputs: [{ name, type, path }], origin: 'ocr', folderId };
    },
  };
}
