import { MS_PER_MINUTE, localTime } from '@ibadet/core/domain/calendar/days.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Clock } from './services.js'
 */

/** @typedef {{ today: Day, beforeDawn: boolean }} Time */

const DAWN = 6 * 60;

/** @param {Clock} clock @returns {Time} */
export function readTime(clock) {
  const { day, minute } = localTime(clock.now(), clock.utcOffset());
  return { today: day, beforeDawn: minute < DAWN };
}

/** @param {import('./createStore.js').StateApi} state @param {Clock} clock */
export function createTimekeeper({ getState, setState }, clock) {
  function readClock() {
    const time = readTime(clock);
    const { today, beforeDawn } = getState();
    if (time.today !== today || time.beforeDawn !== beforeDawn) setState(time);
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
