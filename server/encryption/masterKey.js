// The master key wraps one database key, and that wraps the accounts' keys. So changing the master
// key rewrites one row, and running servers, which hold the database key, notice nothing.
import { hkdfSync } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { KEY_BYTES, newKey, seal, unseal } from './sealing.js';

/** @import { Database } from '../database/database.js' */

const PLACE = ['database key'];

/** @param {string} masterKey */
const bytesOf = (masterKey) => Buffer.from(hkdfSync('sha256', masterKey, '', '', KEY_BYTES));

/**
 * Makes the database key at the first start.
 * @param {Database} database
 * @param {string} masterKey
 */
export async function openDatabaseKey({ query }, masterKey) {
  await query('insert into database_key (wrapped) values ($1) on conflict do nothing', [
    seal(bytesOf(masterKey), newKey(), PLACE),
  ]);
  const { rows } = await query('select wrapped from database_key');
  try {
    return unseal(bytesOf(masterKey), /** @type {Uint8Array} */ (rows[0].wrapped), PLACE);
  } catch (cause) {
    throw new Error('MASTER_KEY is not the key that this database is encrypted with.', { cause });
  }
}

/**
 * @param {Database} database
 * @param {string} masterKey
 * @param {string} newMasterKey
 */
export async function changeMasterKey(database, masterKey, newMasterKey) {
  const wrapped = seal(bytesOf(newMasterKey), await openDatabaseKey(database, masterKey), PLACE);
  await database.query('update database_key set wrapped = $1', [wrapped]);
}

/**
 * A trial makes its own key, and keeps it beside its data.
 * @param {string} folder
 */
export async function trialMasterKey(folder) {
  const path = join(folder, 'trial-master-key');
  await mkdir(folder, { recursive: true });
  await writeFile(path, newKey().toString('base64'), {
    flag: 'wx',
    mode: 0o600,
    flush: true,
  }).catch((error) => (error.code === 'EEXIST' ? null : Promise.reject(error)));
  return readFile(path, 'utf8');
}
