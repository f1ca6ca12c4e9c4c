// Turns a month's tables into the domain's entries, and the user's actions into edits of them.
import { zeroPad } from '../domain/calendar/days.js';
import { BLANK_ENTRY, BLANK_MONTH } from '../domain/entries.js';
import { FAST_STATUSES } from '../domain/fasting/fasts.js';
import { DUE_PRAYERS, TIMES } from '../domain/prayer/prayers.js';
import { CLEARED, FAST_CODES, MAKE_UP, MONTH_SCHEMA, makeUpField } from './format.js';
import { findRecord, recordsOf, valueOf } from './records.js';

/**
 * @import { Day } from '../domain/calendar/days.js'
 * @import { MonthEntries } from '../domain/entries.js'
 * @import { FastMark } from '../domain/fasting/fasts.js'
 * @import { HijriDate } from '../domain/calendar/hijri.js'
 * @import { DuePrayer, Ticks } from '../domain/prayer/prayers.js'
 * @import { Edit, Page } from './pages.js'
 */

const BITS_PER_TIME = 4;
const ZERO = '0'.charCodeAt(0);

/** @param {Day} day */
const idOf = (day) => day.slice(8);

/** @param {HijriDate} hijri */
const encodeHijri = ({ year, month, date }) => `${year}${zeroPad(month)}${zeroPad(date)}`;

/** @param {string} text @returns {HijriDate} */
const decodeHijri = (text) => ({
  year: Number(text.slice(0, 4)),
  month: Number(text.slice(4, 6)),
  date: Number(text.slice(6)),
});

/** The place in the month of the record that starts at `at`. @param {string} text */
const dayIndex = (text, at = 0) =>
  (text.charCodeAt(at) - ZERO) * 10 + (text.charCodeAt(at + 1) - ZERO) - 1;

/**
 * Walks a table whose values are one character, without splitting it: a lifetime holds some
 * 200,000 such records, and all are read at start-up.
 * @param {Page} page @param {string} field @param {(index: number, value: string) => void} visit
 */
function scan(page, field, visit) {
  const table = page[field] ?? '';
  const valueAt = MONTH_SCHEMA[field].idLength + MONTH_SCHEMA[field].stampLength;
  for (let at = 0; at < table.length; at += valueAt + 2) {
    visit(dayIndex(table, at), table[at + valueAt]);
  }
}

/** @param {Page} page @param {string} field @param {(index: number, value: string) => void} visit */
function scanMarks(page, field, visit) {
  for (const record of recordsOf(page[field])) {
    const value = valueOf(MONTH_SCHEMA[field], record);
    if (value !== CLEARED) visit(dayIndex(record), value);
  }
}

/** @param {Page} page @returns {MonthEntries} */
export function decodeMonth(page) {
  const entries = BLANK_MONTH.map(() => ({ ...BLANK_ENTRY }));
  TIMES.forEach((time, place) =>
    scan(page, time, (index, digit) => {
      entries[index].ticks |= parseInt(digit, 16) << (place * BITS_PER_TIME);
    }),
  );
  /** @type {number[][]} */
  const makeUps = [];
  DUE_PRAYERS.forEach((prayer, place) =>
    scan(page, makeUpField(prayer), (index, state) => {
      if (state !== MAKE_UP.made) return;
      entries[index].makeUps = makeUps[index] ??= DUE_PRAYERS.map(() => 0);
      makeUps[index][place]++;
    }),
  );
  scanMarks(page, 'fast', (index, value) => {
    const status = FAST_STATUSES.find((candidate) => FAST_CODES[candidate] === value[0]);
    if (status) entries[index].fast = { status, hijri: decodeHijri(value.slice(1)) };
  });
  scanMarks(page, 'exempt', (index, value) => {
    entries[index].exempt = decodeHijri(value);
  });
  return entries;
}

/** Writes only the prayer times that `change` alters, so the others keep their stamps.
 * @param {Day} day @param {(ticks: Ticks) => Ticks} change @returns {Edit} */
export const editTicks = (day, change) => (start, put) => {
  const digits = TIMES.map((time) => findRecord(start[time], idOf(day))?.slice(-1) ?? '0');
  const after = change(parseInt([...digits].reverse().join(''), 16));
  return TIMES.reduce((page, time, place) => {
    const digit = ((after >> (place * BITS_PER_TIME)) & 0xf).toString(16);
    return digit === digits[place] ? page : put(page, time, idOf(day), digit);
  }, start);
};

/** @param {Day} day @param {FastMark | null} mark @returns {Edit} */
export const editFast = (day, mark) => (page, put) =>
  put(page, 'fast', idOf(day), mark ? FAST_CODES[mark.status] + encodeHijri(mark.hijri) : CLEARED);

/** @param {Day} day @param {HijriDate | null} hijri @returns {Edit} */
export const editExempt = (day, hijri) => (page, put) =>
  put(page, 'exempt', idOf(day), hijri ? encodeHijri(hijri) : CLEARED);

/** @param {Day} day @param {DuePrayer} prayer @param {string} id @param {'made' | 'undone'} state
 * @returns {Edit} */
export const editMakeUp = (day, prayer, id, state) => (page, put) =>
  put(page, makeUpField(prayer), idOf(day) + id, MAKE_UP[state]);

/** The id of one of the day's make-ups that has not been undone.
 * @param {Page} page @param {Day} day @param {DuePrayer} prayer */
export const findMakeUpId = (page, day, prayer) =>
  recordsOf(page[makeUpField(prayer)])
    .find((record) => record.startsWith(idOf(day)) && record.endsWith(MAKE_UP.made))
    ?.slice(idOf(day).length, -1);
