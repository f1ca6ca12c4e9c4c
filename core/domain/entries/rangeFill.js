// Filling a range of past days. It only adds.
import {
  addDays,
  dayAt,
  daysBefore,
  monthLength,
  monthOf,
  monthsBetween,
  toDayNumber,
} from '../calendar/days.js';
import { dayNumberToHijri } from '../calendar/hijri.js';
import { countDebts } from '../debt/debts.js';
import { NO_EXEMPT_RECORD, exemptionOf } from '../exemption/exemptDays.js';
import { isFastAllowed } from '../fasting/fasts.js';
import { offersCuma, partsToAdd } from '../prayer/prayers.js';
import { entriesOf } from './entries.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { DebtInput } from '../debt/debts.js'
 * @import { Entry } from './entries.js'
 * @import { Ticks } from '../prayer/prayers.js'
 * @import { Gender } from '../settings/preferences.js'
 */
/** @typedef {{ first: Day, last: Day, kind: (typeof FILL_KINDS)[number] }} Fill */
/** @typedef {DebtInput & { gender: Gender | null }} FillInput */
/** What one day gains, with its place in its month. @typedef {{ index: number, ticks: Ticks }} Addition */

export const FILL_KINDS = /** @type {const} */ (['due', 'withSunnahs', 'exempt', 'fast']);

/** What each kind of fill marks on a day, besides any ticks. @type {Record<Fill['kind'], Partial<Entry>>} */
const MARKS = {
  due: {},
  withSunnahs: {},
  exempt: exemptionOf({ ...NO_EXEMPT_RECORD, marked: true }, false),
  fast: { fast: 'kept' },
};

/** @param {Month} month @param {Fill['kind']} kind @param {FillInput} input
 * @returns {(entry: Entry, index: number) => Addition | null} */
function adderFor(month, kind, { calendar, gender }) {
  if (kind === 'exempt') return (entry, index) => (entry.exempt ? null : { index, ticks: 0 });
  if (kind === 'fast') {
    const first = toDayNumber(dayAt(month, 0));
    return (entry, index) => {
      const hijri =
        !entry.fast && !entry.exemptFromFast && dayNumberToHijri(first + index, calendar);
      return hijri && isFastAllowed('kept', hijri) ? { index, ticks: 0 } : null;
    };
  }
  const cumaDays = Array.from({ length: 7 }, (_, index) => offersCuma(dayAt(month, index), gender));
  return (entry, index) => {
    const ticks = partsToAdd(entry.ticks, {
      withCuma: cumaDays[index % 7],
      withSunnahs: kind === 'withSunnahs',
      skipped: entry.exemptParts,
    });
    return ticks ? { index, ticks } : null;
  };
}

/** A month's days up to yesterday or, if it has none, those of the last month that has.
 * @param {Month} month @param {Day} today */
export function pastDaysOf(month, today) {
  const [last] = [dayAt(month, monthLength(month) - 1), addDays(today, -1)].sort();
  return { first: dayAt(monthOf(last), 0), last };
}

/** @param {Fill} fill */
export const monthsOfFill = ({ first, last }) => monthsBetween(monthOf(first), monthOf(last));

/** @param {Month} month @param {Fill} fill @param {FillInput} input @returns {Addition[]} */
export function additionsIn(month, { first, last, kind }, input) {
  const entries = entriesOf(input.journal, month);
  const additionTo = adderFor(month, kind, input);
  const end = Math.min(daysBefore(addDays(last, 1), month), daysBefore(input.today, month));
  const additions = [];
  for (let index = daysBefore(first, month); index < end; index++) {
    const addition = !entries[index].unreadable && additionTo(entries[index], index);
    if (addition) additions.push(addition);
  }
  return additions;
}

/** How many days a fill would change, and the debts after it. @param {Fill} fill @param {FillInput} input */
export function previewFill(fill, input) {
  const journal = new Map(input.journal);
  let dayCount = 0;
  for (const month of monthsOfFill(fill)) {
    const additions = additionsIn(month, fill, input);
    if (additions.length === 0) continue;
    const entries = [...entriesOf(journal, month)];
    for (const { index, ticks } of additions)
      entries[index] = {
        ...entries[index],
        ...MARKS[fill.kind],
        ticks: entries[index].ticks | ticks,
      };
    journal.set(month, entries);
    dayCount += additions.length;
  }
  return { dayCount, debts: countDebts({ ...input, journal }) };
}
