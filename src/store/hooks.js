import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** @import { State, Store, Tools } from './createStore.js' */

export const StoreContext = createContext(/** @type {Store | null} */ (null));

const useJournalStore = () => /** @type {Store} */ (useContext(StoreContext));

/** @template Value @param {(state: State) => Value} selector @returns {Value} */
export const useSelect = (selector) => useStore(useJournalStore().state, selector);

/** For handlers, which need the state as it is then and no redraw.
 * @returns {() => State} */
export const useGetState = () => useJournalStore().state.getState;

/** @template Value @param {(status: import('./sync/syncStatus.js').SyncStatus) => Value} selector @returns {Value} */
export const useSyncStatus = (selector) => useStore(useJournalStore().tools.syncStatus, selector);

export const useActions = () => useJournalStore().actions;

/** The actions of a subject that is not part of the first load.
 * @template Actions @param {(tools: Tools) => Actions} actionsOf It must give the same result each time. */
export const useLateActions = (actionsOf) => actionsOf(useJournalStore().tools);

export const useToday = () => useSelect((state) => state.today);
