// The journal as the rules take it. Pages never change in place, so a month is read once, and all that
// is counted from the months is counted afresh after each change.
import { entryOf } from '@ibadet/core/domain/entries/entries.js';
import { carryRuns } from '@ibadet/core/domain/exemption/runs.js';
import { isJournalKey, monthOfKey } from '@ibadet/core/journal/keys.js';
import { readJournal, readMonth } from '@ibadet/core/journal/monthEntries.js';
import { pageAt } from '@ibadet/core/journal/pages.js';
import { createSelector, weakMapMemoize } from 'reselect';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Page, Pages } from '@ibadet/core/journal/pages.js'
 * @import { State } from './createStore.js'
 */

/** @param {State} state */
export const selectPages = (state) => state.pages;

/** @param {State} state */
export const selectToday = (state) => state.today;

/**
 * @param {State} state
 * @param {string} key
 */
export const selectPage = (state, key) => pageAt(state.pages, key);

/**
 * A selector that reads one page, and reads it again only when it has changed.
 * @template Result
 * @param {string} key
 * @param {(page: Page) => Result} read
 * @returns {(state: State) => Result}
 */
export const pageSelector = (key, read) =>
  createSelector([(/** @type {State} */ state) => selectPage(state, key)], read);

/** The cache by month. An entry lives as long as its page, so a preview pushes nothing out. */
const readMonthOnce = weakMapMemoize(readMonth);

/** @param {Pages} pages */
export const journalOf = (pages) => readJournal(pages, readMonthOnce);

/** Without the days that "Özel hâl" carries on to. */
export const selectMarkedJournal = createSelector(
  [selectPages, (/** @type {State} */ state) => state.locked],
  (pages, locked) => {
    const journal = journalOf(pages);
    for (const key of Object.keys(locked)) {
      const month = monthOfKey(key);
      if (!month) continue;
      const entries = readMonthOnce(pageAt(pages, key), month);
      journal.set(
        month,
        entries.map((entry) => ({ ...entry, unreadable: true })),
      );
    }
    return journal;
  },
);

const selectCarried = createSelector([selectMarkedJournal, selectToday], carryRuns);

/** @param {State} state */
export const selectJournal = (state) => selectCarried(state).journal;

/**
 * The "Özel hâl" that reached its limit without being ended.
 * @param {State} state
 */
export const selectLapsedRun = (state) => selectCarried(state).lapsedRun;

/**
 * @param {State} state
 * @param {Day} day
 */
export const selectEntry = (state, day) => entryOf(selectJournal(state), day);

/**
 * What belongs to the device, such as prices, does not count.
 * @param {Pages} pages
 * @param {Pages} before
 */
export const journalChanged = (pages, before) =>
  pages !== before &&
  [...pages.keys()].some((key) => pages.get(key) !== before.get(key) && isJournalKey(key));
