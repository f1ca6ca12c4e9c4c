// Release 0.2.0 stored its pages as plain text. Each statement here commits by itself and skips what
// is done, so the work can be killed and run again, or run by two servers at once.
import { GIVEN_PAGES, packPages } from '../sync/accountRows.js';
import { newWrappedKey, sealPage, unwrapKey } from './accountKeys.js';

/** @import { Database } from '../database/database.js' */

const [ACCOUNTS_A_BATCH, PAGES_A_BATCH] = [1000, 200];

/**
 * @param {Database} database
 * @param {Uint8Array} databaseKey
 * @param {string} uid
 */
async function sealAccount({ query }, databaseKey, uid) {
  const { rows: accounts } = await query(
    'update accounts set wrapped_key = coalesce(wrapped_key, $2) where uid = $1 returning wrapped_key',
    [uid, newWrappedKey(databaseKey, uid)],
  );
  const accountKey = unwrapKey(
    databaseKey,
    uid,
    /** @type {Uint8Array} */ (accounts[0].wrapped_key),
  );

  for (let lastKey = ''; ;) {
    const { rows } = await query(
      'select key, plain from pages where uid = $1 and key > $2 and plain is not null order by key limit $3',
      [uid, lastKey, PAGES_A_BATCH],
    );
    if (rows.length === 0) break;
    const pages = rows.map(({ key, plain }) => ({
      key: String(key),
      sealed: sealPage(accountKey, String(key), String(plain)),
    }));
    await query(
      `update pages set sealed = given.sealed, plain = null from ${GIVEN_PAGES}
       where uid = $1 and pages.key = given.key and pages.key = any($2) and plain is not null`,
      [uid, ...packPages(pages)],
    );
    lastKey = pages[pages.length - 1].key;
  }
  await query(
    `update accounts set has_plain_pages = false, page_count = (select count(*) from pages where uid = $1)
     where uid = $1 and has_plain_pages`,
    [uid],
  );
}

/**
 * @param {Database} database
 * @param {Uint8Array} databaseKey
 */
export async function sealOldPages(database, databaseKey) {
  for (;;) {
    const { rows } = await database.query(
      'select uid from accounts where has_plain_pages limit $1',
      [ACCOUNTS_A_BATCH],
    );
    if (rows.length === 0) return;
    for (const { uid } of rows) await sealAccount(database, databaseKey, String(uid));
  }
}
