// Turns a key of format 1 into a page. Each key stands alone, so a kill between two writes leaves
// a journal that still opens whole. docs/format.md describes both formats.
import { isDay } from '../../domain/calendar/days.js';
import { checkPage } from '../format.js';
import { DAY_ID_LENGTH, monthOfKey } from '../keys.js';
import { FORMAT_1_MARK, removalsField, tallyOf } from '../kinds/makeUps.js';
import { stampAt } from '../stamps.js';
import { DEFAULT_VALUE, encodeRecord, splitTable, tableOf } from '../tables.js';
import { migrateDatedMark, migrateOffset } from './hijriDates.js';

/**
 * @import { Day, Month } from '../../domain/calendar/days.js'
 * @import { PartId } from '../../domain/prayer/prayers.js'
 * @import { StoredRecord } from '../tables.js'
 */

/** @typedef {[field: string, record: StoredRecord]} Migrated */

const CLEARED = '-';

/** The parts that the bits 1, 2, 4 and 8 of a prayer time's hex digit stood for.
 * @type {ReadonlyMap<string, (PartId | null)[]>} */
const PARTS_BY_BIT = new Map([
  ['sabah', ['sabahSunnah', 'sabahFarz']],
  ['ogle', ['ogleFirstSunnah', 'ogleFarz', 'ogleLastSunnah', 'cuma']],
  ['ikindi', ['ikindiSunnah', 'ikindiFarz']],
  ['aksam', [null, 'aksamFarz', 'aksamSunnah']],
  ['yatsi', ['yatsiFirstSunnah', 'yatsiFarz', 'yatsiLastSunnah', 'vitir']],
]);

/**
 * An id, nine base-36 digits of milliseconds, and a value.
 * @param {string} record
 * @param {number} idLength
 * @returns {StoredRecord | null}
 */
function readStamped(record, idLength) {
  const [, time, value] = /^([0-9a-z]{9})([\w-]+)$/.exec(record.slice(idLength)) ?? [];
  if (!time) return null;
  const stamp = stampAt(parseInt(time, 36));
  return { id: record.slice(0, idLength), stamp, value: value === CLEARED ? null : value };
}

/**
 * Only the ticked parts become records, so an unticked one cannot undo another phone's tick.
 * @param {(PartId | null)[]} parts
 * @param {string} text
 * @returns {Migrated[] | null}
 */
function migrateTicks(parts, text) {
  const record = readStamped(text, DAY_ID_LENGTH);
  if (!record?.value || !/^[0-9a-f]$/.test(record.value)) return null;
  const digit = parseInt(record.value, 16);
  return parts.flatMap((part, bit) =>
    part && digit & (1 << bit) ? [[part, { ...record, value: DEFAULT_VALUE }]] : [],
  );
}

/**
 * Each keeps its id, so that two copies of one journal do not count it twice.
 * @param {string} field
 * @param {string} text
 * @returns {Migrated[] | null}
 */
function migrateMakeUp(field, text) {
  const [, id, state] = /^(\d\d[\w-]{6})([+-])$/.exec(text) ?? [];
  if (!id) return null;
  const tally = tallyOf(id + FORMAT_1_MARK, 1);
  const fields = state === '+' ? [field] : [field, removalsField(field)];
  return fields.map((name) => [name, tally]);
}

/**
 * @param {string} field
 * @param {string} text
 * @param {Month} month
 * @param {Day} today
 * @returns {Migrated[] | null} null if it is unsound
 */
function migrateMonthRecord(field, text, month, today) {
  if (!isDay(`${month}-${text.slice(0, DAY_ID_LENGTH)}`)) return null;
  const parts = PARTS_BY_BIT.get(field);
  if (parts) return migrateTicks(parts, text);
  if (field.endsWith('MakeUps')) return migrateMakeUp(field, text);
  const record = readStamped(text, DAY_ID_LENGTH);
  return record && migrateDatedMark(field, record, month, today);
}

/**
 * @param {string} field
 * @param {string} text
 * @param {string} journalId
 * @param {Day} today
 * @returns {Migrated[] | null}
 */
function migrateSetting(field, text, journalId, today) {
  if (field === 'guideFinishedOn') return [['begun', { id: journalId, stamp: 0, value: text }]];
  const record = readStamped(text, 0);
  if (record && field === 'hijriOffset') return migrateOffset(record, today);
  return record && [[field, record]];
}

/**
 * @param {string} key
 * @param {Record<string, unknown>} tables
 * @param {Day} today
 */
export function migrateFormat1(key, tables, today) {
  // Format 1 had no name for a journal. The moment at which its gender was chosen tells it apart.
  const journalId = /^[0-9a-z]{9}/.exec(String(tables.gender))?.[0] ?? '000000000';
  const month = monthOfKey(key);

  /** @type {Map<string, string[]>} */
  const records = new Map();
  let unsound = false;
  for (const [oldField, table] of Object.entries(tables)) {
    unsound ||= typeof table !== 'string';
    for (const text of typeof table === 'string' ? splitTable(table) : []) {
      const migrated = month
        ? migrateMonthRecord(oldField, text, month, today)
        : migrateSetting(oldField, text, journalId, today);
      unsound ||= !migrated;
      for (const [field, record] of migrated ?? []) {
        if (!records.has(field)) records.set(field, []);
        records.get(field)?.push(encodeRecord(record));
      }
    }
  }
  const { page, damaged } = checkPage(
    Object.fromEntries([...records].map(([field, list]) => [field, tableOf(list)])),
  );
  return { page, damaged: damaged || unsound };
}
