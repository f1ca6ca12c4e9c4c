// When to sync, and what to do when it fails.
import { ACCOUNT_KEY, DEVICE_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { markGuideDone } from '@ibadet/core/journal/kinds/device.js';
import pLimit from 'p-limit';
import { journalChanged } from '../journal.js';
import { selectAccount, selectIsRestoring } from '../subjects/account.js';
import { selectSettings } from '../subjects/settings.js';
import { OtherEpochError } from './cloud.js';
import { ledgerName, openLedger } from './ledger.js';
import { LinkClosedError, createLink } from './link.js';
import { NOT_SYNCING, SyncError } from './syncStatus.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { StateApi, Tools } from '../createStore.js'
 * @import { SyncProblem } from './syncStatus.js'
 */
/** @typedef {ReturnType<typeof createSyncEngine>} SyncEngine */

/** A run of ticks goes as one request, and the first screen is not held up. */
const BATCH_MS = 1500;
const [FIRST_RETRY_MS, LAST_RETRY_MS] = [2000, 300_000];

/** Trying again cannot mend these. @type {(SyncProblem | null)[]} */
const LASTING = ['recordTooLarge', 'appOutdated'];

/** Up to half as long again, so that phones do not all come back at once. @param {number} failures */
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS / 1.5) * (1 + Math.random() / 2);

