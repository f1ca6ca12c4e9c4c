import { addDays, yearOf } from '../calendar/days.js';
import { daysOfHijriMonth, HIJRI_YEARS, RAMAZAN, toHijri } from '../calendar/hijri.js';
import { entryOf } from '../entries/entries.js';
import { firstUncountedDay } from '../entries/wrongClock.js';
import { EARLIEST_TYPED_YEAR } from '../input/typedInput.js';
import { countedFast } from './fasts.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar, HijriMonth } from '../calendar/hijri.js'
 * @import { Journal } from '../entries/entries.js'
 * @import { CountedFast } from './fasts.js'
 */

/** @typedef {CountedFast | 'unrecorded'} FastOutcome `unrecorded`: a past Ramazan day, unmarked. */
/** @typedef {{ day: Day, hijriDate: number, outcome: FastOutcome | null }} FastDay */
/** @typedef {(typeof TALLIED_OUTCOMES)[number]} TalliedOutcome */
/** @typedef {Record<TalliedOutcome, number>} FastCounts */
/** @typedef {{ journal: Journal, calendar: HijriCalendar, today: Day }} FastInput */

/** The voluntary fasts that are a sünnet in Şevval. */
export const SEVVAL_FASTS = 6;

const IN_RAMAZAN = /** @type {const} */ (['kept', 'missed', 'excused', 'unrecorded']);
const IN_OTHER_MONTHS = /** @type {const} */ (['voluntary', 'madeUp']);
export const TALLIED_OUTCOMES = /** @type {const} */ ([...IN_RAMAZAN, ...IN_OTHER_MONTHS]);

/**
 * Outside Ramazan no fast is due, so a day without one is not counted against anyone.
 * @param {number} month
 * @returns {readonly TalliedOutcome[]}
 */
export const outcomesTalliedIn = (month) => (month === RAMAZAN ? IN_RAMAZAN : IN_OTHER_MONTHS);

/**
 * @param {HijriMonth} month
 * @param {FastInput} input
 * @returns {FastDay[]}
 */
function fastDaysOf(month, { journal, calendar, today }) {
  const uncounted = firstUncountedDay(today);
  return daysOfHijriMonth(month, calendar).map((day, index) => {
    const hijri = { ...month, date: index + 1 };
    const entry = entryOf(journal, day);
    const unrecorded = month.month === RAMAZAN && day < today && !entry.unreadable;
    const counted = day < uncounted ? countedFast(entry, hijri) : null;
    return { day, hijriDate: hijri.date, outcome: counted ?? (unrecorded ? 'unrecorded' : null) };
  });
}

/** @returns {FastCounts} */
const noCounts = () => ({ kept: 0, missed: 0, excused: 0, unrecorded: 0, voluntary: 0, madeUp: 0 });

/**
 * @param {number} year
 * @param {FastInput} input
 */
export function fastingYear(year, input) {
  const total = noCounts();
  const months = Array.from({ length: 12 }, (_, index) => {
    const days = fastDaysOf({ year, month: index + 1 }, input);
    const counts = noCounts();
    for (const tallied of outcomesTalliedIn(index + 1)) {
      counts[tallied] = days.filter(({ outcome }) => outcome === tallied).length;
      total[tallied] += counts[tallied];
    }
    return { days, counts, fasted: counts.kept + counts.voluntary + counts.madeUp };
  });
  const teravihs = months[RAMAZAN - 1].days.filter(
    ({ day }) => entryOf(input.journal, addDays(day, -1)).teravih,
  ).length;
  return { months, counts: total, teravihs };
}

/**
 * The unrecorded days of `shown` if that is a Ramazan which has begun, and otherwise of the last one.
 * @param {HijriMonth} shown
 * @param {FastInput} input
 */
export function unrecordedRamazan(shown, input) {
  const now = toHijri(input.today, input.calendar);
  if (!now) return null;
  const lastYear = now.month >= RAMAZAN ? now.year : now.year - 1;
  const month = {
    year: shown.month === RAMAZAN ? Math.min(shown.year, lastYear) : lastYear,
    month: RAMAZAN,
  };
  if (!HIJRI_YEARS.includes(month.year)) return null;
  const days = fastDaysOf(month, input).filter(({ outcome }) => outcome === 'unrecorded');
  const [first, last] = [days[0]?.day, days.at(-1)?.day];
  return last && yearOf(first) >= EARLIEST_TYPED_YEAR
    ? { month, count: days.length, first, last }
    : null;
}
