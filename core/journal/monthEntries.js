// Between a month's page and its days' entries, in both directions.
import { monthLength } from '../domain/calendar/days.js';
import { blankEntry, overlay } from '../domain/entries/entries.js';
import { exemptionsByMonth, withExemptions } from '../domain/exemption/exemptDays.js';
import { monthOfKey } from './keys.js';
import { readFasts, writeFasts } from './kinds/fasts.js';
import { readMakeUps } from './kinds/makeUps.js';
import { readPeriods } from './kinds/periods.js';
import { readTeravih } from './kinds/teravih.js';
import { readTicks, writeTicks } from './kinds/ticks.js';
import { readUncounted, writeUncounted } from './kinds/uncounted.js';
import { inTurn } from './pages.js';

/**
 * @import { Month } from '../domain/calendar/days.js'
 * @import { DayChange, MonthEntries } from '../domain/entries/entries.js'
 * @import { Page, Pages } from './pages.js'
 */

/**
 * @param {Page} page
 * @param {Month} month
 * @returns {MonthEntries}
 */
export function readMonth(page, month) {
  const entries = Array(monthLength(month)).fill(null).map(blankEntry);
  for (const read of [readTicks, readTeravih, readMakeUps, readFasts, readUncounted])
    read(page, entries);
  return entries;
}

/**
 * The months among `pages`, as the rules take them.
 * @param {Pages} pages
 * @param {typeof readMonth} [read] The store gives one that remembers.
 */
export function readJournal(pages, read = readMonth) {
  /** @type {Map<Month, MonthEntries>} */
  const journal = new Map();
  pages.forEach((page, key) => {
    const month = monthOfKey(key);
    if (month) journal.set(month, read(page, month));
  });
  return journal;
}

/**
 * With the days of "Özel hâl" that were recorded, for a journal that is only to be summed up.
 * @param {Pages} pages
 * @param {typeof readMonth} [read]
 */
export const readRecordedDays = (pages, read) =>
  overlay(readJournal(pages, read), exemptionsByMonth(readPeriods(pages), null), withExemptions);

/**
 * Stores the days' new ticks and fasts, and which of them are not counted.
 * @param {DayChange[]} changes Of one month.
 */
export const writeEntries = (changes) =>
  inTurn([writeTicks, writeFasts, writeUncounted].map((write) => write(changes)));
