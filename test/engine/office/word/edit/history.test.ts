import { expect, test } from 'vitest';

import type { WordEdit } from '@/domain/word';

import { createDice } from '../../../../../dev/bench/corners/scenes/dice';
import { changedParts } from '../../../../support/officePackages';
import { randomWordEdit, skipRefusal } from '../../../../support/randomWordEdits';
import { openBody, openWord } from '../../../../support/wordEditing';
import { wordFaults } from '../../../../support/wordFaults';
import { RICH_BODY, RICH_PARTS, TRACKING } from './richDocument';

// The rich markup wears away, so many short runs meet more of it than a few long ones.
const EDIT_COUNTS = [200, 60, 15, 15, 15, 15, 15, 15];

test.each([...EDIT_COUNTS.entries()])(
  'seed %i: %i edits each leave a sound file, and as many reverts give the original',
  async (seed, count) => {
    const dice = createDice(seed + 1);
    const word = await openBody(RICH_BODY, seed % 2 ? { ...RICH_PARTS, ...TRACKING } : RICH_PARTS);
    const before = word.texts();
    let draft = { saved: word.original, edits: [] as WordEdit[] };
    while (word.steps.length < count) {
      const edit = randomWordEdit(word.file, dice);
      if (!(await word.edit(edit).catch(skipRefusal))) continue;
      const saved = await word.save();
      expect(wordFaults(saved), JSON.stringify(edit)).toEqual([]);
      if (word.steps.length === count >> 1) draft = { saved, edits: [] };
      else draft.edits.push(edit);
    }

    // Edits made after a save mean the same in the saved file.
    const replayed = await openWord(draft.saved);
    for (const edit of draft.edits) await replayed.edit(edit);
    expect(JSON.stringify(replayed.shown())).toBe(JSON.stringify(word.shown()));

    for (const step of [...word.steps].reverse()) await step.revert(word.task);
    expect(word.texts()).toEqual(before);
    expect(changedParts(word.original, await word.save())).toEqual([]);
    await word.edit({ kind: 'append' });
    expect(await word.body()).toContain(RICH_BODY);
  },
);
