// Which months, and which days of each, the debt and the statistics count.
import { cachePerInput, cached, cachedRecently } from '../cachePerInput.js';
import { daysBefore, monthOf, monthsBetween } from '../calendar/days.js';
import { entriesOf } from './entries.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { Journal, MonthEntries } from './entries.js'
 */
/** @typedef {{ journal: Journal, trackingStart: Day | null, today: Day }} TrackedJournal */
/**
 * Which days of a month count, as indexes that end before their limit: prayers can be missed
 * `from` … `to`, and records count up to `end`.
 * @typedef {{ from: number, to: number, end: number }} Span
 */

/** @param {Month} month @param {TrackedJournal} input @param {Day} uncounted @returns {Span} */
export const spanOf = (month, { trackingStart, today }, uncounted) => ({
  from: daysBefore(trackingStart ?? today, month),
  to: daysBefore(today, month),
  end: daysBefore(uncounted, month),
});

/**
 * Sums up a month once, and again only when it changes. Blank months share their sums.
 * @template Sums
 * @param {(entries: MonthEntries, span: Span) => Sums} sumUp
 * @returns {(month: Month, input: TrackedJournal, uncounted: Day) => Sums}
 */
export function cachePerSpan(sumUp) {
  const sumsOf = cachePerInput(() => /** @type {Map<number, Sums>} */ (new Map()));
  return (month, input, uncounted) => {
    const span = spanOf(month, input, uncounted);
    const entries = entriesOf(input.journal, month);
    const key = (span.from * 32 + span.to) * 32 + span.end;
    return cached(sumsOf(entries), key, () => sumUp(entries, span));
  };
}

/** @type {Map<string, readonly Month[]>} */
const monthLists = new Map();

/** `monthsBetween` for the long lists that each tick asks for again. @param {Month} first @param {Month} last */
export const listMonths = (first, last) =>
  cachedRecently(monthLists, first + last, () => monthsBetween(first, last));

/** Every month that is tracked or has records, in order. @param {TrackedJournal} input */
export function monthsToCount({ journal, trackingStart, today }) {
  const [first, last] = [monthOf(trackingStart ?? today), monthOf(today)];
  const tracked = listMonths(first, last);
  const untracked = [...journal.keys()].filter((month) => month < first || month > last);
  return untracked.length > 0 ? [...untracked, ...tracked].sort() : tracked;
}
