// A device that lives in memory, for the sample journal and the tests.
import { MS_PER_MINUTE, TURKEY_OFFSET, toDayNumber } from '@ibadet/core/domain/calendar/days.js';
import { idFromBytes } from '@ibadet/core/journal/ids.js';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    dump: () => Object.fromEntries(items),
  };
}

export function memoryFile(text = null) {
  return { read: async () => text, replace: async (newText) => void (text = newText) };
}

/** A clock in Turkey's time zone that moves only when told to. */
export function manualClock(day, hour = 12) {
  const instant = (newDay, newHour) =>
    Math.round((toDayNumber(newDay) * 24 + newHour) * 60 - TURKEY_OFFSET) * MS_PER_MINUTE;
  let now = instant(day, hour);
  return {
    now: () => now,
    offsetAt: () => TURKEY_OFFSET,
    set: (newDay, newHour = 12) => void (now = instant(newDay, newHour)),
    advance: (ms) => void (now += ms),
  };
}

/** @returns ids that depend on the seed alone */
export function seededIds(seed) {
  const generator = xoroshiro128plus(seed);
  return () => idFromBytes((bytes) => bytes.map(() => uniformInt(generator, 0, 255)));
}

/** Notifications that the user has not been asked about. */
export const unaskedNotifier = {
  readPermission: async () => 'unasked',
  pendingIds: async () => [],
};
