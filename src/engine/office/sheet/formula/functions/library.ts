import { isError, storedError } from '../../book/errors';
import { fail, giveUp, type Matrix, type Scalar, type Scope, type Value } from '../values';
import { type Definition, defineEach, kindAt, signatureOf } from './define';
import { numbersIn } from './lists';

type LibraryFunction = (...args: unknown[]) => unknown;

let library: Record<string, unknown> | undefined;

/** Thrown by a function that needs `loadLibrary` first. */
export const LIBRARY_NEEDED = { needs: 'library' };

export async function loadLibrary(): Promise<void> {
  library ??= await import('@formulajs/formulajs');
}

const OTHER_NAMES: Record<string, string> = {
  STDEV: 'STDEV.S',
  VAR: 'VAR.S',
  PERCENTILE: 'PERCENTILE.INC',
  QUARTILE: 'QUARTILE.INC',
  'FORECAST.LINEAR': 'FORECAST',
};

function ask(name: string, args: unknown[]): Scalar {
  if (!library) throw LIBRARY_NEEDED;
  const run = (OTHER_NAMES[name] ?? name)
    .split('.')
    .reduce((owner: unknown, step) => (owner as typeof library)![step], library) as LibraryFunction;
  let answer: unknown;
  try {
    answer = run(...args);
  } catch {
    giveUp();
  }
  if (answer instanceof Error) return storedError(answer.message) ?? giveUp();
  return ['number', 'string', 'boolean'].includes(typeof answer) ? (answer as Scalar) : giveUp();
}

/** Two ranges as two lists, without the places where either holds no number. */
function pairsIn([one, other]: Matrix[]): number[][] {
  if (one.values.length !== other.values.length) giveUp();
  const error = [...one.values, ...other.values].find(isError);
  if (error) fail(error);
  const isPair = (_: Scalar, at: number) =>
    typeof one.values[at] === 'number' && typeof other.values[at] === 'number';
  return [one, other].map(({ values }) => values.filter(isPair) as number[]);
}

/** The library never sees an empty cell, a text for a number or a range: it misreads those. */
function plainArguments(definition: Definition, args: Value[], scope: Scope): unknown[] {
  const listsFrom = definition.repeated ? definition.kinds.length - 1 : args.length;
  const paired = args.filter((_, at) => kindAt(definition, at) === 'm') as Matrix[];
  const pairs = paired.length > 0 ? pairsIn(paired) : [];
  const plain = args.slice(0, listsFrom).map((value, at) => {
    const kind = kindAt(definition, at);
    return kind === 'a' ? numbersIn([value], scope) : kind === 'm' ? pairs.shift() : value;
  });
  return definition.repeated ? [...plain, numbersIn(args.slice(listsFrom), scope)] : plain;
}

/** It answers in the library's place, or gives up, where that is known to differ from Excel. */
export type Check<Args> = (args: Args) => Scalar | undefined;

export const take = <Args = number[]>(signature: string, names: string, check?: Check<Args>) =>
  defineEach(names, (name) => {
    const definition = signatureOf(signature);
    const run = (args: Value[], scope: Scope) => {
      const plain = plainArguments(definition, args, scope);
      return check?.(plain as Args) ?? ask(name, plain);
    };
    return { ...definition, run, isFromLibrary: true };
  });
