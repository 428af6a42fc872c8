import JSZip from 'jszip';
import { expect, test, vi } from 'vitest';

import { expectRowsAndFilesToMatch } from '../../support/disk';
import { fakePdf } from '../../support/fakeEngine';
import { marksOn, note, onPage, placePicture, scrawl } from '../../support/marks';
import { toText } from '../../support/memoryFiles';
import { startTestPhone } from '../../support/testPhone';

const LEASE = fakePdf('one', 'two', 'three');

async function openLease() {
  const app = await startTestPhone();
  const { phone, services } = app;
  const { id, path } = await services.library.addFile(
    phone.files.incoming('Lease.pdf', LEASE),
    null,
  );
  await services.whenIdle();
  const pictures = () => phone.files.pathsIn('data/marks').map((one) => phone.files.text(one));
  const lastShared = () => phone.files.stored.get(phone.shared.at(-1)!.path)!;
  async function thumbnail() {
    await services.whenIdle();
    return phone.files.text((await services.library.getDocument(id))!.thumbnailPath!);
  }
  return { ...app, ...services, id, path, pictures, lastShared, thumbnail };
}

test('Share, a ZIP and a saved copy hold the marks, and the stored file never does', async () => {
  const { phone, marks, sharing, id, path, lastShared } = await openLease();
  await marks.add(id, note(`"O'Neil" \\ 007`));
  const marked = `${LEASE} ["O'Neil" \\ 007]`;

  await sharing.shareDocument(id);
  expect(toText(lastShared())).toBe(marked);
  await sharing.shareDocument(id, 'original');
  expect(toText(lastShared())).toBe(LEASE);
  await sharing.shareAsZip('All', { documentIds: [id] });
  expect(await (await JSZip.loadAsync(lastShared())).files['Lease.pdf'].async('text')).toBe(marked);
  await marks.saveCopy(id);
  expect(phone.savedCopies).toMatchObject([{ fileName: 'Lease.pdf', mimeType: 'application/pdf' }]);
  expect(toText(phone.savedCopies[0].bytes)).toBe(marked);
  expect(phone.files.text(path)).toBe(LEASE);
});

test('a digital signature that marks would cost is known before anything is sent', async () => {
  const { phone, library, marks, sharing, id } = await openLease();
  const deed = await library.addFile(phone.files.incoming('Deed.pdf', fakePdf('%SIGNED')), null);
  const both = { documentIds: [id, deed.id] };
  await marks.add(id, note('agreed'));
  expect(await sharing.losingSignatures(both)).toEqual([]);

  await marks.add(deed.id, note('agreed'));

  expect(await sharing.losingSignatures(both)).toEqual(['Deed']);
  expect(await marks.signatureWarning(deed.id)).toContain('no longer valid');
  expect(await marks.signatureWarning(id)).toBeNull();
});

test('a saved copy clears the history and the draft, and keeps the marks', async () => {
  const { phone, marks, library, id } = await openLease();
  await marks.add(id, note('agreed'));

  expect(await Promise.all([marks.saveCopy(id), marks.saveCopy(id)])).toEqual([true, true]);

  expect(phone.savedCopies).toHaveLength(1);
  expect(await marks.read(id)).toMatchObject({ canUndo: false, isDirty: false });
  expect(await library.getDocument(id)).toMatchObject({ hasMarks: true, hasDraft: false });
});

test('a save that is cancelled, refused or badly written keeps the draft and its history', async () => {
  const { phone, marks, id } = await openLease();
  await marks.add(id, note('agreed'));
  const before = await marks.read(id);

  phone.answerSaveDialog = async () => false;
  expect(await marks.saveCopy(id)).toBe(false);
  phone.answerSaveDialog = () => Promise.reject(new Error('ENOSPC'));
  await expect(marks.saveCopy(id)).rejects.toThrow('Not enough space');
  phone.answerSaveDialog = async () => true;
  phone.engine.writeMarks = (_input, _marks, target) => phone.files.write(target, new Uint8Array());
  await expect(marks.saveCopy(id)).rejects.toThrow('Could not save');

  expect(phone.savedCopies).toEqual([]);
  expect(await marks.read(id)).toEqual(before);
  await expectRowsAndFilesToMatch(phone);
});

test('a mark that is made while a copy is being saved is not taken for saved', async () => {
  const { phone, services, marks, history, id } = await openLease();

  await Promise.all([
    marks.add(id, note('early')),
    marks.saveCopy(id),
    marks.add(id, note('late')),
  ]);

  expect(toText(phone.savedCopies[0].bytes)).toBe(`${LEASE} [early]`);
  expect(await marks.read(id)).toMatchObject({ canUndo: true, isDirty: true });
  await history.discard(id);
  expect(await marksOn(services, id)).toEqual(['early']);
});

