/** Works each key's value out once. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key)!;
  };
}

/** The same, for keys that come and go: a value is forgotten with its key. */
export function memoizeWeakly<Key extends object, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
) {
  const known = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}
