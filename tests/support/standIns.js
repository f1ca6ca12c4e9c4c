// A device that lives in memory, for the sample journal and the tests.
import { MS_PER_MINUTE, toDayNumber, TURKEY_OFFSET } from '@ibadet/core/domain/calendar/days.js';
import { TURKEY_ZONE } from '@ibadet/core/domain/places/places.js';
import { idFromBytes } from '@ibadet/core/journal/ids.js';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { offsetIn } from '../../src/services/zones.js';

/** It is full, as a browser's is, once its keys and texts pass `room` characters. */
export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  const used = () => [...items].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  const storage = {
    room: Infinity,
    used,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, text) {
      const growth = text.length - (items.get(key)?.length ?? -key.length);
      if (growth > 0 && storage.room < Infinity && used() + growth > storage.room)
        throw new Error('QuotaExceededError');
      items.set(key, text);
    },
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    dump: () => Object.fromEntries(items),
  };
  return storage;
}

export function memoryFile(text = null) {
  return { read: async () => text, replace: async (newText) => void (text = newText) };
}

/** A `shelfFile` service. */
export function memoryFiles() {
  const files = new Map();
  return (name) => files.get(name) ?? files.set(name, memoryFile()).get(name);
}

/** Timers on a manual clock, which fire only when they are asked to. */
export function manualTimers(clock) {
  const pending = new Set();
  let [lastRead, total] = [clock.now(), 0];
  /** Real timers do not notice a clock that is set back. */
  function elapsed() {
    total += Math.max(clock.now() - lastRead, 0);
    lastRead = clock.now();
    return total;
  }
  return {
    setTimer(fire, ms) {
      const timer = { fire, at: elapsed() + ms };
      pending.add(timer);
      return () => void pending.delete(timer);
    },

    /** @returns whether any was due */
    fireDue() {
      const due = [...pending].filter(({ at }) => at <= elapsed());
      for (const timer of due) if (pending.delete(timer)) timer.fire();
      return due.length > 0;
    },
  };
}

/** A clock in Turkey's time zone that moves only when told to. */
export function manualClock(day, hour = 12) {
  const instant = (newDay, newHour) =>
    Math.round((toDayNumber(newDay) * 24 + newHour) * 60 - TURKEY_OFFSET) * MS_PER_MINUTE;
  let now = instant(day, hour);
  return {
    now: () => now,
    offsetAt: () => TURKEY_OFFSET,
    zone: () => TURKEY_ZONE,
    offsetIn,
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
  askPermission: async () => 'denied',
  pendingIds: async () => [],
  inbox: { list: async () => [] },
};
