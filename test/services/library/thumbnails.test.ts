import { expect, test, vi } from 'vitest';

import { addPdf, installTool, replacePdf } from '../../support/library';
import { startTestPhone, type TestPhone } from '../../support/testPhone';

const tries = ({ engine }: TestPhone) =>
  engine.calls.filter((call) => call.method === 'makeThumbnail').length;

test('a card turns green before its thumbnail is made, and the thumbnail is made only once', async () => {
  const app = await startTestPhone();
  const { phone, services } = app;
  const resume = phone.engine.stall('makeThumbnail');
  const id = await installTool(app)('Lease');
  await vi.waitFor(() => expect(tries(phone)).toBe(1));
  expect(await services.jobs.getCard(id)).toMatchObject({
    status: 'done',
    documents: [{ thumbnailPath: null }],
  });

  const onChange = vi.fn();
  services.changes.subscribe('jobs', onChange);
  resume();
  await services.whenIdle();

  const [{ thumbnailPath }] = (await services.jobs.getCard(id))!.documents;
  expect(phone.files.text(thumbnailPath!)).toContain('Lease');
  expect(onChange).toHaveBeenCalled();
  await (await phone.restart()).whenIdle();
  expect(tries(phone)).toBe(0);
});

test('a thumbnail that fails leaves its document as it was, and is made at the next start', async () => {
  const app = await startTestPhone();
  app.phone.engine.failures.makeThumbnail = new Error('no reader');
  const lease = await addPdf(app, 'Lease');
  await app.services.whenIdle();
  expect(await app.services.library.getDocument(lease.id)).toEqual(lease);
  expect(tries(app.phone)).toBe(1);

  await (await app.phone.restart()).whenIdle();

  expect(app.phone.files.pathsIn('data/thumbnails')).toHaveLength(1);
});

test('a file whose thumbnail kills the app is given up on', async () => {
  const app = await startTestPhone();
  const { phone } = app;
  let deaths = 0;
  phone.interceptor = ({ method, args }, proceed) => {
    if (method !== 'write' || !`${args[0]}`.includes('thumbnails')) return proceed();
    deaths++;
    phone.kill();
    return new Promise(() => {});
  };
  await addPdf(app, 'Poison');
  await vi.waitFor(() => expect(deaths).toBe(1));
  await phone.start();
  await vi.waitFor(() => expect(deaths).toBe(2));

  await (await phone.start()).whenIdle();

  expect(tries(phone)).toBe(0);
});

test('a document saved while its thumbnail is being made ends with the new picture only', async () => {
  const app = await startTestPhone();
  const { files, engine } = app.phone;
  const resume = engine.stall('makeThumbnail');
  const lease = await addPdf(app, 'Lease', 'old');
  await vi.waitFor(() => expect(tries(app.phone)).toBe(1));

  await replacePdf(app, lease.id, 'new');
  resume();
  await app.services.whenIdle();

  expect(files.pathsIn('data/thumbnails').map(files.text)).toEqual([
    expect.stringContaining('new'),
  ]);
});
