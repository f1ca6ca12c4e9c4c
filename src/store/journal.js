// The journal as the rules take it. Pages never change in place, so a month is read once.
import { pausesByMonth, withPauses } from '@ibadet/core/domain/debt/pauses.js';
import { entryOf, overlay } from '@ibadet/core/domain/entries/entries.js';
import { exemptionsByMonth, withExemptions } from '@ibadet/core/domain/exemption/exemptDays.js';
import { isJournalKey, monthOfKey, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { periodTablesOf, readPeriods } from '@ibadet/core/journal/kinds/periods.js';
import { readTrackingSwitches } from '@ibadet/core/journal/kinds/uncounted.js';
import { readJournal, readMonth, readRecordedDays } from '@ibadet/core/journal/monthEntries.js';
import { pageAt } from '@ibadet/core/journal/pages.js';
import { createSelector, lruMemoize, weakMapMemoize } from 'reselect';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { KeyEdit, Page, Pages } from '@ibadet/core/journal/pages.js'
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
export const recordedDaysOf = (pages) => readRecordedDays(pages, readMonthOnce);

const selectMarkedJournal = createSelector(
  [selectPages, (/** @type {State} */ state) => state.locked],
  (pages, locked) => {
    const journal = readJournal(pages, readMonthOnce);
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

const periodTablesOnce = weakMapMemoize(periodTablesOf);

/** A tick leaves them the same object, and so each month that they are laid over. */
const periodsOf = lruMemoize(
  readPeriods,
  (/** @type {Pages} */ a, /** @type {Pages} */ b) =>
    a.size === b.size &&
    [...a].every(
      ([key, page]) =>
        page === b.get(key) ||
        (b.has(key) && periodTablesOnce(page) === periodTablesOnce(pageAt(b, key))),
    ),
);

export const selectPeriods = createSelector([selectPages], (pages) => periodsOf(pages));

export const selectTrackingSwitches = pageSelector(SETTINGS_KEY, readTrackingSwitches);

const selectPauses = createSelector([selectTrackingSwitches, selectToday], pausesByMonth);
const [layPauses, layExemptions] = [weakMapMemoize(withPauses), weakMapMemoize(withExemptions)];

/**
 * A selector of the journal with its pauses, and with "Özel hâl" carried on up to a day.
 * @param {(state: State) => Day} selectLastDay
 */
export const journalSelector = (selectLastDay) =>
  createSelector(
    [
      selectMarkedJournal,
      selectPauses,
      createSelector([selectPeriods, selectLastDay], exemptionsByMonth),
    ],
    (marked, pauses, exemptions) =>
      overlay(overlay(marked, pauses, layPauses), exemptions, layExemptions),
  );

export const selectJournal = journalSelector(selectToday);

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

/**
 * The state as some edits would leave it, to count from before the user agrees to them.
 * @param {State} state
 * @param {readonly KeyEdit[]} edits
 * @param {number} now
 * @returns {State}
 */
export function stateAfter(state, edits, now) {
  const pages = new Map(state.pages);
  for (const [key, edit] of edits) pages.set(key, edit(pageAt(pages, key), now));
  return { ...state, pages };
}
