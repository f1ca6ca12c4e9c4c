import { partsWaivedIn } from '../settings/mezhep.js';
import { TIMES, isPrayed, isTrackedAndOver, settledParts, ticksAt } from './prayers.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Marks } from '../entries/entries.js'
 */

/**
 * `open` is unticked but not owed; `vitirMissed` is a yatsı whose farz alone was prayed.
 * @typedef {'prayed' | 'vitirMissed' | 'missed' | 'exempt' | 'uncounted' | 'open'} DotState
 */

/**
 * What a calendar cell tells of a day's prayers.
 * @param {Day} day
 * @param {Marks} entry
 * @param {Omit<import('../entries/monthSpans.js').TrackedJournal, 'journal'>} tracking
 */
export function summariseDay(day, entry, { trackingStart, today, mezhep }) {
  const isDue = isTrackedAndOver(day, trackingStart, today);
  /** @param {import('./prayers.js').DuePrayer} prayer */
  const isMissed = (prayer) =>
    isDue && !isPrayed(settledParts(entry) | partsWaivedIn(mezhep), prayer);
  /** @type {DotState[]} */
  const dots = TIMES.map((time) => {
    if (isPrayed(entry.ticks, time))
      return time === 'yatsi' && isMissed('vitir') ? 'vitirMissed' : 'prayed';
    if (ticksAt(entry.exemptParts, time)) return 'exempt';
    if (isPrayed(entry.uncountedParts, time)) return 'uncounted';
    return isMissed(time) ? 'missed' : 'open';
  });
  return { dots, hasGap: dots.some((dot) => dot === 'missed' || dot === 'vitirMissed') };
}
