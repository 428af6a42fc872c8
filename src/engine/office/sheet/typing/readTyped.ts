import type { CellEdit, CellPlace } from '@/domain/sheet';

import type { Book } from '../book/book';
import { formatOf, GENERAL } from '../book/styles';
import { type Content, contentAt } from '../edit/contentAt';
import { styleInNewRow, tableAbove } from '../edit/growTable';
import { refuse } from '../edit/refusals';
import { LONGEST_TEXT } from '../formula/coercions';
import { splitFormula } from '../formula/pieces';
import { factsOf, type FormatFacts } from './formatFacts';
import { factsAt, formatAt, textInBar } from './formulaBar';
import { whatItJoins } from './joining';
import { readFormula } from './typedFormula';
import { IS_FORMULA, readValue } from './typedValue';

const withPlainBreaks = (text: string) => text.replace(/\r\n?/g, '\n');

/** Excel keeps it as text. Deckle has no tool for formats, so such a cell could then never hold a sum. */
const isFormulaInTextCell = (text: string, old: Content) =>
  !IS_FORMULA.test(String(old.value)) && splitFormula(text).some(({ reference }) => reference);

function readContent(
  book: Book,
  place: CellPlace,
  text: string,
  cell: FormatFacts,
  thisYear: number,
): Content {
  const old = contentAt(book, place);
  if (IS_FORMULA.test(text)) {
    const isTextCell = factsOf(formatAt(book, place)).kind === 'text';
    if (!isTextCell || old.formula) return readFormula(book, place, text, cell, old);
    if (isFormulaInTextCell(text, old)) {
      return { format: GENERAL, ...readFormula(book, place, text, factsOf(GENERAL), old) };
    }
  }
  return readValue(text, cell, { thisYear, is1904: book.source.is1904 });
}

export function readTyped(book: Book, place: CellPlace, typed: string, thisYear: number): CellEdit {
  const edit = { kind: 'cell', sheet: place.sheet, row: place.row, column: place.column } as const;
  const [old, own, text] = [contentAt(book, place), factsAt(book, place), withPlainBreaks(typed)];
  // The bar shows 15 digits and whole seconds, where the cell may hold more.
  if (text === withPlainBreaks(textInBar(old, own, book.source.is1904))) return { ...edit, ...old };
  if (text.length > LONGEST_TEXT) refuse('A cell holds up to 32,767 characters.');
  const cell = tableAbove(book, place) ? factsOf(formatOf(book, styleInNewRow(book, place))) : own;
  const content = readContent(book, place, text, cell, thisYear);
  const joins = whatItJoins(book, place, content);
  return joins ? { ...edit, ...content, joins } : { ...edit, ...content };
}
