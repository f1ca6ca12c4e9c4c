/**
 * For sorting days and ids. `localeCompare` can stall for seconds on Hermes.
 * @param {string} a
 * @param {string} b
 */
export const compareText = (a, b) => Number(a > b) - Number(a < b);
