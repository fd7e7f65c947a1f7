/** Caches `compute` by the identity of its argument, for as long as the argument is reachable. */
export function memoizeByIdentity<Key extends object, Result>(compute: (key: Key) => Result) {
  return memoizeInCache(new WeakMap<Key, Result>(), compute);
}

/** Caches `compute` by the value of its argument, for as long as the returned function is reachable. */
export function memoizeByValue<Key extends string | null, Result>(compute: (key: Key) => Result) {
  return memoizeInCache(new Map<Key, Result>(), compute);
}

function memoizeInCache<Key, Result>(
  cache: { get(key: Key): Result | undefined; set(key: Key, result: Result): unknown },
  compute: (key: Key) => Result,
) {
  return (key: Key): Result => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}
