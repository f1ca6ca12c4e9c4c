// Where one person's journal waits, unseen, while someone else uses the device. It holds the stored
// texts as they are, under keys that no reader takes for pages. On a phone a file has them too.
import { SHELF_PREFIX } from '@ibadet/core/journal/keys.js';
import { parseCopy } from './secondCopy.js';

/**
 * @param {import('../services.js').Services} services
 * @param {string} uid
 */
export async function openShelf({ storage, shelfFile, sha256 }, uid) {
  const name = (await sha256(uid)).slice(0, 16);
  const prefix = `${SHELF_PREFIX}${name}:`;
  const file = shelfFile?.(name);

  const texts = parseCopy((await file?.read()) ?? null);
  const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (storedKeys.length > 0) {
    for (const [key, text] of await storage.multiGet(storedKeys))
      if (text !== null) texts.set(key.slice(prefix.length), text);
  }

  /**
   * The file keeps them until `empty`.
   * @param {string[]} keys
   */
  const release = (keys) => storage.multiRemove(keys.map((key) => prefix + key));

  return {
    /** What it held when it was opened, by key. */
    texts,
    release,

    /**
     * Adds all of the texts, or rejects and adds none.
     * @param {Map<string, string>} added
     */
    async put(added) {
      try {
        for (const [key, text] of added) await storage.setItem(prefix + key, text);
        await file?.replace(JSON.stringify(Object.fromEntries([...texts, ...added])));
      } catch (error) {
        await release([...added.keys()].filter((key) => !texts.has(key)));
        throw error;
      }
    },

    async empty() {
      await release([...texts.keys()]);
      await file?.replace('{}');
    },
  };
}
