import { cachePerInput } from './cachePerInput.js';
import { dayAt, yearOf } from './calendar/days.js';
import { entriesOf } from './entries.js';
import { monthsToCount } from './monthSpans.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { TrackedJournal } from './monthSpans.js'
 */

const inYears = cachePerInput(
  /** @param {readonly Month[]} all In order. */ (all) => {
    const years = [];
    for (let first = 0, end = 1; first < all.length; end++) {
      const year = yearOf(all[first]);
      if (end < all.length && yearOf(all[end]) === year) continue;
      years.push({ year, months: all.slice(first, end), after: dayAt(all[end - 1], 31) });
      first = end;
    }
    return years;
  },
);

/** @param {string} text @param {string} least @param {string} most */
const clamp = (text, least, most) => (text < least ? least : text > most ? most : text);

/** @param {unknown[]} a @param {unknown[]} b */
const isSame = (a, b) => a.length === b.length && a.every((part, at) => part === b[at]);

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
  /** @type {Map<number, { basis: unknown[], sums: Sums }[]>} */
  const recent = new Map();

  return (input, uncounted) => {
    const days = [input.trackingStart ?? input.today, input.today, uncounted];
    return inYears(monthsToCount(input))
      .filter(({ months }) => months[0] < uncounted)
      .map(({ year, months, after }) => {
        /** @type {unknown[]} */
        const basis = days.map((day) => clamp(day, months[0], after));
        for (const month of months) basis.push(month, entriesOf(input.journal, month));
        const kept = recent.get(year) ?? [];
        const known = kept.find((earlier) => isSame(earlier.basis, basis));
        if (known) return known.sums;
        const sums = sumUp(months, input, uncounted);
        recent.set(year, [{ basis, sums }, ...kept].slice(0, SUMS_KEPT));
        return sums;
      });
  };
}
