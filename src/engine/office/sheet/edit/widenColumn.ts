import { holdsCell } from '@/domain/cellNames';
import type { CellPlace } from '@/domain/sheet';

import { element, withAttributes, withChildren } from '../../xml/build';
import { child, children, flagAttribute, numberAttribute, type XmlElement } from '../../xml/tree';
import { type Book, setSheetXml } from '../book/book';
import { mergesOf } from '../book/layout';
import { cellAt } from '../book/rows';
import { show } from '../book/show';
import { formatOf, GENERAL } from '../book/styles';
import { withChildAfter } from './xmlChanges';

const BEFORE_COLUMNS = ['sheetPr', 'dimension', 'sheetViews', 'sheetFormatPr'];
const USUAL_WIDTH_DIGITS = 8;
const PADDING_DIGITS = 1;
const WIDEST_DIGITS = 40;

/** As in Excel, a column whose width nobody has set grows for a date or a figure that would show as ###. */
export function widenColumn(book: Book, { sheet, row, column }: CellPlace) {
  const { xml } = book.sheets[sheet];
  const cell = cellAt(book.sheets[sheet], row, column);
  if (typeof cell?.value !== 'number' || formatOf(book, cell.style) === GENERAL) return;
  if (mergesOf(xml).some((merge) => holdsCell(merge, row, column))) return;

  const [list = element(xml.prefix, 'cols'), otherList] = children(xml, 'cols');
  const number = column + 1;
  const edgeOf = (span: XmlElement, name: string) => numberAttribute(span, name) ?? 0;
  const before = children(list).filter((span) => edgeOf(span, 'max') < number);
  const after = children(list).filter((span) => edgeOf(span, 'min') > number);
  const own = children(list).find((span) => !before.includes(span) && !after.includes(span));
  const isSet = flagAttribute(own, 'customWidth') && !flagAttribute(own, 'bestFit');
  if (otherList || isSet || flagAttribute(own, 'hidden')) return;

  const defaults = child(xml, 'sheetFormatPr');
  const oldWidth =
    numberAttribute(own, 'width') ??
    numberAttribute(defaults, 'defaultColWidth') ??
    (numberAttribute(defaults, 'baseColWidth') ?? USUAL_WIDTH_DIGITS) + PADDING_DIGITS;
  const { text } = show(cell.value, formatOf(book, cell.style), book.source.is1904);
  const width = Math.min(text.trim().length + PADDING_DIGITS, WIDEST_DIGITS);
  if (width <= oldWidth) return;

  if (own && edgeOf(own, 'min') < number) before.push(withAttributes(own, { max: number - 1 }));
  if (own && edgeOf(own, 'max') > number) after.unshift(withAttributes(own, { min: number + 1 }));
  const fitted = { min: number, max: number, width, bestFit: 1, customWidth: 1 };
  const spans = [...before, withAttributes(own ?? element(xml.prefix, 'col'), fitted), ...after];
  setSheetXml(book, sheet, withChildAfter(xml, BEFORE_COLUMNS, withChildren(list, spans)));
}
