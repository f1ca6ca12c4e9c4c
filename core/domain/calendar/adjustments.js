// Derives the user's calendar from a table and what they have chosen. Every month keeps 29 or 30 days.
import { RAMAZAN, monthIndex } from './hijri.js';
import { TABLE_CALENDARS } from './tables.js';

/**
 * @import { HijriTable } from '../settings/preferences.js'
 * @import { HijriCalendar, HijriMonth } from './hijri.js'
 */

/**
 * @typedef {object} OffsetChoice
 * @property {HijriMonth} from
 * @property {number} offset
 * @property {boolean} upgraded It was made in release 0.1.0, and moves no kept Ramazan.
 */

/** Another table, from a month on. @typedef {{ from: HijriMonth, table: HijriTable }} TableChange */

/** A Ramazan marked in release 0.1.0, which stays where it was: at `offset` from Umm al-Qura's.
 * @typedef {{ year: number, offset: number }} KeptRamazan */

/**
 * @param {number} value
 * @param {number} least
 * @param {number} most
 */
const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/**
 * After the start of the month at `index` has moved, moves earlier starts as little as it must.
 * With Ramazan 1448 a day later:
 *
 *             Cemaziyelevvel  Cemaziyelahir  Recep  Şaban
 *   before          29             30          30     30
 *   moved           29             30          30     31
 *   mended          30             30          30     30
 *
 * @param {number[]} starts
 * @param {number} index
 */
function mendBefore(starts, index) {
  for (let at = index - 1; at >= 0; at--)
    starts[at] = clamp(starts[at], starts[at + 1] - 30, starts[at + 1] - 29);
}

/**
 * @param {number[]} starts
 * @param {number} index
 */
function mendAfter(starts, index) {
  for (let at = index + 1; at < starts.length; at++)
    starts[at] = clamp(starts[at], starts[at - 1] + 29, starts[at - 1] + 30);
}

/**
 * @param {number[]} starts
 * @param {number} index
 * @param {number} days
 */
function startEarlierFrom(starts, index, days) {
  for (let at = index; at < starts.length; at++) starts[at] -= days;
  mendBefore(starts, index);
}

/**
 * @param {number[]} starts
 * @param {number} index
 * @param {number} offset
 */
function keepRamazan(starts, index, offset) {
  for (const at of [index, index + 1]) starts[at] = TABLE_CALENDARS.ummAlQura[at] - offset;
  mendBefore(starts, index);
  mendAfter(starts, index + 1);
}

/**
 * A newer choice replaces those from its month on.
 * @param {OffsetChoice[]} choices Oldest first.
 */
const standing = (choices) =>
  choices.filter(({ from }, place) =>
    choices.slice(place + 1).every((newer) => monthIndex(newer.from) > monthIndex(from)),
  );

/**
 * @param {object} adjustments
 * @param {HijriTable} adjustments.firstTable
 * @param {TableChange[]} adjustments.tableChanges Earliest first.
 * @param {OffsetChoice[]} adjustments.choices Oldest first.
 * @param {KeptRamazan[]} adjustments.kept
 * @returns {HijriCalendar}
 */
export function buildCalendar({ firstTable, tableChanges, choices, kept }) {
  const starts = [...TABLE_CALENDARS[firstTable]];
  for (const { from, table } of tableChanges) {
    const index = monthIndex(from);
    starts.splice(index, Infinity, ...TABLE_CALENDARS[table].slice(index));
    mendBefore(starts, index);
  }
  const shifts = standing(choices).map(({ from, offset, upgraded }, place, all) => ({
    turn: upgraded ? -1 : monthIndex(from),
    apply: () => startEarlierFrom(starts, monthIndex(from), offset - (all[place - 1]?.offset ?? 0)),
  }));
  const ramazans = kept.map(({ year, offset }) => {
    const index = monthIndex({ year, month: RAMAZAN });
    // After any choice made up to that month, and before those of Şevval.
    return { turn: index + 0.5, apply: () => keepRamazan(starts, index, offset) };
  });
  for (const { apply } of [...shifts, ...ramazans].sort((a, b) => a.turn - b.turn)) apply();
  return starts;
}
