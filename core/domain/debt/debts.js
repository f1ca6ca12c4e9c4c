import { addDays } from '../calendar/days.js';
import { BLANK_MONTH, entriesOf } from '../entries/entries.js';
import { monthsToCount, spanOf } from '../entries/monthSpans.js';
import { firstUncountedDay } from '../entries/wrongClock.js';
import { ALL_PARTS, DUE_PRAYERS, SETTLED_BY, settledParts } from '../prayer/prayers.js';
import { prayersDueIn } from '../settings/mezhep.js';
import { countFasts, fastIndexesOf } from './fastDebt.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Journal, MonthEntries } from '../entries/entries.js'
 */

/** @typedef {(typeof DEBT_KINDS)[number]} DebtKind */

/**
 * `owed` is always `starting + missed - madeUp - fidye + surplus`.
 * @typedef {object} Debt
 * @property {number} owed
 * @property {number} starting
 * @property {number} missed
 * @property {number} madeUp
 * @property {number} fidye The fasts that fidye has taken off.
 * @property {number} surplus Make-ups that met no debt, and so cancelled nothing.
 */

/** @typedef {Record<DebtKind, Debt>} Debts */

/**
 * @typedef {object} DebtInput
 * @property {Journal} journal
 * @property {Record<DebtKind, number>} startingDebts
 * @property {Day | null} trackingStart
 * @property {Day} today
 * @property {HijriCalendar} calendar
 * @property {readonly { count: number, paidOn: Day }[]} fidyes Earliest first.
 * @property {import('../settings/mezhep.js').Mezhep} mezhep
 * @property {typeof MONTH_READERS} [readers] The same functions behind a cache, for a caller that has one.
 */

export const DEBT_KINDS = /** @type {const} */ ([...DUE_PRAYERS, 'fast']);

/**
 * The others always count 0.
 * @param {DebtInput['mezhep']} mezhep
 * @returns {DebtKind[]}
 */
export const kindsDueIn = (mezhep) => [...prayersDueIn(mezhep), 'fast'];

/** What a month does to one prayer's debt. `left` is owed after it if nothing was owed before.
 * @typedef {{ madeUp: number, missed: number, left: number }} Tally */

/**
 * A day's make-ups come before its misses, and cancel only what is already owed.
 * @param {MonthEntries} entries
 * @param {number} from
 * @param {number} to
 * @param {number} end These three are its `Span`.
 * @returns {Tally[]} in the order of `DUE_PRAYERS`
 */
function tallyPrayers(entries, from, to, end) {
  if (entries === BLANK_MONTH) {
    const missed = Math.max(to - from, 0);
    return DUE_PRAYERS.map(() => ({ madeUp: 0, missed, left: missed }));
  }
  const tallies = DUE_PRAYERS.map(() => ({ madeUp: 0, missed: 0, left: 0 }));
  for (let index = 0; index < end; index++) {
    const { makeUps } = entries[index];
    const settled = index >= from && index < to ? settledParts(entries[index]) : ALL_PARTS;
    for (let place = 0; place < tallies.length; place++) {
      const tally = tallies[place];
      const madeUp = makeUps ? makeUps[place] : 0;
      const missed = settled & SETTLED_BY[place] ? 0 : 1;
      tally.left = (tally.left > madeUp ? tally.left - madeUp : 0) + missed;
      tally.madeUp += madeUp;
      tally.missed += missed;
    }
  }
  return tallies;
}

/** Each depends on one month alone, so a tick need not run it for the others. */
export const MONTH_READERS = { tallyPrayers, fastIndexesOf };

/**
 * Either the earlier debt outlasts the month's make-ups, or the month ends as if there had been none.
 * @param {Debt} debt
 * @param {Tally} tally
 */
function addMonth(debt, { madeUp, missed, left }) {
  debt.owed = Math.max(debt.owed - madeUp + missed, left);
  debt.madeUp += madeUp;
  debt.missed += missed;
}

/**
 * @param {DebtInput} input
 * @param {Day} [uncounted] Records count up to the day before it.
 * @returns {Debts}
 */
export function countDebts(input, uncounted = firstUncountedDay(input.today)) {
  const { readers = MONTH_READERS } = input;
  const debts = /** @type {Debts} */ ({});
  for (const kind of DEBT_KINDS) {
    const starting = kindsDueIn(input.mezhep).includes(kind) ? input.startingDebts[kind] : 0;
    debts[kind] = { owed: starting, starting, missed: 0, madeUp: 0, fidye: 0, surplus: 0 };
  }
  const prayers = prayersDueIn(input.mezhep).map((prayer) => debts[prayer]);
  for (const month of monthsToCount(input)) {
    const { from, to, end } = spanOf(month, input, uncounted);
    const tallies = readers.tallyPrayers(entriesOf(input.journal, month), from, to, end);
    prayers.forEach((debt, place) => addMonth(debt, tallies[place]));
  }
  countFasts(debts.fast, input, uncounted, readers.fastIndexesOf);
  for (const debt of Object.values(debts))
    debt.surplus = debt.owed - debt.starting - debt.missed + debt.madeUp + debt.fidye;
  return debts;
}

/** @param {Debts} debts */
export const prayersOwed = (debts) =>
  DUE_PRAYERS.reduce((sum, prayer) => sum + debts[prayer].owed, 0);

/**
 * What was still owed after a day's make-ups, and before its own misses.
 * @param {DebtInput} input
 * @param {Day} day
 */
export const debtsDuring = (input, day) => countDebts({ ...input, today: day }, addDays(day, 1));
