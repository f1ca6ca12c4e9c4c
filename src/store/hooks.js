import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createShownState } from './shownState.js';

/** @import { State, StateApi, Store, Tools } from './createStore.js' */

export const StoreContext = createContext(/** @type {Store | null} */ (null));

const useJournalStore = () => /** @type {Store} */ (useContext(StoreContext));

export const ShownStateContext = createContext(/** @type {StateApi | null} */ (null));

/**
 * The value of `ShownStateContext` for one screen.
 * @param {boolean} isInFront
 */
export function useShownState(isInFront) {
  const { state } = useJournalStore();
  const [{ shown, follow }] = useState(() => createShownState(state));
  useLayoutEffect(() => follow(isInFront), [follow, isInFront]);
  return shown;
}

/**
 * @template Value
 * @param {(state: State) => Value} selector
 * @returns {Value}
 */
export function useSelect(selector) {
  const { state } = useJournalStore();
  return useStore(useContext(ShownStateContext) ?? state, selector);
}

/** For handlers, which need the state as it is then and no redraw.
 * @returns {() => State} */
export const useGetState = () => useJournalStore().state.getState;

/**
 * @template Value
 * @param {(status: import('./sync/syncStatus.js').SyncStatus) => Value} selector
 * @returns {Value}
 */
export const useSyncStatus = (selector) => useStore(useJournalStore().tools.syncStatus, selector);

export const useActions = () => useJournalStore().actions;

/**
 * The actions of a subject that is not part of the first load.
 * @template Actions
 * @param {(tools: Tools) => Actions} actionsOf It must give the same result each time.
 */
export const useLateActions = (actionsOf) => actionsOf(useJournalStore().tools);

export const useToday = () => useSelect((state) => state.today);
