// What a device's wrong date leaves behind, and how the counts are kept clear of it.
import { addDays, daysIn, monthOf, yearOf } from '../calendar/days.js';
import { toHijri } from '../calendar/hijri.js';
import { entryOf, isMarked } from './entries.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Journal } from './entries.js'
 */

const FIRST_PLAUSIBLE_YEAR = 2020;

/**
 * Whether tracking may start on this day: a reset clock would owe decades.
 * @param {Day} today
 * @param {HijriCalendar} calendar
 */
export const isPlausibleToday = (today, calendar) =>
  yearOf(today) >= FIRST_PLAUSIBLE_YEAR && toHijri(today, calendar) !== null;

/** Records from this day on are kept but not counted. Travel alone can put one in tomorrow.
 * @param {Day} today */
export const firstUncountedDay = (today) => addDays(today, 2);

/**
 * The uncounted days that have records, in order.
 * @param {Journal} journal
 * @param {Day} today
 */
export function markedDaysAhead(journal, today) {
  const first = firstUncountedDay(today);
  const firstMonth = monthOf(first);
  return [...journal.keys()]
    .filter((month) => month >= firstMonth)
    .sort()
    .flatMap(daysIn)
    .filter((day) => day >= first && isMarked(entryOf(journal, day)));
}
