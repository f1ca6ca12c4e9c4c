// Tells the machine what happens, and does what it says.
import { maySync } from '@ibadet/core/journal/kinds/account.js';
import pLimit from 'p-limit';
import { journalChanged } from '../journal.js';
import { selectAccount } from '../subjects/account.js';
import { selectDeviceId } from '../subjects/settings.js';
import { cloudOf } from './cloud.js';
import { createLink } from './link.js';
import { SIGNED_OUT, step } from './machine.js';
import { NeedsAnswerError, SyncError } from './problems.js';
import { NOT_SYNCING } from './syncStatus.js';

/**
 * @import { State, StateApi, Tools } from '../createStore.js'
 * @import { Link } from './link.js'
 * @import { Effect, SyncEvent, Timer } from './machine.js'
 */
/** @typedef {ReturnType<typeof createSyncEngine>} SyncEngine */

/** @param {State} state */
function signedInUid(state) {
  const account = selectAccount(state);
  return account && maySync(account) && state.status === 'ready' ? account.uid : null;
}

/**
 * @param {Tools} tools
 * @param {StateApi['subscribe']} subscribe
 */
export function createSyncEngine(tools, subscribe) {
  const { getState, services, syncStatus } = tools;
  let machine = SIGNED_OUT;
  /** One for each session. @type {Link | null} */
  let link = null;
  /** What cancels each. @type {Map<Timer, () => void>} */
  const timers = new Map();
  const enqueue = pLimit(1);

  /** @param {SyncEvent} event */
  function dispatch(event) {
    const { state, effects } = step(machine, event);
    if (state === machine && effects.length === 0) return;
    machine = state;
    const { phase, hasUnsent, problem, pulledOn, question } = state;
    syncStatus.setState({
      ...{ isRunning: phase === 'running', isWaiting: hasUnsent, problem, pulledOn, question },
      ...(!problem && { seenProblem: null }),
      ...(phase !== 'running' && !selectAccount(getState())?.isRestoring && { progress: null }),
    });
    effects.forEach(perform);
  }

  /** @param {Effect} effect */
  function perform(effect) {
    if (effect.type === 'exchange') return void (link && exchange(link, effect));
    const { timer, ms } = effect;
    timers.get(timer)?.();
    timers.delete(timer);
    if (ms !== null)
      timers.set(
        timer,
        services.setTimer(() => dispatch({ type: 'timerFired', timer }), ms),
      );
  }

  /**
   * @param {Link} own
   * @param {{ pulls: boolean, pushes: boolean }} wanted
   */
  const exchange = (own, wanted) =>
    enqueue(async () => {
      try {
        const { hasOthers } = await own.exchange(wanted);
        if (own === link) dispatch({ type: 'finished', hasUnsent: own.hasUnsent(), hasOthers });
      } catch (error) {
        if (own !== link) return;
        if (error instanceof NeedsAnswerError)
          return dispatch({ type: 'questioned', question: error.question });
        if (!(error instanceof SyncError)) services.logError(error);
        const { problem, waitMs } = error instanceof SyncError ? error : new SyncError('storage');
        dispatch({
          type: 'failed',
          hasUnsent: own.hasUnsent(),
          problem,
          waitMs,
          chance: Math.random(),
        });
      }
    });

  /** Resolves once no exchange is running or called for. */
  async function idle() {
    do await enqueue(() => {});
    while (machine.phase === 'running');
  }

  /** @param {SyncEvent} event */
  function settle(event) {
    dispatch(event);
    return idle();
  }

  subscribe((state, before) => {
    const uid = signedInUid(state);
    if (uid !== signedInUid(before)) {
      link?.close();
      link = uid ? createLink(tools, uid) : null;
      syncStatus.setState(NOT_SYNCING);
      return dispatch(uid ? { type: 'signedIn', today: state.today } : { type: 'signedOut' });
    }
    if (!uid) return;
    if (state.today !== before.today)
      dispatch({ type: 'dayTurned', today: state.today, chance: Math.random() });
    if (journalChanged(state.pages, before.pages)) dispatch({ type: 'changed' });
  });

  return {
    idle,

    /** It sends nothing if nothing has changed or failed. */
    sync: () => settle({ type: 'nudged' }),

    /** Pulls too, and tries again what had been given up. */
    syncNow: () => settle({ type: 'asked' }),

    /** @param {boolean} isInFront */
    noteAppState: (isInFront) =>
      settle({ type: isInFront ? 'returned' : 'left', now: services.clock.now() }),

    /**
     * Goes on after a question.
     * @param {import('@ibadet/core/journal/joining.js').Choice} choice
     */
    answer(choice) {
      link?.answer(choice);
      return settle({ type: 'answered' });
    },

    /**
     * Runs between exchanges. A device that does not sync takes no last copy.
     * @param {string} uid
     * @returns {Promise<number>} the new epoch
     */
    eraseCloud: (uid) =>
      enqueue(async () => {
        if (link) return link.eraseCloud();
        return (await cloudOf(services, uid, selectDeviceId(getState())).erase()).version.epoch;
      }),

    stop: () => timers.forEach((cancel) => cancel()),
  };
}
