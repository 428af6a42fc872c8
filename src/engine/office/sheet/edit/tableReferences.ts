import { stringifyStructRef, tokenTypes } from '@borgar/fx/xlsx';

import type { Book } from '../book/book';
import { findTable, placeOfTableColumn } from '../book/tables';
import { isOtherWorkbook, lostPiece } from '../formula/pieces';
import { tableOf } from '../formula/references';
import { tableReferenceOf } from '../formula/syntaxTree';
import type { Table } from '../model';
import type { PieceChange } from './rewriteCells';

/**
 * Follows renamed and deleted columns in references such as `Sales[Price]`. `namesOf` gives the names
 * that a table's columns will have, with a gap for each that goes, or nothing for a table left alone.
 */
export function followingColumns(
  before: Book,
  namesOf: (sheet: number, table: Table) => (string | undefined)[] | undefined,
): PieceChange {
  return (piece, home) => {
    const { type, value } = piece;
    if (type !== tokenTypes.REF_STRUCT && type !== tokenTypes.REF_NAMED) return piece;
    const reference = type === tokenTypes.REF_NAMED ? { table: value } : tableReferenceOf(piece);
    if (!reference || isOtherWorkbook(reference.workbookName)) return piece;
    const found = home
      ? tableOf(before, reference, home)
      : findTable(before, reference.table ?? '');
    const names = found && namesOf(found.sheet, found.table);
    if (!names) return piece;

    const { table } = found;
    const places = (reference.columns ?? []).map((name) => placeOfTableColumn(table, name));
    if (places.includes(-1)) return piece;
    const covered =
      places.length > 0 ? names.slice(Math.min(...places), Math.max(...places) + 1) : names;
    const left = covered.filter((name) => name !== undefined);
    if (left.length === 0) return lostPiece();
    if (places.every((place) => names[place] === table.columnNames[place])) return piece;
    const columns = places.length === 1 ? left : [left[0], left[left.length - 1]];
    return { type, value: stringifyStructRef({ ...reference, columns }, { thisRow: true }) };
  };
}
