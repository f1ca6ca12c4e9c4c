import { cachePerInput } from './cachePerInput.js';
import { dateOf, dayAt, monthLength, monthOf, monthsBetween } from './calendar/days.js';
import { toHijri } from './calendar/hijri.js';
import { entriesOf } from './entries.js';
import { countedFast, owesFast } from './fasting/fasts.js';
import { DUE_PRAYERS, SETTLED_BY, owesUnticked } from './prayer/prayers.js';
import { firstUncountedDay } from './wrongClock.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { Journal } from './entries.js'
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
 * @property {import('./calendar/hijri.js').HijriCalendar} calendar
 */

/**
 * What a run of days does to any debt `x` that enters it: `max(x + missed - madeUp, floor)`.
 * The rule for one day has that form and keeps it when chained, so a month is summed up once
 * and a tick recounts only its own month.
 * @typedef {{ missed: number, madeUp: number, floor: number }} DebtChange
 */

export const DEBT_KINDS = /** @type {const} */ ([...DUE_PRAYERS, 'fast']);
const FAST = DEBT_KINDS.indexOf('fast');

/** @param {DebtChange} change @param {number} madeUp @param {number} missed */
function addDay(change, madeUp, missed) {
  change.floor = (change.floor > madeUp ? change.floor - madeUp : 0) + missed;
  change.madeUp += madeUp;
  change.missed += missed;
}

/**
 * Which days of a month count, as indexes that end before their limit: prayers can be missed
 * `from` … `to`, and records count up to `end`.
 * @typedef {{ from: number, to: number, end: number }} Span
 */

/** @param {Month} month @param {Span} span @param {DebtInput} input @returns {DebtChange[]} */
function sumUpMonth(month, { from, to, end }, { journal, calendar }) {
  const entries = entriesOf(journal, month);
  const changes = DEBT_KINDS.map(() => ({ missed: 0, madeUp: 0, floor: 0 }));
  for (let index = 0; index < end; index++) {
    const entry = entries[index];
    const due = index >= from && index < to && owesUnticked(entry);
    for (let prayer = 0; prayer < FAST; prayer++) {
      const madeUp = entry.makeUps ? entry.makeUps[prayer] : 0;
      const missed = due && !(entry.ticks & SETTLED_BY[prayer]) ? 1 : 0;
      if (madeUp || missed) addDay(changes[prayer], madeUp, missed);
    }
    const hijri = (entry.fast || entry.exempt) && toHijri(dayAt(month, index), calendar);
    if (hijri) {
      const fast = countedFast(entry, hijri);
      addDay(changes[FAST], Number(fast === 'madeUp'), Number(owesFast(fast, hijri)));
    }
  }
  return changes;
}

/** For each calendar and each month's entries, the sums by span. */
const summedMonths = cachePerInput(() =>
  cachePerInput(() => /** @type {Map<number, DebtChange[]>} */ (new Map())),
);

/** @param {Month} month @param {Day} uncounted @param {DebtInput} input */
function changesIn(month, uncounted, input) {
  const { journal, trackingStart, today, calendar } = input;
  const length = monthLength(month);
  /** How many of the month's days come before `day`. @param {Day} day */
  const daysBefore = (day) => {
    if (day.startsWith(month)) return dateOf(day) - 1;
    return day > month ? length : 0;
  };
  const span = {
    from: daysBefore(trackingStart ?? today),
    to: daysBefore(today),
    end: daysBefore(uncounted),
  };
  const bySpan = summedMonths(calendar)(entriesOf(journal, month));
  const key = (span.from * 32 + span.to) * 32 + span.end;
  const changes = bySpan.get(key) ?? sumUpMonth(month, span, input);
  bySpan.set(key, changes);
  return changes;
}

/** The last run of tracked months asked for, since a tick never changes it. */
let tracked = { first: '', last: '', months: /** @type {Month[]} */ ([]) };

/** Every month that is tracked or has records, in order. @param {DebtInput} input */
function monthsToCount({ journal, trackingStart, today }) {
  const [first, last] = [monthOf(trackingStart ?? today), monthOf(today)];
  if (first !== tracked.first || last !== tracked.last)
    tracked = { first, last, months: monthsBetween(first, last) };
  const untracked = [...journal.keys()].filter((month) => month < first || month > last);
  return untracked.length > 0 ? [...untracked, ...tracked.months].sort() : tracked.months;
}

/** @param {DebtInput} input @returns {Debts} */
export function countDebts(input) {
  const uncounted = firstUncountedDay(input.today);
  const months = monthsToCount(input).map((month) => changesIn(month, uncounted, input));
  const debts = DEBT_KINDS.map((kind, index) => {
    const starting = input.startingDebts[kind];
    let [owed, missed, madeUp] = [starting, 0, 0];
    for (const changes of months) {
      const change = changes[index];
      owed = Math.max(owed + change.missed - change.madeUp, change.floor);
      missed += change.missed;
      madeUp += change.madeUp;
    }
    return [kind, { owed, starting, missed, madeUp, surplus: owed - starting - missed + madeUp }];
  });
  return /** @type {Debts} */ (Object.fromEntries(debts));
}

/** @param {Debts} debts */
export const prayersOwed = (debts) =>
  DUE_PRAYERS.reduce((sum, prayer) => sum + debts[prayer].owed, 0);
