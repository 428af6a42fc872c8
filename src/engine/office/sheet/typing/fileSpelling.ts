import { stringifyA1Ref, stringifyStructRef, tokenTypes } from '@borgar/fx/xlsx';

import type { Book } from '../book/book';
import { findName, findSheet } from '../book/names';
import { findTable, placeOfTableColumn } from '../book/tables';
import { findFunction } from '../formula/functions/catalogue';
import { functionName, isLost, joinPieces, type Piece, pieceOf } from '../formula/pieces';
import { tableOf } from '../formula/references';
import { eachNode, localName, tableReferenceOf, treeOfPieces } from '../formula/syntaxTree';
import type { Area } from '../formula/values';

// A file spells a formula a little differently from the formula bar.

const { FUNCTION, REF_NAMED, REF_STRUCT, BOOLEAN, ERROR, NUMBER } = tokenTypes;

/** Those after Excel 2007 that have no point in their names. */
const NEWER = new Set(
  `ACOT ACOTH AGGREGATE ANCHORARRAY ARABIC ARRAYTOTEXT BASE BITAND BITLSHIFT BITOR BITRSHIFT BITXOR BYCOL
  BYROW CHOOSECOLS CHOOSEROWS COMBINA CONCAT COT COTH CSC CSCH DAYS DECIMAL DROP ENCODEURL EXPAND
  FORMULATEXT GAMMA GAUSS HSTACK IFNA IFS IMAGE ISFORMULA ISOMITTED ISOWEEKNUM LAMBDA LET MAKEARRAY MAP
  MAXIFS MINIFS MUNIT NUMBERVALUE PDURATION PERMUTATIONA PHI RANDARRAY REDUCE REGEXEXTRACT REGEXREPLACE
  REGEXTEST RRI SCAN SEC SECH SEQUENCE SHEET SHEETS SINGLE SORTBY SWITCH TAKE TEXTAFTER TEXTBEFORE TEXTJOIN
  TEXTSPLIT TOCOL TOROW TRIMRANGE UNICHAR UNICODE UNIQUE VALUETOTEXT VSTACK WRAPCOLS WRAPROWS XLOOKUP XMATCH
  XOR`.split(/\s+/),
);
const OLDER_WITH_POINT = /^(ERROR\.TYPE|ISO\.CEILING|\w+\.INTL)$/;

function functionInFile(name: string): string {
  if (name === 'FILTER' || name === 'SORT') return `_xlfn._xlws.${name}`;
  const isDotted = name.includes('.') && !OLDER_WITH_POINT.test(name) && findFunction(name);
  return NEWER.has(name) || isDotted ? `_xlfn.${name}` : name;
}

function spell(book: Book, piece: Piece, home: Area, locals: Set<string>): string {
  const { type, value, reference } = piece;
  if (reference) {
    const names = reference.sheetName
      .split(':')
      .map((name) => book.source.tabs[findSheet(book, name)!]?.name);
    if (!reference.sheetName || reference.isExternal) return pieceOf(reference).value;
    const prefix = stringifyA1Ref({ sheetName: names.join(':'), name: '_' }).slice(0, -1);
    return pieceOf({ ...reference, prefix }).value;
  }
  if ((type === FUNCTION || type === REF_NAMED) && locals.has(localName(value))) {
    return `_xlpm.${value.replace(/^_xlpm\./i, '')}`;
  }
  const defined = findName(book, value, home.sheet)?.name;
  if (type === FUNCTION) {
    const name = functionName(value);
    return findFunction(name) || !defined ? functionInFile(name) : defined;
  }
  if (type === REF_NAMED) return defined ?? findTable(book, value)?.table.name ?? value;
  if (type === REF_STRUCT) {
    const typed = tableReferenceOf(piece)!;
    const table = tableOf(book, typed, home)?.table;
    const columns = typed.columns?.map(
      (name) => table?.columnNames[placeOfTableColumn(table, name)] ?? name,
    );
    return stringifyStructRef(
      { ...typed, table: table?.name ?? typed.table, columns },
      { thisRow: true },
    );
  }
  const isCapitals = type === BOOLEAN || type === NUMBER || (type === ERROR && !isLost(piece));
  return isCapitals ? value.toUpperCase() : value;
}

/** For pieces that make a sound formula. */
export function fileSpelling(book: Book, pieces: readonly Piece[], home: Area): string {
  const locals = new Set<string>();
  eachNode(treeOfPieces(pieces), (node) => {
    if ('names' in node) node.names.forEach((name) => locals.add(name));
  });
  const texts = pieces.map((piece) => spell(book, piece, home, locals));
  pieces.forEach(({ value }, at) => {
    if (value === '#') [texts[at - 1], texts[at]] = [`_xlfn.ANCHORARRAY(${texts[at - 1]}`, ')'];
  });
  pieces.forEach(({ value }, at) => {
    if (value === '@') [texts[at], texts[at + 1]] = ['_xlfn.SINGLE(', `${texts[at + 1]})`];
  });
  return texts.join('');
}

export const barSpelling = (pieces: readonly Piece[]) =>
  joinPieces(
    pieces.map((piece) => {
      const { type, value } = piece;
      const table = type === REF_STRUCT && value.includes('#This Row') && tableReferenceOf(piece);
      if (table) return { type, value: stringifyStructRef(table) };
      const isMarked = type === FUNCTION || type === REF_NAMED;
      return isMarked ? { type, value: value.replace(/^(_xl(fn|ws|pm)\.)+/, '') } : piece;
    }),
  );
