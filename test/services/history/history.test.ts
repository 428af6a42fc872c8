import { expect, test } from 'vitest';

import { createDice } from '../../../dev/bench/corners/scenes/dice';
import { addPdf } from '../../support/library';
import { marksOn, note, placePicture } from '../../support/marks';
import { startTestPhone } from '../../support/testPhone';

async function openLease() {
  const app = await startTestPhone();
  const { id } = await addPdf(app, 'Lease');
  const write = (...texts: string[]) =>
    Promise.all(texts.map((text) => app.services.marks.add(id, note(text))));
  return { ...app, ...app.services, id, write };
}

test('after a kill, Undo takes the last mark away and Redo returns it', async () => {
  const { phone, id, write } = await openLease();
  await write('first', 'second');

  const services = await phone.restart();
  await services.history.undo(id);
  expect(await marksOn(services, id)).toEqual(['first']);
  await services.history.redo(id);
  expect(await marksOn(services, id)).toEqual(['first', 'second']);
});

test('a step is written before it is applied', async () => {
  const { phone, write } = await openLease();
  const tables: string[] = [];
  phone.interceptor = (step, proceed) => {
    tables.push(...(/^INSERT INTO (\w+)/.exec(String(step.args[0]))?.slice(1) ?? []));
    return proceed();
  };

  await write('first');

  expect(tables).toEqual(['editOps', 'annotations']);
});

test('edits and undos that nobody waits for keep their order, behind a slow picture too', async () => {
  const app = await openLease();
  const { phone, services, history, id, write } = app;
  phone.engine.delayMs = 20;

  await Promise.all([
    write('a'),
    placePicture(app, id, 'photo'),
    history.undo(id),
    write('b', 'c'),
    history.undo(id),
  ]);

  expect(await marksOn(services, id)).toEqual(['a', 'b']);
});

test('of 230 steps the last 200 can be undone, and no mark goes with the others', async () => {
  const { phone, services, history, marks, id, write } = await openLease();
  const texts = Array.from({ length: 230 }, (_, index) => `note ${index}`);
  await write(...texts);
  expect(await marksOn(services, id)).toEqual(texts);
  expect(await phone.sql('SELECT count(*) AS n FROM editOps')).toEqual([{ n: 200 }]);

  await Promise.all(texts.map(() => history.undo(id)));

  expect(await marksOn(services, id)).toEqual(texts.slice(0, 30));
  expect(await marks.read(id)).toMatchObject({ canUndo: false, canRedo: true, isDirty: true });
  await history.discard(id);
  expect(await marksOn(services, id)).toEqual([]);
});

test('keeping an edit moves the modified date, and discarding one or saving none does not', async () => {
  const { library, history, marks, id, write } = await openLease();
  const modifiedAt = async () => (await library.getDocument(id))!.modifiedAt;
  const imported = await modifiedAt();

  await write('discarded');
  await history.discard(id);
  await marks.saveCopy(id);
  expect(await modifiedAt()).toBe(imported);

  await write('kept');
  await history.keepDraft(id);
  expect(await modifiedAt()).toBeGreaterThan(imported);
});

test('Clear drafts lists the documents that have one, and clears only those that it is given', async () => {
  const app = await openLease();
  const { services, history, marks, id, write } = app;
  const bill = await addPdf(app, 'Bill');
  await addPdf(app, 'Untouched');
  await write('saved');
  await marks.saveCopy(id);
  await write('drafted');
  await history.keepDraft(id);
  await marks.add(bill.id, note('paid'));
  expect(await history.listDrafts()).toMatchObject([{ name: 'Bill' }, { name: 'Lease' }]);

  await history.clearDrafts([id, 'erased meanwhile']);

  expect(await marksOn(services, id)).toEqual(['saved']);
  expect(await history.listDrafts()).toMatchObject([{ name: 'Bill' }]);
});

test.each([1, 2, 3, 4])(
  'random work agrees with a plain list of states (seed %i)',
  async (seed) => {
    const dice = createDice(seed);
    const { phone, id, ...app } = await openLease();
    let { services } = app;
    // The last seed never saves or discards until the end, so that it passes the cap.
    const isLong = seed === 4;
    // States are told apart by identity.
    let saved: string[] = [];
    let model = { states: [saved], at: 0 };
    let kept = model;
    const present = () => model.states[model.at];
    function record(state: string[]) {
      const states = [...model.states.slice(0, model.at + 1), state].slice(-201);
      model = { states, at: states.length - 1 };
    }

    const steps = isLong ? 850 : 200;
    for (let step = 0; step < steps; step++) {
      const { marks, history } = services;
      const text = `note ${step}`;
      const index = dice.count(0, present().length - 1);
      const target = (await marks.read(id)).marks.at(index);
      const isCalm = isLong && step < steps - 60;
      const action = dice.chance(0.15)
        ? dice.pick(
            isCalm
              ? ['keep', 'redo']
              : ['keep', 'keep', 'discard', 'discard', 'kill', 'save', 'clear'],
          )
        : dice.pick(['add', 'add', 'change', 'remove', 'undo', 'undo', 'redo']);

      if (action === 'add') {
        await marks.add(id, note(text));
        record([...present(), text]);
      } else if (action === 'change' && target) {
        await marks.change(id, { ...note(text), id: target.id });
        record(present().with(index, text));
      } else if (action === 'remove' && target) {
        await marks.remove(id, target.id);
        record(present().toSpliced(index, 1));
      } else if (action === 'undo' || action === 'redo') {
        await history[action](id);
        const at = model.at + (action === 'undo' ? -1 : 1);
        if (model.states[at]) model = { ...model, at };
      } else if (action === 'keep') {
        await history.keepDraft(id);
        kept = model;
      } else if (action === 'discard') {
        await history.discard(id);
        model = kept;
      } else if (action === 'save' || action === 'clear') {
        await (action === 'save' ? marks.saveCopy(id) : history.clearDrafts([id]));
        if (action === 'save') saved = present();
        kept = model = { states: [saved], at: 0 };
      } else if (action === 'kill') {
        services = await phone.restart();
      }

      const isDirty = present() !== kept.states[kept.at];
      expect(
        { texts: await marksOn(services, id), ...(await services.history.stateOf(id)) },
        `step ${step}: ${action}`,
      ).toEqual({
        texts: present(),
        canUndo: model.at > 0,
        canRedo: model.at < model.states.length - 1,
        isDirty,
        hasDraft: isDirty || present() !== saved,
      });
      if (isLong && step === steps - 61) expect(model.states).not.toContain(saved);
    }
  },
);
