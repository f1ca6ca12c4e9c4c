import { cachePerInput } from './cachePerInput.js';
import { addDays, dayAt } from './calendar/days.js';
import { toHijri } from './calendar/hijri.js';
import { countedFast, owesFast } from './fasting/fasts.js';
import { cachePerSpan, monthsToCount } from './monthSpans.js';
import { ALL_PARTS, DUE_PRAYERS, SETTLED_BY, settledParts } from './prayer/prayers.js';
import { firstUncountedDay } from './wrongClock.js';

/**
 * @import { Day } from './calendar/days.js'
 * @import { HijriCalendar } from './calendar/hijri.js'
 * @import { Entry, Journal } from './entries.js'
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
 * The rule for one day has that form and keeps it when chained, so a month is summed up once
 * and a tick recounts only its own month.
 * @typedef {{ missed: number, madeUp: number, floor: number }} DebtChange
 */

/** @typedef {{ day: Day, entry: Entry }} FastDay */

export const DEBT_KINDS = /** @type {const} */ ([...DUE_PRAYERS, 'fast']);

/** @param {DebtChange} change @param {number} madeUp @param {number} missed */
function addDay(change, madeUp, missed) {
  change.floor = (change.floor > madeUp ? change.floor - madeUp : 0) + missed;
  change.madeUp += madeUp;
  change.missed += missed;
}

/** @returns {DebtChange} */
const noChange = () => ({ missed: 0, madeUp: 0, floor: 0 });

/** What of a month holds in any Hijri calendar: the prayers' changes, and the days with a fast to count. */
const sumUpMonth = cachePerSpan((entries, { from, to, end }, month) => {
  const prayers = DUE_PRAYERS.map(noChange);
  /** @type {FastDay[]} */
  const fastDays = [];
  for (let index = 0; index < end; index++) {
    const entry = entries[index];
    const settled = index >= from && index < to ? settledParts(entry) : ALL_PARTS;
    for (let prayer = 0; prayer < prayers.length; prayer++) {
      const madeUp = entry.makeUps ? entry.makeUps[prayer] : 0;
      const missed = settled & SETTLED_BY[prayer] ? 0 : 1;
      if (madeUp || missed) addDay(prayers[prayer], madeUp, missed);
    }
    if (entry.fast || entry.exemptFromFast) fastDays.push({ day: dayAt(month, index), entry });
  }
  return { prayers, fastDays };
});

/** @param {FastDay[]} fastDays @param {HijriCalendar} calendar */
function sumUpFasts(fastDays, calendar) {
  const change = noChange();
  for (const { day, entry } of fastDays) {
    const hijri = toHijri(day, calendar);
    if (!hijri) continue;
    const fast = countedFast(entry, hijri);
    addDay(change, Number(fast === 'madeUp'), Number(owesFast(fast, hijri)));
  }
  return change;
}

const fastChangesIn = cachePerInput(
  /** @param {HijriCalendar} calendar */ (calendar) =>
    cachePerInput(/** @param {FastDay[]} fastDays */ (fastDays) => sumUpFasts(fastDays, calendar)),
);

/** @param {DebtInput} input @param {Day} [uncounted] Records count up to the day before it.
 * @returns {Debts} */
export function countDebts(input, uncounted = firstUncountedDay(input.today)) {
  const fastChangeOf = fastChangesIn(input.calendar);
  const months = monthsToCount(input).map((month) => sumUpMonth(month, input, uncounted));
  const debts = DEBT_KINDS.map((kind, index) => {
    const starting = input.startingDebts[kind];
    let [owed, missed, madeUp] = [starting, 0, 0];
    for (const { prayers, fastDays } of months) {
      const change = kind === 'fast' ? fastChangeOf(fastDays) : prayers[index];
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

/** What was still owed after a day's make-ups, and before its own misses.
 * @param {DebtInput} input @param {Day} day */
export const debtsDuring = (input, day) => countDebts({ ...input, today: day }, addDays(day, 1));
