import { fromDayNumber, toDayNumber, weeksOf } from './days.js';
import { FIRST_DAY, FIRST_YEAR, LONG_MONTHS } from './ummAlQura.js';

/** @import { Day, Month } from './days.js' */
/** @typedef {{ year: number, month: number }} HijriMonth `month` is 1–12. */
/** @typedef {HijriMonth & { date: number }} HijriDate */

export const RAMAZAN = 9;
export const SEVVAL = 10;
export const ZILHICCE = 12;

export const HIJRI_YEARS = LONG_MONTHS.map((_, index) => FIRST_YEAR + index);

/** The day number on which each month starts, and last the day after the table ends. */
const monthStarts = [toDayNumber(FIRST_DAY)];
for (const bits of LONG_MONTHS) {
  for (let bit = 11; bit >= 0; bit--) {
    monthStarts.push(monthStarts[monthStarts.length - 1] + 29 + ((bits >> bit) & 1));
  }
}
const END = monthStarts[monthStarts.length - 1];

/** @param {HijriMonth} hijri */
const monthIndex = ({ year, month }) => (year - FIRST_YEAR) * 12 + month - 1;

/** @param {Day} day @param {number} offset @returns {HijriDate | null} null outside the table */
export function toHijri(day, offset) {
  const dayNumber = toDayNumber(day) + offset;
  if (dayNumber < monthStarts[0] || dayNumber >= END) return null;
  // No month is longer than 30 days, so this guess never overshoots.
  let index = Math.floor((dayNumber - monthStarts[0]) / 30);
  while (monthStarts[index + 1] <= dayNumber) index++;
  return {
    year: FIRST_YEAR + Math.floor(index / 12),
    month: (index % 12) + 1,
    date: dayNumber - monthStarts[index] + 1,
  };
}

/** @param {HijriDate} hijri @param {number} offset @returns {Day} */
export const fromHijri = (hijri, offset) =>
  fromDayNumber(monthStarts[monthIndex(hijri)] + hijri.date - 1 - offset);

/** @param {HijriMonth} hijri */
export const hijriMonthLength = (hijri) =>
  monthStarts[monthIndex(hijri) + 1] - monthStarts[monthIndex(hijri)];

/** @param {HijriMonth} a @param {HijriMonth} b */
export const isSameHijriMonth = (a, b) => a.year === b.year && a.month === b.month;

/** @param {HijriDate} a @param {HijriDate} b */
export const isSameHijriDate = (a, b) => isSameHijriMonth(a, b) && a.date === b.date;

/** The Hijri months that a Gregorian one overlaps; none if it lies outside the table.
 * @param {Month} month @param {number} offset @returns {HijriMonth[]} */
export function hijriMonthsIn(month, offset) {
  const dates = weeksOf(month)
    .flat()
    .flatMap((day) => (day && toHijri(day, offset)) || []);
  return dates.filter(({ date }, index) => index === 0 || date === 1);
}
