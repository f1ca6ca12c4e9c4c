// What each control means for "Özel hâl", as a wish for `planPeriod`.
import { addDays } from '../calendar/days.js';
import { entryOf } from '../entries/entries.js';
import { isPrayed, TIMES } from '../prayer/prayers.js';
import { dayOfVakit, vakitAt } from '../prayer/vakits.js';
import { dayInPeriod, findLapsed, lengthOf, limitOf, periodOn, reachOf } from './periods.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Vakit } from '../prayer/vakits.js'
 * @import { PeriodInput, Wish } from './periodEdits.js'
 * @import { Period } from './periods.js'
 */
/** A wish that changes a stored period. @typedef {Wish & { replaces: Period }} Edit */
/** A `draft` is shown to her to check first. @typedef {{ wish: Wish } | { draft: Edit }} Step */

/**
 * @param {Period} period
 * @param {Vakit | null} [until]
 * @returns {Edit}
 */
export const editOf = (period, until = period.until) => ({
  replaces: period,
  from: period.from,
  until,
});

/** @param {Period} period */
export const removalOf = (period) => editOf(period, period.from);

/**
 * It ends now or, if it is past its limit, at that.
 * @param {Period} period
 * @param {Vakit} now
 */
export const endingOf = (period, now) => editOf(period, Math.min(now, reachOf(period)));

/**
 * Whole days. A range that reaches today is still running.
 * @param {{ first: Day, last: Day }} range
 * @param {Day} today
 * @returns {Wish}
 */
export const wishForRange = ({ first, last }, today) => ({
  from: vakitAt(first, 'sabah'),
  until: last < today ? vakitAt(last, 'dayEnd') : null,
});

/**
 * @param {Day} day
 * @param {PeriodInput} input
 * @returns {Step}
 */
export function switchOn(day, { periods, today, now }) {
  const lapsed = findLapsed(periods, now);
  const dawn = vakitAt(day, 'sabah');
  if (lapsed && lapsed.from < dawn) return { draft: endingOf(lapsed, now) };
  const start = Math.min(dawn, now);
  const endedThen = periodOn(periods, dayOfVakit(start));
  // Past the limit of one that ended that day, a new one begins where that stopped.
  const from = endedThen ? Math.min(Math.max(start, reachOf(endedThen)), now) : start;
  const until = day < today ? vakitAt(day, 'dayEnd') : null;
  return { wish: { from, until, mayBeRunning: until !== null } };
}

/**
 * @param {Day} day
 * @param {PeriodInput} input
 * @returns {Step | null}
 */
export function switchOff(day, { periods, now }) {
  const period = periodOn(periods, day);
  if (!period) return null;
  const livedDay = dayOfVakit(now);
  if (dayOfVakit(period.from) >= livedDay || lengthOf(period) === 1)
    return { wish: removalOf(period) };
  if (day >= livedDay) return { draft: endingOf(period, now) };
  return dayInPeriod(period, day) === 1
    ? { draft: { ...editOf(period), from: vakitAt(addDays(day, 1), 'sabah') } }
    : { draft: editOf(period, vakitAt(day, 'sabah')) };
}

/**
 * A farz that was ticked on a later day suggests that it ended in that vakit.
 * @param {Day} day
 * @param {import('../prayer/prayers.js').Ticks} ticked
 * @param {PeriodInput} input
 */
export function endByPrayer(day, ticked, { periods, journal }) {
  const period = periodOn(periods, day);
  const lifted = ticked & entryOf(journal, day).exemptParts;
  const time =
    TIMES.find((each) => isPrayed(lifted, each)) ?? (isPrayed(lifted, 'vitir') && 'yatsi');
  return period && time && dayInPeriod(period, day) > 1 ? editOf(period, vakitAt(day, time)) : null;
}

/**
 * What must be so for a fast to have been kept on a day that it lifts: it began after that iftar,
 * or ended before that imsak.
 * @param {Day} day
 * @param {PeriodInput} input
 * @returns {Edit | null}
 */
export function editByFast(day, { periods, journal }) {
  const period = entryOf(journal, day).exemptFromFast && periodOn(periods, day);
  if (!period) return null;
  return dayInPeriod(period, day) === 1
    ? { ...editOf(period), keepsFirstFast: true }
    : editOf(period, vakitAt(addDays(day, -1), 'yatsi'));
}

/**
 * What is offered as her usual number of days: that of the last one of its kind.
 * @param {Period} period
 * @param {Period[]} periods
 */
export function usualDaysOf(period, periods) {
  const last = periods.findLast(({ from, kind }) => from < period.from && kind === period.kind);
  return Math.min(last ? lengthOf(last) : Infinity, limitOf(period));
}
