// The records that a backup holds and the journal has deleted since. Merging never brings those back.
import { dayAt } from '../domain/calendar/days.js';
import { DUE_PRAYERS } from '../domain/prayer/prayers.js';
import { ALMS_KEY, CALCULATION_PREFIX, monthOfKey, STARTING_DEBT_KEY, ZAKAT_KEY } from './keys.js';
import { addMakeUps } from './kinds/makeUps.js';
import { readMonth } from './monthEntries.js';
import { mergeJournals, pageAt, readRecords, setValues } from './pages.js';

/** @import { Edit, Page, Pages } from './pages.js' */
/** @typedef {{ key: string, count: number, edit: (writer: string) => Edit }} Deletion */

/**
 * Elsewhere a cleared record is a setting that went back to its default.
 * @param {string} key
 * @param {string} field
 */
const holdsEntries = (key, field) =>
  monthOfKey(key) !== null ||
  key === STARTING_DEBT_KEY ||
  key === ALMS_KEY ||
  key.startsWith(CALCULATION_PREFIX) ||
  (key === ZAKAT_KEY && ['assets', 'payments'].includes(field));

/**
 * @param {string} key
 * @param {Page} page
 * @param {Page} saved
 * @param {string} field
 * @returns {Deletion}
 */
function clearedIn(key, page, saved, field) {
  const cleared = new Set(readRecords(page, field).flatMap(({ id, value }) => (value ? [] : id)));
  const values = readRecords(saved, field)
    .filter(({ id, value }) => value && cleared.has(id))
    .map(({ id, value }) => /** @type {const} */ ([id, value]));
  return { key, count: values.length, edit: () => setValues(field, values) };
}

/**
 * A tally cannot shrink, so make-ups that were taken back are recorded anew.
 * @param {string} key
 * @param {Page} page
 * @param {Page} saved
 * @returns {Deletion[]}
 */
function makeUpsTakenBack(key, page, saved) {
  const month = monthOfKey(key);
  if (!month) return [];
  const entries = readMonth(page, month);
  return readMonth(saved, month).flatMap(({ makeUps }, index) =>
    (makeUps ?? []).map((savedCount, place) => {
      const count = savedCount - (entries[index].makeUps?.[place] ?? 0);
      /** @param {string} writer */
      const edit = (writer) => addMakeUps(dayAt(month, index), DUE_PRAYERS[place], writer, count);
      return { key, count, edit };
    }),
  );
}

/**
 * @param {Pages} joined The journal, with the backup merged into it.
 * @param {Pages} backup
 * @returns {Deletion[]}
 */
export const findDeletions = (joined, backup) =>
  [...backup]
    .flatMap(([key, saved]) => {
      const page = pageAt(joined, key);
      const changed = [...page.keys()].filter((field) => page.get(field) !== saved.get(field));
      if (changed.length === 0) return [];
      return changed
        .filter((field) => holdsEntries(key, field))
        .map((field) => clearedIn(key, page, saved, field))
        .concat(makeUpsTakenBack(key, page, saved));
    })
    .filter(({ count }) => count > 0);

/**
 * @param {Pages} joined
 * @param {Deletion[]} deletions
 * @param {string} writer
 * @param {number} now
 */
export function undoDeletions(joined, deletions, writer, now) {
  /** @type {Map<string, Page>} */
  const changed = new Map();
  for (const { key, edit } of deletions)
    changed.set(key, edit(writer)(changed.get(key) ?? pageAt(joined, key), now));
  return mergeJournals(joined, changed);
}
