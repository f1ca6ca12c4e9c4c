// What the user's Hijri calendar is derived from.
import { MS_PER_MINUTE, zeroPad } from '../../domain/calendar/days.js';
import { HIJRI_YEARS, monthIndex } from '../../domain/calendar/hijri.js';
import { HIJRI_OFFSETS, HIJRI_TABLES } from '../../domain/settings/preferences.js';
import { defineField, oneOf } from '../fields.js';
import { inTurn, readRecords, withRecord } from '../pages.js';
import { stampAfter, stampAt } from '../stamps.js';

/**
 * @import { KeptRamazan, OffsetChoice } from '../../domain/calendar/adjustments.js'
 * @import { HijriMonth } from '../../domain/calendar/hijri.js'
 * @import { HijriTable } from '../../domain/settings/preferences.js'
 * @import { Edit, Page } from '../pages.js'
 * @import { StoredRecord } from '../tables.js'
 */

const TABLE = defineField('hijriTable', oneOf(HIJRI_TABLES));
const LATER_TABLE = defineField('hijriTableFrom', oneOf(HIJRI_TABLES));
const OFFSET = defineField('hijriOffset', oneOf(HIJRI_OFFSETS));

// Only the migration from format 1 writes these two. The second is in the months of a Ramazan's marks.
const UPGRADED_OFFSET = defineField('upgradedOffset', oneOf(HIJRI_OFFSETS));
const KEPT_RAMAZAN = defineField('keptRamazan', oneOf(HIJRI_OFFSETS));

const isHijriYear = oneOf(HIJRI_YEARS);

/** @param {string} id */
const isHijriMonthId = (id) => isHijriYear(id.slice(0, 4)) && /^(0[1-9]|1[0-2])$/.test(id.slice(4));

/** @param {HijriMonth} hijri */
export const hijriMonthId = ({ year, month }) => `${year}${zeroPad(month)}`;

/** @param {string} id */
const monthOfId = (id) => ({ year: Number(id.slice(0, 4)), month: Number(id.slice(4)) });

/**
 * The same order on every phone.
 * @param {StoredRecord} a
 * @param {StoredRecord} b
 */
const byAge = (a, b) =>
  a.stamp - b.stamp || Number(a.id) - Number(b.id) || Number(a.value) - Number(b.value);

/**
 * @param {Page} page
 * @returns {(OffsetChoice & { stamp: number })[]} oldest first
 */
const readChoices = (page) =>
  [UPGRADED_OFFSET, OFFSET]
    .flatMap((field) => field.list(page).map((record) => ({ ...record, field })))
    .filter(({ id }) => isHijriMonthId(id))
    .sort(byAge)
    .map(({ id, value, stamp, field }) => ({
      from: monthOfId(id),
      offset: Number(value),
      upgraded: field === UPGRADED_OFFSET,
      stamp,
    }));

/** @param {Page} page The settings. */
export function readCalendarSettings(page) {
  const choices = readChoices(page);
  const firstTable = /** @type {HijriTable} */ (TABLE.read(page) ?? 'diyanet');
  const tableChanges = LATER_TABLE.list(page)
    .filter(({ id }) => isHijriMonthId(id))
    .map(({ id, value }) => ({ from: monthOfId(id), table: /** @type {HijriTable} */ (value) }));
  const table = tableChanges.at(-1)?.table ?? firstTable;
  return { firstTable, tableChanges, table, choices, offset: choices.at(-1)?.offset ?? 0 };
}

/** @param {Page} page */
export const keepsRamazan = (page) => page.has(KEPT_RAMAZAN.name);

/**
 * A Ramazan spans two months' pages, and the later mark decides.
 * @param {Page[]} pages
 * @returns {KeptRamazan[]}
 */
export function readKeptRamazans(pages) {
  const records = pages.flatMap(KEPT_RAMAZAN.list).filter(({ id }) => isHijriYear(id));
  const latest = new Map(records.sort(byAge).map(({ id, value }) => [id, value]));
  return [...latest].map(([year, offset]) => ({ year: Number(year), offset: Number(offset) }));
}

/**
 * It replaces the tables that were chosen from that month on.
 * @param {HijriTable} table
 * @param {HijriMonth} [from] Without it, for all time.
 * @returns {Edit}
 */
export const chooseTable = (table, from) => (page, now) => {
  const id = from ? hijriMonthId(from) : '';
  const replaced = LATER_TABLE.list(page).filter((record) => record.id > id);
  return inTurn([
    ...replaced.map((record) => LATER_TABLE.set(null, record.id)),
    from ? LATER_TABLE.set(table, id) : TABLE.set(table === 'diyanet' ? null : table),
  ])(page, now);
};

const SECOND_THOUGHTS_MS = 24 * 60 * MS_PER_MINUTE;

/**
 * @param {HijriMonth} monthOnShow
 * @param {number} offset
 * @returns {Edit}
 */
export const chooseOffset = (monthOnShow, offset) => (page, now) => {
  const last = readChoices(page).at(-1);
  if (offset === (last?.offset ?? 0)) return page;
  // The last choice may itself have turned the month. Taking it back must then start where it did.
  const takesBack =
    last &&
    !last.upgraded &&
    last.stamp > stampAt(now - SECOND_THOUGHTS_MS) &&
    monthIndex(last.from) === monthIndex(monthOnShow) - 1;
  // Later than every choice, also one whose value this version does not understand.
  const stamps = [last?.stamp ?? 0, ...readRecords(page, OFFSET.name).map(({ stamp }) => stamp)];
  return withRecord(page, OFFSET.name, {
    id: hijriMonthId(takesBack ? last.from : monthOnShow),
    value: String(offset),
    stamp: stampAfter(Math.max(...stamps), now),
  });
};
