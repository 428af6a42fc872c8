import type { EnginePorts } from '@/domain/ports';
import { wordToPdf } from '@/engine/convert/word/wordToPdf';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

export const cases: Cases = {
  async 'a document with a list, a table and a footnote becomes a PDF'(inputs) {
    const ports = { files: memoryFiles(inputs), fonts: { read: (face: string) => inputs[face] } };
    const source = { path: 'data/terms', name: 'Terms', type: 'docx', fitsWidth: false } as const;
    // With no picture, it needs neither Skia nor the photo codec.
    const converted = await wordToPdf(
      ports as unknown as EnginePorts,
      source,
      'data/pdf',
      createTask(),
    );
    return { ...converted, pdf: await ports.files.read('data/pdf') };
  },
};
