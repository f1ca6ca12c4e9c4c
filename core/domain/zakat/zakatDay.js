import { whyNothingDue } from './calculations.js';
import { zakatDayAfter } from './years.js';

/** @import { Day } from '../calendar/days.js' */

/**
 * The latest year's next anniversary or, before there is a year, the day on which the first completes.
 * @param {object} input
 * @param {Day | undefined} input.begunOn The latest year's first day.
 * @param {import('./calculations.js').Calculation | undefined} input.calculation The latest.
 * @param {Day} input.today
 * @param {import('../calendar/hijri.js').HijriCalendar} input.calendar
 */
export function comingZakatDay({ begunOn, calculation, today, calendar }) {
  if (!begunOn) {
    const why = calculation && whyNothingDue(calculation);
    return why && 'completesOn' in why ? why.completesOn : null;
  }
  let yearsOn = 1;
  while (zakatDayAfter(begunOn, calendar, yearsOn) < today) yearsOn++;
  return zakatDayAfter(begunOn, calendar, yearsOn);
}
