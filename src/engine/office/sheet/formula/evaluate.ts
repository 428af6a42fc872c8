import type { PlacedFormula } from '../book/anchors';
import type { Book } from '../book/book';
import { isError, NAME, REF, VALUE } from '../book/errors';
import { findName, findSheet } from '../book/names';
import { findTable } from '../book/tables';
import { callFunction } from './call';
import { toOperand } from './coercions';
import { findFunction } from './functions/catalogue';
import { operate, withoutDust } from './operators';
import { copied, type FormulaText, isOtherWorkbook } from './pieces';
import { areasOf, combine, isReferenceOperator, tableArea } from './references';
import { type CallNode, localName, type NameNode, nameNode, type Node, treeOf } from './syntaxTree';
import {
  type Area,
  caught,
  type CellSource,
  giveUp,
  isAreas,
  isLambda,
  type Matrix,
  type Scalar,
  type Scope,
  Uncalculable,
  type Value,
} from './values';

// Far more than any formula needs that comes to an end.
const MOST_NAME_USES = 2000;

const external = () => giveUp('It uses another workbook.');

function evaluateName({ name, sheetName, isExternal }: NameNode, scope: Scope): Value | undefined {
  const { book, home, locals } = scope;
  if (locals?.has(localName(name))) return locals.get(localName(name));
  const sheet = sheetName ? findSheet(book, sheetName) : home.sheet;
  if (isExternal || sheet === undefined) external();
  const defined = findName(book, name, sheet);
  if (!defined) {
    return findTable(book, name) && evaluate({ type: 'table', reference: { table: name } }, scope);
  }
  if (--scope.nameUses.left < 0) giveUp();
  // A name is written for A1, and always works on whole ranges.
  const offsets = { rowOffset: home.top, columnOffset: home.left };
  return evaluate(treeOf(defined), { ...scope, ...offsets, mode: 'array', locals: undefined });
}

function evaluateCall({ name, args }: CallNode, scope: Scope): Value {
  const definition = findFunction(name);
  if (definition?.run || definition?.choose) return callFunction(definition, args, scope, evaluate);
  if (definition) giveUp(`Deckle cannot calculate ${name}.`);
  const lambda = evaluateName(nameNode(name), scope);
  if (!isLambda(lambda)) throw new Uncalculable(`Deckle knows no function ${name}.`, NAME);
  if (args.length !== lambda.names.length) giveUp();
  const locals = new Map(lambda.scope.locals);
  lambda.names.forEach((local, at) => locals.set(local, evaluate(args[at], scope)));
  if (--scope.nameUses.left < 0) giveUp();
  return evaluate(lambda.body, { ...lambda.scope, locals });
}

function evaluateOperation(operator: string, args: Node[], scope: Scope, isLast = false): Value {
  const first = evaluate(args[0], scope);
  if (args.length === 1) {
    if (operator === '+') return toOperand(first, scope);
    if (operator === '-') return operate('-', 0, toOperand(first, scope), scope);
    return operator === '%' ? operate('/', toOperand(first, scope), 100, scope) : giveUp();
  }
  const second = evaluate(args[1], scope);
  if (isReferenceOperator(operator)) {
    // The library's tree does not tell `(A,B) C` from `A,B C`.
    if (operator !== ',' && args[0].type === 'operation' && args[0].operator === ',') giveUp();
    if (isAreas(first) && isAreas(second)) return combine(operator, first, second);
    return [first, second].find(isError) ?? VALUE;
  }
  const lastTerm = toOperand(second, scope);
  const result = operate(operator, toOperand(first, scope), lastTerm, scope);
  const cancels = isLast && (operator === '+' || operator === '-');
  return cancels && typeof result === 'number' && typeof lastTerm === 'number'
    ? withoutDust(result, lastTerm)
    : result;
}

function evaluate(node: Node, scope: Scope): Value {
  switch (node.type) {
    case 'value':
      return node.value;
    case 'range': {
      if (node.reference.isExternal) external();
      const reference = copied(node.reference, scope.rowOffset, scope.columnOffset);
      const areas = areasOf(scope.book, reference, scope.home.sheet);
      return areas.length > 0 ? { areas } : REF;
    }
    case 'operation':
      return evaluateOperation(node.operator, node.args, scope);
    case 'call':
      return evaluateCall(node, scope);
    case 'name': {
      const value = evaluateName(node, scope);
      if (value !== undefined) return value;
      // Excel has names of its own, as for a function that is handed to another.
      return node.name.startsWith('_xl') ? giveUp() : NAME;
    }
    case 'table': {
      if (isOtherWorkbook(node.reference.workbookName)) external();
      const area = tableArea(scope.book, node.reference, scope.home);
      return isError(area) ? area : { areas: [area] };
    }
    case 'let': {
      const locals = new Map(scope.locals);
      const inner = { ...scope, locals };
      node.names.forEach((name, at) => locals.set(name, evaluate(node.args[at], inner)));
      return evaluate(node.body, inner);
    }
    case 'lambda':
      return { names: node.names, body: node.body, scope };
    case 'missing':
      return null;
    case 'unreadable':
      return giveUp();
  }
}

export type Offsets = Pick<PlacedFormula, 'rowOffset' | 'columnOffset'>;
export const IN_PLACE: Offsets = { rowOffset: 0, columnOffset: 0 };

export const scopeOf = (
  book: Book,
  cells: CellSource,
  home: Area,
  mode: Scope['mode'],
  { rowOffset, columnOffset } = IN_PLACE,
): Scope => ({
  book,
  cells,
  home,
  rowOffset,
  columnOffset,
  mode,
  locals: undefined,
  nameUses: { left: MOST_NAME_USES },
});

/** It may be a reference. Throws `Uncalculable`, and whatever the cell source throws. */
export function evaluateFormula(formula: FormulaText, scope: Scope): Value {
  const tree = treeOf(formula);
  try {
    return tree.type === 'operation'
      ? evaluateOperation(tree.operator, tree.args, scope, true)
      : evaluate(tree, scope);
  } catch (thrown) {
    // The stack has run out.
    return thrown instanceof RangeError ? giveUp() : caught(thrown);
  }
}

export const resultOf = (formula: FormulaText, scope: Scope): Scalar | Matrix =>
  toOperand(evaluateFormula(formula, scope), scope);
