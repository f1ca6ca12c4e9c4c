import { cachePerInput } from '../cachePerInput.js';
import { addDays, dayAt, toDayNumber } from '../calendar/days.js';
import { dayNumberToHijri } from '../calendar/hijri.js';
import { BLANK_MONTH, entriesOf } from '../entries/entries.js';
import { spanOf } from '../entries/monthSpans.js';
import { firstUncountedDay } from '../entries/wrongClock.js';
import { countedFast, owesFast } from '../fasting/fasts.js';
import { ALL_PARTS, DUE_PRAYERS, SETTLED_BY, settledParts } from '../prayer/prayers.js';
import { cachePerYear } from '../yearSums.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Entry, Journal } from '../entries/entries.js'
 */

/** @typedef {(typeof DEBT_KINDS)[number]} DebtKind */

/**
 * `owed` is always `starting + missed - madeUp + surplus`.
 * @typedef {object} Debt
 * @property {number} owed
 * @property {number} starting
 * @property {number} missed
 * @property {number} madeUp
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
 */

/**
 * What a run of days does to any debt `x` that enters it: `max(x + missed - madeUp, floor)`.
 * The rule for one day has that form and keeps it when chained, so a year is summed up once
 * and a tick recounts only its own year.
 * @typedef {{ missed: number, madeUp: number, floor: number }} DebtChange
 */

/** @typedef {{ dayNumber: number, entry: Entry }} FastDay */

export const DEBT_KINDS = /** @type {const} */ ([...DUE_PRAYERS, 'fast']);

/** @param {DebtChange} change @param {number} madeUp @param {number} missed */
function addDay(change, madeUp, missed) {
  change.floor = (change.floor > madeUp ? change.floor - madeUp : 0) + missed;
  change.madeUp += madeUp;
  change.missed += missed;
}

/** @returns {DebtChange} */
const noChange = () => ({ missed: 0, madeUp: 0, floor: 0 });

/** @param {DebtChange[]} changes @param {Entry['makeUps']} makeUps @param {number} settled */
function addPrayers(changes, makeUps, settled) {
  for (let prayer = 0; prayer < changes.length; prayer++)
    addDay(changes[prayer], makeUps ? makeUps[prayer] : 0, settled & SETTLED_BY[prayer] ? 0 : 1);
}

/** What of a year holds in any Hijri calendar: the prayers' changes, and the days with a fast to count. */
const sumUpYears = cachePerYear((months, input, uncounted) => {
  const prayers = DUE_PRAYERS.map(noChange);
  /** @type {FastDay[]} */
  const fastDays = [];
  for (const month of months) {
    const entries = entriesOf(input.journal, month);
    const { from, to, end } = spanOf(month, input, uncounted);
    if (entries === BLANK_MONTH) {
      for (const change of prayers) addDay(change, 0, Math.max(to - from, 0));
      continue;
    }
    const first = toDayNumber(dayAt(month, 0));
    for (let index = 0; index < end; index++) {
      const entry = entries[index];
      addPrayers(
        prayers,
        entry.makeUps,
        index >= from && index < to ? settledParts(entry) : ALL_PARTS,
      );
      if (entry.fast || entry.exemptFromFast) fastDays.push({ dayNumber: first + index, entry });
    }
  }
  return { prayers, fastDays };
});

/** @param {FastDay[]} fastDays @param {HijriCalendar} calendar */
function sumUpFasts(fastDays, calendar) {
  const change = noChange();
  for (const { dayNumber, entry } of fastDays) {
    const hijri = dayNumberToHijri(dayNumber, calendar);
    if (!hijri) continue;
    const fast = countedFast(entry, hijri);
    addDay(change, Number(fast === 'madeUp'), Number(owesFast(fast, hijri)));
  }
  return change;
}

/** Only fasts are counted again when the Hijri calendar changes. */
const fastChangesIn = cachePerInput(
  /** @param {HijriCalendar} calendar */ (calendar) =>
    cachePerInput(/** @param {FastDay[]} days */ (days) => sumUpFasts(days, calendar)),
);

/** @param {number} starting @param {DebtChange[]} changes In order. @returns {Debt} */
function debtAfter(starting, changes) {
  const debt = { owed: starting, starting, missed: 0, madeUp: 0, surplus: 0 };
  for (const { missed, madeUp, floor } of changes) {
    debt.owed = Math.max(debt.owed + missed - madeUp, floor);
    debt.missed += missed;
    debt.madeUp += madeUp;
  }
  debt.surplus = debt.owed - starting - debt.missed + debt.madeUp;
  return debt;
}

/** @param {DebtInput} input @param {Day} [uncounted] Records count up to the day before it.
 * @returns {Debts} */
export function countDebts(input, uncounted = firstUncountedDay(input.today)) {
  const years = sumUpYears(input, uncounted);
  const fastChangeOf = fastChangesIn(input.calendar);
  const debts = DEBT_KINDS.map((kind, place) => {
    const changes = years.map(({ prayers, fastDays }) =>
      kind === 'fast' ? fastChangeOf(fastDays) : prayers[place],
    );
    return [kind, debtAfter(input.startingDebts[kind], changes)];
  });
  return /** @type {Debts} */ (Object.fromEntries(debts));
}

/** For a preview that needs no fasts. @param {DebtInput} input */
export function countPrayersOwed(input) {
  const years = sumUpYears(input, firstUncountedDay(input.today));
  return DUE_PRAYERS.reduce((sum, prayer, place) => {
    const changes = years.map(({ prayers }) => prayers[place]);
    return sum + debtAfter(input.startingDebts[prayer], changes).owed;
  }, 0);
}

/** @param {Debts} debts */
export const prayersOwed = (debts) =>
  DUE_PRAYERS.reduce((sum, prayer) => sum + debts[prayer].owed, 0);

/** What was still owed after a day's make-ups, and before its own misses.
 * @param {DebtInput} input @param {Day} day */
export const debtsDuring = (input, day) => countDebts({ ...input, today: day }, addDays(day, 1));
