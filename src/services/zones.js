/* eslint-disable no-restricted-syntax -- Only a zone's name and the digits are read, which no phone varies. */
import { MS_PER_MINUTE } from '@ibadet/core/domain/calendar/days.js';

/** @type {Map<string, { format: (instant: number) => string } | null>} */
const formats = new Map();

/** @param {string} timeZone */
function newFormat(timeZone) {
  const numeric = /** @type {const} */ ('numeric');
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
  } catch {
    // iOS has refused some zones' names (facebook/hermes#1172).
    return null;
  }
}

/** @type {import('../store/services.js').Clock['offsetIn']} */
export function offsetIn(zone, instant) {
  if (!formats.has(zone)) formats.set(zone, newFormat(zone));
  const digits = formats.get(zone)?.format(instant).match(/\d+/g);
  if (!digits) return null;
  const [month, date, year, hour, minute] = digits.map(Number);
  return (
    Date.UTC(year, month - 1, date, hour, minute) / MS_PER_MINUTE -
    Math.floor(instant / MS_PER_MINUTE)
  );
}

export const browserZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
