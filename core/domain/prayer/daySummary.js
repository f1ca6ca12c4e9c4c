import { prayersDueIn } from '../settings/mezhep.js';
import { countPrayedTimes, isPrayed, isTrackedAndOver, settledParts, TIMES } from './prayers.js';

/**
 * @typedef {object} DaySummary
 * @property {number} prayed Of the five times.
 * @property {boolean} hasGap Something of it is owed.
 * @property {'share' | 'vitirMissed' | 'exempt' | 'uncounted' | 'open'} state With nothing prayed and
 *   nothing owed, the last three say why.
 */

/**
 * What a calendar cell tells of a day's prayers.
 * @param {import('../calendar/days.js').Day} day
 * @param {import('../entries/entries.js').Marks} entry
 * @param {Omit<import('../entries/monthSpans.js').TrackedJournal, 'journal'>} tracking
 * @returns {DaySummary}
 */
export function summariseDay(day, entry, { trackingStart, today, mezhep }) {
  const prayed = countPrayedTimes(entry.ticks);
  const hasGap =
    isTrackedAndOver(day, trackingStart, today) &&
    prayersDueIn(mezhep).some((prayer) => !isPrayed(settledParts(entry), prayer));
  if (hasGap) return { prayed, hasGap, state: prayed === TIMES.length ? 'vitirMissed' : 'share' };
  if (prayed > 0) return { prayed, hasGap, state: 'share' };
  if (entry.exemptParts) return { prayed, hasGap, state: 'exempt' };
  return { prayed, hasGap, state: entry.uncountedParts ? 'uncounted' : 'open' };
}
