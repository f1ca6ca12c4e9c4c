import { FILLER_PREFIX } from '@ibadet/core/journal/keys.js';

/** @import { Storage } from '../services.js' */

/** Android cannot read a value of over 2 MB. */
const FILLER_LENGTH = 500_000;

/**
 * No store tells how much room it has, so this writes that much and removes it.
 * @param {Storage} storage
 * @param {number} characters
 */
export async function hasRoom(storage, characters) {
  /** @type {string[]} */
  const keys = [];
  try {
    for (let left = characters; left > 0; left -= FILLER_LENGTH) {
      const key = FILLER_PREFIX + keys.length;
      keys.push(key);
      await storage.setItem(key, 'x'.repeat(Math.min(left, FILLER_LENGTH)));
    }
    return true;
  } catch {
    return false;
  } finally {
    if (keys.length > 0) await storage.multiRemove(keys);
  }
}

/**
 * A kill can leave filler behind.
 * @param {Storage} storage
 * @param {readonly string[]} storedKeys
 */
export async function removeFiller(storage, storedKeys) {
  const keys = storedKeys.filter((key) => key.startsWith(FILLER_PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}
