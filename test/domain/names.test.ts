import { describe, expect, test } from 'vitest';

import {
  acceptName,
  fileNameOf,
  mendName,
  nameFromFileName,
  nameKey,
  nameProblem,
  numberedName,
  searchKey,
} from '@/domain/names';

describe('a typed name', () => {
  test.each([
    'a',
    "O'Neil; 100% [final]",
    'Жанна 契約 👩‍👩‍👧',
    '..',
    'x'.repeat(120),
    '😀'.repeat(120),
  ])('%s is kept as it is', (name) => expect(acceptName(name)).toBe(name));

  test.each([...'/\\:*?"<>|'])(
    'with %s is refused, and the message lists the characters',
    (bad) => {
      expect(nameProblem(`a${bad}b`)).toBe('A name cannot contain / \\ : * ? " < > |');
    },
  );

  test.each(['', '   ', '\n', '\u200b\u00a0', '\u0000'])(
    'that shows nothing (%j) is refused',
    (name) => {
      expect(() => acceptName(name)).toThrow(
        expect.objectContaining({ code: 'invalidName', reason: 'Enter a name.' }),
      );
    },
  );

  test('is counted in characters, after its accents are composed', () => {
    expect(nameProblem('e\u0301'.repeat(120))).toBeNull();
    expect(nameProblem('😀'.repeat(121))).toBe(
      'A name can have up to 120 characters. This one has 121.',
    );
  });

  test('loses what a keyboard or a paste added', () => {
    expect(acceptName('\ufeff Cafe\u0301\r\nlease\u0000\ud83d ')).toBe('Café lease');
  });
});

test.each([
  ['Scan 10:30.pdf', 'Scan 10-30'],
  ['PHOTO.JPEG', 'PHOTO'],
  ['minutes v1.2', 'minutes v1.2'],
  ['report.docx.pdf ', 'report.docx'],
  ['.pdf', 'Untitled'],
  [`${'x'.repeat(119)} yz.pdf`, 'x'.repeat(119)],
])('the imported file %s is named %s', (fileName, name) => {
  expect(nameFromFileName(fileName)).toBe(name);
});

test('a suffix shortens a name that would pass 120 characters', () => {
  expect([1, 2, 3].map((copy) => numberedName('Lease', copy))).toEqual([
    'Lease',
    'Lease (2)',
    'Lease (3)',
  ]);
  expect(numberedName('😀'.repeat(120), 10)).toBe(`${'😀'.repeat(115)} (10)`);
});

test.each([
  ['Lease', 'LEASE'],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['한글', '한글'.normalize('NFD')],
])('%s and %s are the same name', (one, other) => expect(nameKey(one)).toBe(nameKey(other)));

test('accents make a different name, but not a different search', () => {
  expect(nameKey('Résumé')).not.toBe(nameKey('Resume'));
  expect(searchKey('Résumé')).toBe('resume');
});

test.each([
  ['Lease', 'pdf', 'Lease.pdf'],
  ['Lease.PDF', 'pdf', 'Lease.pdf'],
  ['Tax [2025] 50% #1', 'png', 'Tax [2025] 50% #1.png'],
  ['.hidden', 'txt', '_hidden.txt'],
  ['..', null, '_'],
  ['Aux', 'pdf', 'Aux_.pdf'],
  ['契'.repeat(120), 'pdf', `${'契'.repeat(83)}.pdf`],
])('%s leaves the library under a name that any system takes', (name, extension, fileName) => {
  expect(fileNameOf(name, extension)).toBe(fileName);
});

test('any text mends to a valid name, with a valid suffix and a file name of up to 255 bytes', () => {
  const pieces = [
    'a',
    ' ',
    '.',
    '/',
    '\n',
    '\u0000',
    '\u0301',
    '\u200b',
    '\ud83d',
    '\ude00',
    '契',
    'é',
  ];
  let seed = 1;
  const random = (below: number) => (seed = (seed * 48271) % 0x7fffffff) % below;

  for (let round = 0; round < 2000; round++) {
    const length = random(2) ? random(4) : random(300);
    const name = mendName(Array.from({ length }, () => pieces[random(pieces.length)]).join(''));
    expect(acceptName(name)).toBe(name);
    expect(nameProblem(numberedName(name, 2 + random(2000)))).toBeNull();
    const fileName = fileNameOf(name, 'docx', 1 + random(20));
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(decodeURIComponent(encodeURIComponent(fileName))).toMatch(/^[^./][^/]*\.docx$/);
  }
});
