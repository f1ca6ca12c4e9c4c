// Pulls, pushes and deletions of one account's journal.
import { SETTINGS_KEY, STARTING_DEBT_KEY } from '@ibadet/core/journal/keys.js';
import {
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_PAGES,
  MAX_PAGE_BYTES,
  MAX_PAGES_A_REQUEST,
  REPLY_HEADERS,
  STATUS_DELETED,
  STATUS_DELETION_FORGOTTEN,
  writeVersion,
} from '@ibadet/core/protocol.js';
import { createKeyOpener, newWrappedKey, unsealPage } from '../encryption/accountKeys.js';
import { SEALING_BYTES } from '../encryption/sealing.js';
import { Refusal } from '../refusal.js';
import { accountRows } from './accountRows.js';
import { hasOtherDevices, isNewSighting } from './devices.js';
import { runJob } from './offThread.js';

/**
 * @import { AccountVersion } from '@ibadet/core/protocol.js'
 * @import { AccountRow, SealedPage } from './accountRows.js'
 * @import { Push } from './jobs.js'
 */
/** @typedef {{ uid: string, device: string, since: number, epoch: number }} Asker */
/**
 * @typedef {object} Answer
 * @property {AccountVersion} version
 * @property {{ key: string, json: Buffer }[]} pages
 * @property {number} remaining The pages that did not fit.
 * @property {number} accountBytes
 * @property {boolean} hasOthers
 */

/** What a slow connection can fetch within the app's timeout. */
const REPLY_BYTES = 400_000;
const LARGEST_SEALED = MAX_PAGE_BYTES + SEALING_BYTES;
const MAX_ATTEMPTS = 30;
/** A new phone needs these first, to know what the account's debt is counted from. */
const FIRST_KEYS = [SETTINGS_KEY, STARTING_DEBT_KEY];

const NO_PAGES = { pages: [], remaining: 0 };

/**
 * @param {AccountRow} account
 * @returns {AccountVersion}
 */
const versionOf = ({ seq, epoch, digest }) => ({ since: seq, epoch, digest });

const pageTooLarge = () => new Refusal(413, `A page holds ${MAX_PAGE_BYTES / 1e6} MB at most.`);

/**
 * An account that 0.2.0 let past a limit is refused only what would take it further.
 * @param {AccountRow} before
 * @param {AccountRow} after
 * @param {SealedPage[]} changed
 */
function checkLimits(before, after, changed) {
  if (changed.some(({ sealed }) => sealed.length > LARGEST_SEALED)) throw pageTooLarge();
  if (after.pageCount > Math.max(MAX_ACCOUNT_PAGES, before.pageCount))
    throw new Refusal(413, `An account holds ${MAX_ACCOUNT_PAGES} pages at most.`);
  if (after.bytes > MAX_ACCOUNT_BYTES)
    throw new Refusal(413, `An account holds ${MAX_ACCOUNT_BYTES / 1e6} MB at most.`);
}

/**
 * Repeats `attempt` while another server's write gets in first.
 * @template Result
 * @param {() => Promise<Result | false>} attempt
 * @returns {Promise<Result>}
 */
async function untilWritten(attempt) {
  for (let count = 0; count < MAX_ATTEMPTS; count++) {
    const result = await attempt();
    if (result) return result;
  }
  throw new Error('Too many writes to one account at once.');
}

/**
 * @param {import('../database/database.js').Database} database
 * @param {Uint8Array} databaseKey
 * @param {() => number} now
 */
