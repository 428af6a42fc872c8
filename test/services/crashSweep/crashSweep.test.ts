import { beforeAll, describe, expect, test } from 'vitest';

import { AppError } from '@/domain/errors';

import { tracesOf } from '../../support/disk';
import { addPdf, replacePdf, type Running, shootScan } from '../../support/library';
import { startTestPhone, type TestPhone } from '../../support/testPhone';
import { FAULTS } from './faults';
import { OPERATIONS, type Perform } from './operations';
import { atEveryStep, copyOf, readState, settled, stateAfterRestart } from './sweep';

async function startWithBystander() {
  const app = await startTestPhone();
  await addPdf(app, 'Bystander');
  return app;
}

function startCopyOf(original: TestPhone) {
  const phone = copyOf(original);
  return settled(phone, phone.start());
}

describe.each(OPERATIONS)('$name', ({ prepare, erases = [] }) => {
  let original: TestPhone;
  let perform: Perform;
  let oldState: string[];
  let newState: string[];

  beforeAll(async () => {
    const app = await startWithBystander();
    original = app.phone;
    perform = await prepare(app);
    await app.services.whenIdle();
    oldState = await stateAfterRestart(original);
    original.kill();
    for (const word of erases) expect(tracesOf(original, [word])).not.toEqual([]);

    const untroubled = await startCopyOf(original);
    await perform(untroubled);
    await untroubled.services.whenIdle();
    newState = await stateAfterRestart(untroubled.phone);
    expect(newState).not.toEqual(oldState);
  });

  test.each(FAULTS)(
    'leaves the old state or the new, whole, after $name at any step',
    async (fault) => {
      const stepCount = await atEveryStep(fault, async (endure) => {
        const app = await startCopyOf(original);
        const { phone, services } = app;
        let told: { jobId?: string; error?: unknown } | undefined;

        const ending = await endure(phone, async () => {
          told = await perform(app).then(
            (result) => (typeof result === 'string' ? { jobId: result } : {}),
            (error: unknown) => ({ error }),
          );
          await services.whenIdle();
        });

        if (ending === 'ended') {
          const error = told?.jobId
            ? (await services.jobs.getCard(told.jobId))?.error
            : told?.error;
          if (error) expect(error).toBeInstanceOf(AppError);
          if (error && fault.message) expect(error).toHaveProperty('message', fault.message);
          const asTold = error ? oldState : newState;
          expect(await readState(app), 'what the user was told').toEqual(asTold);
        }
        const state = await stateAfterRestart(phone);
        expect([oldState, newState]).toContainEqual(state);
        if (told && !told.jobId && !told.error && !fault.losesSavedWork)
          expect(state).toEqual(newState);
        if (`${state}` === `${newState}`) expect(tracesOf(phone, erases)).toEqual([]);
      });
      expect(stepCount).toBeGreaterThan(5);
    },
  );
});

const MISHAPS: Record<string, (app: Running) => Promise<void>> = {
  async 'the database was deleted'(app) {
    await shootScan(app, 'page');
    await app.services.whenIdle();
    app.phone.kill();
    app.phone.database.bytes = new Uint8Array();
  },
  async 'a power cut tore a save and an import'(app) {
    const saved = await replacePdf(app, (await addPdf(app, 'Lease')).id, 'new');
    const added = await addPdf(app, 'Letter');
    await app.services.whenIdle();
    app.phone.kill();
    for (const { path } of [saved, added]) app.phone.files.stored.set(path, new Uint8Array());
  },
};

describe.each(Object.entries(MISHAPS))('the start after %s', (_, cause) => {
  test.each(FAULTS)('is finished by the next one after $name at any step', async (fault) => {
    const app = await startWithBystander();
    await cause(app);
    const mended = await stateAfterRestart(copyOf(app.phone));

    const stepCount = await atEveryStep(fault, async (endure) => {
      const phone = copyOf(app.phone);
      await endure(phone, () =>
        settled(phone, phone.start()).catch((error) =>
          expect(error.code).toBe('libraryUnreadable'),
        ),
      );
      expect(await stateAfterRestart(phone)).toEqual(mended);
    });
    expect(stepCount).toBeGreaterThan(5);
  });
});
