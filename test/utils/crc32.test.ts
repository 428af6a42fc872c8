import { crc32 as nodeCrc32 } from 'node:zlib';

import { expect, test } from 'vitest';

import { crc32 } from '@/utils/crc32';

test("agrees with zlib's wherever the bytes start and end, whole or in two parts", () => {
  const all = Uint8Array.from({ length: 40 }, (_, index) => index * 97);
  for (let start = 0; start < 5; start++) {
    for (let end = start; end <= all.length; end++) {
      const bytes = all.subarray(start, end);
      expect(crc32(bytes)).toBe(nodeCrc32(bytes));
      expect(crc32(bytes.subarray(5), crc32(bytes.subarray(0, 5)))).toBe(nodeCrc32(bytes));
    }
  }
});
