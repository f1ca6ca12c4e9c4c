import { isEmptyJournal } from '@ibadet/core/journal/joining.js';
import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, isSignedIn, ownerOf } from '@ibadet/core/journal/kinds/account.js';
import { LinkClosedError, SyncError } from '../sync/problems.js';
import { selectAccount, updateAccount } from './account.js';
import { skipAnsweredGuide } from './settings.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Provider, SignInFailure, User } from '../services.js'
 * @import { SyncProblem } from '../sync/problems.js'
 */
/** @typedef {User & { provider: Provider }} Arrival */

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

  /** No sign-in starts before its consent. @param {Arrival} user */
  function startSession({ uid, email, provider }) {
    const known = { uid, email, provider, hasConsented: true };
    const owner = currentOwner();
    const account = selectAccount(getState());
    // A session that only lapsed must still hear of a deletion made meanwhile.
    if (account?.uid === uid && isSignedIn(account)) setAccount({ ...account, ...known });
    else {
      const past = owner?.uid === uid ? owner : { epoch: 0, previous: owner };
      setAccount({ ...past, ...known, session: 'anew', signedInAt: clock.now() });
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
   * @param {Arrival} user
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

  /**
   * @param {string} uid
   * @returns {Promise<import('@ibadet/core/domain/input/typedInput.js').Parsed<number, SyncProblem>>} the new epoch
   */
  async function eraseCloud(uid) {
    try {
      return { value: await engine.eraseCloud(uid) };
    } catch (error) {
      if (error instanceof LinkClosedError) return { cause: 'signInAgain' };
      return { cause: error instanceof SyncError ? error.problem : 'server' };
    }
  }

  return {
    /** None in a build without sign-in. */
    providers: auth?.providers ?? [],
    preparePopup: auth?.preparePopup,
    syncNow: engine.syncNow,
    answerSync: engine.answer,

    /** For a session that began before consent was asked. */
    consent: () => updateAccount(tools, { hasConsented: true }),

    dismissSyncProblem: () => syncStatus.setState(({ problem }) => ({ seenProblem: problem })),

    /**
     * @param {Provider} provider
     * @param {string} [trialEmail]
     * @returns {Promise<SignInFailure | 'notSetUp' | 'noRoom' | null>}
     */
    async signIn(provider, trialEmail) {
      if (!auth) return 'notSetUp';
      const { value, cause } = await auth.signIn(provider, trialEmail);
      if (cause) return cause;
      const user = { ...value, provider };
      const owner = currentOwner();
      // An account that was deleted and made again has a new id.
      if (!owner || owner.uid === user.uid || (user.email && owner.email === user.email)) {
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
     * @returns {Promise<SyncProblem | null>}
     */
    async deleteCloudData() {
      const { value: epoch, cause } = await eraseCloud(selectAccount(getState())?.uid ?? '');
      if (!cause) await endSession({ epoch });
      return cause ?? null;
    },

    /**
     * Removes the cloud data and then the user, signed in or not. The local records stay, and are nobody's.
     * @param {string} [trialEmail]
     * @returns {Promise<SignInFailure | SyncProblem | 'notSetUp' | 'userLeft' | null>}
     */
    async deleteAccount(trialEmail) {
      const account = selectAccount(getState());
      if (!auth || !account) return 'notSetUp';
      const { value: user, cause } = await auth.confirm(account.provider ?? 'google', trialEmail);
      if (cause) return cause;
      const erased = user.uid === account.uid ? await eraseCloud(user.uid) : null;
      if (!erased || erased.cause) {
        if (!isSignedIn(account)) await endSession();
        return erased?.cause ?? 'otherAccount';
      }
      // Sync stops here, whatever becomes of the user.
      setAccount({ ...account, epoch: erased.value, session: 'out' });
      const isRemoved = await user.remove().then(() => true, logError);
      if (!isRemoved) return 'userLeft';
      setAccount(account.previous ?? null);
      await endSession();
      return null;
    },
  };
}
