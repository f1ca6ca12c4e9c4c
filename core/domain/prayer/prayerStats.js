import { addDays, monthsBetween, yearOf } from '../calendar/days.js';
import { countMakeUps, entriesOf } from '../entries/entries.js';
import { monthsToCount, spanOf } from '../entries/monthSpans.js';
import {
  ALL_PARTS,
  BIT,
  DUE_PRAYERS,
  SETTLED_BY,
  SUNNAH_PARTS,
  TIMES,
  settledParts,
} from './prayers.js';

/**
 * @import { TrackedJournal } from '../entries/monthSpans.js'
 */
/** @typedef {{ prayed: number, missed: number }} Score */

/**
 * Rounded down, so that 100 means all.
 * @param {Score} score
 * @returns {number | null} null if nothing was due
 */
export const percentOf = ({ prayed, missed }) =>
  prayed + missed > 0 ? Math.floor((100 * prayed) / (prayed + missed)) : null;

/**
 * @param {Score[]} scores
 * @returns {Score}
 */
const sumOf = (scores) => ({
  prayed: scores.reduce((sum, { prayed }) => sum + prayed, 0),
  missed: scores.reduce((sum, { missed }) => sum + missed, 0),
});

const SUNNAH_BITS = Object.values(BIT).filter((bit) => bit & SUNNAH_PARTS);

/**
 * @param {import('../calendar/days.js').Month} month
 * @param {TrackedJournal} input
 */
function sumUpMonth(month, input) {
  const entries = entriesOf(input.journal, month);
  const { from, to, end } = spanOf(month, input, addDays(input.today, 1));
  /** @type {Score[]} */
  const scores = DUE_PRAYERS.map(() => ({ prayed: 0, missed: 0 }));
  const sums = { scores, fridays: 0, sunnahs: 0, makeUps: 0, exemptDays: 0, uncountedDays: 0 };
  entries.slice(0, end).forEach((entry, index) => {
    const settled = index >= from && index < to ? settledParts(entry) : ALL_PARTS;
    SETTLED_BY.forEach((bits, place) => {
      if (entry.ticks & bits) scores[place].prayed++;
      else if (!(settled & bits)) scores[place].missed++;
    });
    if (entry.ticks & BIT.cuma) sums.fridays++;
    sums.sunnahs += SUNNAH_BITS.filter((bit) => entry.ticks & bit).length;
    if (entry.exemptParts) sums.exemptDays++;
    else if (entry.uncountedParts) sums.uncountedDays++;
    sums.makeUps += countMakeUps(entry);
  });
  return sums;
}

/**
 * @param {number} year
 * @param {TrackedJournal} input
 */
export function prayerYear(year, input) {
  const months = monthsBetween(`${year}-01`, `${year}-12`).map((month) => ({
    month,
    ...sumUpMonth(month, input),
  }));
  const byPrayer = DUE_PRAYERS.map((_, place) => sumOf(months.map(({ scores }) => scores[place])));
  /** @param {'fridays' | 'sunnahs' | 'makeUps' | 'exemptDays' | 'uncountedDays'} name */
  const total = (name) => months.reduce((sum, sums) => sum + sums[name], 0);
  return {
    /** A row a month, and in it a score for each of the five times. */
    matrix: months.map(({ month, scores }) => ({ month, scores: scores.slice(0, TIMES.length) })),
    farz: sumOf(byPrayer.slice(0, TIMES.length)),
    vitir: byPrayer[DUE_PRAYERS.indexOf('vitir')],
    fridays: total('fridays'),
    sunnahs: total('sunnahs'),
    makeUps: total('makeUps'),
    exemptDays: total('exemptDays'),
    uncountedDays: total('uncountedDays'),
  };
}

/**
 * From this year back to the first that is tracked or has a record.
 * @param {TrackedJournal} input
 */
export function yearsWithStats(input) {
  const thisYear = yearOf(input.today);
  const firstYear = Math.min(yearOf(monthsToCount(input)[0] ?? input.today), thisYear);
  return Array.from({ length: thisYear - firstYear + 1 }, (_, age) => thisYear - age);
}

/** @param {Score[]} scores */
export const hasRecords = (scores) => percentOf(sumOf(scores)) !== null;

/**
 * The latest year with a prayer that was prayed or missed, or else this one.
 * @param {TrackedJournal} input
 */
export const latestYearWithRecords = (input) =>
  yearOf(
    monthsToCount(input).findLast((month) =>
      hasRecords(sumUpMonth(month, input).scores.slice(0, TIMES.length)),
    ) ?? input.today,
  );
