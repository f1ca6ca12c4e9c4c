import { addDays } from '../calendar/days.js';
import { BLANK_MONTH, entriesOf } from '../entries/entries.js';
import { monthsToCount, spanOf } from '../entries/monthSpans.js';
import { firstUncountedDay } from '../entries/wrongClock.js';
import { ALL_PARTS, DUE_PRAYERS, SETTLED_BY, settledParts } from '../prayer/prayers.js';
import { prayersDueIn } from '../settings/mezhep.js';
import { countFasts } from './fastDebt.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Journal, MonthEntries } from '../entries/entries.js'
 * @import { Span } from '../entries/monthSpans.js'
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
 */

export const DEBT_KINDS = /** @type {const} */ ([...DUE_PRAYERS, 'fast']);

/**
 * The others always count 0.
 * @param {DebtInput['mezhep']} mezhep
 * @returns {DebtKind[]}
 */
export const kindsDueIn = (mezhep) => [...prayersDueIn(mezhep), 'fast'];

/**
 * A day's make-ups come before its misses, and cancel only what is already owed.
 * @param {Debt} debt
 * @param {number} madeUp
 * @param {number} missed
 */
function addDay(debt, madeUp, missed) {
  debt.owed = (debt.owed > madeUp ? debt.owed - madeUp : 0) + missed;
  debt.madeUp += madeUp;
  debt.missed += missed;
}

/**
 * @param {Debt[]} debts In the order of `DUE_PRAYERS`.
 * @param {MonthEntries} entries
 * @param {Span} span
 */
function addPrayers(debts, entries, { from, to, end }) {
  if (entries === BLANK_MONTH) {
    for (const debt of debts) addDay(debt, 0, Math.max(to - from, 0));
    return;
  }
  for (let index = 0; index < end; index++) {
    const { makeUps } = entries[index];
    const settled = index >= from && index < to ? settledParts(entries[index]) : ALL_PARTS;
    for (let place = 0; place < debts.length; place++) {
      const madeUp = makeUps ? makeUps[place] : 0;
      const missed = settled & SETTLED_BY[place] ? 0 : 1;
      if (madeUp || missed) addDay(debts[place], madeUp, missed);
    }
  }
}

/**
 * @param {DebtInput} input
 * @param {Day} [uncounted] Records count up to the day before it.
 * @returns {Debts}
 */
export function countDebts(input, uncounted = firstUncountedDay(input.today)) {
  const debts = /** @type {Debts} */ ({});
  for (const kind of DEBT_KINDS) {
    const starting = kindsDueIn(input.mezhep).includes(kind) ? input.startingDebts[kind] : 0;
    debts[kind] = { owed: starting, starting, missed: 0, madeUp: 0, fidye: 0, surplus: 0 };
  }
  const prayers = prayersDueIn(input.mezhep).map((prayer) => debts[prayer]);
  for (const month of monthsToCount(input)) {
    const span = spanOf(month, input, uncounted);
    addPrayers(prayers, entriesOf(input.journal, month), span);
  }
  countFasts(debts.fast, input, uncounted);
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
