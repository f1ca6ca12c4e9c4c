import { isDay, makeDay } from '../calendar/days.js';

/** @import { Day } from '../calendar/days.js' */

/**
 * @template Value, Cause
 * @typedef {{ value: Value, cause?: undefined } | { value?: undefined, cause: Cause }} Parsed
 */

/** @typedef {'empty' | 'tooLong' | 'negative' | 'fraction' | 'grouping' | 'notNumber' | 'tooLarge'} CountCause */
/** @typedef {'empty' | 'tooLong' | 'format' | 'shortYear' | 'noSuchDay' | 'future' | 'tooEarly'} DayCause */

export const MAX_STARTING_DEBT = 99_999;
export const EARLIEST_TYPED_YEAR = 1950;
export const MAX_TYPED_LENGTH = 100;

/** Evens out what keyboards and pasting add: odd spaces, unseen marks, dashes, other digits.
 * @param {string} text */
export const tidy = (text) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * A whole number from 0 to `most`.
 * @param {string} typed
 * @param {number} most
 * @returns {Parsed<number, CountCause>}
 */
export function parseCount(typed, most) {
  if (typed.length > MAX_TYPED_LENGTH) return { cause: 'tooLong' };
  const text = tidy(typed);
  if (text === '') return { cause: 'empty' };
  if (/^- ?\d/.test(text)) return { cause: 'negative' };
  if (!/^[\d., ]+$/.test(text)) return { cause: 'notNumber' };
  if (!/^(\d+|0*[1-9]\d{0,2}([. ]\d{3})+)$/.test(text)) {
    return { cause: /^\d*(,\d+|\.\d{1,2})$/.test(text) ? 'fraction' : 'grouping' };
  }
  const value = Number(text.replace(/\D/g, ''));
  return value > most ? { cause: 'tooLarge' } : { value };
}

/** Lower case without Turkish marks, so that "ŞUBAT", "şubat" and "subat" are one word.
 * @param {string} word */
export const fold = (word) =>
  word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');

/**
 * @param {string} text
 * @param {readonly string[]} monthNames
 * @returns {string[]} day, month, year
 */
function splitDate(text, monthNames) {
  const digitsAlone = /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text);
  if (digitsAlone) return digitsAlone.slice(1);
  const fields = text.replace(/\.$/, '').split(/ ?[./,-] ?| /);
  if (fields[0].length === 4) fields.reverse();
  const named = /\D/.test(fields[1] ?? '') ? monthNames.map(fold).indexOf(fold(fields[1])) : -1;
  if (named >= 0) fields[1] = String(named + 1);
  return fields;
}

/**
 * @param {string} typed
 * @param {Day} today
 * @param {readonly string[]} monthNames
 * @returns {Parsed<Day, DayCause>}
 */
export function parsePastDay(typed, today, monthNames) {
  if (typed.length > MAX_TYPED_LENGTH) return { cause: 'tooLong' };
  const text = tidy(typed);
  if (text === '') return { cause: 'empty' };
  const fields = splitDate(text, monthNames);
  if (!/^\d\d? \d\d? \d{1,4}$/.test(fields.join(' '))) return { cause: 'format' };
  if (fields[2].length < 4) return { cause: 'shortYear' };
  const [date, month, year] = fields.map(Number);
  if (year < EARLIEST_TYPED_YEAR) return { cause: 'tooEarly' };
  const value = makeDay(year, month, date);
  if (!isDay(value)) return { cause: 'noSuchDay' };
  return value > today ? { cause: 'future' } : { value };
}
