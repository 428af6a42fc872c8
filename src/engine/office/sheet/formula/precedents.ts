import { tokenTypes } from '@borgar/fx/xlsx';

import type { Book } from '../book/book';
import { isError } from '../book/errors';
import { findName, findSheet } from '../book/names';
import type { Offsets } from './evaluate';
import { fixedAreaOf } from './fixedArea';
import { findFunction } from './functions/catalogue';
import { sizedLike } from './functions/conditional';
import { copied, type FormulaText, functionName, type Piece, piecesOf } from './pieces';
import { areasOf, spanOf, tableArea } from './references';
import { eachNode, nameNode, tableReferenceOf, treeOf } from './syntaxTree';
import type { Area } from './values';

/** All that a formula's result can depend on. */
export interface Precedents {
  areas: Area[];
  /** It may also read cells that its text does not name. */
  isOpenEnded: boolean;
  /** Its result can change when cells only move. */
  usesPlaces: boolean;
  usesDate: boolean;
  usesLibrary: boolean;
}

interface Search extends Precedents {
  book: Book;
  home: Area;
  namesSeen: FormulaText[];
}

const OPEN_ENDED = new Set(['INDIRECT', 'OFFSET']);
const TELLING_PLACES = new Set(['ROW', 'COLUMN', 'CELL', 'FORMULATEXT']);
const RESIZING = new Set(['SUMIF', 'AVERAGEIF']);

function addName(written: string, search: Search) {
  const { book, home, namesSeen } = search;
  const { name, sheetName, isExternal } = nameNode(written);
  if (isExternal) return;
  const defined = findName(book, name, sheetName ? findSheet(book, sheetName) : home.sheet);
  if (!defined) {
    const area = tableArea(book, { table: name }, home);
    if (!isError(area)) search.areas.push(area);
  } else if (!namesSeen.includes(defined)) {
    namesSeen.push(defined);
    addFormula(defined, { rowOffset: home.top, columnOffset: home.left }, search);
    const isRelative = ({ reference: one }: Piece) =>
      one && !(one.isTopFixed && one.isBottomFixed && one.isLeftFixed && one.isRightFixed);
    search.usesPlaces ||= piecesOf(defined).some(isRelative);
  }
}

function addResized(formula: FormulaText, offsets: Offsets, search: Search) {
  eachNode(treeOf(formula), (node) => {
    if (node.type !== 'call' || !RESIZING.has(node.name) || node.args.length < 3) return;
    const [tested, summed] = [0, 2].map((at) =>
      fixedAreaOf(node.args[at], search.book, search.home, offsets),
    );
    if (!tested || !summed) search.isOpenEnded ||= node.args[0].type !== 'range';
    else if (!isError(tested) && !isError(summed)) search.areas.push(sizedLike(tested, summed));
  });
}

/** `A1:INDEX(…)` reaches every cell between the ranges that it names. */
function addSpans({ areas }: Search) {
  const sheets = [...new Set(areas.map(({ sheet }) => sheet))];
  areas.push(...sheets.map((sheet) => spanOf(areas.filter((area) => area.sheet === sheet))));
}

function addFormula(formula: FormulaText, offsets: Offsets, search: Search) {
  const { book, home, areas } = search;
  const pieces = piecesOf(formula);
  let [isResizing, isSpanning] = [false, false];
  for (let at = 0; at < pieces.length; at++) {
    const piece = pieces[at];
    const { type, value, reference } = piece;
    if (reference) {
      if (reference.isExternal) continue;
      const own = copied(reference, offsets.rowOffset, offsets.columnOffset);
      const found = areasOf(book, own, home.sheet);
      for (const area of found) areas.push(area);
      // A reference through several sheets stays put when the rows of one of them move.
      if (found.length > 1) search.usesPlaces = true;
    } else if (type === tokenTypes.OPERATOR) {
      if (value === ':') isSpanning = true;
    } else if (type === tokenTypes.FUNCTION) {
      const name = functionName(value);
      const definition = findFunction(name);
      if (!definition) addName(name, search);
      if (definition?.isFromLibrary) search.usesLibrary = true;
      if (OPEN_ENDED.has(name)) search.isOpenEnded = true;
      if (TELLING_PLACES.has(name)) search.usesPlaces = true;
      if (name === 'TODAY' || name === 'NOW') search.usesDate = true;
      if (RESIZING.has(name)) isResizing = true;
    } else if (type === tokenTypes.REF_NAMED) addName(value, search);
    else if (type === tokenTypes.REF_STRUCT) {
      const table = tableReferenceOf(piece);
      const area = table && fixedAreaOf({ type: 'table', reference: table }, book, home);
      if (area && !isError(area)) areas.push(area);
    } else if (type === tokenTypes.UNKNOWN) search.isOpenEnded = true;
  }
  if (pieces.length === 0) search.isOpenEnded = true;
  if (isResizing) addResized(formula, offsets, search);
  if (isSpanning) addSpans(search);
}

export function precedentsOf(
  book: Book,
  formula: FormulaText,
  home: Area,
  offsets: Offsets,
): Precedents {
  const search: Search = {
    areas: [],
    isOpenEnded: false,
    usesPlaces: false,
    usesDate: false,
    usesLibrary: false,
    book,
    home,
    namesSeen: [],
  };
  addFormula(formula, offsets, search);
  return search;
}
