// "Özel hâl" as release 0.2.0 stored it: single days, and the first and last days of runs. They are
// read as periods with the same counts, and are cleared when one is edited.
import { addDays, daysFrom, isDay } from '../../domain/calendar/days.js';
import { PERIOD_KINDS, reachOf } from '../../domain/exemption/periods.js';
import { TIMES } from '../../domain/prayer/prayers.js';
import { dayOfVakit, slotOf, vakitAt } from '../../domain/prayer/vakits.js';
import { defineField, isFlag, oneOf } from '../fields.js';
import { dayId, monthKey } from '../keys.js';
import { inTurn } from '../pages.js';
import { restoreVoidedFast } from './fasts.js';

/**
 * @import { Day, Month } from '../../domain/calendar/days.js'
 * @import { Period, PeriodKind } from '../../domain/exemption/periods.js'
 * @import { Time } from '../../domain/prayer/prayers.js'
 * @import { KeyEdit, Page } from '../pages.js'
 */
/**
 * @typedef {object} OldDay
 * @property {Day} day
 * @property {number} stamp
 * @property {string} [marked] This day alone.
 * @property {PeriodKind} [begins]
 * @property {string} [ends] It closes every run begun by this day.
 * @property {Time} [from]
 * @property {Time} [until]
 */

const FIELDS = {
  marked: defineField('exempt', isFlag),
  begins: defineField('exemptBegins', oneOf(PERIOD_KINDS)),
  ends: defineField('exemptEnds', isFlag),
  from: defineField('exemptFrom', oneOf(TIMES)),
  until: defineField('exemptUntil', oneOf(TIMES)),
};

export const OLD_PERIOD_FIELDS = Object.values(FIELDS);

/**
 * @param {Page} page
 * @param {Month} month
 * @returns {OldDay[]} in order
 */
export function readOldDays(page, month) {
  /** @type {Map<Day, OldDay>} */
  const days = new Map();
  for (const [name, field] of Object.entries(FIELDS)) {
    for (const { id, value, stamp } of field.list(page)) {
      const day = `${month}-${id}`;
      const latest = Math.max(stamp, days.get(day)?.stamp ?? 0);
      if (isDay(day)) days.set(day, { ...days.get(day), day, stamp: latest, [name]: value });
    }
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}

/**
 * @param {OldDay} record
 * @returns {Period}
 */
const begunOn = ({ day, stamp, begins = 'period', from = 'sabah' }) => ({
  from: vakitAt(day, from),
  until: null,
  kind: begins,
  mezhep: 'hanafi',
  keepsFirstFast: false,
  sources: [],
  endStamp: stamp,
});

/**
 * @param {Period} period
 * @param {OldDay} record
 */
function close(period, { day, stamp, marked, until }) {
  period.until = Math.max(vakitAt(day, until ?? (marked ? 'dayEnd' : 'sabah')), period.from);
  period.endStamp = stamp;
}

/**
 * @param {OldDay[]} records In order.
 * @returns {Period[]}
 */
export function periodsOfOldDays(records) {
  /** @type {Period[]} */
  const periods = [];
  /** The one that no end has closed, even if it is past its limit. @type {Period | null} */
  let run = null;
  /** The single days so far that follow one another. @type {Period | null} */
  let marks = null;
  for (const record of records) {
    const dawn = vakitAt(record.day, 'sabah');
    if (record.begins && !(run && dawn <= reachOf(run))) periods.push((run = begunOn(record)));
    if (run && dawn <= reachOf(run)) {
      if (record.begins === 'postnatal') run.kind = record.begins;
      if (record.ends) close(run, record);
    } else if (record.marked) {
      const isNext = marks?.until === dawn - 1 && slotOf(begunOn(record).from) === 'sabah';
      if (!marks || !isNext) periods.push((marks = begunOn(record)));
      close(marks, record);
    }
    if (run && record.ends) [run.until, run] = [reachOf(run), null];
  }
  return periods.map((period) => ({
    ...period,
    sources: [{ first: dayOfVakit(period.from), last: dayOfVakit(reachOf(period)) }],
  }));
}

/**
 * An end stays, since it may close an earlier run too.
 * @param {{ first: Day, last: Day }} days
 * @returns {KeyEdit[]}
 */
export const clearOldDays = ({ first, last }) =>
  Array.from({ length: daysFrom(first, last) + 1 }, (_, index) => {
    const day = addDays(first, index);
    const cleared = OLD_PERIOD_FIELDS.filter((field) => field !== FIELDS.ends);
    const edits = cleared.map((field) => field.set(null, dayId(day)));
    return [monthKey(day), inTurn([...edits, restoreVoidedFast(day)])];
  });
