import { addDays } from '../calendar/days.js';
import { RAMAZAN, SEVVAL, toHijri, ZILHICCE } from '../calendar/hijri.js';

/**
 * @import { Marks } from '../entries/entries.js'
 * @import { HijriDate } from '../calendar/hijri.js'
 */

/** @typedef {(typeof FAST_STATUSES)[number]} FastStatus */
/**
 * What a mark amounts to on its Hijri date. `kept` is a Ramazan fast and `voluntary` any other;
 * `forbidden` is one that lies on a feast day, and counts for nothing.
 * @typedef {FastStatus | 'voluntary' | 'forbidden'} CountedFast
 */

/** @typedef {'ramazan' | 'ramazanFeast' | 'sacrificeFeast'} FastRestriction */

export const FAST_STATUSES = /** @type {const} */ (['kept', 'missed', 'excused', 'madeUp']);

/** @param {string | null | undefined} status */
export const isFasted = (status) =>
  status === 'kept' || status === 'madeUp' || status === 'voluntary';

/**
 * @param {HijriDate} hijri
 * @returns {FastRestriction | null}
 */
export function restrictionOn({ month, date }) {
  if (month === RAMAZAN) return 'ramazan';
  if (month === SEVVAL && date === 1) return 'ramazanFeast';
  if (month === ZILHICCE && date >= 10 && date <= 13) return 'sacrificeFeast';
  return null;
}

/**
 * @param {FastStatus} status
 * @param {HijriDate} hijri
 */
export function isFastAllowed(status, hijri) {
  const restriction = restrictionOn(hijri);
  if (restriction === 'ramazan') return status !== 'madeUp';
  return restriction === null || !isFasted(status);
}

/**
 * A change of calendar can move a mark into Ramazan or onto a feast day.
 * @param {Marks} entry
 * @param {HijriDate} hijri
 * @returns {CountedFast | null}
 */
export function countedFast({ fast, exemptFromFast }, hijri) {
  const restriction = restrictionOn(hijri);
  if (restriction === 'ramazan')
    return isFasted(fast) ? 'kept' : (fast ?? (exemptFromFast ? 'excused' : null));
  if (restriction && isFasted(fast)) return 'forbidden';
  return fast === 'kept' ? 'voluntary' : fast;
}

/**
 * @param {CountedFast | null} fast
 * @param {HijriDate} hijri
 */
export const owesFast = (fast, hijri) =>
  hijri.month === RAMAZAN && (fast === 'missed' || fast === 'excused');

/**
 * Teravih is prayed on the evening before each fast of Ramazan.
 * @param {import('../calendar/days.js').Day} day
 * @param {import('../calendar/hijri.js').HijriCalendar} calendar
 */
export const hasTeravih = (day, calendar) => toHijri(addDays(day, 1), calendar)?.month === RAMAZAN;
