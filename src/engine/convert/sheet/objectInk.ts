import { rangesMeet } from '@/domain/cellNames';
import type { Box, Drawn, DrawnText, Matrix, Path } from '@/domain/drawing';
import type { CellRange } from '@/domain/sheet';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';

import { WHITE } from '../../drawing/colors';
import { compose, IDENTITY } from '../../drawing/matrix';
import { boundsOf, isRectangleAt, joinPaths, rectPath, transformPath } from '../../drawing/paths';
import { cellsUnder, grown } from '../../office/sheet/look/draw/frame';
import { EDGE_PT } from '../../office/sheet/look/objects/objects';
import type { SheetLook } from '../../office/sheet/look/sheetLook';

interface Mark {
  outline: Path;
  isPlainRectangle: boolean;
}

// In ems.
const ASCENT = 0.9;
const DESCENT = 0.25;
const ON_BASELINE = /^[\d\sA-IK-PR-Za-ehik-or-xz.:%+-]*$/;

function boxOfText({ text, xPt, yPt, widthPt, lettering: { sizePt } }: DrawnText): Box {
  const heightPt = sizePt * (ASCENT + (ON_BASELINE.test(text) ? 0 : DESCENT));
  return { leftPt: xPt, topPt: yPt - sizePt * ASCENT, widthPt, heightPt };
}

function marksOf(items: readonly Drawn[], matrix: Matrix, marks: Mark[] = []): Mark[] {
  const add = (box: Box, isPlainRectangle = false) =>
    marks.push({ outline: transformPath(rectPath(box), matrix), isPlainRectangle });
  for (const item of items) {
    if (item.kind === 'group') marksOf(item.items, compose(item.matrix ?? IDENTITY, matrix), marks);
    else if (item.kind === 'picture') add(item.box);
    else if (item.kind === 'text' && item.text.trim()) add(boxOfText(item));
    else if (item.kind === 'path' && (item.stroke || (item.fill ?? WHITE) !== WHITE)) {
      const { path, fill, stroke } = item;
      const isPicture = typeof fill === 'object' && fill.kind === 'picture';
      const isRectangle = path.points.length === 8 && isRectangleAt(path, 0, 0);
      add(grown(boundsOf(path), (stroke?.widthPt ?? 0) / 2), isRectangle && !isPicture);
    }
  }
  return marks;
}

/** Around what a chart or a text box shows on its ground, inside its frame. */
function contentBoxOf(items: readonly Drawn[], area: Box): Box | undefined {
  const marks = marksOf(items, IDENTITY);
  const inner = grown(area, EDGE_PT);
  const covers = ({ widthPt, heightPt }: Box) =>
    widthPt >= inner.widthPt && heightPt >= inner.heightPt;
  const content = marks.filter((one) => !(one.isPlainRectangle && covers(boundsOf(one.outline))));
  // A bare rectangle is its own content.
  const shown = content.length > 0 ? content : marks;
  return shown.length > 0 ? boundsOf(joinPaths(shown.map(({ outline }) => outline))) : undefined;
}

/** `box` counts from the object's top left as it is shown. A right-to-left sheet counts from the right. */
function onSheet(box: Box, area: Box, isRightToLeft: boolean): Box {
  const startPt = isRightToLeft ? area.widthPt - box.leftPt - box.widthPt : box.leftPt;
  const [left, right] = [startPt, startPt + box.widthPt].map((pt) => clamp(pt, 0, area.widthPt));
  const [top, bottom] = [box.topPt, box.topPt + box.heightPt].map((pt) =>
    clamp(pt, 0, area.heightPt),
  );
  return {
    leftPt: area.leftPt + left,
    topPt: area.topPt + top,
    widthPt: right - left,
    heightPt: bottom - top,
  };
}

/** The cells under what the objects in a print area show. A blank edge is not worth a page. */
export async function findObjectInk(view: SheetLook, printed: CellRange, task: Task) {
  const patches: CellRange[] = [];
  for (const object of view.objects.all) {
    const { area, range, isPrinted } = object;
    if (!isPrinted || !rangesMeet(range, printed)) continue;
    await task.checkpoint();
    const box = contentBoxOf(await view.objects.drawingOf(object, task), area);
    if (box) patches.push(cellsUnder(view, onSheet(box, area, view.isRightToLeft), EDGE_PT));
  }
  return patches;
}
