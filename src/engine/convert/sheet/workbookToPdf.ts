import { format } from 'date-fns/format';

import type { Converted, ConvertRequest } from '@/domain/convert';
import type { Drawn, DrawnPage } from '@/domain/drawing';
import { LIMITS } from '@/domain/limits';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { writeDrawnPdf } from '../../drawing/pdf/writeDrawnPdf';
import { damageNotes } from '../../office/package/damageNotes';
import { readSheetLook } from '../../office/sheet/look/sheetLook';
import { readWorkbookLook, type WorkbookLook } from '../../office/sheet/look/workbookLook';
import { readWorkbook } from '../../office/sheet/readWorkbook';
import { attribute, child } from '../../office/xml/tree';
import { createTypesetter } from '../../typeset/typesetter';
import { createBodyDrawer } from './drawBody';
import { createHeaderDrawer } from './headers';
import { readPageSetup } from './pageSetup';
import { paginate, tooManyPagesError } from './paginate';

interface PageBody {
  scale: number;
  draw(): Promise<Drawn[]>;
}

async function planSheet(book: WorkbookLook, index: number, fitsWidth: boolean, task: Task) {
  const isChart = book.workbook.tabs[index].kind === 'chart';
  const view = await readSheetLook(book, index, task);
  const setup = readPageSetup(view.sheet.xml, isChart, fitsWidth);
  if (
    attribute(child(view.sheet.xml, 'pageSetup'), 'cellComments') === 'atEnd' &&
    child(view.sheet.xml, 'legacyDrawing')
  ) {
    book.typesetter.notes.leftOut('the notes on cells');
  }
  const drawBody = await createBodyDrawer(view, setup, task);
  const bodies: PageBody[] = isChart
    ? view.objects.all
        .slice(0, 1)
        .map((chart) => ({ scale: 1, draw: () => chart.draw(setup.body, task) }))
    : (await paginate(view, setup, task)).map((plan) => ({
        scale: plan.scale,
        draw: async () => [await drawBody(plan)],
      }));
  return {
    name: view.sheet.name,
    setup,
    bodies,
    drawHeaders: await createHeaderDrawer(view, setup, task),
  };
}

/** Every sheet is planned before any is drawn, as a footer may tell the number of pages. */
export async function drawWorkbook(
  book: WorkbookLook,
  { name: documentName, fitsWidth }: Pick<ConvertRequest, 'name' | 'fitsWidth'>,
  addPage: (page: DrawnPage) => Promise<void>,
  task: Task,
) {
  const { notes } = book.typesetter;
  const sheets = [];
  let pageCount = 0;
  for (const [index, { kind, isHidden }] of book.workbook.tabs.entries()) {
    if (kind === 'other' && !isHidden) notes.leftOut('macro and dialog sheets');
    if (kind === 'other' || isHidden) continue;
    await book.workbook.settleResults(index, task);
    const sheet = await planSheet(book, index, fitsWidth, task);
    sheets.push(sheet);
    pageCount += sheet.bodies.length;
    if (pageCount > LIMITS.toolInputPages) throw tooManyPagesError();
  }
  if (pageCount === 0) notes.add('This workbook has nothing to print, so the page is empty.');

  const [date, time] = ['d MMM yyyy', 'HH:mm'].map((pattern) => format(Date.now(), pattern));
  const fileName = `${documentName}.xlsx`;
  let [page, done] = [1, 0];
  for (const { name, setup, bodies, drawHeaders } of sheets) {
    page = setup.firstPageNumber ?? page;
    for (const body of bodies) {
      const isFirst = body === bodies[0];
      const fields = { page: page++, pageCount, fileName, sheetName: name, date, time };
      // A picture in the header is often a watermark, so the cells lie over it.
      const items = drawHeaders(fields, isFirst, body.scale).concat(await body.draw());
      if (isFirst)
        items.push({ kind: 'anchor', name, xPt: 0, yPt: 0, heading: { title: name, level: 0 } });
      await addPage({ widthPt: setup.widthPt, heightPt: setup.heightPt, items });
      task.report(++done, pageCount);
      await task.checkpoint();
    }
  }
}

export async function workbookToPdf(
  ports: EnginePorts,
  source: ConvertRequest,
  target: StoredPath,
  task: Task,
): Promise<Converted> {
  const typesetter = createTypesetter(ports.fonts);
  const { notes } = typesetter;
  const book = await readWorkbookLook(
    await readWorkbook(ports.files, source.path, task),
    typesetter,
    task,
  );
  const pageCount = await writeDrawnPdf(
    ports,
    { notes, produce: (addPage) => drawWorkbook(book, source, addPage, task) },
    target,
    task,
  );
  return { pageCount, notes: [...(await damageNotes(book.workbook, task)), ...notes.list()] };
}
