// What the server is known to hold. Whatever the journal has beyond that is unsent, so no outbox has
// to be kept in step with it. A ledger that is stale or lost costs only traffic: the digest shows it.
import { recordsNotIn } from '@ibadet/core/journal/changes.js';
import { parseJson } from '@ibadet/core/journal/json.js';
import { LEDGER_KEY, isJournalKey } from '@ibadet/core/journal/keys.js';
import { holdsAllOf, mergePages, pageAt } from '@ibadet/core/journal/pages.js';
import {
  addToDigest,
  pageText,
  readPages,
  shortenHash,
  writePages,
} from '@ibadet/core/protocol.js';

/**
 * @import { Account } from '@ibadet/core/journal/kinds/account.js'
 * @import { Page, Pages } from '@ibadet/core/journal/pages.js'
 * @import { SyncStatus } from './syncStatus.js'
 */
/**
 * @typedef {object} Position
 * @property {number} since
 * @property {boolean} hasOthers Another phone's changes have been received.
 * @property {SyncStatus['syncedAt']} syncedAt
 */
/** @typedef {Position & { of: string, hashes: Record<string, number>, bases: unknown }} StoredLedger */
/** @typedef {Awaited<ReturnType<typeof openLedger>>} Ledger */

/** The server's version of this many changed pages is stored too, so that after a restart only their
 * changed records are sent. Any others are then sent whole. */
const BASES_STORED = 4;

/** @param {Account} account */
export const ledgerName = ({ uid, epoch }) => `${epoch} ${uid}`;

/** @param {import('../services.js').Services} services @param {Account} account
 * @param {Pages} pages The journal before this launch's changes. */
export async function openLedger({ storage, sha256 }, account, pages) {
  const name = ledgerName(account);
  const parsed = /** @type {StoredLedger | undefined} */ (
    parseJson(await storage.getItem(LEDGER_KEY))
  );
  const stored = parsed?.of === name ? parsed : null;
  /** @type {Position} */
  const position = {
    since: stored?.since ?? 0,
    hasOthers: stored?.hasOthers ?? false,
    syncedAt: stored?.syncedAt ?? null,
  };
  /** Of each page on the server. One that the journal has lost is left out, and so fetched again. */
  const hashes = new Map(Object.entries(stored?.hashes ?? {}).filter(([key]) => pages.has(key)));
  /** The server's pages, where their content is known. @type {Map<string, Page>} */
  const held = new Map();

  /** @param {string} key @param {Page} page */
  const hashOf = async (key, page) => shortenHash(await sha256(key + pageText(page)));

  const bases = readPages(stored?.bases);
  for (const [key, hash] of hashes) {
    const [page, base] = [pageAt(pages, key), bases?.get(key)];
    if (hash === (await hashOf(key, page))) held.set(key, page);
    else if (base && holdsAllOf(page, base)) held.set(key, base);
  }

  /** @param {Pages} journal @returns {Pages} */
  function unsentOf(journal) {
    const unsent = new Map();
    journal.forEach((page, key) => {
      if (page === held.get(key) || !isJournalKey(key)) return;
      const records = recordsNotIn(page, pageAt(held, key));
      if (records.size > 0) unsent.set(key, records);
    });
    return unsent;
  }

  /** @param {Pages} serverPages */
  async function noteHeld(serverPages) {
    for (const [key, page] of serverPages) {
      hashes.set(key, await hashOf(key, page));
      held.set(key, page);
    }
  }

  return {
    name,
    position,
    unsentOf,
    noteHeld,

    /** @param {Pages} batch */
    noteSent: (batch) =>
      noteHeld(
        new Map([...batch].map(([key, records]) => [key, mergePages(pageAt(held, key), records)])),
      ),

    digest: () => [...hashes.values()].reduce((digest, hash) => addToDigest(digest, hash), 0),

    startOver() {
      position.since = 0;
      hashes.clear();
      held.clear();
    },

    /** @param {Pages} journal */
    save(journal) {
      const changed = [...unsentOf(journal).keys()]
        .filter((key) => held.has(key))
        .slice(0, BASES_STORED);
      /** @type {StoredLedger} */
      const ledger = {
        of: name,
        ...position,
        hashes: Object.fromEntries(hashes),
        bases: writePages(new Map(changed.map((key) => [key, pageAt(held, key)]))),
      };
      return storage.setItem(LEDGER_KEY, JSON.stringify(ledger));
    },
  };
}
