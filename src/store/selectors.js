import { DEBT_KINDS, countDebts, owesLastNight, prayersOwed } from '@ibadet/core/domain/debt.js';
import { UNREADABLE_MONTH, entryOf } from '@ibadet/core/domain/entries.js';
import {
  CLEARED,
  DEVICE_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  monthOfKey,
} from '@ibadet/core/journal/format.js';
import { decodeMonth } from '@ibadet/core/journal/monthPage.js';
import { EMPTY_PAGE, readValue } from '@ibadet/core/journal/pages.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { DebtInput, DebtKind } from '@ibadet/core/domain/debt.js'
 * @import { Journal } from '@ibadet/core/domain/entries.js'
 * @import { Gender, Theme } from '@ibadet/core/domain/preferences.js'
 * @import { State } from './createStore.js'
 * @import { Page } from '@ibadet/core/journal/pages.js'
 */

/**
 * @typedef {object} Settings
 * @property {Gender | null} gender
 * @property {string | null} city A province's plate number, or `ABROAD`.
 * @property {number} hijriOffset
 * @property {Day | null} trackingStart
 */

/**
 * State is never changed in place, so a result holds for as long as its input lives.
 * @template {object} Input
 * @template Result
 * @param {(input: Input) => Result} compute @returns {(input: Input) => Result}
 */
function cachePerInput(compute) {
  const results = new WeakMap();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input);
  };
}

/** @param {State} state @param {string} key */
export const selectPage = (state, key) => state.pages.get(key) ?? EMPTY_PAGE;

const settingsOf = cachePerInput(
  /** @param {Page} page @returns {Settings} */ (page) => {
    /** @param {string} field */
    const read = (field) => readValue(SETTINGS_KEY, page, field);
    return {
      gender: /** @type {Gender | null} */ (read('gender')),
      city: read('city') === CLEARED ? null : read('city'),
      hijriOffset: Number(read('hijriOffset')),
      trackingStart: read('trackingStart') ?? read('guideFinishedOn'),
    };
  },
);

const startingDebtsOf = cachePerInput(
  /** @param {Page} page */ (page) =>
    /** @type {Record<DebtKind, number>} */ (
      Object.fromEntries(
        DEBT_KINDS.map((kind) => [kind, Number(readValue(STARTING_DEBT_KEY, page, kind))]),
      )
    ),
);

const entriesOfPage = cachePerInput(decodeMonth);

/** @param {State} state */
export const selectSettings = (state) => settingsOf(selectPage(state, SETTINGS_KEY));

/** @param {State} state */
export const selectStartingDebts = (state) => startingDebtsOf(selectPage(state, STARTING_DEBT_KEY));

/** @param {State} state */
export const selectTheme = (state) =>
  /** @type {Theme} */ (readValue(DEVICE_KEY, selectPage(state, DEVICE_KEY), 'theme') ?? 'system');

/** Finishing the guide writes two keys, so it shows until both are stored. If either exists but
 * cannot be read, this is no first launch.
 * @param {State} state */
export function selectNeedsGuide(state) {
  if (state.faults[DEVICE_KEY] || state.faults[SETTINGS_KEY]) return false;
  return !selectPage(state, DEVICE_KEY).guideDone || !selectSettings(state).trackingStart;
}

export const selectJournal = cachePerInput(
  /** @param {State} state @returns {Journal} */ ({ pages, faults }) => {
    const journal = new Map();
    for (const key of Object.keys(faults)) {
      const month = monthOfKey(key);
      if (month) journal.set(month, UNREADABLE_MONTH);
    }
    // A month that went bad after it was read is still known.
    pages.forEach((page, key) => {
      const month = monthOfKey(key);
      if (month) journal.set(month, entriesOfPage(page));
    });
    return journal;
  },
);

/** @param {State} state @param {Day} day */
export const selectEntry = (state, day) => entryOf(selectJournal(state), day);

export const selectDebtInput = cachePerInput(
  /** @param {State} state @returns {DebtInput} */ (state) => ({
    journal: selectJournal(state),
    startingDebts: selectStartingDebts(state),
    trackingStart: selectSettings(state).trackingStart,
    today: state.today,
  }),
);

export const selectDebts = cachePerInput(
  /** @param {State} state */ (state) => countDebts(selectDebtInput(state)),
);

/** @param {State} state */
export const selectPrayersOwed = (state) => prayersOwed(selectDebts(state));

/** @param {State} state */
export const selectOffersLastNight = (state) =>
  state.beforeDawn && owesLastNight(selectDebtInput(state), selectDebts(state));
