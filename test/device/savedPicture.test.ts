import { describe, expect, test } from 'vitest';

import { requireWholePicture } from '@/device/savedPicture';

import { createMemoryFiles } from '../support/memoryFiles';
import { cameraJpeg, halfTransparentPng } from '../support/pictures';

describe.each([
  ['jpeg', cameraJpeg()],
  ['png', halfTransparentPng()],
] as const)('a saved %s', (format, whole) => {
  test('is kept when it is whole', async () => {
    const files = createMemoryFiles(new Map([['data/saved', whole]]));

    await requireWholePicture(files, 'data/saved', format);
    expect(await files.sizeOf('data/saved')).toBe(whole.length);
  });

  test.each([0, 0.5])('is refused and removed when the disk took %d of it', async (share) => {
    const written = whole.slice(0, whole.length * share);
    const files = createMemoryFiles(new Map([['data/saved', written]]));

    await expect(requireWholePicture(files, 'data/saved', format)).rejects.toThrow(
      'Not enough space',
    );
    expect(await files.sizeOf('data/saved')).toBeNull();
  });
});
