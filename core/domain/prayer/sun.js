// The US Naval Observatory's approximate solar coordinates. Angles are in degrees.

const RADIAN = Math.PI / 180;

/** Noon UT on 1 January 2000, as a day number. */
const EPOCH = 10_957.5;

/** @param {number} angle */
const sin = (angle) => Math.sin(angle * RADIAN);
/** @param {number} angle */
const cos = (angle) => Math.cos(angle * RADIAN);

/**
 * The sun at 0h UT. `equationOfTime` is in minutes.
 * @param {number} dayNumber
 */
export function sunOn(dayNumber) {
  const days = dayNumber - EPOCH;
  const anomaly = 357.529 + 0.98560028 * days;
  const meanLongitude = 280.459 + 0.98564736 * days;
  const longitude = meanLongitude + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const obliquity = 23.439 - 0.00000036 * days;
  const ascension = Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)) / RADIAN;
  const lead = meanLongitude - ascension;
  return {
    declination: Math.asin(sin(obliquity) * sin(longitude)) / RADIAN,
    equationOfTime: 4 * (lead - 360 * Math.round(lead / 360)),
  };
}

/**
 * The minutes between noon and the sun standing at `altitude`.
 * @param {number} altitude
 * @param {number} latitude
 * @param {number} declination
 */
export function minutesFromNoon(altitude, latitude, declination) {
  const cosine =
    (sin(altitude) - sin(latitude) * sin(declination)) / (cos(latitude) * cos(declination));
  return (4 * Math.acos(cosine)) / RADIAN;
}

/**
 * The sun's altitude when a shadow is longer than at noon by its object's height.
 * @param {number} latitude
 * @param {number} declination
 */
export const afternoonAltitude = (latitude, declination) =>
  Math.atan(1 / (1 + Math.tan((latitude - declination) * RADIAN))) / RADIAN;