export function createJournals(database, databaseKey, now) {
  const rows = accountRows(database);
  const openKey = createKeyOpener(databaseKey);

  /**
   * @param {AccountRow} account
   * @param {number} epoch
   */
  function checkEpoch(account, epoch) {
    if (epoch === account.epoch) return;
    const headers = { [REPLY_HEADERS.version]: writeVersion(versionOf(account)) };
    if (epoch > account.epoch)
      throw new Refusal(STATUS_DELETION_FORGOTTEN, 'That deletion is not known here.', headers);
    throw new Refusal(STATUS_DELETED, 'The cloud data has been deleted since.', {
      ...headers,
      [REPLY_HEADERS.deletedAgo]: String(Math.max(now() - account.epoch, 0)),
    });
  }

  /**
   * Notes the asker's device, and gives what every reply says.
   * @param {AccountRow} account
   * @param {Asker} asker
   */
  async function describe(account, { uid, device, epoch }) {
    const { sightings, bytes } = account;
    if (isNewSighting(sightings, device, now())) await rows.noteSighting(uid, epoch, device, now());
    const hasOthers = hasOtherDevices(sightings, device, now());
    return { version: versionOf(account), accountBytes: bytes, hasOthers };
  }

  /**
   * @param {Asker} asker
   * @returns {Promise<Answer>}
   */
  async function pull(asker) {
    const { uid, since, epoch } = asker;
    const { account, pages, lastSeq, remaining } = await rows.readSince(uid, since, {
      room: REPLY_BYTES,
      count: MAX_PAGES_A_REQUEST - FIRST_KEYS.length,
      alsoKeys: since === 0 ? FIRST_KEYS : [],
    });
    checkEpoch(account, epoch);
    const described = await describe(account, asker);
    if (!account.wrappedKey) return { ...described, ...NO_PAGES };
    const accountKey = openKey(uid, account.wrappedKey);
    return {
      ...described,
      ...(remaining > 0 && { version: { ...described.version, since: lastSeq } }),
      pages: pages.map(({ key, sealed }) => ({ key, json: unsealPage(accountKey, key, sealed) })),
      remaining,
    };
  }

  /**
   * @param {Asker} asker
   * @param {Push['pages']} pushed
   */
  async function tryToStore({ uid, epoch }, pushed) {
    const keys = pushed.map(({ key }) => key);
    const { account, pages: stored, hasTooLarge } = await rows.read(uid, keys, LARGEST_SEALED);
    checkEpoch(account, epoch);
    if (hasTooLarge) throw pageTooLarge();

    const { seq, digest, bytes, pageCount } = account;
    const wrappedKey = account.wrappedKey ?? newWrappedKey(databaseKey, uid);
    const accountKey = openKey(uid, wrappedKey);
    const bytesToRead = [
      ...stored.map(({ sealed }) => sealed),
      ...pushed.map(({ text }) => text),
    ].reduce((sum, { length }) => sum + length, 0);
    const { after: sums, changed } = await runJob(
      'mergePush',
      { accountKey, sums: { seq, digest, bytes, pageCount }, stored, pushed },
      bytesToRead,
    );
    const after = { ...account, ...sums, wrappedKey };
    checkLimits(account, after, changed);
    const isStored = changed.length === 0 || (await rows.write(uid, account, after, changed));
    return isStored && { before: account, after };
  }

  return {
    pull,

    /**
     * @param {Asker} asker
     * @param {Push['pages']} pushed
     * @returns {Promise<Answer>}
     */
    async push(asker, pushed) {
      const { before, after } = await untilWritten(() => tryToStore(asker, pushed));
      // A phone that was up to date needs none of its own records back.
      if (asker.since !== before.seq) return pull(asker);
      return { ...(await describe(after, asker)), ...NO_PAGES };
    },

    /**
     * @param {string} uid
     * @param {number} [forgotten] The epoch of a deletion to repeat, unless it is known.
     * @returns {Promise<AccountVersion>}
     */
    erase: (uid, forgotten) =>
      untilWritten(async () => {
        const { account } = await rows.read(uid, [], 0);
        if (forgotten !== undefined && forgotten <= account.epoch) return versionOf(account);
        const epoch = forgotten ?? Math.max(now(), account.epoch + 1);
        return (await rows.erase(uid, account, epoch)) && { since: 0, epoch, digest: 0 };
      }),
  };
}
