import type { Plain } from '../compare';
import type { Areas, Matrix, Scalar, Scope, Value } from '../values';

/** What each letter of a signature gives to the function. An error in place of one ends the call. */
export interface Kinds {
  n: number;
  /** As the former add-in functions take a number: never from TRUE or FALSE. */
  N: number;
  /** A number whose default also holds where the argument is left empty. */
  o: number | undefined;
  s: string;
  b: boolean;
  v: Plain;
  /** Any one value, an error included. */
  e: Scalar;
  /** Anything, as it comes. Undefined where the argument is left empty. */
  r: Value | undefined;
  /** The same, but calculated over whole ranges. */
  a: Value | undefined;
  m: Matrix;
  R: Areas;
}

export type Kind = keyof Kinds;

type Letters<Text> = Text extends `${infer First extends Kind}${infer Rest}`
  ? First | Letters<Rest>
  : never;

/** In a signature, `|` comes before the optional arguments and `(…)` may be repeated. */
type Args<Signature> = Signature extends `(${infer Repeated})`
  ? Kinds[Letters<Repeated>][]
  : Signature extends `|${infer Optional}`
    ? Partial<Args<Optional>>
    : Signature extends `${infer First extends Kind}${infer Rest}`
      ? [Kinds[First], ...Args<Rest>]
      : [];

/** Reads arguments as it needs them. It gives the place of the one that is the result, or a value. */
export type Choice = (
  read: (at: number) => Scalar,
  count: number,
  scope: Scope,
) => number | [Scalar];

export interface Definition {
  kinds: string;
  repeated: string;
  least: number;
  run?(args: never, scope: Scope): Value;
  choose?: Choice;
  /** Its result can be several values. */
  givesMany?: boolean;
  isFromLibrary?: boolean;
}

export type Definitions = Record<string, Definition>;

const MOST_ARGUMENTS = 255;

export function signatureOf(signature: string): Definition {
  const [, required, optional = '', repeated = ''] = /^(\w*)(?:\|(\w*))?(?:\((\w+)\))?$/.exec(
    signature,
  )!;
  return { kinds: required + optional, repeated, least: required.length };
}

export const define = <Signature extends string>(
  signature: Signature,
  run: (args: Args<Signature>, scope: Scope) => Value,
): Definition => ({ ...signatureOf(signature), run });

export const defineMany: typeof define = (signature, run) => ({
  ...define(signature, run),
  givesMany: true,
});

export const kindAt = ({ kinds, repeated }: Definition, at: number) =>
  (at < kinds.length ? kinds[at] : repeated[(at - kinds.length) % repeated.length]) as Kind;

export const isOneValue = (kind: Kind) => kind !== 'r' && kind !== 'R' && !takesWholeRanges(kind);
export const takesWholeRanges = (kind: Kind) => kind === 'a' || kind === 'm';

export function takesCount({ kinds, repeated, least }: Definition, count: number): boolean {
  if (count <= kinds.length) return count >= least;
  return count <= MOST_ARGUMENTS && (count - kinds.length) % repeated.length === 0;
}

/** Gives each of the names, which are parted by white space, a definition of its own. */
export const defineEach = (names: string, make: (name: string) => Definition): Definitions =>
  Object.fromEntries(names.match(/\S+/g)!.map((name) => [name, make(name)]));
