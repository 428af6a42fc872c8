import { beforeAll, expect, test } from 'vitest';

import { AppError } from '@/domain/errors';
import type { Services } from '@/services/openServices';

import { addPdf } from '../../support/library';
import { startTestPhone, type TestPhone } from '../../support/testPhone';
import { FAULTS } from './faults';
import { atEveryStep, copyOf, readState, settled, stateAfterRestart } from './sweep';

// These change rows alone, in a step or two each, so they are struck as one run.
let changes: ((services: Services) => Promise<unknown>)[];
let original: TestPhone;
/** Before the first change, and after each. */
const states: string[][] = [];

beforeAll(async () => {
  const app = await startTestPhone();
  const flat = await app.services.library.createFolder('Flat', null);
  const bills = await app.services.library.createFolder('Bills', null);
  const lease = await addPdf(app, 'Lease');
  await addPdf(app, 'Gas', 'gas', bills.id);
  await app.services.whenIdle();
  changes = [
    ({ library }) => library.move([bills.id, lease.id], flat.id),
    ({ recycler }) => recycler.delete([flat.id]),
    ({ recycler }) => recycler.restore([flat.id]),
    ({ library }) => library.rename(lease.id, 'Tenancy'),
  ];

  states.push(await stateAfterRestart(app.phone));
  app.phone.kill();
  original = copyOf(app.phone);
  const untroubled = await settled(app.phone, app.phone.start());
  for (const change of changes) {
    await change(untroubled.services);
    states.push(await readState(untroubled));
    expect(states.at(-1)).not.toEqual(states.at(-2));
  }
});

test.each(FAULTS)(
  'a move, a delete, a restore and a rename are each whole or absent after $name at any step',
  async (fault) => {
    const stepCount = await atEveryStep(fault, async (endure) => {
      const phone = copyOf(original);
      const { services } = await settled(phone, phone.start());
      let doneCount = 0;

      const ending = await endure(phone, async () => {
        try {
          for (; doneCount < changes.length; doneCount++) await changes[doneCount](services);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
        }
      });

      // Only a kill can come between a commit and the word that it worked.
      const possible = states.slice(doneCount, doneCount + (ending === 'killed' ? 2 : 1));
      expect(possible).toContainEqual(await stateAfterRestart(phone));
    });
    expect(stepCount).toBeGreaterThan(10);
  },
);
