// One session's tie to its account, from signing in until signing out or a deletion.
import { selectAccount, updateAccount } from '../subjects/account.js';
import { setPartial } from '../subjects/partial.js';
import { claimDeviceId } from '../subjects/settings.js';
import { cloudOf } from './cloud.js';
import { openLedger } from './ledger.js';
import { LinkClosedError, OtherEpochError, SyncError } from './problems.js';
import { createTransfers } from './transfers.js';

/** @typedef {ReturnType<typeof createLink>} Link */

/**
 * @param {import('../createStore.js').Tools} tools
 * @param {string} uid
 */
export function createLink(tools, uid) {
  const { getState, persistence, services, syncStatus } = tools;
  /** The journal before this session's changes, which is what the stored ledger describes. */
  const pagesAtStart = getState().pages;
  let isClosed = false;
  /** @type {{ cloud: import('./cloud.js').Cloud, transfers: ReturnType<typeof createTransfers> } | null} */
  let opened = null;

  function account() {
    const current = selectAccount(getState());
    if (isClosed || !current) throw new LinkClosedError();
    return current;
  }

  async function open() {
    const ledger = await openLedger(services, account(), pagesAtStart);
    account();
    syncStatus.setState({ syncedAt: ledger.bookmark.syncedAt });
    const cloud = cloudOf(services, uid, claimDeviceId(tools));
    return { cloud, transfers: createTransfers(tools, cloud, ledger, account) };
  }

  /**
   * Each clock measures only how long ago, so it does not matter if they differ.
   * @param {number} deletedAgo
   */
  function hasSignedInSince(deletedAgo) {
    const { session, signedInAt = Infinity } = account();
    return session === 'anew' && services.clock.now() - signedInAt <= deletedAgo;
  }

  /**
   * @param {number} epoch
   * @returns {Promise<never>}
   */
  async function stopAfterDeletion(epoch) {
    if (account().isRestoring) setPartial(tools, true);
    updateAccount(tools, { epoch, session: 'deletedElsewhere', isRestoring: false });
    await services.auth?.signOut().catch(services.logError);
    throw new LinkClosedError();
  }

  /**
   * @param {{ pulls: boolean, pushes: boolean }} wanted
   * @returns {Promise<{ hasOthers: boolean }>}
   */
  async function exchange(wanted) {
    if (Object.values(getState().locked).includes('newer')) throw new SyncError('appOutdated');
    const { cloud, transfers } = (opened ??= await open());
    try {
      return await transfers.exchange(wanted);
    } catch (error) {
      if (!(error instanceof OtherEpochError)) throw error;
      const { epoch } = account();
      // A restored server has forgotten the deletion that this device knows of.
      if (error.epoch < epoch) await cloud.erase(epoch);
      else if (hasSignedInSince(error.deletedAgo)) updateAccount(tools, { epoch: error.epoch });
      else await stopAfterDeletion(error.epoch);
      transfers.startOver();
      return exchange({ ...wanted, pulls: true });
    }
  }

  return {
    exchange,
    hasUnsent: () => opened?.transfers.hasUnsent() ?? true,
    close: () => void (isClosed = true),

    /** @param {import('@ibadet/core/journal/joining.js').Choice} choice */
    answer: (choice) => opened?.transfers.answer(choice),

    /** The cloud may hold the last copy of something, so all of it is stored here first.
     * @returns {Promise<number>} the new epoch */
    async eraseCloud() {
      await exchange({ pulls: true, pushes: false });
      if (!opened || !(await persistence.actions.save())) throw new SyncError('storage');
      return (await opened.cloud.erase()).version.epoch;
    },
  };
}
