// Makes the device's pending notifications match the plan, and takes away those that are answered.
import { isAnswered, planReminders } from '@ibadet/core/domain/reminders/plan.js';
import { comeBy, subjectOf } from '@ibadet/core/domain/reminders/reminderIds.js';
import { isTimed } from '@ibadet/core/domain/reminders/reminderTypes.js';
import { PLANNED_KEY } from '@ibadet/core/journal/keys.js';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { wordReminder } from '../../strings/notices.js';
import { planInputOf } from '../subjects/reminders.js';
import { selectNeedsGuide } from '../subjects/settings.js';

/**
 * @import { State, StateApi } from '../createStore.js'
 * @import { Services } from '../services.js'
 */

/** Long enough to be clear of the first screen, and for a run of ticks to be over. */
const QUIET_MS = 1000;

/** @param {State} state */
const planBasis = ({ status, pages, locked, today, utcOffset, zone, permission, zakatDayOf }) => [
  status,
  pages,
  locked,
  today,
  utcOffset,
  zone,
  permission,
  zakatDayOf,
];

/**
 * @param {StateApi} store
 * @param {Services} services
 */
export function createReminderScheduler(
  { getState, setState, subscribe },
  { notifier, storage, clock, logError },
) {
  const enqueue = pLimit(1);
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let trustsPending = !notifier.mayLoseAlarms;

  async function readPermission() {
    const read = await notifier.readPermission();
    const isExact = (await notifier.exactAlarms?.areAllowed()) ?? true;
    // Android would ask a second time, but the user has just said no.
    const permission = read === 'unasked' && getState().permission === 'denied' ? 'denied' : read;
    // An alarm stays as exact as it was when it was set, and revoking the right cancels it.
    if (isExact !== getState().isExact) trustsPending = false;
    if (permission !== getState().permission || isExact !== getState().isExact)
      setState({ permission, isExact });
  }

  /** The device forgets a reminder once it has come, so the last plan is kept to tell which have. */
  async function recallPlan() {
    const text = (await storage.getItem(PLANNED_KEY)) ?? '';
    const [come = [], planned = []] = text.split('\n').map((line) => line.split(' '));
    const remindersCome = comeBy({ come, planned }, clock.now());
    if (!shallow(remindersCome, getState().remindersCome)) setState({ remindersCome });
    /** @param {string[]} ids */
    return async (ids) => {
      const newText = [remindersCome.join(' '), ids.join(' ')].join('\n').trimEnd();
      if (newText !== text) await storage.setItem(PLANNED_KEY, newText);
    };
  }

  /** @returns {Promise<boolean>} whether all of it took */
  async function matchPlan() {
    await readPermission();
    if (getState().status !== 'ready') return true;
    const keepPlan = await recallPlan();
    const listed = await notifier.pendingIds();
    const state = getState();
    const input = planInputOf(state, clock);
    const isOn = state.permission === 'granted' && !selectNeedsGuide(state);
    // Until zakat's rules are loaded, its reminder stays as it is.
    const pending = new Set(
      listed.filter((id) => !isOn || state.zakatDayOf || subjectOf(id)?.type !== 'zakat'),
    );
    const plan = isOn ? planReminders(input, notifier.capacity - listed.length + pending.size) : [];
    const planned = new Set(plan.map(({ id }) => id));

    let isWhole = true;
    /**
     * One failure does not hold back the rest.
     * @param {unknown} error
     */
    function noteFailure(error) {
      logError(error);
      isWhole = false;
    }
    for (const id of isOn ? await notifier.shownIds() : [])
      if (isAnswered(id, input)) await notifier.dismiss(id).catch(logError);
    // Cancelled first, so that the device's limit is never passed.
    for (const id of pending) if (!planned.has(id)) await notifier.cancel(id).catch(noteFailure);
    for (const reminder of plan) {
      if (trustsPending && pending.has(reminder.id)) continue;
      const notice = { ...reminder, ...wordReminder(reminder), isTimed: isTimed(reminder.type) };
      await notifier.schedule(notice).catch(noteFailure);
    }
    trustsPending ||= isWhole;
    await keepPlan([...planned]).catch(logError);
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
