import { applyEdit } from '@ibadet/core/journal/format.js';
import { ACCOUNT_KEY, FRESH_START_KEY, isPageKey } from '@ibadet/core/journal/keys.js';
import { editAccount, ownerOf, readAccount } from '@ibadet/core/journal/kinds/account.js';
import { mergeJournals, pageAt } from '@ibadet/core/journal/pages.js';
import pLimit from 'p-limit';
import { describeFailure } from './failures.js';
import { createHandOver } from './handOver.js';
import { createLaunchReader } from './launchReader.js';
import { hasRoom } from './room.js';
import { createSecondCopy } from './secondCopy.js';
import { withoutLocks } from './storageState.js';
import { createStoredKeys } from './storedKeys.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { KeyEdit, Page, Pages } from '@ibadet/core/journal/pages.js'
 * @import { StateApi } from '../createStore.js'
 * @import { Services } from '../services.js'
 */

/**
 * Shows each change at once, and does all reading and writing in one queue behind it.
 * @param {StateApi} store
 * @param {Services} services
 */
export function createPersistence(store, services) {
  const { getState, setState } = store;
  const storedKeys = createStoredKeys(store, services);
  const { takeIn, markUnsaved, writeUnsaved } = storedKeys;
  const secondCopy = createSecondCopy(store, services);
  const readAtLaunch = createLaunchReader(services, secondCopy.read);
  const handOver = createHandOver(store, services, storedKeys, secondCopy);
  const { checkFreshStart, followFreshStart } = handOver;
  const enqueue = pLimit(1);
  let hasAskedToKeep = false;
  /** @type {(() => void)[]} */
  const waitingForSave = [];

  /** @param {unknown} error */
  function noteFailure(error) {
    const failure = describeFailure(error);
    if (failure.cause === 'unknown') services.logError(error);
    return failure;
  }

  /** If it cannot all be stored, it is in memory, and the next save says so. */
  async function bringBackOwners() {
    const owner = ownerOf(readAccount(pageAt(getState().pages, ACCOUNT_KEY)));
    if (owner) await handOver.bringBack(owner.uid).catch(noteFailure);
  }

  /**
   * @param {number} [retries]
   * @returns {Promise<boolean>} whether everything is stored
   */
  const save = (retries = 0) =>
    enqueue(async () => {
      if (getState().status !== 'ready') return false;
      const errors = await checkFreshStart().then(writeUnsaved, (error) => [error]);
      const earlier = getState().saveFailure;
      if (errors.length > 0) {
        const count = (earlier?.retries ?? 0) + retries;
        setState({ saveFailure: { ...noteFailure(errors[0]), retries: count } });
      } else if (earlier) {
        setState({ saveFailure: null });
      }
      if (errors.length === 0) waitingForSave.splice(0).forEach((resolve) => resolve());
      return errors.length === 0;
    });

  /**
   * Loading again only adds to what is in memory.
   * @param {boolean} acceptLoss
   */
  function load(acceptLoss) {
    if (getState().status === 'failed') setState({ status: 'loading' });
    const loaded = enqueue(async () => {
      try {
        await checkFreshStart();
        const { stored, fromCopy } = await readAtLaunch(getState().today, acceptLoss);
        const isFirstLoad = getState().status !== 'ready';
        setState({ pages: mergeJournals(getState().pages, fromCopy) });
        const lacked = takeIn(stored);
        if (isFirstLoad) setState({ status: 'ready', readFailure: null, restored: lacked });
      } catch (error) {
        const readFailure = noteFailure(error);
        if (getState().status !== 'ready') setState({ status: 'failed', readFailure });
        return;
      }
      await bringBackOwners();
    });
    save();
    return loaded;
  }

  /**
   * Puts `pages` in place of memory's, all of which they must hold, and opens the keys that they mend.
   * @param {Pages} pages
   * @param {readonly string[]} mendedKeys
   */
  function adopt(pages, mendedKeys) {
    const { pages: before, locked, damaged } = getState();
    pages.forEach((page, key) => page === before.get(key) || markUnsaved(key));
    mendedKeys.filter((key) => locked[key] || damaged.includes(key)).forEach(markUnsaved);
    setState({
      pages,
      locked: withoutLocks(locked, mendedKeys),
      damaged: damaged.filter((key) => !mendedKeys.includes(key)),
    });
  }

  /**
   * Makes all of the edits in memory, or none if a key is locked. The next `save` stores them.
   * @param {readonly KeyEdit[]} edits
   * @returns {boolean}
   */
  function apply(edits) {
    const { status, pages, locked } = getState();
    if (status !== 'ready' || edits.some(([key]) => locked[key])) {
      setState({ editRefused: 'locked' });
      return false;
    }
    /** @type {Map<string, Page> | undefined} */
    let changed;
    for (const [key, edit] of edits) {
      const before = pageAt(changed ?? pages, key);
      const after = applyEdit(before, edit, services.clock.now());
      if (after === before) continue;
      (changed ??= new Map(pages)).set(key, after);
      markUnsaved(key);
    }
    if (!changed) return true;
    setState({ pages: changed });
    if (!hasAskedToKeep)
      services.askToKeepStorage?.().then((isKept) => setState({ mayBeErased: !isKept }));
    hasAskedToKeep = true;
    return true;
  }

  return {
    adopt,
    apply,

    /**
     * @param {readonly KeyEdit[]} edits
     * @returns {boolean} false if a key is locked
     */
    changeAll(edits) {
      const { pages } = getState();
      const isMade = apply(edits);
      if (getState().pages !== pages) save();
      return isMade;
    },

    /**
     * If two tabs wrote one key at once, each finds the other's text short, and writes both.
     * @param {string} key
     * @param {string | null} text
     */
    takeFromOtherTab(key, text) {
      if (key === FRESH_START_KEY) followFreshStart(text);
      if (isPageKey(key) && takeIn([[key, text]])) save();
    },

    /** @param {number} characters */
    hasRoom: (characters) => enqueue(() => hasRoom(services.storage, characters)),

    /**
     * Resolves when a later save has stored everything.
     * @returns {Promise<void>}
     */
    whenStored: () => new Promise((resolve) => waitingForSave.push(resolve)),

    /** @param {string} uid */
    findShelved: (uid) => enqueue(() => handOver.findShelved(uid)),

    /**
     * Sets the owner's journal aside, and opens the next person's: the one that waits for them, or none.
     * @param {Account} owner
     * @param {Account} next
     * @returns {Promise<boolean>} false if nothing has changed
     */
    async handOver(owner, next) {
      const isDone = await enqueue(async () => {
        try {
          await handOver.setAside(owner.uid);
          apply([[ACCOUNT_KEY, editAccount(next)]]);
          await handOver.storeAll();
          return true;
        } catch (error) {
          noteFailure(error);
          apply([[ACCOUNT_KEY, editAccount(owner)]]);
          return false;
        } finally {
          await bringBackOwners();
        }
      });
      await save();
      return isDone;
    },

    actions: {
      load: () => load(false),
      loadWithoutForgotten: () => load(true),
      save: () => save(),
      retrySave: () => save(1),

      /** Writes all that waits, the second copy too: the app may be about to be closed. */
      flush: () => Promise.all([save(), secondCopy.write()]),

      /** Goes on with the sound records of these keys. Their old bytes are set aside.
       * @param {readonly string[]} keys */
      acceptDamage(keys) {
        const { pages, locked } = getState();
        adopt(
          pages,
          keys.filter((key) => locked[key] !== 'newer'),
        );
        return save();
      },

      dismissRestored: () => setState({ restored: false }),
      dismissRefusal: () => setState({ editRefused: null }),

      /** Resolves once everything queued so far has been tried. */
      settled: () => enqueue(() => {}),
    },
  };
}
