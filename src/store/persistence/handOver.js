// Takes one person's journal off the device, and puts another's on it. At every step the journal is
// whole in its keys, on its shelf, or between the two, and each launch brings back what is on its
// owner's shelf. So a kill at any point loses nothing.
import {
  ACCOUNT_KEY,
  belongsToJournal,
  FRESH_START_KEY,
  isPageKey,
} from '@ibadet/core/journal/keys.js';
import { readAccount } from '@ibadet/core/journal/kinds/account.js';
import { readPage } from '@ibadet/core/journal/readPage.js';
import { openShelf } from './shelf.js';

/**
 * Its jobs are for the queue of `persistence.js`.
 * @param {import('../createStore.js').StateApi} store
 * @param {import('../services.js').Services} services
 * @param {ReturnType<typeof import('./storedKeys.js').createStoredKeys>} storedKeys
 * @param {ReturnType<typeof import('./secondCopy.js').createSecondCopy>} secondCopy
 */
export function createHandOver({ getState }, services, storedKeys, secondCopy) {
  const { storage, makeId } = services;
  /** The mark of the fresh start that memory's journal belongs to. @type {string | null | undefined} */
  let freshStart;

  /**
   * If another tab has started afresh, what this one holds is someone else's.
   * @param {string | null} mark
   */
  function followFreshStart(mark) {
    if (freshStart !== undefined && mark !== freshStart) storedKeys.forgetJournal();
    freshStart = mark;
  }

  async function storeAll() {
    const errors = await storedKeys.writeUnsaved();
    if (errors.length > 0) throw errors[0];
  }

  const journalKeys = async () => (await storage.getAllKeys()).filter(belongsToJournal);

  return {
    followFreshStart,
    storeAll,

    /** A frozen tab hears nothing, so it also looks before it reads or writes. */
    checkFreshStart: async () =>
      services.onOtherTabWrite && followFreshStart(await storage.getItem(FRESH_START_KEY)),

    /**
     * @param {string} uid
     * @returns the account of their journal, if one waits here
     */
    async findShelved(uid) {
      const text = (await openShelf(services, uid)).texts.get(ACCOUNT_KEY) ?? null;
      return readAccount(readPage(ACCOUNT_KEY, text, getState().today).page);
    },

    /** Shelves the journal, and removes it from memory, its keys, the second copy and other tabs.
     * @param {string} uid Its owner. */
    async setAside(uid) {
      const shelf = await openShelf(services, uid);
      const mark = makeId();
      // Once more if the user has ticked something meanwhile.
      for (let shelved; shelved !== getState().pages;) {
        shelved = getState().pages;
        await storeAll();
        const items = await storage.multiGet([...(await journalKeys()), ACCOUNT_KEY]);
        await shelf.put(
          new Map(items.flatMap(([key, text]) => (text === null ? [] : [[key, text]]))),
        );
        await storage.setItem(FRESH_START_KEY, mark);
        freshStart = mark;
      }
      storedKeys.forgetJournal();
      await secondCopy.empty();
      await storage.multiRemove(await journalKeys());
    },

    /**
     * Merges what is on their shelf into the journal.
     * @param {string} uid Its owner.
     */
    async bringBack(uid) {
      const shelf = await openShelf(services, uid);
      if (shelf.texts.size === 0) return;
      const pageTexts = [...shelf.texts].filter(([key]) => isPageKey(key));
      storedKeys.takeIn(pageTexts);
      const unmoved = new Set(pageTexts.map(([key]) => key));
      try {
        // A key at a time, so that the journal does not need its room twice.
        for (const [key, text] of shelf.texts) {
          if (((await storage.getItem(key)) ?? text) !== text) continue;
          await storage.setItem(key, text);
          await shelf.release([key]);
          unmoved.delete(key);
        }
      } finally {
        unmoved.forEach(storedKeys.markUnsaved);
      }
      await storeAll();
      await shelf.empty();
    },
  };
}
