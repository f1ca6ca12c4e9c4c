import { isEmptyJournal } from '@ibadet/core/journal/joining.js';
import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount, isSignedIn, readAccount } from '@ibadet/core/journal/kinds/account.js';
import { pageSelector } from '../journal.js';
import { selectOpenOffers } from './settings.js';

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

/** @param {import('../createStore.js').State} state */
export const selectOffersSafekeeping = (state) =>
  state.mayBeErased &&
  selectOpenOffers(state).includes('safekeeping') &&
  !isSignedIn(selectAccount(state)) &&
  !isEmptyJournal(state.pages);
