// What "Özel hâl" lifts on one day. The rulings are Hanafi: a vakit in which bleeding begins is not
// owed, and one in which it ends is. A fast needs the whole day, from imsak to iftar.
import { ALL_PARTS, TIMES, ticksAt } from '../prayer/prayers.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Entry } from '../entries/entries.js'
 * @import { Time } from '../prayer/prayers.js'
 */
/** @typedef {keyof typeof RUN_LIMITS} RunKind */
/** An "Özel hâl" that carries on from day to day. @typedef {{ first: Day, kind: RunKind }} Run */
/**
 * @typedef {object} ExemptRecord
 * @property {boolean} marked This day alone.
 * @property {RunKind | null} begins
 * @property {boolean} ends It closes every run begun by this day.
 * @property {Time | null} from The vakit in which it began.
 * @property {Time | null} until The vakit in which it ended.
 */

/** The most days that menstruation and postnatal bleeding can last. */
export const RUN_LIMITS = { period: 10, postnatal: 40 };

/** @type {ExemptRecord} */
export const NO_EXEMPT_RECORD = {
  marked: false,
  begins: null,
  ends: false,
  from: null,
  until: null,
};

/** For each place in `TIMES`, and its end: the parts of the times before it. */
const PARTS_BEFORE = [...TIMES, null].map((_, place) =>
  TIMES.slice(0, place).reduce((parts, time) => parts | ticksAt(ALL_PARTS, time), 0),
);

/**
 * @param {ExemptRecord} record
 * @param {boolean} isCarried An earlier day's run reaches this one.
 * @returns {Pick<Entry, 'exempt' | 'exemptParts' | 'exemptFromFast'>}
 */
export function exemptionOf({ marked, begins, ends, from, until }, isCarried) {
  const isInRun = isCarried || begins !== null;
  if (!marked && !isInRun) return { exempt: false, exemptParts: 0, exemptFromFast: false };

  const hasEnded = ends && !marked;
  const goesOn = isInRun && !ends;
  const lastTime = goesOn ? null : (until ?? (hasEnded ? 'sabah' : null));
  const start = from && !isCarried ? TIMES.indexOf(from) : 0;
  const stop = lastTime ? TIMES.indexOf(lastTime) : TIMES.length;
  return {
    exempt: !hasEnded,
    exemptParts: PARTS_BEFORE[stop] & ~PARTS_BEFORE[start],
    exemptFromFast: start < TIMES.indexOf('aksam'),
  };
}

/**
 * The entry with these changes to its own record, before any run is carried over it.
 * @param {Entry} entry
 * @param {Partial<ExemptRecord>} changes
 * @returns {Entry}
 */
export function withExemptRecord(entry, changes) {
  const exemptRecord = { ...(entry.exemptRecord ?? NO_EXEMPT_RECORD), ...changes };
  return { ...entry, exemptRecord, ...exemptionOf(exemptRecord, false) };
}

/**
 * Whether a run begun on an earlier day is still on.
 * @param {Day} day
 * @param {Entry} entry
 */
export const isCarriedOn = (day, { run, exempt }) => exempt && run !== null && run.first < day;
