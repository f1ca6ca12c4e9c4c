import { stampAfter } from './stamps.js';
import { decodeTable, encodeRecord, findRecord, mergeTables, tableOf } from './tables.js';

/** @typedef {ReadonlyMap<string, string>} Page What one storage key holds: its tables, by field. */
/** @typedef {ReadonlyMap<string, Page>} Pages By storage key. */

/** A change to a page at the time `now`. It returns the same page if there is nothing to change.
 * @typedef {(page: Page, now: number) => Page} Edit */

/** @typedef {readonly [key: string, edit: Edit]} KeyEdit */

export const VERSION = 2;

/** @type {Page} */
export const EMPTY_PAGE = new Map();

/**
 * @param {Pages} pages
 * @param {string} key
 */
export const pageAt = (pages, key) => pages.get(key) ?? EMPTY_PAGE;

/**
 * The merge that tabs, the second copy, backup files and sync all go through. It knows no field.
 * @param {Page} page
 * @param {Page} other
 * @returns {Page} `page` itself if `other` adds nothing
 */
export function mergePages(page, other) {
  if (page.size === 0 && other.size > 0) return other;
  /** @type {Map<string, string> | undefined} */
  let merged;
  other.forEach((table, field) => {
    const own = page.get(field) ?? '';
    const both = mergeTables(own, table);
    if (both !== own) (merged ??= new Map(page)).set(field, both);
  });
  return merged ?? page;
}

/**
 * Whether merging `other` into `page` would change nothing.
 * @param {Page} page
 * @param {Page} other
 */
export const holdsAllOf = (page, other) => page === other || mergePages(page, other) === page;

/**
 * @param {Pages} pages
 * @param {Pages} other
 * @returns {Pages} `pages` itself if `other` adds nothing
 */
export function mergeJournals(pages, other) {
  /** @type {Map<string, Page> | undefined} */
  let merged;
  other.forEach((page, key) => {
    const own = pageAt(pages, key);
    const both = mergePages(own, page);
    if (both !== own) (merged ??= new Map(pages)).set(key, both);
  });
  return merged ?? pages;
}

/**
 * @param {Page} page
 * @param {string} field
 * @param {string} [id]
 */
export const readValue = (page, field, id = '') => findRecord(page.get(field), id)?.value ?? null;

/**
 * Tombstones included.
 * @param {Page} page
 * @param {string} field
 */
export const readRecords = (page, field) => decodeTable(page.get(field));

/**
 * @param {Page} page
 * @param {string} field
 * @param {import('./tables.js').StoredRecord} record
 */
export const withRecord = (page, field, record) =>
  mergePages(page, new Map([[field, encodeRecord(record)]]));

/**
 * Gives records of one field their values, or clears them with null.
 * @param {string} field
 * @param {(readonly [id: string, value: string | null])[]} values
 * @returns {Edit}
 */
export const setValues = (field, values) => (page, now) => {
  if (values.length === 0) return page;
  const held = new Map(readRecords(page, field).map((record) => [record.id, record]));
  const changed = values
    .filter(([id, value]) => (held.get(id)?.value ?? null) !== value)
    .map(([id, value]) =>
      encodeRecord({ id, value, stamp: stampAfter(held.get(id)?.stamp ?? 0, now) }),
    );
  return changed.length > 0 ? mergePages(page, new Map([[field, tableOf(changed)]])) : page;
};

/**
 * @param {string} field
 * @param {string} id
 * @param {string | null} value
 */
export const setValue = (field, id, value) => setValues(field, [[id, value]]);

/**
 * Gives the records that an edit changed their old values again. It is not for tallies.
 * @param {Page} before
 * @param {Page} after
 * @returns {Edit}
 */
export const undoOf = (before, after) => (page, now) => {
  const edits = [...after.keys()]
    .filter((field) => after.get(field) !== before.get(field))
    .map((field) => {
      const old = new Map(readRecords(before, field).map((record) => [record.id, record]));
      const changed = readRecords(after, field).filter(
        ({ id, stamp }) => stamp !== old.get(id)?.stamp,
      );
      return setValues(
        field,
        changed.map(({ id }) => [id, old.get(id)?.value ?? null]),
      );
    });
  return inTurn(edits)(page, now);
};

/**
 * @param {Edit[]} edits
 * @returns {Edit}
 */
export const inTurn = (edits) => (start, now) =>
  edits.reduce((page, edit) => edit(page, now), start);

/**
 * The fields are sorted, so that equal pages give equal text.
 * @param {Page} page
 */
export const pageToObject = (page) =>
  Object.fromEntries([...page].sort(([a], [b]) => (a < b ? -1 : 1)));

/** @param {Page} page */
export const serialisePage = (page) => JSON.stringify({ v: VERSION, ...pageToObject(page) });

/**
 * The characters that the pages take in storage, or a few more.
 * @param {Pages} pages
 */
export function storedSize(pages) {
  const PUNCTUATION = 8;
  let size = 0;
  pages.forEach((page, key) => {
    size += key.length + PUNCTUATION;
    page.forEach((table, field) => (size += field.length + table.length + PUNCTUATION));
  });
  return size;
}
