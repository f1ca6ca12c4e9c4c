import { MS_PER_MINUTE, localTime } from '@ibadet/core/domain/calendar/days.js';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * @import { LocalTime } from '@ibadet/core/domain/prayer/prayerTimes.js'
 * @import { Clock } from './services.js'
 */

/**
 * @param {Clock} clock
 * @returns {LocalTime}
 */
export function readTime(clock) {
  const now = clock.now();
  const utcOffset = clock.offsetAt(now);
  const { day, minute } = localTime(now, utcOffset);
  return { today: day, minute, utcOffset };
}

/**
 * @param {import('./createStore.js').StateApi} state
 * @param {Clock} clock
 */
export function createTimekeeper({ getState, setState }, clock) {
  function readClock() {
    const time = readTime(clock);
    const { today, minute, utcOffset } = getState();
    if (!shallow(time, { today, minute, utcOffset })) setState(time);
    return time.today;
  }

  /** Every minute rather than at midnight: the clock or the time zone may be changed meanwhile. */
  function followClock() {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    (function readAndWait() {
      readClock();
      timer = setTimeout(readAndWait, MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
    })();
    return () => clearTimeout(timer);
  }

  return { readClock, followClock };
}
