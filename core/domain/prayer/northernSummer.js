// From 45°N, summer nights are too light for a true imsak or yatsı. Diyanet then gives each a share of the
// night, and eases into that over some weeks. This is a fit to its tables: see docs/times.md.
import { makeDay, MINUTES_PER_DAY, toDayNumber } from '../calendar/days.js';
import { diyanetTimes } from './methods.js';

/** @typedef {ReturnType<typeof diyanetTimes>} Times */

/** The minutes of full dark on the night that sets the summer's shares. */
const LEAST_DARK = 13;
/** How far a time is eased, in minutes, before the true one takes over. */
const EASED_BY = 20.5;
const HALF_YEAR = 183;

/** @param {Times} times */
const nightOf = ({ gunes, aksam }) => MINUTES_PER_DAY - (aksam - gunes);

/**
 * The dark is centred on midnight, as imsak's gap is on noon.
 * @param {Times} times
 */
const darkOf = ({ imsak, ogle }) => MINUTES_PER_DAY - 2 * (ogle - 5 - imsak);

/**
 * In Köln in 2027, summer begins on 27 May with imsak at 111.54. The first true imsak that is 20.5 minutes later
 * is 36 days before. So on 5 May, 22 days before, imsak is 111.54 + 20.5 × 22 ÷ 36, or 04:04.
 * @param {number} year
 * @param {import('../places/places.js').Place} place
 * @returns {(dayNumber: number) => Times} the times of that year's days
 */
export function northernYear(year, place) {
  /** @param {number} dayNumber */
  const trueTimes = (dayNumber) => diyanetTimes(dayNumber, place);

  /**
   * The days from `start` to the first that passes `test`.
   * @param {number} start
   * @param {number} step
   * @param {(times: Times) => boolean} test
   */
  function daysUntil(start, step, test) {
    let count = 0;
    while (count < HALF_YEAR && !test(trueTimes(start + step * count))) count++;
    return count;
  }

  const solstice = toDayNumber(makeDay(year, 6, 21));
  const [first, last] = [-1, 1].map(
    (step) =>
      solstice +
      step * Math.max(daysUntil(solstice, step, ({ imsak }) => !Number.isNaN(imsak)) - 1, 0),
  );
  const lastDark = trueTimes(first - daysUntil(first, -1, (times) => darkOf(times) >= LEAST_DARK));
  const stretch = 1 + darkOf(lastDark) / nightOf(lastDark);

  /**
   * @param {number} dayNumber
   * @returns {Times}
   */
  function inSummer(dayNumber) {
    const times = trueTimes(dayNumber);
    const night = stretch * nightOf(times);
    return { ...times, imsak: times.gunes - (3 / 16) * night, yatsi: times.aksam + night / 6 };
  }

  /**
   * @param {number} edge
   * @param {number} step Away from summer.
   */
  function easingFrom(edge, step) {
    const { imsak, yatsi } = inSummer(edge);
    const imsakDays = daysUntil(edge, step, (times) => times.imsak >= imsak + EASED_BY);
    const yatsiDays = daysUntil(edge, step, (times) => times.yatsi <= yatsi - EASED_BY);
    /** @param {number} dayNumber */
    return (dayNumber) => {
      const away = Math.abs(dayNumber - edge);
      return {
        ...trueTimes(dayNumber),
        ...(away < imsakDays && { imsak: imsak + (EASED_BY * away) / imsakDays }),
        ...(away < yatsiDays && { yatsi: yatsi - (EASED_BY * away) / yatsiDays }),
      };
    };
  }

  const [inSpring, inAutumn] = [easingFrom(first, -1), easingFrom(last, 1)];
  return (dayNumber) =>
    (dayNumber < first ? inSpring : dayNumber > last ? inAutumn : inSummer)(dayNumber);
}
