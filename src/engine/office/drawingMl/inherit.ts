import type { MaybeElement } from './units';

/** Elements of one kind, the nearest first: each says only where it differs from the next. */
export type Lineage = readonly MaybeElement[];

/** The first answer that `read` gives, as in `inherited(lines, child, 'prstDash')`. */
export function inherited<Value>(
  lineage: Lineage,
  read: (element: MaybeElement, name: string) => Value | undefined,
  name = '',
): Value | undefined {
  for (let index = 0; index < lineage.length; index++) {
    const value = lineage[index] && read(lineage[index], name);
    if (value !== undefined) return value;
  }
  return undefined;
}

/** Remembers an answer for as long as its element lives. Elements never change, so it stays right. */
export function perElement<Key extends object, Value>(read: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = read(key)));
    return value;
  };
}
