import { expect, test } from 'vitest';

import { control, field, openBody, p, run } from '../../../../support/wordEditing';
import { TRACKING } from './richDocument';

const protecting = (edit: string, enforcement = 1) => ({
  settings: `<w:documentProtection w:edit="${edit}" w:enforcement="${enforcement}"/>`,
});
const REFUSED = { code: 'cannotEdit' };
const bare = (xml: string) => xml.replace(/ w:id="\d+" w:author="Deckle user"/g, '');

test('under Track Changes, typing, deleting and formatting are marked for review', async () => {
  const word = await openBody(p('abcd'), TRACKING);
  await word.type(0, 2, 3, '');
  await word.type(0, 1, 2, '');
  await word.type(0, 2, 2, 'x');
  await word.type(0, 3, 3, 'y');
  await word.edit({ kind: 'emphasis', paragraph: 0, start: 0, end: 1, underline: true });
  const underlined = run('a', '<w:u w:val="single"/><w:rPrChange><w:rPr/></w:rPrChange>');
  const deleted = (run('b') + run('c')).replace(/w:t\b/g, 'w:delText');
  expect(bare(await word.body())).toBe(
    p(`${underlined}<w:del>${deleted}</w:del>${run('d')}<w:ins>${run('xy')}</w:ins>`),
  );
  expect(word.shown()[0].notes).toEqual([
    { kind: 'deleted', label: 'Deleted by Deckle user', text: 'bc' },
  ]);
});

test("taking back one's own tracked text and Enter leaves nothing to review", async () => {
  const word = await openBody(p('ab'), TRACKING);
  await word.type(0, 1, 1, 'x\n');
  await word.type(0, 1, 2, '');
  await word.edit({ kind: 'join', paragraph: 1 });
  expect(await word.body()).toBe(p('ab'));
});

test('a tracked join or deletion keeps the paragraphs until it is accepted', async () => {
  const word = await openBody(p('a') + p('b') + p('c'), protecting('trackedChanges'));
  await word.edit({ kind: 'join', paragraph: 1 });
  await word.edit({ kind: 'delete', paragraph: 1 });
  expect(bare(await word.body())).toContain(p('a', '<w:rPr><w:del/></w:rPr>'));
  expect(word.shown()[1]).toMatchObject({ isAbsent: true, notes: [{ text: 'b' }] });
});

test('a protected document takes edits only where everyone is allowed', async () => {
  const open = `<w:permStart w:id="1" w:edGrp="everyone"/>${p('b')}<w:permEnd w:id="1"/>`;
  const word = await openBody(p('a') + open + p('c'), protecting('readOnly'));
  await word.type(1, 1, 1, '1\n2');
  await expect(word.type(0, 0, 1, '')).rejects.toMatchObject(REFUSED);
  await expect(word.edit({ kind: 'join', paragraph: 1 })).rejects.toMatchObject(REFUSED);
  await expect(word.edit({ kind: 'append' })).rejects.toMatchObject(REFUSED);
  expect(word.shown().map(({ isLocked }) => isLocked)).toEqual([true, false, false, true]);
  expect((await openBody(p('a'), protecting('readOnly', 0))).file.restriction).toBe('none');
});

test('a protected form takes text in its blanks alone', async () => {
  const word = await openBody(
    p(run('Name ') + field('FORMTEXT', '\u2002\u2002')),
    protecting('forms'),
  );
  await word.type(0, 5, 7, 'Flat');
  await word.type(0, 9, 9, ' 3');
  await expect(word.type(0, 2, 2, 'x')).rejects.toMatchObject(REFUSED);
  expect(await word.body()).toBe(p(run('Name ') + field('FORMTEXT', 'Flat 3')));
});

test('a locked control keeps its text, and its place', async () => {
  const word = await openBody(p(control('<w:lock w:val="sdtContentLocked"/>', run('ab'))) + p('c'));
  await expect(word.type(0, 1, 1, 'x')).rejects.toMatchObject(REFUSED);
  await expect(word.edit({ kind: 'delete', paragraph: 0 })).rejects.toMatchObject(REFUSED);
  await word.type(0, 2, 2, '!');
  expect(word.texts()).toEqual(['ab!', 'c']);
});
