// Which months, and which days of each, the debt and the statistics count.
import { daysBefore, monthOf, monthsBetween } from '../calendar/days.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { Mezhep } from '../settings/mezhep.js'
 * @import { Journal } from './entries.js'
 */
/** @typedef {{ journal: Journal, trackingStart: Day | null, today: Day, mezhep: Mezhep }} TrackedJournal */
/**
 * Which days of a month count, as indexes that end before their limit: prayers can be missed
 * `from` … `to`, and records count up to `end`.
 * @typedef {{ from: number, to: number, end: number }} Span
 */

/**
 * @param {Month} month
 * @param {TrackedJournal} input
 * @param {Day} uncounted
 * @returns {Span}
 */
export const spanOf = (month, { trackingStart, today }, uncounted) => ({
  from: daysBefore(trackingStart ?? today, month),
  to: daysBefore(today, month),
  end: daysBefore(uncounted, month),
});

/**
 * Every month that is tracked or has records, in order.
 * @param {TrackedJournal} input
 */
export function monthsToCount({ journal, trackingStart, today }) {
  const [first, last] = [monthOf(trackingStart ?? today), monthOf(today)];
  const tracked = monthsBetween(first, last);
  const untracked = [...journal.keys()].filter((month) => month < first || month > last);
  return untracked.length > 0 ? [...untracked, ...tracked].sort() : tracked;
}
