import { makeDay } from '@ibadet/core/domain/calendar/days.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since 1970, for stamps.
 * @property {() => { day: Day, hour: number }} local The phone's own date and hour.
 */

/** @type {Clock} */
export const deviceClock = {
  now: () => Date.now(),
  local() {
    const now = new Date();
    return {
      day: makeDay(now.getFullYear(), now.getMonth() + 1, now.getDate()),
      hour: now.getHours(),
    };
  },
};
