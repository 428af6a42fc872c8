import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { OpenWorkbook } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { editWorkbook } from './editWorkbook';
import { createSheetViewer } from './look/sheetViewer';

export async function openWorkbook(
  ports: EnginePorts,
  path: StoredPath,
  task: Task,
): Promise<OpenWorkbook> {
  const { workbook, ...editable } = await editWorkbook(ports.files, path, task);
  return { ...editable, viewSheet: createSheetViewer(ports, workbook) };
}
