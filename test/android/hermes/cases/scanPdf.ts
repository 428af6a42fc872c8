import type { PreparedPage } from '@/domain/engine';
import { assembleScanPdf } from '@/engine/pdf/assembleScanPdf';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

export const cases: Cases = {
  async 'a hundred pages in colour and in black and white'(inputs) {
    const files = memoryFiles(inputs);
    const pages = Array.from({ length: 100 }, (_, index): PreparedPage => {
      const encoding = index % 2 ? 'jpeg' : 'ccitt';
      const size = { widthPx: 96, heightPx: 128, widthPt: 595.276, heightPt: 841.89 - index / 7 };
      return { path: `data/${encoding}`, sizeBytes: inputs[encoding].length, encoding, ...size };
    });
    await assembleScanPdf({ files }, pages, 'data/scan.pdf', createTask());
    return files.read('data/scan.pdf');
  },
};
