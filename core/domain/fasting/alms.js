// Fitre and fidye. Neither counts towards zakat, and the user types the amount that Diyanet announces.
import { RAMAZAN, SEVVAL } from '../calendar/hijri.js';

/** @typedef {(typeof ALMS_KINDS)[number]} AlmsKind */
/**
 * @typedef {object} Alms
 * @property {number} count Of people for fitre, and of days for fidye.
 * @property {string} amount For each, as a decimal.
 * @property {import('../calendar/days.js').Day} paidOn
 */
/** A fitre's id is its Ramazan's year. @typedef {Alms & { kind: AlmsKind, id: string }} SavedAlms */

export const ALMS_KINDS = /** @type {const} */ (['fitre', 'fidye']);

export const MAX_ALMS_COUNT = { fitre: 99, fidye: 9999 };

const FEAST_DAYS = 3;

/**
 * From 1 Ramazan until the feast is over.
 * @param {import('../calendar/hijri.js').HijriDate} hijri
 */
export const isFitreSeason = ({ month, date }) =>
  month === RAMAZAN || (month === SEVVAL && date <= FEAST_DAYS);
