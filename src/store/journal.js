import { cachePerInput } from '@ibadet/core/domain/cachePerInput.js';
import { entryOf } from '@ibadet/core/domain/entries.js';
import { readJournal } from '@ibadet/core/journal/monthEntries.js';
import { pageAt } from '@ibadet/core/journal/pages.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { State } from './createStore.js'
 */

/** @param {State} state @param {string} key */
export const selectPage = (state, key) => pageAt(state.pages, key);

export const selectJournal = cachePerInput(
  /** @param {State} state */ ({ pages, locked }) => readJournal(pages, Object.keys(locked)),
);

/** @param {State} state @param {Day} day */
export const selectEntry = (state, day) => entryOf(selectJournal(state), day);
