import type { EnginePorts } from '@/domain/ports';
import { slidesToPdf } from '@/engine/convert/slides/slidesToPdf';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

export const cases: Cases = {
  async 'a talk with bullets, a chart, a table and shapes becomes a PDF'(inputs) {
    const files = memoryFiles(inputs);
    // With no picture, it needs neither Skia nor the photo codec.
    const ports = {
      files,
      fonts: { read: (face: string) => inputs[face] },
    } as unknown as EnginePorts;
    const source = { path: 'data/talk', name: 'Talk', type: 'pptx', fitsWidth: false } as const;
    const converted = await slidesToPdf(ports, source, 'data/pdf', createTask());
    return { ...converted, pdf: await files.read('data/pdf') };
  },
};
