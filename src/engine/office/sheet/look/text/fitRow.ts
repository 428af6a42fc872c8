import { rangeOfCell } from '@/domain/cellNames';

import type { TextStyle } from '../../../../typeset/types';
import type { Typesetter } from '../../../../typeset/typesetter';
import type { Cell } from '../../model';
import type { SheetLook } from '../sheetLook';
import { heightOf, setBlock } from './block';
import { contentOf, indentOf, PADDING_PT } from './content';

/** Gives a row's height, from the one that the file stores for it or else the sheet's usual one. */
export type RowFitter = (row: number, heightPt: number, isStored: boolean) => number;
export type Unfitted = Pick<SheetLook, 'book' | 'sheet' | 'columns' | 'mergesIn'>;

export const PIXEL_PT = 0.75;
const TALLEST_ROW_PT = 409.5;
// Of the font's size. Less than this is a difference between fonts, and not a missing line.
const SLACK = 0.5;

const rowFor = (textPt: number) =>
  Math.min(TALLEST_ROW_PT, (Math.ceil(textPt / PIXEL_PT) + 1) * PIXEL_PT);

export const heightOfLine = (font: TextStyle, typesetter: Typesetter) =>
  rowFor(heightOf(typesetter.metricsOf(font)));

/** A row grows where its text needs it. As in Excel, merged cells do not count. */
export function createRowFitter({ book, sheet, columns, mergesIn }: Unfitted): RowFitter {
  const { styles, typesetter } = book;

  function heightFor(cell: Cell, row: number, heightPt: number, isStored: boolean): number {
    const { column, value } = cell;
    if (value === null || value === '') return 0;
    const look = styles.lookOf(cell.style);
    const isReshaped =
      (look.isWrapped && typeof value === 'string') || look.isStacked || look.degrees !== 0;
    const isLarge = !isStored && look.font.sizePt > styles.usualFont.sizePt;
    if (!isReshaped && !isLarge) return 0;
    if (columns.sizeOf(column) === 0 || mergesIn(rangeOfCell({ row, column })).length > 0) return 0;
    if (!isReshaped) return heightOfLine(look.font, typesetter);
    // Turned text wraps at the height that the row already has.
    if (look.isWrapped && look.degrees !== 0 && isStored) return 0;

    const widthPt = columns.sizeOf(column) - 2 * PADDING_PT - indentOf(look, book);
    const room = { widthPt, heightPt: Infinity };
    const textPt = setBlock(contentOf(cell, look, book), look, room, typesetter).heightPt;
    return isLarge || textPt > heightPt + SLACK * look.font.sizePt ? rowFor(textPt) : 0;
  }

  return (row, heightPt, isStored) =>
    sheet
      .cellsOf(row)
      .reduce((most, cell) => Math.max(most, heightFor(cell, row, heightPt, isStored)), heightPt);
}
