// A table is one string: records, sorted and separated by spaces. A record is its id, its stamp
// and its value, each of fixed width except the last. Of two records with one id, the greater
// string therefore has the later stamp or, on a tie, the greater value.

/**
 * @typedef {object} TableSpec
 * @property {number} idLength
 * @property {number} stampLength
 * @property {RegExp} pattern Matches each record of a sound table in turn.
 * @property {boolean} leastWins
 */

const STAMP_LENGTH = 9;
const STAMP_RADIX = 36;

/**
 * @param {object} shape `id` and `value` are regular expression sources.
 * @param {string} shape.value
 * @param {string} [shape.id]
 * @param {number} [shape.idLength] Without an id, the table holds a single record.
 * @param {boolean} [shape.stamped] Without stamps, the value alone decides a merge.
 * @param {boolean} [shape.leastWins]
 * @returns {TableSpec}
 */
export function defineTable({ value, id = '', idLength = 0, stamped = true, leastWins = false }) {
  const stampLength = stamped ? STAMP_LENGTH : 0;
  const end = idLength ? '(?: (?!$)|$)' : '$';
  const pattern = new RegExp(`(?:${id})[0-9a-z]{${stampLength}}(?:${value})${end}`, 'gy');
  return { idLength, stampLength, pattern, leastWins };
}

/** @param {TableSpec} spec @param {string} table */
export const isSoundTable = (spec, table) => table.replace(spec.pattern, '') === '';

/** @param {string | undefined} table */
export const recordsOf = (table) => (table ? table.split(' ') : []);

/** @param {TableSpec} spec @param {string} record */
export const valueOf = (spec, record) => record.slice(spec.idLength + spec.stampLength);

/** @param {TableSpec} spec @param {string} a @param {string} b */
export function mergeTables(spec, a, b) {
  if (a === b) return a;
  const sorted = [...recordsOf(a), ...recordsOf(b)].sort();
  const rivalAt = spec.leastWins ? -1 : 1;
  return sorted
    .filter((record, index) => !sorted[index + rivalAt]?.startsWith(record.slice(0, spec.idLength)))
    .join(' ');
}

/** @param {string | undefined} table @param {string} id */
export const findRecord = (table, id) => recordsOf(table).find((record) => record.startsWith(id));

/** A record that replaces `previous`, even if the clock has been set back since.
 * @param {TableSpec} spec @param {string} id @param {string} value
 * @param {string | undefined} previous @param {number} now */
export function makeRecord(spec, id, value, previous, now) {
  if (!spec.stampLength) return id + value;
  const previousStamp = previous?.slice(spec.idLength, spec.idLength + STAMP_LENGTH) ?? '0';
  const stamp = Math.max(Math.floor(now), parseInt(previousStamp, STAMP_RADIX) + 1);
  return id + stamp.toString(STAMP_RADIX).padStart(STAMP_LENGTH, '0') + value;
}
