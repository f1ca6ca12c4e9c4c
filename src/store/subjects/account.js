import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, readAccount } from '@ibadet/core/journal/kinds/account.js';
import { pageSelector } from '../journal.js';
import { SyncError } from '../sync/syncStatus.js';

/**
 * @import { Side } from '@ibadet/core/journal/meeting.js'
 * @import { State, Tools } from '../createStore.js'
 * @import { SignInFailure, User } from '../services.js'
 * @import { SyncEngine } from '../sync/engine.js'
 */

/** The journal's owner, signed in or not. */
export const selectAccount = pageSelector(ACCOUNT_KEY, readAccount);

/** @param {State} state */
export const selectIsRestoring = (state) => selectAccount(state)?.isRestoring ?? false;

/** Signing out waits this long for the last changes to go. */
const LAST_SYNC_MS = 3000;

/** @param {Tools} tools @param {SyncEngine} engine */
export function accountActions({ getState, change, persistence, services, syncStatus }, engine) {
  const { auth, logError } = services;

  /** @param {User} user */
  function becomeOwner({ uid, email }) {
    const owner = selectAccount(getState());
    const known = owner?.uid === uid ? owner : null;
    // A session that only lapsed must still hear of a deletion made meanwhile.
    const session = known?.session === 'in' ? 'in' : 'anew';
    change(ACCOUNT_KEY, editAccount({ epoch: 0, ...known, uid, email, session }));
    syncStatus.setState({ newcomer: null });
    engine.syncNow();
  }

  /** @param {Partial<import('@ibadet/core/journal/kinds/account.js').Account>} [changes] */
  async function endSession(changes) {
    engine.updateAccount({ ...changes, session: 'out' });
    syncStatus.setState({ newcomer: null });
    await auth?.signOut().catch(logError);
  }

  return {
    canSignIn: Boolean(auth),
    syncNow: engine.syncNow,

    /** @param {import('../sync/syncStatus.js').SyncStatus['seenProblem']} seenProblem */
    dismissSyncProblem: (seenProblem) => syncStatus.setState({ seenProblem }),

    /** @param {string} [trialEmail] @returns {Promise<SignInFailure | 'notSetUp' | null>} */
    async signIn(trialEmail) {
      if (!auth) return 'notSetUp';
      const { value: user, cause } = await auth.signIn(trialEmail);
      if (cause) return cause;
      const owner = selectAccount(getState());
      if (!owner || owner.uid === user.uid) becomeOwner(user);
      else {
        engine.updateAccount({ session: 'out' });
        syncStatus.setState({ newcomer: user });
      }
      return null;
    },

    /** The local records stay. */
    async signOut() {
      /** @type {ReturnType<typeof setTimeout> | undefined} */
      let timer;
      await Promise.race([
        engine.sync(),
        new Promise((resolve) => (timer = setTimeout(resolve, LAST_SYNC_MS))),
      ]);
      clearTimeout(timer);
      await endSession();
    },

    /** Backs out of a sign-in that has come to a question. */
    cancelSignIn: () => endSession(),

    /** Whether all of the journal is in its owner's account, as far as this device knows. */
    async isJournalInCloud() {
      const owner = selectAccount(getState());
      const isWhole = Object.keys(getState().locked).length === 0;
      return (
        isWhole && owner !== null && engine.withLink(owner, async ({ hasUnsent }) => !hasUnsent())
      );
    },

    /** @param {'upload' | 'afresh'} answer What becomes of the journal that the newcomer found.
     * @returns {Promise<boolean>} false if it could not be removed */
    async admitNewcomer(answer) {
      const { newcomer } = syncStatus.getState();
      if (!newcomer || (answer === 'afresh' && !(await persistence.startAfresh()))) return false;
      becomeOwner(newcomer);
      return true;
    },

    /** @param {Side | undefined} side */
    async chooseBasis(side) {
      const account = selectAccount(getState());
      if (!account) return;
      const met = engine.withLink(account, ({ meet }) => meet(side));
      syncStatus.setState({ toMeet: null });
      await Promise.all([met.catch(logError), engine.syncNow()]);
    },

    /** The local records stay. @returns {Promise<import('../sync/syncStatus.js').SyncProblem | null>} */
    async deleteCloudData() {
      const account = selectAccount(getState());
      if (!account) return 'signInAgain';
      return engine.withLink(account, async ({ cloud }) => {
        try {
          await endSession({ epoch: (await cloud.erase()).standing.epoch, isRestoring: false });
          return null;
        } catch (error) {
          return error instanceof SyncError ? error.problem : 'server';
        }
      });
    },
  };
}
