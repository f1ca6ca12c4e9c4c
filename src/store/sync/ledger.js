// What the server is known to hold. Whatever the journal has beyond that is unsent, so no outbox has
// to be kept in step with it. A ledger that is stale or lost costs only traffic: the digest shows it.
import { recordsNotIn } from '@ibadet/core/journal/changes.js';
import { parseJson } from '@ibadet/core/journal/json.js';
import { isJournalKey, LEDGER_KEY } from '@ibadet/core/journal/keys.js';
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
/** How far the account has been read, and when. @typedef {{ since: number, syncedAt: SyncStatus['syncedAt'] }} Bookmark */
/** @typedef {Bookmark & { of: string, hashes: Record<string, number>, serverPages: unknown }} StoredLedger */
/** @typedef {Awaited<ReturnType<typeof openLedger>>} Ledger */

/** The server's version of this many changed pages is stored too, so that after a restart only their
 * changed records are sent. Any others are then sent whole. */
const SERVER_PAGES_STORED = 4;

/** @param {Account} account */
const ledgerName = ({ uid, epoch }) => `${epoch} ${uid}`;

/**
 * @param {import('../services.js').Services} services
 * @param {Account} account
 * @param {Pages} pages The journal before this launch's changes.
 */
export async function openLedger({ storage, sha256 }, account, pages) {
  const parsed = /** @type {StoredLedger | undefined} */ (
    parseJson(await storage.getItem(LEDGER_KEY))
  );
  const stored = parsed?.of === ledgerName(account) ? parsed : null;
  /** @type {Bookmark} */
  const bookmark = { since: stored?.since ?? 0, syncedAt: stored?.syncedAt ?? null };
  /** Of each page on the server. One that the journal has lost is left out, and so fetched again. */
  const hashes = new Map(Object.entries(stored?.hashes ?? {}).filter(([key]) => pages.has(key)));
  /** The server's pages, where their content is known. @type {Map<string, Page>} */
  const held = new Map();

  /**
   * @param {string} key
   * @param {Page} page
   */
  const hashOf = async (key, page) => shortenHash(await sha256(key + pageText(page)));

  const storedServerPages = readPages(stored?.serverPages);
  for (const [key, hash] of hashes) {
    const [page, onServer] = [pageAt(pages, key), storedServerPages?.get(key)];
    if (hash === (await hashOf(key, page))) held.set(key, page);
    else if (onServer && holdsAllOf(page, onServer)) held.set(key, onServer);
  }

  /**
   * @param {Pages} journal
   * @returns {Pages}
   */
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
    bookmark,
    unsentOf,
    noteHeld,

    /** @param {Pages} batch */
    noteSent: (batch) =>
      noteHeld(
        new Map([...batch].map(([key, records]) => [key, mergePages(pageAt(held, key), records)])),
      ),

    digest: () => [...hashes.values()].reduce((digest, hash) => addToDigest(digest, hash), 0),

    startOver() {
      bookmark.since = 0;
      hashes.clear();
      held.clear();
    },

    /**
     * @param {Pages} journal
     * @param {Account} current Its epoch may be a new one.
     */
    save(journal, current) {
      const changed = [...unsentOf(journal).keys()]
        .filter((key) => held.has(key))
        .slice(0, SERVER_PAGES_STORED);
      /** @type {StoredLedger} */
      const ledger = {
        of: ledgerName(current),
        ...bookmark,
        hashes: Object.fromEntries(hashes),
        serverPages: writePages(new Map(changed.map((key) => [key, pageAt(held, key)]))),
      };
      return storage.setItem(LEDGER_KEY, JSON.stringify(ledger));
    },
  };
}
