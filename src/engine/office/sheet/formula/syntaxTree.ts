import {
  type AstExpression,
  parse,
  parseStructRef,
  type ReferenceStructXlsx,
  type Token,
  tokenTypes,
} from '@borgar/fx/xlsx';

import { REF, storedError } from '../book/errors';
import { remember } from '../book/remember';
import {
  type FormulaText,
  functionName,
  isLost,
  type Piece,
  piecesOf,
  readPrefix,
  type Reference,
} from './pieces';
import type { Matrix, Scalar } from './values';

export interface NameNode {
  type: 'name';
  name: string;
  sheetName: string;
  isExternal: boolean;
}

export interface CallNode {
  type: 'call';
  name: string;
  args: Node[];
}

export type Node =
  | { type: 'value'; value: Scalar | Matrix }
  | { type: 'missing' }
  | { type: 'unreadable' }
  | { type: 'range'; reference: Reference }
  | { type: 'table'; reference: ReferenceStructXlsx }
  | { type: 'operation'; operator: string; args: Node[] }
  | { type: 'let'; names: string[]; args: Node[]; body: Node }
  | { type: 'lambda'; names: string[]; body: Node }
  | NameNode
  | CallNode;

const MISSING: Node = { type: 'missing' };
const UNREADABLE: Node = { type: 'unreadable' };

/** Files mark the names that LET and LAMBDA give. */
export const localName = (written: string) => written.replace(/^_xl(pm|op)\./i, '').toUpperCase();

export function nameNode(written: string): NameNode {
  const start = written.lastIndexOf('!') + 1;
  return { type: 'name', name: written.slice(start), ...readPrefix(written.slice(0, start)) };
}

export const tableReferenceOf = remember((piece: Piece) => parseStructRef(piece.value) ?? null);

/** A reference stands in the library's tree as the number of its piece. */
function tokenOf(piece: Piece, index: number): Token {
  const { type, value } = piece;
  if (piece.reference || type === tokenTypes.REF_STRUCT) return { type, value: String(index) };
  if (type === tokenTypes.FUNCTION) return { type, value: functionName(value) };
  const unterminated = type === tokenTypes.STRING && value.split('"').length % 2 === 0;
  return { type, value: isLost(piece) ? REF.error : value, unterminated };
}

function convert(ast: AstExpression | null, pieces: readonly Piece[]): Node {
  if (!ast) return MISSING;
  const one = (inner: AstExpression | null) => convert(inner, pieces);
  switch (ast.type) {
    case 'Literal':
      return { type: 'value', value: ast.value };
    case 'ErrorLiteral':
      return { type: 'value', value: storedError(ast.value) ?? { error: ast.value } };
    case 'ReferenceIdentifier': {
      if (ast.kind === 'name') return nameNode(ast.value);
      const piece = pieces[Number(ast.value)];
      if (piece.reference) return { type: 'range', reference: piece.reference };
      const reference = tableReferenceOf(piece);
      if (reference) return { type: 'table', reference };
      break;
    }
    case 'UnaryExpression':
    case 'BinaryExpression':
      return { type: 'operation', operator: ast.operator, args: ast.arguments.map(one) };
    case 'CallExpression':
      if (!ast.callee.name) break;
      return { type: 'call', name: ast.callee.name, args: ast.arguments.map(one) };
    case 'ArrayExpression': {
      const width = ast.elements[0].length;
      if (ast.elements.some((row) => row.length !== width)) break;
      const values = ast.elements.flat().map((inner) => (one(inner) as { value: Scalar }).value);
      return { type: 'value', value: { height: ast.elements.length, width, values } };
    }
    case 'LetExpression': {
      const names = ast.declarations.map(({ id }) => localName(id.name));
      const args = ast.declarations.map(({ init }) => one(init));
      return { type: 'let', names, args, body: one(ast.body) };
    }
    case 'LambdaExpression': {
      const names = ast.params.map(({ name }) => localName(name));
      return { type: 'lambda', names, body: one(ast.body) };
    }
  }
  throw new SyntaxError(`Unexpected ${ast.type}`);
}

export function treeOfPieces(pieces: readonly Piece[]): Node {
  try {
    return convert(parse(pieces.map(tokenOf)), pieces);
  } catch {
    return UNREADABLE;
  }
}

export const treeOf = (formula: FormulaText & { tree?: Node }) =>
  (formula.tree ??= treeOfPieces(piecesOf(formula)));

export function eachNode(root: Node, visit: (node: Node) => void) {
  for (const waiting = [root]; waiting.length > 0;) {
    const node = waiting.pop()!;
    visit(node);
    if ('body' in node) waiting.push(node.body);
    if ('args' in node) waiting.push(...node.args.slice().reverse());
  }
}
