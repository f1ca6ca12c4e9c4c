import { MS_PER_MINUTE } from '@ibadet/core/domain/calendar/days.js';
import { getCalendars } from 'expo-localization';

/** A plan of reminders asks hundreds of times in a row, so the answer is kept until that task is over.
 * @type {string | null} */
let knownZone = null;

function currentZone() {
  if (knownZone) return knownZone;
  Promise.resolve().then(() => (knownZone = null));
  return (knownZone = getCalendars()[0].timeZone);
}

/** @type {Map<string, { format: (instant: number) => string }>} */
const formats = new Map();

/**
 * @param {string} timeZone
 * @param {number} now
 * @returns {number} minutes ahead of UTC
 */
function offsetIn(timeZone, now) {
  const format =
    formats.get(timeZone) ??
    // eslint-disable-next-line no-restricted-syntax -- Only the digits are read, which no phone varies.
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  const text = format.format(now);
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
    offsetAt(instant) {
      const zone = currentZone();
      if (zone && zone !== zoneAtLaunch) return offsetIn(zone, instant);
      return -new Date(instant).getTimezoneOffset();
    },
  };
}
