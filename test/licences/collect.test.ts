import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { collectLicences, DATA_FILE } from '../../licences/collect';
import { reflow } from '../../licences/notices';
import { dependencies } from '../../package.json';

const { works, texts } = collectLicences();
const textOf = (name: string) =>
  works
    .find((work) => work.name === name)
    ?.textIndexes.map((index) => texts[index])
    .join('\n');

test('every dependency is listed, and the data is current (to update it: npm run licences)', () => {
  expect(Object.keys(dependencies).filter((name) => !textOf(name))).toEqual([]);
  expect(JSON.parse(readFileSync(DATA_FILE, 'utf8')).works).toEqual(works);
});

test('every work has the text of its licence, PDFium and the fonts included', () => {
  expect(works.filter(({ name }) => textOf(name)!.length < 200)).toEqual([]);
  expect(textOf('PDFium')).toContain('PDFium Authors');
  for (const font of ['Inter', 'Noto Sans']) expect(textOf(font)).toMatch(/SIL Open Font/i);
});

test('ML Kit is listed as closed code, with where its terms are', () => {
  expect(textOf('ML Kit Text Recognition')).toMatch(/not open source.*ml-kit\/terms/);
});

test('wrapped lines are joined, while headings and list items keep their own', () => {
  const long = 'A line that is as long as a terminal is wide, or nearly';
  expect(reflow(`  Title\r\nBy someone\n\n\n// ${long}\n// so. ${long}\n * An item\n`)).toBe(
    `Title\nBy someone\n\n${long} so. ${long}\n* An item`,
  );
});
