// A day's fast and its "Özel hâl".
import { FAST_STATUSES } from '../../domain/fasting/fasts.js';
import { defineField, oneOf } from '../fields.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { readRecords, setValue } from '../pages.js';
import { DEFAULT_VALUE } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries.js'
 * @import { FastStatus } from '../../domain/fasting/fasts.js'
 * @import { Page } from '../pages.js'
 */

const CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };

/** @param {string} day A pattern for the month's day ids. */
export const fastFields = (day) => ({
  fast: defineField({ id: day, idLength: DAY_ID_LENGTH, value: oneOf(Object.values(CODES)) }),
  exempt: defineField({ id: day, idLength: DAY_ID_LENGTH }),
});

/** @param {Page} page @param {Entry[]} entries */
export function readFasts(page, entries) {
  for (const { id, value } of readRecords(page, 'fast')) {
    entries[dayIndex(id)].fast = FAST_STATUSES.find((status) => CODES[status] === value) ?? null;
  }
  for (const { id, value } of readRecords(page, 'exempt'))
    entries[dayIndex(id)].exempt = value !== null;
}

/** @param {Day} day @param {FastStatus | null} status */
export const editFast = (day, status) => setValue('fast', dayId(day), status && CODES[status]);

/** @param {Day} day @param {boolean} exempt */
export const editExempt = (day, exempt) =>
  setValue('exempt', dayId(day), exempt ? DEFAULT_VALUE : null);
