import { FAST_STATUSES } from '../../domain/fasting/fasts.js';
import { defineField, oneOf } from '../fields.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { readRecords, readValue, setValue, setValues } from '../pages.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries.js'
 * @import { FastStatus } from '../../domain/fasting/fasts.js'
 * @import { Edit, Page } from '../pages.js'
 */

const CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };

/** @param {string} day A pattern for the month's day ids. */
export const fastFields = (day) => ({
  // `ek` and `eq` are excused days that remember the fast which "Özel hâl" voided.
  fast: defineField({
    id: day,
    idLength: DAY_ID_LENGTH,
    value: oneOf([...Object.values(CODES), 'e[kq]']),
  }),
});

/** @param {Page} page @param {Entry[]} entries */
export function readFasts(page, entries) {
  for (const { id, value } of readRecords(page, 'fast')) {
    entries[dayIndex(id)].fast =
      FAST_STATUSES.find((status) => CODES[status] === value?.[0]) ?? null;
  }
}

/** @param {Day} day @param {FastStatus | null} status */
export const editFast = (day, status) => setValue('fast', dayId(day), status && CODES[status]);

/** @param {Day[]} days Of one month. */
export const markFastsKept = (days) =>
  setValues(
    'fast',
    days.map((day) => [dayId(day), CODES.kept]),
  );

/** @param {Day} day @param {(code: string) => string} change @returns {Edit} */
const editCode = (day, change) => (page, now) => {
  const code = readValue(page, 'fast', dayId(day));
  return code ? setValue('fast', dayId(day), change(code))(page, now) : page;
};

/** @param {Day} day */
export const voidFast = (day) => editCode(day, (code) => code.replace(/^[kq]$/, 'e$&'));

/** @param {Day} day */
export const restoreVoidedFast = (day) => editCode(day, (code) => code.slice(-1));
