import type { Drawn } from '@/domain/drawing';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';

import { translation } from '../../../../drawing/matrix';
import { orElse } from '../../../drawingMl/orElse';
import type { Worksheet } from '../../model';
import { cellsUnder, type Frame, type Lines } from '../draw/frame';
import { createRangeIndex } from '../rangeIndex';
import type { WorkbookLook } from '../workbookLook';
import { type Floating, readAnchored } from './anchored';
import { readControls } from './controls';
import { readSparklines } from './sparklines';

// One that ends on a cell's edge does not reach into the next cell, nor onto the next page.
export const EDGE_PT = -0.5;

export type Objects = Awaited<ReturnType<typeof readObjects>>;

/** All that lies over a sheet's cells. Each is drawn once, when it first comes into view. */
export async function readObjects(sheet: Worksheet, lines: Lines, book: WorkbookLook, task: Task) {
  let found: Floating[] = [];
  for (const read of [readSparklines, readAnchored, readControls]) {
    const more = await orElse(null, () => read(sheet, lines, book, task));
    if (more) found = found.concat(more);
    else book.typesetter.notes.leftOut('damaged pictures and charts');
  }
  const all = found.map((one, order) => ({
    ...one,
    order,
    range: cellsUnder(lines, one.area, EDGE_PT),
  }));
  const objectsIn = createRangeIndex(all, ({ range }) => range);
  const drawings = new Map<Floating, Drawn[]>();

  /** From its own top left. */
  async function drawingOf(object: Floating, drawingTask: Task) {
    if (!drawings.has(object))
      drawings.set(object, await object.draw({ ...object.area, leftPt: 0, topPt: 0 }, drawingTask));
    return drawings.get(object)!;
  }

  async function drawIn(range: CellRange, frame: Frame, isPrinted: boolean, drawingTask: Task) {
    const items: Drawn[] = [];
    for (const object of objectsIn(range).sort((one, other) => one.order - other.order)) {
      if (isPrinted && !object.isPrinted) continue;
      const { leftPt, topPt } = frame.place(object.area);
      items.push({
        kind: 'group',
        matrix: translation(leftPt, topPt),
        items: await drawingOf(object, drawingTask),
      });
    }
    return items;
  }
  return { all, drawingOf, drawIn };
}
