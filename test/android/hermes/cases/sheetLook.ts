import { drawCover } from '@/engine/convert/sheet/cover';
import { workbookToPdf } from '@/engine/convert/sheet/workbookToPdf';
import { openWorkbook } from '@/engine/office/sheet/openWorkbook';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { portsWithFonts } from '../memoryFiles';

const BUDGET = { path: 'data/budget', name: 'Budget', type: 'xlsx', fitsWidth: true } as const;
const SCREEN = { leftPt: 0, topPt: 0, widthPt: 300, heightPt: 300 };

export const cases: Cases = {
  async 'a budget with rules, a footer and a chart becomes a PDF'(inputs) {
    const ports = portsWithFonts(inputs);
    const { pageCount } = await workbookToPdf(ports, BUDGET, 'data/pdf', createTask());
    return [pageCount, await ports.files.read('data/pdf')];
  },

  async 'its grid, its totals and its thumbnail are drawn'(inputs) {
    const [ports, task] = [portsWithFonts(inputs), createTask()];
    const file = await openWorkbook(ports, BUDGET.path, task);
    const view = await (await file.viewSheet(0, task)).settle(task);
    const total = { sheet: 0, row: 7, column: 1 };
    return [
      view.drawHeadings('rows', SCREEN, { text: '#000000', rule: '#000000' }),
      view.drawTyped(total, '=SUM('),
      await view.summarise({ top: 0, left: 1, bottom: 20, right: 2 }, task),
      await view.numbersBeside(total, task),
      await file.guidanceAt(total, task),
      await drawCover(ports, BUDGET.path, task),
    ];
  },
};
