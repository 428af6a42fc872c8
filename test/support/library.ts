import type { ScanFormat } from '@/domain/scan';
import type { JobHandler, JobResult } from '@/services/jobs/handler';
import type { Services } from '@/services/openServices';

import { fakePdf } from './fakeEngine';
import { toBytes } from './memoryFiles';
import type { TestPhone } from './testPhone';

/** A phone with the app running on it. */
export interface Running {
  phone: TestPhone;
  services: Services;
}

export const addPdf = (
  { phone, services }: Running,
  name: string,
  text = name,
  folderId: string | null = null,
) => services.library.addFile(phone.files.incoming(`${name}.pdf`, fakePdf(text)), folderId);

export const replacePdf = ({ phone, services }: Running, id: string, ...pages: string[]) => {
  const files = phone.filesOfApp();
  return services.library.replaceFile(id, (target) =>
    files.write(target, toBytes(fakePdf(...pages))),
  );
};

export const namesIn = async ({ library }: Services, folderId: string | null = null) =>
  (await library.listDocuments({ folderId })).map(({ name }) => name);

const PAGE = {
  widthPx: 1,
  heightPx: 1,
  widthPt: 1,
  heightPt: 1,
  sizeBytes: 1,
  encoding: 'jpeg',
} as const;

export interface ToolParams extends Partial<Omit<JobResult, 'outputs'>> {
  /** One PDF of one page is made for each. */
  texts: string[];
  estimateBytes?: number;
}

/** Registers a tool that stands for any other, and returns the way to queue it. */
export function installTool(
  { phone, services }: Running,
  overrides: Partial<JobHandler<ToolParams>> = {},
) {
  const files = phone.filesOfApp();
  const { engine } = phone;
  services.jobs.register<ToolParams>('split', {
    estimateBytes: async ({ params }) => params.estimateBytes ?? 1,
    async run({ title, params: { texts, ...result } }, { task, newOutputPath, newScratchPath }) {
      const outputs: JobResult['outputs'] = [];
      for (const text of texts) {
        task.report(outputs.length, texts.length);
        const page = { ...PAGE, path: newScratchPath() };
        await files.write(page.path, toBytes(text));
        const path = newOutputPath('pdf');
        await engine.assembleScanPdf([page], path, task);
        outputs.push({ path, name: title, type: 'pdf', pageCount: 1 });
      }
      return { outputs, origin: 'tool', folderId: null, ...result };
    },
    ...overrides,
  });
  return (title: string, params: ToolParams = { texts: [title] }, inputIds: string[] = []) =>
    services.jobs.enqueue({ kind: 'split', title, inputIds, params });
}

/** Rows without files, for what must hold in a large library. */
export const insertManyDocuments = (phone: TestPhone, count: number) =>
  phone.sql(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO documents (id, name, nameKey, searchKey, type, path, sizeBytes, createdAt, modifiedAt, lastOpenedAt, origin)
     SELECT 'd' || n, 'Bill ' || n, 'bill ' || n, 'bill ' || n, 'pdf', 'data/documents/d' || n || '.pdf', 1, n, n, n, 'import'
     FROM numbers`,
    [count],
  );

export const shot = (phone: TestPhone, text: string) =>
  phone.files.incoming('Photo', `%JPEG ${text}`, 'cache/Camera');

/** A scan with one page for each text. */
export async function shootScan({ phone, services }: Running, ...texts: string[]) {
  const { session } = await services.scans.start();
  const photos = texts.map((text) => shot(phone, text));
  const { added } = await services.scans.addPhotos(session.id, photos);
  return { sessionId: session.id, pages: added };
}

/** Rejects with the job's error if the export fails. */
export async function exportScan(
  { services }: Running,
  sessionId: string,
  name: string,
  format: ScanFormat,
) {
  const output = { format, size: 'full' } as const;
  const jobId = await services.scans.startExport(sessionId, { name, folderId: null, output });
  await services.whenIdle();
  const card = (await services.jobs.getCard(jobId))!;
  if (card.status !== 'done') throw card.error;
  return card.documents;
}
