// What the user's Hijri calendar is derived from.
import { MS_PER_MINUTE, zeroPad } from '../../domain/calendar/days.js';
import { monthIndex } from '../../domain/calendar/hijri.js';
import { HIJRI_OFFSETS, HIJRI_TABLES } from '../../domain/settings/preferences.js';
import { defineField, oneOf } from '../fields.js';
import { readRecords, readValue, setValue, withRecord } from '../pages.js';
import { stampAfter, stampAt } from '../stamps.js';

/**
 * @import { KeptRamazan, OffsetChoice } from '../../domain/calendar/adjustments.js'
 * @import { HijriMonth } from '../../domain/calendar/hijri.js'
 * @import { HijriTable } from '../../domain/settings/preferences.js'
 * @import { Edit, Page, Pages } from '../pages.js'
 * @import { StoredRecord } from '../tables.js'
 */

const YEAR = '(?:135[6-9]|13[6-9]\\d|14\\d\\d|1500)';
const OFFSET = { value: oneOf(HIJRI_OFFSETS), clearable: false };
const OFFSET_BY_MONTH = defineField({ ...OFFSET, id: `${YEAR}(?:0[1-9]|1[0-2])` });

/** In the settings. Only the migration from format 1 writes `upgradedOffset`. */
export const CALENDAR_FIELDS = {
  hijriTable: defineField({ value: oneOf(HIJRI_TABLES) }),
  hijriOffset: OFFSET_BY_MONTH,
  upgradedOffset: OFFSET_BY_MONTH,
};

/** In the months that hold a Ramazan's marks. Only the migration writes it. */
export const KEPT_RAMAZAN_FIELDS = { keptRamazan: defineField({ ...OFFSET, id: YEAR }) };

/** @param {HijriMonth} hijri */
export const hijriMonthId = ({ year, month }) => `${year}${zeroPad(month)}`;

/** The same order on every phone. @param {StoredRecord} a @param {StoredRecord} b */
const byAge = (a, b) =>
  a.stamp - b.stamp || Number(a.id) - Number(b.id) || Number(a.value) - Number(b.value);

/** @param {Page} page @returns {(OffsetChoice & { stamp: number })[]} oldest first */
const readChoices = (page) =>
  ['upgradedOffset', 'hijriOffset']
    .flatMap((field) => readRecords(page, field).map((record) => ({ ...record, field })))
    .sort(byAge)
    .map(({ id, value, stamp, field }) => ({
      from: { year: Number(id.slice(0, 4)), month: Number(id.slice(4)) },
      offset: Number(value),
      upgraded: field === 'upgradedOffset',
      stamp,
    }));

/** @param {Page} page The settings. */
export function readCalendarSettings(page) {
  const choices = readChoices(page);
  const table = /** @type {HijriTable} */ (readValue(page, 'hijriTable') ?? 'diyanet');
  return { table, choices, offset: choices.at(-1)?.offset ?? 0 };
}

/** A Ramazan spans two months' pages, and the later mark decides. @param {Pages} pages
 * @returns {KeptRamazan[]} */
export function readKeptRamazans(pages) {
  const records = [...pages.values()]
    .filter((page) => page.has('keptRamazan'))
    .flatMap((page) => readRecords(page, 'keptRamazan'));
  const latest = new Map(records.sort(byAge).map(({ id, value }) => [id, value]));
  return [...latest].map(([year, offset]) => ({ year: Number(year), offset: Number(offset) }));
}

/** @param {HijriTable} table */
export const editHijriTable = (table) =>
  setValue('hijriTable', '', table === 'diyanet' ? null : table);

const SECOND_THOUGHTS_MS = 24 * 60 * MS_PER_MINUTE;

/** @param {HijriMonth} monthOnShow @param {number} offset @returns {Edit} */
export const chooseOffset = (monthOnShow, offset) => (page, now) => {
  const last = readChoices(page).at(-1);
  if (offset === (last?.offset ?? 0)) return page;
  // The last choice may itself have turned the month. Taking it back must then start where it did.
  const takesBack =
    last &&
    !last.upgraded &&
    last.stamp > stampAt(now - SECOND_THOUGHTS_MS) &&
    monthIndex(last.from) === monthIndex(monthOnShow) - 1;
  return withRecord(page, 'hijriOffset', {
    id: hijriMonthId(takesBack ? last.from : monthOnShow),
    value: String(offset),
    stamp: stampAfter(last?.stamp ?? 0, now),
  });
};
