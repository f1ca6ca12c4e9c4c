import { daysIn, fromDayNumber, monthOf, toDayNumber } from './days.js';
import { FIRST_YEAR, LONG_MONTHS } from './ummAlQura.js';

/** @import { Day, Month } from './days.js' */
/** @typedef {{ year: number, month: number }} HijriMonth `month` is 1–12. */
/** @typedef {HijriMonth & { date: number }} HijriDate */

/** The day number on which each month starts, from the table's first, and last the day after it ends.
 * @typedef {readonly number[]} HijriCalendar */

export const MUHARREM = 1;
export const REBIULEVVEL = 3;
export const RECEP = 7;
export const SABAN = 8;
export const RAMAZAN = 9;
export const SEVVAL = 10;
export const ZILHICCE = 12;

const MEAN_MONTH_DAYS = 29.53;

export const HIJRI_YEARS = LONG_MONTHS.map((_, index) => FIRST_YEAR + index);

/**
 * A month's place in a `HijriCalendar`.
 * @param {HijriMonth} hijri
 */
export const monthIndex = ({ year, month }) => (year - FIRST_YEAR) * 12 + month - 1;

/**
 * @param {Day} day
 * @param {HijriCalendar} starts
 */
export const toHijri = (day, starts) => dayNumberToHijri(toDayNumber(day), starts);

/**
 * The one source of a day's Hijri date.
 * @param {number} dayNumber
 * @param {HijriCalendar} starts
 * @returns {HijriDate | null} null outside the table
 */
export function dayNumberToHijri(dayNumber, starts) {
  if (dayNumber < starts[0] || dayNumber >= starts[starts.length - 1]) return null;
  let index = Math.min(Math.floor((dayNumber - starts[0]) / MEAN_MONTH_DAYS), starts.length - 1);
  while (starts[index] > dayNumber) index--;
  while (starts[index + 1] <= dayNumber) index++;
  return {
    year: FIRST_YEAR + Math.floor(index / 12),
    month: (index % 12) + 1,
    date: dayNumber - starts[index] + 1,
  };
}

/**
 * @param {HijriDate} hijri
 * @param {HijriCalendar} starts
 * @returns {Day}
 */
export const fromHijri = (hijri, starts) =>
  fromDayNumber(starts[monthIndex(hijri)] + hijri.date - 1);

/**
 * @param {HijriMonth} hijri
 * @param {HijriCalendar} starts
 */
export const hijriMonthLength = (hijri, starts) =>
  starts[monthIndex(hijri) + 1] - starts[monthIndex(hijri)];

/**
 * @param {HijriMonth} hijri
 * @param {HijriCalendar} starts
 */
export const daysOfHijriMonth = (hijri, starts) =>
  Array.from({ length: hijriMonthLength(hijri, starts) }, (_, index) =>
    fromHijri({ ...hijri, date: index + 1 }, starts),
  );

/**
 * @param {HijriMonth} hijri
 * @param {number} count
 * @returns {HijriMonth | null} null outside the table
 */
export function addHijriMonths(hijri, count) {
  const index = monthIndex(hijri) + count;
  const year = HIJRI_YEARS[Math.floor(index / 12)];
  return year ? { year, month: (index % 12) + 1 } : null;
}

/**
 * The Hijri months that a Gregorian one overlaps; none if it lies outside the table.
 * @param {Month} month
 * @param {HijriCalendar} starts
 * @returns {HijriMonth[]}
 */
export function hijriMonthsIn(month, starts) {
  const dates = daysIn(month).flatMap((day) => toHijri(day, starts) ?? []);
  return dates.filter(({ date }, index) => index === 0 || date === 1);
}

/**
 * The first and last Gregorian month that have a Hijri date.
 * @param {HijriCalendar} starts
 */
export const monthsCovered = (starts) => ({
  first: monthOf(fromDayNumber(starts[0])),
  last: monthOf(fromDayNumber(starts[starts.length - 1] - 1)),
});

/**
 * The latest Ramazan that has begun or, during Recep and Şaban, the coming one.
 * @param {HijriMonth} now
 * @returns {HijriMonth}
 */
export const nearestRamazan = ({ year, month }) => ({
  year: month >= RECEP || year === FIRST_YEAR ? year : year - 1,
  month: RAMAZAN,
});
