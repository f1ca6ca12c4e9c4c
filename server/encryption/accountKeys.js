// Each account's pages are sealed with a key of its own, which its row holds wrapped.
import { LRUCache } from 'lru-cache';
import { newKey, seal, unseal } from './sealing.js';

/** @typedef {{ uid: string, key: Uint8Array }} AccountKey */

/**
 * @param {Uint8Array} databaseKey
 * @param {string} uid
 */
export const newWrappedKey = (databaseKey, uid) => seal(databaseKey, newKey(), [uid]);

/**
 * @param {Uint8Array} databaseKey
 * @param {string} uid
 * @param {Uint8Array} wrappedKey
 * @returns {AccountKey}
 */
export const unwrapKey = (databaseKey, uid, wrappedKey) => ({
  uid,
  key: unseal(databaseKey, wrappedKey, [uid]),
});

/**
 * @param {AccountKey} accountKey
 * @param {string} pageKey
 * @param {string} text
 */
export const sealPage = ({ uid, key }, pageKey, text) => seal(key, text, [uid, pageKey]);

/**
 * @param {AccountKey} accountKey
 * @param {string} pageKey
 * @param {Uint8Array} sealed
 */
export const unsealPage = ({ uid, key }, pageKey, sealed) => unseal(key, sealed, [uid, pageKey]);

/**
 * `unwrapKey`, but it remembers each key for the minute that a run of ticks lasts.
 * @param {Uint8Array} databaseKey
 */
export function createKeyOpener(databaseKey) {
  /** @type {LRUCache<string, AccountKey>} */
  const opened = new LRUCache({ max: 10_000, ttl: 60_000 });
  /**
   * @param {string} uid
   * @param {Uint8Array} wrappedKey
   */
  return (uid, wrappedKey) => {
    const name = `${Buffer.from(wrappedKey).toString('base64')} ${uid}`;
    let accountKey = opened.get(name);
    if (!accountKey) opened.set(name, (accountKey = unwrapKey(databaseKey, uid, wrappedKey)));
    return accountKey;
  };
}
