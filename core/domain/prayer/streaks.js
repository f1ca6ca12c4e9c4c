// Runs of complete days: those with all that the mezhep asks, or all that "Özel hâl" left due.
import { addDays, monthOf, monthsBetween } from '../calendar/days.js';
import { entriesOf } from '../entries/entries.js';
import { monthsToCount, spanOf } from '../entries/monthSpans.js';
import { partsWaivedIn } from '../settings/mezhep.js';
import { ALL_PARTS, SETTLED_BY, settledParts } from './prayers.js';

/** @param {import('./prayers.js').Ticks} parts */
function coversAllDue(parts) {
  // A plain loop, since it is run for each day of a lifetime.
  for (let place = 0; place < SETTLED_BY.length; place++)
    if (!(parts & SETTLED_BY[place])) return false;
  return true;
}

/** @param {import('../entries/monthSpans.js').TrackedJournal} input */
export function countStreaks(input) {
  const [thisMonth, tomorrow] = [monthOf(input.today), addDays(input.today, 1)];
  const waived = partsWaivedIn(input.mezhep);
  let [current, longest] = [0, 0];
  for (const month of monthsBetween(monthsToCount(input)[0] ?? thisMonth, thisMonth)) {
    const entries = entriesOf(input.journal, month);
    const { to, end } = spanOf(month, input, tomorrow);
    for (let index = 0; index < end; index++) {
      const entry = entries[index];
      const isOver = index < to;
      // A day that owes nothing for another reason, and an unfinished today, neither count nor break it.
      const lifted = entry.exemptParts === ALL_PARTS ? 0 : entry.exemptParts;
      if (coversAllDue(entry.ticks | lifted | waived)) longest = Math.max(longest, ++current);
      else if (isOver && !coversAllDue(settledParts(entry) | waived)) current = 0;
    }
  }
  return { current, longest };
}
