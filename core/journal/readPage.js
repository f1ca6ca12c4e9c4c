import { checkPage } from './format.js';
import { migrateFormat1 } from './format1/migrate.js';
import { EMPTY_PAGE, VERSION } from './pages.js';

/** @import { Page } from './pages.js' */

/**
 * What is wrong with a stored text.
 * - `damaged`: some records are unsound, and the rest are all there.
 * - `unreadable`: it is cut off or no page at all, so any number of records may be missing.
 * - `newer`: a later version of the app wrote it.
 * @typedef {'damaged' | 'unreadable' | 'newer'} Fault
 */

/** @typedef {{ stored: Record<string, unknown>, fault?: Fault }} Opened */

/**
 * Finds the tables in text that is no longer JSON, by the names that open them. Tables hold no
 * quotes, so one bad character costs only the record that it falls in.
 * @param {string} text
 * @returns {Opened}
 */
function salvage(text) {
  const [head, ...rest] = text.split(/"?,"(\w+)":"/);
  const isWhole = /"\}\s*$/.test(text);
  /** @type {[string, string][]} */
  const tables = [];
  for (let at = 0; at < rest.length; at += 2) tables.push([rest[at], rest[at + 1]]);
  const last = tables.at(-1);
  // A record that was cut short may look sound, with a smaller value.
  if (last) last[1] = last[1].replace(isWhole ? /"\}\s*$/ : /(^| )[^ ]*$/, '');
  const version = Number(/^\{"v":(\d+)/.exec(head)?.[1]);
  return {
    stored: { ...Object.fromEntries(tables), v: version },
    fault: isWhole && version ? 'damaged' : 'unreadable',
  };
}

/**
 * @param {string} text
 * @returns {Opened}
 */
function open(text) {
  try {
    return { stored: Object(JSON.parse(text)) };
  } catch {
    return salvage(text);
  }
}

/**
 * Reads what a storage key holds, in any released format.
 * @param {string} key
 * @param {string | null} text
 * @param {import('../domain/calendar/days.js').Day} today The migration asks which Ramazans are over.
 * @returns {{ page: Page, fault?: Fault, outdated?: boolean }} `page` has every sound record.
 */
export function readPage(key, text, today) {
  if (text === null) return { page: EMPTY_PAGE };
  const { stored, fault } = open(text);
  const { v: version, ...tables } = stored;
  if (typeof version === 'number' && version > VERSION) return { page: EMPTY_PAGE, fault: 'newer' };
  const outdated = version === 1;
  const { page, damaged } = outdated ? migrateFormat1(key, tables, today) : checkPage(tables);
  const isKnown = outdated || version === VERSION;
  if (!isKnown || (damaged && page.size === 0)) return { page, fault: 'unreadable' };
  return { page, outdated, fault: fault ?? (damaged ? 'damaged' : undefined) };
}
