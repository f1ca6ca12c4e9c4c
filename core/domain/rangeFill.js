// Filling a range of past days. It only adds.
import {
  addDays,
  dateOf,
  dayAt,
  daysIn,
  monthLength,
  monthOf,
  monthsBetween,
} from './calendar/days.js';
import { toHijri } from './calendar/hijri.js';
import { countDebts } from './debt.js';
import { entriesOf } from './entries.js';
import { NO_EXEMPT_RECORD, exemptionOf } from './exemption/exemptDays.js';
import { isFastAllowed } from './fasting/fasts.js';
import { offersCuma, partsToAdd } from './prayer/prayers.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { DebtInput } from './debt.js'
 * @import { Entry } from './entries.js'
 * @import { Gender } from './preferences.js'
 */
/** @typedef {{ first: Day, last: Day, kind: (typeof FILL_KINDS)[number] }} Fill */
/** @typedef {DebtInput & { gender: Gender | null }} FillInput */
/** What one day gains. @typedef {Partial<Entry> & { day: Day }} Addition */

export const FILL_KINDS = /** @type {const} */ (['due', 'withSunnahs', 'exempt', 'fast']);

const WHOLLY_EXEMPT = exemptionOf({ ...NO_EXEMPT_RECORD, marked: true }, false);

/** @param {Day} day @param {Entry} entry @param {Fill['kind']} kind @param {FillInput} input
 * @returns {Addition | null} */
function additionTo(day, entry, kind, { calendar, gender }) {
  if (kind === 'exempt') return entry.exempt ? null : { day, ...WHOLLY_EXEMPT };
  if (kind === 'fast') {
    const hijri = !entry.fast && !entry.exemptFromFast && toHijri(day, calendar);
    return hijri && isFastAllowed('kept', hijri) ? { day, fast: 'kept' } : null;
  }
  const ticks = partsToAdd(entry.ticks, {
    withCuma: offersCuma(day, gender),
    withSunnahs: kind === 'withSunnahs',
    skipped: entry.exemptParts,
  });
  return ticks ? { day, ticks } : null;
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
  return daysIn(month).flatMap((day, index) => {
    const isOpen = day >= first && day <= last && day < input.today && !entries[index].unreadable;
    return (isOpen && additionTo(day, entries[index], kind, input)) || [];
  });
}

/** How many days a fill would change, and the debts after it. @param {Fill} fill @param {FillInput} input */
export function previewFill(fill, input) {
  const journal = new Map(input.journal);
  let dayCount = 0;
  for (const month of monthsOfFill(fill)) {
    const additions = additionsIn(month, fill, input);
    if (additions.length === 0) continue;
    const entries = [...entriesOf(journal, month)];
    for (const { day, ticks = 0, ...gained } of additions) {
      const entry = entries[dateOf(day) - 1];
      entries[dateOf(day) - 1] = { ...entry, ...gained, ticks: entry.ticks | ticks };
    }
    journal.set(month, entries);
    dayCount += additions.length;
  }
  return { dayCount, debts: countDebts({ ...input, journal }) };
}
