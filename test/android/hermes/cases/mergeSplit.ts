import type { OpenPdf } from '@/domain/openPdf';
import type { SplitPart, ToolInput } from '@/domain/tools';
import { merge } from '@/engine/pdf/pages/merge';
import { split } from '@/engine/pdf/pages/split';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

// PDFium does not run on Hermes. It is asked only to count the pages of the mended input.
const threePages = { pages: new Array(3), close: async () => {} } as OpenPdf;

export const cases: Cases = {
  async 'packed, encrypted and damaged files are merged, then split'(inputs) {
    const files = memoryFiles(inputs);
    const ports = { files, pdfReader: { open: async () => threePages } };
    const sources = Object.keys(inputs).map((name): ToolInput => ({ name, path: `data/${name}` }));
    const outcome = await merge(ports, sources, 'data/merged', createTask());

    const parts: SplitPart[] = [
      { pageIndexes: [0, 2], target: 'data/first' },
      { pageIndexes: [4, 7, 10, 13], target: 'data/second' },
    ];
    await split(ports, { name: 'Merged', path: 'data/merged' }, parts, createTask());
    const paths = ['data/merged', 'data/first', 'data/second'] as const;
    return { ...outcome, outputs: await Promise.all(paths.map(files.read)) };
  },
};
