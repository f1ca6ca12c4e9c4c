/**
 * Computes a result once for each input. Inputs are never changed in place, so a result holds for
 * as long as its input lives.
 * @template {object} Input
 * @template Result
 * @param {(input: Input) => Result} compute @returns {(input: Input) => Result}
 */
export function cachePerInput(compute) {
  const results = new WeakMap();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input);
  };
}
