// The state of sync is a store of its own, so that a change in it recounts nothing.
import { createStore } from 'zustand/vanilla';

/** @typedef {'offline' | 'server' | 'busy' | 'full' | 'recordTooLarge' | 'signInAgain' | 'appOutdated' | 'storage'} SyncProblem */
/**
 * @typedef {object} SyncStatus
 * @property {boolean} isRunning
 * @property {boolean} isWaiting There are changes to send.
 * @property {SyncProblem | null} problem
 * @property {SyncProblem | 'restoreLeft' | null} seenProblem The one whose alert the user has closed, while it lasts.
 * @property {number | null} progress The share done of a long sync.
 * @property {{ day: string, minute: number } | null} syncedAt
 * @property {import('@ibadet/core/journal/pages.js').Pages | null} toMeet The account's journal, until
 *   the user has chosen whose basis to keep.
 * @property {import('../services.js').User | null} newcomer Signed in, but not this journal's owner.
 */
/** @typedef {import('zustand/vanilla').StoreApi<SyncStatus>} StatusApi */

/** @type {SyncStatus} */
export const NOT_SYNCING = {
  isRunning: false,
  isWaiting: false,
  problem: null,
  seenProblem: null,
  progress: null,
  syncedAt: null,
  toMeet: null,
  newcomer: null,
};

/** @returns {StatusApi} */
export const createSyncStatus = () => createStore(() => NOT_SYNCING);

export class SyncError extends Error {
  /** @param {SyncProblem} problem @param {{ cause?: unknown, waitMs?: number }} [details] */
  constructor(problem, { cause, waitMs = 0 } = {}) {
    super(`Sync stopped: ${problem}.`, { cause });
    this.problem = problem;
    /** How long the server has asked to be left alone. */
    this.waitMs = waitMs;
  }
}
