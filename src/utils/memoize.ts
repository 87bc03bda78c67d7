/** Remembers up to `maxEntries` results, and forgets the oldest first. */
export function memoize<Key, Value extends NonNullable<unknown> | null>(
  compute: (key: Key) => Value,
  maxEntries = 500,
): (key: Key) => Value {
  const results = new Map<Key, Value>();
  return (key) => {
    let value = results.get(key);
    if (value === undefined) {
      value = compute(key);
      if (results.size >= maxEntries) results.delete(results.keys().next().value as Key);
      results.set(key, value);
    }
    return value;
  };
}
