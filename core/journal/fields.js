// A field says which records its table may hold. Whatever comes from outside is checked against it.
import { DAY_ID_LENGTH, dayIndex } from './keys.js';
import { STAMP_LENGTH, STAMP_PATTERN } from './stamps.js';
import { DEFAULT_VALUE, splitTable, tableOf } from './tables.js';

/**
 * @typedef {object} Field
 * @property {RegExp} record Matches one sound record.
 * @property {RegExp} wholeTable Matches a table of sound records.
 * @property {number} dayIdLength
 * @property {(value: string) => boolean} [accepts]
 */

/** @typedef {Readonly<Record<string, Field>>} Fields By name. */

/**
 * `id`, `stamp` and `value` are regular expression sources.
 * @param {object} shape
 * @param {string} [shape.id] Without one, the table holds a single record.
 * @param {number} [shape.dayIdLength] Given where each id is this long, and opens with a day of the page's month.
 * @param {string} [shape.stamp]
 * @param {string} [shape.value] Without one, a record can only have the default value.
 * @param {boolean} [shape.clearable] Whether a record may be a tombstone.
 * @param {(value: string) => boolean} [shape.accepts] For what a pattern cannot check.
 * @returns {Field}
 */
export function defineField({
  id = '',
  dayIdLength = 0,
  stamp = STAMP_PATTERN,
  value,
  clearable = true,
  accepts,
}) {
  const endings = [
    ...(value ? [`=(?:${value})`] : []),
    ...(clearable ? ['='] : []),
    ...(!value || new RegExp(`^(?:${value})$`).test(DEFAULT_VALUE) ? [''] : []),
  ];
  const source = `(?:${id})${stamp}(?:${oneOf(endings)})`;
  return {
    record: new RegExp(`^${source}$`),
    wholeTable: new RegExp(`^${source}(?: ${source})*$`),
    dayIdLength,
    accepts,
  };
}

/** The shape of a field with a record a day. */
export const BY_DAY = { id: '\\d\\d', dayIdLength: DAY_ID_LENGTH };

/** @param {readonly (string | number)[]} values */
export const oneOf = (values) => values.join('|');

/** @param {readonly string[]} names @param {Field} field @returns {Fields} */
export const sameFieldFor = (names, field) =>
  Object.fromEntries(names.map((name) => [name, field]));

/** @param {string} value */
function isDecodable(value) {
  try {
    return Boolean(decodeURIComponent(value));
  } catch {
    return false;
  }
}

/** Takes any text. It stands for fields that hold JSON, and for those of later versions, which are
 * kept and merged without being understood. */
export const ANY_FIELD = defineField({
  id: '[\\w~-]{0,64}',
  value: "[\\w.!~*'()%-]+",
  accepts: isDecodable,
});

const SPACE = ' '.charCodeAt(0);

/** Whether the ids rise from record to record, so that none occurs twice, and stay within the month.
 * It does not split the table: a lifetime holds some 300,000 records, and all are checked at start-up.
 * @param {string} table @param {number} idLength @param {number} dayCount */
function idsRise(table, idLength, dayCount) {
  const shortest = idLength + STAMP_LENGTH;
  const firstDay = dayIndex(table);
  let previous = 0;
  let previousDay = firstDay;
  for (let end = shortest; end < table.length; end++) {
    if (table.charCodeAt(end) !== SPACE) continue;
    const at = end + 1;
    const day = dayIndex(table, at);
    let rise = day - previousDay;
    for (let place = DAY_ID_LENGTH; rise === 0 && place < idLength; place++) {
      rise = table.charCodeAt(at + place) - table.charCodeAt(previous + place);
    }
    if (rise <= 0) return false;
    previous = at;
    previousDay = day;
    end += shortest;
  }
  return firstDay >= 0 && previousDay < dayCount;
}

/** @param {Field} field @param {string} record @param {number} dayCount */
function isSound({ record: pattern, dayIdLength, accepts }, record, dayCount) {
  if (!pattern.test(record)) return false;
  if (dayIdLength > 0 && !idsRise(record, dayIdLength, dayCount)) return false;
  const [, value] = record.split('=');
  return !accepts || !value || accepts(value);
}

/** A longer table could exhaust the pattern matcher's stack. */
const LONGEST_MATCHED_WHOLE = 10_000;

/** The quick check, which nearly all of a month's tables pass.
 * @param {Field} field @param {string} table @param {number} dayCount The month's length. */
export const isPlainlySound = ({ dayIdLength, wholeTable }, table, dayCount) =>
  dayIdLength > 0 &&
  table.length < LONGEST_MATCHED_WHOLE &&
  wholeTable.test(table) &&
  idsRise(table, dayIdLength, dayCount);

/** Keeps a table's sound records, each id once.
 * @param {Field} field @param {string} table @param {number} dayCount */
export function checkTable(field, table, dayCount) {
  const records = splitTable(table);
  const sound = records.filter((record) => isSound(field, record, dayCount));
  return { table: tableOf(sound), damaged: sound.length < records.length };
}
