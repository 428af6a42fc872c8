import { describe, expect, test, vi } from 'vitest';

import { AppError } from '@/domain/errors';
import type { JobHandler } from '@/services/jobs/handler';

import { DAMAGED, fakePdf } from '../../support/fakeEngine';
import { installTool, namesIn, type ToolParams } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

async function startWithTool(overrides: Partial<JobHandler<ToolParams>> = {}) {
  const app = await startTestPhone();
  const { jobs, whenIdle } = app.services;
  const steps: string[] = [];
  const enqueue = installTool(app, {
    afterStep: ({ title }, step) => void steps.push(`${title} ${step}`),
    ...overrides,
  });
  const endOf = (id: string) => whenIdle().then(() => jobs.getCard(id));
  const untilRunning = (id: string) => vi.waitFor(() => expect(jobs.progressOf(id)).not.toBeNull());
  return { ...app, jobs, enqueue, steps, endOf, untilRunning };
}

describe('the queue', () => {
  test('runs 20 jobs queued at once one at a time, and each file holds only its own content', async () => {
    const { phone, services, jobs, enqueue, steps } = await startWithTool();
    phone.engine.delayMs = 1;
    const titles = Array.from({ length: 20 }, (_, index) => `Marker ${index}`);

    const ids = await Promise.all(titles.map((title) => enqueue(title)));
    await services.whenIdle();

    expect(steps.filter((step) => !step.endsWith('queued'))).toEqual(
      titles.flatMap((title) => [`${title} running`, `${title} done`]),
    );
    for (const [index, id] of ids.entries()) {
      const [{ name, path }] = (await jobs.getCard(id))!.documents;
      expect([name, phone.files.text(path)]).toEqual([titles[index], fakePdf(titles[index])]);
    }
  });

  test('reports progress and keeps the screen awake, until the last job ends', async () => {
    const { phone, services, jobs, enqueue, untilRunning } = await startWithTool();
    const resume = phone.engine.stall('assembleScanPdf');
    const id = await enqueue('Lease', { texts: ['a', 'b', 'c'] });
    await enqueue('Next');
    await untilRunning(id);
    expect((await jobs.listCards()).map(({ status }) => status)).toEqual(['queued', 'running']);
    expect(jobs.progressOf(id)).toEqual({ done: 0, total: 3 });

    const seen: unknown[] = [];
    services.changes.subscribe('progress', () =>
      seen.push([jobs.progressOf(id)?.done, phone.isAwake]),
    );
    resume();
    await services.whenIdle();

    expect(seen).toEqual([
      [1, true],
      [2, true],
      [undefined, true],
    ]);
    expect(phone.isAwake).toBe(false);
  });
});

describe('a job short of space', () => {
  test('is refused below twice its estimate, and leaves no card', async () => {
    const { phone, jobs, enqueue, steps, endOf } = await startWithTool();
    const params = { texts: ['a'], estimateBytes: 1000 };

    phone.freeBytes = 1999;
    await expect(enqueue('Lease', params)).rejects.toThrow('Not enough space');
    expect([steps, await jobs.listCards()]).toEqual([[], []]);

    phone.freeBytes = 2000;
    expect(await endOf(await enqueue('Lease', params))).toMatchObject({ status: 'done' });
  });

  test('never starts if the space went while it waited, and neither does its retry', async () => {
    const { phone, jobs, enqueue, steps, endOf, untilRunning } = await startWithTool();
    const resume = phone.engine.stall('assembleScanPdf');
    await untilRunning(await enqueue('First'));
    const id = await enqueue('Second');
    phone.freeBytes = 1;
    resume();

    expect((await endOf(id))?.error?.message).toBe('Not enough space');
    await expect(jobs.retry(id)).rejects.toThrow('Not enough space');
    expect(steps).not.toContain('Second running');
  });

  test('shows as failed even when the disk is too full to write that down', async () => {
    const { phone, jobs, enqueue, endOf, untilRunning } = await startWithTool();
    const resume = phone.engine.stall('assembleScanPdf');
    const [id, dismissedId] = [await enqueue('Lease'), await enqueue('Other')];
    await untilRunning(id);
    phone.interceptor = ({ args }, proceed) =>
      args[0] === 'COMMIT' ? Promise.reject(new Error('database or disk is full')) : proceed();
    resume();
    expect(await endOf(id)).toMatchObject({ status: 'failed', error: { code: 'notEnoughSpace' } });

    phone.interceptor = (_step, proceed) => proceed();
    await jobs.dismiss(dismissedId);
    await jobs.retry(id);

    expect(await endOf(id)).toMatchObject({ status: 'done', error: null });
    expect(await jobs.listCards()).toHaveLength(1);
  });
});

