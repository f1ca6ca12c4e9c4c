import { addDays } from '../calendar/days.js';
import { RAMAZAN, fromHijri, hijriMonthLength, isSameHijriMonth } from '../calendar/hijri.js';
import { entryOf } from '../entries.js';
import { countedFast } from './fasts.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Journal } from '../entries.js'
 * @import { FastStatus } from './fasts.js'
 * @import { HijriMonth } from '../calendar/hijri.js'
 */

/** @typedef {FastStatus | 'unrecorded'} FastOutcome `unrecorded`: a past Ramazan day, unmarked. */
/** @typedef {{ day: Day, hijriDate: number, outcome: FastOutcome | null }} FastDay */
/** @typedef {Record<FastOutcome, number>} FastCounts */
/** @typedef {{ journal: Journal, offset: number, today: Day }} FastInput */

/** How far from the table's date a mark can lie: the greatest Hijri offset. */
const MARGIN = 1;

/**
 * The days of a Hijri month. A marked day belongs to the date it was marked under. The others
 * follow today's offset or, once the month is over, that of its last mark, so that changing the
 * offset leaves a past Ramazan as it was.
 * @param {HijriMonth} month @param {FastInput} input @returns {FastDay[]}
 */
function daysOf(month, { journal, offset, today }) {
  const length = hijriMonthLength(month);
  const first = fromHijri({ ...month, date: 1 }, 0);
  const candidates = Array.from({ length: length + 2 * MARGIN }, (_, index) => {
    const day = addDays(first, index - MARGIN);
    const entry = entryOf(journal, day);
    const tableDate = index - MARGIN + 1;
    return { day, entry, tableDate, marked: entry.fast?.hijri ?? entry.exempt };
  });

  const last = candidates.filter(({ marked }) => marked && isSameHijriMonth(marked, month)).pop();
  const isOver = fromHijri({ ...month, date: length }, offset) < today;
  const monthOffset = isOver && last?.marked ? last.marked.date - last.tableDate : offset;

  return candidates.flatMap(({ day, entry, tableDate, marked }) => {
    const hijriDate = marked?.date ?? tableDate + monthOffset;
    const belongs = marked
      ? isSameHijriMonth(marked, month)
      : hijriDate >= 1 && hijriDate <= length;
    if (!belongs) return [];
    const unrecorded = month.month === RAMAZAN && day < today && !entry.unreadable;
    const outcome = countedFast(entry)?.status ?? (unrecorded ? 'unrecorded' : null);
    return [{ day, hijriDate, outcome }];
  });
}

/** @param {FastDay[]} days @returns {FastCounts} */
function countOutcomes(days) {
  const counts = { kept: 0, missed: 0, excused: 0, madeUp: 0, unrecorded: 0 };
  for (const { outcome } of days) if (outcome) counts[outcome]++;
  return counts;
}

/** @param {number} year @param {FastInput} input */
export function fastingYear(year, input) {
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = { year, month: index + 1 };
    const days = daysOf(month, input);
    const counts = countOutcomes(days);
    return { days, counts, fasted: counts.kept + counts.madeUp, length: hijriMonthLength(month) };
  });
  return { months, counts: countOutcomes(months.flatMap(({ days }) => days)) };
}
