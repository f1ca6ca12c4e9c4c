// A browser schedules nothing, so an open tab keeps the list and the timer itself.
import { sharedServices } from '../shared.js';
import { shownByWorker, showThroughWorker, workerInbox } from './reminderWorker.js';

/** @import { Notice, NoticeListeners, Notifier, Permission } from '../../store/services.js' */

/** A timer stands still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = 30_000;

/**
 * @param {NotificationPermission} state
 * @returns {Permission}
 */
const toPermission = (state) => (state === 'default' ? 'unasked' : state);

/** @returns {Notifier} */
export function createBrowserNotifier() {
  /** @type {Map<string, Notice>} */
  const pending = new Map();
  /** Those that the page itself has made. @type {Set<Notification>} */
  const shown = new Set();
  /** @type {NoticeListeners | null} */
  let listeners = null;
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
  function showFromPage({ id, title, body }) {
    const notification = new Notification(title, { body, tag: id, lang: 'tr' });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      listeners?.onTap(id);
    };
  }

  /** Either way can be missing: Android's browsers lack the page's, and some private windows the worker's.
   * @param {Notice} notice */
  async function show(notice) {
    const ways = [showFromPage, showThroughWorker];
    const [first, second] = notice.takesPrayed ? ways.reverse() : ways;
    try {
      await first(notice);
    } catch {
      await second(notice);
    }
  }

  function showWhatIsDue() {
    clearTimeout(timer);
    const now = Date.now();
    for (const notice of [...pending.values()].filter(({ at }) => at <= now)) {
      pending.delete(notice.id);
      if (isLeader && now < notice.staleAt) show(notice).catch(sharedServices.logError);
    }
    const waits = [...pending.values()].map(({ at }) => at - now);
    if (waits.length > 0) timer = setTimeout(showWhatIsDue, Math.min(...waits, LONGEST_WAIT_MS));
  }

  const allShown = async () => [...shown, ...(await shownByWorker())];

  return {
    capacity: 60,
    inbox: workerInbox,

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

    shownIds: async () => (await allShown()).map(({ tag }) => tag),

    async dismiss(id) {
      for (const notification of await allShown())
        if (notification.tag === id) notification.close();
    },

    listen(given) {
      listeners = given;
      if (navigator.serviceWorker) {
        navigator.serviceWorker.onmessage = ({ data }) =>
          data.isPrayed ? given.onPrayed() : given.onTap(data.id);
      }
      return () => (listeners = null);
    },
  };
}
