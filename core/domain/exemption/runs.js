// Only a run's first day and its end are stored. The days between are derived, so it goes on while
// the app is closed, and an end from any phone closes it.
import {
  addDays,
  dateOf,
  dayAt,
  daysFrom,
  monthLength,
  monthOf,
  monthsBetween,
} from '../calendar/days.js';
import { entriesOf, entryOf } from '../entries/entries.js';
import { NO_EXEMPT_RECORD, RUN_LIMITS, exemptionOf, isCarriedOn } from './exemptDays.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { Entry, Journal, MonthEntries } from '../entries/entries.js'
 * @import { Run } from './exemptDays.js'
 */
/** `run` is the one that no end has closed, even if it is past its limit.
 * @typedef {{ entries: MonthEntries, run: Run | null }} CarriedMonth */

/**
 * The first day on which a run can no longer be on.
 * @param {Run} run
 */
export const dayPastLimit = ({ first, kind }) => addDays(first, RUN_LIMITS[kind]);

/**
 * @param {Month} month
 * @param {MonthEntries} marked
 * @param {Run | null} open
 * @param {Day | null} today For its own month; earlier ones are carried to their end.
 * @returns {CarriedMonth}
 */
function carryThrough(month, marked, open, today) {
  const dayCount = today ? dateOf(today) : monthLength(month);
  let run = open;
  let firstIndex = open ? daysFrom(dayAt(month, 0), open.first) : 0;
  /** @type {Entry[] | undefined} */
  let entries;
  for (let index = 0; index < dayCount; index++) {
    const entry = marked[index];
    if (!run && !entry.exemptRecord) continue;
    const record = entry.exemptRecord ?? NO_EXEMPT_RECORD;
    const carried = run && index - firstIndex < RUN_LIMITS[run.kind] ? run : null;
    if (record.begins) {
      // Two phones may each have begun the same run, and then the earlier day holds.
      if (!carried) firstIndex = index;
      run = {
        first: carried?.first ?? dayAt(month, index),
        kind: carried?.kind === 'postnatal' ? carried.kind : record.begins,
      };
    }
    if (record.begins || carried) {
      const { exempt, exemptParts, exemptFromFast } = exemptionOf(record, carried !== null);
      (entries ??= [...marked])[index] = { ...entry, exempt, exemptParts, exemptFromFast, run };
    }
    if (record.ends) run = null;
  }
  return { entries: entries ?? marked, run };
}

/**
 * @param {Journal} marked
 * @param {Day} today
 * @returns {{ journal: Journal, lapsedRun: Run | null }} the journal with each run carried up to
 *   today, and the run that reached its limit with no end
 */
export function carryRuns(marked, today) {
  const thisMonth = monthOf(today);
  const [firstMonth = thisMonth] = [...marked.keys()].sort();
  const journal = new Map(marked);
  /** @type {Run | null} */
  let run = null;
  for (const month of monthsBetween(firstMonth, thisMonth)) {
    const entries = entriesOf(marked, month);
    const carried = carryThrough(month, entries, run, month === thisMonth ? today : null);
    if (carried.entries !== entries) journal.set(month, carried.entries);
    run = carried.run;
  }
  return { journal, lapsedRun: run && dayPastLimit(run) <= today ? run : null };
}

/**
 * The days after `day` that would be due again if its run ended on it.
 * @param {Journal} journal
 * @param {Day} day
 */
export function countCarriedAfter(journal, day) {
  /** @param {Day} later */
  const isCarried = (later) => isCarriedOn(later, entryOf(journal, later));
  let count = 0;
  while (isCarried(addDays(day, count + 1))) count++;
  return count;
}

/**
 * Whether "Özel hâl" began or ended on this day, so that a vakit can be named for that.
 * @param {Journal} journal
 * @param {Day} day
 * @param {Day} today
 */
export function edgesOn(journal, day, today) {
  const { exempt, run, exemptRecord } = entryOf(journal, day);
  const { from, until, ends } = exemptRecord ?? NO_EXEMPT_RECORD;
  if (run) return { began: run.first === day, ended: ends };
  /** @param {number} count */
  const isExemptAt = (count) => entryOf(journal, addDays(day, count)).exempt;
  return {
    began: exempt && (from !== null || !isExemptAt(-1)),
    ended: exempt && (until !== null || (day < today && !isExemptAt(1))),
  };
}
