import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { LRUCache } from 'lru-cache';

/** @typedef {(token: string) => Promise<string | null>} VerifyToken It gives the uid, or null for a
 *   bad token, and rejects if it cannot tell. */

/** A check costs more than the rest of a push, so its result is kept until the token expires. */
const TOKENS_REMEMBERED = 50_000;

/** firebase-admin gives these the code of a bad token. */
const OUTAGE = /^Error (fetching public keys|while making request)/;

/**
 * @param {string} projectId
 * @param {import('node:http').Agent} [httpAgent] The way to Google's keys.
 * @returns {VerifyToken}
 */
export function createTokenVerifier(projectId, httpAgent) {
  // Checking tokens needs no credentials, so the library is not to search the network for any.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const auth = getAuth(initializeApp({ projectId, httpAgent }, randomUUID()));
  /** @type {LRUCache<string, { uid: string, exp: number }>} */
  const verified = new LRUCache({ max: TOKENS_REMEMBERED });

  return async (token) => {
    const known = verified.get(token);
    if (known && known.exp * 1000 > Date.now()) return known.uid;
    try {
      const { uid, exp } = await auth.verifyIdToken(token);
      verified.set(token, { uid, exp });
      return uid;
    } catch (error) {
      const { code, message } = /** @type {{ code?: string, message: string }} */ (error);
      if (OUTAGE.test(message) || code?.startsWith('app/')) throw error;
      return null;
    }
  };
}
