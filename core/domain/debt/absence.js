import { addDays, dateOf, daysFrom, monthOf } from '../calendar/days.js';
import { entryOf } from '../entries/entries.js';
import { isPrayed, settledParts } from '../prayer/prayers.js';
import { prayersDueIn } from '../settings/mezhep.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { DuePrayer } from '../prayer/prayers.js'
 */
/**
 * @typedef {object} Absence
 * @property {Day} first
 * @property {Day} last
 * @property {DuePrayer} firstPrayer
 * @property {DuePrayer} lastPrayer
 * @property {number} dayCount Of wholly blank days.
 * @property {number} prayerCount
 */

const SHORTEST_ABSENCE = 2;
const YEAR = 365;
const FIRST_WEEK = 7;

/**
 * The owed prayers from the last tick up to today, or to yesterday's first tick, if they hold two
 * blank days. Fasts and make-ups play no part.
 * @param {import('../entries/monthSpans.js').TrackedJournal} input
 * @param {Day | null} leftOwedUntil The user has chosen to leave the days up to this one as they are.
 * @returns {Absence | null}
 */
export function findAbsence({ journal, trackingStart, today, mezhep }, leftOwedUntil) {
  if (!trackingStart) return null;
  const earliest =
    leftOwedUntil && leftOwedUntil >= trackingStart && leftOwedUntil < today
      ? addDays(leftOwedUntil, 1)
      : trackingStart;
  const due = prayersDueIn(mezhep);
  /** @param {Day} day */
  const settledOn = (day) =>
    due.map((prayer) => isPrayed(settledParts(entryOf(journal, day)), prayer));
  /** @param {Day} day */
  const isBlank = (day) => !settledOn(day).includes(true);

  const yesterday = addDays(today, -1);
  const lastBlank = isBlank(yesterday) ? yesterday : addDays(today, -2);
  let before = lastBlank;
  while (before >= earliest && isBlank(before)) {
    // A month with no records is passed in one step.
    before = addDays(before, journal.has(monthOf(before)) ? -1 : -dateOf(before));
  }
  const firstBlank = before < earliest ? earliest : addDays(before, 1);
  const dayCount = daysFrom(firstBlank, lastBlank) + 1;
  if (dayCount < SHORTEST_ABSENCE) return null;

  const leading = before < earliest ? 0 : settledOn(before).reverse().indexOf(true);
  const trailing = lastBlank === yesterday ? 0 : settledOn(yesterday).indexOf(true);
  return {
    first: leading > 0 ? before : firstBlank,
    last: trailing > 0 ? yesterday : lastBlank,
    firstPrayer: due[(due.length - leading) % due.length],
    lastPrayer: trailing > 0 ? due[trailing - 1] : 'vitir',
    dayCount,
    prayerCount: leading + dayCount * due.length + trailing,
  };
}

/**
 * A year or more of nothing, almost from the tracking start, is likelier a clock that was wrong then.
 * @param {Absence} absence
 * @param {Day} trackingStart
 */
export const castsDoubtOnStart = ({ first, dayCount }, trackingStart) =>
  dayCount >= YEAR && daysFrom(trackingStart, first) <= FIRST_WEEK;
