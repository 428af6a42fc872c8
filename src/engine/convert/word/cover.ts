import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { openPackage } from '../../office/package/openPackage';
import { createTypesetter } from '../../typeset/typesetter';
import { layOutDocument } from './layOutDocument';

export async function drawCover(ports: EnginePorts, path: StoredPath, task: Task) {
  const { pages, drawPage } = await layOutDocument(
    await openPackage(ports.files, path, 'docx', task),
    createTypesetter(ports.fonts),
    task,
  );
  return drawPage(pages[0]);
}
