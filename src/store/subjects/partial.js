// A restore that has stopped half-way leaves counts that look whole and are not.
import { isJournalKey, PARTIAL_KEY } from '@ibadet/core/journal/keys.js';
import { ownerOf } from '@ibadet/core/journal/kinds/account.js';
import { editIsPartial, readIsPartial } from '@ibadet/core/journal/kinds/partial.js';
import { pageSelector } from '../journal.js';
import { selectAccount, updateAccount } from './account.js';

/** @import { State, Tools } from '../createStore.js' */

/** Only a whole backup or account can mend it. */
export const selectIsMarkedPartial = pageSelector(PARTIAL_KEY, readIsPartial);

/**
 * The rest is in the owner's account.
 * @param {State} state
 */
export const selectIsRestoring = (state) => ownerOf(selectAccount(state))?.isRestoring ?? false;

/** @param {State} state */
export const selectIsPartial = (state) => selectIsRestoring(state) || selectIsMarkedPartial(state);

/**
 * Whether a file that is saved now would lack something.
 * @param {State} state
 */
export const selectIsIncomplete = (state) =>
  selectIsPartial(state) || Object.keys(state.locked).some(isJournalKey);

/**
 * @param {Tools} tools
 * @param {boolean} isPartial
 */
export const setPartial = ({ change }, isPartial) => change(PARTIAL_KEY, editIsPartial(isPartial));

/** @param {Tools} tools */
export const partialActions = (tools) => ({
  /** Until the next launch. */
  hidePartialAlert: () => tools.setState({ hidesPartialAlert: true }),

  /** For someone who cannot get the rest back, and will mend the counts by hand. */
  acceptPartial() {
    setPartial(tools, false);
    if (selectIsRestoring(tools.getState())) updateAccount(tools, { isRestoring: false });
  },
});
