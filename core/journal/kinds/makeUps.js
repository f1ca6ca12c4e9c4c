// Make-ups are counted in tallies. A tally's id is a day and a writer, which is one launch of the
// app, so no two phones or tabs ever raise the same one. A tally only grows, and its stamp is its
// count, so the merge keeps the greater. Taking make-ups back raises a tally of the same id in a
// second field:
//
//   sabahMakeUps         05AbcXyz000003 05DefUvw000002    3 by one phone, and 2 by another
//   sabahMakeUpsRemoved  05AbcXyz000001                   1 of the first three taken back: 4 count
import { DUE_PRAYERS } from '../../domain/prayer/prayers.js';
import { defineField, isFlag } from '../fields.js';
import { ID_LENGTH } from '../ids.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { withRecord } from '../pages.js';
import { DEFAULT_VALUE, eachRecord, findRecord } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries/entries.js'
 * @import { DuePrayer } from '../../domain/prayer/prayers.js'
 * @import { Edit, Page } from '../pages.js'
 */

/** Ends the id of a make-up that was recorded in format 1, which named no phone. */
export const FORMAT_1_MARK = '-';

/** @param {string} field The one that holds the additions. */
export const removalsField = (field) => `${field}Removed`;

/** In the order of `DUE_PRAYERS`. */
const FIELDS = DUE_PRAYERS.map((prayer) => ({
  added: defineField(`${prayer}MakeUps`, isFlag),
  removed: defineField(removalsField(`${prayer}MakeUps`), isFlag),
}));

/** @param {DuePrayer} prayer */
const fieldsOf = (prayer) => FIELDS[DUE_PRAYERS.indexOf(prayer)];

const NO_MAKE_UPS = DUE_PRAYERS.map(() => 0);

/** A greater stamp is no count of one day's prayers. */
const MAX_TALLY = 64 ** 3 - 1;

/**
 * A tally is stored with its count where other records have their stamp.
 * @param {string} id
 * @param {number} count
 */
export const tallyOf = (id, count) => ({ id, stamp: count, value: DEFAULT_VALUE });

/**
 * @param {Page} page
 * @param {string} field
 * @param {string} id
 * @param {number} count
 */
const raiseTally = (page, field, id, count) =>
  withRecord(page, field, tallyOf(id, (findRecord(page.get(field), id)?.stamp ?? 0) + count));

/**
 * @param {Page} page
 * @param {ReturnType<typeof defineField>} field
 * @param {(id: string, count: number) => unknown} visit
 */
const eachTally = (page, { name, isKnown }, visit) =>
  eachRecord(page.get(name), (id, value, count) => {
    if (isKnown(value) && id.length >= DAY_ID_LENGTH + ID_LENGTH && count <= MAX_TALLY)
      visit(id, count);
  });

/**
 * Visits the tallies that still count, less what was taken back of each.
 * @param {Page} page
 * @param {(typeof FIELDS)[number]} fields
 * @param {Parameters<typeof eachTally>[2]} visit
 */
function eachTallyLeft(page, { added, removed }, visit) {
  /** @type {Map<string, number>} */
  const takenBack = new Map();
  eachTally(page, removed, (id, count) => takenBack.set(id, count));
  eachTally(page, added, (id, count) => {
    const left = takenBack.size > 0 ? count - (takenBack.get(id) ?? 0) : count;
    if (left > 0) visit(id, left);
  });
}

/**
 * @param {Page} page
 * @param {Entry[]} entries
 */
export const readMakeUps = (page, entries) =>
  FIELDS.forEach((fields, place) =>
    eachTallyLeft(page, fields, (id, count) => {
      const entry = entries[dayIndex(id)];
      if (entry) /** @type {number[]} */ (entry.makeUps ??= NO_MAKE_UPS.slice())[place] += count;
    }),
  );

/**
 * A day's tallies that still count, with those of the phone `deviceId` first.
 * @param {Page} page
 * @param {Day} day
 * @param {DuePrayer} prayer
 * @param {string} deviceId
 */
export function talliesOn(page, day, prayer, deviceId) {
  /** @type {{ id: string, count: number, own: boolean }[]} */
  const tallies = [];
  eachTallyLeft(page, fieldsOf(prayer), (id, count) => {
    const own = id.startsWith(deviceId, DAY_ID_LENGTH) || id.endsWith(FORMAT_1_MARK);
    if (id.startsWith(dayId(day))) tallies.push({ id, count, own });
  });
  return tallies.sort((a, b) => Number(b.own) - Number(a.own));
}

/**
 * @param {Day} day
 * @param {DuePrayer} prayer
 * @param {string} writer
 * @param {number} count
 * @returns {Edit}
 */
export const addMakeUps = (day, prayer, writer, count) => (page) =>
  raiseTally(page, fieldsOf(prayer).added.name, dayId(day) + writer, count);

/**
 * Takes back up to `count` of a day's make-ups: the phone's own first, and then any other's.
 * @param {Day} day
 * @param {DuePrayer} prayer
 * @param {string} deviceId
 * @param {number} count
 * @returns {Edit}
 */
export const removeMakeUps = (day, prayer, deviceId, count) => (start) => {
  let [page, left] = [start, count];
  for (const { id, count: held } of talliesOn(start, day, prayer, deviceId)) {
    const taken = Math.min(held, left);
    if (taken > 0) page = raiseTally(page, fieldsOf(prayer).removed.name, id, taken);
    left -= taken;
  }
  return page;
};
