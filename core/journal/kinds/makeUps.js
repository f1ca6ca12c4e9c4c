// Make-ups are counted in tallies. A tally's id is a day and a writer, which is one launch of the
// app, so no two phones or tabs ever raise the same one. A tally only grows, and its stamp is its
// count, so the merge keeps the greater. Taking make-ups back raises a tally of the same id in a
// second field:
//
//   sabahMakeUps         05AbcXyz000003 05DefUvw000002    3 by one phone, and 2 by another
//   sabahMakeUpsRemoved  05AbcXyz000001                   1 of the first three taken back: 4 count
import { DUE_PRAYERS } from '../../domain/prayer/prayers.js';
import { BY_DAY, defineField, sameFieldFor } from '../fields.js';
import { ID_LENGTH } from '../ids.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { readRecords, withRecord } from '../pages.js';
import { STAMP_LENGTH, decodeDigits, digitsPattern } from '../stamps.js';
import { DEFAULT_VALUE, decodeRecord, encodeRecord, findRecord, splitTable } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries/entries.js'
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

/** The last digits of a tally's stamp. The others are zeros. */
const COUNT_DIGITS = 3;

export const MAKE_UP_FIELDS = sameFieldFor(
  [...ADDITION_FIELDS, ...REMOVAL_FIELDS],
  defineField({
    id: `${BY_DAY.id}${'[\\w~-]'.repeat(ID_LENGTH)}${FORMAT_1_MARK}?`,
    dayIdLength: TALLY_ID_LENGTH,
    stamp: '0'.repeat(STAMP_LENGTH - COUNT_DIGITS) + digitsPattern(COUNT_DIGITS),
    clearable: false,
  }),
);

/** @param {string} id @param {number} count */
export const tallyOf = (id, count) => ({ id, stamp: count, value: DEFAULT_VALUE });

/** @param {string | undefined} table @param {string} id */
const countIn = (table, id) => findRecord(table, id)?.stamp ?? 0;

/** A prayer's table of tallies, less what was taken back.
 * @param {Page} page @param {number} place In `DUE_PRAYERS`. */
function talliesLeft(page, place) {
  if (!page.has(REMOVAL_FIELDS[place])) return page.get(ADDITION_FIELDS[place]) ?? '';
  const removed = new Map(
    readRecords(page, REMOVAL_FIELDS[place]).map(({ id, stamp }) => [id, stamp]),
  );
  return readRecords(page, ADDITION_FIELDS[place])
    .map(({ id, stamp }) => encodeRecord(tallyOf(id, Math.max(stamp - (removed.get(id) ?? 0), 0))))
    .join(' ');
}

/** It does not split the table, as every month is read at start-up.
 * @param {string} table @param {number} place @param {Entry[]} entries */
function readTallies(table, place, entries) {
  for (let at = 0; at < table.length;) {
    const idEnd = at + TALLY_ID_LENGTH + Number(table[at + TALLY_ID_LENGTH] === FORMAT_1_MARK);
    const end = idEnd + STAMP_LENGTH;
    const count = decodeDigits(table, end - COUNT_DIGITS, end);
    if (count > 0) {
      const counts = (entries[dayIndex(table, at)].makeUps ??= NO_MAKE_UPS.slice());
      /** @type {number[]} */ (counts)[place] += count;
    }
    at = end + 1;
  }
}

/** @param {Page} page @param {Entry[]} entries */
export const readMakeUps = (page, entries) =>
  DUE_PRAYERS.forEach((_, place) => readTallies(talliesLeft(page, place), place, entries));

/** A day's tallies that still count, with those of the phone `deviceId` first.
 * @param {Page} page @param {Day} day @param {DuePrayer} prayer @param {string} deviceId */
export const talliesOn = (page, day, prayer, deviceId) =>
  splitTable(talliesLeft(page, DUE_PRAYERS.indexOf(prayer)))
    .filter((record) => record.startsWith(dayId(day)))
    .map(decodeRecord)
    .filter(({ stamp }) => stamp > 0)
    .map(({ id, stamp }) => ({
      id,
      count: stamp,
      own: id.startsWith(deviceId, DAY_ID_LENGTH) || id.endsWith(FORMAT_1_MARK),
    }))
    .sort((a, b) => Number(b.own) - Number(a.own));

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
