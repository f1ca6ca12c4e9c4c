import { FAST_STATUSES } from '../../domain/fasting/fasts.js';
import { eachDay, writeDays } from '../dayFields.js';
import { defineField, oneOf } from '../fields.js';
import { dayId } from '../keys.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { DayChange, Entry } from '../../domain/entries/entries.js'
 * @import { FastStatus } from '../../domain/fasting/fasts.js'
 * @import { Edit, Page } from '../pages.js'
 */

const CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };
const STATUS_BY_CODE = new Map(FAST_STATUSES.map((status) => [CODES[status], status]));

// Release 0.2.0 wrote `ek` and `eq` for excused days, to remember the fast which "Özel hâl" voided.
const FAST = defineField('fast', oneOf([...Object.values(CODES), 'ek', 'eq']));

/**
 * @param {Page} page
 * @param {Entry[]} entries
 */
export const readFasts = (page, entries) =>
  eachDay(FAST, page, entries, (entry, code) => (entry.fast = STATUS_BY_CODE.get(code[0]) ?? null));

/**
 * @param {Day} day
 * @param {FastStatus | null} status
 */
export const editFast = (day, status) => FAST.set(status && CODES[status], dayId(day));

/** @param {DayChange[]} changes */
export const writeFasts = (changes) => writeDays(FAST, changes, ({ fast }) => fast && CODES[fast]);

/**
 * @param {Day} day
 * @returns {Edit}
 */
export const restoreVoidedFast = (day) => (page, now) => {
  const code = FAST.read(page, dayId(day));
  return code ? FAST.set(code.slice(-1), dayId(day))(page, now) : page;
};
