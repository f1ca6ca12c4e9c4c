// The religious days as Diyanet lists them. A night belongs to the day whose evening begins it.
import { addDays, daysIn, isFriday } from './days.js';
import {
  MUHARREM,
  RAMAZAN,
  REBIULEVVEL,
  RECEP,
  SABAN,
  SEVVAL,
  ZILHICCE,
  toHijri,
} from './hijri.js';

/**
 * @import { Day, Month } from './days.js'
 * @import { HijriCalendar } from './hijri.js'
 */

/** @typedef {keyof typeof FIXED | 'regaib' | 'ilkTeravih'} NamedDay */

/** The Hijri month, and the first and last date. */
const FIXED = {
  hicriYilbasi: [MUHARREM, 1, 1],
  asure: [MUHARREM, 10, 10],
  mevlid: [REBIULEVVEL, 11, 11],
  ucAylar: [RECEP, 1, 1],
  mirac: [RECEP, 26, 26],
  berat: [SABAN, 14, 14],
  ramazan: [RAMAZAN, 1, 1],
  kadir: [RAMAZAN, 26, 26],
  ramazanBayrami: [SEVVAL, 1, 3],
  arefe: [ZILHICCE, 9, 9],
  kurbanBayrami: [ZILHICCE, 10, 13],
};
const FIXED_NAMES = /** @type {(keyof typeof FIXED)[]} */ (Object.keys(FIXED));

/** @type {NamedDay[]} */
const KANDILS = ['regaib', 'mirac', 'berat', 'kadir', 'mevlid'];

/**
 * Whether it is one of the five blessed nights.
 * @param {NamedDay} name
 */
export const isKandil = (name) => KANDILS.includes(name);

/**
 * @param {Day} day
 * @param {HijriCalendar} calendar
 * @returns {NamedDay[]}
 */
export function namesOf(day, calendar) {
  const hijri = toHijri(day, calendar);
  if (!hijri) return [];
  /** @type {NamedDay[]} */
  const names = FIXED_NAMES.filter((name) => {
    const [month, first, last] = FIXED[name];
    return hijri.month === month && hijri.date >= first && hijri.date <= last;
  });
  const tomorrow = addDays(day, 1);
  const next = toHijri(tomorrow, calendar);
  if (next?.month === RECEP && next.date <= 7 && isFriday(tomorrow)) names.push('regaib');
  if (next?.month === RAMAZAN && next.date === 1) names.push('ilkTeravih');
  if (next?.month === SEVVAL && next.date === 1) names.push('arefe');
  return names;
}

/**
 * A month's named days in order, with a feast as one run.
 * @param {Month} month
 * @param {HijriCalendar} calendar
 */
export function namedDaysIn(month, calendar) {
  /** @type {{ name: NamedDay, first: Day, last: Day }[]} */
  const runs = [];
  for (const day of daysIn(month)) {
    for (const name of namesOf(day, calendar)) {
      const run = runs.at(-1);
      if (run?.name === name) run.last = day;
      else runs.push({ name, first: day, last: day });
    }
  }
  return runs;
}
