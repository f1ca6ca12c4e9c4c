import { monthOf } from '../domain/calendar/days.js';

/** @import { Day, Month } from '../domain/calendar/days.js' */

export const SETTINGS_KEY = 'pft:settings';
export const STARTING_DEBT_KEY = 'pft:startingDebt';
export const DEVICE_KEY = 'pft:device';
export const RATES_KEY = 'pft:device:rates';
export const ACCOUNT_KEY = 'pft:device:account';
export const PARTIAL_KEY = 'pft:device:partial';
export const ZAKAT_KEY = 'pft:zakat';
export const ALMS_KEY = 'pft:alms';

/** Each calculation has a key of its own, since it repeats every asset. */
export const CALCULATION_PREFIX = 'pft:calculation:';
const MONTH_PREFIX = 'pft:month:';

/** @param {Day | Month} day */
export const monthKey = (day) => MONTH_PREFIX + monthOf(day);

/**
 * @param {string} key One for which `isPageKey` holds.
 * @returns {Month | null}
 */
export const monthOfKey = (key) =>
  key.startsWith(MONTH_PREFIX) ? key.slice(MONTH_PREFIX.length) : null;

/**
 * Whether the key holds a page, in this version or a later one.
 * @param {string} key
 */
export const isPageKey = (key) =>
  /^pft:(month:\d{4}-(0[1-9]|1[0-2])|(?!month\b)[a-zA-Z]{1,32}(:[\w~-]{1,64})?)$/.test(key);

/**
 * Whether the page travels. `pft:device` and the keys under it stay: the theme, the guide, and
 * whatever concerns an account or cached prices.
 * @param {string} key
 */
export const isJournalKey = (key) => isPageKey(key) && !`${key}:`.startsWith(`${DEVICE_KEY}:`);

/** How far sync has come. It is no page key, and can be lost without harm. */
export const LEDGER_KEY = 'pft-sync';
/** The ids of the reminders that have come lately and, on a second line, of those last planned. */
export const PLANNED_KEY = 'pft-planned';
/** It changes when the journal is started afresh, which tells other tabs to forget theirs. */
export const FRESH_START_KEY = 'pft-freshStart';

/**
 * Whether the key leaves with its owner's journal, as damaged bytes do too.
 * @param {string} key
 */
export const belongsToJournal = (key) =>
  key === LEDGER_KEY || key === PARTIAL_KEY || isJournalKey(key.replace(/:damaged:.*/, ''));

/** The keys of a journal that waits on the device for its owner begin so. */
export const SHELF_PREFIX = 'pft-shelf:';
/** Written for a moment, to learn whether there is room. */
export const FILLER_PREFIX = 'pft-filler:';

/**
 * Where a damaged key's bytes are kept. It is no page key.
 * @param {string} key
 * @param {string} id
 */
export const setAsideKey = (key, id) => `${key}:damaged:${id}`;

/**
 * The id of a day's record in its month's page: `01` to `31`.
 * @param {Day} day
 */
export const dayId = (day) => day.slice(8);

export const DAY_ID_LENGTH = 2;

const ZERO = '0'.charCodeAt(0);

/** The place in its month, from 0, of the day that an id begins with. It is -1 if it begins with none.
 * @param {string} id */
export function dayIndex(id) {
  const tens = id.charCodeAt(0) - ZERO;
  const ones = id.charCodeAt(1) - ZERO;
  return ones >= 0 && ones <= 9 ? tens * 10 + ones - 1 : -1;
}
