// The debt and the statistics both sum up a month once, and again only when it changes.
import { cachePerInput, cached, cachedRecently } from './cachePerInput.js';
import { daysBefore, monthOf, monthsBetween } from './calendar/days.js';
import { entriesOf } from './entries.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { Journal, MonthEntries } from './entries.js'
 */
/** @typedef {{ journal: Journal, trackingStart: Day | null, today: Day }} TrackedJournal */
/**
 * Which days of a month count, as indexes that end before their limit: prayers can be missed
 * `from` … `to`, and records count up to `end`.
 * @typedef {{ from: number, to: number, end: number }} Span
 */

/**
 * Blank months share their entries and so their sums, which may use `month` only for a marked day.
 * @template Sums
 * @param {(entries: MonthEntries, span: Span, month: Month) => Sums} sumUp
 * @returns {(month: Month, input: TrackedJournal, uncounted: Day) => Sums}
 */
export function cachePerSpan(sumUp) {
  const sumsOf = cachePerInput(() => /** @type {Map<number, Sums>} */ (new Map()));
  return (month, { journal, trackingStart, today }, uncounted) => {
    const from = daysBefore(trackingStart ?? today, month);
    const to = daysBefore(today, month);
    const end = daysBefore(uncounted, month);
    const entries = entriesOf(journal, month);
    const key = (from * 32 + to) * 32 + end;
    return cached(sumsOf(entries), key, () => sumUp(entries, { from, to, end }, month));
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
