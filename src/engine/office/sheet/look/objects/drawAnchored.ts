import type { Box } from '@/domain/drawing';
import type { Task } from '@/domain/task';

import { createDrawingContext, inPart, relationshipOf } from '../../../drawingMl/context';
import { drawObject } from '../../../drawingMl/drawObject';
import { unturnedBox } from '../../../drawingMl/frame';
import { orElse } from '../../../drawingMl/orElse';
import { descendants, textOf, type XmlElement } from '../../../xml/tree';
import type { WorkbookLook } from '../workbookLook';
import { readReference, type ReferredCell } from './references';

/** A chart is drawn from its cells as they stand, and not from the copy of them that it stores. */
export async function drawAnchored(
  object: XmlElement,
  part: string,
  box: Box,
  { workbook, typesetter }: WorkbookLook,
  task: Task,
) {
  const referred = new Map<string, ReferredCell[] | undefined>();
  const host = { cellsOf: (reference: string) => referred.get(reference) };
  const context = await inPart(await createDrawingContext(workbook, typesetter, task, host), part);
  for (const chart of descendants(object, 'chart')) {
    const name = relationshipOf(chart, 'id', context)?.target ?? '';
    const xml = await orElse(undefined, () => workbook.parts.readXml(name, task));
    for (const reference of new Set(descendants(xml, 'f').map(textOf))) {
      referred.set(
        reference,
        await orElse(undefined, () => readReference(workbook, reference, task)),
      );
    }
  }
  return drawObject(object, unturnedBox(object, box), context);
}
