import { beforeAll, describe, expect, test } from 'vitest';

import { AppError } from '@/domain/errors';
import type { Services } from '@/services/openServices';

import { FAKE_CORNERS } from '../../support/fakeEngine';
import { addPdf, type Running, shootScan } from '../../support/library';
import { note, scrawl } from '../../support/marks';
import { startTestPhone, type TestPhone } from '../../support/testPhone';
import { FAULTS } from './faults';
import { atEveryStep, copyOf, readState, settled, stateAfterRestart } from './sweep';

type Change = (services: Services) => Promise<unknown>;

// These add no file, and take a few steps each, so several are struck as one run.
const RUNS: Record<string, (app: Running) => Promise<Change[]>> = {
  async 'a move, a delete, a restore, a rename and a star'(app) {
    const flat = await app.services.library.createFolder('Flat', null);
    const bills = await app.services.library.createFolder('Bills', null);
    const lease = await addPdf(app, 'Lease');
    await addPdf(app, 'Gas', 'gas', bills.id);
    return [
      ({ library }) => library.move([bills.id, lease.id], flat.id),
      ({ recycler }) => recycler.delete([flat.id]),
      ({ recycler }) => recycler.restore([flat.id]),
      ({ library }) => library.rename(lease.id, 'Tenancy'),
      ({ library }) => library.setFavorite([lease.id], true),
    ];
  },

  async "a scan's crop, turn, filter, order and deleted page"(app) {
    const { sessionId, pages } = await shootScan(app, 'first', 'second');
    const { id } = pages[0];
    return [
      ({ scans }) => scans.setCorners(id, FAKE_CORNERS),
      ({ scans }) => scans.rotate(id),
      ({ scans }) => scans.setFilterForAll(sessionId, 'bw'),
      ({ scans }) => scans.movePage(id, 1),
      ({ scans }) => scans.deletePage(id),
    ];
  },

  async 'a mark, its undo and redo, a deleted signature and a setting'(app) {
    const { id } = await addPdf(app, 'Lease');
    const signature = await app.services.signatures.save(scrawl());
    return [
      ({ marks }) => marks.add(id, note('Paid')),
      ({ history }) => history.undo(id),
      ({ history }) => history.redo(id),
      ({ signatures }) => signatures.remove(signature.id),
      ({ settings }) => settings.update({ theme: 'dark' }),
    ];
  },
};

describe.each(Object.entries(RUNS))('%s', (_, prepare) => {
  let changes: Change[];
  let original: TestPhone;
  /** Before the first change, and after each. */
  const states: string[][] = [];

  beforeAll(async () => {
    const app = await startTestPhone();
    changes = await prepare(app);
    await app.services.whenIdle();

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

  test.each(FAULTS)('are each whole or absent after $name at any step', async (fault) => {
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
  });
});
