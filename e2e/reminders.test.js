import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  control,
  isAt,
  isStill,
  journalOf,
  open,
  openFromMenu,
  passTime,
  sees,
  seesAlert,
  seesText,
  tap,
} from './support.js';

const HOUR_MS = 3_600_000;
const PLANNED_MS = 2000;

/** Runs in the page: keeps each real notification that is made. */
function watchNotifications() {
  window.shown = [];
  window.Notification = new Proxy(Notification, {
    construct: (Real, words) => window.shown[window.shown.push(new Real(...words)) - 1],
  });
}

async function openAllowed(path, options) {
  const page = await open(path, {
    permissions: ['notifications'],
    init: watchNotifications,
    ...options,
  });
  await passTime(page, PLANNED_MS);
  return page;
}

const titlesIn = (page) => page.evaluate(() => window.shown.map(({ title }) => title));

async function showsThroughWorker(page, expected) {
  const titles = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.getRegistration('/reminders/');
      return (await registration?.getNotifications())?.map(({ title }) => title) ?? [];
    });
  for (let tries = 0; tries < 100 && (await titles()).length !== expected.length; tries++)
    await isStill(page);
  assert.deepEqual(await titles(), expected);
}

test('check 10: an evening at 23:00 comes at 05:30, and the screen says why', async () => {
  const page = await openAllowed('/');
  await openFromMenu(page, 'Bildirimler');
  await sees(page, 'group', 'Sıradaki, Akşam hatırlatması: 5 Ocak 21:00');
  await control(page, 'textbox', 'Akşam saati').fill('25:00');
  await page.keyboard.press('Enter');
  await seesAlert(page, 'Böyle bir saat yok');
  await control(page, 'textbox', 'Akşam saati').fill('2300');
  await tap(page, 'switch', 'Cuma hatırlatması');
  await page.reload();
  await sees(page, 'group', 'Sıradaki, Akşam hatırlatması: 6 Ocak 05:30');
  await seesText(page, 'Sessiz saatler nedeniyle kaydırıldı');
  await sees(page, 'group', 'Sıradaki, Cuma hatırlatması: yok');
});

test('a blank day brings one notification however many tabs are open, and a click opens the day', async () => {
  const page = await openAllowed('/ayarlar', { time: '2027-01-05T20:00' });
  const other = await page.context().newPage();
  await other.goto('/');
  await passTime(other, PLANNED_MS);
  await page.clock.fastForward(HOUR_MS);
  assert.deepEqual([await titlesIn(page), await titlesIn(other)], [['Bugünün kaydı'], []]);
  await page.clock.fastForward(4 * HOUR_MS);
  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await isAt(page, '/gun/2027-01-05');
});

test('a complete day brings none, and nor does waking in the quiet hours', async () => {
  const page = await openAllowed('/', { time: '2027-01-05T20:00' });
  await tap(page, 'button', 'Farzları ve vitri kıldım');
  await passTime(page, PLANNED_MS);
  await page.clock.fastForward(HOUR_MS);
  await page.clock.fastForward(26 * HOUR_MS);
  assert.deepEqual(await titlesIn(page), []);
});

test('where a page may not make one, as on Android, a service worker shows it', async () => {
  const init = () =>
    (window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor.');
      },
    }));
  const page = await openAllowed('/', { time: '2027-01-05T20:00', init, serviceWorkers: 'allow' });
  await page.clock.fastForward(HOUR_MS);
  await showsThroughWorker(page, ['Bugünün kaydı']);
});

/** Two tabs at 19:00 on 6 January with the five on, and then yatsı comes in. */
async function yatsiInTwoTabs() {
  const journal = await journalOf({ since: '2027-01-06', act: ({ takeVakits }) => takeVakits() });
  const page = await openAllowed('/bildirimler', {
    journal,
    time: '2027-01-06T19:00',
    serviceWorkers: 'allow',
  });
  await sees(page, 'group', 'Sıradaki, Yatsı bildirimi: 6 Ocak 19:23');
  const other = await page.context().newPage();
  await other.addInitScript(
    () =>
      (ServiceWorkerRegistration.prototype.showNotification = () =>
        console.error('Shown by the second tab too.')),
  );
  await other.goto('/');
  await passTime(other, PLANNED_MS);
  await page.clock.fastForward(22 * 60_000);
  await showsThroughWorker(page, []);
  await page.clock.fastForward(60_000);
  await showsThroughWorker(page, ['Yatsı vakti girdi']);
  return { page, other, context: page.context() };
}

/** Playwright cannot tap a notification, so its worker is sent the event that a tap would bring. */
const tapItsAction = (context) =>
  context
    .serviceWorkers()
    .find((worker) => worker.url().includes('/reminders/'))
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const { action } = notification.actions.find(({ title }) => title === 'Kıldım');
      const event = new self.NotificationEvent('notificationclick', { notification, action });
      await new Promise((resolve) =>
        self.dispatchEvent(Object.assign(event, { waitUntil: resolve })),
      );
    });

test('a vakit’s notice comes once across two tabs, and after midnight "Kıldım" ticks its own day', async () => {
  const { page, other, context } = await yatsiInTwoTabs();
  await page.clock.fastForward(5 * HOUR_MS);
  await tapItsAction(context);
  await seesText(other, 'Dünün kaydı: 6 Ocak');
  await sees(other, 'checkbox', 'Yatsı farz', { checked: true });
  await showsThroughWorker(page, []);
});

test('"Kıldım" with every tab closed is found at the next visit', async () => {
  const { page, other, context } = await yatsiInTwoTabs();
  await Promise.all([page.close(), other.goto('/manifest.json')]);
  await tapItsAction(context);
  await other.goto('/gun/2027-01-06');
  await sees(other, 'checkbox', 'Yatsı farz', { checked: true });
});

test('a notice goes when its prayer is ticked in another tab', async () => {
  const { page, other } = await yatsiInTwoTabs();
  await tap(other, 'checkbox', 'Yatsı farz');
  await passTime(page, PLANNED_MS);
  await showsThroughWorker(page, []);
});

test('with permission denied, a banner says so and the switches are disabled', async () => {
  const init = () => Object.defineProperty(Notification, 'permission', { value: 'denied' });
  const page = await open('/bildirimler', { init });
  await seesAlert(page, 'Bildirim izni kapalı');
  assert.equal(await page.getByRole('switch', { disabled: true }).count(), 12);
});
