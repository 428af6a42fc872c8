import { tokenTypes } from '@borgar/fx/xlsx';

import { parseRange } from '@/domain/cellNames';

import { child, children } from '../../xml/tree';
import type { Book } from '../book/book';
import { storedError } from '../book/errors';
import { findSheet } from '../book/names';
import { placeOfTableColumn } from '../book/tables';
import { findFunction } from '../formula/functions/catalogue';
import { type Definition, kindAt, takesCount } from '../formula/functions/define';
import { isLost, isSpace, type Piece, readPrefix } from '../formula/pieces';
import { isReferenceOperator, tableOf } from '../formula/references';
import { eachNode, type Node, tableReferenceOf, treeOfPieces } from '../formula/syntaxTree';
import type { Area } from '../formula/values';

// Excel refuses each of these as it is typed, and offers to repair a file that holds one.

const { OPERATOR, FUNCTION, STRING, NUMBER, ERROR, UNKNOWN, REF_NAMED, REF_STRUCT } = tokenTypes;
const LONGEST_QUOTED_TEXT = 255;
const DEEPEST_BRACKETS = 64;
// Our own limit: each sign makes the formula's tree one level deeper.
const MOST_SIGNS = 500;
const GIVES_REFERENCE =
  /^(ANCHORARRAY|CHOOSE|IFS?|INDEX|INDIRECT|OFFSET|SINGLE|SWITCH|XLOOKUP|TAKE|DROP)$/;

const endsValue = ({ type, value }: Piece) =>
  type === OPERATOR ? ')}%#'.includes(value) : type !== FUNCTION;
const startsValue = ({ type, value }: Piece) => type !== OPERATOR || '({'.includes(value);
const isLiteral = ({ type }: Piece) =>
  type === NUMBER || type === STRING || type === tokenTypes.BOOLEAN;

function faultOfPrefix(book: Book, prefix: string): string | undefined {
  const { sheetName, isExternal } = readPrefix(prefix);
  if (isExternal) {
    const link = Number(/\[(\d+)\]/.exec(prefix)?.[1]);
    const isLinked = link <= children(child(book.xml, 'externalReferences')).length;
    return isLinked ? undefined : 'A formula cannot reach into another workbook here.';
  }
  const unknown =
    sheetName && sheetName.split(':').find((name) => findSheet(book, name) === undefined);
  return unknown ? `This workbook has no sheet "${unknown}".` : undefined;
}

function faultOfPiece(book: Book, piece: Piece, next: Piece | undefined): string | undefined {
  const { type, value, reference } = piece;
  if (type === STRING && value.split('"').length % 2 === 0)
    return 'A closing quotation mark is missing.';
  if (type === STRING && value.length > LONGEST_QUOTED_TEXT + 2) {
    return `Text in a formula holds up to ${LONGEST_QUOTED_TEXT} characters.`;
  }
  const isStrange =
    type === UNKNOWN ||
    (type === NUMBER && !Number.isFinite(Number(value))) ||
    (type === ERROR && !isLost(piece) && !storedError(value.toUpperCase())) ||
    (value === '@' && !next?.reference && next?.type !== REF_NAMED) ||
    (next?.value === '#' && !reference && type !== REF_NAMED);
  if (isStrange) return `"${value}" makes no sense there. Text needs quotation marks around it.`;
  if (!next && !endsValue(piece)) return `Something is missing after "${value}".`;
  const isCellCalled = type === FUNCTION && parseRange(value) && !findFunction(value.toUpperCase());
  const areApart =
    next && endsValue(piece) && startsValue(next) && (isLiteral(piece) || isLiteral(next));
  if (isCellCalled || areApart) return `A sign such as + or a comma is missing after ${value}.`;
  if (!reference && type !== REF_NAMED) return undefined;
  return faultOfPrefix(book, value.slice(0, value.lastIndexOf('!') + 1));
}

