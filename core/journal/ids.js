import { MAKE_UP } from './format.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** 36 random bits: an id need only be unique among one day's make-ups of one prayer.
 * @param {(bytes: Uint8Array) => Uint8Array} randomise */
export const idFromBytes = (randomise) =>
  Array.from(randomise(new Uint8Array(MAKE_UP.idLength)), (byte) => ALPHABET[byte % 64]).join('');
