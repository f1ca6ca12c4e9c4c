import { FAST_STATUSES } from '../../domain/fasting/fasts.js';
import { eachDayValue } from '../dayTables.js';
import { BY_DAY, defineField, oneOf } from '../fields.js';
import { dayId } from '../keys.js';
import { readValue, setValue, setValues } from '../pages.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries/entries.js'
 * @import { FastStatus } from '../../domain/fasting/fasts.js'
 * @import { Edit, Page } from '../pages.js'
 */

const CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };
const STATUS_BY_CODE = new Map(FAST_STATUSES.map((status) => [CODES[status], status]));

export const FAST_FIELDS = {
  // `ek` and `eq` are excused days that remember the fast which "Özel hâl" voided.
  fast: defineField({ ...BY_DAY, value: oneOf([...Object.values(CODES), 'e[kq]']) }),
};

/** @param {Page} page @param {Entry[]} entries */
export const readFasts = (page, entries) =>
  eachDayValue(page.get('fast'), (index, code) => {
    entries[index].fast = STATUS_BY_CODE.get(code[0]) ?? null;
  });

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
