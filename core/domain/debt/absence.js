import { addDays, dateOf, daysFrom, monthOf } from '../calendar/days.js';
import { entryOf } from '../entries/entries.js';

/** @import { Day } from '../calendar/days.js' */

const SHORTEST_ABSENCE = 2;

/**
 * The wholly blank, tracked days that lead up to today. Yesterday may have been begun on since.
 * @param {import('../entries/monthSpans.js').TrackedJournal} input
 * @param {Day | null} leftOwedUntil The user has chosen to leave the days up to this one as they are.
 * @returns {{ first: Day, last: Day, dayCount: number } | null}
 */
export function findAbsence({ journal, trackingStart, today }, leftOwedUntil) {
  if (!trackingStart) return null;
  const earliest =
    leftOwedUntil && leftOwedUntil >= trackingStart && leftOwedUntil < today
      ? addDays(leftOwedUntil, 1)
      : trackingStart;
  /** @param {Day} day */
  function isBlank(day) {
    const { ticks, fast, makeUps, exemptParts, unreadable } = entryOf(journal, day);
    return !(ticks || fast || makeUps || exemptParts || unreadable);
  }

  const last = addDays(today, isBlank(addDays(today, -1)) ? -1 : -2);
  let before = last;
  while (before >= earliest && isBlank(before)) {
    // A month with no records is passed in one step.
    before = addDays(before, journal.has(monthOf(before)) ? -1 : -dateOf(before));
  }
  const first = before < earliest ? earliest : addDays(before, 1);
  const dayCount = daysFrom(first, last) + 1;
  return dayCount >= SHORTEST_ABSENCE ? { first, last, dayCount } : null;
}
