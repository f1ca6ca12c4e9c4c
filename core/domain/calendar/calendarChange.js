// What a change of table or offset would do to the fasts that are recorded.
import { entryOf } from '../entries/entries.js';
import { countedFast, owesFast, restrictionOn } from '../fasting/fasts.js';
import { addDays, fromDayNumber } from './days.js';
import {
  daysOfHijriMonth,
  HIJRI_YEARS,
  monthIndex,
  RAMAZAN,
  SEVVAL,
  toHijri,
  ZILHICCE,
} from './hijri.js';

/**
 * @import { Journal } from '../entries/entries.js'
 * @import { Day } from './days.js'
 * @import { HijriCalendar } from './hijri.js'
 */

/** Kurban Bayramı ends on the 13th. */
const LAST_FEAST_DATE = 13;
/** From this day of Ramazan on, a correction is likelier meant for its end than for its beginning. */
const LATE_IN_RAMAZAN = 28;

/**
 * The days up to `last` that become, or stop being, a day of Ramazan or of a feast.
 * @param {HijriCalendar} before
 * @param {HijriCalendar} after
 * @param {Day} last
 */
function movedDays(before, after, last) {
  const near = HIJRI_YEARS.flatMap((year) =>
    [RAMAZAN, SEVVAL, ZILHICCE].map((month) => monthIndex({ year, month })),
  )
    .filter((index) => before[index] !== after[index])
    .flatMap((index) => {
      const [first, later] = [before[index], after[index]].sort((a, b) => a - b);
      return Array.from({ length: later - first + LAST_FEAST_DATE }, (_, at) =>
        fromDayNumber(first + at),
      );
    });
  return near.flatMap((day) => {
    const [old, next] = [toHijri(day, before), toHijri(day, after)];
    return day <= last && old && next && restrictionOn(old) !== restrictionOn(next)
      ? { day, old, next }
      : [];
  });
}

/**
 * @param {HijriCalendar} before
 * @param {HijriCalendar} after
 * @param {{ journal: Journal, today: Day }} input
 * @returns `fasts`, the marks that get another meaning; `ramazan`, the latest that has begun and
 *   moves; and whether the user must be asked
 */
export function effectOfChange(before, after, { journal, today }) {
  const moved = movedDays(before, after, addDays(today, 1));
  const fasts = moved.flatMap(({ day, old, next }) => {
    const [was, is] = [old, next].map((hijri) => countedFast(entryOf(journal, day), hijri));
    return was !== is || owesFast(was, old) !== owesFast(is, next) ? { day, was, is } : [];
  });
  const past = moved.filter(({ day }) => day <= today);
  const years = past.flatMap(({ old, next }) =>
    [old.month, next.month].includes(RAMAZAN) ? old.year : [],
  );
  const now = toHijri(today, before);
  /** @param {number} year */
  const matters = (year) =>
    (now?.year === year && now.month === RAMAZAN && now.date >= LATE_IN_RAMAZAN) ||
    daysOfHijriMonth({ year, month: RAMAZAN }, before).some((day) => entryOf(journal, day).fast);
  const year = years.findLast(matters);
  return {
    fasts,
    ramazan: year ? { year, days: daysOfHijriMonth({ year, month: RAMAZAN }, after) } : null,
    mustAsk: fasts.length > 0 || year !== undefined,
    leavesThePast: fasts.length === 0 && past.length === 0,
  };
}
