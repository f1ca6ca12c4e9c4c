import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { serve } from '../tests/support/browser.js';
import {
  control,
  isAt,
  journalOf,
  open,
  openFromMenu,
  sees,
  seesAlert,
  seesText,
  swipe,
  tap,
} from './support.js';

const MENU = { 'Kaza borcu': '/kaza', Oruç: '/oruc', Ayarlar: '/ayarlar', Rehber: '/rehber' };

test('a walk through every screen keeps each URL, and the browser’s back button works', async () => {
  const page = await open('/');
  for (const [name, path] of Object.entries(MENU)) {
    await openFromMenu(page, name);
    await isAt(page, path);
    await sees(page, 'heading', name);
    await page.goBack();
    await isAt(page, '/');
    await sees(page, 'button', 'Kaza borcu: 0');
  }
  await openFromMenu(page, 'Takvim');
  await isAt(page, '/takvim');
  await tap(page, 'button', '4 Ocak 2027');
  await tap(page, 'button', 'Önceki gün');
  await isAt(page, '/gun/2027-01-03');
  await page.goBack();
  await isAt(page, '/takvim');
  await openFromMenu(page, 'Bugün');
  await isAt(page, '/');
});

for (const path of [...Object.values(MENU), '/gun/2027-01-04']) {
  test(`${path}, opened by its URL, leads back to Today`, async () => {
    const page = await open(path);
    await tap(page, 'button', 'Geri');
    await isAt(page, '/');
    await sees(page, 'button', 'Kaza borcu: 0');
  });
}

for (const path of ['/gun/2027-02-30', '/gun/1900-01-01', '/gun/dun', '/gun', '/yok']) {
  test(`${path} gets a Turkish message and a way home`, async () => {
    const page = await open(path);
    await seesAlert(page, /bulunmuyor|sayfa yok/);
    await tap(page, 'button', 'Bugüne dön');
    await isAt(page, '/');
  });
}

test('a touch swipe turns the guide each way', async () => {
  const page = await open('/', { journal: {} });
  await swipe(page, 'left');
  await sees(page, 'img', 'Adım 2/7');
  await swipe(page, 'right');
  await sees(page, 'img', 'Adım 1/7');
});

test('a touch swipe turns the calendar each way, and no drag opens a day', async () => {
  const page = await open('/takvim');
  await swipe(page, 'left');
  await seesText(page, 'Şubat 2027');
  await swipe(page, 'right', { rest: true });
  await seesText(page, 'Ocak 2027');
  for (const distance of [25, 200]) {
    await page.mouse.move(80, 340);
    await page.mouse.down();
    await page.mouse.move(80 + distance, 340, { steps: 8 });
    await page.mouse.up();
  }
  await seesText(page, 'Aralık 2026');
  await isAt(page, '/takvim');
  await tap(page, 'button', '9 Aralık 2026');
  await tap(page, 'checkbox', 'Akşam farz');
  await tap(page, 'button', 'Geri');
  await sees(page, 'button', '9 Aralık 2026, 30 Cemaziyelahir 1448, 1/5 vakit');
});

for (const [time, arrow, lastDay] of [
  ['1937-03-20T12:00', 'Önceki ay', '14 Mart 1937, 1 Muharrem 1356'],
  ['2077-11-01T12:00', 'Sonraki ay', '16 Kasım 2077, 30 Zilhicce 1500'],
]) {
  test(`the calendar stops at ${lastDay}`, async () => {
    const page = await open('/takvim', { time });
    await sees(page, 'button', arrow, { disabled: true });
    await swipe(page, arrow === 'Önceki ay' ? 'right' : 'left');
    await sees(page, 'button', lastDay);
  });
}

test('the last seven days’ farz take 15 taps from Today', async () => {
  const page = await open('/', { journal: await journalOf({ since: '2026-12-29' }) });
  await sees(page, 'button', 'Kaza borcu: 42');
  await page.evaluate(() => {
    window.taps = 0;
    document
      .getElementById('root')
      .addEventListener('pointerup', () => window.taps++, { capture: true });
  });
  await tap(page, 'tab', 'Takvim');
  await tap(page, 'button', '4 Ocak 2027');
  await tap(page, 'button', 'Farzları ve vitri kıldım');
  while (!page.url().endsWith('2026-12-29')) {
    const from = page.url();
    await tap(page, 'button', 'Önceki gün');
    await page.waitForURL((url) => url.href !== from);
    await tap(page, 'button', 'Farzları ve vitri kıldım');
  }
  assert.equal(await page.evaluate(() => window.taps), 15);
  await page.goto('/');
  await sees(page, 'button', 'Kaza borcu: 0');
});

test('Fasting reaches any month, and its shortcuts scroll to what they show', async () => {
  const page = await open('/oruc', { viewport: { width: 360, height: 640 } });
  const isInView = async (role, name) => {
    const { y, height } = await control(page, role, name).boundingBox();
    return y > 0 && y + height < 640;
  };
  await control(page, 'combobox', 'Hicri yıl').selectOption('1447');
  await tap(page, 'button', 'Ramazan ayı: İşaretsiz 29');
  assert.ok(await isInView('img', 'Ramazan 1447: 0/29 gün'));
  await seesText(page, 'İşaretsiz günler borç sayılmaz');
  await sees(page, 'button', '1 Ramazan, 19 Şubat');
  await control(page, 'button', '29 Ramazan, 19 Mart').scrollIntoViewIfNeeded();
  await tap(page, 'button', 'Ramazan');
  assert.ok(await isInView('img', 'Ramazan 1448: 0/29 gün'));
  await tap(page, 'button', 'Oruç borcu: 0');
  await page.waitForFunction(() => {
    const { top, bottom } = document
      .querySelector('[aria-label="Oruç: başlangıç borcu"]')
      .getBoundingClientRect();
    return top > 0 && bottom < innerHeight;
  });
});

test('Today’s date opens this month, and the calendar jumps to any other', async () => {
  const page = await open('/', { time: '2027-01-22T13:00' });
  await tap(page, 'button', '22 Ocak 2027, Cuma, 14 Şaban 1448, Bu gece Berat Kandili');
  await isAt(page, '/takvim');
  await sees(page, 'button', '4 Ocak 2027, 26 Recep 1448, 0/5 vakit, Miraç Kandili');
  await tap(page, 'button', 'Ocak 2027');
  await control(page, 'combobox', 'Yıl').selectOption('2026');
  await tap(page, 'button', 'Mart');
  await seesText(page, '20–22 Mart Ramazan Bayramı');
  await tap(page, 'tab', 'Bugün');
  await tap(page, 'button', '22 Ocak 2027, Cuma');
  await sees(page, 'button', 'Ocak 2027');
});

test('dist/, copied elsewhere, runs on a static server with no rewrites', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'journal-'));
  cpSync('dist', folder, { recursive: true });
  const { origin, close } = await serve(folder, { plain: true });
  t.after(() => {
    close();
    rmSync(folder, { recursive: true });
  });
  const page = await open('/', { origin, journal: await journalOf({ since: '2027-01-04' }) });
  await tap(page, 'button', 'Kaza borcu: 6');
  await tap(page, 'button', 'Vitir: +1 kaza kılındı');
  await page.reload();
  await sees(page, 'group', 'Vitir borcu: 0');
});
