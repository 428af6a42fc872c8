import { getFormatFromId } from 'numfmt';

import type { Task } from '@/domain/task';

import { element, withAttributes } from '../../xml/build';
import { writeXml } from '../../xml/syntax';
import { child, descendants, numberAttribute, type XmlElement } from '../../xml/tree';
import { BLANK_STYLES } from '../blank';
import type { Book } from '../book/book';
import { remember } from '../book/remember';
import { cellStylesOf, FIRST_OWN_FORMAT, formatCodesOf } from '../book/styles';
import { withListed } from './countedLists';
import { workbookPart } from './workbookPart';
import { withChildAfter } from './xmlChanges';

// The built-in formats that look the same in every country.
const SURE_FORMAT_IDS = [0, 1, 2, 3, 4, 9, 10, 11, 12, 13, 18, 19, 20, 21, 46];
const BEFORE_CELL_STYLES = ['numFmts', 'fonts', 'fills', 'borders', 'cellStyleXfs'];

const writtenStyle = remember(writeXml);

function withFormat(styles: XmlElement, formatCode: string): [XmlElement, id: number] {
  const codes = formatCodesOf(styles);
  const known =
    [...codes.keys()].find((id) => id >= FIRST_OWN_FORMAT && codes.get(id) === formatCode) ??
    SURE_FORMAT_IDS.find((id) => !codes.has(id) && getFormatFromId(id) === formatCode);
  if (known !== undefined) return [styles, known];
  const numFmtId = descendants(styles, 'numFmt').reduce(
    (free, one) => Math.max(free, (numberAttribute(one, 'numFmtId') ?? 0) + 1),
    FIRST_OWN_FORMAT,
  );
  const added = element(styles.prefix, 'numFmt', { numFmtId, formatCode });
  return [withListed(styles, 'numFmts', [], added), numFmtId];
}

/** Finds or adds the style that is like another but for its number format or its wrapping. */
export async function styleLike(
  book: Book,
  style: number,
  { format, wraps }: { format: string | undefined; wraps: boolean },
  task: Task,
): Promise<number> {
  if (format === undefined && !wraps) return style;
  const part = await workbookPart(book, 'styles', BLANK_STYLES, task);
  let styles = await book.parts.readXml(part, task);
  let wanted = cellStylesOf(styles)[style] ?? element(styles.prefix, 'xf');
  if (cellStylesOf(styles).length === 0) {
    styles = withListed(styles, 'cellXfs', BEFORE_CELL_STYLES, wanted);
  }
  if (format !== undefined) {
    const [grown, numFmtId] = withFormat(styles, format);
    [styles, wanted] = [grown, withAttributes(wanted, { numFmtId, applyNumberFormat: 1 })];
  }
  if (wraps) {
    const alignment = child(wanted, 'alignment') ?? element(wanted.prefix, 'alignment');
    wanted = withChildAfter(wanted, [], withAttributes(alignment, { wrapText: 1 }));
    wanted = withAttributes(wanted, { applyAlignment: 1 });
  }

  const all = cellStylesOf(styles);
  const known = all.findIndex(
    (one) =>
      one.attributes.numFmtId === wanted.attributes.numFmtId &&
      writtenStyle(one) === writtenStyle(wanted),
  );
  book.styles = known >= 0 ? styles : withListed(styles, 'cellXfs', BEFORE_CELL_STYLES, wanted);
  book.parts = book.parts.with({ [part]: book.styles });
  return known >= 0 ? known : all.length;
}
