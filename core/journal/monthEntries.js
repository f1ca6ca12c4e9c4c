import { cachePerInput } from '../domain/cachePerInput.js';
import { BLANK_MONTH, blankEntry } from '../domain/entries.js';
import { monthOfKey } from './keys.js';
import { readExemptions } from './kinds/exemptions.js';
import { readFasts } from './kinds/fasts.js';
import { readMakeUps } from './kinds/makeUps.js';
import { readTicks } from './kinds/ticks.js';
import { pageAt } from './pages.js';

/**
 * @import { Journal, MonthEntries } from '../domain/entries.js'
 * @import { Page, Pages } from './pages.js'
 */

const entriesOfPage = cachePerInput(
  /** @param {Page} page @returns {MonthEntries} */ (page) => {
    const entries = BLANK_MONTH.map(blankEntry);
    readTicks(page, entries);
    readMakeUps(page, entries);
    readFasts(page, entries);
    readExemptions(page, entries);
    return entries;
  },
);

const partialEntriesOfPage = cachePerInput(
  /** @param {Page} page @returns {MonthEntries} */ (page) =>
    entriesOfPage(page).map((entry) => ({ ...entry, unreadable: true })),
);

/** The months among `pages`, as the rules take them.
 * @param {Pages} pages @param {string[]} [unreadableKeys] Those whose page may lack records.
 * @returns {Journal} */
export function readJournal(pages, unreadableKeys = []) {
  const journal = new Map();
  pages.forEach((page, key) => {
    const month = monthOfKey(key);
    if (month) journal.set(month, entriesOfPage(page));
  });
  for (const key of unreadableKeys) {
    const month = monthOfKey(key);
    if (month) journal.set(month, partialEntriesOfPage(pageAt(pages, key)));
  }
  return journal;
}
