import { expect, test } from 'vitest';

import { nameProblem } from '@/domain/names';
import { datedName, formatDay, formatSize } from '@/utils/wording';

const at = (text: string) => new Date(text).getTime();

test.each([
  [0, '0\u00a0B'],
  [999, '999\u00a0B'],
  [68_400, '68\u00a0kB'],
  [999_700, '1.0\u00a0MB'],
  [12_340_000, '12.3\u00a0MB'],
  [99_990_000, '100\u00a0MB'],
  [2_500_000_000, '2.5\u00a0GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatSize(bytes)).toBe(text));

test.each([
  ['2027-03-01T00:05', 'Today, 00:05'],
  ['2027-02-28T23:59', 'Yesterday, 23:59'],
  ['2027-02-27T09:00', '27 Feb'],
  ['2026-03-01T09:00', '1 Mar 2026'],
])('%s reads as %s on the first of March', (time, text) => {
  expect(formatDay(at(time), at('2027-03-01T08:00'))).toBe(text);
});

test('a dated name keeps the name rules', () => {
  const name = datedName('Scan', at('2027-03-01T08:05'));
  expect(name).toBe('Scan 2027-03-01 08.05');
  expect(nameProblem(name)).toBeNull();
});
