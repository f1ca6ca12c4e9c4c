import { applyEdit } from '@ibadet/core/journal/format.js';
import { FRESH_START_KEY, holdsRecords, isPageKey } from '@ibadet/core/journal/keys.js';
import { mergeJournals, pageAt } from '@ibadet/core/journal/pages.js';
import pLimit from 'p-limit';
import { describeFailure } from './failures.js';
import { createLaunchReader } from './launchReader.js';
import { createSecondCopy } from './secondCopy.js';
import { withoutLocks } from './storageState.js';
import { createStoredKeys } from './storedKeys.js';

/**
 * @import { Edit, Page, Pages } from '@ibadet/core/journal/pages.js'
 * @import { StateApi } from '../createStore.js'
 * @import { Services } from '../services.js'
 */

/** @typedef {readonly [key: string, edit: Edit]} KeyEdit */

/** Shows each change at once, and does all reading and writing in one queue behind it.
 * @param {StateApi} store @param {Services} services */
export function createPersistence(store, services) {
  const { getState, setState } = store;
  const { takeIn, markUnsaved, writeUnsaved, forgetJournal } = createStoredKeys(store, services);
  const secondCopy = createSecondCopy(store, services);
  const readAtLaunch = createLaunchReader(services, secondCopy.read);
  const enqueue = pLimit(1);
  let hasAskedToKeep = false;
  /** The mark of the fresh start that memory's journal belongs to. @type {string | null | undefined} */
  let freshStart;

  /** @param {unknown} error */
  function noteFailure(error) {
    const failure = describeFailure(error);
    if (failure.cause === 'unknown') services.logError(error);
    return failure;
  }

  /** If another tab has started afresh, what this one holds is someone else's. @param {string | null} mark */
  function followFreshStart(mark) {
    if (freshStart !== undefined && mark !== freshStart) forgetJournal();
    freshStart = mark;
  }

  /** A frozen tab hears nothing, so it also looks before it reads or writes. */
  const checkFreshStart = async () =>
    services.onOtherTabWrite && followFreshStart(await services.storage.getItem(FRESH_START_KEY));

  /** @param {number} [retries] @returns {Promise<boolean>} whether everything is stored */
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
      return errors.length === 0;
    });

  /** Loading again only adds to what is in memory. @param {boolean} acceptLoss */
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
      }
    });
    save();
    return loaded;
  }

  /** Puts `pages` in place of memory's, all of which they must hold, and opens the keys that they mend.
   * @param {Pages} pages @param {readonly string[]} mendedKeys */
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

  /** Makes all of the edits in memory, or none if a key is locked. The next `save` stores them.
   * @param {readonly KeyEdit[]} edits @returns {boolean} */
  function apply(edits) {
    const { status, pages, locked } = getState();
    if (status !== 'ready' || edits.some(([key]) => locked[key])) {
      setState({ editRefused: true });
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
    if (!hasAskedToKeep) services.askToKeepStorage?.();
    hasAskedToKeep = true;
    return true;
  }

  return {
    adopt,
    apply,

    /** @param {readonly KeyEdit[]} edits @returns {boolean} false if a key is locked */
    changeAll(edits) {
      const { pages } = getState();
      const isMade = apply(edits);
      if (getState().pages !== pages) save();
      return isMade;
    },

    /** If two tabs wrote one key at once, each finds the other's text short, and writes both.
     * @param {string} key @param {string | null} text */
    takeFromOtherTab(key, text) {
      if (key === FRESH_START_KEY) followFreshStart(text);
      if (isPageKey(key) && takeIn([[key, text]])) save();
    },

    /** Removes the journal from memory, storage, the second copy and other tabs.
     * @returns {Promise<boolean>} false if some of it may be left */
    startAfresh: () =>
      enqueue(async () => {
        const { storage, makeId, logError } = services;
        try {
          const mark = makeId();
          await storage.setItem(FRESH_START_KEY, mark);
          freshStart = mark;
          forgetJournal();
          await secondCopy.empty();
          await storage.multiRemove((await storage.getAllKeys()).filter(holdsRecords));
          return true;
        } catch (error) {
          logError(error);
          return false;
        }
      }),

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
      dismissRefusal: () => setState({ editRefused: false }),

      /** Resolves once everything queued so far has been tried. */
      settled: () => enqueue(() => {}),
    },
  };
}
