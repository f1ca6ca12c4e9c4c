// A day's fast and its "Özel hâl", each with the Hijri date under which it was marked.
import { zeroPad } from '../../domain/calendar/days.js';
import { FAST_STATUSES } from '../../domain/fasting/fasts.js';
import { defineField, oneOf } from '../fields.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { readRecords, setValue } from '../pages.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { HijriDate } from '../../domain/calendar/hijri.js'
 * @import { Entry } from '../../domain/entries.js'
 * @import { FastMark } from '../../domain/fasting/fasts.js'
 * @import { Page } from '../pages.js'
 */

const CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };
const HIJRI = '1[3-5]\\d\\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\\d|30)';

/** @param {string} day A pattern for the month's day ids. */
export const fastFields = (day) => ({
  fast: defineField({
    id: day,
    idLength: DAY_ID_LENGTH,
    value: `(?:${oneOf(Object.values(CODES))})${HIJRI}`,
  }),
  exempt: defineField({ id: day, idLength: DAY_ID_LENGTH, value: HIJRI }),
});

/** @param {HijriDate} hijri */
const encodeHijri = ({ year, month, date }) => `${year}${zeroPad(month)}${zeroPad(date)}`;

/** @param {string} text @returns {HijriDate} */
const decodeHijri = (text) => ({
  year: Number(text.slice(0, 4)),
  month: Number(text.slice(4, 6)),
  date: Number(text.slice(6)),
});

/** @param {Page} page @param {Entry[]} entries */
export function readFasts(page, entries) {
  for (const { id, value } of readRecords(page, 'fast')) {
    const status = FAST_STATUSES.find((candidate) => CODES[candidate] === value?.[0]);
    if (status && value)
      entries[dayIndex(id)].fast = { status, hijri: decodeHijri(value.slice(1)) };
  }
  for (const { id, value } of readRecords(page, 'exempt')) {
    if (value) entries[dayIndex(id)].exempt = decodeHijri(value);
  }
}

/** @param {Day} day @param {FastMark | null} mark */
export const editFast = (day, mark) =>
  setValue('fast', dayId(day), mark && CODES[mark.status] + encodeHijri(mark.hijri));

/** @param {Day} day @param {HijriDate | null} hijri */
export const editExempt = (day, hijri) =>
  setValue('exempt', dayId(day), hijri && encodeHijri(hijri));
