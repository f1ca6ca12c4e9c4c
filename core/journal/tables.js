// The only file that knows how records are written. A table is one string: its records, sorted and
// separated by spaces. A record is an id and a stamp, run together, and then its value:
//
//   05G3xk9a         id "05", with the commonest value, "1"
//   05G3xk9a=a%20b   the value "a b"
//   05G3xk9a=        a tombstone: the record was cleared
//
// So of two records with one id, the greater string has the later stamp.
import { STAMP_LENGTH, STAMP_PATTERN, decodeStamp, encodeStamp } from './stamps.js';

/** @typedef {{ id: string, stamp: number, value: string | null }} StoredRecord */

export const DEFAULT_VALUE = '1';

/** @param {StoredRecord} record */
export function encodeRecord({ id, stamp, value }) {
  const head = id + encodeStamp(stamp);
  return value === DEFAULT_VALUE ? head : `${head}=${encodeURIComponent(value ?? '')}`;
}

/** Reads a table in place. Start-up reads a lifetime's 300,000 records, so it makes no list of them.
 * @param {string} table
 * @param {(id: string, value: string | null, stampAt: number) => unknown} visit */
function scan(table, visit) {
  let equalsAt = table.indexOf('=');
  for (let start = 0, end = 0; start < table.length; start = end + 1) {
    end = table.indexOf(' ', start);
    if (end < 0) end = table.length;
    const hasValue = equalsAt >= 0 && equalsAt < end;
    const stampAt = (hasValue ? equalsAt : end) - STAMP_LENGTH;
    const value = hasValue ? decodeURIComponent(table.slice(equalsAt + 1, end)) : DEFAULT_VALUE;
    visit(table.slice(start, stampAt), value || null, stampAt);
    if (hasValue) equalsAt = table.indexOf('=', end);
  }
}

/**
 * For readers that need no stamps, which take longer to decode than all the rest.
 * @param {string | undefined} table
 * @param {(id: string, value: string | null) => unknown} visit
 */
export const eachValue = (table, visit) => scan(table ?? '', visit);

/** @param {string | undefined} table
 * @param {(id: string, value: string | null, stamp: number) => unknown} visit */
export const eachRecord = (table = '', visit) =>
  scan(table, (id, value, stampAt) => visit(id, value, decodeStamp(table, stampAt)));

/**
 * Tombstones included.
 * @param {string | undefined} table
 */
export function decodeTable(table) {
  /** @type {StoredRecord[]} */
  const records = [];
  eachRecord(table, (id, value, stamp) => records.push({ id, stamp, value }));
  return records;
}

/** @param {string} [table] */
export const splitTable = (table) => (table ? table.split(' ') : []);

/** @param {string} record */
function idOf(record) {
  const equalsAt = record.indexOf('=');
  return record.slice(0, (equalsAt < 0 ? record.length : equalsAt) - STAMP_LENGTH);
}

/**
 * @param {string | undefined} table
 * @param {string} id
 */
export const findRecord = (table, id) =>
  decodeTable(splitTable(table).find((record) => idOf(record) === id)).at(0);

/**
 * The one merge rule: of the records with one id, the greatest stays.
 * @param {string[]} records
 */
export function tableOf(records) {
  /** @type {Map<string, string>} */
  const latest = new Map();
  for (const record of records) {
    const id = idOf(record);
    if (record > (latest.get(id) ?? '')) latest.set(id, record);
  }
  return [...latest.values()].sort().join(' ');
}

/**
 * @param {string} a
 * @param {string} b
 */
export const mergeTables = (a, b) => (a === b ? a : tableOf([...splitTable(a), ...splitTable(b)]));

const ID_CHARACTER = '[\\w~-]';
const AFTER_ID = `${STAMP_PATTERN}(?:=[\\w.!~*'()%-]*)?`;
const RECORD = new RegExp(`^${ID_CHARACTER}{0,64}${AFTER_ID}$`);

/**
 * Decoding throws on a broken escape, such as "%E".
 * @param {string} text
 */
function isDecodable(text) {
  try {
    return !text.includes('%') || decodeURIComponent(text) !== '';
  } catch {
    return false;
  }
}

/** By the length of their ids, up to a tally's: patterns for whole tables, which need no backtracking. */
const WHOLE_TABLES = Array.from({ length: 9 }, (_, idLength) => {
  const record = ID_CHARACTER.repeat(idLength) + AFTER_ID;
  return new RegExp(`^${record}(?: ${record})*$`);
});

/** A longer table could exhaust the pattern matcher's stack. */
const LONGEST_MATCHED_WHOLE = 10_000;

/** The quick check, which nearly every table passes: its ids are of one length, and rise.
 * @param {string} table */
function isPlainlySound(table) {
  const idLength = idOf(table.split(' ', 1)[0]).length;
  if (table.length > LONGEST_MATCHED_WHOLE || !WHOLE_TABLES[idLength]?.test(table)) return false;
  let previous = table.slice(0, idLength);
  for (let at = table.indexOf(' ') + 1; at > 0; at = table.indexOf(' ', at) + 1) {
    const id = table.slice(at, at + idLength);
    if (id <= previous) return false;
    previous = id;
  }
  return isDecodable(table);
}

/** Keeps a table's well-formed records, each id once. What they mean is not asked here.
 * @param {string} table */
export function checkTable(table) {
  if (isPlainlySound(table)) return { table, damaged: false };
  const records = splitTable(table);
  const sound = records.filter((record) => RECORD.test(record) && isDecodable(record));
  return { table: tableOf(sound), damaged: sound.length < records.length };
}
