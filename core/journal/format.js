// Storage, backup files and the server check only that records are well-formed. What a record means
// is for its reader, in kinds/. Read docs/format.md before changing either.
import { checkTable } from './tables.js';

/** @import { Edit, Page } from './pages.js' */

const FIELD_NAME = /^[a-z]\w{1,63}$/;

/** Makes a page of the well-formed records among tables that come from outside.
 * @param {Record<string, unknown>} tables By field.
 * @returns {{ page: Page, damaged: boolean }} `damaged` if anything was left out */
export function checkPage(tables) {
  const page = new Map();
  let damaged = false;
  for (const [name, table] of Object.entries(tables)) {
    const checked = FIELD_NAME.test(name) && typeof table === 'string' ? checkTable(table) : null;
    if (checked?.table) page.set(name, checked.table);
    damaged ||= !checked || checked.damaged;
  }
  return { page, damaged };
}

/**
 * Throws rather than make a record that could not be read back.
 * @param {Page} before
 * @param {Edit} edit
 * @param {number} now
 */
export function applyEdit(before, edit, now) {
  const after = edit(before, now);
  const changed = [...after].filter(([field, table]) => table !== before.get(field));
  if (checkPage(Object.fromEntries(changed)).damaged)
    throw new Error(`An edit made a malformed record in ${changed.map(([field]) => field)}.`);
  return after;
}
