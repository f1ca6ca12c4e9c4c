// A browser schedules nothing, so an open tab keeps the list and the timer itself.
import { sharedServices } from '../shared.js';

/** @import { Notice, Notifier, Permission } from '../../store/services.js' */

/** A timer stands still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;
const WORKER = '/reminders/worker.js';

/**
 * @param {NotificationPermission} state
 * @returns {Permission}
 */
const toPermission = (state) => (state === 'default' ? 'unasked' : state);

/**
 * Phones' browsers show a notification only through a service worker.
 * @param {Notice} notice
 */
async function showThroughWorker({ id, title, body }) {
  const registration = await navigator.serviceWorker.register(WORKER);
  const starting = registration.installing ?? registration.waiting;
  if (starting && !registration.active) {
    await new Promise(
      (resolve) => (starting.onstatechange = () => registration.active && resolve(null)),
    );
  }
  await registration.showNotification(title, { body, tag: id, lang: 'tr' });
}

/** @returns {Notifier} */
export function createBrowserNotifier() {
  /** @type {Map<string, Notice>} */
  const pending = new Map();
  /** @type {((id: string) => void) | null} */
  let tapListener = null;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  let [isLeader, isWaitingToLead] = [false, false];

  /** One tab at a time holds the lock, until it is closed, and it alone shows anything. */
  function waitToLead() {
    if (isWaitingToLead) return;
    isWaitingToLead = true;
    navigator.locks.request('reminders', () => {
      isLeader = true;
      return new Promise(() => {});
    });
  }

  /** @param {Notice} notice */
  function show(notice) {
    try {
      new Notification(notice.title, { body: notice.body, tag: notice.id, lang: 'tr' }).onclick =
        () => {
          window.focus();
          tapListener?.(notice.id);
        };
    } catch {
      showThroughWorker(notice).catch(sharedServices.logError);
    }
  }

  function showWhatIsDue() {
    clearTimeout(timer);
    const now = Date.now();
    for (const notice of [...pending.values()].filter(({ at }) => at <= now)) {
      pending.delete(notice.id);
      if (isLeader && now < notice.staleAt) show(notice);
    }
    const waits = [...pending.values()].map(({ at }) => at - now);
    if (waits.length > 0) timer = setTimeout(showWhatIsDue, Math.min(...waits, LONGEST_WAIT_MS));
  }

  return {
    readPermission: async () =>
      window.Notification && window.isSecureContext
        ? toPermission(Notification.permission)
        : 'unsupported',
    askPermission: async () => toPermission(await Notification.requestPermission()),

    async pendingIds() {
      showWhatIsDue();
      return [...pending.keys()];
    },

    async schedule(notice) {
      waitToLead();
      pending.set(notice.id, notice);
      showWhatIsDue();
    },

    cancel: async (id) => pending.delete(id),

    onTap(listener) {
      tapListener = listener;
      if (navigator.serviceWorker) navigator.serviceWorker.onmessage = ({ data }) => listener(data);
      return () => (tapListener = null);
    },
  };
}