describe('a done job', () => {
  test('numbers outputs of one name around the names that are taken', async () => {
    const { enqueue, endOf } = await startWithTool();
    for (const name of ['Part', 'part (3)']) await enqueue(name);

    const card = await endOf(await enqueue('Part', { texts: ['a', 'b', 'c'] }));

    expect(card?.documents.map(({ name }) => name)).toEqual(['Part (2)', 'Part (4)', 'Part (5)']);
  });

  test('keeps its green card, folder and notes over restarts, until it is dismissed', async () => {
    const { phone, services, enqueue, endOf } = await startWithTool();
    const { id: folderId } = await services.library.createFolder('Home', null);
    await services.library.createFolder('Parts', folderId);
    const notes = ['Page 3 was left out.'];
    const id = await enqueue('Part: A', {
      texts: ['a', 'b'],
      folderId,
      newFolderName: 'Parts',
      notes,
    });
    await endOf(id);

    const { jobs } = await phone.restart();
    const [card] = await jobs.listCards();
    expect(card).toMatchObject({
      status: 'done',
      notes,
      folder: { name: 'Parts (2)', parentId: folderId },
    });
    expect(card.documents).toMatchObject([
      { name: 'Part- A', folderId: card.outputFolderId, origin: 'tool', pageCount: 1 },
      { name: 'Part- A (2)', folderId: card.outputFolderId },
    ]);

    await jobs.dismiss(id);
    expect(await jobs.listCards()).toEqual([]);
    expect((await jobs.getCard(id))?.documents).toHaveLength(2);
    await (await phone.restart()).whenIdle();
    expect(await phone.sql('SELECT * FROM jobs')).toEqual([]);
  });
});

describe('a failed job', () => {
  test.each([
    ['does not open', DAMAGED],
    ['has the wrong number of pages', fakePdf('one more')],
  ])('is what comes of an output that %s, and keeps none of its files', async (_, text) => {
    const { phone, services, enqueue, endOf } = await startWithTool();

    const card = await endOf(
      await enqueue('Lease', { texts: ['fine', text], newFolderName: 'Lease' }),
    );

    expect(card).toMatchObject({ status: 'failed', documents: [], error: { code: 'cannotSave' } });
    expect(await services.library.listFolders(null)).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
  });

  test("is what comes of the tool's own rows failing, and its outputs roll back with them", async () => {
    const { phone, enqueue, endOf } = await startWithTool({
      recordStep: async (tx, _job, step) =>
        void (step === 'done' && (await tx.run('DELETE FROM nowhere'))),
    });

    const card = await endOf(await enqueue('Lease', { texts: ['a'], newFolderName: 'Lease' }));

    expect(card?.status).toBe('failed');
    expect(await phone.sql('SELECT id FROM documents UNION SELECT id FROM folders')).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
  });

  test("keeps its reason over a restart, and never shows a library's own message", async () => {
    const { phone, enqueue, endOf } = await startWithTool();
    phone.engine.failures.assembleScanPdf = new AppError('cannotOpen', 'It needs a password.');
    await endOf(await enqueue('Locked'));
    phone.engine.failures.assembleScanPdf = new TypeError('x is undefined');
    await endOf(await enqueue('Odd'));

    const cards = await (await phone.restart()).jobs.listCards();

    expect(cards.map(({ title, error }) => [title, error?.message, error?.reason])).toEqual([
      ['Odd', 'Could not save', 'Nothing was changed. Try again.'],
      ['Locked', 'Cannot open this file', 'It needs a password.'],
    ]);
  });

  test('is what a kill leaves, and two taps on Retry make its file once', async () => {
    const { phone, enqueue, untilRunning } = await startWithTool();
    const resume = phone.engine.stall('assembleScanPdf');
    const id = await enqueue('Running');
    await enqueue('Waiting');
    await untilRunning(id);

    const services = await phone.restart();
    resume();
    const interrupted = { status: 'failed', error: { code: 'interrupted' } };
    expect(await services.jobs.listCards()).toMatchObject([interrupted, interrupted]);

    installTool({ phone, services });
    await Promise.all([services.jobs.retry(id), services.jobs.retry(id)]);
    await services.whenIdle();
    await services.jobs.retry(id);
    await services.whenIdle();
    expect(await namesIn(services)).toEqual(['Running']);
  });
});

describe('Cancel', () => {
  test('stops a running job and a waiting one without a trace, and the next one runs', async () => {
    const { phone, services, jobs, enqueue, steps, untilRunning } = await startWithTool();
    const resume = phone.engine.stall('assembleScanPdf');
    const [running, waiting] = [await enqueue('Running'), await enqueue('Waiting')];
    await enqueue('Kept');
    await untilRunning(running);

    await jobs.cancel(waiting);
    await jobs.cancel(running);
    expect([await jobs.getCard(running), await jobs.getCard(waiting)]).toEqual([null, null]);
    resume();
    await services.whenIdle();

    expect(steps).toEqual(expect.arrayContaining(['Running cancelled', 'Waiting cancelled']));
    expect(steps).not.toContain('Waiting running');
    expect(await namesIn(services)).toEqual(['Kept']);
    expect(phone.files.pathsIn('data/scratch')).toEqual([]);
  });

  test('still works while the output is being checked', async () => {
    const { phone, services, jobs, enqueue } = await startWithTool();
    const resume = phone.engine.stall('inspect');
    const id = await enqueue('Lease');
    await vi.waitFor(() => expect(phone.engine.calls.at(-1)?.method).toBe('inspect'));

    const cancelling = jobs.cancel(id);
    resume();
    await cancelling;

    expect(await namesIn(services)).toEqual([]);
    expect(phone.files.stored.size).toBe(0);
  });
});
