import { RAMAZAN, SEVVAL, ZILHICCE } from '../calendar/hijri.js';

/**
 * @import { Marks } from '../entries.js'
 * @import { HijriDate } from '../calendar/hijri.js'
 */

/** @typedef {(typeof FAST_STATUSES)[number]} FastStatus */
/** @typedef {{ status: FastStatus, hijri: HijriDate }} FastMark */
/** @typedef {'ramazan' | 'ramazanFeast' | 'sacrificeFeast'} FastRestriction */

export const FAST_STATUSES = /** @type {const} */ (['kept', 'missed', 'excused', 'madeUp']);

/** @param {string | null | undefined} status */
export const isFasted = (status) => status === 'kept' || status === 'madeUp';

/** @param {HijriDate} hijri @returns {FastRestriction | null} */
export function restrictionOn({ month, date }) {
  if (month === RAMAZAN) return 'ramazan';
  if (month === SEVVAL && date === 1) return 'ramazanFeast';
  if (month === ZILHICCE && date >= 10 && date <= 13) return 'sacrificeFeast';
  return null;
}

/** @param {FastStatus} status @param {HijriDate} hijri */
export function isFastAllowed(status, hijri) {
  const restriction = restrictionOn(hijri);
  if (restriction === 'ramazan') return status !== 'madeUp';
  return restriction === null || !isFasted(status);
}

/** The day's fast as it counts: an unmarked "Özel hâl" day in Ramazan is excused.
 * @param {Marks} entry @returns {FastMark | null} */
export function countedFast({ fast, exempt }) {
  if (fast) return fast;
  return exempt?.month === RAMAZAN ? { status: 'excused', hijri: exempt } : null;
}

/** Bleeding that starts before iftar voids a fast, so such a day needs to know if it was completed.
 * @param {FastStatus | null | undefined} status @param {boolean} exempt */
export const mayBeVoided = (status, exempt) => exempt && isFasted(status);

/** The mark of a fast on an "Özel hâl" day. @param {FastStatus} status @param {boolean} completed
 * @returns {FastStatus} */
export const fastOnExemptDay = (status, completed) => (completed ? status : 'excused');

/** @param {FastMark} mark */
export const owesFast = ({ status, hijri }) => hijri.month === RAMAZAN && !isFasted(status);
