import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { OFFICE_TYPES, type OfficeEdits, type OfficeType } from '@/domain/office';

import { createDice, type Dice } from '../../../dev/bench/corners/scenes/dice';
import { toText } from '../../support/memoryFiles';
import { startEditing } from '../../support/officeEditing';
import { packageFaults, partsIn } from '../../support/officePackages';
import { p, wordFile } from '../../support/wordEditing';
import { oneSheet } from '../../support/workbookFiles';

const FILES = {
  docx: wordFile(p('Text').repeat(20)),
  xlsx: oneSheet([[1, ['TODAY()', 44_000]]]),
  pptx: new Uint8Array(readFileSync('dev/samples/files/pptx/talk.pptx')),
};

const TYPINGS: {
  [Type in OfficeType]: (text: string, dice: Dice, at: number) => OfficeEdits[Type];
} = {
  docx: (text, dice) => ({ kind: 'type', paragraph: dice.count(0, 19), start: 0, end: 0, text }),
  xlsx: (value, dice, at) => ({ kind: 'cell', sheet: 0, row: at, column: dice.count(2, 9), value }),
  pptx: (text, dice) => ({
    kind: 'text',
    slide: dice.count(0, 4),
    box: 0,
    changes: [{ start: 0, end: 0, text }],
  }),
};

test.each(OFFICE_TYPES)('opening a %s changes neither its bytes nor its date', async (type) => {
  const { editing, stored, reopenAfterKill } = await startEditing(type, FILES[type]);
  const { modifiedAt } = await stored();
  expect(await editing.save()).toBe(false);
  await reopenAfterKill();
  const { bytes, ...row } = await stored();
  expect([Buffer.compare(bytes, FILES[type]), row]).toEqual([0, { modifiedAt, hasDraft: false }]);
});

test.each(OFFICE_TYPES)('500 edits to a %s, a kill and Save keep all 500', async (type) => {
  const { editing, stored, reopenAfterKill } = await startEditing(type, FILES[type]);
  const dice = createDice(1);
  const words = Array.from({ length: 500 }, (_, at) => `(word ${at})`);
  for (const [at, word] of words.entries()) await editing.edit(TYPINGS[type](word, dice, at));
  await (await reopenAfterKill()).save();

  const { bytes, hasDraft } = await stored();
  const xml = Object.values(partsIn(bytes)).map(toText).join();
  expect(words.filter((word) => !xml.includes(word))).toEqual([]);
  expect([hasDraft, packageFaults(bytes)]).toEqual([false, []]);
});

test('leaving during a save waits for it, and then finds nothing to ask about', async () => {
  const { editing } = await startEditing('docx', FILES.docx);
  await editing.edit({ kind: 'append' });
  void editing.save();
  await editing.whenLanded();
  expect(editing.store.getState()).toMatchObject({ isDirty: false, hasDraft: false });
});
