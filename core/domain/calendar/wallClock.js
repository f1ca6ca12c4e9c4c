import { MS_PER_DAY, MS_PER_MINUTE, toDayNumber } from './days.js';

/** The minutes by which a time zone is ahead of UTC at an instant. @typedef {(instant: number) => number} OffsetAt */

/**
 * When the local clock shows a time. One that a clock change repeats is its first, and one that it
 * skips comes as much later.
 * @param {import('./days.js').Day} day
 * @param {number} minute It may lie outside the day.
 * @param {OffsetAt} offsetAt
 */
export function instantOf(day, minute, offsetAt) {
  const wall = toDayNumber(day) * MS_PER_DAY + minute * MS_PER_MINUTE;
  const [before, after] = [offsetAt(wall - MS_PER_DAY), offsetAt(wall + MS_PER_DAY)];
  const offset = [before, after].find(
    (candidate) => offsetAt(wall - candidate * MS_PER_MINUTE) === candidate,
  );
  return wall - (offset ?? before) * MS_PER_MINUTE;
}
