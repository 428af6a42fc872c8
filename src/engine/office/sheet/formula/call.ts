import { isError, NA, VALUE } from '../book/errors';
import {
  finite,
  firstValueOf,
  LONGEST_TEXT,
  toBoolean,
  toMatrix,
  toNumber,
  toOperand,
  toText,
} from './coercions';
import {
  type Choice,
  type Definition,
  isOneValue,
  type Kind,
  kindAt,
  takesCount,
  takesWholeRanges,
} from './functions/define';
import type { Node } from './syntaxTree';
import {
  across,
  caught,
  fail,
  giveUp,
  isAreas,
  isMatrix,
  type Matrix,
  type Scalar,
  type Scope,
  stretchedValue,
  type Value,
} from './values';

type Evaluate = (node: Node, scope: Scope) => Value;

function coerce(kind: Kind, value: Value | undefined, isRequired: boolean, scope: Scope) {
  if (kind === 'r' || kind === 'a') return value;
  if (kind === 'e') return value ?? null;
  if (isError(value)) fail(value);
  if (kind === 'm') return toMatrix(value, scope);
  if (kind === 'R')
    return isAreas(value) || (value === undefined && !isRequired) ? value : fail(VALUE);
  const scalar = value as Scalar | undefined;
  if (kind === 'v') return scalar ?? null;
  if (kind === 's') return toText(scalar);
  if (kind === 'b') return toBoolean(scalar);
  if (kind === 'N' && typeof scalar === 'boolean') fail(VALUE);
  if (kind === 'n' || scalar !== undefined) return toNumber(scalar, scope);
  return kind === 'N' && isRequired ? fail(NA) : undefined;
}

function run(definition: Definition, values: (Value | undefined)[], scope: Scope): Value {
  try {
    const args = values.map((value, at) =>
      coerce(kindAt(definition, at), value, at < definition.least, scope),
    );
    const result = definition.run!(args as never, scope);
    if (typeof result === 'string' && result.length > LONGEST_TEXT) return VALUE;
    return typeof result === 'number' ? finite(result) : result;
  } catch (thrown) {
    return caught(thrown);
  }
}

/** Calculates only the arguments that are needed, unless the choice has to be made for many values. */
function callChoice(choose: Choice, nodes: Node[], scope: Scope, evaluate: Evaluate): Value {
  const values: Value[] = [];
  const valueAt = (at: number) => {
    if (nodes[at].type === 'missing') return 0;
    return values[at] === undefined ? (values[at] = evaluate(nodes[at], scope)) : values[at];
  };
  const pick = <Result>(read: (at: number) => Scalar, give: (at: number) => Result) => {
    try {
      const choice = choose(read, nodes.length, scope);
      return typeof choice === 'number' ? give(choice) : choice[0];
    } catch (thrown) {
      return caught(thrown);
    }
  };

  let isForMany = false;
  const readOne = (at: number) => {
    const operand = toOperand(valueAt(at), scope);
    isForMany = isMatrix(operand);
    return isMatrix(operand) ? fail(VALUE) : operand;
  };
  const result = pick(readOne, valueAt);
  if (!isForMany) return result;
  // Outside an array formula, Excel and LibreOffice disagree about an IF over a range.
  if (scope.mode === 'within' && nodes[0].type !== 'value') giveUp();

  const operands = nodes.map((_, at) => toOperand(valueAt(at), scope));
  return across(operands.filter(isMatrix), (row, column) => {
    const read = (at: number) => stretchedValue(operands[at], row, column);
    return pick(read, read);
  });
}

export function callFunction(
  definition: Definition,
  nodes: Node[],
  scope: Scope,
  evaluate: Evaluate,
): Value {
  if (!takesCount(definition, nodes.length)) giveUp();
  if (definition.choose) return callChoice(definition.choose, nodes, scope, evaluate);

  const many: Matrix[] = [];
  const values = nodes.map((node, at) => {
    if (node.type === 'missing') return undefined;
    const kind = kindAt(definition, at);
    const isWidened = scope.mode === 'cell' && takesWholeRanges(kind);
    const value = evaluate(node, isWidened ? { ...scope, mode: 'within' } : scope);
    if (!isOneValue(kind)) return value;
    const operand = toOperand(value, scope);
    if (isMatrix(operand)) many[at] = operand;
    return operand;
  });
  if (many.length === 0) return run(definition, values, scope);

  return across(many.filter(isMatrix), (row, column) => {
    const own = values.map((value, at) =>
      many[at] ? stretchedValue(many[at], row, column) : value,
    );
    const result = run(definition, own, scope);
    // Excel has arrays of references, which we have not.
    if (isAreas(result) && definition.givesMany && definition.kinds[0] !== 'a') giveUp();
    return typeof result === 'object' ? firstValueOf(result, scope) : result;
  });
}
