// A table is one string: its records, sorted and separated by spaces. A record is an id and a
// stamp, run together, and then its value:
//
//   05G3xk9a         id "05", with the commonest value, "1"
//   05G3xk9a=a%20b   the value "a b"
//   05G3xk9a=        a tombstone: the record was cleared
//
// So of two records with one id, the greater string has the later stamp.
import { STAMP_LENGTH, decodeStamp, encodeStamp } from './stamps.js';

/** @typedef {{ id: string, stamp: number, value: string | null }} StoredRecord */

export const DEFAULT_VALUE = '1';

/** @param {string} record */
function stampStart(record) {
  const equalsAt = record.indexOf('=');
  return (equalsAt < 0 ? record.length : equalsAt) - STAMP_LENGTH;
}

/** @param {StoredRecord} record */
export function encodeRecord({ id, stamp, value }) {
  const head = id + encodeStamp(stamp);
  return value === DEFAULT_VALUE ? head : `${head}=${encodeURIComponent(value ?? '')}`;
}

/** @param {string} record @returns {StoredRecord} */
export function decodeRecord(record) {
  const at = stampStart(record);
  const valueAt = at + STAMP_LENGTH + 1;
  return {
    id: record.slice(0, at),
    stamp: decodeStamp(record, at),
    value:
      valueAt > record.length ? DEFAULT_VALUE : decodeURIComponent(record.slice(valueAt)) || null,
  };
}

/** @param {string} [table] */
export const splitTable = (table) => (table ? table.split(' ') : []);

/** @param {string | undefined} table @param {string} id */
export function findRecord(table, id) {
  const found = splitTable(table).find(
    (record) => record.startsWith(id) && stampStart(record) === id.length,
  );
  return found === undefined ? null : decodeRecord(found);
}

/** The one merge rule: of the records with one id, the greatest stays. @param {string[]} records */
export function tableOf(records) {
  /** @type {Map<string, string>} */
  const latest = new Map();
  for (const record of records) {
    const id = record.slice(0, stampStart(record));
    if (record > (latest.get(id) ?? '')) latest.set(id, record);
  }
  return [...latest.values()].sort().join(' ');
}

/** @param {string} a @param {string} b */
export const mergeTables = (a, b) => (a === b ? a : tableOf([...splitTable(a), ...splitTable(b)]));
