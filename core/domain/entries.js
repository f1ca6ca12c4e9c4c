import { dateOf, monthOf } from './calendar/days.js';

/**
 * @import { Day, Month } from './calendar/days.js'
 * @import { FastStatus } from './fasting/fasts.js'
 * @import { Ticks } from './prayer/prayers.js'
 */

/**
 * What the user entered for one day. Nothing here is computed.
 * @typedef {object} Entry
 * @property {Ticks} ticks
 * @property {FastStatus | null} fast
 * @property {boolean} exempt "Özel hâl".
 * @property {readonly number[] | null} makeUps Prayers made up, in the order of `DUE_PRAYERS`.
 * @property {boolean} unreadable Records of the day may be missing, so a blank says nothing.
 */

/** @typedef {Omit<Entry, 'makeUps'>} Marks What an entry says of the day itself. */
/** @typedef {readonly Entry[]} MonthEntries Always 31; the first is the 1st of the month. */
/** @typedef {ReadonlyMap<Month, MonthEntries>} Journal */

/** @returns {Entry} */
export const blankEntry = () => ({
  ticks: 0,
  fast: null,
  exempt: false,
  makeUps: null,
  unreadable: false,
});

export const BLANK_ENTRY = blankEntry();

/** @type {MonthEntries} */
export const BLANK_MONTH = Array(31).fill(BLANK_ENTRY);

/** @param {Entry} entry */
export const countMakeUps = ({ makeUps }) => makeUps?.reduce((sum, count) => sum + count) ?? 0;

/** @param {Entry} entry */
export const isMarked = ({ ticks, fast, exempt, makeUps }) =>
  Boolean(ticks || fast || exempt || makeUps);

/** @param {Journal} journal @param {Month} month */
export const entriesOf = (journal, month) => journal.get(month) ?? BLANK_MONTH;

/** @param {Journal} journal @param {Day} day */
export const entryOf = (journal, day) => entriesOf(journal, monthOf(day))[dateOf(day) - 1];
