import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, readAccount } from '@ibadet/core/journal/kinds/account.js';
import { pageSelector } from '../journal.js';

/** @import { Account } from '@ibadet/core/journal/kinds/account.js' */

/** Whose journal this is, signed in or not. */
export const selectAccount = pageSelector(ACCOUNT_KEY, readAccount);

/**
 * @param {import('../createStore.js').Tools} tools
 * @param {Partial<Account>} changes
 */
export function updateAccount({ getState, change }, changes) {
  const account = selectAccount(getState());
  if (account) change(ACCOUNT_KEY, editAccount({ ...account, ...changes }));
}