/** @param {Tools} tools @param {StateApi['subscribe']} subscribe */
export function createSyncEngine(tools, subscribe) {
  const { getState, change, readClock, services, syncStatus } = tools;
  /** @type {ReturnType<typeof createLink> | null} */
  let link = null;
  /** The journal at launch, which the stored ledger describes. @type {Pages | null} */
  let firstPages = null;
  const enqueue = pLimit(1);
  /** @type {ReturnType<typeof setTimeout> | null} */
  let timer = null;
  let failures = 0;
  let [wantsPull, isFollowing] = [true, false];
  /** The server's refusals: 413 holds until "Şimdi eşitle", and 429 until the timer. */
  let [isFull, mustWait] = [false, false];

  function signedInAccount() {
    const account = selectAccount(getState());
    return isSignedIn(account) ? account : null;
  }

  /** @param {Account} account */
  async function linkTo(account) {
    if (link?.ledger.name === ledgerName(account)) return link;
    const ledger = await openLedger(services, account, firstPages ?? getState().pages);
    firstPages = null;
    const isOpen = () => {
      const now = signedInAccount();
      return link?.ledger === ledger && now !== null && ledgerName(now) === ledger.name;
    };
    syncStatus.setState({ syncedAt: ledger.position.syncedAt });
    return (link = createLink(tools, account, ledger, { isOpen, updateAccount }));
  }

  /** @param {Partial<Account>} changes */
  function updateAccount(changes) {
    const account = selectAccount(getState());
    if (account) change(ACCOUNT_KEY, editAccount({ ...account, ...changes }));
  }

  async function exchange() {
    const account = signedInAccount();
    const { toMeet } = syncStatus.getState();
    if (!account || toMeet) return;
    if (Object.values(getState().locked).includes('newer')) throw new SyncError('appOutdated');
    const { exchange: exchangeOnce, hasUnsent, ledger, cloud } = await linkTo(account);
    const { hasOthers, syncedAt } = ledger.position;
    // Another phone may have settled what this one would show as a new day's debt.
    wantsPull ||= hasOthers && syncedAt?.day !== readClock();
    // A full account can still be read.
    const pushes = !isFull;
    if (!wantsPull && !(pushes && hasUnsent())) return;

    const pulls = wantsPull;
    wantsPull = false;
    syncStatus.setState({ isRunning: true });
    try {
      await exchangeOnce({ pulls, pushes });
    } catch (error) {
      if (!(error instanceof OtherEpochError) || signedInAccount()?.uid !== account.uid)
        throw error;
      if (error.epoch < account.epoch) await cloud.erase(account.epoch);
      else if (signedInAccount()?.session === 'anew') updateAccount({ epoch: error.epoch });
      else return stopAfterDeletion(error.epoch);
      ledger.startOver();
      wantsPull = true;
      return exchange();
    }
    syncStatus.setState(isFull ? { problem: 'full' } : { problem: null, seenProblem: null });
    const { gender, trackingStart } = selectSettings(getState());
    if (gender && trackingStart) change(DEVICE_KEY, markGuideDone);
  }

  /** @param {number} epoch */
  async function stopAfterDeletion(epoch) {
    updateAccount({ epoch, session: 'deletedElsewhere', isRestoring: false });
    await services.auth?.signOut().catch(services.logError);
  }

  /** @param {unknown} error */
  function noteFailure(error) {
    if (error instanceof LinkClosedError || !signedInAccount()) return;
    if (!(error instanceof SyncError)) services.logError(error);
    const { problem, waitMs } = error instanceof SyncError ? error : new SyncError('storage');
    syncStatus.setState({ problem });
    isFull ||= problem === 'full';
    mustWait = waitMs > 0;
    if (LASTING.includes(problem)) return;
    // What was cut short may have been a pull.
    wantsPull = true;
    syncAfter(Math.max(retryDelay(++failures), waitMs));
  }

  const sync = () =>
    enqueue(async () => {
      if (getState().status !== 'ready' || mustWait) return;
      clearTimer();
      await exchange().then(() => (failures = 0), noteFailure);
      if (signedInAccount())
        syncStatus.setState({
          isRunning: false,
          ...(!selectIsRestoring(getState()) && { progress: null }),
          isWaiting: link?.hasUnsent() ?? false,
        });
    });

  function clearTimer() {
    if (timer) clearTimeout(timer);
    timer = null;
  }

  /** @param {number} ms */
  function syncAfter(ms) {
    clearTimer();
    if (!isFollowing) return;
    timer = setTimeout(() => {
      [timer, mustWait] = [null, false];
      sync();
    }, ms);
  }

  /** A server in trouble is left to the backoff, but the network may be back at any moment. */
  function syncSoon() {
    if (timer && !(failures > 0 && syncStatus.getState().problem === 'offline')) return;
    failures = 0;
    syncAfter(BATCH_MS);
  }

  subscribe((state, before) => {
    if (state.status !== before.status && state.status === 'ready') firstPages = state.pages;
    const [account, earlier] = [selectAccount(state), selectAccount(before)];
    if (isSignedIn(account) !== isSignedIn(earlier) || account?.uid !== earlier?.uid) {
      if (before.status === 'ready') firstPages = null;
      [link, wantsPull, isFull, mustWait, failures] = [null, true, false, false, 0];
      clearTimer();
      syncStatus.setState({ ...NOT_SYNCING, newcomer: syncStatus.getState().newcomer });
    }
    if (!isSignedIn(account)) return;
    const isChanged = before.status === 'ready' && journalChanged(state.pages, before.pages);
    if (isChanged && !syncStatus.getState().isWaiting) syncStatus.setState({ isWaiting: true });
    if (
      isChanged ||
      account !== earlier ||
      state.today !== before.today ||
      state.status !== before.status
    )
      syncSoon();
  });

  return {
    updateAccount,

    /** It sends nothing if nothing has changed. */
    sync,

    /** Pulls too, and tries again what had been given up. */
    syncNow() {
      wantsPull = true;
      isFull = false;
      return sync();
    },

    /** Runs between exchanges. @template Result
     * @param {Account} account @param {(open: NonNullable<typeof link>) => Promise<Result>} job */
    withLink: (account, job) => enqueue(async () => job(await linkTo(account))),

    follow() {
      isFollowing = true;
      if (signedInAccount()) syncAfter(BATCH_MS);
      return () => {
        isFollowing = false;
        clearTimer();
      };
    },
  };
}
