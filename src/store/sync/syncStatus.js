// The state of sync is a store of its own, so that a change in it recounts nothing.
import { createStore } from 'zustand/vanilla';

/** @import { SyncProblem, SyncQuestion } from './problems.js' */
/**
 * @typedef {object} SyncStatus
 * @property {boolean} isRunning
 * @property {boolean} isWaiting There are changes to send.
 * @property {SyncProblem | null} problem
 * @property {SyncProblem | null} seenProblem The one whose alert the user has closed, while it lasts.
 * @property {number | null} progress The share done of a long sync.
 * @property {{ day: string, minute: number } | null} syncedAt
 * @property {string | null} pulledOn The last day whose pull has ended, well or badly.
 * @property {SyncQuestion | null} question
 * @property {import('../subjects/signIn.js').Arrival | null} newcomer Signed in, but not this journal's owner.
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
  pulledOn: null,
  question: null,
  newcomer: null,
};

/** @returns {StatusApi} */
export const createSyncStatus = () => createStore(() => NOT_SYNCING);
