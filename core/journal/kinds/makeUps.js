// Make-ups are counted in tallies. A tally's id is a day and a writer, which is one launch of the
// app, so no two phones or tabs ever raise the same one. A tally only grows, and its stamp is its
// count, so the merge keeps the greater. Taking make-ups back raises a tally of the same id in a
// second field:
//
//   sabahMakeUps         05AbcXyz000003 05DefUvw000002    3 by one phone, and 2 by another
//   sabahMakeUpsRemoved  05AbcXyz000001                   1 of the first three taken back: 4 count
import { DUE_PRAYERS } from '../../domain/prayer/prayers.js';
import { defineField, sameFieldFor } from '../fields.js';
import { ID_LENGTH } from '../ids.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { readRecords, withRecord } from '../pages.js';
import { STAMP_LENGTH, decodeStamp, digitsPattern } from '../stamps.js';
import { DEFAULT_VALUE, findRecord } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries.js'
 * @import { DuePrayer } from '../../domain/prayer/prayers.js'
 * @import { Edit, Page } from '../pages.js'
 */

/** Ends the id of a make-up that was recorded in format 1, which named no phone. */
export const FORMAT_1_MARK = '-';

/** @param {DuePrayer} prayer */
const additionsField = (prayer) => `${prayer}MakeUps`;

/** @param {string} field The one that holds the additions. */
export const removalsField = (field) => `${field}Removed`;

const TALLY_ID_LENGTH = DAY_ID_LENGTH + ID_LENGTH;
const NO_MAKE_UPS = DUE_PRAYERS.map(() => 0);
const ADDITION_FIELDS = DUE_PRAYERS.map(additionsField);
const REMOVAL_FIELDS = ADDITION_FIELDS.map(removalsField);

/** @param {string} day A pattern for the month's day ids. */
export const makeUpFields = (day) =>
  sameFieldFor(
    [...ADDITION_FIELDS, ...REMOVAL_FIELDS],
    defineField({
      id: `${day}${'[\\w~-]'.repeat(ID_LENGTH)}${FORMAT_1_MARK}?`,
      idLength: TALLY_ID_LENGTH,
      stamp: `000${digitsPattern(3)}`,
      clearable: false,
    }),
  );

/** @param {string} id @param {number} count */
export const tallyOf = (id, count) => ({ id, stamp: count, value: DEFAULT_VALUE });

/** @param {string | undefined} table @param {string} id */
const countIn = (table, id) => findRecord(table, id)?.stamp ?? 0;

/**
 * Visits each tally of a prayer with the number of its make-ups that still count. It does not split
 * the table, as every month is read at start-up.
 * @param {Page} page @param {number} place In `DUE_PRAYERS`.
 * @param {(table: string, idStart: number, idEnd: number, count: number) => void} visit
 */
function eachTally(page, place, visit) {
  const table = page.get(ADDITION_FIELDS[place]) ?? '';
  const removals = page.has(REMOVAL_FIELDS[place])
    ? new Map(readRecords(page, REMOVAL_FIELDS[place]).map(({ id, stamp }) => [id, stamp]))
    : null;
  for (let at = 0; at < table.length;) {
    const idEnd = at + TALLY_ID_LENGTH + Number(table[at + TALLY_ID_LENGTH] === FORMAT_1_MARK);
    const count = decodeStamp(table, idEnd) - (removals?.get(table.slice(at, idEnd)) ?? 0);
    if (count > 0) visit(table, at, idEnd, count);
    at = idEnd + STAMP_LENGTH + 1;
  }
}

/** @param {Page} page @param {Entry[]} entries */
export function readMakeUps(page, entries) {
  /** @type {number[][]} */
  const counts = [];
  DUE_PRAYERS.forEach((_, place) =>
    eachTally(page, place, (table, idStart, _idEnd, count) => {
      const index = dayIndex(table, idStart);
      entries[index].makeUps = counts[index] ??= NO_MAKE_UPS.slice();
      counts[index][place] += count;
    }),
  );
}

/** A day's tallies that still count, with those of the phone `deviceId` first.
 * @param {Page} page @param {Day} day @param {DuePrayer} prayer @param {string} deviceId */
export function talliesOn(page, day, prayer, deviceId) {
  /** @type {{ id: string, count: number, own: boolean }[]} */
  const tallies = [];
  eachTally(page, DUE_PRAYERS.indexOf(prayer), (table, idStart, idEnd, count) => {
    const id = table.slice(idStart, idEnd);
    const own = id.startsWith(deviceId, DAY_ID_LENGTH) || id.endsWith(FORMAT_1_MARK);
    if (id.startsWith(dayId(day))) tallies.push({ id, count, own });
  });
  return tallies.sort((a, b) => Number(b.own) - Number(a.own));
}

/** @param {Day} day @param {DuePrayer} prayer @param {string} writer @param {number} count
 * @returns {Edit} */
export const addMakeUps = (day, prayer, writer, count) => (page) => {
  const [field, id] = [additionsField(prayer), dayId(day) + writer];
  return withRecord(page, field, tallyOf(id, countIn(page.get(field), id) + count));
};

/** Takes back up to `count` of a day's make-ups: the phone's own first, and then any other's.
 * @param {Day} day @param {DuePrayer} prayer @param {string} deviceId @param {number} count
 * @returns {Edit} */
export const removeMakeUps = (day, prayer, deviceId, count) => (start) => {
  const field = removalsField(additionsField(prayer));
  let [page, left] = [start, count];
  for (const { id, count: held } of talliesOn(start, day, prayer, deviceId)) {
    const taken = Math.min(held, left);
    if (taken > 0)
      page = withRecord(page, field, tallyOf(id, countIn(page.get(field), id) + taken));
    left -= taken;
  }
  return page;
};
