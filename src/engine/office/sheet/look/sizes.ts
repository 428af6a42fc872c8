import { SHEET_COLUMNS, SHEET_ROWS } from '@/domain/cellNames';
import type { Axis } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';
import { clamp } from '@/utils/numbers';

import { child, flagAttribute, numberAttribute } from '../../xml/tree';
import type { Worksheet } from '../model';
import { createAxis, type SizedLines } from './axis';
import { heightOfLine, PIXEL_PT, type RowFitter } from './text/fitRow';
import { visitRows } from './visitCells';
import type { WorkbookLook } from './workbookLook';

const USUAL_DIGITS = 8;
// Excel's own limits.
const [MOST_DIGITS, TALLEST_ROW_PT] = [256, 409.5];
// Two pixels at each side, and the gridline.
const COLUMN_PADDING_PT = 5 * PIXEL_PT;

export function columnsOf(sheet: Worksheet, { digitPt }: WorkbookLook): Axis {
  const usual = child(sheet.xml, 'sheetFormatPr');
  const widthOf = (digits = 0) => clamp(digits, 0, MOST_DIGITS) * digitPt;
  const usualPt =
    widthOf(numberAttribute(usual, 'defaultColWidth')) ||
    (widthOf(numberAttribute(usual, 'baseColWidth')) || widthOf(USUAL_DIGITS)) + COLUMN_PADDING_PT;
  const sized = sheet.columns.map(({ first, last, isHidden, widthDigits }) => {
    const sizePt = widthDigits === undefined || widthDigits < 0 ? usualPt : widthOf(widthDigits);
    return { first, last, sizePt: isHidden ? 0 : sizePt };
  });
  return createAxis(
    SHEET_COLUMNS,
    usualPt,
    sized.sort((one, other) => one.first - other.first),
  );
}

/** Excel shows a row as a whole number of pixels. */
const inPixels = (heightPt: number) =>
  clamp(Math.floor(heightPt / PIXEL_PT + 0.01) * PIXEL_PT, 0, TALLEST_ROW_PT);

export async function rowsOf(sheet: Worksheet, book: WorkbookLook, fit: RowFitter, task: Task) {
  const usual = child(sheet.xml, 'sheetFormatPr');
  const usualPt =
    inPixels(numberAttribute(usual, 'defaultRowHeight') ?? 0) ||
    heightOfLine(book.styles.usualFont, book.typesetter);
  const isUsualFixed = flagAttribute(usual, 'customHeight');
  const sized: SizedLines[] = [];

  function measure(row: number) {
    const { heightPt, isFixed = false, isHidden = false } = sheet.rowShape(row) ?? {};
    const isStored = heightPt !== undefined;
    let sizePt = isHidden ? 0 : isStored ? inPixels(heightPt) : usualPt;
    if (!isHidden && !(isStored ? isFixed : isUsualFixed)) sizePt = fit(row, sizePt, isStored);
    sized.push({ first: row, last: row, sizePt });
  }
  await visitRows(sheet, { top: 0, bottom: SHEET_ROWS }, measure, task);
  const hidesRest = flagAttribute(usual, 'zeroHeight') && sized.length > 0;
  return createAxis(SHEET_ROWS, hidesRest ? 0 : usualPt, sized);
}
