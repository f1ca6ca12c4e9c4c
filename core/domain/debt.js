import { cachePerInput } from './cachePerInput.js';
import { addDays, dayAt, toDayNumber } from './calendar/days.js';
import { dayNumberToHijri } from './calendar/hijri.js';
import { countedFast, owesFast } from './fasting/fasts.js';
import { createMonthFold } from './monthFold.js';
import { cachePerSpan, monthsToCount } from './monthSpans.js';
import { ALL_PARTS, DUE_PRAYERS, SETTLED_BY, settledParts } from './prayer/prayers.js';
import { firstUncountedDay } from './wrongClock.js';

/**
 * @import { Day, Month } from './calendar/days.js'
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

/** What of a month holds in any Hijri calendar: the prayers' changes, and the days with a fast to count. */
const sumUpMonth = cachePerSpan(
  /** @returns {{ prayers: DebtChange[], fastDays: FastDay[] }} */ (
    entries,
    { from, to, end },
    month,
  ) => {
    const first = toDayNumber(dayAt(month, 0));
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
      if (entry.fast || entry.exemptFromFast) fastDays.push({ dayNumber: first + index, entry });
    }
    return { prayers, fastDays };
  },
);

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

/** @param {number} owed @param {DebtChange} change */
const applyChange = (owed, { missed, madeUp, floor }) => Math.max(owed + missed - madeUp, floor);

/** @param {DebtChange} first @param {DebtChange} then @returns {DebtChange} */
const chain = (first, then) => ({
  missed: first.missed + then.missed,
  madeUp: first.madeUp + then.madeUp,
  floor: applyChange(first.floor, then),
});

const NO_CHANGE = noChange();
const NO_PRAYER_CHANGES = DUE_PRAYERS.map(() => NO_CHANGE);
const foldPrayers = createMonthFold(NO_PRAYER_CHANGES);

/** Only fasts are counted again when the Hijri calendar changes. */
const fastCountersIn = cachePerInput(
  /** @param {HijriCalendar} calendar */ (calendar) => ({
    foldFasts: createMonthFold(NO_CHANGE),
    changeOf: cachePerInput(/** @param {FastDay[]} days */ (days) => sumUpFasts(days, calendar)),
  }),
);

/** @param {DebtInput} input @param {Day} uncounted @param {readonly Month[]} months */
function prayerChanges(input, uncounted, months) {
  const basis = `${input.trackingStart} ${input.today} ${uncounted}`;
  const steps = foldPrayers(input.journal, months, basis, (before, month) =>
    sumUpMonth(month, input, uncounted).prayers.map((then, place) => chain(before[place], then)),
  );
  return steps.at(-1)?.result ?? NO_PRAYER_CHANGES;
}

/** @param {DebtInput} input @param {Day} uncounted @param {readonly Month[]} months */
function fastChange(input, uncounted, months) {
  const { foldFasts, changeOf } = fastCountersIn(input.calendar);
  const steps = foldFasts(input.journal, months, uncounted, (before, month) => {
    const { fastDays } = sumUpMonth(month, input, uncounted);
    return fastDays.length > 0 ? chain(before, changeOf(fastDays)) : before;
  });
  return steps.at(-1)?.result ?? NO_CHANGE;
}

/** @param {DebtInput} input @param {Day} [uncounted] Records count up to the day before it.
 * @returns {Debts} */
export function countDebts(input, uncounted = firstUncountedDay(input.today)) {
  const months = monthsToCount(input);
  const changes = [
    ...prayerChanges(input, uncounted, months),
    fastChange(input, uncounted, months),
  ];
  const debts = DEBT_KINDS.map((kind, place) => {
    const { missed, madeUp } = changes[place];
    const starting = input.startingDebts[kind];
    const owed = applyChange(starting, changes[place]);
    return [kind, { owed, starting, missed, madeUp, surplus: owed - starting - missed + madeUp }];
  });
  return /** @type {Debts} */ (Object.fromEntries(debts));
}

/** For a preview that needs no fasts. @param {DebtInput} input */
export const countPrayersOwed = (input) =>
  prayerChanges(input, firstUncountedDay(input.today), monthsToCount(input)).reduce(
    (sum, change, place) => sum + applyChange(input.startingDebts[DUE_PRAYERS[place]], change),
    0,
  );

/** @param {Debts} debts */
export const prayersOwed = (debts) =>
  DUE_PRAYERS.reduce((sum, prayer) => sum + debts[prayer].owed, 0);

/** What was still owed after a day's make-ups, and before its own misses.
 * @param {DebtInput} input @param {Day} day */
export const debtsDuring = (input, day) => countDebts({ ...input, today: day }, addDays(day, 1));
