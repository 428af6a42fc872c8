import type { Converted, ConvertRequest } from '@/domain/convert';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { type DrawnPdf, writeDrawnPdf } from '../../drawing/pdf/writeDrawnPdf';
import { damageNotes } from '../../office/package/damageNotes';
import { openPackage } from '../../office/package/openPackage';
import { createTypesetter } from '../../typeset/typesetter';
import { layOutDocument } from './layOutDocument';

// The pages cannot be counted until half of the work is done, so progress is in hundredths.
const STEPS = 100;
const LAYOUT_STEPS = 60;

export async function wordToPdf(
  ports: EnginePorts,
  source: ConvertRequest,
  target: StoredPath,
  task: Task,
): Promise<Converted> {
  let reported = -1;
  const report = (done: number) => {
    if (Math.floor(done) > reported) task.report((reported = Math.floor(done)), STEPS);
  };
  const typesetter = createTypesetter(ports.fonts);
  const file = await openPackage(ports.files, source.path, 'docx', task);
  const { pages, drawPage } = await layOutDocument(file, typesetter, task, (share) =>
    report(share * LAYOUT_STEPS),
  );

  const produce: DrawnPdf['produce'] = async (addPage) => {
    for (const [index, page] of pages.entries()) {
      await task.checkpoint();
      await addPage(await drawPage(page));
      report(LAYOUT_STEPS + ((STEPS - LAYOUT_STEPS) * (index + 1)) / pages.length);
    }
  };
  const { notes } = typesetter;
  const pageCount = await writeDrawnPdf(
    ports,
    { title: source.name, notes, produce },
    target,
    task,
  );
  return { pageCount, notes: [...(await damageNotes(file, task)), ...notes.list()] };
}
