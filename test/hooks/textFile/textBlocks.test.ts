import { expect, test } from 'vitest';

import { textBlocks } from '@/hooks/textFile/textBlocks';

test('a text of a few pages stays in one block, so that a selection can span it', () => {
  const text = 'A line of an ordinary letter.\n'.repeat(300);
  expect(textBlocks(text)).toEqual([text]);
});

test.each([
  ['lines', 'a line of text\n'.repeat(10_000), /\n$/],
  ['empty lines', '\n'.repeat(10_000), /\n$/],
  ['one line of words', 'wordings '.repeat(10_000), / $/],
  ['one word', `a${'📄'.repeat(50_000)}`, /📄$/],
])('a long text of %s is cut into small blocks that lose nothing', (_, text, ending) => {
  const blocks = textBlocks(text);
  expect(blocks.join('')).toBe(text);
  for (const block of blocks) {
    expect(block).toMatch(ending);
    expect(block.length).toBeLessThanOrEqual(4000);
    expect(block.split('\n').length).toBeLessThanOrEqual(101);
  }
});
