import { cachePerInput } from './cachePerInput.js';
import { dayAt, yearOf } from './calendar/days.js';
import { entriesOf } from './entries/entries.js';
import { monthsToCount } from './entries/monthSpans.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { Journal, MonthEntries } from './entries/entries.js'
 * @import { TrackedJournal } from './entries/monthSpans.js'
 */

/** The months of one year that are counted. `name` lists them, and `after` sorts after their days.
 * @typedef {{ months: Month[], name: string, after: string }} Year */

const inYears = cachePerInput(
  /** @param {readonly Month[]} all In order. @returns {Year[]} */ (all) => {
    const years = [];
    for (let first = 0, end = 1; first < all.length; end++) {
      if (end < all.length && yearOf(all[end]) === yearOf(all[first])) continue;
      const months = all.slice(first, end);
      years.push({ months, name: months.join(), after: dayAt(all[end - 1], 31) });
      first = end;
    }
    return years;
  },
);

/** All days before a year count alike for it, as do all after it. @param {Day} day @param {Year} year */
const clampTo = (day, { months, after }) => (day < months[0] ? '' : day > after ? after : day);

/** @param {Journal} journal @param {Month[]} months @param {MonthEntries[]} entries */
function stillHolds(journal, months, entries) {
  for (let place = 0; place < months.length; place++)
    if (entriesOf(journal, months[place]) !== entries[place]) return false;
  return true;
}

/** For each year, so that a few previews do not push out the journal's own. */
const SUMS_KEPT = 4;

/**
 * Sums up each year of a journal once, and again only when its records or its counted days change.
 * So a tick, a new day or a preview costs only the years that it touches.
 * @template Sums
 * @param {(months: Month[], input: TrackedJournal, uncounted: Day) => Sums} sumUp
 * @returns {(input: TrackedJournal, uncounted: Day) => Sums[]} in order
 */
export function cachePerYear(sumUp) {
  /** @type {Map<string, { from: string, to: string, end: string, entries: MonthEntries[], sums: Sums }[]>} */
  const recent = new Map();

  /** @param {Year} year @param {TrackedJournal} input @param {Day} uncounted */
  function sumsOf(year, input, uncounted) {
    const { journal, trackingStart, today } = input;
    const from = clampTo(trackingStart ?? today, year);
    const to = clampTo(today, year);
    const end = clampTo(uncounted, year);
    const kept = recent.get(year.name) ?? [];
    for (const known of kept) {
      const hasSameDays = known.from === from && known.to === to && known.end === end;
      if (hasSameDays && stillHolds(journal, year.months, known.entries)) return known.sums;
    }
    const sums = sumUp(year.months, input, uncounted);
    const entries = year.months.map((month) => entriesOf(journal, month));
    recent.set(year.name, [{ from, to, end, entries, sums }, ...kept].slice(0, SUMS_KEPT));
    return sums;
  }

  return (input, uncounted) =>
    inYears(monthsToCount(input)).map((year) => sumsOf(year, input, uncounted));
}
