import { DIGITS } from './stamps.js';

export const ID_LENGTH = 6;

/**
 * An id of 36 random bits.
 * @param {(bytes: Uint8Array) => Uint8Array} randomise
 */
export const idFromBytes = (randomise) =>
  Array.from(randomise(new Uint8Array(ID_LENGTH)), (byte) => DIGITS[byte % DIGITS.length]).join('');
