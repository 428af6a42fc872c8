import { startsRightToLeft } from '../../../../typeset/bidi';
import type { Align, Span, TextStyle } from '../../../../typeset/types';
import type { Cell, Shown } from '../../model';
import type { CellLook } from '../styles/cellLook';
import { readFont } from '../styles/fonts';
import type { WorkbookLook } from '../workbookLook';

/** What a cell says, before it is fitted to its room. */
export interface Content extends Span {
  /** For text of mixed formats. */
  spans?: Span[];
  fill?: Shown['fill'];
  align: Align;
  isRightToLeft: boolean;
}

export const PADDING_PT = 1.5;

const ALIGNS = new Map<string, Align>([
  ['left', 'left'],
  ['fill', 'left'],
  ['center', 'center'],
  ['centerContinuous', 'center'],
  ['distributed', 'center'],
  ['right', 'right'],
]);

function usualAlign({ value }: Cell, look: CellLook, isRightToLeft: boolean): Align {
  if (look.isStacked) return 'center';
  if (typeof value === 'string' || look.format === '@') return isRightToLeft ? 'right' : 'left';
  return typeof value === 'number' ? 'right' : 'center';
}

export function contentOf(cell: Cell, look: CellLook, book: WorkbookLook): Content {
  const { palette } = book.styles;
  const { text, colour, fill } = book.workbook.show(cell.value, look.format);
  const isRightToLeft =
    look.isRightToLeft ?? (typeof cell.value === 'string' && startsRightToLeft(text));
  const { font } = look;
  // A run's properties replace the cell's, but some programs leave out its font and size.
  const bare: TextStyle | undefined = cell.runs && { family: font.family, sizePt: font.sizePt };
  return {
    text,
    style: colour === undefined ? font : { ...font, color: palette.ofFormat(colour) ?? font.color },
    spans: cell.runs?.map((run) => ({
      text: run.text,
      style: run.properties ? { ...bare!, ...readFont(run.properties, palette) } : font,
    })),
    fill,
    align: ALIGNS.get(look.horizontal) ?? usualAlign(cell, look, isRightToLeft),
    isRightToLeft,
  };
}

/** One step is three spaces of the workbook's usual font. */
export const indentOf = ({ indent }: CellLook, { typesetter, styles }: WorkbookLook) =>
  indent && indent * typesetter.widthOf('   ', styles.usualFont);
