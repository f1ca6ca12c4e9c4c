import { addDays, addMonths, dateOf, monthLength, monthOf } from './calendar/days.js';
import { entriesOf, entryOf } from './entries.js';
import { countedFast, owesFast } from './fasting/fasts.js';
import {
  DUE_PRAYERS,
  SETTLED_BY,
  isPrayed,
  isTrackedAndOver,
  owesUnticked,
} from './prayer/prayers.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { Journal, MonthEntries } from './entries.js'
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

/** Prayers can be missed at the indexes from `from` up to, but not including, `to`.
 * @param {MonthEntries} entries @param {number} from @param {number} to @returns {DebtChange[]} */
function sumUpMonth(entries, from, to) {
  const changes = DEBT_KINDS.map(() => ({ missed: 0, madeUp: 0, floor: 0 }));
  entries.forEach((entry, index) => {
    const due = index >= from && index < to && owesUnticked(entry);
    for (let prayer = 0; prayer < FAST; prayer++) {
      const madeUp = entry.makeUps ? entry.makeUps[prayer] : 0;
      const missed = due && !(entry.ticks & SETTLED_BY[prayer]) ? 1 : 0;
      if (madeUp || missed) addDay(changes[prayer], madeUp, missed);
    }
    const fast = countedFast(entry);
    if (fast) addDay(changes[FAST], Number(fast.status === 'madeUp'), Number(owesFast(fast)));
  });
  return changes;
}

/** @type {WeakMap<MonthEntries, Map<number, DebtChange[]>>} */
const summedMonths = new WeakMap();

/** @param {Month} month @param {DebtInput} input */
function changesIn(month, { journal, trackingStart, today }) {
  /** How many of the month's days come before `day`. @param {Day} day */
  const daysBefore = (day) => {
    if (monthOf(day) === month) return dateOf(day) - 1;
    return day > month ? monthLength(month) : 0;
  };
  const entries = entriesOf(journal, month);
  const from = daysBefore(trackingStart ?? today);
  const to = daysBefore(today);

  const bySpan = summedMonths.get(entries) ?? new Map();
  const span = from * 32 + to;
  if (!bySpan.has(span)) summedMonths.set(entries, bySpan.set(span, sumUpMonth(entries, from, to)));
  return /** @type {DebtChange[]} */ (bySpan.get(span));
}

/** The last run of tracked months asked for, since a tick never changes it. */
let tracked = { first: '', last: '', months: /** @type {Month[]} */ ([]) };

/** Every month that is tracked or has records, in order. @param {DebtInput} input */
function monthsToCount({ journal, trackingStart, today }) {
  const [first, last] = [monthOf(trackingStart ?? today), monthOf(today)];
  if (first !== tracked.first || last !== tracked.last) {
    tracked = { first, last, months: [] };
    for (let month = first; month <= last; month = addMonths(month, 1)) tracked.months.push(month);
  }
  const untracked = [...journal.keys()].filter((month) => month < first || month > last);
  return untracked.length > 0 ? [...untracked, ...tracked.months].sort() : tracked.months;
}

/** @param {DebtInput} input @returns {Debts} */
export function countDebts(input) {
  const months = monthsToCount(input).map((month) => changesIn(month, input));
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

/** Whether yesterday's yatsı or vitir, which may be prayed until dawn, is still owed.
 * @param {DebtInput} input @param {Debts} debts */
export function owesLastNight({ journal, trackingStart, today }, debts) {
  const yesterday = addDays(today, -1);
  const entry = entryOf(journal, yesterday);
  return (
    isTrackedAndOver(yesterday, trackingStart, today) &&
    owesUnticked(entry) &&
    /** @type {const} */ (['yatsi', 'vitir']).some(
      (prayer) => !isPrayed(entry.ticks, prayer) && debts[prayer].owed > 0,
    )
  );
}
