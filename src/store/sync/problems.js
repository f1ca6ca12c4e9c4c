/** @typedef {'offline' | 'server' | 'busy' | 'full' | 'noRoom' | 'recordTooLarge' | 'signInAgain' | 'appOutdated' | 'storage'} SyncProblem */
/**
 * What the user must answer before anything moves.
 * - `join`: the account's journal, in `pages`, disputes this one's starting debts or tracking start.
 * - `upload`: the cloud data was deleted before this sign-in.
 * @typedef {{ kind: 'join' | 'upload', pages: import('@ibadet/core/journal/pages.js').Pages }} SyncQuestion
 */

export class SyncError extends Error {
  /**
   * @param {SyncProblem} problem
   * @param {{ cause?: unknown, waitMs?: number }} [details]
   */
  constructor(problem, { cause, waitMs = 0 } = {}) {
    super(`Sync stopped: ${problem}.`, { cause });
    this.problem = problem;
    /** How long the server has asked to be left alone. */
    this.waitMs = waitMs;
  }
}

export class NeedsAnswerError extends Error {
  /** @param {SyncQuestion} question */
  constructor(question) {
    super('Sync waits for the user.');
    this.question = question;
  }
}

/** The phone and the server disagree on when the cloud data was last deleted. */
export class OtherEpochError extends Error {
  /**
   * @param {number} epoch The server's.
   * @param {number} deletedAgo In milliseconds, by the server's clock.
   */
  constructor(epoch, deletedAgo) {
    super('The server is in another epoch.');
    this.epoch = epoch;
    this.deletedAgo = deletedAgo;
  }
}

/** The session ended while a request was under way. */
export class LinkClosedError extends Error {}
