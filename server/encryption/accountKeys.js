// Each account's pages are sealed with a key of its own, which its row holds wrapped.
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
