// Only a run's first day and its end are stored. The days between are derived, so it goes on while
// the app is closed, and an end from any phone closes it.
import { cachePerInput, cached } from '../cachePerInput.js';
import { addDays, dayAt, daysBefore, monthOf } from '../calendar/days.js';
import { BLANK_MONTH, entriesOf, entryOf } from '../entries.js';
import { createMonthFold } from '../monthFold.js';
import { listMonths } from '../monthSpans.js';
import { NO_EXEMPT_RECORD, RUN_LIMITS, exemptionOf, isCarriedOn } from './exemptDays.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { Journal, MonthEntries } from '../entries.js'
 * @import { Run } from './exemptDays.js'
 */
/** `run` is the one that no end has closed, even if it is past its limit.
 * @typedef {{ entries: MonthEntries, run: Run | null }} CarriedMonth */

/** The first day on which a run can no longer be on. */
export const dayPastLimit = cachePerInput(
  /** @param {Run} run */ ({ first, kind }) => addDays(first, RUN_LIMITS[kind]),
);

const hasBeginning = cachePerInput(
  /** @param {MonthEntries} entries */ (entries) =>
    entries.some(({ exemptRecord }) => exemptRecord?.begins),
);

/** @param {Month} month @param {MonthEntries} marked @param {number} dayCount @param {Run | null} open
 * @returns {CarriedMonth} */
function carryThrough(month, marked, dayCount, open) {
  let run = open;
  const entries = marked.map((entry, index) => {
    const record = entry.exemptRecord ?? NO_EXEMPT_RECORD;
    if (index >= dayCount || !(run || record.begins)) return entry;
    const day = dayAt(month, index);
    const carried = run && day < dayPastLimit(run) ? run : null;
    // Two phones may each have begun the same run, and then the earlier day holds.
    const begun = record.begins && {
      first: carried?.first ?? day,
      kind: carried?.kind === 'postnatal' ? carried.kind : record.begins,
    };
    const current = begun ?? carried;
    run = record.ends ? null : (current ?? run);
    if (!current) return entry;
    const { exempt, exemptParts, exemptFromFast } = exemptionOf(record, carried !== null);
    return { ...entry, exempt, exemptParts, exemptFromFast, run: current };
  });
  return { entries, run };
}

const carriedMonths = cachePerInput(() => /** @type {Map<string, CarriedMonth>} */ (new Map()));

/** @type {CarriedMonth} */
const NO_RUN = { entries: BLANK_MONTH, run: null };
const foldRuns = createMonthFold(NO_RUN);

/**
 * @param {Journal} marked @param {Day} today
 * @returns {{ journal: Journal, lapsedRun: Run | null }} the journal with each run carried up to
 *   today, and the run that reached its limit with no end
 */
export function carryRuns(marked, today) {
  let firstMonth = '';
  marked.forEach((entries, month) => {
    if ((!firstMonth || month < firstMonth) && hasBeginning(entries)) firstMonth = month;
  });
  if (!firstMonth) return { journal: marked, lapsedRun: null };

  const tomorrow = addDays(today, 1);
  const months = listMonths(firstMonth, monthOf(today));
  const steps = foldRuns(marked, months, today, ({ run }, month) => {
    const entries = entriesOf(marked, month);
    if (!run && !hasBeginning(entries)) return NO_RUN;
    const dayCount = daysBefore(tomorrow, month);
    const key = `${month} ${dayCount} ${run?.first} ${run?.kind}`;
    return cached(carriedMonths(entries), key, () => carryThrough(month, entries, dayCount, run));
  });

  const journal = new Map(marked);
  for (const { month, result } of steps) if (result !== NO_RUN) journal.set(month, result.entries);
  const run = steps.at(-1)?.result.run;
  return { journal, lapsedRun: run && dayPastLimit(run) <= today ? run : null };
}

/** The days after `day` that would be due again if its run ended on it.
 * @param {Journal} journal @param {Day} day */
export function countCarriedAfter(journal, day) {
  /** @param {Day} later */
  const isCarried = (later) => isCarriedOn(later, entryOf(journal, later));
  let count = 0;
  while (isCarried(addDays(day, count + 1))) count++;
  return count;
}

/** Whether "Özel hâl" began or ended on this day, so that a vakit can be named for that.
 * @param {Journal} journal @param {Day} day @param {Day} today */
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
