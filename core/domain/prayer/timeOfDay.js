// Where the present stands among a place's times. It is counted in true minutes, whatever the device's zone.
import { addDays, MINUTES_PER_DAY, toDayNumber } from '../calendar/days.js';
import { MOMENTS } from './prayerTimes.js';
import { vakitAt } from './vakits.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Time } from './prayers.js'
 * @import { Moment, Timetable } from './prayerTimes.js'
 */

/** The device's wall clock. @typedef {{ today: Day, minute: number, utcOffset: number }} LocalTime */

/** Where the true imsak is not known. */
const ASSUMED_NIGHT_END = 3 * 60;
/** From this long before imsak, people are at sahur. */
export const SAHUR_MINUTES = 120;

/**
 * @param {Day} day
 * @param {Moment} moment
 * @param {LocalTime} now
 * @param {Timetable} timetable
 * @returns {number | null} negative once it has passed
 */
export function minutesUntil(day, moment, now, timetable) {
  const times = timetable(day);
  if (!times) return null;
  const daysAway = toDayNumber(day) - toDayNumber(now.today);
  return (
    daysAway * MINUTES_PER_DAY + times[moment] - times.utcOffset - (now.minute - now.utcOffset)
  );
}

/**
 * From midnight until imsak, nothing of the new day can be prayed.
 * @param {LocalTime} now
 * @param {Timetable | null} timetable Null unless the place keeps the device's time.
 * @returns {number} 0 by day
 */
export function minutesOfNightLeft(now, timetable) {
  const untilImsak = timetable && minutesUntil(now.today, 'imsak', now, timetable);
  return Math.max(untilImsak ?? ASSUMED_NIGHT_END - now.minute, 0);
}

/**
 * The vakit that has come, with the day that it belongs to, and the next of the six times.
 * @param {LocalTime} now
 * @param {Timetable} timetable
 */
export function timeOfDay(now, timetable) {
  const moments = [-2, -1, 0, 1, 2].flatMap((daysAway) => {
    const day = addDays(now.today, daysAway);
    return MOMENTS.map((moment) => ({
      day,
      moment,
      minutes: minutesUntil(day, moment, now, timetable) ?? NaN,
    }));
  });
  const place = moments.findIndex(({ minutes }) => minutes > 0);
  const [last, next] = [moments[place - 1], moments[place]];
  if (!last || Number.isNaN(last.minutes)) return null;
  /** @type {Time | null} */
  const time = last.moment === 'gunes' ? null : last.moment === 'imsak' ? 'sabah' : last.moment;
  return { current: { day: last.day, time }, next };
}

/** Where the true times are not known: the hour until which each is taken to last. */
const ASSUMED_ENDS = /** @type {const} */ ([
  ['sabah', 6],
  ['ogle', 16],
  ['ikindi', 18],
  ['aksam', 20],
]);

/**
 * Between güneş and öğle, which is no vakit, it is öğle.
 * @param {LocalTime} now
 * @param {Timetable | null} timetable Null unless the place keeps the device's time.
 */
export function presentVakit(now, timetable) {
  if (minutesOfNightLeft(now, timetable) > 0) return vakitAt(addDays(now.today, -1), 'yatsi');
  const current = timetable && timeOfDay(now, timetable)?.current;
  if (current) return vakitAt(now.today, current.time ?? 'ogle');
  const [time] = ASSUMED_ENDS.find(([, hour]) => now.minute < hour * 60) ?? ['yatsi'];
  return vakitAt(now.today, time);
}
