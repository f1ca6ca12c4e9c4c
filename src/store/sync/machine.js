// When to sync, and what to do when it fails: a pure function from a state and an event to the next
// state and its effects. engine.js feeds it and carries the effects out.

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { SyncProblem, SyncQuestion } from './problems.js'
 */
/**
 * @typedef {object} SyncState
 * @property {'signedOut' | 'idle' | 'running' | 'asking' | 'barred'} phase `barred` lasts as long as a 429 asks.
 * @property {Day} today
 * @property {number | null} leftAt Null while the app is in front.
 * @property {boolean} wantsPull
 * @property {boolean} hasUnsent
 * @property {boolean} runsAgain Another exchange was called for during this one.
 * @property {Day | null} pullingFor The day on which the running pull began.
 * @property {Day | null} pulledOn The last day whose pull has ended, well or badly.
 * @property {boolean} hasOthers Another device uses the account.
 * @property {boolean} isFull A 413 stops pushes until "Şimdi eşitle".
 * @property {number} failures In a row.
 * @property {'batch' | 'newDay' | 'retry' | null} waitsFor Why the `next` timer is set.
 * @property {SyncProblem | null} problem
 * @property {SyncQuestion | null} question
 */
/**
 * `chance` is random, from 0 to 1.
 * @typedef {{ type: 'signedIn', today: Day }
 *   | { type: 'signedOut' | 'changed' | 'nudged' | 'asked' | 'answered' }
 *   | { type: 'left' | 'returned', now: number }
 *   | { type: 'dayTurned', today: Day, chance: number }
 *   | { type: 'timerFired', timer: Timer }
 *   | { type: 'finished', hasUnsent: boolean, hasOthers: boolean }
 *   | { type: 'failed', hasUnsent: boolean, problem: SyncProblem, waitMs: number, chance: number }
 *   | { type: 'questioned', question: SyncQuestion }} SyncEvent
 */
/** @typedef {'next' | 'poll'} Timer */
/** A timer of null milliseconds is cancelled.
 * @typedef {{ type: 'exchange', pulls: boolean, pushes: boolean } | { type: 'timer', timer: Timer, ms: number | null }} Effect */
/** @typedef {{ state: SyncState, effects: Effect[] }} Step */

/** A run of ticks goes as one request, and the first screen is not held up. */
const BATCH_MS = 1500;
/** Phones that are open at midnight do not all call at once. */
const NEW_DAY_SPREAD_MS = 20_000;
const POLL_MS = 15 * 60_000;
const [FIRST_RETRY_MS, LAST_RETRY_MS] = [2000, 300_000];

/** Waiting cannot mend these. @type {SyncProblem[]} */
const LASTING = ['appOutdated', 'noRoom'];

/** @type {SyncState} */
export const SIGNED_OUT = {
  phase: 'signedOut',
  today: '',
  leftAt: null,
  wantsPull: false,
  hasUnsent: false,
  runsAgain: false,
  pullingFor: null,
  pulledOn: null,
  hasOthers: false,
  isFull: false,
  failures: 0,
  waitsFor: null,
  problem: null,
  question: null,
};

/**
 * Up to half as long again, so that phones do not all come back at once.
 * @param {number} failures
 * @param {number} chance
 */
const retryDelay = (failures, chance) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS / 1.5) * (1 + chance / 2);

/**
 * @param {Timer} timer
 * @param {number | null} ms
 * @returns {Effect}
 */
const setTimer = (timer, ms) => ({ type: 'timer', timer, ms });

/**
 * @param {SyncState} state
 * @returns {Step}
 */
const stay = (state) => ({ state, effects: [] });

/**
 * @param {Step} step
 * @param {number | null} ms
 * @returns {Step}
 */
const withPoll = ({ state, effects }, ms) => ({
  state,
  effects: [...effects, setTimer('poll', ms)],
});

/**
 * @param {SyncState} state
 * @param {SyncState['waitsFor']} waitsFor
 * @param {number | null} ms
 * @returns {Step}
 */
const wait = (state, waitsFor, ms) => ({
  state: { ...state, waitsFor },
  effects: [setTimer('next', ms)],
});

/**
 * Starts an exchange, if there is anything to do.
 * @param {SyncState} state
 * @returns {Step}
 */
function run(state) {
  const { phase, wantsPull, hasUnsent, isFull, today } = state;
  if (phase === 'running') return stay({ ...state, runsAgain: true });
  if (phase !== 'idle' || !(wantsPull || (hasUnsent && !isFull))) return stay(state);
  return {
    state: {
      ...state,
      phase: 'running',
      wantsPull: false,
      waitsFor: null,
      pullingFor: wantsPull ? today : null,
    },
    effects: [setTimer('next', null), { type: 'exchange', pulls: wantsPull, pushes: !isFull }],
  };
}

