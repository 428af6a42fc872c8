/** Works something out once for each object, and forgets it with the object. */
export function remember<Key extends object, Result>(make: (key: Key) => Result) {
  const known = new WeakMap<Key, Result>();
  return (key: Key): Result => {
    let result = known.get(key);
    if (result === undefined) known.set(key, (result = make(key)));
    return result;
  };
}
