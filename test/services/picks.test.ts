import { expect, test } from 'vitest';

import type { PickPurpose } from '@/domain/picks';
import type { Gallery } from '@/domain/ports/photos';

import { addPdf, type Running, shootScan, shot } from '../support/library';
import { startTestPhone } from '../support/testPhone';

const BACKED_OUT: Gallery = { pick: async () => [], takeInterruptedPick: async () => [] };
const ONE = { multiple: false };

/** Kills the app behind the picker, and hands these photos to its next life. */
async function killedWhilePicking(app: Running, purpose: PickPurpose, texts: string[], awayMs = 0) {
  const { phone } = app;
  await new Promise((opened) =>
    app.services.picks.pick({ ...BACKED_OUT, pick: () => new Promise(opened) }, purpose, ONE),
  );
  phone.kill();
  phone.nowMs += awayMs;
  const services = await phone.start();
  const resumed = await services.picks.resume({
    ...BACKED_OUT,
    takeInterruptedPick: async () => texts.map((text) => shot(phone, text)),
  });
  await services.whenIdle();
  const scanned = (await services.scans.listUnfinished()).map(({ pages }) =>
    pages.map(({ sourcePath }) => phone.files.text(sourcePath).replace('%JPEG ', '')),
  );
  return { services, resumed, scanned };
}

test('photos for a scan join that scan, or start one', async () => {
  const app = await startTestPhone();
  const first = await killedWhilePicking(app, { kind: 'scan', scanId: null }, ['one']);
  const purpose = first.resumed!.place as PickPurpose;
  const { scanned } = await killedWhilePicking({ ...app, ...first }, purpose, ['two', 'three']);

  expect(scanned).toEqual([['one', 'two', 'three']]);
});

test('a photo for a retake replaces its page', async () => {
  const app = await startTestPhone();
  const { sessionId: scanId, pages } = await shootScan(app, 'blurred', 'two');
  const purpose = { kind: 'retake', scanId, pageId: pages[0].id } as const;

  expect((await killedWhilePicking(app, purpose, ['sharp'])).scanned).toEqual([['sharp', 'two']]);
});

test('a picture for a PDF lands on its page', async () => {
  const app = await startTestPhone();
  const { id: documentId } = await addPdf(app, 'Lease');
  const within = { leftPt: 10, topPt: 10, widthPt: 100, heightPt: 100 };
  const purpose = { kind: 'mark', documentId, pageIndex: 0, within } as const;
  const { services, scanned } = await killedWhilePicking(app, purpose, ['stamp']);

  expect((await services.marks.read(documentId)).marks).toMatchObject([{ kind: 'image' }]);
  expect(scanned).toEqual([]);
});

test('photos for a tool join the library, and follow the files that its form had', async () => {
  const app = await startTestPhone();
  const route = '/tools/images-to-pdf';
  const { id } = await app.services.library.addFile(shot(app.phone, 'one'), null);
  await app.services.toolForms.keep({ route, documentIds: [id], name: 'Album' });
  const purpose = { kind: 'tool', route, folderId: null } as const;
  const { services, resumed, scanned } = await killedWhilePicking(app, purpose, ['two']);

  const [added] = await services.library.listDocuments({ folderId: null });
  expect(resumed?.place).toEqual({
    kind: 'tool',
    form: { route, documentIds: [id, added.id], name: 'Album' },
  });
  expect(scanned).toEqual([]);
});

test('a pick that Android lost is reported once, unless it was long ago or had ended', async () => {
  const purpose = { kind: 'scan', scanId: null } as const;
  const { services, resumed } = await killedWhilePicking(await startTestPhone(), purpose, []);
  expect(resumed).toEqual({ place: purpose, pickedCount: 0, rejected: [] });
  expect(await services.picks.resume(BACKED_OUT)).toBeNull();

  await services.picks.pick(BACKED_OUT, purpose, ONE);
  expect(await services.picks.resume(BACKED_OUT)).toBeNull();

  const nextDay = await killedWhilePicking(await startTestPhone(), purpose, [], 86_400_000);
  expect(nextDay.resumed).toBeNull();
});
