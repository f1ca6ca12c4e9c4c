import { DEVICE_KEY } from '@ibadet/core/journal/keys.js';
import { editLock } from '@ibadet/core/journal/kinds/device.js';
import { selectDevice } from './settings.js';

/** @import { State, Tools } from '../createStore.js' */

/** `away` covers the journal from the moment of leaving, so that a return never shows it first.
 * @typedef {{ phase: 'open' | 'shut' } | { phase: 'away', since: number }} LockState */
/** @typedef {Parameters<import('../services.js').Lock['ask']>[0]} Words */

/** @type {LockState} */
export const SHUT = { phase: 'shut' };
/** @type {LockState} */
const OPEN = { phase: 'open' };

/** Long enough to pick a file or an account, which leaves the app. */
const GRACE_MS = 30_000;

/** @param {State} state */
export const selectHasLock = (state) => selectDevice(state).hasLock;

/** @param {State} state */
export const selectLockPhase = (state) => (selectHasLock(state) ? state.lock.phase : 'open');

/**
 * @param {Tools} tools
 * @param {boolean} isInFront
 */
export function followLock({ getState, setState, services }, isInFront) {
  const { lock } = getState();
  const now = services.clock.now();
  if (!isInFront && lock.phase === 'open') setState({ lock: { phase: 'away', since: now } });
  // A clock that was set back is no way in.
  if (isInFront && lock.phase === 'away')
    setState({ lock: now >= lock.since && now - lock.since < GRACE_MS ? OPEN : SHUT });
}

/** @param {Tools} tools */
export function lockActions({ setState, change, services: { lock } }) {
  return {
    canLock: Boolean(lock),
    hidePicture: () => lock?.hidePicture(),

    /**
     * Removing the phone's screen lock takes its passcode, so a phone with none opens.
     * @param {Words} words
     */
    async unlock(words) {
      const isOpened = (await lock?.ask(words)) !== 'notOwner';
      if (isOpened) setState({ lock: OPEN });
      return isOpened;
    },

    /**
     * Only for someone who has just shown that they can open it.
     * @param {Words} words
     */
    async turnLockOn(words) {
      const answer = await lock?.ask(words);
      if (answer === 'owner') {
        setState({ lock: OPEN });
        change(DEVICE_KEY, editLock(true));
      }
      return answer;
    },

    turnLockOff: () => change(DEVICE_KEY, editLock(false)),
  };
}
