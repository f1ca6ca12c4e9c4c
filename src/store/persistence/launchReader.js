import { isPageKey, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { readPage } from '@ibadet/core/journal/readPage.js';
import { KeysForgottenError } from './failures.js';
import { removeFiller } from './room.js';

/** @import { Services } from '../services.js' */

/**
 * Makes the function that reads storage and the second copy at launch.
 * @param {Services} services
 * @param {() => Promise<ReadonlyMap<string, string>>} readCopy
 */
export function createLaunchReader({ storage, logError }, readCopy) {
  /** The keys that storage has listed in any attempt. @type {Set<string>} */
  const listed = new Set();

  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} today
   * @param {boolean} acceptLoss Go on even if keys have gone since an earlier attempt. */
  return async function readAtLaunch(today, acceptLoss) {
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter(isPageKey);
    for (const key of keys) listed.add(key);
    const stored = new Map(await storage.multiGet(keys));

    const copy = await readCopy().catch((error) => {
      // With an empty store, the copy may be all that there is.
      if (!stored.has(SETTINGS_KEY)) throw error;
      logError(error);
      return new Map();
    });

    const forgotten = [...listed].filter((key) => !stored.has(key) && !copy.has(key));
    if (forgotten.length > 0 && !acceptLoss) throw new KeysForgottenError(forgotten.join(', '));

    /** The copy's pages that differ from storage's. Normally there are none to parse.
     * @type {Map<string, import('@ibadet/core/journal/pages.js').Page>} */
    const fromCopy = new Map();
    for (const [key, text] of copy) {
      if (!isPageKey(key) || text === stored.get(key)) continue;
      fromCopy.set(key, readPage(key, text, today).page);
      if (!stored.has(key)) stored.set(key, null);
    }
    listed.clear();
    await removeFiller(storage, allKeys).catch(logError);
    return { stored, fromCopy };
  };
}
