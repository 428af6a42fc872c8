import type { Document } from '@/domain/document';
import { AppError, toAppError } from '@/domain/errors';
import { acceptDocumentName } from '@/domain/names';
import type { ToolInput } from '@/domain/tools';

import type { Core } from '../core';
import type { JobHandler } from '../jobs/handler';
import type { Jobs } from '../jobs/jobs';
import { fileAsSeen } from '../marks/asSeen';
import { checkPdfs, checkSizes, requireDocuments } from './checkInputs';
import { outputTypeOf, runTool, type ToolOptions } from './runTool';

export interface ToolRequest {
  options: ToolOptions;
  /** In order. */
  documentIds: string[];
  name: string;
  folderId: string | null;
}

interface ToolParams extends Pick<ToolRequest, 'options' | 'folderId'> {
  pageCount: number;
}

const KINDS: ToolOptions['kind'][] = [
  'merge',
  'split',
  'compress',
  'imagesToPdf',
  'convert',
  'searchable',
];

export function createTools(core: Core, jobs: Jobs) {
  async function check({ options, documentIds }: ToolRequest) {
    const documents = await requireDocuments(core.db, documentIds);
    const damaged = documents.find(({ warning }) => warning !== null);
    if (damaged) throw new AppError('cannotOpen', `“${damaged.name}”: ${damaged.warning}`);
    const takesPdfs =
      options.kind === 'convert' ? options.from === 'pdf' : options.kind !== 'imagesToPdf';
    if (takesPdfs) return checkPdfs(core, documents);
    await checkSizes(core, documents);
    return { pageCounts: [documents.length], warnings: [] };
  }

  const handler: JobHandler<ToolParams> = {
    estimateBytes: async ({ inputIds }) =>
      (await requireDocuments(core.db, inputIds)).reduce(
        (sum, { sizeBytes }) => sum + sizeBytes,
        0,
      ),

    async run({ title, inputIds, params: { options, folderId, pageCount } }, context) {
      // Only the tool's own pages count as progress.
      const quietTask = { ...context.task, report: () => {} };
      const inputs: ToolInput[] = [];
      const documents = await requireDocuments(core.db, inputIds);
      for (const document of documents) {
        const path = await fileAsSeen(core, document, context.newScratchPath, quietTask);
        inputs.push({ path, name: document.name });
      }
      const result = await runTool(core, options, {
        ...context,
        name: title,
        documents,
        inputs,
        pageCount,
      });
      return { ...result, origin: options.kind === 'convert' ? 'convert' : 'tool', folderId };
    },
  };
  for (const kind of KINDS) jobs.register(kind, handler);

  return {
    /** For choosing among a PDF's pages. The caller closes it. */
    openPages: ({ path }: Pick<Document, 'path'>) => core.engine.openPdf(path),

    /** The job's id, or null if the user would not go on. Bad input rejects before a job exists. */
    async start(
      request: ToolRequest,
      confirm: (warnings: string[]) => Promise<boolean>,
    ): Promise<string | null> {
      const { options, documentIds: inputIds, folderId } = request;
      const title = acceptDocumentName(request.name, outputTypeOf(options));
      const { pageCounts, warnings } = await check(request).catch((error: unknown) => {
        throw toAppError(error);
      });
      if (warnings.length > 0 && !(await confirm(warnings))) return null;
      const pageCount = pageCounts.reduce((sum, count) => sum + count, 0);
      return jobs.enqueue<ToolParams>({
        kind: options.kind,
        title,
        inputIds,
        params: { options, folderId, pageCount },
      });
    },
  };
}
