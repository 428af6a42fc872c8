import { PDFHexString } from '@cantoo/pdf-lib';

import type { DrawnPage } from '@/domain/drawing';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { A4 } from '../../paperSizes';
import type { Slot } from '../../pdf/file/syntax';
import { PRODUCER, writePdf } from '../../pdf/file/writePdf';
import { newStream } from '../../pdf/newStream';
import { fresh } from '../../pdf/objects';
import type { Notes } from '../notes';
import { createDrawings, type DrawingPorts } from './drawings';
import { createNavigation } from './navigation';
import { operand } from './operands';

// The sizes of page that readers take.
const [SHORTEST_SIDE_PT, LONGEST_SIDE_PT] = [3, 14_400];

export interface DrawnPdf {
  title?: string;
  /** Is told of pictures that cannot be read. */
  notes: Notes;
  /** Adds the pages in order. Each is written, and can be forgotten, when `addPage` resolves. */
  produce(addPage: (page: DrawnPage) => Promise<void>): Promise<void>;
}

/** Gives the number of pages. With none added, it writes one empty page. */
export async function writeDrawnPdf(
  ports: DrawingPorts,
  { title, notes, produce }: DrawnPdf,
  target: StoredPath,
  task: Task,
): Promise<number> {
  const Kids: Slot[] = [];
  // The Files port calls whatever stops a file a failed save, which a fault in the document is not.
  let [writeFault, layoutFault]: unknown[] = [];
  await writePdf(ports.files, { target, version: '1.5' }, task, async (writer) => {
    const Pages = writer.reserve();
    const drawings = createDrawings(ports, writer, notes, task);
    const navigation = createNavigation(writer);

    async function addPage({ items, widthPt, heightPt }: DrawnPage) {
      const scale = Math.min(1, LONGEST_SIDE_PT / Math.max(widthPt, heightPt, 1)) || 1;
      const [width, height] = [widthPt, heightPt].map((side) =>
        Math.max(SHORTEST_SIDE_PT, operand(side * scale)),
      );
      const content = await drawings.contentOf(items, [scale, 0, 0, -scale, 0, height]);
      const slot = writer.reserve();
      const page = fresh.obj({
        Type: 'Page',
        Parent: Pages,
        MediaBox: [0, 0, width, height],
        Resources: content.Resources,
        Contents: writer.add(await newStream(fresh, content.operators, {}, task)),
        Annots: navigation.addPage(slot, content.marks),
      });
      writer.put(slot, page);
      Kids.push(slot);
      await writer.drain();
    }

    try {
      await produce((page) => addPage(page).catch((error) => Promise.reject((writeFault = error))));
    } catch (error) {
      if (error !== writeFault) layoutFault = error;
      throw error;
    }
    if (Kids.length === 0) await addPage({ widthPt: A4.shortPt, heightPt: A4.longPt, items: [] });
    await drawings.embedFonts();
    const Outlines = await navigation.finish();
    writer.put(Pages, fresh.obj({ Type: 'Pages', Kids, Count: Kids.length }));
    const Title = title ? PDFHexString.fromText(title) : undefined;
    return {
      Root: writer.add(fresh.obj({ Type: 'Catalog', Pages, Outlines })),
      Info: writer.add(fresh.obj({ Producer: PRODUCER, Title })),
    };
  }).catch((error) => Promise.reject(layoutFault ?? error));
  return Kids.length;
}
