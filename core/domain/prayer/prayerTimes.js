import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE, toDayNumber, yearOf } from '../calendar/days.js';
import { RAMAZAN, toHijri } from '../calendar/hijri.js';
import { TABLE_CALENDARS } from '../calendar/tables.js';
import { diyanetTimes, ummAlQuraTimes } from './methods.js';
import { northernYear } from './northernSummer.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Place } from '../places/places.js'
 */

/** @typedef {(typeof MOMENTS)[number]} Moment */
/** Minutes from the day's midnight in the place's zone, which at that midday is `utcOffset` ahead of UTC.
 * A late yatsı passes 1,440. @typedef {Record<Moment | 'utcOffset', number>} PrayerTimes */
/** @typedef {(day: Day) => PrayerTimes | null} Timetable */

export const MOMENTS = /** @type {const} */ ([
  'imsak',
  'gunes',
  'ogle',
  'ikindi',
  'aksam',
  'yatsi',
]);

const [SUMMER_RULE_FROM, APPROXIMATE_FROM, NORTHERN_LIMIT, SOUTHERN_LIMIT] = [45, 65, 72, -60];

/**
 * @param {Place} place
 * @returns {'diyanet' | 'fitted' | 'approximate' | 'ummAlQura'}
 */
export function methodAt({ country, latitude }) {
  if (country === 'SA') return 'ummAlQura';
  if (latitude >= APPROXIMATE_FROM) return 'approximate';
  return country ? 'fitted' : 'diyanet';
}

/**
 * A place's times, of which each day's are worked out once.
 * @param {Place} place
 * @param {(instant: number) => number | null} offsetAt Null if the zone is unknown.
 * @returns {Timetable}
 */
export function createTimetable(place, offsetAt) {
  /** @type {Map<number, ReturnType<typeof northernYear>>} */
  const years = new Map();
  /** @type {Map<Day, PrayerTimes | null>} */
  const days = new Map();

  /**
   * @param {Day} day
   * @param {number} dayNumber Its UT date.
   */
  function inUniversalTime(day, dayNumber) {
    if (methodAt(place) === 'ummAlQura') {
      const isRamazanNight = toHijri(addDays(day, 1), TABLE_CALENDARS.ummAlQura)?.month === RAMAZAN;
      return ummAlQuraTimes(dayNumber, place, isRamazanNight);
    }
    if (place.latitude < SUMMER_RULE_FROM) return diyanetTimes(dayNumber, place);
    const timesOn = years.get(yearOf(day)) ?? northernYear(yearOf(day), place);
    years.set(yearOf(day), timesOn);
    return timesOn(dayNumber);
  }

  /** @type {Timetable} */
  function workOut(day) {
    const meanNoon = 720 - 4 * place.longitude;
    const utcOffset = offsetAt((toDayNumber(day) * MINUTES_PER_DAY + meanNoon) * MS_PER_MINUTE);
    if (utcOffset === null || place.latitude > NORTHERN_LIMIT || place.latitude < SOUTHERN_LIMIT)
      return null;
    // Beside the date line, a day's öğle falls on the UT date before.
    const daysAhead = Math.floor((meanNoon + utcOffset) / MINUTES_PER_DAY);
    const times = inUniversalTime(day, toDayNumber(day) - daysAhead);
    const local = MOMENTS.map((moment) => [
      moment,
      Math.round(times[moment] + utcOffset) - daysAhead * MINUTES_PER_DAY,
    ]);
    return local.some(([, minute]) => Number.isNaN(minute))
      ? null
      : { ...Object.fromEntries(local), utcOffset };
  }

  return (day) => {
    if (!days.has(day)) days.set(day, workOut(day));
    return days.get(day) ?? null;
  };
}
