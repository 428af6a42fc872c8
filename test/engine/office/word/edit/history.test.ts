import { expect, test } from 'vitest';

import type { OpenWordDocument, WordBlock, WordEdit } from '@/domain/word';

import { createDice } from '../../../../../dev/bench/corners/scenes/dice';
import { changedParts } from '../../../../support/officePackages';
import { randomWordEdit, skipRefusal } from '../../../../support/randomWordEdits';
import { control, openBody, openWord, p } from '../../../../support/wordEditing';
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

const outlineOf = (file: OpenWordDocument, blocks: WordBlock[] = file.blocks()): unknown[] =>
  blocks.map(({ kind, key }) => {
    if (kind === 'table')
      return file
        .table(key)
        .rows.flat()
        .map((cell) => outlineOf(file, cell.blocks));
    const { list, notes } = file.paragraph(key);
    return [file.indexOf(key), list?.label, notes.map(({ label }) => label)].join();
  });

test('after any edits and reverts, blocks and numbers are those of the same file opened anew', async () => {
  const numbering =
    '<w:abstractNum w:abstractNumId="1"><w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/>' +
    '<w:lvlText w:val="%1."/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="1"/></w:num>';
  const items = p('Item', '<w:numPr><w:numId w:val="1"/></w:numPr>').repeat(30);
  const word = await openBody(items + RICH_BODY + control('', items), { ...RICH_PARTS, numbering });
  const dice = createDice(1);
  for (let count = 1; count <= 200; count++) {
    if (dice.chance(0.2)) await word.steps.pop()?.revert(word.task);
    else await word.edit(randomWordEdit(word.file, dice)).catch(skipRefusal);
    const outline = outlineOf(word.file);
    if (count % 10 === 0)
      expect(outline).toEqual(outlineOf((await openWord(await word.save())).file));
  }
});
