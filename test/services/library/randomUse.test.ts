import { expect, test } from 'vitest';

import { idsOf, isDocument } from '@/domain/listing';
import { nameProblem } from '@/domain/names';

import { createDice } from '../../../dev/bench/corners/scenes/dice';
import { expectRowsAndFilesToMatch } from '../../support/disk';
import { fakePdf } from '../../support/fakeEngine';
import { addPdf, type Running } from '../../support/library';
import { startTestPhone } from '../../support/testPhone';

const DAY_MS = 86_400_000;
const STEPS = 150;
// Few, and alike, so that they clash all the time.
const NAMES = ['Café', 'CAFE\u0301', 'café (2)', 'Tax', 'x'.repeat(120), `${'x'.repeat(116)} (2)`];

/** What should be stored, as a plain tree. Only the item that was deleted carries a time. */
interface Item {
  id: string;
  parent: Item | null;
  text?: string;
  deletedAt?: number;
}

const lineOf = (item: Item | null): Item[] => (item ? [item, ...lineOf(item.parent)] : []);
const entryOf = (item: Item | null) => lineOf(item).find(({ deletedAt }) => deletedAt);
const describeItem = ({ id, parent, text }: Item) =>
  `${id} in ${parent?.id ?? null} ${text ? fakePdf(text) : ''}`;

async function readTree(app: Running, folderId: string | null): Promise<string[]> {
  const { items } = await app.services.library.browse({ folderId });
  const keys = items.map((item) => `${isDocument(item)} ${item.name.normalize().toLowerCase()}`);
  expect(keys).toEqual([...new Set(keys)]);
  expect(items.filter(({ name }) => nameProblem(name))).toEqual([]);
  const lines: string[] = [];
  for (const item of items) {
    lines.push(
      `${item.id} in ${folderId} ${isDocument(item) ? app.phone.files.text(item.path) : ''}`,
    );
    if (!isDocument(item)) lines.push(...(await readTree(app, item.id)));
  }
  return lines.sort();
}

test.each([1, 2, 3, 4])(
  'random use loses no file, and makes no cycle and no equal names (seed %i)',
  async (seed) => {
    const dice = createDice(seed);
    const app = await startTestPhone();
    let model: Item[] = [];
    const live = () => model.filter((item) => !entryOf(item));
    const entries = () => model.filter(({ deletedAt }) => deletedAt);
    const someOf = (items: Item[]) =>
      items.length > 0
        ? [...new Set(Array.from({ length: dice.count(1, 3) }, () => dice.pick(items)))]
        : [];
    const anyFolder = () => dice.pick([null, ...live().filter(({ text }) => !text)]);

    function erase(erased: Item[]) {
      model = model.filter((item) => !erased.some((entry) => entry === entryOf(item)));
      for (const item of model) if (item.parent && !model.includes(item.parent)) item.parent = null;
    }

    const actions = {
      async import() {
        for (const parent of [anyFolder(), anyFolder()]) {
          const text = `text ${dice.count(0, 1e9)}`;
          const { id } = await addPdf(app, dice.pick(NAMES), text, parent?.id);
          model.push({ id, parent, text });
        }
      },
      async newFolder() {
        const parent = anyFolder();
        const { id } = await app.services.library.createFolder(
          dice.pick(NAMES),
          parent?.id ?? null,
        );
        model.push({ id, parent });
      },
      async rename() {
        for (const { id } of someOf(live()))
          await app.services.library.rename(id, dice.pick(NAMES));
      },
      async move() {
        const [items, target] = [someOf(live()), anyFolder()];
        const moving = app.services.library.move(idsOf(items), target?.id ?? null);
        if (lineOf(target).some((folder) => items.includes(folder))) {
          return expect(moving).rejects.toMatchObject({ code: 'cannotMove' });
        }
        await moving;
        for (const item of items) item.parent = target;
      },
      async delete() {
        const items = someOf(live());
        await app.services.recycler.delete(idsOf(items));
        for (const item of items) {
          if (!lineOf(item.parent).some((folder) => items.includes(folder)))
            item.deletedAt = app.phone.nowMs;
        }
      },
      async restore() {
        const items = someOf(entries());
        await app.services.recycler.restore(idsOf(items));
        for (const item of items.sort((one, other) => lineOf(one).length - lineOf(other).length)) {
          delete item.deletedAt;
          if (entryOf(item.parent)) item.parent = null;
        }
      },
      async purge() {
        if (dice.chance(0.4)) {
          const items = someOf(entries()).slice(0, 1);
          await app.services.recycler.deleteForever(idsOf(items));
          return erase(items);
        }
        await app.services.whenIdle();
        app.phone.nowMs += 11 * DAY_MS;
        app.services = await app.phone.restart();
        erase(entries().filter(({ deletedAt }) => deletedAt! < app.phone.nowMs - 30 * DAY_MS));
      },
    };

    for (let step = 0; step < STEPS; step++) {
      const [name, act] = dice.pick(Object.entries(actions));
      await act();
      const when = `after step ${step}, ${name}`;
      const { items, documentCount, folderCount } = await app.services.recycler.list(1000);
      expect(idsOf(items).sort(), when).toEqual(idsOf(entries()).sort());
      expect(documentCount + folderCount, when).toBe(model.length - live().length);
      expect(await readTree(app, null), when).toEqual(live().map(describeItem).sort());
    }
    await app.services.whenIdle();
    await expectRowsAndFilesToMatch(app.phone);
  },
);