/**
 * @param {SyncState} state
 * @returns {SyncState}
 */
const afterExchange = (state) => ({
  ...state,
  phase: 'idle',
  runsAgain: false,
  pullingFor: null,
  pulledOn: state.pullingFor ?? state.pulledOn,
});

/**
 * @param {SyncState} state
 * @param {SyncEvent & { type: 'finished' }} event
 * @returns {Step}
 */
function finish(state, { hasUnsent, hasOthers }) {
  const problem = state.isFull ? /** @type {const} */ ('full') : null;
  const next = { ...afterExchange(state), hasUnsent, hasOthers, problem, failures: 0 };
  return state.runsAgain ? run(next) : stay(next);
}

/**
 * @param {SyncState} state
 * @param {SyncEvent & { type: 'failed' }} event
 * @returns {Step}
 */
function fail(state, { hasUnsent, problem, waitMs, chance }) {
  const next = { ...afterExchange(state), hasUnsent, problem };
  // All else has been sent and pulled.
  if (problem === 'recordTooLarge') return stay({ ...next, failures: 0 });

  // What was cut short may have been a pull.
  const failed = {
    ...next,
    wantsPull: true,
    failures: state.failures + 1,
    isFull: state.isFull || problem === 'full',
  };
  const delay = Math.max(retryDelay(failed.failures, chance), waitMs);
  if (waitMs > 0) return wait({ ...failed, phase: 'barred' }, 'retry', delay);
  if (state.runsAgain) return run(failed);
  return LASTING.includes(problem) ? wait(failed, null, null) : wait(failed, 'retry', delay);
}

/**
 * @param {SyncState} state
 * @returns {Step}
 */
function noteChange(state) {
  const { waitsFor, problem } = state;
  const next = { ...state, hasUnsent: true };
  // A server in trouble is left to the backoff, but the network may be back at any moment.
  if (waitsFor === 'batch' || (waitsFor === 'retry' && problem !== 'offline')) return stay(next);
  return wait(problem === 'offline' ? { ...next, failures: 0 } : next, 'batch', BATCH_MS);
}

/**
 * @param {SyncState} state
 * @param {number} now
 * @returns {Step}
 */
function comeBack(state, now) {
  const { today, pulledOn, pullingFor, leftAt, hasOthers } = state;
  const isNewDay = pulledOn !== today && pullingFor !== today;
  const wasLongAway = hasOthers && leftAt !== null && now - leftAt >= POLL_MS;
  const wantsPull = state.wantsPull || isNewDay || wasLongAway;
  return withPoll(run({ ...state, leftAt: null, wantsPull }), POLL_MS);
}

/**
 * @param {SyncState} state
 * @param {SyncEvent} event
 * @returns {Step}
 */
export function step(state, event) {
  if (state.phase === 'signedOut' && event.type !== 'signedIn') return stay(state);
  switch (event.type) {
    case 'signedIn': {
      // Until the ledger has been read, anything may be unsent.
      const start = { ...SIGNED_OUT, today: event.today, wantsPull: true, hasUnsent: true };
      return withPoll(wait({ ...start, phase: 'idle' }, 'batch', BATCH_MS), POLL_MS);
    }
    case 'signedOut':
      return withPoll(wait(SIGNED_OUT, null, null), null);
    case 'changed':
      return noteChange(state);
    case 'nudged':
      return run(state);
    case 'asked':
      return run({ ...state, wantsPull: true, isFull: false });
    case 'left':
      return withPoll(run({ ...state, leftAt: state.leftAt ?? event.now }), null);
    case 'returned':
      return comeBack(state, event.now);
    case 'dayTurned': {
      const next = { ...state, today: event.today };
      if (state.leftAt !== null) return stay(next);
      if (state.waitsFor) return stay({ ...next, wantsPull: true });
      return wait({ ...next, wantsPull: true }, 'newDay', event.chance * NEW_DAY_SPREAD_MS);
    }
    case 'timerFired':
      if (event.timer === 'poll')
        return withPoll(
          state.hasOthers ? run({ ...state, wantsPull: true }) : stay(state),
          POLL_MS,
        );
      return run({
        ...state,
        waitsFor: null,
        phase: state.phase === 'barred' ? 'idle' : state.phase,
      });
    case 'finished':
      return finish(state, event);
    case 'failed':
      return fail(state, event);
    case 'questioned':
      return stay({
        ...state,
        phase: 'asking',
        runsAgain: false,
        problem: null,
        question: event.question,
      });
    case 'answered':
      return state.phase === 'asking'
        ? run({ ...state, phase: 'idle', question: null, wantsPull: true })
        : stay(state);
  }
}
