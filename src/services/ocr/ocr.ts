import { selectDocumentsById } from '@/db/documents';
import { selectLatestReadings, selectReading } from '@/db/readings';
import { selectSettings } from '@/db/settings';
import type { Document } from '@/domain/document';
import { toAppError } from '@/domain/errors';
import type { JobKind } from '@/domain/job';
import { mendName } from '@/domain/names';
import type { PageQuestion, ReadTerms } from '@/domain/ocr';
import type { OpenPdf } from '@/domain/openPdf';
import type { Task } from '@/domain/task';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { Jobs } from '../jobs/jobs';
import { findLine } from '../texts/findLine';
import { createPageKeeper } from '../texts/pageKeeper';
import { checkPdfs, checkSizes, requireDocuments } from '../tools/checkInputs';
import {
  createReadHandler,
  createSaveHandler,
  type ReadParams,
  type SaveParams,
} from './readingJobs';

const RESULTS_LISTED = 10;

export function createOcr(core: Core, jobs: Jobs) {
  const { db, engine, changes } = core;
  jobs.register('ocr', createReadHandler(core));
  jobs.register('saveText', createSaveHandler(core));

  const cardOf = async (kind: JobKind, documentId: string) =>
    (await jobs.listCards()).find((card) => card.kind === kind && card.inputIds[0] === documentId);

  async function viewerTerms(
    document: Pick<Document, 'id' | 'path'>,
  ): Promise<Required<ReadTerms>> {
    const { ocrScript: script } = await selectSettings(db);
    const { recall, keep } = createPageKeeper(core, document, { script, takesAny: true });
    const announce = () => changes.emit('library');
    // On a full disk the words are still shown.
    return {
      script,
      keeper: { recall, keep: (...page) => keep(...page).then(announce, () => {}) },
    };
  }

  return {
    /** The job's id. Asked twice for the same, it gives the job that is under way. */
    async start(documentId: string, params: ReadParams): Promise<string> {
      const documents = await requireDocuments(db, [documentId]);
      const [{ name, type }] = documents;
      await (type === 'pdf' ? checkPdfs : checkSizes)(core, documents).catch((error: unknown) => {
        throw toAppError(error);
      });
      const twin = await cardOf('ocr', documentId);
      const isUnderWay = twin?.status === 'queued' || twin?.status === 'running';
      if (isUnderWay && JSON.stringify(twin.params) === JSON.stringify(params)) return twin.id;
      return jobs.enqueue({ kind: 'ocr', title: name, inputIds: [documentId], params });
    },

    /** Adds the last result to the library as a file, beside its document. Gives the job's id. */
    async save(documentId: string, params: SaveParams): Promise<string> {
      const [{ name }] = await requireDocuments(db, [documentId]);
      const title = mendName(`${name} text`);
      return jobs.enqueue({ kind: 'saveText', title, inputIds: [documentId], params });
    },

    /** A document's last result, and the card of a reading that is under way or has not been seen. */
    async standing(documentId: string) {
      // In this order, a card that is done comes with its own result.
      const card = await cardOf('ocr', documentId);
      const document = (await selectDocumentsById(db, [documentId])).at(0);
      return { card, document, reading: await selectReading(db, documentId) };
    },

    async listResults() {
      const latest = await selectLatestReadings(db, RESULTS_LISTED);
      const times = new Map(latest.map(({ documentId, createdAt }) => [documentId, createdAt]));
      const documents = await selectDocumentsById(db, [...times.keys()]);
      return documents.map((document) => ({ document, readAt: times.get(document.id) ?? 0 }));
    },

    findLine: (
      document: Pick<Document, 'id' | 'name'>,
      search: string,
      task: Task = createTask(),
    ) => findLine(core, document, search, task),

    /** The viewer's way to a PDF's scanned pages. Each gives null for a page that has only its own text. */
    scannedPagesOf(document: Pick<Document, 'id' | 'path'>, pdf: OpenPdf) {
      let terms: ReturnType<typeof viewerTerms> | undefined;
      const whenReady = () => (terms ??= viewerTerms(document));
      return {
        /** Null also for one that has not been read yet. */
        recall: async (pageIndex: number) => (await whenReady()).keeper.recall(pageIndex),
        read: async (pageIndex: number, question: PageQuestion) =>
          engine.readScannedPage(
            pdf,
            pageIndex,
            { ...(await whenReady()), ...question },
            createTask(),
          ),
      };
    },
  };
}
