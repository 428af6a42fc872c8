import type { DrawnPage } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { createSheetViewer } from '../../office/sheet/look/sheetViewer';
import { readWorkbook } from '../../office/sheet/readWorkbook';

// The shape of the Library's thumbnails, and few enough cells to make out a title.
const COVER = { widthPt: 300, heightPt: 380 };

/** The first corner of the sheet that the workbook opens on. */
export async function drawCover(
  ports: EnginePorts,
  path: StoredPath,
  task: Task,
): Promise<DrawnPage> {
  const workbook = await readWorkbook(ports.files, path, task);
  const view = await createSheetViewer(ports, workbook)(workbook.firstTab, task);
  const isChart = workbook.tabs[workbook.firstTab].kind === 'chart';
  const drawing = isChart
    ? view.drawChart(COVER, task)
    : view.draw({ ...COVER, leftPt: 0, topPt: 0 }, task);
  return { ...COVER, items: await drawing };
}
