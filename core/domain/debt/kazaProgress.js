// How the making up is going.
import { addDays, addMonths, daysFrom, monthOf, monthsBetween } from '../calendar/days.js';
import { countMakeUps, entriesOf, entryOf } from '../entries/entries.js';
import { DUE_PRAYERS } from '../prayer/prayers.js';
import { prayersOwed } from './debts.js';
import { DAYS_PER_YEAR } from './kazaPlan.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { TrackedJournal } from '../entries/monthSpans.js'
 * @import { Debts } from './debts.js'
 */

const DAYS_PER_MONTH = 30;
export const PACE_DAYS = 30;

/**
 * The largest of the six counts, which is the days of kaza that are left, in the estimate's years.
 * @param {Debts} debts
 */
export function timeLeft(debts) {
  const count = Math.max(...DUE_PRAYERS.map((prayer) => debts[prayer].owed));
  const years = Math.ceil((count + 1) / DAYS_PER_YEAR) - 1;
  const rest = count - Math.floor(years * DAYS_PER_YEAR);
  const months = Math.min(Math.floor(rest / DAYS_PER_MONTH), 11);
  return { years, months, days: rest - months * DAYS_PER_MONTH };
}

/**
 * The prayers that today's share comes to. It asks for none that is not owed.
 * @param {Debts} debts
 * @param {number} pace
 * @param {readonly number[] | null} madeUpToday
 */
export const targetFor = (debts, pace, madeUpToday) =>
  DUE_PRAYERS.reduce(
    (sum, prayer, place) => sum + Math.min(debts[prayer].owed + (madeUpToday?.[place] ?? 0), pace),
    0,
  );

/** @param {TrackedJournal} input */
export const lastTwelveMonths = ({ journal, today }) =>
  monthsBetween(addMonths(monthOf(today), -11), monthOf(today)).map((month) => ({
    month,
    count: entriesOf(journal, month).reduce((sum, entry) => sum + countMakeUps(entry), 0),
  }));

/**
 * When the debt ends if the last 30 days' make-ups go on, or those of a younger journal's days. Today
 * is among them once it has one.
 * @param {Debts} debts
 * @param {TrackedJournal} input
 * @returns {Day | null} null if nothing is owed, or there is no pace that would end it in a lifetime
 */
export function finishAtTruePace(debts, { journal, today, trackingStart }) {
  /** @param {Day} day */
  const madeUpOn = (day) => countMakeUps(entryOf(journal, day));
  const last = madeUpOn(today) > 0 ? today : addDays(today, -1);
  const counts = Array.from({ length: PACE_DAYS }, (_, age) => madeUpOn(addDays(last, -age)));
  const madeUp = counts.reduce((sum, count) => sum + count);
  const trackedDays = Math.min(daysFrom(trackingStart ?? today, last) + 1, PACE_DAYS);
  const dayCount = Math.max(trackedDays, counts.findLastIndex(Boolean) + 1);
  const daysNeeded = Math.ceil((prayersOwed(debts) * dayCount) / madeUp);
  return daysNeeded > 0 && daysNeeded < 120 * DAYS_PER_YEAR ? addDays(last, daysNeeded) : null;
}
