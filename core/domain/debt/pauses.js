// While "Kaza takibi" is off, unticked prayers are not owed.
import { addDays, daysBefore, monthOf, monthsBetween } from '../calendar/days.js';
import { ALL_PARTS } from '../prayer/prayers.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { MonthEntries } from '../entries/entries.js'
 */
/** It holds from that day until the next one. @typedef {{ day: Day, isOn: boolean }} TrackingSwitch */

/**
 * @param {TrackingSwitch[]} switches In order.
 * @param {Day} day
 */
export const isTrackingOn = (switches, day) =>
  switches.findLast((each) => each.day <= day)?.isOn ?? true;

/**
 * @param {TrackingSwitch[]} switches In order.
 * @param {Day} today
 * @returns {Map<Month, number>} a bit for each paused day, the lowest for the 1st
 */
export function pausesByMonth(switches, today) {
  const byMonth = new Map();
  const past = switches.filter(({ day }) => day <= today);
  past.forEach(({ day, isOn }, place) => {
    if (isOn) return;
    const end = past[place + 1]?.day ?? addDays(today, 1);
    for (const month of monthsBetween(monthOf(day), monthOf(end))) {
      const days = 2 ** daysBefore(end, month) - 2 ** daysBefore(day, month);
      if (days > 0) byMonth.set(month, (byMonth.get(month) ?? 0) + days);
    }
  });
  return byMonth;
}

/**
 * @param {MonthEntries} entries
 * @param {number} pausedDays
 * @returns {MonthEntries}
 */
export const withPauses = (entries, pausedDays) =>
  entries.map((entry, index) =>
    (pausedDays >> index) & 1 && !entry.isCountedAgain
      ? { ...entry, uncountedParts: ALL_PARTS }
      : entry,
  );
