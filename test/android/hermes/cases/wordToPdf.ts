import { drawCover } from '@/engine/convert/word/cover';
import { wordToPdf } from '@/engine/convert/word/wordToPdf';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { portsWithFonts } from '../memoryFiles';

export const cases: Cases = {
  async 'a document with a list, a table and a footnote becomes a PDF and a thumbnail'(inputs) {
    const ports = portsWithFonts(inputs);
    const source = { path: 'data/terms', name: 'Terms', type: 'docx', fitsWidth: false } as const;
    const converted = await wordToPdf(ports, source, 'data/pdf', createTask());
    const { items } = await drawCover(ports, source.path, createTask());
    return { ...converted, items, pdf: await ports.files.read('data/pdf') };
  },
};
