// Minutes here count from a day's midnight, and may run on into the next day.
import { MINUTES_PER_DAY } from '../calendar/days.js';

/** @typedef {{ quietStart: number, quietEnd: number }} QuietHours */

/**
 * How long it is from `minute` until the clock next shows `time`.
 * @param {number} minute
 * @param {number} time
 */
const minutesUntil = (minute, time) =>
  (((time - minute) % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

/**
 * Equal start and end mean that there are none.
 * @param {number} minute
 * @param {QuietHours} hours
 */
export const isQuiet = (minute, { quietStart, quietEnd }) =>
  minutesUntil(quietStart, minute) < minutesUntil(quietStart, quietEnd);

/**
 * Moves a quiet time to the quiet end or, if that would be too late, to the one before.
 * @param {number} minute
 * @param {QuietHours} hours
 * @param {number} [deadline]
 */
export function clearOfQuiet(minute, hours, deadline = Infinity) {
  if (!isQuiet(minute, hours)) return minute;
  const end = minute + minutesUntil(minute, hours.quietEnd);
  return end < deadline ? end : end - MINUTES_PER_DAY;
}

/**
 * @param {number} minute
 * @param {QuietHours} hours
 */
export const minutesUntilQuiet = (minute, { quietStart, quietEnd }) =>
  quietStart === quietEnd ? Infinity : minutesUntil(minute, quietStart);
