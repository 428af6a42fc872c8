import { expect, test } from 'vitest';

import { addLetter, openLetter } from '../../support/officeDrafts';
import { startTestPhone } from '../../support/testPhone';
import { finishTool } from '../../support/tools';

async function startEditing(...words: string[]) {
  const app = await startTestPhone();
  const document = await addLetter(app);
  const { id } = document;
  const letter = await openLetter(app, id);
  for (const word of words) await letter.type(word);

  async function reopen() {
    app.services = await app.phone.restart();
    return openLetter(app, id);
  }
  const stored = async (whose = id) => {
    const found = (await app.services.library.getDocument(whose))!;
    return { ...found, text: app.phone.files.text(found.path) };
  };
  return { app, document, id, letter, reopen, stored };
}

test('opening, and saving without an edit, change neither the file nor its date', async () => {
  const { document, letter, stored } = await startEditing('');
  expect(await letter.save()).toBe(false);
  const { path, modifiedAt } = document;
  expect(await stored()).toMatchObject({ path, modifiedAt, text: '%DOCX', hasDraft: false });
});

test('undo and redo last through a kill', async () => {
  const { letter, reopen } = await startEditing('one', 'two', 'three');
  await letter.undo();
  const again = await reopen();
  expect(again.words()).toEqual(['one', 'two']);
  await again.redo();
  expect(again.words()).toEqual(['one', 'two', 'three']);
  for (let step = 0; step < 4; step++) await again.undo();
  expect(again.words()).toEqual([]);
});

test('500 edits, a kill and Save keep all 500, though only 200 can be undone', async () => {
  const words = Array.from({ length: 500 }, (_, index) => `w${index}`);
  const { app, id, reopen, stored } = await startEditing(...words);
  const again = await reopen();
  while (await again.undo());
  expect(again.words()).toEqual(words.slice(0, 300));
  while (await again.redo());
  await again.save();
  expect((await stored()).text).toBe(`%DOCX ${words.join(' ')}`);
  expect(Object.values(await app.services.history.stateOf(id))).not.toContain(true);
});

test('an edit after Save is a draft of the saved file', async () => {
  const { letter, reopen } = await startEditing('saved');
  await Promise.all([letter.save(), letter.type('later')]);
  const again = await reopen();
  expect(again.words()).toEqual(['saved', 'later']);
  await Promise.all([again.undo(), again.undo()]);
  expect(again.words()).toEqual(['saved']);
});

test('edits that are joined are undone as one, and do not change a kept draft', async () => {
  const { app, id, letter, reopen } = await startEditing('Dear', 'a');
  await app.services.history.keepDraft(id);
  await letter.type('phrase', { joinsLast: true });
  expect(await app.services.history.stateOf(id)).toMatchObject({ isDirty: true });
  await letter.undo();
  expect(letter.words()).toEqual(['Dear']);
  await letter.redo();
  expect(letter.words()).toEqual(['Dear', 'a', 'phrase']);
  await app.services.history.discard(id);
  expect((await reopen()).words()).toEqual(['Dear', 'a']);
});

test('a refused edit is not stored, and leaves Redo as it was', async () => {
  const { letter } = await startEditing('one');
  await letter.undo();
  await expect(letter.type('refused')).rejects.toMatchObject({ code: 'cannotEdit' });
  await letter.redo();
  expect(letter.words()).toEqual(['one']);
});

test('Save as copy takes the edits to a new document, and leaves the original as saved', async () => {
  const { letter, reopen, stored } = await startEditing('mine');
  const copy = await letter.saveAsCopy('Mine.docx');
  expect(await stored(copy.id)).toMatchObject({ name: 'Mine', origin: 'edit', text: '%DOCX mine' });
  expect(await stored()).toMatchObject({ text: '%DOCX', hasDraft: false });
  expect((await reopen()).words()).toEqual([]);
});

test('sharing, converting and the thumbnail take a kept draft’s edits', async () => {
  const { app, document, id, stored } = await startEditing('kept');
  const { phone, services } = app;
  await services.history.keepDraft(id);
  await services.sharing.shareDocument(id);
  const options = { kind: 'convert', from: 'docx', fitsWidth: false } as const;
  const { documents, notes } = await finishTool(app, options, [document], 'Letter');
  const { thumbnailPath, text } = await stored();

  for (const path of [phone.shared[0].path, documents[0].path, thumbnailPath!]) {
    expect(phone.files.text(path)).toContain('%DOCX kept');
  }
  expect(documents).toMatchObject([{ name: 'Letter', type: 'pdf', origin: 'convert' }]);
  expect([notes, text]).toEqual([['A font was replaced.'], '%DOCX']);
});

test('an editor whose draft was cleared under it makes no more edits', async () => {
  const { app, id, letter, reopen } = await startEditing('one');
  await app.services.history.clearDrafts([id]);
  await expect(letter.type('two')).rejects.toMatchObject({ code: 'cannotEdit' });
  expect((await reopen()).words()).toEqual([]);
});

test('when a power cut tears two saves, all their edits and the later ones return as a draft', async () => {
  const { app, letter, reopen, stored } = await startEditing();
  for (const word of ['one', 'two']) {
    await letter.type(word).then(letter.save);
    app.phone.files.stored.set((await stored()).path, new Uint8Array());
  }
  await letter.type('three');
  expect((await reopen()).words()).toEqual(['one', 'two', 'three']);
  expect(app.services.notices).toEqual([expect.stringContaining('back as a draft of “Letter”')]);
});

test.each([false, true])(
  'an edit that fails once it is stored costs no other edit (joined: %s)',
  async (joinsLast) => {
    const { letter, reopen } = await startEditing('one');
    await expect(letter.type('failing', { joinsLast })).rejects.toThrow();
    await letter.redo().catch(() => {});
    await letter.type('two');
    expect((await reopen()).words()).toEqual(['one', 'two']);
  },
);
