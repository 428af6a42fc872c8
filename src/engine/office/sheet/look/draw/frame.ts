import type { Box } from '@/domain/drawing';
import type { CellRange } from '@/domain/sheet';
import { areaOf, type SheetView } from '@/domain/sheetLook';

export type Lines = Pick<SheetView, 'rows' | 'columns' | 'isRightToLeft'>;
export type Frame = ReturnType<typeof createFrame>;

export const cellsUnder = ({ rows, columns }: Lines, area: Box, marginPt: number): CellRange => ({
  top: rows.lineAt(area.topPt - marginPt),
  left: columns.lineAt(area.leftPt - marginPt),
  bottom: rows.lineAt(area.topPt + Math.max(area.heightPt + marginPt, -marginPt)),
  right: columns.lineAt(area.leftPt + Math.max(area.widthPt + marginPt, -marginPt)),
});

/** Turns places on the sheet into places in a window on it. Only here is a right-to-left sheet mirrored. */
export function createFrame(lines: Lines, window: Box) {
  const xAt = (pt: number) =>
    lines.isRightToLeft ? window.leftPt + window.widthPt - pt : pt - window.leftPt;
  const place = ({ leftPt, topPt, widthPt, heightPt }: Box): Box => ({
    leftPt: xAt(lines.isRightToLeft ? leftPt + widthPt : leftPt),
    topPt: topPt - window.topPt,
    widthPt,
    heightPt,
  });
  return {
    place,
    xOf: (column: number) => xAt(lines.columns.startOf(column)),
    yOf: (row: number) => lines.rows.startOf(row) - window.topPt,
    boxOf: (range: CellRange) => place(areaOf(lines, range)),
  };
}

export const grown = (box: Box, xPt: number, yPt = xPt): Box => ({
  leftPt: box.leftPt - xPt,
  topPt: box.topPt - yPt,
  widthPt: Math.max(0, box.widthPt + 2 * xPt),
  heightPt: Math.max(0, box.heightPt + 2 * yPt),
});
