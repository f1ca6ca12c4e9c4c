// Whose journal this device holds. It stays after signing out, so that nobody else uploads it unasked.
import { isObject, parseJson } from '../json.js';
import { readValue, setValue } from '../pages.js';

/** @typedef {'google' | 'apple'} Provider */
/**
 * @typedef {object} Account
 * @property {string} uid
 * @property {string} email
 * @property {number} epoch That of the last deletion of its cloud data that this device knows of.
 * @property {'anew' | 'in' | 'out' | 'deletedElsewhere'} session `anew` lasts from signing in until
 *   the journal has been joined to the account's.
 * @property {boolean} [hasConsented] To this session's uploads. Release 0.2.0 did not ask.
 * @property {Provider} [provider] Google, if there is none.
 * @property {number} [signedInAt] By the device's clock.
 * @property {Account | null} [previous] The owner before this sign-in, until the journals are joined.
 *   Backing out gives the journal back to them.
 * @property {boolean} [isRestoring] Only part of the account's journal has come, so the counts are not
 *   yet right. It outlasts signing out.
 */

/**
 * @param {import('../pages.js').Page} page
 * @returns {Account | null}
 */
export function readAccount(page) {
  const account = parseJson(readValue(page, 'account'));
  return isObject(account) ? /** @type {Account} */ (account) : null;
}

/** @param {Account | null} account */
export const editAccount = (account) => setValue('account', '', account && JSON.stringify(account));

/** @param {Account | null} account */
export const isSignedIn = (account) => account?.session === 'anew' || account?.session === 'in';

/** @param {Account | null} account */
export const maySync = (account) => isSignedIn(account) && account?.hasConsented === true;

/** @param {Account | null} account */
export const ownerOf = (account) => (account?.previous === undefined ? account : account.previous);
