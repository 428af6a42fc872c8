import {
  HeightRule,
  type Paragraph,
  Table as DocxTable,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextDirection,
  VerticalMergeType,
  WidthType,
} from 'docx';

import { sumOf } from '@/utils/numbers';

import type { Block, Cell, Table } from '../blocks';
import { borderOptionsOf, extentTwips, shadingOf, twips } from './units';

type WriteCell = (blocks: Block[]) => (Paragraph | DocxTable)[];

const DIRECTIONS: Record<number, (typeof TextDirection)[keyof typeof TextDirection]> = {
  90: TextDirection.TOP_TO_BOTTOM_RIGHT_TO_LEFT,
  270: TextDirection.BOTTOM_TO_TOP_LEFT_TO_RIGHT,
};

const widthOf = (size: number) => ({ size, type: WidthType.DXA });

export function writeTable(table: Table, writeCell: WriteCell): DocxTable {
  const columnWidths = table.widthsPt.map((widthPt) => Math.max(1, twips(widthPt)));
  const totalOf = (widths: number[]) => widthOf(sumOf(widths, (width) => width));
  const cellsByRow = table.heightsPt.map((): Cell[] => []);
  for (const cell of table.cells) {
    for (let row = cell.row; row < cell.row + cell.rowSpan; row++) cellsByRow[row].push(cell);
  }

  function cellOf(cell: Cell, row: number) {
    const { column, columnSpan, gutterPt } = cell;
    const merge = row === cell.row ? VerticalMergeType.RESTART : VerticalMergeType.CONTINUE;
    const borders = Object.entries(cell.borders).filter(([, border]) => border);
    return new TableCell({
      width: totalOf(columnWidths.slice(column, column + columnSpan)),
      columnSpan: columnSpan > 1 ? columnSpan : undefined,
      verticalMerge: cell.rowSpan > 1 ? merge : undefined,
      borders: Object.fromEntries(borders.map(([side, one]) => [side, borderOptionsOf(one)])),
      shading: shadingOf(cell.fill),
      margins: gutterPt ? { right: extentTwips(gutterPt) } : undefined,
      textDirection: DIRECTIONS[cell.turnDeg ?? 0],
      children: writeCell(row === cell.row ? cell.blocks : []),
    });
  }

  const rows = cellsByRow.map((cells, row) => {
    // A row may grow with an edit, but turned text would stretch it to the end of the page.
    const rule = cells.some(({ turnDeg }) => turnDeg) ? HeightRule.EXACT : HeightRule.ATLEAST;
    return new TableRow({
      height: { value: extentTwips(table.heightsPt[row]), rule },
      children: cells.sort((a, b) => a.column - b.column).map((cell) => cellOf(cell, row)),
    });
  });
  const padding = extentTwips(table.paddingPt);
  return new DocxTable({
    rows,
    columnWidths,
    width: totalOf(columnWidths),
    indent: widthOf(twips(table.startPt)),
    layout: TableLayoutType.FIXED,
    borders: TableBorders.NONE,
    margins: { top: 0, bottom: 0, left: padding, right: padding },
  });
}
