import { TURKEY_OFFSET, toDayNumber } from '../calendar/days.js';
import { afternoonAltitude, minutesFromNoon, sunOn } from './sun.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Time } from './prayers.js'
 * @import { Province } from './provinces.js'
 */

/** Minutes since midnight, Turkey's time. @typedef {ReturnType<typeof prayerTimes>} PrayerTimes */

/** The device's wall clock. @typedef {{ today: Day, minute: number, utcOffset: number }} LocalTime */

const HORIZON = -0.833;

/** Where the true one is not known. */
const ASSUMED_IMSAK = 7 * 60;

/**
 * Diyanet's angles and safety margins, fitted to its published times. See docs/rules.md.
 * @param {Day} day
 * @param {Province} province
 */
export function prayerTimes(day, { latitude, longitude }) {
  const { declination, equationOfTime } = sunOn(toDayNumber(day));
  const noon = 720 - 4 * longitude - equationOfTime + TURKEY_OFFSET;
  /** @param {number} altitude */
  const gap = (altitude) => minutesFromNoon(altitude, latitude, declination);
  return {
    imsak: Math.round(noon - gap(-18)),
    gunes: Math.round(noon - gap(HORIZON) - 7),
    ogle: Math.round(noon + 5),
    ikindi: Math.round(noon + gap(afternoonAltitude(latitude, declination)) + 4),
    aksam: Math.round(noon + gap(HORIZON) + 7),
    yatsi: Math.round(noon + gap(-17)),
  };
}

/**
 * Today's times, if they are those of the device's clock.
 * @param {Omit<LocalTime, 'minute'>} now
 * @param {Province | null} province
 */
export const timesHere = ({ today, utcOffset }, province) =>
  province && utcOffset === TURKEY_OFFSET ? prayerTimes(today, province) : null;

/**
 * From midnight until imsak, the yatsı that can be prayed is yesterday's.
 * @param {LocalTime} now
 * @param {Province | null} province
 */
export const isBeforeDawn = (now, province) =>
  now.minute < (timesHere(now, province)?.imsak ?? ASSUMED_IMSAK);

/**
 * @param {LocalTime} now
 * @param {Province | null} province
 * @returns {Time | null} null from güneş until öğle, and where the times are not known
 */
export function currentTime(now, province) {
  const times = timesHere(now, province);
  if (!times) return null;
  const { minute } = now;
  if (minute < times.imsak || minute >= times.yatsi) return 'yatsi';
  if (minute < times.gunes) return 'sabah';
  return (
    /** @type {const} */ (['aksam', 'ikindi', 'ogle']).find((time) => minute >= times[time]) ?? null
  );
}
