// What a journal has that another copy of it lacks, and how that is cut up to be sent.
import { MAX_PAGES_A_REQUEST } from '../protocol.js';
import { mergeTables, splitTable, tableOf } from './tables.js';

/** @import { Page, Pages } from './pages.js' */

/**
 * @param {Page} page
 * @param {Page} other
 * @returns {Page} the records of `page` that would add to `other`
 */
export function recordsNotIn(page, other) {
  if (other.size === 0) return page;
  const lacking = new Map();
  page.forEach((table, field) => {
    const held = other.get(field) ?? '';
    if (table === held) return;
    const heldRecords = new Set(splitTable(held));
    const records = splitTable(mergeTables(held, table)).filter(
      (record) => !heldRecords.has(record),
    );
    if (records.length > 0) lacking.set(field, tableOf(records));
  });
  return lacking;
}

/** For the quotes and commas around a key or a field. */
const PUNCTUATION = 6;

/**
 * The first records of `pages` that fit in `room` characters, and always at least one.
 * @param {Pages} pages
 * @param {number} room
 * @param {number} longestRecord A longer one is passed over.
 * @returns {Pages}
 */
export function firstRecords(pages, room, longestRecord) {
  /** @type {Map<string, Map<string, string>>} */
  const batch = new Map();
  let used = 0;
  for (const [key, page] of pages) {
    for (const [field, table] of page) {
      const taken = [];
      const overhead = key.length + field.length + 2 * PUNCTUATION;
      let isFull = false;
      for (const record of splitTable(table)) {
        if (record.length > longestRecord) continue;
        /** @type {number} */
        const cost = record.length + (taken.length > 0 ? 1 : overhead);
        isFull = used > 0 && used + cost > room;
        if (isFull) break;
        taken.push(record);
        used += cost;
      }
      if (taken.length > 0)
        batch.set(key, (batch.get(key) ?? new Map()).set(field, tableOf(taken)));
      if (isFull) return batch;
    }
    if (batch.size === MAX_PAGES_A_REQUEST) break;
  }
  return batch;
}
