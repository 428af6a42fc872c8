import { rewrite } from '../../xml/build';
import type { XmlElement } from '../../xml/tree';
import type { Book } from '../book/book';
import { setTableXml } from '../book/tables';
import { joinPieces, type Piece, splitFormula } from '../formula/pieces';
import { bodyOf } from '../formula/references';
import type { Area } from '../formula/values';
import { withChangedText } from './xmlChanges';

type FormulaChange = (pieces: Piece[], holder: XmlElement) => readonly Piece[];

/** Changes the formula that each element of these tags holds as its text. */
export const withFormulas = (root: XmlElement, tags: readonly string[], change: FormulaChange) =>
  rewrite(root, (one) =>
    tags.includes(one.tag)
      ? withChangedText(one, (text) => joinPieces(change(splitFormula(text), one)))
      : one,
  );

export function rewriteNames(book: Book, change: (piece: Piece) => Piece) {
  book.xml = withFormulas(book.xml, ['definedName'], (pieces) => pieces.map(change));
}

/** A table keeps the formulas of its columns, written for the first row of its `body`, and its totals. */
export function rewriteTableFormulas(
  book: Book,
  change: (pieces: Piece[], body: Area, isOfColumn: boolean) => readonly Piece[],
) {
  const tags = ['calculatedColumnFormula', 'totalsRowFormula'];
  for (const { index, tables } of book.sheets) {
    for (const table of tables) {
      const body = { sheet: index, ...bodyOf(table) };
      const xml = withFormulas(table.xml, tags, (pieces, { tag }) =>
        change(pieces, body, tag === tags[0]),
      );
      setTableXml(book, index, table, xml);
    }
  }
}
