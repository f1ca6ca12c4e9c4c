import { localTime, MS_PER_MINUTE } from '@ibadet/core/domain/calendar/days.js';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * @import { LocalTime } from '@ibadet/core/domain/prayer/timeOfDay.js'
 * @import { Clock } from './services.js'
 */

/**
 * @param {Clock} clock
 * @returns {LocalTime & { zone: string | null }}
 */
export function readTime(clock) {
  const now = clock.now();
  const utcOffset = clock.offsetAt(now);
  const { day, minute } = localTime(now, utcOffset);
  return { today: day, minute, utcOffset, zone: clock.zone() };
}

/**
 * @param {import('./createStore.js').StateApi} state
 * @param {Clock} clock
 */
export function createTimekeeper({ getState, setState }, clock) {
  function readClock() {
    const time = readTime(clock);
    const { today, minute, utcOffset, zone } = getState();
    if (!shallow(time, { today, minute, utcOffset, zone })) setState(time);
    return time.today;
  }

  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  /**
   * Reads it now and, while the app is in front, at each new minute.
   * @param {boolean} isInFront
   */
  function followClock(isInFront) {
    clearTimeout(timer);
    readClock();
    if (isInFront)
      timer = setTimeout(() => followClock(true), MS_PER_MINUTE - (clock.now() % MS_PER_MINUTE));
  }

  return { readClock, followClock };
}
