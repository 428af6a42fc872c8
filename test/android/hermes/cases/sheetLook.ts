import type { EnginePorts } from '@/domain/ports';
import { workbookToPdf } from '@/engine/convert/sheet/workbookToPdf';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { memoryFiles } from '../memoryFiles';

const BUDGET = { path: 'data/budget', name: 'Budget', type: 'xlsx', fitsWidth: true } as const;

export const cases: Cases = {
  async 'a budget with rules, a footer and a chart becomes a PDF'(inputs) {
    const fonts: EnginePorts['fonts'] = { read: (face) => inputs[face] };
    const ports = { files: memoryFiles(inputs), fonts } as EnginePorts;
    const { pageCount } = await workbookToPdf(ports, BUDGET, 'data/pdf', createTask());
    return [pageCount, await ports.files.read('data/pdf')];
  },
};
