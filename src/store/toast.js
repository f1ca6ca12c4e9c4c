import { journalChanged } from './journal.js';
import { selectIsBeforeDawn } from './subjects/times.js';

/** @import { State, StateApi } from './createStore.js' */

/**
 * The one passing message, which after a bulk action also carries its undo.
 * @typedef {object} ToastMessage
 * @property {string} text
 * @property {import('./undo.js').Undo} [undo]
 * @property {{ label: string, onPress: () => void }} [followUp] The likeliest next step.
 * @property {boolean} [isError]
 * @property {Promise<boolean>} [awaitedSave] It is not shown until this has stored its change.
 * @property {boolean} [forNextScreen] Its screen is closing, and it is to be seen on the next.
 */

/**
 * An undo is right only for the journal and the day that it was offered for.
 * @param {State} state
 * @param {State} before
 */
const outdatesToast = (state, before) =>
  journalChanged(state.pages, before.pages) ||
  state.today !== before.today ||
  selectIsBeforeDawn(state) !== selectIsBeforeDawn(before);

/**
 * @param {StateApi} store
 * @param {() => Promise<boolean>} save
 */
export function toastActions({ getState, setState, subscribe }, save) {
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

    /** Tells of the change just made, once it is stored. If it cannot be, only that is told.
     * @param {ToastMessage} message */
    async confirmChange(message) {
      if (getState().editRefused && !message.undo) return;
      const awaitedSave = save();
      setState({ toast: { ...message, awaitedSave } });
      const isStored = await awaitedSave;
      const { toast } = getState();
      if (toast?.awaitedSave === awaitedSave)
        setState({ toast: isStored ? { ...toast, awaitedSave: undefined } : null });
    },
  };
}
