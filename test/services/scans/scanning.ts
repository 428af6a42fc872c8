import { expect, vi } from 'vitest';

import type { ScanFormat } from '@/domain/scan';
import type { Services } from '@/services/openServices';

import { type FakeEngine, fakePdfPages } from '../../support/fakeEngine';
import { startTestPhone } from '../../support/testPhone';

type Method = FakeEngine['calls'][number]['method'];

export const until = (isSo: () => unknown) =>
  vi.waitFor(async () => expect(await isSo()).toBeTruthy(), { interval: 2, timeout: 20_000 });

export const exportAs = (format: ScanFormat, name = 'Lease') => ({
  name,
  folderId: null,
  output: { format, size: 'full' as const },
});

export async function endOf({ jobs, whenIdle }: Services, jobId: string) {
  await whenIdle();
  const card = await jobs.getCard(jobId);
  if (!card) throw new Error('The job left no card');
  return card;
}

/** A scan on screen, with one page for each text. `before` sets the engine stand-in up. */
export async function startScanning(texts: string[], before?: (engine: FakeEngine) => void) {
  const { phone, services } = await startTestPhone();
  const { scans } = services;
  before?.(phone.engine);
  const { id } = (await scans.start()).session;
  const letGo = scans.hold(id);
  const shot = (text: string) => phone.files.incoming(`${text}.jpg`, text, 'cache/Camera');
  const { added: pages } = await scans.addPhotos(id, texts.map(shot));

  const pagesNow = async (from = services) => (await from.scans.get(id))?.pages ?? [];
  const callsTo = (method: Method) => phone.engine.calls.filter((call) => call.method === method);

  return {
    ...{ phone, services, scans, id, pages, letGo, shot, pagesNow, callsTo },
    photosNow: async (from = services) =>
      (await pagesNow(from)).map(({ sourcePath }) => phone.files.text(sourcePath)),
    exported: async (format: ScanFormat = 'pdf', name?: string) =>
      endOf(services, await scans.startExport(id, exportAs(format, name))),
    pdfPagesOf: ({ documents }: Awaited<ReturnType<typeof endOf>>) =>
      fakePdfPages(phone.files.text(documents[0].path)),
    /** The stored files that hold this text. */
    filesWith: (text: string) =>
      [...phone.files.stored.keys()].filter((path) => phone.files.text(path).includes(text)),
    emptyCache: () =>
      phone.files.pathsIn('cache').forEach((path) => phone.files.stored.delete(path)),
  };
}

/** The same, with the first call of one engine method under way until `goOn` is called. */
export async function startStalledAt(method: Method, texts: string[]) {
  let goOn = () => {};
  const scanning = await startScanning(texts, (engine) => (goOn = engine.stall(method)));
  await until(() => scanning.callsTo(method).length > 0);
  return { ...scanning, goOn };
}
