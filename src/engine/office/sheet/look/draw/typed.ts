import { rangeOfCell } from '@/domain/cellNames';
import type { Drawn } from '@/domain/drawing';
import type { CellAddress } from '@/domain/sheet';
import { areaOf } from '@/domain/sheetLook';

import { WHITE } from '../../../../drawing/colors';
import { rectPath } from '../../../../drawing/paths';
import type { SheetLook } from '../sheetLook';
import { setLine } from '../text/block';

// Clear of the outline around the chosen cell.
const MARGIN_PT = 2.5;
// More than the widest cell on a screen shows.
const MOST_LETTERS = 200;

/** A cell while it is typed in: plain, with the end of the entry in view. */
export function drawTyped(view: SheetLook, cell: CellAddress, typed: string) {
  const box = areaOf(view, view.withMerges(rangeOfCell(cell)));
  const { font } = view.book.styles.lookOf(view.sheet.styleAt(cell.row, cell.column));
  const style = { family: font.family, sizePt: font.sizePt, isBold: font.isBold };
  const text = Array.from(typed).slice(-MOST_LETTERS).join('');
  const line = setLine({ text, style, align: 'left', isRightToLeft: false }, view.book.typesetter);
  const leftPt = Math.min(MARGIN_PT, box.widthPt - MARGIN_PT - line.widthPt);
  const items: Drawn[] = [
    { kind: 'path', path: rectPath({ ...box, leftPt: 0, topPt: 0 }), fill: WHITE },
    ...line.draw(leftPt, (box.heightPt - line.heightPt) / 2),
  ];
  return { box, items };
}
