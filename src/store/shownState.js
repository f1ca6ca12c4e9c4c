// What one screen draws from. Behind another screen it lags, so that a tap redraws only what is seen.
import { createStore } from 'zustand/vanilla';

/** @import { StateApi } from './createStore.js' */

/** After a run of taps, and before a swipe back could uncover an old count. */
const CATCH_UP_MS = 400;

/** @param {StateApi} state */
export function createShownState(state) {
  const shown = createStore(() => state.getState());
  const catchUp = () => shown.setState(state.getState(), true);

  /**
   * Keeps `shown` in step until the result is called.
   * @param {boolean} isInFront
   */
  function follow(isInFront) {
    /** @type {ReturnType<typeof setTimeout> | undefined} */
    let timer;
    function catchUpLater() {
      clearTimeout(timer);
      timer = setTimeout(catchUp, CATCH_UP_MS);
    }
    catchUp();
    const unsubscribe = state.subscribe(isInFront ? catchUp : catchUpLater);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { shown, follow };
}
