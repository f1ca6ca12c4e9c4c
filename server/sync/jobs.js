// The work whose cost grows with a request. It takes and gives plain data, so it can run on any thread.
import { createHash } from 'node:crypto';
import { parseJson } from '@ibadet/core/journal/json.js';
import { EMPTY_PAGE, mergePages } from '@ibadet/core/journal/pages.js';
import { addToDigest, pageText, shortenHash } from '@ibadet/core/protocol.js';
import * as v from 'valibot';
import { sealPage, unsealPage } from '../encryption/accountKeys.js';
import { PushBody } from './schemas.js';

/** @import { SealedPage } from './accountRows.js' */
/** @typedef {v.InferOutput<typeof PushBody>} Push */

/** What a row costs besides its text, so that empty pages cannot fill the disk. */
const ROW_BYTES = 100;

/**
 * @param {string} key
 * @param {string} text
 */
const hashOf = (key, text) =>
  shortenHash(createHash('sha256').update(key).update(text).digest('hex'));

/** @param {string} text */
const pageOf = (text) => new Map(Object.entries(JSON.parse(text)));

/**
 * @param {string} body
 * @returns {{ push: Push, fault?: undefined } | { fault: string }}
 */
export function readPush(body) {
  const result = v.safeParse(PushBody, parseJson(body), { abortEarly: true });
  return result.success ? { push: result.output } : { fault: result.issues[0].message };
}

/** The pages that a push alters, and the account's sums after it.
 * @param {object} job
 * @param {import('../encryption/accountKeys.js').AccountKey} job.accountKey
 * @param {{ seq: number, digest: number, bytes: number, pageCount: number }} job.sums
 * @param {SealedPage[]} job.stored
 * @param {Push['pages']} job.pushed
 */
export function mergePush({ accountKey, sums, stored, pushed }) {
  const storedByKey = new Map(stored.map(({ key, sealed }) => [key, sealed]));
  const after = { ...sums };
  /** @type {SealedPage[]} */
  const changed = [];
  for (const { key, text: records } of pushed) {
    const sealed = storedByKey.get(key);
    const oldText = sealed && String(unsealPage(accountKey, key, sealed));
    const before = oldText ? pageOf(oldText) : EMPTY_PAGE;
    const page = mergePages(before, pageOf(records));
    if (page === before) continue;
    const text = pageText(page);
    changed.push({ key, sealed: sealPage(accountKey, key, text) });
    after.seq++;
    after.digest = addToDigest(after.digest, hashOf(key, text), oldText ? hashOf(key, oldText) : 0);
    after.bytes += oldText ? text.length - oldText.length : key.length + text.length + ROW_BYTES;
    if (!oldText) after.pageCount++;
  }
  return { after, changed };
}
