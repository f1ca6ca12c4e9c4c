import { dateOf, monthOf } from '../calendar/days.js';

/**
 * @import { Day, Month } from '../calendar/days.js'
 * @import { FastStatus } from '../fasting/fasts.js'
 * @import { Ticks } from '../prayer/prayers.js'
 */

/**
 * What the user entered for one day, and what "Özel hâl" and "Kaza takibi" make of it.
 * @typedef {object} Entry
 * @property {Ticks} ticks
 * @property {boolean} teravih
 * @property {FastStatus | null} fast
 * @property {boolean} exempt "Özel hâl" is on at the day's end.
 * @property {Ticks} exemptParts The prayers that it lifts. On its first and last day, only some.
 * @property {boolean} exemptFromFast
 * @property {Ticks} uncountedParts The prayers that the user has left out of the debt.
 * @property {boolean} isCountedAgain The user has put the day back, so no pause covers it.
 * @property {readonly number[] | null} makeUps Prayers made up, in the order of `DUE_PRAYERS`.
 * @property {boolean} unreadable Records of the day may be missing, so a blank says nothing.
 */

/** @typedef {Omit<Entry, 'makeUps'>} Marks What an entry says of the day itself. */
/** @typedef {readonly Entry[]} MonthEntries The first is the 1st of the month. */
/** What an action makes of one day. @typedef {{ day: Day, before: Entry, after: Entry }} DayChange */
/** @typedef {ReadonlyMap<Month, MonthEntries>} Journal */

/** @returns {Entry} */
export const blankEntry = () => ({
  ticks: 0,
  teravih: false,
  fast: null,
  exempt: false,
  exemptParts: 0,
  exemptFromFast: false,
  uncountedParts: 0,
  isCountedAgain: false,
  makeUps: null,
  unreadable: false,
});

export const BLANK_ENTRY = blankEntry();

/** @type {MonthEntries} */
export const BLANK_MONTH = Array(31).fill(BLANK_ENTRY);

/** @param {Entry} entry */
export const countMakeUps = ({ makeUps }) => makeUps?.reduce((sum, count) => sum + count) ?? 0;

/** @param {Entry} entry */
export const isMarked = ({ ticks, teravih, fast, exempt, exemptParts, makeUps }) =>
  Boolean(ticks || teravih || fast || exempt || exemptParts || makeUps);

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

/**
 * The journal with what is derived for some months laid over them.
 * @template Layer
 * @param {Journal} journal
 * @param {ReadonlyMap<Month, Layer>} layers
 * @param {(entries: MonthEntries, layer: Layer) => MonthEntries} lay
 * @returns {Journal}
 */
export function overlay(journal, layers, lay) {
  if (layers.size === 0) return journal;
  const laid = new Map(journal);
  layers.forEach((layer, month) => laid.set(month, lay(entriesOf(journal, month), layer)));
  return laid;
}
