// Pulls, pushes and deletions of one account's journal.
import { createHash } from 'node:crypto';
import { SETTINGS_KEY, STARTING_DEBT_KEY } from '@ibadet/core/journal/keys.js';
import { EMPTY_PAGE, mergePages } from '@ibadet/core/journal/pages.js';
import {
  MAX_ACCOUNT_BYTES,
  MAX_PAGES_A_REQUEST,
  STANDING_HEADER,
  STATUS_DELETED,
  STATUS_DELETION_FORGOTTEN,
  addToDigest,
  pageText,
  shortenHash,
  writeStanding,
} from '@ibadet/core/protocol.js';
import { Refusal } from '../refusal.js';
import { accountRows } from './accountRows.js';

/**
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { Standing } from '@ibadet/core/protocol.js'
 * @import { AccountRow, PageRow } from './accountRows.js'
 */
/** @typedef {{ uid: string, since: number, epoch: number }} Asker */
/** `remaining` pages did not fit. @typedef {{ standing: Standing, pages: PageRow[], remaining: number }} Pulled */

/** What a slow connection can fetch within the app's timeout. */
const REPLY_BYTES = 400_000;
/** What a row costs besides its text, so that empty pages cannot fill the disk. */
const ROW_BYTES = 100;
const MAX_ATTEMPTS = 30;
/** A new phone needs these first, to know whether the two journals' debts can simply be joined. */
const BASIS_KEYS = [SETTINGS_KEY, STARTING_DEBT_KEY];

/** @param {PageRow} row */
const hashOf = ({ key, body }) =>
  shortenHash(
    createHash('sha256')
      .update(key + body)
      .digest('hex'),
  );

/** @param {PageRow} row */
const sizeOf = ({ key, body }) => key.length + body.length + ROW_BYTES;

/** @param {AccountRow} account @returns {Standing} */
const standingOf = ({ seq, epoch, digest }) => ({ since: seq, epoch, digest });

/** @param {AccountRow} account @param {number} epoch */
function checkEpoch(account, epoch) {
  if (epoch === account.epoch) return;
  const headers = { [STANDING_HEADER]: writeStanding(standingOf(account)) };
  throw epoch < account.epoch
    ? new Refusal(STATUS_DELETED, 'The cloud data has been deleted since.', headers)
    : new Refusal(STATUS_DELETION_FORGOTTEN, 'That deletion is not known here.', headers);
}

/** The pages that a push alters, and the account after it.
 * @param {AccountRow} account @param {PageRow[]} stored @param {Pages} pushed */
function merge(account, stored, pushed) {
  const storedByKey = new Map(stored.map((row) => [row.key, row]));
  const after = { ...account };
  /** @type {PageRow[]} */
  const changed = [];
  for (const [key, records] of pushed) {
    const old = storedByKey.get(key);
    const before = old ? new Map(Object.entries(JSON.parse(old.body))) : EMPTY_PAGE;
    const page = mergePages(before, records);
    if (page === before) continue;
    const row = { key, body: pageText(page) };
    changed.push(row);
    after.seq++;
    after.digest = addToDigest(after.digest, hashOf(row), old && hashOf(old));
    after.bytes += sizeOf(row) - (old ? sizeOf(old) : 0);
  }
  return { after, changed };
}

/** @param {import('../database/database.js').Database} database @param {() => number} now */
export function createJournals(database, now) {
  const rows = accountRows(database);
  /** @type {Map<string, Promise<unknown>>} */
  const lastWrites = new Map();

  /**
   * Repeats `attempt` while another server's write gets in first. This server's own wait their turn.
   * @template Result
   * @param {string} uid @param {() => Promise<Result | false>} attempt @returns {Promise<Result>}
   */
  function writeInTurn(uid, attempt) {
    async function repeat() {
      for (let count = 0; count < MAX_ATTEMPTS; count++) {
        const result = await attempt();
        if (result) return result;
      }
      throw new Error('Too many writes to one account at once.');
    }
    const write = (lastWrites.get(uid) ?? Promise.resolve()).then(repeat, repeat);
    lastWrites.set(uid, write);
    return write.finally(() => lastWrites.get(uid) === write && lastWrites.delete(uid));
  }

  /** @param {Asker} asker @returns {Promise<Pulled>} */
  async function pull({ uid, since, epoch }) {
    const limits = {
      room: REPLY_BYTES,
      count: MAX_PAGES_A_REQUEST - BASIS_KEYS.length,
      alsoKeys: since === 0 ? BASIS_KEYS : [],
    };
    const { account, pages, lastSeq, remaining } = await rows.readSince(uid, since, limits);
    checkEpoch(account, epoch);
    const standing = standingOf(account);
    return {
      standing: remaining > 0 && lastSeq ? { ...standing, since: lastSeq } : standing,
      pages,
      remaining,
    };
  }

  return {
    pull,

    /** @param {Asker} asker @param {Pages} pushed @returns {Promise<Pulled>} */
    async push(asker, pushed) {
      const { uid, since, epoch } = asker;
      const { before, after } = await writeInTurn(uid, async () => {
        const { account, pages } = await rows.read(uid, [...pushed.keys()]);
        checkEpoch(account, epoch);
        const { after, changed } = merge(account, pages, pushed);
        if (after.bytes > MAX_ACCOUNT_BYTES) throw new Refusal(413, 'The account is full.');
        const isStored = changed.length === 0 || (await rows.write(uid, account, after, changed));
        return isStored && { before: account, after };
      });
      // A phone that was up to date needs none of its own records back.
      return since === before.seq
        ? { standing: standingOf(after), pages: [], remaining: 0 }
        : pull(asker);
    },

    /** @param {string} uid @param {number} [forgotten] The epoch of a deletion to repeat, unless it is known.
     * @returns {Promise<Standing>} */
    erase: (uid, forgotten) =>
      writeInTurn(uid, async () => {
        const { account } = await rows.read(uid, []);
        if (forgotten !== undefined && forgotten <= account.epoch) return standingOf(account);
        const epoch = forgotten ?? Math.max(now(), account.epoch + 1);
        return (await rows.erase(uid, account, epoch)) && { since: 0, epoch, digest: 0 };
      }),
  };
}
