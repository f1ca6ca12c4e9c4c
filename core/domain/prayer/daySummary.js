import { TIMES, isPrayed, isTrackedAndOver, owesUnticked } from './prayers.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Marks } from '../entries.js'
 */

/**
 * `open` is unticked but not owed; `vitirMissed` is a yatsı whose farz alone was prayed.
 * @typedef {'prayed' | 'vitirMissed' | 'missed' | 'exempt' | 'open'} DotState
 */

/** What a calendar cell tells of a day's prayers.
 * @param {Day} day @param {Marks} entry @param {Day | null} trackingStart @param {Day} today */
export function summariseDay(day, entry, trackingStart, today) {
  const owes = isTrackedAndOver(day, trackingStart, today) && owesUnticked(entry);
  /** @type {DotState[]} */
  const dots = TIMES.map((time) => {
    if (isPrayed(entry.ticks, time)) {
      return time === 'yatsi' && owes && !isPrayed(entry.ticks, 'vitir') ? 'vitirMissed' : 'prayed';
    }
    if (entry.exempt) return 'exempt';
    return owes ? 'missed' : 'open';
  });
  return { dots, hasGap: dots.some((dot) => dot === 'missed' || dot === 'vitirMissed') };
}
