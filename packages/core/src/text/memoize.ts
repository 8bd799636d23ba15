/** Mail repeats its words, and a look-up is far cheaper than stemming or folding without a JIT. */
export function memoize<Value>(
  compute: (key: string) => Value,
  limit = 100_000,
  maxKeyLength = Infinity,
): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (key.length > maxKeyLength) return compute(key);
      if (cache.size >= limit) cache.clear();
      // A substring keeps its whole mail alive; joining makes a copy that does not.
      const copy = key.length > 12 ? ` ${key}`.slice(1) : key;
      value = compute(copy);
      cache.set(copy, value);
    }
    return value;
  };
}