test('initials on every page are one step and one file, which outlives the saved signature', async () => {
  const { services, marks, history, signatures, sharing, id, pictures, lastShared } =
    await openLease();
  const signature = await signatures.save(scrawl('blue'));
  const first = await marks.addSignature(id, signature.id, onPage(0));
  await marks.addSignature(id, signature.id, onPage(0));
  await marks.addAll(
    id,
    [1, 2].map((pageIndex) => ({ ...first, id: undefined, pageIndex })),
  );

  await signatures.remove(signature.id);
  await sharing.shareDocument(id);

  expect(await signatures.list()).toEqual([]);
  expect(first.box.widthPt / first.box.heightPt).toBeCloseTo(3);
  expect(pictures()).toHaveLength(1);
  expect(toText(lastShared()).match(/signed in blue/g)).toHaveLength(4);
  await history.undo(id);
  expect(await marksOn(services, id)).toHaveLength(2);
});

test('a picture lives while a mark, a step or a kept state needs it, and no longer', async () => {
  const app = await openLease();
  const { marks, history, id, pictures } = app;

  await placePicture(app, id, 'undone');
  await history.undo(id);
  expect(pictures()).toEqual(['%JPEG undone']);
  await placePicture(app, id, 'kept');
  expect(pictures()).toEqual(['%JPEG kept']);

  await history.keepDraft(id);
  await history.undo(id);
  await placePicture(app, id, 'discarded');
  expect(pictures()).toHaveLength(2);
  await history.discard(id);
  expect(pictures()).toEqual(['%JPEG kept']);

  await marks.remove(id, (await marks.read(id)).marks[0].id);
  expect(pictures()).toEqual(['%JPEG kept']);
  await marks.saveCopy(id);
  expect(pictures()).toEqual([]);
});

test('a mark that could not be written is refused when it is made', async () => {
  const { phone, marks, id } = await openLease();

  await expect(marks.add(id, note('Thanks 🦓'))).rejects.toHaveProperty(
    'reason',
    expect.stringContaining('no font for 🦓'),
  );
  await expect(marks.add(id, note('beyond the end', 3))).rejects.toThrow('Could not save');
  await expect(
    marks.add(id, { ...scrawl(), kind: 'ink', pageIndex: 0, strokes: [] }),
  ).rejects.toThrow('Could not save');
  await phone.sql('UPDATE documents SET sizeBytes = 201e6');
  await expect(marks.add(id, note('heavy'))).rejects.toThrow('Too large');

  expect(await marks.read(id)).toMatchObject({ marks: [], canUndo: false, isDirty: false });
});

test('the thumbnail is redrawn once the user has done, and only for the first page', async () => {
  const { phone, marks, history, id, thumbnail } = await openLease();
  const redraws = () => phone.engine.calls.filter(({ method }) => method === 'writeMarks').length;

  for (const text of ['a', 'b', 'c']) await marks.add(id, note(text));
  expect(await thumbnail()).not.toContain('[a]');
  await history.keepDraft(id);
  expect(await thumbnail()).toContain('[a] [b] [c]');

  await marks.add(id, note('overleaf', 1));
  await history.keepDraft(id).then(thumbnail);
  expect(redraws()).toBe(1);

  await history.clearDrafts([id]);
  expect(await thumbnail()).not.toContain('[a]');
});

test('the thumbnail shows a mark that was made while it was drawn, or just before a kill', async () => {
  const { phone, marks, history, id, thumbnail } = await openLease();
  const resume = phone.engine.stall('makeThumbnail');
  phone.engine.calls = [];
  await marks.add(id, note('a'));
  await history.keepDraft(id);
  await vi.waitFor(() => expect(phone.engine.calls.at(-1)?.method).toBe('makeThumbnail'));
  await marks.add(id, note('b'));
  await history.keepDraft(id);
  resume();
  expect(await thumbnail()).toContain('[a] [b]');

  await marks.add(id, note('c'));
  await (await phone.restart()).whenIdle();

  expect(phone.files.text(phone.files.pathsIn('data/thumbnails')[0])).toContain('[a] [b] [c]');
});

test('a picture that a power cut tore is taken off its page, and the user is told', async () => {
  const app = await openLease();
  const { phone, marks, history, id } = app;
  await marks.add(id, note('whole'));
  const { picturePath } = await placePicture(app, id, 'torn');
  await history.keepDraft(id);
  phone.kill();
  phone.files.stored.set(picturePath, new Uint8Array());

  const services = await phone.restart();
  await services.history.discard(id);

  expect(services.notices).toEqual([expect.stringContaining('A picture or signature on “Lease”')]);
  expect(await marksOn(services, id)).toEqual(['whole']);
});
