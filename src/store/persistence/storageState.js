/** @import { Failure } from './failures.js' */

/** @typedef {Readonly<Record<string, 'unreadable' | 'newer'>>} Locks */

/**
 * @typedef {object} StorageState
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {import('@ibadet/core/journal/pages.js').Pages} pages All that is known, saved or not.
 * @property {Locks} locked The keys that cannot be read in full, and so take no edit.
 * @property {readonly string[]} damaged The keys that lost a record, until the user has seen that.
 * @property {boolean} restored Storage had lost records, and the second copy brought them back.
 * @property {Failure | null} readFailure
 * @property {(Failure & { retries: number }) | null} saveFailure
 * @property {'locked' | 'zakatFull' | 'historyFull' | null} editRefused Why the last change was not made.
 */

/** @type {StorageState} */
export const BEFORE_LOADING = {
  status: 'loading',
  pages: new Map(),
  locked: {},
  damaged: [],
  restored: false,
  readFailure: null,
  saveFailure: null,
  editRefused: null,
};

/**
 * @param {Locks} locked
 * @param {readonly string[]} keys
 * @returns {Locks}
 */
export const withoutLocks = (locked, keys) =>
  Object.fromEntries(Object.entries(locked).filter(([key]) => !keys.includes(key)));
