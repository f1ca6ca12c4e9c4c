// A day's times by Diyanet's method and by Umm al-Qura's, in minutes from 0h UT. docs/times.md has the sources.
import { courseOn } from './sun.js';

/** @import { Place } from '../places/places.js' */

/**
 * Diyanet keeps güneş and akşam from 2½ to 9½ hours from öğle.
 * @param {number} minutes
 */
const withinLimits = (minutes) => Math.min(Math.max(minutes, 150), 570);

/**
 * İmsak and yatsı are NaN where the sun does not sink far enough.
 * @param {number} dayNumber
 * @param {Place} place
 */
export function diyanetTimes(dayNumber, place) {
  const { noon, gapTo, halfDay, afternoon } = courseOn(dayNumber, place);
  const ogle = noon + 5;
  return {
    imsak: noon - gapTo(-18),
    gunes: ogle - withinLimits(halfDay + 12),
    ogle,
    ikindi: Math.max(noon + (afternoon || 0) + 4, ogle),
    aksam: ogle + withinLimits(halfDay + 2),
    yatsi: noon + gapTo(place.latitude > 43 ? -16 : -17),
  };
}

/**
 * @param {number} dayNumber
 * @param {Place} place
 * @param {boolean} isRamazanNight
 */
export function ummAlQuraTimes(dayNumber, place, isRamazanNight) {
  const { noon, gapTo, halfDay, afternoon } = courseOn(dayNumber, place);
  return {
    imsak: noon - gapTo(-18.5),
    gunes: noon - halfDay,
    ogle: noon,
    ikindi: noon + afternoon,
    aksam: noon + halfDay,
    yatsi: noon + halfDay + (isRamazanNight ? 120 : 90),
  };
}
