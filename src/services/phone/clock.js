import { getCalendars } from 'expo-localization';
import { offsetIn } from '../zones.js';

/** A plan of reminders asks hundreds of times in a row, so the answer is kept until that task is over.
 * @type {string | null} */
let knownZone = null;

function currentZone() {
  if (knownZone) return knownZone;
  Promise.resolve().then(() => (knownZone = null));
  return (knownZone = getCalendars()[0].timeZone);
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
    zone: currentZone,
    offsetIn,
    offsetAt(instant) {
      const zone = currentZone();
      const moved = zone && zone !== zoneAtLaunch ? offsetIn(zone, instant) : null;
      return moved ?? -new Date(instant).getTimezoneOffset();
    },
  };
}
