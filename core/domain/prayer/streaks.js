// Runs of complete days: those with all five farz and vitir, or all that "Özel hâl" left due.
import { addDays, monthOf } from '../calendar/days.js';
import { cachePerSpan, listMonths, monthsToCount } from '../entries/monthSpans.js';
import { ALL_PARTS, SETTLED_BY, settledParts } from './prayers.js';

/** @param {import('./prayers.js').Ticks} parts */
function coversAllDue(parts) {
  // A plain loop, since it is run for each day of a lifetime.
  for (let place = 0; place < SETTLED_BY.length; place++)
    if (!(parts & SETTLED_BY[place])) return false;
  return true;
}

/** A month's runs in order. The first goes on from the month before, and the last into the next. */
const runsIn = cachePerSpan((entries, { to, end }) => {
  const runs = [0];
  for (let index = 0; index < end; index++) {
    const entry = entries[index];
    const isOver = index < to;
    // A wholly exempt day, an unreadable one and an unfinished today neither count nor break the run.
    if (coversAllDue(entry.ticks | (entry.exemptParts === ALL_PARTS ? 0 : entry.exemptParts)))
      runs[runs.length - 1]++;
    else if (isOver && !coversAllDue(settledParts(entry))) runs.push(0);
  }
  return {
    first: runs[0],
    last: runs.length > 1 ? runs[runs.length - 1] : null,
    longest: Math.max(...runs),
  };
});

/** @param {import('../entries/monthSpans.js').TrackedJournal} input */
export function countStreaks(input) {
  const tomorrow = addDays(input.today, 1);
  let [current, longest] = [0, 0];
  for (const month of listMonths(
    monthsToCount(input)[0] ?? monthOf(input.today),
    monthOf(input.today),
  )) {
    const runs = runsIn(month, input, tomorrow);
    longest = Math.max(longest, current + runs.first, runs.longest);
    current = runs.last ?? current + runs.first;
  }
  return { current, longest };
}
