import { createStore as createVanillaStore } from 'zustand/vanilla';
import { createActions } from './actions.js';
import { createPersistence } from './persistence.js';

/**
 * @import { StoreApi } from 'zustand/vanilla'
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Clock } from '../services/clock.js'
 * @import { Fault, Page } from '@ibadet/core/journal/pages.js'
 */

/**
 * The part of AsyncStorage that the journal uses. It has no way to remove a key.
 * @typedef {object} Storage
 * @property {() => Promise<readonly string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<readonly (readonly [string, string | null])[]>} multiGet
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, text: string) => Promise<void>} setItem
 */

/** @typedef {{ storage: Storage, clock: Clock, makeId: () => string }} Services */

/**
 * @typedef {object} State
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {ReadonlyMap<string, Page>} pages
 * @property {Readonly<Record<string, Fault>>} faults The keys that cannot be read.
 * @property {boolean} saveFailed
 * @property {boolean} editRefused The user tried to change an unreadable key.
 * @property {Day} today
 * @property {boolean} beforeDawn
 */

/** @typedef {ReturnType<typeof createStore>} Store */

const DAWN_HOUR = 6;

/** @param {Services} services */
export function createStore(services) {
  function readTime() {
    const { day, hour } = services.clock.local();
    return { today: day, beforeDawn: hour < DAWN_HOUR };
  }

  /** @type {StoreApi<State>} */
  const state = createVanillaStore(
    /** @returns {State} */ () => ({
      status: 'loading',
      pages: new Map(),
      faults: {},
      saveFailed: false,
      editRefused: false,
      ...readTime(),
    }),
  );
  const { getState, setState } = state;

  function readClock() {
    const time = readTime();
    const { today, beforeDawn } = getState();
    if (time.today !== today || time.beforeDawn !== beforeDawn) setState(time);
    return time.today;
  }

  const { change, ...storageActions } = createPersistence(state, services);

  return {
    state,
    clock: services.clock,
    actions: {
      ...storageActions,
      ...createActions({ getState, change, readClock, makeId: services.makeId }),
      readClock,
      dismissRefusal: () => setState({ editRefused: false }),
    },
  };
}
