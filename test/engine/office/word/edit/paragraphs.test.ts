import { expect, test } from 'vitest';

import { changedParts, partText } from '../../../../support/officePackages';
import {
  control,
  fieldMark,
  fieldStart,
  openBody,
  p,
  PICTURE,
  run,
  table,
} from '../../../../support/wordEditing';
import { wordFaults } from '../../../../support/wordFaults';
import { CHECK_BOX, RICH_BODY, RICH_PARTS } from './richDocument';

const CENTRED = '<w:jc w:val="center"/>';

test('joined text takes the style of the first paragraph, unless that was empty', async () => {
  const word = await openBody(p('a', CENTRED) + p('b') + p('', CENTRED) + p('c'));
  for (const paragraph of [3, 1]) await word.edit({ kind: 'join', paragraph });
  expect(await word.body()).toBe(p('ab', CENTRED) + p('c'));
});

test('nothing joins across a cell, a table or a section break', async () => {
  const word = await openBody(
    p('a') + table([p('b'), p('c')]) + p('d', '<w:sectPr><w:cols/></w:sectPr>') + p('e'),
  );
  for (const paragraph of [0, 1, 2, 3])
    expect(await word.edit({ kind: 'join', paragraph })).toBe(false);
  await expect(word.edit({ kind: 'join', paragraph: 4 })).rejects.toMatchObject({
    reason: 'A section break stands between these paragraphs.',
  });
});

test('a paragraph that a cell or two tables need is emptied, and any other goes', async () => {
  const word = await openBody(
    control('<w:text/>', p('a')) + table([p('b')]) + p('c') + table([p('d') + p('e')]),
  );
  for (const paragraph of [4, 2, 1, 0]) await word.edit({ kind: 'delete', paragraph });
  expect(await word.body()).toBe(table([p('')]) + p('') + table([p('d')]));
});

test('a deleted paragraph hands on its half of a field', async () => {
  const word = await openBody(p(fieldStart('TOC') + run('a')) + p(run('b') + fieldMark('end')));
  await word.edit({ kind: 'delete', paragraph: 0 });
  expect(await word.body()).toBe(p(fieldStart('TOC') + run('b') + fieldMark('end')));
});

test('a deleted paragraph takes its note and comment, and leaves a bookmark that is in use', async () => {
  const word = await openBody(RICH_BODY, RICH_PARTS);
  await word.edit({ kind: 'delete', paragraph: 3 });
  const saved = await word.save();
  expect(wordFaults(saved)).toEqual([]);
  expect(partText(saved, 'word/footnotes.xml') + partText(saved, 'word/comments.xml')).not.toMatch(
    /days|site/,
  );
  expect(await word.body()).toContain('w:name="Terms"');
});

test('a picture leaves the file with its last use', async () => {
  const word = await openBody(p(PICTURE + run('a')) + p(PICTURE));
  await word.edit({ kind: 'delete', paragraph: 1 });
  expect(changedParts(word.original, await word.save())).toEqual(['word/document.xml']);
  await word.edit({ kind: 'deleteObject', paragraph: 0, object: 0 });
  expect(changedParts(word.original, await word.save())).toContain('word/photo.png');
  expect(await word.body()).toBe(p('a'));
});

test('paragraphs are added in a cell, around a table and at the end', async () => {
  const word = await openBody(table([p('a', CENTRED)]));
  await word.edit({ kind: 'add', paragraph: 0, side: 'below' });
  await word.edit({ kind: 'add', paragraph: 0, side: 'above', outsideTable: true });
  await word.edit({ kind: 'append' });
  expect(await word.body()).toBe(p('') + table([p('a', CENTRED) + p('', CENTRED)]) + p(''));
  expect(word.file.lastPlace().paragraph).toBe(3);
});

test('both kinds of check box are ticked and cleared', async () => {
  const older =
    fieldStart('FORMCHECKBOX', '<w:checkBox><w:default w:val="1"/></w:checkBox>') +
    fieldMark('end');
  const word = await openBody(p(CHECK_BOX + older));
  expect(word.texts()).toEqual(['☐☒']);
  for (const at of [0, 1]) await word.edit({ kind: 'tick', paragraph: 0, at });
  expect(word.texts()).toEqual(['☒☐']);
  expect(await word.body()).toContain('<w14:checked w14:val="1"/>');
});
