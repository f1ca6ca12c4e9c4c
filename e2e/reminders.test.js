import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  control,
  isAt,
  isStill,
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
  const titles = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.getRegistration('/reminders/');
      return (await registration?.getNotifications())?.map(({ title }) => title) ?? [];
    });
  for (let tries = 0; tries < 100 && (await titles()).length === 0; tries++) await isStill(page);
  assert.deepEqual(await titles(), ['Bugünün kaydı']);
});

test('with permission denied, a banner says so and the switches are disabled', async () => {
  const init = () => Object.defineProperty(Notification, 'permission', { value: 'denied' });
  const page = await open('/bildirimler', { init });
  await seesAlert(page, 'Bildirim izni kapalı');
  assert.equal(await page.getByRole('switch', { disabled: true }).count(), 5);
});
