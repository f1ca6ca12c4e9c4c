// Format 1: which keys exist and which tables each holds. See docs/format.md before changing it.
import { DEBT_KINDS } from '../domain/debt.js';
import { DUE_PRAYERS, TIMES } from '../domain/prayer/prayers.js';
import { GENDERS, HIJRI_OFFSETS, THEMES } from '../domain/preferences.js';
import { defineTable } from './records.js';

/**
 * @import { Month } from '../domain/calendar/days.js'
 * @import { DuePrayer } from '../domain/prayer/prayers.js'
 * @import { TableSpec } from './records.js'
 */

/** @typedef {Readonly<Record<string, TableSpec>>} Schema The tables of one key, by field name. */

export const VERSION = 1;

export const SETTINGS_KEY = 'pft:settings';
export const STARTING_DEBT_KEY = 'pft:startingDebt';
export const DEVICE_KEY = 'pft:device';
const MONTH_PREFIX = 'pft:month:';

const MONTH = '(?:0[1-9]|1[0-2])';
const DATE = '(?:0[1-9]|[12]\\d|3[01])';
const DAY = `\\d{4}-${MONTH}-${DATE}`;
const HIJRI = `1[3-5]\\d\\d${MONTH}(?:0[1-9]|[12]\\d|30)`;
const MONTH_KEY = new RegExp(`^${MONTH_PREFIX}\\d{4}-${MONTH}$`);

export const CLEARED = '-';
export const FAST_CODES = { kept: 'k', missed: 'm', excused: 'e', madeUp: 'q' };

/** Undone sorts after made, so an undo wins every merge without needing a stamp. */
export const MAKE_UP = { made: '+', undone: '-', idLength: 6 };

/** @param {Month} month */
export const monthKey = (month) => MONTH_PREFIX + month;

/** @param {string} key One for which `isJournalKey` holds. @returns {Month | null} */
export const monthOfKey = (key) =>
  key.startsWith(MONTH_PREFIX) ? key.slice(MONTH_PREFIX.length) : null;

/** Where a damaged key's bytes go when the user sets it aside. @param {string} key @param {string} id */
export const setAsideKey = (key, id) => `${key}:damaged:${id}`;

/** @param {DuePrayer} prayer */
export const makeUpField = (prayer) => `${prayer}MakeUps`;

/** @param {string} value */
const dailyTable = (value) => defineTable({ id: DATE, idLength: 2, value });

/** @param {readonly string[]} fields @param {TableSpec} spec */
const sameTableFor = (fields, spec) => Object.fromEntries(fields.map((field) => [field, spec]));

/** @type {Schema} */
export const MONTH_SCHEMA = {
  ...sameTableFor(TIMES, dailyTable('[0-9a-f]')),
  fast: dailyTable(`${CLEARED}|[${Object.values(FAST_CODES).join('')}]${HIJRI}`),
  exempt: dailyTable(`${CLEARED}|${HIJRI}`),
  ...sameTableFor(
    DUE_PRAYERS.map(makeUpField),
    defineTable({
      id: `${DATE}[\\w-]{${MAKE_UP.idLength}}`,
      idLength: 2 + MAKE_UP.idLength,
      stamped: false,
      value: `[${MAKE_UP.made}${MAKE_UP.undone}]`,
    }),
  ),
};

/** @type {Readonly<Record<string, Schema>>} */
const SETTING_SCHEMAS = {
  [SETTINGS_KEY]: {
    gender: defineTable({ value: GENDERS.join('|') }),
    city: defineTable({ value: `${CLEARED}|\\d\\d|abroad` }),
    hijriOffset: defineTable({ value: HIJRI_OFFSETS.join('|') }),
    trackingStart: defineTable({ value: DAY }),
    guideFinishedOn: defineTable({ value: DAY, stamped: false, leastWins: true }),
  },
  [STARTING_DEBT_KEY]: sameTableFor(DEBT_KINDS, defineTable({ value: '\\d{1,5}' })),
  [DEVICE_KEY]: {
    theme: defineTable({ value: THEMES.join('|') }),
    guideDone: defineTable({ value: 'true' }),
  },
};

/** @param {string} key */
export const isJournalKey = (key) => MONTH_KEY.test(key) || Object.hasOwn(SETTING_SCHEMAS, key);

/** @param {string} key One for which `isJournalKey` holds. */
export const schemaOf = (key) => SETTING_SCHEMAS[key] ?? MONTH_SCHEMA;
