import { isEmptyJournal } from '@ibadet/core/journal/joining.js';
import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, isSignedIn, ownerOf } from '@ibadet/core/journal/kinds/account.js';
import { LinkClosedError, SyncError } from '../sync/problems.js';
import { selectAccount } from './account.js';
import { skipAnsweredGuide } from './settings.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { SignInFailure, User } from '../services.js'
 */

/** Signing out waits this long for the last changes to go. */
const LAST_SYNC_MS = 3000;

/**
 * @param {import('../createStore.js').Tools} tools
 * @param {import('../sync/engine.js').SyncEngine} engine
 */
export function signInActions(tools, engine) {
  const { getState, change, persistence, services, syncStatus } = tools;
  const { auth, clock, logError } = services;

  syncStatus.subscribe(({ syncedAt }, before) => {
    if (syncedAt && syncedAt !== before.syncedAt) skipAnsweredGuide(tools);
  });

  const currentOwner = () => ownerOf(selectAccount(getState()));

  /** @param {Account | null} account */
  const setAccount = (account) => change(ACCOUNT_KEY, editAccount(account));

  /** @param {User} user */
  function startSession({ uid, email }) {
    const owner = currentOwner();
    const account = selectAccount(getState());
    // A session that only lapsed must still hear of a deletion made meanwhile.
    if (account?.uid === uid && isSignedIn(account)) setAccount({ ...account, email });
    else {
      const past = owner?.uid === uid ? owner : { epoch: 0, previous: owner };
      setAccount({ ...past, uid, email, session: 'anew', signedInAt: clock.now() });
    }
    engine.syncNow();
  }

  /**
   * A sign-in that never joined the journal to its account leaves no trace.
   * @param {Partial<Account>} [changes]
   */
  async function endSession(changes) {
    const owner = currentOwner();
    setAccount(owner && { ...owner, ...changes, session: 'out' });
    syncStatus.setState({ newcomer: null });
    await auth?.signOut().catch(logError);
  }

  /**
   * @param {User} user
   * @returns {Promise<boolean>} false if there is no room to keep the owner's journal
   */
  async function switchTo(user) {
    const { uid, email } = user;
    const owner = currentOwner();
    const next = (await persistence.findShelved(uid)) ?? { uid, email, epoch: 0, session: 'out' };
    if (owner && !(await persistence.handOver(owner, next))) return false;
    startSession(user);
    return true;
  }

  return {
    canSignIn: Boolean(auth),
    syncNow: engine.syncNow,
    answerSync: engine.answer,

    dismissSyncProblem: () => syncStatus.setState(({ problem }) => ({ seenProblem: problem })),

    /**
     * @param {string} [trialEmail]
     * @returns {Promise<SignInFailure | 'notSetUp' | 'noRoom' | null>}
     */
    async signIn(trialEmail) {
      if (!auth) return 'notSetUp';
      const { value: user, cause } = await auth.signIn(trialEmail);
      if (cause) return cause;
      const owner = currentOwner();
      if (!owner || owner.uid === user.uid) {
        startSession(user);
        return null;
      }
      setAccount({ ...owner, session: 'out' });
      if (!isEmptyJournal(getState().pages) && !(await persistence.findShelved(user.uid))) {
        syncStatus.setState({ newcomer: user });
        return null;
      }
      if (await switchTo(user)) return null;
      await endSession();
      return 'noRoom';
    },

    /** @param {'upload' | 'afresh'} answer What becomes of the journal that the newcomer found.
     * @returns {Promise<boolean>} false if there is no room to set it aside */
    async admitNewcomer(answer) {
      const { newcomer } = syncStatus.getState();
      if (newcomer && answer === 'afresh') return switchTo(newcomer);
      if (newcomer) startSession(newcomer);
      return true;
    },

    /** @returns {Promise<boolean>} whether the account has all of the journal */
    async sendLastChanges() {
      let cancel = () => {};
      const timeUp = new Promise(
        (resolve) => (cancel = services.setTimer(() => resolve(null), LAST_SYNC_MS)),
      );
      await Promise.race([engine.sync(), timeUp]);
      cancel();
      return !syncStatus.getState().isWaiting;
    },

    /** The local records stay. It also backs out of a sign-in that has come to a question. */
    signOut: () => endSession(),

    /**
     * The local records stay.
     * @returns {Promise<import('../sync/problems.js').SyncProblem | null>}
     */
    async deleteCloudData() {
      try {
        await endSession({ epoch: await engine.eraseCloud() });
        return null;
      } catch (error) {
        if (error instanceof LinkClosedError) return 'signInAgain';
        return error instanceof SyncError ? error.problem : 'server';
      }
    },
  };
}
