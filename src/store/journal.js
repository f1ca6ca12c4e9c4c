import { cachePerInput, cached } from '@ibadet/core/domain/cachePerInput.js';
import { entryOf } from '@ibadet/core/domain/entries/entries.js';
import { carryRuns } from '@ibadet/core/domain/exemption/runs.js';
import { isJournalKey } from '@ibadet/core/journal/keys.js';
import { readJournal } from '@ibadet/core/journal/monthEntries.js';
import { pageAt } from '@ibadet/core/journal/pages.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { State } from './createStore.js'
 */

/** @param {State} state @param {string} key */
export const selectPage = (state, key) => pageAt(state.pages, key);

/** Without the days that "Özel hâl" carries on to. @param {State} state */
export const selectMarkedJournal = ({ pages, locked }) => readJournal(pages, Object.keys(locked));

/** By pages, locks and day, so that a toast or a new minute recounts nothing. */
const carriedJournals = cachePerInput(() =>
  cachePerInput(() => /** @type {Map<Day, ReturnType<typeof carryRuns>>} */ (new Map())),
);

/** @param {State} state */
const selectCarried = (state) =>
  cached(carriedJournals(state.pages)(state.locked), state.today, (today) =>
    carryRuns(selectMarkedJournal(state), today),
  );

/** A selector that is run once for each version of the pages and each day. It may read nothing else.
 * @template Result @param {(state: State) => Result} select @returns {(state: State) => Result} */
export function cachePerJournal(select) {
  /** @type {WeakMap<object, Result>} */
  const results = new WeakMap();
  return (state) => cached(results, selectCarried(state), () => select(state));
}

/** @param {State} state */
export const selectJournal = (state) => selectCarried(state).journal;

/** The "Özel hâl" that reached its limit without being ended. @param {State} state */
export const selectLapsedRun = (state) => selectCarried(state).lapsedRun;

/** @param {State} state @param {Day} day */
export const selectEntry = (state, day) => entryOf(selectJournal(state), day);

/** What belongs to the device, such as prices, does not count.
 * @param {State['pages']} pages @param {State['pages']} before */
export function journalChanged(pages, before) {
  let isChanged = false;
  if (pages !== before)
    pages.forEach((page, key) => (isChanged ||= page !== before.get(key) && isJournalKey(key)));
  return isChanged;
}
