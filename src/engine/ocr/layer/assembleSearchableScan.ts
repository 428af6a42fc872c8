import type { SearchablePage } from '@/domain/ocr';
import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { type Script, SCRIPT_NAMES } from '@/domain/ports/recogniser';
import type { Task } from '@/domain/task';

import { placeScanPicture } from '../../pdf/assembleScanPdf';
import type { PdfWriter } from '../../pdf/file/writePdf';
import { fresh } from '../../pdf/objects';
import { writePicturePages } from '../../pdf/picturePages';
import { readAhead } from '../readAhead';
import { readCutPage } from '../readPhoto';
import { createUnreadPages, NOT_SEARCHABLE } from '../unreadPages';
import { createHiddenText } from './hiddenText';

function startLayer(writer: PdfWriter, task: Task) {
  const font = writer.reserve();
  const hidden = createHiddenText(fresh, font, task);
  return { ...hidden, finish: async () => writer.put(font, await hidden.buildFont(writer.add)) };
}

/** Writes each page as soon as it is read, so that a long scan takes no more memory than a short one. */
export async function assembleSearchableScan(
  ports: EnginePorts,
  pages: SearchablePage[],
  script: Script,
  target: StoredPath,
  task: Task,
) {
  const unread = createUnreadPages();
  let layer: ReturnType<typeof startLayer> | undefined;
  const pageIndexes = [...pages.keys()];
  const quietTask = { ...task, report() {} };
  const read = (pageIndex: number, onHandedOver: () => void) =>
    unread.spare(
      pageIndex,
      readCutPage(ports, pages[pageIndex].recipe, { script, onHandedOver }, task),
    );

  await readAhead(pageIndexes, read, task, (next) =>
    writePicturePages(ports.files, pageIndexes, target, quietTask, async (pageIndex, writer) => {
      layer ??= startLayer(writer, task);
      const paragraphs = (await next()) ?? [];
      const page = await placeScanPicture(ports.files, pages[pageIndex].print, writer);
      const { widthPt, heightPt, drawing, resources } = page;
      const form = await layer.drawPage(paragraphs, {
        matrix: [1, 0, 0, -1, 0, heightPt],
        shown: [0, 0, widthPt, heightPt],
      });
      if (pageIndex === pages.length - 1 && !layer.isEmpty()) await layer.finish();
      if (!form) return page;
      const XObject = { ...resources.XObject, Words: writer.add(form) };
      return { ...page, drawing: `${drawing} /Words Do`, resources: { XObject } };
    }),
  );

  if (!layer?.isEmpty()) return { notes: unread.notes(NOT_SEARCHABLE) };
  const note =
    unread.count() > 0
      ? 'Its text could not be read, so it is not searchable. Try Make searchable, in its menu in the Library.'
      : `No text was found in ${SCRIPT_NAMES[script]} script, so it is not searchable.`;
  return { notes: [note] };
}
