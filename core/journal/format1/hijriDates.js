// Format 1 had one offset for all time, and stored a Hijri date with each fast and "Özel hâl".
import { TURKEY_OFFSET, localTime, toDayNumber } from '../../domain/calendar/days.js';
import { RAMAZAN, monthIndex, toHijri } from '../../domain/calendar/hijri.js';
import { TABLE_CALENDARS } from '../../domain/calendar/tables.js';
import { hijriMonthId } from '../kinds/calendar.js';
import { timeOf } from '../stamps.js';
import { DEFAULT_VALUE } from '../tables.js';

/**
 * @import { Day, Month } from '../../domain/calendar/days.js'
 * @import { StoredRecord } from '../tables.js'
 * @import { Migrated } from './migrate.js'
 */

const { ummAlQura } = TABLE_CALENDARS;

/**
 * The mark loses its Hijri date. If that lay in a Ramazan that is over, the Ramazan is kept in place.
 * @param {string} field
 * @param {StoredRecord} record
 * @param {Month} month
 * @param {Day} today
 * @returns {Migrated[] | null} null if it is unsound
 */
export function migrateDatedMark(field, record, month, today) {
  if (record.value === null) return [[field, record]];
  const match = /^([kmeq]?)(1[3-5]\d\d)(\d\d)(\d\d)$/.exec(record.value);
  if (!match) return null;
  /** @type {Migrated} */
  const mark = [field, { ...record, value: match[1] || DEFAULT_VALUE }];
  const [year, hijriMonth, date] = match.slice(2).map(Number);
  if (hijriMonth !== RAMAZAN) return [mark];

  const index = monthIndex({ year, month: RAMAZAN });
  const offset = ummAlQura[index] + date - 1 - toDayNumber(`${month}-${record.id}`);
  const isOver = ummAlQura[index + 1] - offset <= toDayNumber(today);
  return isOver
    ? [mark, ['keptRamazan', { id: String(year), stamp: record.stamp, value: String(offset) }]]
    : [mark];
}

/**
 * The offset holds from the month in which it was set.
 * @param {StoredRecord} record
 * @param {Day} today
 * @returns {Migrated[] | null}
 */
export function migrateOffset(record, today) {
  const { day: setOn } = localTime(timeOf(record.stamp), TURKEY_OFFSET);
  // A wrong clock may have stamped it in the future.
  const from = toHijri(setOn < today ? setOn : today, ummAlQura);
  return from && [['upgradedOffset', { ...record, id: hijriMonthId(from) }]];
}
