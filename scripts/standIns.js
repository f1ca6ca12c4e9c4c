// Storage and a clock that live in memory, for the sample journal and the tests.
import { toDayNumber } from '@ibadet/core/domain/calendar/days.js';

const MS_PER_HOUR = 3_600_000;

export function memoryStorage(initial = {}) {
  const items = new Map(Object.entries(initial));
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    dump: () => Object.fromEntries(items),
  };
}

export function manualClock(day, hour = 12) {
  let time = { day, hour };
  return {
    now: () => (toDayNumber(time.day) * 24 + time.hour) * MS_PER_HOUR,
    local: () => time,
    set: (newDay, newHour = 12) => (time = { day: newDay, hour: newHour }),
  };
}
