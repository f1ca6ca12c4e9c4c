// Makes the device's pending notifications match the plan.
import { planReminders } from '@ibadet/core/domain/reminders/plan.js';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { wordReminder } from '../strings/reminders.js';
import { planInputOf } from './subjects/reminders.js';
import { selectNeedsGuide } from './subjects/settings.js';

/**
 * @import { State, StateApi } from './createStore.js'
 * @import { Services } from './services.js'
 */

/** Long enough to be clear of the first screen, and for a run of ticks to be over. */
const QUIET_MS = 1000;

/** @param {State} state */
const planBasis = ({ status, pages, locked, today, utcOffset, zone, permission }) => [
  status,
  pages,
  locked,
  today,
  utcOffset,
  zone,
  permission,
];

/**
 * @param {StateApi} store
 * @param {Services} services
 */
export function createReminderScheduler(
  { getState, setState, subscribe },
  { notifier, clock, logError },
) {
  const enqueue = pLimit(1);
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let trustsPending = !notifier.mayLoseAlarms;

  async function readPermission() {
    const read = await notifier.readPermission();
    // Android would ask a second time, but the user has just said no.
    const permission = read === 'unasked' && getState().permission === 'denied' ? 'denied' : read;
    if (permission !== getState().permission) setState({ permission });
  }

  /** @returns {Promise<boolean>} whether all of it took */
  async function matchPlan() {
    await readPermission();
    if (getState().status !== 'ready') return true;
    const pending = await notifier.pendingIds();
    const state = getState();
    const plan =
      state.permission === 'granted' && !selectNeedsGuide(state)
        ? planReminders(planInputOf(state, clock))
        : [];

    let isWhole = true;
    /**
     * One failure does not hold back the rest.
     * @param {unknown} error
     */
    function noteFailure(error) {
      logError(error);
      isWhole = false;
    }
    // Cancelled first, so that the device's limit is never passed.
    for (const id of pending) {
      if (!plan.some((reminder) => reminder.id === id))
        await notifier.cancel(id).catch(noteFailure);
    }
    for (const reminder of plan) {
      if (trustsPending && pending.includes(reminder.id)) continue;
      await notifier.schedule({ ...reminder, ...wordReminder(reminder) }).catch(noteFailure);
    }
    trustsPending ||= isWhole;
    return isWhole;
  }

  /** What failed is tried again at the next change, or when the app is left or opened. */
  function schedule() {
    clearTimeout(timer);
    return enqueue(async () => {
      const remindersFailed = !(await matchPlan().catch(logError));
      if (remindersFailed !== getState().remindersFailed) setState({ remindersFailed });
    });
  }

  function follow() {
    const unsubscribe = subscribe((state, before) => {
      if (shallow(planBasis(state), planBasis(before))) return;
      clearTimeout(timer);
      timer = setTimeout(schedule, QUIET_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }

  return { schedule, follow, readPermission: () => readPermission().catch(logError) };
}
