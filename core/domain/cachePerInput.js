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
    let result = results.get(input);
    if (result === undefined) results.set(input, (result = compute(input)));
    return result;
  };
}
