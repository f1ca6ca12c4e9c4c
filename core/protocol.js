// The requests and replies between the app and the server. docs/sync.md explains them.
// The prices' shape is in domain/zakat/rates.js, so that the first load needs no schema library.
import { checkPage } from './journal/format.js';
import { isObject } from './journal/json.js';
import { isJournalKey } from './journal/keys.js';
import { pageToObject } from './journal/pages.js';

/** @import { Page, Pages } from './journal/pages.js' */

export const RATES_PATH = '/rates';
export const SYNC_PATH = '/sync';
export const MY_DATA_PATH = '/me/data';

export const MAX_REQUEST_BYTES = 1_000_000;
export const MAX_PAGES_A_REQUEST = 1000;
export const MAX_PAGE_BYTES = 2_000_000;
export const MAX_ACCOUNT_BYTES = 20_000_000;
export const MAX_ACCOUNT_PAGES = 5000;

/** The app's own limits, which keep a journal well inside the server's. Each calculation is a page. */
export const MAX_CALCULATIONS = 3000;
export const MAX_ZAKAT_BYTES = 1_500_000;

/** The cloud data was deleted after the phone's epoch. */
export const STATUS_DELETED = 410;
/** The phone knows of a later deletion than the server does. */
export const STATUS_DELETION_FORGOTTEN = 409;

/** A request names its device, so that the server can tell one phone from two. */
export const DEVICE_HEADER = 'sync-device';

/** These are headers, so that a reply with nothing new needs no body. */
export const REPLY_HEADERS = /** @type {const} */ ({
  version: 'sync-standing',
  otherDevices: 'sync-other-devices',
  accountBytes: 'sync-account-bytes',
  deletedAgo: 'sync-deleted-ago',
});

/**
 * Which state of an account a reply describes.
 * @typedef {object} AccountVersion
 * @property {number} since The account's sequence number, up to which this reply has all.
 * @property {number} epoch When its data was last deleted, or 0.
 * @property {number} digest The sum of its pages' hashes.
 */

/** @param {AccountVersion} version */
export const writeVersion = ({ since, epoch, digest }) => `${since} ${epoch} ${digest}`;

/**
 * @param {string | null} text
 * @returns {AccountVersion | null}
 */
export function readVersion(text) {
  const [, since, epoch, digest] = (/^(\d+) (\d+) (\d+)$/.exec(text ?? '') ?? []).map(Number);
  return digest === undefined ? null : { since, epoch, digest };
}

const HASH_DIGITS = 12;
const HASH_RANGE = 16 ** HASH_DIGITS;

/** A page's hash is the first 48 bits of the SHA-256 of its key and its `pageText`.
 * @param {string} sha256 In hex. */
export const shortenHash = (sha256) => parseInt(sha256.slice(0, HASH_DIGITS), 16);

/**
 * @param {number} digest
 * @param {number} added
 * @param {number} [removed]
 */
export const addToDigest = (digest, added, removed = 0) =>
  (digest + added - removed + HASH_RANGE) % HASH_RANGE;

/** @param {Page} page */
export const pageText = (page) => JSON.stringify(pageToObject(page));

/** @param {Pages} pages */
export const writePages = (pages) =>
  Object.fromEntries([...pages].map(([key, page]) => [key, pageToObject(page)]));

/**
 * @param {unknown} object Of key → field → table.
 * @returns {Pages | null} null unless all of it is sound
 */
export function readPages(object) {
  if (!isObject(object) || Object.keys(object).length > MAX_PAGES_A_REQUEST) return null;
  /** @type {Map<string, Page>} */
  const pages = new Map();
  for (const [key, tables] of Object.entries(object)) {
    const checked = isJournalKey(key) && isObject(tables) && checkPage(tables);
    if (!checked || checked.damaged) return null;
    if (checked.page.size > 0) pages.set(key, checked.page);
  }
  return pages;
}
