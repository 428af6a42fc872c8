import { describe, expect, test } from 'vitest';

import { PART_BYTES, readTextPart } from '@/engine/textFile/readTextPart';

import { createMemoryFiles } from '../../support/memoryFiles';

const SAVERS: Record<string, (text: string) => Buffer> = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a mark': (text) => Buffer.from(`\ufeff${text}`),
  'UTF-16 LE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
};

async function readParts(bytes: Uint8Array) {
  const files = createMemoryFiles(new Map([['data/text', new Uint8Array(bytes)]]));
  const read = (index: number) => readTextPart({ files }, 'data/text', index);
  const { partCount } = await read(0);
  return Promise.all(Array.from({ length: partCount }, (_, index) => read(index)));
}

describe.each(Object.entries(SAVERS))('in %s', (_, save) => {
  test.each(['\n', '\r\n', '\r'])('lines that end with %j read the same', async (lineEnd) => {
    const lines = ['Café 5 €', '', '\tПривет 世界 📄 مرحبا ', ''];
    expect(await readParts(save(lines.join(lineEnd)))).toEqual([
      { text: lines.join('\n'), partCount: 1, warning: null },
    ]);
  });

  // U+0A0D and U+200A hold the bytes of line ends and spaces.
  test.each(['📄', '\r\n', 'é世\u0a0d\u200a', 'a\ufeff', 'one two\r\n'])(
    'the parts of a long run of %j join to the whole, wherever they break',
    async (run) => {
      for (const lead of ['', 'a', 'ab', 'abc']) {
        const text = lead + run.repeat((1.2 * PART_BYTES) / run.length);
        const parts = await readParts(save(text));
        expect(parts.length).toBeGreaterThan(1);
        expect(parts.map((part) => part.text).join('') === text.replace(/\r/g, '')).toBe(true);
      }
    },
  );

  test('a part ends with a line, or in one giant line with a word', async () => {
    const [ofLines] = await readParts(save('a line of text\n'.repeat(20_000)));
    const [ofWords] = await readParts(save('wording '.repeat(30_000).slice(3)));
    expect(ofLines.text.slice(-5)).toBe('text\n');
    expect(ofWords.text.slice(-9)).toBe(' wording ');
  });
});

test.each([-1, 0, 1])('no part is empty in a file of a part and %i bytes', async (extra) => {
  const parts = await readParts(Buffer.alloc(PART_BYTES + extra, '\n'));
  const lengths = parts.map(({ text }) => text.length);
  expect(lengths).toEqual(extra > 0 ? [PART_BYTES, 1] : [PART_BYTES + extra]);
});

test.each([
  ['Windows-1252', 'caf\xe9 \x80 5'],
  ['Windows-1251', '\xcf\xf0\xe8\xe2\xe5\xf2'],
  ['Shift JIS', '\x93\xfa\x96\x7b'],
])(
  'text in %s comes with a warning that names the cause, however deep it lies',
  async (_, text) => {
    const parts = await readParts(Buffer.from('plain\n'.repeat(40_000) + text, 'latin1'));
    expect(parts.map(({ warning }) => warning)).toEqual([
      null,
      expect.stringContaining('older text encoding'),
    ]);
  },
);

test('a file that is gone is reported as missing', async () => {
  const reading = readTextPart({ files: createMemoryFiles() }, 'data/text', 0);
  await expect(reading).rejects.toMatchObject({ code: 'missing' });
});
