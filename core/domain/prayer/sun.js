// The US Naval Observatory's approximate solar coordinates. Angles are in degrees.

const RADIAN = Math.PI / 180;
const HORIZON = -0.833;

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
function sunOn(dayNumber) {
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
 * The sun's course at a place on one UT date. Times are minutes from that date's 0h UT.
 * @param {number} dayNumber
 * @param {{ latitude: number, longitude: number }} place
 */
export function courseOn(dayNumber, { latitude, longitude }) {
  const { declination, equationOfTime } = sunOn(dayNumber);
  const zenith = Math.abs(latitude - declination);

  /**
   * The minutes between noon and the sun's standing at `altitude`; NaN if it does not pass it.
   * @param {number} altitude
   */
  function gapTo(altitude) {
    const cosine =
      (sin(altitude) - sin(latitude) * sin(declination)) / (cos(latitude) * cos(declination));
    return (4 * Math.acos(cosine)) / RADIAN;
  }

  const halfDay = gapTo(HORIZON);
  return {
    noon: 720 - 4 * longitude - equationOfTime,
    gapTo,
    /** From noon to sunset. */
    halfDay: Number.isNaN(halfDay) ? (latitude * declination > 0 ? 720 : 0) : halfDay,
    /** From noon until a shadow is longer than at noon by its object's height; NaN if the sun does not rise. */
    afternoon: zenith < 90 ? gapTo(Math.atan(1 / (1 + Math.tan(zenith * RADIAN))) / RADIAN) : NaN,
  };
}
