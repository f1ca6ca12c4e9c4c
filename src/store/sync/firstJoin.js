// The first pull of an account, which is held back until it is safe to join it to this device's journal.
import { isEmptyJournal, mayNeedChoice, planJoin } from '@ibadet/core/journal/joining.js';
import { mergeJournals, storedSize } from '@ibadet/core/journal/pages.js';
import { NeedsAnswerError, SyncError } from './problems.js';

/**
 * @import { Choice } from '@ibadet/core/journal/joining.js'
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { Received } from './cloud.js'
 */

/** @param {import('../createStore.js').Tools} tools */
export function createFirstJoin({ getState, persistence, services }) {
  /** @type {Received | null} */
  let fetched = null;
  /** @type {Choice | null} */
  let choice = null;

  /**
   * @param {Pages} own
   * @param {Received} received
   */
  async function checkRoom(own, { pages, remaining, accountBytes }) {
    const sizeAfter = Math.max(
      storedSize(mergeJournals(own, pages)),
      remaining > 0 ? accountBytes : 0,
    );
    if (!(await persistence.hasRoom(sizeAfter - storedSize(own)))) throw new SyncError('noRoom');
  }

  /**
   * One question at most: agreeing to the join is agreeing to the upload.
   * @param {Pages} own
   * @param {Pages} pages
   * @param {Account} account
   */
  function checkAnswered(own, pages, { session, epoch }) {
    if (choice) return;
    if (planJoin(own, pages).topics.length > 0) throw new NeedsAnswerError({ kind: 'join', pages });
    if (session === 'anew' && epoch > 0 && !isEmptyJournal(own))
      throw new NeedsAnswerError({ kind: 'upload', pages });
  }

  return {
    /** Where the next request goes on from. */
    since: () => fetched?.version.since ?? 0,

    /**
     * Rejects if there is no room, or the user must be asked.
     * @param {Received} reply
     * @param {Account} account
     * @returns {Promise<Received | null>} all that has come, once it can be joined
     */
    async add(reply, account) {
      const all = { ...reply, pages: new Map([...(fetched?.pages ?? []), ...reply.pages]) };
      fetched = all;
      if (reply.remaining > 0 && mayNeedChoice(getState().pages, all.pages)) return null;
      await checkRoom(getState().pages, all);
      checkAnswered(getState().pages, all.pages, account);
      return all;
    },

    /** @param {Choice} given */
    answer: (given) => void (choice = given),

    /**
     * @param {Pages} own
     * @param {Pages} pages
     */
    join: (own, pages) =>
      planJoin(own, pages).join(choice ?? {}, services.clock.now(), services.makeId()),

    forget() {
      [fetched, choice] = [null, null];
    },
  };
}
