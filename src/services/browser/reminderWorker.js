// The page's side of public/reminders/worker.js.
import { noticeText } from '../../strings/notices.js';

const SCOPE = '/reminders/';
const INBOX = 'reminder-inbox';

/**
 * Only a service worker's notification can have an action, and phones' browsers show no other.
 * @param {import('../../store/services.js').Notice} notice
 */
export async function showThroughWorker({ id, title, body, takesPrayed }) {
  const registration = await navigator.serviceWorker.register(`${SCOPE}worker.js`);
  const starting = registration.installing ?? registration.waiting;
  if (starting && !registration.active) {
    await new Promise(
      (resolve) => (starting.onstatechange = () => registration.active && resolve(null)),
    );
  }
  const actions = takesPrayed ? [{ action: 'prayed', title: noticeText.prayed }] : [];
  const options = { body, tag: id, lang: 'tr', icon: '/icon-192.png', actions };
  await registration.showNotification(title, options);
}

export const shownByWorker = async () =>
  (await (await navigator.serviceWorker?.getRegistration(SCOPE))?.getNotifications()) ?? [];

/** A page that is not served over HTTPS or from localhost has no `caches`, and no reminders. */
export const workerInbox = {
  async list() {
    if (!(await window.caches?.has(INBOX))) return [];
    const requests = await (await caches.open(INBOX)).keys();
    return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
  },

  /** @param {string} id */
  remove: async (id) => (await caches.open(INBOX)).delete(`${SCOPE}inbox/${id}`),
};
