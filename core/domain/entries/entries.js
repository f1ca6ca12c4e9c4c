import { dateOf, monthOf } from '../calendar/days.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { ExemptRecord, Run } from '../exemption/exemptDays.js'
 * @import { FastStatus } from '../fasting/fasts.js'
 * @import { Ticks } from '../prayer/prayers.js'
 */

/**
 * What the user entered for one day, and what "Özel hâl" makes of it.
 * @typedef {object} Entry
 * @property {Ticks} ticks
 * @property {FastStatus | null} fast
 * @property {boolean} exempt "Özel hâl" is on.
 * @property {Ticks} exemptParts The prayers that it lifts. On its first and last day, only some.
 * @property {boolean} exemptFromFast
 * @property {ExemptRecord | null} exemptRecord
 * @property {Run | null} run The carried "Özel hâl" that the day lies in, or on which it ended.
 * @property {readonly number[] | null} makeUps Prayers made up, in the order of `DUE_PRAYERS`.
 * @property {boolean} unreadable Records of the day may be missing, so a blank says nothing.
 */

/** @typedef {Omit<Entry, 'makeUps' | 'exemptRecord' | 'run'>} Marks What an entry says of the day itself. */
/** @typedef {readonly Entry[]} MonthEntries The first is the 1st of the month. */
/** What an action makes of one day. @typedef {{ day: Day, before: Entry, after: Entry }} DayChange */
/** @typedef {ReadonlyMap<Month, MonthEntries>} Journal */

/** @returns {Entry} */
export const blankEntry = () => ({
  ticks: 0,
  fast: null,
  exempt: false,
  exemptParts: 0,
  exemptFromFast: false,
  exemptRecord: null,
  run: null,
  makeUps: null,
  unreadable: false,
});

export const BLANK_ENTRY = blankEntry();

/** @type {MonthEntries} */
export const BLANK_MONTH = Array(31).fill(BLANK_ENTRY);

/** @param {Entry} entry */
export const countMakeUps = ({ makeUps }) => makeUps?.reduce((sum, count) => sum + count) ?? 0;

/** @param {Entry} entry */
export const isMarked = ({ ticks, fast, exempt, exemptRecord, makeUps }) =>
  Boolean(ticks || fast || exempt || exemptRecord?.ends || makeUps);

/**
 * @param {Journal} journal
 * @param {Month} month
 */
export const entriesOf = (journal, month) => journal.get(month) ?? BLANK_MONTH;

/**
 * @param {Journal} journal
 * @param {Day} day
 */
export const entryOf = (journal, day) => entriesOf(journal, monthOf(day))[dateOf(day) - 1];
