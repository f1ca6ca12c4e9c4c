/**
 * What `cache` holds for `key`, which is computed the first time.
 * @template Key, Result
 * @param {{ get(key: Key): Result | undefined, set(key: Key, result: Result): unknown }} cache
 * @param {Key} key @param {(key: Key) => Result} compute @returns {Result}
 */
export function cached(cache, key, compute) {
  let result = cache.get(key);
  if (result === undefined) cache.set(key, (result = compute(key)));
  return result;
}

const RECENT_KEYS = 8;

/**
 * Like `cached`, for keys that keep coming: it starts afresh once it holds a few.
 * @template Result
 * @param {Map<string, Result>} cache @param {string} key @param {() => Result} compute
 */
export function cachedRecently(cache, key, compute) {
  if (cache.size === RECENT_KEYS && !cache.has(key)) cache.clear();
  return cached(cache, key, compute);
}

/**
 * Computes a result once for each input. Inputs are never changed in place, so a result holds for
 * as long as its input lives.
 * @template {object} Input
 * @template Result
 * @param {(input: Input) => Result} compute @returns {(input: Input) => Result}
 */
export function cachePerInput(compute) {
  /** @type {WeakMap<Input, Result>} */
  const results = new WeakMap();
  return (input) => cached(results, input, compute);
}
