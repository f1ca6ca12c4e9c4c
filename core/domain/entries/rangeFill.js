// Filling a range of past days. It takes away no mark.
import {
  addDays,
  dateOf,
  dayAt,
  daysBefore,
  monthLength,
  monthOf,
  monthsBetween,
  toDayNumber,
} from '../calendar/days.js';
import { dayNumberToHijri } from '../calendar/hijri.js';
import { countDebts } from '../debt/debts.js';
import { FAST_STATUSES, isFastAllowed } from '../fasting/fasts.js';
import { ALL_PARTS, DUE_PRAYERS, offersCuma, partsToAdd, SETTLED_BY } from '../prayer/prayers.js';
import { entriesOf } from './entries.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { DebtInput } from '../debt/debts.js'
 * @import { DayChange, Entry } from './entries.js'
 * @import { DuePrayer, Ticks } from '../prayer/prayers.js'
 * @import { Gender } from '../settings/preferences.js'
 */
/**
 * @typedef {object} Fill
 * @property {Day} first
 * @property {Day} last
 * @property {(typeof FILL_KINDS)[number]} kind
 * @property {DuePrayer} [firstPrayer] An absence can begin and end within a day.
 * @property {DuePrayer} [lastPrayer]
 */
/** @typedef {DebtInput & { gender: Gender | null }} FillInput */

export const FILL_KINDS = /** @type {const} */ ([
  'due',
  'withSunnahs',
  ...FAST_STATUSES,
  'uncounted',
  'counted',
]);

/**
 * The due prayers of a day that lie outside the fill.
 * @param {Day} day
 * @param {Fill} fill
 */
function partsOutside(day, { first, last, firstPrayer, lastPrayer }) {
  const from = day === first && firstPrayer ? DUE_PRAYERS.indexOf(firstPrayer) : 0;
  const to = day === last && lastPrayer ? DUE_PRAYERS.indexOf(lastPrayer) : Infinity;
  return SETTLED_BY.reduce((parts, bits, at) => (at < from || at > to ? parts | bits : parts), 0);
}

/**
 * What a kind of fill makes of a day in this month. It gives null where there is nothing to add.
 * @param {Month} month
 * @param {Fill['kind']} kind
 * @param {FillInput} input
 * @returns {(entry: Entry, index: number, outside: Ticks) => Entry | null}
 */
function fillerFor(month, kind, { calendar, gender }) {
  if (kind === 'uncounted') {
    return (entry, _, outside) => {
      const uncountedParts = entry.uncountedParts | (ALL_PARTS & ~outside);
      return uncountedParts === entry.uncountedParts ? null : { ...entry, uncountedParts };
    };
  }
  if (kind === 'counted') {
    return (entry) =>
      entry.uncountedParts ? { ...entry, uncountedParts: 0, isCountedAgain: true } : null;
  }
  if (kind !== 'due' && kind !== 'withSunnahs') {
    const first = toDayNumber(dayAt(month, 0));
    return (entry, index) => {
      const hijri = dayNumberToHijri(first + index, calendar);
      const isOpen = !entry.fast && !entry.exemptFromFast;
      return isOpen && hijri && isFastAllowed(kind, hijri) ? { ...entry, fast: kind } : null;
    };
  }
  const cumaDays = Array.from({ length: 7 }, (_, index) => offersCuma(dayAt(month, index), gender));
  return (entry, index, outside) => {
    const added = partsToAdd(entry.ticks, {
      withCuma: cumaDays[index % 7],
      withSunnahs: kind === 'withSunnahs',
      skipped: entry.exemptParts | outside,
    });
    return added ? { ...entry, ticks: entry.ticks | added } : null;
  };
}

/**
 * A month's days up to yesterday or, if it has none, those of the last month that has.
 * @param {Month} month
 * @param {Day} today
 */
export function pastDaysOf(month, today) {
  const [last] = [dayAt(month, monthLength(month) - 1), addDays(today, -1)].sort();
  return { first: dayAt(monthOf(last), 0), last };
}

/** @param {Pick<Fill, 'first' | 'last'>} fill */
export const monthsOfFill = ({ first, last }) => monthsBetween(monthOf(first), monthOf(last));

/**
 * The days of one month that a fill changes. The preview counts these, and the store writes them.
 * @param {Month} month
 * @param {Fill} fill
 * @param {FillInput} input
 * @returns {DayChange[]}
 */
export function fillMonth(month, fill, input) {
  const { first, last, kind } = fill;
  const entries = entriesOf(input.journal, month);
  const fillDay = fillerFor(month, kind, input);
  const end = daysBefore(last < input.today ? addDays(last, 1) : input.today, month);
  const changes = [];
  for (let index = daysBefore(first, month); index < end; index++) {
    const [day, before] = [dayAt(month, index), entries[index]];
    const after = before.unreadable ? null : fillDay(before, index, partsOutside(day, fill));
    if (after) changes.push({ day, before, after });
  }
  return changes;
}

/**
 * How many days a fill would change, and the debts after it.
 * @param {Fill} fill
 * @param {FillInput} input
 */
export function previewFill(fill, input) {
  const journal = new Map(input.journal);
  let dayCount = 0;
  for (const month of monthsOfFill(fill)) {
    const entries = [...entriesOf(journal, month)];
    const changes = fillMonth(month, fill, input);
    for (const { day, after } of changes) entries[dateOf(day) - 1] = after;
    journal.set(month, entries);
    dayCount += changes.length;
  }
  return { dayCount, debts: countDebts({ ...input, journal }) };
}
