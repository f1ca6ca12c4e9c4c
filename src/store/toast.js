import { selectIsBeforeDawn } from './prayers.js';

/** @import { State, StateApi } from './createStore.js' */

/**
 * The one passing message, which after a bulk action also carries its undo.
 * @typedef {object} ToastMessage
 * @property {string} text
 * @property {() => void} [undo]
 */

/** An undo is right only for the journal and the day that it was offered for.
 * @param {State} state @param {State} before */
const outdatesToast = (state, before) =>
  state.pages !== before.pages ||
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

    /** @param {ToastMessage} toast */
    showToast: (toast) => setState({ toast }),
  };
}
