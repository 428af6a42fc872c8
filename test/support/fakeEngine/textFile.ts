import type { TextFileEngine } from '@/domain/textFile';

import type { FakeBench } from '../fakeEngine';

export const fakeMethods = ({ read, work }: FakeBench): TextFileEngine => ({
  async readTextPart(path) {
    await work('readTextPart', path);
    return { text: await read(path), partCount: 1, warning: null };
  },
});
