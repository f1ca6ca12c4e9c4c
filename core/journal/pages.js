import { VERSION, schemaOf } from './format.js';
import { findRecord, isSoundTable, makeRecord, mergeTables, valueOf } from './records.js';

/** @typedef {Readonly<Record<string, string>>} Page One key's tables, by field name. */
/** @typedef {'damaged' | 'newer'} Fault Why a key cannot be read. */

/**
 * A change, kept as a function so that it can be applied again to whatever storage holds by the
 * time it is written. It returns the same page if there is nothing to change.
 * @typedef {(page: Page, put: Put) => Page} Edit
 */

/** @typedef {(page: Page, field: string, id: string, value: string) => Page} Put */

/** @type {Page} */
export const EMPTY_PAGE = {};

/** @param {string} text @returns {Record<string, unknown> | null} */
function parseObject(text) {
  try {
    return Object(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * @param {string} key @param {string | null} text
 * @returns {{ fault: Fault } | { fault?: undefined, page: Page, fields: object }}
 *   `fields` is all that the key holds, including what this version does not know.
 */
export function parsePage(key, text) {
  if (text === null) return { page: EMPTY_PAGE, fields: {} };
  const fields = parseObject(text);
  if (typeof fields?.v === 'number' && fields.v > VERSION) return { fault: 'newer' };
  if (fields?.v !== VERSION) return { fault: 'damaged' };

  const schema = schemaOf(key);
  /** @type {Record<string, string>} */
  const page = {};
  for (const field of Object.keys(schema)) {
    const table = fields[field];
    if (table === undefined) continue;
    if (typeof table !== 'string' || !isSoundTable(schema[field], table)) {
      return { fault: 'damaged' };
    }
    page[field] = table;
  }
  return { page, fields };
}

/** @param {Page} page @param {object} [storedFields] Carried over, so unknown ones survive. */
export const serialisePage = (page, storedFields) =>
  JSON.stringify({ v: VERSION, ...storedFields, ...page });

/** @param {string} key @param {Page} a @param {Page} b @returns {Page} */
export const mergePages = (key, a, b) =>
  Object.fromEntries(
    Object.entries(schemaOf(key))
      .map(([field, spec]) => [field, mergeTables(spec, a[field] ?? '', b[field] ?? '')])
      .filter(([, table]) => table !== ''),
  );

/** @param {string} key @param {Page} page @param {string} field @param {string} [id] */
export function readValue(key, page, field, id = '') {
  const record = findRecord(page[field], id);
  return record === undefined ? null : valueOf(schemaOf(key)[field], record);
}

/** @param {string} key @param {Page} start @param {Edit} edit @param {number} now */
export const applyEdit = (key, start, edit, now) =>
  edit(start, (page, field, id, value) => {
    const spec = schemaOf(key)[field];
    const previous = findRecord(page[field], id);
    if (previous !== undefined && valueOf(spec, previous) === value) return page;
    const record = makeRecord(spec, id, value, previous, now);
    // Storing a record that cannot be read back would cost the user the whole key.
    if (!isSoundTable(spec, record)) throw new Error(`Unsound ${field} record: ${record}`);
    return { ...page, [field]: mergeTables(spec, page[field] ?? '', record) };
  });
