import type { ToolInput, ToolsEngine } from '@/domain/tools';

import { type FakeBench, fakePdf, fakePdfPages } from '../fakeEngine';

/** What the stand-in's Compress takes out. A file without it gains nothing. */
export const PADDING = ' padding';

export function fakeMethods({ read, write, work }: FakeBench): ToolsEngine {
  const readAll = (inputs: ToolInput[]) => Promise.all(inputs.map(({ path }) => read(path)));
  return {
    async merge(inputs, target, task) {
      await work('merge', target, task);
      await write(target, fakePdf(...(await readAll(inputs)).flatMap(fakePdfPages)));
      return { notes: [] };
    },
    async split({ path }, parts, task) {
      await work('split', path, task);
      const pages = fakePdfPages(await read(path));
      for (const { pageIndexes, target } of parts)
        await write(target, fakePdf(...pageIndexes.map((index) => pages[index])));
      return { notes: [] };
    },
    async compress({ path }, _level, target, task) {
      await work('compress', path, task);
      const text = await read(path);
      await write(target, text.replace(PADDING, ''));
      return { notes: [], isSmaller: text.includes(PADDING) };
    },
    async imagesToPdf(inputs, _paper, target, task) {
      await work('imagesToPdf', target, task);
      await write(target, fakePdf(...(await readAll(inputs))));
      return { notes: [] };
    },
  };
}
