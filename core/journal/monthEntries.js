import { cachePerInput } from '../domain/cachePerInput.js';
import { BLANK_MONTH, blankEntry } from '../domain/entries/entries.js';
import { monthKey, monthOfKey } from './keys.js';
import { readExemptions } from './kinds/exemptions.js';
import { readFasts } from './kinds/fasts.js';
import { readMakeUps } from './kinds/makeUps.js';
import { readTicks } from './kinds/ticks.js';
import { pageAt } from './pages.js';

/**
 * @import { Month } from '../domain/calendar/days.js'
 * @import { Journal, MonthEntries } from '../domain/entries/entries.js'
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

/** The last pages read, of which a tick changes one. @type {{ pages: Pages, journal: Journal }} */
let lastRead = { pages: new Map(), journal: new Map() };

/** @param {Pages} pages @returns {Journal} the same one as before if no month has changed */
function readMonths(pages) {
  /** @type {Map<Month, MonthEntries> | undefined} */
  let changed;
  let keptCount = 0;
  pages.forEach((page, key) => {
    const earlier = lastRead.pages.get(key);
    if (earlier) keptCount++;
    const month = page !== earlier && monthOfKey(key);
    if (month) (changed ??= new Map(lastRead.journal)).set(month, entriesOfPage(page));
  });
  let journal = changed ?? lastRead.journal;
  if (keptCount < lastRead.pages.size)
    journal = new Map([...journal].filter(([month]) => pages.has(monthKey(month))));
  lastRead = { pages, journal };
  return journal;
}

/** The months among `pages`, as the rules take them.
 * @param {Pages} pages @param {string[]} [unreadableKeys] Those whose page may lack records.
 * @returns {Journal} */
export function readJournal(pages, unreadableKeys = []) {
  const partial = unreadableKeys.flatMap((key) => {
    const month = monthOfKey(key);
    return month ? [/** @type {const} */ ([month, partialEntriesOfPage(pageAt(pages, key))])] : [];
  });
  const journal = readMonths(pages);
  return partial.length > 0 ? new Map([...journal, ...partial]) : journal;
}
