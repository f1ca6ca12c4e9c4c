import { journalChanged } from './journal.js';
import { selectIsBeforeDawn } from './subjects/prayers.js';

/** @import { State, StateApi } from './createStore.js' */

/**
 * The one passing message, which after a bulk action also carries its undo.
 * @typedef {object} ToastMessage
 * @property {string} text
 * @property {import('./undo.js').Undo} [undo]
 * @property {{ label: string, onPress: () => void }} [followUp] The likeliest next step.
 * @property {boolean} [isError]
 * @property {boolean} [forNextScreen] Its screen is closing, and it is to be seen on the next.
 */

/** An undo is right only for the journal and the day that it was offered for.
 * @param {State} state @param {State} before */
const outdatesToast = (state, before) =>
  journalChanged(state.pages, before.pages) ||
  state.today !== before.today ||
  selectIsBeforeDawn(state) !== selectIsBeforeDawn(before);

/** @param {StateApi} store */
export function toastActions({ getState, setState, subscribe }) {
  function dismissToast() {
    if (getState().toast) setState({ toast: null });
  }

  subscribe((state, before) => {
    if (state.toast && outdatesToast(state, before)) dismissToast();
  });

  return {
    dismissToast,

    leaveScreen() {
      const { toast } = getState();
      if (toast)
        setState({ toast: toast.forNextScreen ? { ...toast, forNextScreen: false } : null });
    },

    /** @param {ToastMessage} toast */
    showToast: (toast) => setState({ toast }),
  };
}
