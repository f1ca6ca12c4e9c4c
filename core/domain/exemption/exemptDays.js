// What "Özel hâl" lifts on each day. A fast needs the whole day, from imsak to iftar.
import { dateOf, fromDayNumber, monthOf, toDayNumber } from '../calendar/days.js';
import { entryOf } from '../entries/entries.js';
import { isFasted } from '../fasting/fasts.js';
import { dayNumberOf, PARTS_BEFORE, SLOTS } from '../prayer/vakits.js';
import { isFromOldRelease, reachOf } from './periods.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { Entry, Journal, MonthEntries } from '../entries/entries.js'
 * @import { Interval, Period } from './periods.js'
 */
/** @typedef {Pick<Entry, 'exempt' | 'exemptParts' | 'exemptFromFast'> & { day: Day }} ExemptDay */
/** @typedef {ExemptDay & { voidsFast: boolean }} Exemption */

const [IFTAR, DAY_END] = [SLOTS.indexOf('aksam'), SLOTS.indexOf('dayEnd')];

/**
 * Its days up to today. One that a wrong clock has put ahead has those that were recorded.
 * @param {Interval} period
 * @param {Day | null} today Null for the recorded days alone.
 * @returns {ExemptDay[]}
 */
export function daysOf(period, today) {
  const { from, until, keepsFirstFast } = period;
  const [first, reach] = [dayNumberOf(from), reachOf(period)];
  const last =
    today && first <= toDayNumber(today)
      ? Math.min(dayNumberOf(reach), toDayNumber(today))
      : dayNumberOf(until ?? from);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const dawn = (first + index) * SLOTS.length;
    const [start, stop] = [Math.max(from - dawn, 0), Math.min(reach - dawn, DAY_END)];
    return {
      day: fromDayNumber(first + index),
      exempt: stop === DAY_END,
      exemptParts: PARTS_BEFORE[stop] & ~PARTS_BEFORE[start],
      exemptFromFast: start < IFTAR && !(index === 0 && keepsFirstFast),
    };
  });
}

/**
 * How many days it would change in the journal.
 * @param {Interval} period
 * @param {{ journal: Journal, today: Day }} input
 */
export const countNewDays = (period, { journal, today }) =>
  daysOf(period, today).filter(
    ({ day, exemptParts }) => exemptParts & ~entryOf(journal, day).exemptParts,
  ).length;

/**
 * @param {Period[]} periods
 * @param {Day | null} today
 */
export function exemptionsByMonth(periods, today) {
  /** @type {Map<Month, Exemption[]>} */
  const byMonth = new Map();
  for (const period of periods) {
    // In release 0.2.0 a fast's own mark held, and its journals keep their counts.
    const marksHold = isFromOldRelease(period);
    for (const exemptDay of daysOf(period, today)) {
      const month = monthOf(exemptDay.day);
      const exemptions = byMonth.get(month) ?? [];
      exemptions.push({ ...exemptDay, voidsFast: exemptDay.exemptFromFast && !marksHold });
      byMonth.set(month, exemptions);
    }
  }
  return byMonth;
}

/**
 * A voided fast reads as excused. Its mark stays stored, and counts again if the period is removed.
 * @param {MonthEntries} marked
 * @param {Exemption[]} exemptions
 * @returns {MonthEntries}
 */
export function withExemptions(marked, exemptions) {
  const entries = [...marked];
  for (const { day, exempt, exemptParts, exemptFromFast, voidsFast } of exemptions) {
    const entry = entries[dateOf(day) - 1];
    entries[dateOf(day) - 1] = {
      ...entry,
      exempt,
      exemptParts: entry.exemptParts | exemptParts,
      exemptFromFast: entry.exemptFromFast || exemptFromFast,
      fast: voidsFast && isFasted(entry.fast) ? 'excused' : entry.fast,
    };
  }
  return entries;
}
