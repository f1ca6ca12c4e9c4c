import { HIJRI_YEARS, fromHijri, hijriMonthLength, toHijri } from '../calendar/hijri.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 */

/**
 * The same Hijri day and month some years on, or that month's last day if it is shorter.
 * @param {Day} day
 * @param {number} years
 * @param {HijriCalendar} calendar
 * @returns {Day | null} null outside the table
 */
export function addHijriYears(day, years, calendar) {
  const hijri = toHijri(day, calendar);
  if (!hijri || !HIJRI_YEARS.includes(hijri.year + years)) return null;
  const month = { year: hijri.year + years, month: hijri.month };
  return fromHijri(
    { ...month, date: Math.min(hijri.date, hijriMonthLength(month, calendar)) },
    calendar,
  );
}