function countsOf({ least, kinds, repeated }: Definition): string {
  const some = (count: number) => `${count} argument${count === 1 ? '' : 's'}`;
  if (repeated.length > 1) return `${least}, ${least + 2} or more arguments, in steps of two`;
  if (repeated) return `at least ${some(least)}`;
  if (kinds.length === 0) return 'no arguments';
  return least === kinds.length ? some(least) : `${least} to ${some(kinds.length)}`;
}

function canBeReference(node: Node): boolean {
  if (node.type === 'operation') return isReferenceOperator(node.operator) || node.operator === '#';
  if (node.type === 'call') return GIVES_REFERENCE.test(node.name) || !findFunction(node.name);
  return node.type !== 'value' || node.value === storedError('#REF!');
}

function faultOfCall(node: Node): string | undefined {
  const definition = node.type === 'call' && findFunction(node.name);
  if (!definition) return undefined;
  if (!takesCount(definition, node.args.length))
    return `${node.name} takes ${countsOf(definition)}.`;
  const at = node.args.findIndex(
    (one, place) =>
      kindAt(definition, place) === 'R' &&
      (one.type === 'missing' ? place < definition.least : !canBeReference(one)),
  );
  return at < 0 ? undefined : `Argument ${at + 1} of ${node.name} must be a range of cells.`;
}

/** What is wrong with a formula, in the user's words. */
export function faultOfFormula(book: Book, all: readonly Piece[]): string | undefined {
  const pieces = all.filter((piece) => !isSpace(piece));
  if (
    pieces.filter(({ type, value }) => type === OPERATOR && /[^(),;{}]/.test(value)).length >
    MOST_SIGNS
  ) {
    return `Deckle takes a formula of up to ${MOST_SIGNS} signs such as +. SUM adds a whole range.`;
  }
  let depth = 0;
  for (const [at, piece] of pieces.entries()) {
    depth += piece.value === '(' ? 1 : piece.value === ')' ? -1 : 0;
    if (depth < 0) return 'There is a closing bracket too many.';
    if (depth > DEEPEST_BRACKETS) return `Brackets go up to ${DEEPEST_BRACKETS} deep.`;
    const fault = faultOfPiece(book, piece, pieces[at + 1]);
    if (fault) return fault;
  }
  const tree = treeOfPieces(all);
  if (tree.type === 'unreadable') {
    const at = pieces.findIndex(
      (piece, place) =>
        !endsValue(piece) &&
        !startsValue(pieces[place + 1]) &&
        !/[+-]/.test(pieces[place + 1].value),
    );
    return at < 0
      ? 'Deckle cannot read this formula. Check its signs, commas and brackets.'
      : `Something is missing between "${pieces[at].value}" and "${pieces[at + 1].value}".`;
  }
  let [fault, commasLeft]: [string | undefined, number] = [undefined, 0];
  for (const { value } of pieces) if (value === ',') commasLeft++;
  eachNode(tree, (node) => {
    fault ??= faultOfCall(node);
    commasLeft -= commasIn(node);
  });
  // The library takes two arguments with nothing between them.
  return commasLeft < 0 ? 'A comma or a sign such as + is missing.' : fault;
}

function commasIn(node: Node): number {
  if (node.type === 'call') return Math.max(node.args.length - 1, 0);
  if (node.type === 'let' || node.type === 'lambda') {
    return node.names.length * (node.type === 'let' ? 2 : 1);
  }
  return node.type === 'operation' && node.operator === ',' ? 1 : 0;
}

/** Apart from the rest, since tables are known only once every sheet is read. */
export function faultOfTables(
  book: Book,
  pieces: readonly Piece[],
  home: Area,
): string | undefined {
  for (const piece of pieces) {
    const reference = piece.type === REF_STRUCT && tableReferenceOf(piece);
    if (!reference) continue;
    const table = tableOf(book, reference, home)?.table;
    if (!table)
      return reference.table
        ? `There is no table ${reference.table}.`
        : 'This cell is in no table.';
    const unknown = reference.columns?.find((name) => placeOfTableColumn(table, name) < 0);
    if (unknown !== undefined) return `The table ${table.name} has no column "${unknown}".`;
  }
  return undefined;
}
