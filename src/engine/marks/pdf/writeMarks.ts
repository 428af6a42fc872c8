import type { PDFRef } from '@cantoo/pdf-lib';

import { isBoxed } from '@/domain/markGeometry';
import type { Mark } from '@/domain/marks';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import type { ToolInput } from '@/domain/tools';

import { readPdf, toDamagedError } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { annotate } from './annotations';
import { isSigned, openForUpdate, type Revision } from './signedPdf';
import { createStamper } from './stamper';

async function openRevision(ports: EnginePorts, input: ToolInput, task: Task): Promise<Revision> {
  const { files } = ports;
  const update =
    (await isSigned(ports, input.path)) && (await openForUpdate(files, input.path, task));
  if (update) return update;
  const { pdf, encryption } = await readPdf(files, input, task);
  return { pdf, save: (target) => savePdf(files, pdf, target, task, encryption) };
}

function groupByPage(marks: Mark[]): Map<number, Mark[]> {
  const groups = new Map<number, Mark[]>(marks.map(({ pageIndex }) => [pageIndex, []]));
  for (const mark of marks) groups.get(mark.pageIndex)?.push(mark);
  return groups;
}

export async function writeMarks(
  ports: EnginePorts,
  input: ToolInput,
  marks: Mark[],
  target: StoredPath,
  task: Task,
): Promise<void> {
  const { pdf, save } = await openRevision(ports, input, task);
  const pages = pdf.getPages();
  const stamper = createStamper(ports, pdf, task);
  const changed: PDFRef[] = [];

  for (const [pageIndex, onPage] of groupByPage(marks)) {
    const page = pages.at(pageIndex);
    if (!page) throw toDamagedError(input);
    changed.push(page.ref, ...(await stamper.stamp(page, onPage.filter(isBoxed))));
    await annotate(
      page,
      onPage.filter((mark) => !isBoxed(mark)),
      task,
    );
  }
  await stamper.embedFonts();
  await save(target, changed);
}
