import { dayAt } from '../calendar/days.js';
import { isFasted } from '../fasting/fasts.js';
import { countPrayedTimes } from '../prayer/prayers.js';
import { countMakeUps, entriesOf, isMarked } from './entries.js';

/** @import { Day } from '../calendar/days.js' */

/**
 * What a journal holds, in a few figures.
 * @param {import('./entries.js').Journal} journal
 */
export function summariseJournal(journal) {
  /** @type {Day[]} */
  const days = [];
  let [prayers, makeUps, fasts] = [0, 0, 0];
  for (const month of [...journal.keys()].sort()) {
    entriesOf(journal, month).forEach((entry, index) => {
      if (!isMarked(entry)) return;
      days.push(dayAt(month, index));
      prayers += countPrayedTimes(entry.ticks);
      makeUps += countMakeUps(entry);
      fasts += Number(isFasted(entry.fast));
    });
  }
  const span = days.length > 0 ? { first: days[0], last: days[days.length - 1] } : null;
  return { span, dayCount: days.length, prayers, makeUps, fasts };
}

/**
 * From the first day that is tracked or marked, to today or the last that is marked.
 * @param {import('./monthSpans.js').TrackedJournal} input
 */
export function spanOfRecords({ journal, trackingStart, today }) {
  const months = [...journal.keys()].sort();
  /** @param {import('./entries.js').Entry} entry */
  const hasRecord = (entry) => isMarked(entry) || entry.uncountedParts !== 0;
  const marked = months.filter((month) => entriesOf(journal, month).some(hasRecord));
  const days = [trackingStart ?? today, today];
  for (const month of [...marked.slice(0, 1), ...marked.slice(-1)])
    entriesOf(journal, month).forEach(
      (entry, at) => hasRecord(entry) && days.push(dayAt(month, at)),
    );
  days.sort();
  return { first: days[0], last: days[days.length - 1] };
}
