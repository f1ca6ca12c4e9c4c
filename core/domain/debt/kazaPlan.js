// Estimating an old debt, and when it will be made up.
import { addDays } from '../calendar/days.js';
import { DUE_PRAYERS } from '../prayer/prayers.js';
import { percentOf } from '../prayer/prayerStats.js';
import { prayersOwed } from './debts.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Debts } from './debts.js'
 */

export const MAX_KAZA_DAYS = 999;

/** The days of kaza a day that can be chosen. */
export const PACES = [1, 2, 3, 4, 5, 7, 10, 15, 20, 30];

export const DAYS_PER_YEAR = 365.25;
const FASTS_PER_RAMAZAN = 30;

/**
 * Of each of the six prayers.
 * @param {number} years From bulûğ until regular prayer.
 * @param {number} periodDays A month.
 * @param {number} postnatalDays In all.
 */
export const estimatePrayers = (years, periodDays, postnatalDays) =>
  Math.max(Math.ceil(years * (DAYS_PER_YEAR - periodDays * 12) - postnatalDays), 0);

/**
 * @param {number} ramazans Those not fasted at all.
 * @param {number} periodFasts Missed in the others for "Özel hâl", and not made up.
 */
export const estimateFasts = (ramazans, periodFasts) => ramazans * FASTS_PER_RAMAZAN + periodFasts;

/**
 * One each of the six prayers for each day, but never more than is owed.
 * @param {Debts} debts
 * @param {number} days
 */
export const kazaForDays = (debts, days) =>
  DUE_PRAYERS.map((prayer) => Math.min(debts[prayer].owed, days));

/**
 * @param {Debts} debts
 * @param {number} pace
 * @param {Day} today
 * @param {readonly number[] | null} madeUpToday They count towards today's share.
 * @returns {Day | null} null if no prayer is owed
 */
export function finishDay(debts, pace, today, madeUpToday) {
  const daysNeeded = DUE_PRAYERS.map((prayer, place) => {
    const { owed } = debts[prayer];
    return owed && Math.ceil((owed + Math.min(madeUpToday?.[place] ?? 0, pace)) / pace);
  });
  const longest = Math.max(...daysNeeded);
  return longest > 0 ? addDays(today, longest - 1) : null;
}

/**
 * The share of all that was ever owed which has been made up, rounded down.
 * @param {Debts} debts
 */
export function percentMadeUp(debts) {
  const settled = DUE_PRAYERS.reduce(
    (sum, prayer) => sum + debts[prayer].madeUp - debts[prayer].surplus,
    0,
  );
  return percentOf({ prayed: settled, missed: prayersOwed(debts) });
}
