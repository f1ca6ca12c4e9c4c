import { MS_PER_MINUTE } from '@ibadet/core/domain/calendar/days.js';
import { getCalendars } from 'expo-localization';

const currentZone = () => getCalendars()[0].timeZone;

/** @param {string} timeZone @param {number} now @returns {number} minutes ahead of UTC */
function offsetIn(timeZone, now) {
  // eslint-disable-next-line no-restricted-syntax -- Only the digits are read, which no phone varies.
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  }).format(now);
  const [month, date, year, hour, minute] = (text.match(/\d+/g) ?? []).map(Number);
  return (
    Date.UTC(year, month - 1, date, hour, minute) / MS_PER_MINUTE - Math.floor(now / MS_PER_MINUTE)
  );
}

/**
 * Hermes keeps the time zone of its launch until the process ends (facebook/hermes#1751), so after
 * a journey `Date` is wrong, and the platform is asked instead.
 * @returns {import('../../store/services.js').Clock}
 */
export function createPhoneClock() {
  const zoneAtLaunch = currentZone();
  return {
    now: () => Date.now(),
    utcOffset() {
      const zone = currentZone();
      if (zone && zone !== zoneAtLaunch) return offsetIn(zone, Date.now());
      return -new Date().getTimezoneOffset();
    },
  };
}
