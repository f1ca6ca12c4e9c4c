/** @typedef {string} Day A calendar date, `YYYY-MM-DD`. Days compare as strings. */
/** @typedef {string} Month A Gregorian month, `YYYY-MM`. */

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const FRIDAY = 4;

/** Turkey's time, in minutes ahead of UTC. It has no summer time. */
export const TURKEY_OFFSET = 180;

/**
 * @param {number} value
 * @param {number} [width]
 */
export const zeroPad = (value, width = 2) => String(value).padStart(width, '0');

/**
 * @param {number} year
 * @param {number} month 1–12
 * @param {number} date
 * @returns {Day}
 */
export const makeDay = (year, month, date) =>
  `${zeroPad(year, 4)}-${zeroPad(month)}-${zeroPad(date)}`;

/** @param {Day | Month} day */
export const yearOf = (day) => Number(day.slice(0, 4));

/**
 * @param {Day | Month} day
 * @returns {number} 1–12
 */
export const monthNumberOf = (day) => Number(day.slice(5, 7));

/**
 * @param {Day} day
 * @returns {number} 1–31
 */
export const dateOf = (day) => Number(day.slice(8, 10));

/**
 * @param {Day} day
 * @returns {Month}
 */
export const monthOf = (day) => day.slice(0, 7);

/** Days since 1970-01-01, counted in UTC so that no clock change adds or drops one.
 * @param {Day} day */
export const toDayNumber = (day) =>
  Date.UTC(yearOf(day), monthNumberOf(day) - 1, dateOf(day)) / MS_PER_DAY;

/**
 * @param {number} dayNumber
 * @returns {Day}
 */
export function fromDayNumber(dayNumber) {
  const date = new Date(dayNumber * MS_PER_DAY);
  return makeDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** @param {string} text */
export const isDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && fromDayNumber(toDayNumber(text)) === text;

/**
 * The wall-clock date and time at an instant.
 * @param {number} now Milliseconds since 1970.
 * @param {number} utcOffset Minutes ahead of UTC.
 */
export function localTime(now, utcOffset) {
  const minutes = Math.floor(now / MS_PER_MINUTE) + utcOffset;
  const dayNumber = Math.floor(minutes / MINUTES_PER_DAY);
  return { day: fromDayNumber(dayNumber), minute: minutes - dayNumber * MINUTES_PER_DAY };
}

/**
 * @param {Day} day
 * @param {number} count
 */
export const addDays = (day, count) => fromDayNumber(toDayNumber(day) + count);

/**
 * @param {Day} from
 * @param {Day} to
 */
export const daysFrom = (from, to) => toDayNumber(to) - toDayNumber(from);

/**
 * @param {Day} day
 * @returns {number} 0 for Monday to 6 for Sunday
 */
export const weekdayOf = (day) => (((toDayNumber(day) + 3) % 7) + 7) % 7;

/** @param {Day} day */
export const isFriday = (day) => weekdayOf(day) === FRIDAY;

/**
 * @param {Month} month
 * @param {number} count
 * @returns {Month}
 */
export function addMonths(month, count) {
  const index = yearOf(month) * 12 + monthNumberOf(month) - 1 + count;
  return monthOf(makeDay(Math.floor(index / 12), (index % 12) + 1, 1));
}

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_ENDINGS = MONTH_LENGTHS.map((_, index) => `-${zeroPad(index + 1)}`);

/**
 * Both included.
 * @param {Month} first
 * @param {Month} last
 * @returns {Month[]}
 */
export function monthsBetween(first, last) {
  const months = [];
  for (let year = yearOf(first); year <= yearOf(last); year++)
    for (const ending of MONTH_ENDINGS) months.push(year + ending);
  return months.slice(monthNumberOf(first) - 1, months.length - 12 + monthNumberOf(last));
}

/** @param {Month} month */
export function monthLength(month) {
  const number = monthNumberOf(month);
  if (number !== 2) return MONTH_LENGTHS[number - 1];
  const year = yearOf(month);
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/**
 * How many of the month's days come before `day`.
 * @param {Day} day
 * @param {Month} month
 */
export function daysBefore(day, month) {
  if (day < month) return 0;
  return day.startsWith(month) ? dateOf(day) - 1 : monthLength(month);
}

/**
 * @param {Month} month
 * @returns {Day[]}
 */
export const daysIn = (month) =>
  Array.from({ length: monthLength(month) }, (_, index) => dayAt(month, index));

/**
 * @param {Month} month
 * @param {number} index From 0.
 * @returns {Day}
 */
export const dayAt = (month, index) => `${month}-${zeroPad(index + 1)}`;

/**
 * The month as rows from Monday to Sunday, with null where a neighbouring month's day falls.
 * @param {Month} month
 * @returns {(Day | null)[][]}
 */
export function weeksOf(month) {
  const lead = weekdayOf(`${month}-01`);
  const length = monthLength(month);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = week * 7 + weekday - lead + 1;
      return date >= 1 && date <= length ? dayAt(month, date - 1) : null;
    }),
  );
}
