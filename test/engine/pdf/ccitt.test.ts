import { expect, test } from 'vitest';

import { encodeGroup4 } from '@/engine/pdf/ccitt';
import { createTask } from '@/utils/task';

test('Group 4 writes each of its three modes, then the closing marks', async () => {
  const rows = [[2, 5], [3, 5], []].map((edges) => Uint16Array.from(edges));
  const bytes = await encodeGroup4({ widthPx: 16, heightPx: 3, rows }, createTask());
  const codes = ['001 0111 10 1', '011 1 1', '0001 1', '000000000001 000000000001', '0000'];
  const bits = Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
  expect(bits).toBe(codes.join('').replaceAll(' ', ''));
});
