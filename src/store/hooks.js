import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** @import { State, Store } from './createStore.js' */

export const StoreContext = createContext(/** @type {Store | null} */ (null));

const useJournalStore = () => /** @type {Store} */ (useContext(StoreContext));

/** @template Value @param {(state: State) => Value} selector @returns {Value} */
export const useSelect = (selector) => useStore(useJournalStore().state, selector);

export const useActions = () => useJournalStore().actions;

export const useToday = () => useSelect((state) => state.today);
