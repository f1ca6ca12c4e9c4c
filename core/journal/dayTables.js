import { DAY_ID_LENGTH, dayIndex } from './keys.js';
import { STAMP_LENGTH } from './stamps.js';
import { DEFAULT_VALUE, splitTable } from './tables.js';

const VALUE_AT = DAY_ID_LENGTH + STAMP_LENGTH + 1;

/**
 * Visits the days that have a value in a table of plain words. It leaves the stamps undecoded, as
 * every month is read at start-up.
 * @param {string | undefined} table @param {(index: number, value: string) => void} visit
 */
export function eachDayValue(table, visit) {
  if (!table) return;
  for (const record of splitTable(table)) {
    if (record.length < VALUE_AT) visit(dayIndex(record), DEFAULT_VALUE);
    else if (record.length > VALUE_AT) visit(dayIndex(record), record.slice(VALUE_AT));
  }
}
